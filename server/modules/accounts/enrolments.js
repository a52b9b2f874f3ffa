import { insertAll, isAmong } from "../../platform/database/queries.js";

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
