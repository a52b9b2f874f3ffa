import { useTranslation } from "react-i18next";
import { holidayInput } from "../../../../../../rules/inputs/attendance.js";
import { DateRangeFields } from "../../../../../components/attendance/admin/calendarFields";
import { EntryList } from "../../../../../components/attendance/admin/EntryList";
import { TextField } from "../../../../../components/form";
import { holidays } from "../../../../../services/api/attendanceAdmin";
import { formatDates } from "../../../../../services/attendance/formats";
import { schoolToday } from "../../../../../services/formats";

function Fields() {
  const { t } = useTranslation();
  return (
    <>
      <TextField name="name" label={t("common.name")} maxLength={80} />
      <DateRangeFields />
    </>
  );
}

export default function Holidays() {
  const blank = { name: "", fromDate: schoolToday(), toDate: schoolToday() };
  return (
    <EntryList
      texts="attendanceAdmin.holidays"
      resource={holidays}
      blank={blank}
      detailOf={formatDates}
      form={{ Fields, schema: holidayInput }}
    />
  );
}
