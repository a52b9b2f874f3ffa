import { leaderOf } from "../../../rules/lessons.js";
import { addDays, dateOf, instantOf } from "../../../rules/schoolTime.js";
import { audit } from "../../platform/audit.js";
import { insertAll } from "../../platform/database/queries.js";
import { common } from "../../platform/refusals.js";
import { enrolledAt } from "../accounts/index.js";
import { readSchool } from "../school/index.js";
import { lockTimetable } from "./clashes.js";
import { describeLessons, readLesson, storeLesson } from "./lessons.js";
import { readStudents } from "./names.js";
import { refuse } from "./refusals.js";

async function mayCallRoll(db, caller, lesson) {
  if (caller.role === "admin" || [lesson.teacherId, leaderOf(lesson)].includes(caller.id))
    return true;
  const { homeroomTeacherId } = await db
    .selectFrom("classes")
    .select("homeroomTeacherId")
    .where("id", "=", lesson.classId)
    .executeTakeFirst();
  return homeroomTeacherId === caller.id;
}

/** The lesson with its class as it was on the day, whoever has joined or left since. */
async function openRoll(db, { caller, params, now }) {
  const { timeZone } = await readSchool(db);
  const lesson = await readLesson(db, params.id, timeZone);
  if (!(await mayCallRoll(db, caller, lesson))) throw common.notFound();
  const endOfDay = instantOf(addDays(lesson.date, 1), "00:00", timeZone) - 1;
  const rosterAt = lesson.rosterAt ?? Math.min(now, endOfDay);
  const enrolled = await enrolledAt(db, [lesson.classId], rosterAt).select("studentId").execute();
  const studentIds = enrolled.map(({ studentId }) => studentId);
  return { lesson, rosterAt, studentIds, isDue: lesson.date <= dateOf(now, timeZone) };
}

export async function readRollCall(db, request) {
  const { lesson, studentIds } = await openRoll(db, request);
  const marksThatDay = await db
    .selectFrom("lessons")
    .innerJoin("rollMarks", "lessonId", "lessons.id")
    .select(["lessonId", "studentId", "mark"])
    .where("classId", "=", lesson.classId)
    .where("date", "=", lesson.date)
    .where("start", "<=", lesson.start)
    .orderBy("start")
    .execute();
  const byStudent = (rows) => new Map(rows.map(({ studentId, mark }) => [studentId, mark]));
  const marks = byStudent(marksThatDay.filter(({ lessonId }) => lessonId === lesson.id));
  const earlier = byStudent(marksThatDay.filter(({ lessonId }) => lessonId !== lesson.id));
  return {
    lesson: (await describeLessons(db, [lesson]))[0],
    students: (await readStudents(db, studentIds)).map((student) => ({
      ...student,
      mark: marks.get(student.id) ?? null,
      earlierMark: earlier.get(student.id) ?? null,
    })),
  };
}

/** Replaces a lesson's marks. Whoever is not named is present. */
export async function saveRollCall(trx, request) {
  await lockTimetable(trx);
  const { lesson, rosterAt, studentIds, isDue } = await openRoll(trx, request);
  if (lesson.cancelled) throw refuse.lessonCancelled();
  if (!isDue) throw refuse.lessonNotYet();
  const marks = new Map(request.body.marks.map(({ studentId, mark }) => [studentId, mark]));
  const onRoll = new Set(studentIds);
  if (![...marks.keys()].every((studentId) => onRoll.has(studentId))) throw refuse.notOnRoll();

  await storeLesson(trx, { ...lesson, rosterAt });
  await trx.deleteFrom("rollMarks").where("lessonId", "=", lesson.id).execute();
  await insertAll(
    trx,
    "rollMarks",
    [...marks].map(([studentId, mark]) => ({ lessonId: lesson.id, studentId, mark })),
  );
  const saved = await readRollCall(trx, request);
  // First calls would bury the log, at hundreds a week. A correction is what someone may ask about.
  if (lesson.rosterAt !== null) {
    const { className, subjectName, date } = saved.lesson;
    const details = { className, subjectName, date };
    await audit(trx, request, { action: "roll_call.corrected", details });
  }
  return saved;
}
