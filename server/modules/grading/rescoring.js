import { isRunning } from "../../../rules/examAccess.js";
import { finishedState, scorePaper } from "../../../rules/scoring.js";
import { groupedBy, isAmong } from "../../platform/database/queries.js";
import { lockAttempts, readAnswers, readQuestions } from "../exams/index.js";
import { examWork, readGrades, setGrades } from "./grades.js";

export const SCORED_COLUMNS = ["choiceIndex", "awardedPoints"];

export const idsOf = (rows) => rows.map(({ id }) => id);

export const attemptsOf = (db, examId) => db.selectFrom("attempts").where("examId", "=", examId);

export const attemptIdsOf = async (db, examId) =>
  idsOf(await attemptsOf(db, examId).select("id").execute());

/** Attempts with one outcome share a statement, so a whole exam takes few. */
async function storeOutcomes(trx, rescored) {
  const changed = rescored
    .map(({ attempt, outcome }) => ({ attempt, outcome, key: JSON.stringify(outcome) }))
    .filter(({ attempt, outcome }) =>
      Object.keys(outcome).some((column) => attempt[column] !== outcome[column]),
    );
  for (const group of groupedBy(changed, "key").values()) {
    await trx
      .updateTable("attempts")
      .set(group[0].outcome)
      .where(isAmong("id", idsOf(group.map(({ attempt }) => attempt))))
      .execute();
  }
}

/**
 * Scores finished attempts afresh. A published grade follows its score, and is withdrawn if an essay
 * needs marking again. `publish`, when given, publishes (true) or withdraws (false) them all.
 * Returns the attempts as they now are, and the changes to grades.
 */
export async function rescore(trx, request, exam, attemptIds, { publish, reason } = {}) {
  const work = examWork(exam);
  const finished = (await lockAttempts(trx, attemptIds)).filter((attempt) => !isRunning(attempt));
  const questions = await readQuestions(trx, exam.id);
  const answersOf = await readAnswers(trx, idsOf(finished), SCORED_COLUMNS);
  const grades = await readGrades(trx, work);

  const rescored = finished.map((attempt) => {
    const paper = scorePaper(questions, answersOf(attempt.id));
    const { score, unmarkedEssays } = paper;
    const isPublished = (publish ?? grades.has(attempt.studentId)) && score !== null;
    const outcome = { score, unmarkedEssays, state: finishedState(paper, isPublished) };
    return { attempt, outcome, shown: isPublished ? score : null };
  });
  await storeOutcomes(trx, rescored);
  const shown = rescored.map((one) => [one.attempt.studentId, one.shown]);
  return {
    attempts: rescored.map(({ attempt, outcome }) => ({ ...attempt, ...outcome })),
    changes: await setGrades(trx, request, work, shown, reason),
  };
}

/** For a module that has changed answers, under the exam's lock. Returns the finished attempts as they now are. */
export const rescoreAttempts = async (trx, request, exam, attemptIds) =>
  (await rescore(trx, request, exam, attemptIds)).attempts;
