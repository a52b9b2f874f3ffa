import { useTranslation } from "react-i18next";
import { Queue } from "../../../../../components/attendance/admin/Queue";
import { RequestCard } from "../../../../../components/attendance/RequestCard";
import { useLiveAttendance } from "../../../../../hooks/useLiveAttendance";
import { requestPages } from "../../../../../services/api/attendance";

export default function StaffRequests() {
  const { t } = useTranslation();
  useLiveAttendance(["requests"], { everyone: true });
  return (
    <Queue
      title={t("attendanceAdmin.requests.title")}
      pages={({ onlyWaiting, search }) =>
        requestPages({ everyone: true, status: onlyWaiting ? "pending" : undefined, search })
      }
      renderRow={(request) => <RequestCard toDecide request={request} />}
    />
  );
}
