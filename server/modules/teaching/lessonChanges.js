import { leaderOf } from "../../../rules/lessons.js";
import { dateOf, weekdayOf } from "../../../rules/schoolTime.js";
import { findClashes } from "../../../rules/timetable.js";
import { audit } from "../../platform/audit.js";
import { requireRows } from "../../platform/database/references.js";
import { common } from "../../platform/refusals.js";
import { readSchool } from "../school/index.js";
import { activeTeachers, lockTimetable, requireNoClash } from "./clashes.js";
import { describeLessons, readLesson, readLessons, storeLesson } from "./lessons.js";
import { refuse } from "./refusals.js";

const asBooking = (lesson) => ({
  ...lesson,
  teacherId: leaderOf(lesson),
  weekday: weekdayOf(lesson.date),
});

async function requireFree(trx, lesson, timeZone) {
  const { id, date } = lesson;
  const others = (await readLessons(trx, { from: date, to: date }, timeZone)).filter(
    (other) => other.id !== id && other.date === date && !other.cancelled,
  );
  await requireNoClash(trx, findClashes(others.map(asBooking), [asBooking(lesson)]));
}

function changed(lesson, { cancelled, movedTo, substituteId, note }) {
  const planned = { date: lesson.plannedDate, start: lesson.plannedStart, end: lesson.plannedEnd };
  return cancelled
    ? { ...lesson, ...planned, cancelled, substituteId: null, note }
    : { ...lesson, ...(movedTo ?? planned), cancelled, substituteId, note };
}

/** Applies a `lessonChangeInput`. Returns the lesson as it was and as it is. */
export async function changeLesson(trx, request) {
  const { caller, params, body, now } = request;
  await lockTimetable(trx);
  const { timeZone } = await readSchool(trx);
  const old = await readLesson(trx, params.id, timeZone);
  if (caller.role !== "admin" && caller.id !== old.teacherId) throw common.notFound();
  if (old.rosterAt !== null) throw refuse.rollAlreadyCalled();

  const lesson = changed(old, body);
  const isNewDate = lesson.date !== old.date && lesson.date !== old.plannedDate;
  if (isNewDate && lesson.date < dateOf(now, timeZone)) throw refuse.movedToPast();
  if (lesson.substituteId === lesson.teacherId) throw refuse.ownSubstitute();
  await requireRows(trx, {
    table: "profiles",
    ids: [lesson.substituteId],
    field: "substituteId",
    narrow: activeTeachers,
  });
  if (!lesson.cancelled) await requireFree(trx, lesson, timeZone);
  await storeLesson(trx, lesson);

  const states = await describeLessons(trx, [old, lesson]);
  const { className, subjectName, plannedDate, date, start, cancelled } = states[1];
  await audit(trx, request, {
    action: "lesson.changed",
    personId: lesson.substituteId,
    details: { className, subjectName, plannedDate, date, start, cancelled },
  });
  return states;
}
