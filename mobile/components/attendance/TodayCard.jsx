import { useQuery } from "@tanstack/react-query";
import LogIn from "lucide-react-native/icons/log-in";
import LogOut from "lucide-react-native/icons/log-out";
import { useTranslation } from "react-i18next";
import { useLiveAttendance } from "../../hooks/useLiveAttendance";
import { ownDay } from "../../services/api/attendance";
import { formatTime, schoolToday } from "../../services/formats";
import { useUnsentSelfie } from "../../stores/unsentSelfies";
import { Button, ButtonRow, Detail, Loaded, Notice } from "../kit";
import { DayBadges } from "./DayBadges";
import { DayCard } from "./DayCard";

const ICONS = { in: LogIn, out: LogOut };
const scannerFor = (direction) => `/attendance/scan?direction=${direction}`;

function HoursLine({ hours, checkOutFrom }) {
  const { t } = useTranslation();
  if (!hours) return null;
  const parts = [
    t("attendance.startsAt", { time: hours.workStart }),
    checkOutFrom && t("attendance.outFrom", { time: checkOutFrom }),
  ];
  return <Detail center>{parts.filter(Boolean).join(" · ")}</Detail>;
}

function UnsentNotice() {
  const { t } = useTranslation();
  const unsent = useUnsentSelfie();
  if (!unsent) return null;
  return (
    <Notice
      tone="warn"
      message={t("attendance.unsent", { time: formatTime(unsent.scannedAt) })}
      action={<Button small label={t("attendance.send")} href={scannerFor(unsent.direction)} />}
    />
  );
}

/** Today's times and the way to the scanner. `brief`, for Home, offers only the next step. */
export function TodayCard({ brief }) {
  const { t } = useTranslation();
  const query = useQuery(ownDay());
  useLiveAttendance(["today"]);
  // Yesterday's reply, kept on the device, says nothing about today.
  const day = query.data?.date === schoolToday() ? query.data : undefined;
  const next = day?.record ? !day.record.checkOutAt && "out" : "in";
  return (
    <>
      <Loaded query={{ ...query, data: day }} rows={1} quiet={brief}>
        {() => (
          <DayCard date={brief ? undefined : day.date} record={day.record}>
            <DayBadges {...day} />
            <HoursLine {...day} />
          </DayCard>
        )}
      </Loaded>
      <UnsentNotice />
      <ButtonRow>
        {["in", "out"]
          .filter((direction) => !brief || direction === next)
          .map((direction) => (
            <Button
              key={direction}
              icon={ICONS[direction]}
              look={direction === next ? "filled" : "outlined"}
              label={t(`attendance.check.${direction}`)}
              href={scannerFor(direction)}
            />
          ))}
      </ButtonRow>
    </>
  );
}
