import { instantOf, MINUTE, weekdayOf } from "../schoolTime.js";

export const DEFAULT_SETTINGS = {
  workStart: "07:00",
  lateGraceMin: 15,
  checkOutEarliest: "13:00",
  workdays: [1, 2, 3, 4, 5, 6],
  selfieKeepDays: 90,
  headName: null,
  headNumber: null,
};

/** Whether `{ fromDate, toDate }`, either of which may be null, holds the date. */
export const covers = ({ fromDate, toDate }, date) =>
  (!fromDate || fromDate <= date) && (!toDate || date <= toDate);

const weightOf = (rule) =>
  (rule.profileId ? 4 : 0) +
  (rule.fromDate || rule.toDate ? 2 : 0) +
  (rule.weekdays.length ? 1 : 0);

/**
 * A person's hours on a date, or null on a day off. A rule for the person beats one for a date range,
 * which beats one for a weekday; among equals the newest wins. A rule that names no weekday changes
 * the times of working days, and makes no other day a working one.
 */
export function hoursOn({ settings, rules, holidays }, profileId, date) {
  if (holidays.some((holiday) => covers(holiday, date))) return null;
  const weekday = weekdayOf(date);
  const matching = rules
    .filter((rule) => !rule.profileId || rule.profileId === profileId)
    .filter(
      (rule) => covers(rule, date) && (!rule.weekdays.length || rule.weekdays.includes(weekday)),
    )
    .sort((a, b) => weightOf(b) - weightOf(a) || b.createdAt - a.createdAt);
  const deciding = matching.find((rule) => rule.isOff || rule.weekdays.length);
  if (deciding ? deciding.isOff : !settings.workdays.includes(weekday)) return null;
  const { workStart, checkOutEarliest } = matching.find((rule) => !rule.isOff) ?? settings;
  return { workStart, checkOutEarliest, lateGraceMin: settings.lateGraceMin };
}

/** Whole minutes after the start of work, or 0 within the grace: by default 07:15:59 is on time. */
export function lateMinutesOf(checkInAt, { date, hours, timeZone }) {
  if (!hours) return 0;
  const minutes = Math.floor((checkInAt - instantOf(date, hours.workStart, timeZone)) / MINUTE);
  return minutes > hours.lateGraceMin ? minutes : 0;
}

/** The first clock time at which one may check out, or null if any will do. `requests` are approved ones. */
export function earliestCheckOut(hours, requests) {
  if (!hours) return null;
  // Someone sent home on sick leave, or out on duty, need not wait.
  const granted = requests.map(({ kind, checkOutTime }) =>
    kind === "early_leave" ? checkOutTime : "00:00",
  );
  const [earliest] = [hours.checkOutEarliest, ...granted].sort();
  return earliest === "00:00" ? null : earliest;
}
