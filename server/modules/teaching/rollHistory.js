import { groupedBy, isAmong } from "../../platform/database/queries.js";

export const wasEnrolled = ({ joinedAt, leftAt }, instant) =>
  joinedAt <= instant && (leftAt === null || leftAt > instant);

/**
 * The roll calls that some `enrolments` rows took part in: `lessons`, and `entriesOf`, which maps a
 * student to their `{ lesson, date, mark }`s, oldest first.
 */
export async function readRollHistory(db, enrolments, { from, to, subjectId, teacherId }) {
  const ofClass = groupedBy(enrolments, "classId");
  let called = db
    .selectFrom("lessons")
    .where(isAmong("classId", [...ofClass.keys()]))
    .where((eb) => eb.between("date", from, to))
    .where("rosterAt", "is not", null);
  if (subjectId) called = called.where("subjectId", "=", subjectId);
  if (teacherId) called = called.where("teacherId", "=", teacherId);
  const lessons = await called
    .select(["id", "classId", "subjectId", "date", "start", "rosterAt"])
    .orderBy("date")
    .orderBy("start")
    .execute();
  const marks = groupedBy(
    await called.innerJoin("rollMarks", "lessonId", "lessons.id").selectAll("rollMarks").execute(),
    "lessonId",
  );

  const entriesOf = new Map(enrolments.map(({ studentId }) => [studentId, []]));
  for (const lesson of lessons) {
    const markOf = new Map(marks.get(lesson.id)?.map(({ studentId, mark }) => [studentId, mark]));
    for (const enrolment of ofClass.get(lesson.classId)) {
      if (!wasEnrolled(enrolment, lesson.rosterAt)) continue;
      const mark = markOf.get(enrolment.studentId) ?? "present";
      entriesOf.get(enrolment.studentId).push({ lesson, date: lesson.date, mark });
    }
  }
  return { lessons, entriesOf };
}
