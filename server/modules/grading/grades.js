import { randomUUID } from "node:crypto";
import { audit } from "../../platform/audit.js";
import { groupedBy, insertAll, isAmong } from "../../platform/database/queries.js";

/** "Work" is what a grade is for: an exam's row or an assessment's, with the column that points at it. */
export const examWork = (exam) => ({ ...exam, column: "examId" });
export const assessmentWork = (assessment) => ({ ...assessment, column: "assessmentId" });

/** Logs entries under the work. The log's `examId` holds an assessment's id just as well. */
export const logGrading = (trx, request, work, entries) =>
  audit(
    trx,
    request,
    ...entries.map(({ details, ...entry }) => ({
      ...entry,
      examId: work.id,
      details: { title: work.title, ...details },
    })),
  );

/** The published grades of some work, by student. */
export async function readGrades(db, work) {
  const rows = await db
    .selectFrom("grades")
    .select(["id", "studentId", "score"])
    .where(work.column, "=", work.id)
    .execute();
  return new Map(rows.map((grade) => [grade.studentId, grade]));
}

function actionFor(from, to) {
  if (from === null) return "grade.published";
  return to === null ? "grade.withdrawn" : "grade.changed";
}

/**
 * The only writer of grades, so that no change escapes the log. Hold the work's lock. `scores` maps
 * a student to the score that they should see, or to null for none. Returns the changes it made.
 */
export async function setGrades(trx, request, work, scores, reason) {
  const grades = await readGrades(trx, work);
  const changes = [...scores]
    .map(([studentId, to]) => ({ studentId, from: grades.get(studentId)?.score ?? null, to }))
    .filter(({ from, to }) => from !== to);

  await insertAll(
    trx,
    "grades",
    changes
      .filter(({ from }) => from === null)
      .map(({ studentId, to }) => ({
        id: randomUUID(),
        studentId,
        subjectId: work.subjectId,
        [work.column]: work.id,
        score: to,
        publishedAt: request.now,
      })),
  );
  const standing = changes.filter(({ from }) => from !== null);
  for (const [score, group] of groupedBy(standing, "to")) {
    const ids = group.map(({ studentId }) => grades.get(studentId).id);
    const write =
      score === null ? trx.deleteFrom("grades") : trx.updateTable("grades").set({ score });
    await write.where(isAmong("id", ids)).execute();
  }
  await logGrading(
    trx,
    request,
    work,
    changes.map(({ studentId, from, to }) => ({
      action: actionFor(from, to),
      personId: studentId,
      reason,
      details: { from, to },
    })),
  );
  return changes;
}
