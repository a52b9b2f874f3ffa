import { isAmong } from "../../platform/database/queries.js";
import { enrolledAt } from "../accounts/index.js";

/**
 * Everyone who should sit an exam or did, by class and name, as `{ studentId, name, studentNumber,
 * classId, className, exception }`. A past exam keeps the classes of its day.
 */
export async function rosterOf(db, exam, now) {
  const ofExam = (table) => db.selectFrom(table).where("examId", "=", exam.id);
  const classIds = (await ofExam("examClasses").select("classId").execute()).map(
    ({ classId }) => classId,
  );
  const enrolled = await enrolledAt(db, classIds, Math.min(now, exam.closesAt))
    .select(["studentId", "classId"])
    .execute();
  const exceptions = await ofExam("examExceptions").selectAll().execute();
  const attempts = await ofExam("attempts").select(["studentId", "classId"]).execute();

  const classOf = new Map(enrolled.map(({ studentId, classId }) => [studentId, classId]));
  for (const { studentId, listing } of exceptions) {
    if (listing === "left_out") classOf.delete(studentId);
    if (listing === "added" && !classOf.has(studentId)) classOf.set(studentId, null);
  }
  for (const { studentId, classId } of attempts) classOf.set(studentId, classId);

  const people = await db
    .selectFrom("profiles")
    .select(["id", "name", "studentNumber", "classId"])
    .where(isAmong("id", [...classOf.keys()]))
    .execute();
  const classes = await db.selectFrom("classes").select(["id", "name"]).execute();
  const classNames = new Map(classes.map(({ id, name }) => [id, name]));
  const exceptionOf = new Map(exceptions.map((exception) => [exception.studentId, exception]));
  const { compare } = new Intl.Collator("id");
  return people
    .map(({ id, ...person }) => {
      const classId = classOf.get(id) ?? person.classId;
      return {
        ...person,
        studentId: id,
        classId,
        className: classNames.get(classId) ?? "",
        exception: exceptionOf.get(id),
      };
    })
    .sort((a, b) => compare(a.className, b.className) || compare(a.name, b.name));
}
