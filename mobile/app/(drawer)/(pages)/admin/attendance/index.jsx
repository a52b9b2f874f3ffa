import { useQuery } from "@tanstack/react-query";
import CalendarClock from "lucide-react-native/icons/calendar-clock";
import CalendarOff from "lucide-react-native/icons/calendar-off";
import Clock from "lucide-react-native/icons/clock";
import FilePen from "lucide-react-native/icons/file-pen";
import FileSpreadsheet from "lucide-react-native/icons/file-spreadsheet";
import Flag from "lucide-react-native/icons/flag";
import MapPin from "lucide-react-native/icons/map-pin";
import ScanFace from "lucide-react-native/icons/scan-face";
import UsersRound from "lucide-react-native/icons/users-round";
import { useTranslation } from "react-i18next";
import { Badge, Button, Hub, Notice, Screen } from "../../../../../components/kit";
import { useLiveAttendance } from "../../../../../hooks/useLiveAttendance";
import { waitingCounts } from "../../../../../services/api/attendanceAdmin";

const PAGES = {
  board: UsersRound,
  reviews: Flag,
  requests: FilePen,
  recap: FileSpreadsheet,
  references: ScanFace,
  locations: MapPin,
  settings: Clock,
  hours: CalendarClock,
  holidays: CalendarOff,
};

export default function StaffAttendance() {
  const { t } = useTranslation();
  const { locations, ...waiting } = useQuery(waitingCounts()).data ?? {};
  useLiveAttendance(["waiting"], { everyone: true });
  const links = Object.entries(PAGES).map(([page, icon]) => ({
    href: `/admin/attendance/${page}`,
    icon,
    label: t(`attendanceAdmin.${page}.title`),
    badges: waiting[page] > 0 && (
      <Badge tone="warn" label={t("attendanceAdmin.waiting", { number: waiting[page] })} />
    ),
  }));
  return (
    <Screen title={t("attendanceAdmin.title")}>
      {locations === 0 ? (
        <Notice
          tone="warn"
          message={t("attendanceAdmin.locations.empty")}
          action={
            <Button small label={t("common.add")} href="/admin/attendance/locations/new/edit" />
          }
        />
      ) : null}
      <Hub links={links} />
    </Screen>
  );
}
