import { addDays, weekdayOf } from "./schoolTime.js";

export const SCHOOL_WEEKDAYS = [1, 2, 3, 4, 5, 6];

/** Sunday has no slots, but a lesson may be moved to one. */
export const WEEKDAY_NAMES = {
  1: ["Senin", "Monday"],
  2: ["Selasa", "Tuesday"],
  3: ["Rabu", "Wednesday"],
  4: ["Kamis", "Thursday"],
  5: ["Jumat", "Friday"],
  6: ["Sabtu", "Saturday"],
  7: ["Minggu", "Sunday"],
};

export const mondayOf = (date) => addDays(date, 1 - weekdayOf(date));

/** A lesson may start the minute that another ends. */
export const timesOverlap = (a, b) => a.start < b.end && b.start < a.end;

const bookingsOf = (slot) => [
  ["class", `${slot.classId} ${slot.weekday}`],
  ["teacher", `${slot.teacherId} ${slot.weekday}`],
];

/**
 * Which of the `added` slots double-book a class or a teacher, against `existing` ones and each other,
 * as `{ index, kind: "class" | "teacher", other }`. A slot that clashes books nothing itself.
 */
export function findClashes(existing, added) {
  const booked = new Map();
  function book(slot) {
    for (const [, key] of bookingsOf(slot)) {
      if (booked.has(key)) booked.get(key).push(slot);
      else booked.set(key, [slot]);
    }
  }
  existing.forEach(book);
  return added.flatMap((slot, index) => {
    for (const [kind, key] of bookingsOf(slot)) {
      const other = booked.get(key)?.find((taken) => timesOverlap(taken, slot));
      if (other) return [{ index, kind, other }];
    }
    book(slot);
    return [];
  });
}

const periodsOf = (slots) => {
  const periods = new Map();
  for (const { start, end } of slots)
    periods.set(start + end, { start, end, uses: (periods.get(start + end)?.uses ?? 0) + 1 });
  return [...periods.values()].sort((a, b) => b.uses - a.uses);
};

/** The rows of a weekly grid: the times of its `own` slots, and the school's commonest that fit between. */
export function gridPeriods(own, all) {
  const rows = periodsOf(own);
  for (const period of periodsOf(all))
    if (!rows.some((row) => timesOverlap(row, period))) rows.push(period);
  return rows
    .map(({ start, end }) => ({ start, end }))
    .sort((a, b) => (a.start + a.end).localeCompare(b.start + b.end));
}
