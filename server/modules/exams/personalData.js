import { groupedBy } from "../../platform/database/queries.js";

const attemptIdsOf = (db, studentId) =>
  db.selectFrom("attempts").select("id").where("studentId", "=", studentId);

/** Answers go by question number, without the questions or their keys, which belong to the author. */
async function attemptsOf(db, studentId) {
  const ofStudent = (table) =>
    db.selectFrom(table).where("attemptId", "in", attemptIdsOf(db, studentId));
  const answersIn = (table) =>
    ofStudent(table)
      .innerJoin("questions", "questions.id", "questionId")
      .select(["attemptId", "order as question", "choiceIndex", `${table}.text`, "updatedAt"])
      .orderBy("order");
  const byAttempt = async (query) => groupedBy(await query.execute(), "attemptId");
  const parts = {
    answers: await byAttempt(answersIn("answers")),
    lateAnswers: await byAttempt(answersIn("lateAnswers")),
    violations: await byAttempt(
      ofStudent("violations").select(["attemptId", "kind", "at", "forgivenAt"]).orderBy("at"),
    ),
  };
  const attempts = await db
    .selectFrom("attempts")
    .innerJoin("exams", "exams.id", "examId")
    .select(["attempts.id", "title as exam", "state", "startedAt", "submittedAt"])
    .where("studentId", "=", studentId)
    .orderBy("startedAt")
    .execute();
  const partsOf = (id) =>
    Object.entries(parts).map(([name, rows]) => [
      name,
      (rows.get(id) ?? []).map(({ attemptId, ...row }) => row),
    ]);
  return attempts.map(({ id, ...attempt }) => ({ ...attempt, ...Object.fromEntries(partsOf(id)) }));
}

export async function exportFor(db, personId) {
  const byExam = (table) =>
    db.selectFrom(table).innerJoin("exams", "exams.id", "examId").select("title as exam");
  return {
    examAttempts: await attemptsOf(db, personId),
    examExceptions: await byExam("examExceptions")
      .select(["listing", "examExceptions.opensAt", "examExceptions.closesAt", "extraMin"])
      .where("studentId", "=", personId)
      .execute(),
    examDuties: await byExam("examStaff")
      .select("duty")
      .where("profileId", "=", personId)
      .execute(),
  };
}

/** Choices and scores stay under the nameless profile, so that past results do not change. */
export async function erase(trx, personId) {
  const attemptIds = attemptIdsOf(trx, personId);
  await trx
    .updateTable("answers")
    .set({ text: null, comment: null })
    .where("attemptId", "in", attemptIds)
    .execute();
  await trx.deleteFrom("lateAnswers").where("attemptId", "in", attemptIds).execute();
  await trx.deleteFrom("violations").where("attemptId", "in", attemptIds).execute();
  await trx
    .updateTable("attempts")
    .set({ deviceId: null, releasedDeviceId: null })
    .where("studentId", "=", personId)
    .execute();
  return [];
}
