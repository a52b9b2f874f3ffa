import { useTranslation } from "react-i18next";
import { Screen } from "../../../../components/kit";

export default function Info() {
  const { t } = useTranslation();
  return <Screen isTab title={t("common.tabs.info")} />;
}
