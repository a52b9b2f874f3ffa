import CalendarCheck from "lucide-react-native/icons/calendar-check";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import FilePen from "lucide-react-native/icons/file-pen";
import ScanFace from "lucide-react-native/icons/scan-face";
import { useTranslation } from "react-i18next";
import { TodayCard } from "../../../../components/attendance/TodayCard";
import { Hub, Screen } from "../../../../components/kit";
import { useProfile } from "../../../../stores/session";

export default function Attendance() {
  const { t } = useTranslation();
  const { role } = useProfile();
  return (
    <Screen isTab title={t("common.tabs.attendance")}>
      <TodayCard />
      <Hub
        links={[
          { href: "/attendance/history", icon: CalendarDays, label: t("attendance.history") },
          {
            href: "/attendance/requests",
            icon: FilePen,
            label: t("attendance.requests"),
            detail: t("attendance.requestsHint"),
          },
          { href: "/attendance/face", icon: ScanFace, label: t("attendance.faceData") },
          role === "admin" && {
            href: "/admin/attendance",
            icon: CalendarCheck,
            label: t("attendanceAdmin.title"),
          },
        ]}
      />
    </Screen>
  );
}
