import { useTranslation } from "react-i18next";
import { AuditedRead } from "../../../../components/curhat/AuditedRead";
import { CurhatGate } from "../../../../components/curhat/CurhatGate";
import { Screen } from "../../../../components/kit";

export default function CurhatAudit() {
  const { t } = useTranslation();
  return (
    <CurhatGate meantFor={["auditor"]}>
      <Screen title={t("curhat.audit.title")} backTo="/me">
        <AuditedRead />
      </Screen>
    </CurhatGate>
  );
}
