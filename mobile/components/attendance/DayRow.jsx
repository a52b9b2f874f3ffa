import { useTranslation } from "react-i18next";
import { formatTime } from "../../services/formats";
import { ListRow } from "../kit";
import { DayBadges } from "./DayBadges";

/** One person's day in a list. It opens the record if there is one, and `href` otherwise. */
export function DayRow({ heading, day, href }) {
  const { t } = useTranslation();
  const { record } = day;
  const times = Object.entries({ in: record?.checkInAt, out: record?.checkOutAt })
    .filter(([, at]) => at)
    .map(([half, at]) => `${t(`attendance.halves.${half}`)} ${formatTime(at)}`);
  return (
    <ListRow
      heading={heading}
      detail={times.join(" · ")}
      badges={<DayBadges {...day} />}
      href={record ? `/attendance/records/${record.id}` : href}
    />
  );
}
