import { withNames } from "./names.js";

export async function exportFor(db, personId) {
  const named = async (query, columns) =>
    (await withNames(db, await query.execute())).map((row) =>
      Object.fromEntries(["className", "subjectName", ...columns].map((name) => [name, row[name]])),
    );
  const lessons = db.selectFrom("lessons").selectAll().orderBy("date").orderBy("start");
  return {
    timetable: await named(
      db.selectFrom("scheduleSlots").selectAll().where("teacherId", "=", personId),
      ["weekday", "start", "end"],
    ),
    lessons: await named(
      lessons.where((eb) => eb.or({ teacherId: personId, substituteId: personId })),
      ["date", "start", "cancelled", "note"],
    ),
    rollCallMarks: await named(
      lessons.innerJoin("rollMarks", "lessonId", "lessons.id").where("studentId", "=", personId),
      ["date", "start", "mark"],
    ),
  };
}

/** A teacher's lessons stay, since they carry the students' roll calls, but lose the teacher's words. */
export async function erase(trx, personId) {
  await trx.deleteFrom("rollMarks").where("studentId", "=", personId).execute();
  await trx.updateTable("lessons").set({ note: null }).where("teacherId", "=", personId).execute();
  return [];
}
