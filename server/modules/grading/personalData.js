import { selectGrades } from "./gradeRows.js";

export async function exportFor(db, personId) {
  const grades = await selectGrades(db)
    .where("grades.studentId", "=", personId)
    .orderBy("publishedAt")
    .execute();
  return {
    grades: grades.map(({ subjectName, title, score, publishedAt }) => ({
      subjectName,
      title,
      score,
      publishedAt: new Date(publishedAt).toISOString(),
    })),
    enteredScores: await db
      .selectFrom("assessmentScores")
      .innerJoin("assessments", "assessments.id", "assessmentId")
      .select(["title", "kind", "date", "score"])
      .where("studentId", "=", personId)
      .orderBy("date")
      .execute(),
  };
}

export async function erase(trx, personId) {
  await trx.deleteFrom("grades").where("studentId", "=", personId).execute();
  await trx.deleteFrom("assessmentScores").where("studentId", "=", personId).execute();
  const attemptIds = trx.selectFrom("attempts").select("id").where("studentId", "=", personId);
  await trx
    .updateTable("answers")
    .set({ comment: null })
    .where("attemptId", "in", attemptIds)
    .execute();
  return [];
}
