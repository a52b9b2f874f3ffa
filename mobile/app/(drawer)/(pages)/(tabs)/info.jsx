import { useState } from "react";
import { useTranslation } from "react-i18next";
import { InfoList } from "../../../../components/info/InfoList";
import { Screen } from "../../../../components/kit";

export default function Info() {
  const { t } = useTranslation();
  const [kind, setKind] = useState("news");
  return (
    <Screen isTab title={t("common.tabs.info")} scrolls={false}>
      <InfoList kind={kind} onKindChange={setKind} />
    </Screen>
  );
}
