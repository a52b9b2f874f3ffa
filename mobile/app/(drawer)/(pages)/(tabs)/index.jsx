import { useTranslation } from "react-i18next";
import { HomeSections } from "../../../../components/home/HomeSections";
import { Masthead } from "../../../../components/home/Masthead";
import { Screen } from "../../../../components/kit";

export default function Home() {
  const { t } = useTranslation();
  return (
    <Screen isTab title={t("common.tabs.home")}>
      <Masthead />
      <HomeSections />
    </Screen>
  );
}
