import { selectGrades } from "./gradeRows.js";

const attemptIdsOf = (db, personId) =>
  db.selectFrom("attempts").select("id").where("studentId", "=", personId);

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
    essayMarks: await db
      .selectFrom("answers")
      .select(["attemptId", "questionId", "awardedPoints", "comment"])
      .where("attemptId", "in", attemptIdsOf(db, personId))
      .where((eb) => eb.or([eb("awardedPoints", "is not", null), eb("comment", "is not", null)]))
      .execute(),
    enteredScores: await db
      .selectFrom("assessmentScores")
      .innerJoin("assessments", "assessments.id", "assessmentId")
      .select(["title", "kind", "date", "score"])
      .where("studentId", "=", personId)
      .orderBy("date")
      .execute(),
  };
}

/** Scores stay with the anonymised profile, so that past averages stand. A comment may name someone. */
export async function erase(trx, personId) {
  await trx
    .updateTable("answers")
    .set({ comment: null })
    .where("attemptId", "in", attemptIdsOf(trx, personId))
    .execute();
  return [];
}
