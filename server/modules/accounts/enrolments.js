import { groupedBy, insertAll, isAmong } from "../../platform/database/queries.js";

/** Records that each of `students` ({ id, classId }) joined their class. */
export const enrol = (db, students, now) =>
  insertAll(
    db,
    "enrolments",
    students
      .filter(({ classId }) => classId)
      .map(({ id, classId }) => ({ classId, studentId: id, joinedAt: now })),
  );

/** A query for who was in these classes at an instant, so past lists keep their past classes. */
export const enrolledAt = (db, classIds, instant) =>
  db
    .selectFrom("enrolments")
    .where(isAmong("enrolments.classId", classIds))
    .where("joinedAt", "<=", instant)
    .where((eb) => eb.or([eb("leftAt", "is", null), eb("leftAt", ">", instant)]));

/** Ends these students' time in their present class. The rows stay, as history. */
const endEnrolments = (db, studentIds, now) =>
  db
    .updateTable("enrolments")
    .set({ leftAt: now })
    .where(isAmong("studentId", studentIds))
    .where("leftAt", "is", null)
    .execute();

/** Puts each of `students` ({ id, classId }) in a new class, or with null in none. */
export async function moveStudents(db, students, now) {
  await endEnrolments(
    db,
    students.map(({ id }) => id),
    now,
  );
  await enrol(db, students, now);
  for (const [classId, movers] of groupedBy(students, "classId")) {
    await db
      .updateTable("profiles")
      .set({ classId })
      .where(
        isAmong(
          "id",
          movers.map(({ id }) => id),
        ),
      )
      .execute();
  }
}

/** Every class that a student has been in, latest first. */
export const classHistoryOf = (db, studentId) =>
  db
    .selectFrom("enrolments")
    .innerJoin("classes", "classes.id", "classId")
    .select(["classId", "name as className", "archivedAt", "joinedAt", "leftAt"])
    .where("studentId", "=", studentId)
    .orderBy("joinedAt", "desc")
    .orderBy("leftAt", (order) => order.desc().nullsFirst())
    .execute();
