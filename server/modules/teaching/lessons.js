import { readLessonId } from "../../../rules/lessons.js";
import { isAmong } from "../../platform/database/queries.js";
import { found } from "../../platform/refusals.js";
import { withNames } from "./names.js";
import { lessonRowOf, lessonsOfSlots, selectSlots } from "./slots.js";

const inOrder = (a, b) =>
  `${a.date} ${a.start} ${a.id}`.localeCompare(`${b.date} ${b.start} ${b.id}`);

/**
 * The lessons held or planned from one date to another: the timetable's, overlaid by the stored ones.
 * `classId` or `teacherId` narrows them; a teacher's include those where they substitute.
 */
export async function readLessons(db, { from, to, classId, teacherId }, timeZone) {
  const owner = classId ? { classId } : teacherId && { teacherId };
  const parts = owner?.teacherId ? { teacherId, substituteId: teacherId } : owner;
  const slots = await selectSlots(db)
    .$if(Boolean(owner), (query) => query.where((eb) => eb.and(owner)))
    .execute();
  const planned = lessonsOfSlots(slots, from, to, timeZone);
  const stored = db.selectFrom("lessons").selectAll();
  const held = await stored
    .where((eb) => eb.between("date", from, to))
    .$if(Boolean(owner), (query) => query.where((eb) => eb.or(parts)))
    .execute();
  // A stored lesson hides the planned one even if it has moved away, or was another class's or teacher's.
  const plannedIds = planned.map(({ id }) => id);
  const replacing = await stored.where(isAmong("id", plannedIds)).execute();

  const lessons = new Map([...planned, ...held, ...replacing].map((lesson) => [lesson.id, lesson]));
  const isAskedFor = (lesson) =>
    !owner || Object.entries(parts).some(([column, id]) => lesson[column] === id);
  return [...lessons.values()].filter(isAskedFor).sort(inOrder);
}

export async function readLesson(db, id, timeZone) {
  const stored = await db.selectFrom("lessons").selectAll().where("id", "=", id).executeTakeFirst();
  if (stored) return stored;
  const { slotId, plannedDate } = readLessonId(id);
  const slots = await selectSlots(db).where("scheduleSlots.id", "=", slotId).execute();
  return found(lessonsOfSlots(slots, plannedDate, plannedDate, timeZone)[0]);
}

export function storeLesson(trx, lesson) {
  const row = lessonRowOf(lesson);
  return trx
    .insertInto("lessons")
    .values(row)
    .onConflict((conflict) => conflict.column("id").doUpdateSet(row))
    .execute();
}

/** `lessonReply`s. The school's holidays are the ones kept for staff attendance. */
export async function describeLessons(db, lessons) {
  if (!lessons.length) return [];
  const holidays = await db
    .selectFrom("attendanceHolidays")
    .selectAll()
    .where("toDate", ">=", lessons.map(({ date }) => date).sort()[0])
    .execute();
  const holidayOn = (date) =>
    holidays.find(({ fromDate, toDate }) => fromDate <= date && date <= toDate)?.name ?? null;
  return (await withNames(db, lessons)).map((lesson) => ({
    ...lesson,
    rollCalled: lesson.rosterAt !== null,
    holiday: holidayOn(lesson.date),
  }));
}
