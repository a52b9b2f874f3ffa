import { useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";
import { RequestForm } from "../../../../../components/attendance/RequestForm";
import { Screen } from "../../../../../components/kit";

export default function NewRequest() {
  const { t } = useTranslation();
  const { kind, date } = useLocalSearchParams();
  return (
    <Screen title={t("attendance.requests")} backTo="/attendance/requests">
      <RequestForm kind={kind} date={date} />
    </Screen>
  );
}
