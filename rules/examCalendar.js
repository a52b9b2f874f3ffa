import { dateOf, DAY } from "./schoolTime.js";

/** More tests than this for one class on one day earns a warning. */
export const TESTS_A_DAY = 2;

/** A test that stays open over several days weighs on the last of them. */
export const dueDateOf = (exam, timeZone) => dateOf(exam.closesAt - 1, timeZone);

const isSitting = (exam) => exam.closesAt - exam.opensAt <= DAY;

/**
 * What stands against holding `exam` beside `others`, class by class. An overlap `isTight` unless one
 * of the two stays open for days. A draft takes nobody's time.
 */
export function clashesOf(exam, others, timeZone) {
  const rivals = others.filter(({ id, status }) => id !== exam.id && status !== "draft");
  const overlaps = rivals
    .filter((other) => other.opensAt < exam.closesAt && exam.opensAt < other.closesAt)
    .map((other) => ({
      other,
      classIds: other.classIds.filter((classId) => exam.classIds.includes(classId)),
      isTight: isSitting(exam) && isSitting(other),
    }))
    .filter(({ classIds }) => classIds.length);

  const date = dueDateOf(exam, timeZone);
  const sameDay = rivals.filter((other) => dueDateOf(other, timeZone) === date);
  const crowded = exam.classIds
    .map((classId) => ({
      classId,
      date,
      count: 1 + sameDay.filter(({ classIds }) => classIds.includes(classId)).length,
    }))
    .filter(({ count }) => count > TESTS_A_DAY);
  return { overlaps, crowded };
}
