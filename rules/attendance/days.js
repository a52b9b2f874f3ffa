import { addDays } from "../schoolTime.js";
import { covers, hoursOn } from "./hours.js";
import { CATEGORIES, isLeave } from "./kinds.js";

/** `month` is YYYY-MM. */
export const datesOfMonth = (month) =>
  Array.from({ length: 31 }, (_, day) => addDays(`${month}-01`, day)).filter((date) =>
    date.startsWith(month),
  );

export function addMonths(month, count) {
  const [year, number] = month.split("-").map(Number);
  return new Date(Date.UTC(year, number - 1 + count)).toISOString().slice(0, 7);
}

/** Lateness and review are stored apart, and a record's one status is read from both. */
export function statusOf({ lateMin, inReview, outReview }) {
  const review = ["flagged", "rejected", "approved"].find((state) =>
    [inReview, outReview].includes(state),
  );
  return review ?? (lateMin > 0 ? "late" : "on_time");
}

const isPresent = (record) => Boolean(record) && record.inReview !== "rejected";
const hasLeft = (record) => Boolean(record.checkOutAt) && record.outReview !== "rejected";

function categoryOf(
  { date, hours, holiday, record, leave },
  { countedAfter, countedUntil },
  today,
) {
  // Someone back from approved duty at noon was not late.
  if (isPresent(record) && !(leave && hours && record.lateMin))
    return record.lateMin ? "late" : "on_time";
  if (!hours) return holiday ? "holiday" : "off";
  if (leave) return leave.kind;
  if (record) return "absent";
  if (countedUntil && date > countedUntil) return "off";
  if (date >= today) return "upcoming";
  return date > countedAfter ? "absent" : "off";
}

/**
 * Gives each of a person's dates exactly one category. `person` holds their `records`, their approved
 * `requests`, and the dates between which a missing record is an absence.
 */
export function daysOf(calendar, person, dates, today) {
  const recordOn = new Map(person.records.map((record) => [record.date, record]));
  return dates.map((date) => {
    const day = {
      date,
      hours: hoursOn(calendar, person.id, date),
      holiday: calendar.holidays.find((holiday) => covers(holiday, date))?.name ?? null,
      record: recordOn.get(date) ?? null,
      leave: person.requests.find((request) => isLeave(request.kind) && covers(request, date)),
    };
    return { ...day, category: categoryOf(day, person, today) };
  });
}

export function totalsOf(days, today) {
  const counts = Object.fromEntries(Object.keys(CATEGORIES).map((category) => [category, 0]));
  const totals = { ...counts, lateMin: 0, noCheckOut: 0, underReview: 0 };
  for (const { date, category, record } of days) {
    totals[category] += 1;
    if (category === "late") totals.lateMin += record.lateMin;
    if (["on_time", "late"].includes(category) && date < today && !hasLeft(record))
      totals.noCheckOut += 1;
    if (record && statusOf(record) === "flagged") totals.underReview += 1;
  }
  return totals;
}

/** Where someone stands on today's board. */
export function boardStateOf({ category, record }) {
  if (isLeave(category)) return "on_leave";
  if (isPresent(record) && hasLeft(record)) return "out";
  return { on_time: "in", late: "late", holiday: "off", off: "off" }[category] ?? "not_yet";
}
