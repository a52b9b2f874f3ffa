import Plus from "lucide-react-native/icons/plus";
import { useTranslation } from "react-i18next";
import { RequestCard } from "../../../../../components/attendance/RequestCard";
import { Button, PagedList, Screen } from "../../../../../components/kit";
import { useLiveAttendance } from "../../../../../hooks/useLiveAttendance";
import { requestPages } from "../../../../../services/api/attendance";

export default function OwnRequests() {
  const { t } = useTranslation();
  useLiveAttendance(["requests"]);
  return (
    <Screen
      title={t("attendance.requests")}
      backTo="/attendance"
      scrolls={false}
      footer={
        <Button icon={Plus} label={t("attendance.newRequest")} href="/attendance/requests/new" />
      }
    >
      <PagedList
        pages={() => requestPages()}
        renderRow={(request) => <RequestCard request={request} />}
        empty={t("attendance.noRequests")}
      />
    </Screen>
  );
}
