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
