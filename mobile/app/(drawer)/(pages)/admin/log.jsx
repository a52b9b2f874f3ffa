import { useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";
import { AuditLog } from "../../../../components/admin/log/AuditLog";
import { Screen } from "../../../../components/kit";

export default function Log() {
  const { t } = useTranslation();
  const { personId } = useLocalSearchParams();
  return (
    <Screen title={t("auditLog.title")} backTo="/admin" scrolls={false}>
      <AuditLog personId={personId} />
    </Screen>
  );
}
