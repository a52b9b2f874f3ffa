import { useTranslation } from "react-i18next";
import { DEFAULT_SETTINGS } from "../../../../../../rules/attendance/hours.js";
import { hoursRuleInput } from "../../../../../../rules/inputs/attendance.js";
import {
  DateRangeFields,
  WorkTimeFields,
} from "../../../../../components/attendance/admin/calendarFields";
import { EntryList } from "../../../../../components/attendance/admin/EntryList";
import { EmployeeField, useEmployees } from "../../../../../components/attendance/EmployeeField";
import { CheckField, ChipsField, TextField } from "../../../../../components/form";
import { hoursRules } from "../../../../../services/api/attendanceAdmin";
import {
  formatDates,
  weekdayName,
  weekdayOptions,
} from "../../../../../services/attendance/formats";
import { schoolToday } from "../../../../../services/formats";

const { workStart, checkOutEarliest } = DEFAULT_SETTINGS;
const BLANK = {
  name: "",
  profileId: null,
  weekdays: [],
  isOff: false,
  workStart,
  checkOutEarliest,
};

const hasDates = (rule) => Boolean(rule.fromDate || rule.toDate);

function Fields({ values }) {
  const { t } = useTranslation();
  return (
    <>
      <TextField name="name" label={t("common.name")} maxLength={80} />
      <EmployeeField label={t("attendanceAdmin.who")} none={t("attendanceAdmin.groups.all")} />
      <ChipsField
        name="weekdays"
        label={t("attendanceAdmin.weekdays")}
        hint={t("attendanceAdmin.weekdaysHint")}
        options={weekdayOptions()}
      />
      <CheckField name="hasDates" label={t("attendanceAdmin.betweenDates")} />
      {values.hasDates ? <DateRangeFields /> : null}
      <CheckField name="isOff" label={t("attendance.categories.off")} />
      {values.isOff ? null : <WorkTimeFields />}
    </>
  );
}

const FORM = {
  Fields,
  schema: hoursRuleInput,
  toValues: (rule) => ({
    ...rule,
    hasDates: hasDates(rule),
    fromDate: rule.fromDate ?? schoolToday(),
    toDate: rule.toDate ?? schoolToday(),
  }),
  toBody: (values) => (values.hasDates ? values : { ...values, fromDate: null, toDate: null }),
};

export default function SpecialHours() {
  const { t } = useTranslation();
  const employees = useEmployees();
  const detailOf = (rule) => [
    rule.profileId
      ? employees.find(({ id }) => id === rule.profileId)?.name
      : t("attendanceAdmin.groups.all"),
    [rule.weekdays.map(weekdayName).join(", "), hasDates(rule) && formatDates(rule)]
      .filter(Boolean)
      .join(" · "),
    rule.isOff ? t("attendance.categories.off") : `${rule.workStart}–${rule.checkOutEarliest}`,
  ];
  return (
    <EntryList
      texts="attendanceAdmin.hours"
      resource={hoursRules}
      blank={BLANK}
      detailOf={detailOf}
      form={FORM}
    />
  );
}
