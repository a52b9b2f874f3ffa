import { prepared } from "../../../platform/database/prepared.js";
import { groupedBy, isAmong } from "../../../platform/database/queries.js";

/** Attempts, each with the facts of its exam that sitting it needs. */
export const selectAttempts = (db) =>
  db
    .selectFrom("attempts")
    .innerJoin("exams", "exams.id", "examId")
    .selectAll("attempts")
    .select(["title", "revision", "maxViolations", "showResult"]);

/** Holds the attempts until the transaction ends. Always in id order, so that two holders cannot deadlock. */
export const lockAttempts = prepared((trx, ids) =>
  selectAttempts(trx)
    .where(isAmong("attempts.id", ids))
    .orderBy("attempts.id")
    .forUpdate("attempts"),
);

export const readOwnAttempt = prepared((db, id, studentId) =>
  selectAttempts(db).where("attempts.id", "=", id).where("studentId", "=", studentId),
);

const answerReaders = new Map();

function answerReaderFor(columns) {
  const build = (db, attemptIds) =>
    db
      .selectFrom("answers")
      .select(["attemptId", "questionId", ...columns])
      .where(isAmong("attemptId", attemptIds));
  if (!answerReaders.has(columns.join())) answerReaders.set(columns.join(), prepared(build));
  return answerReaders.get(columns.join());
}

/** Returns `answersOf(attemptId)`, which gives a Map from question id to the answer's `columns`. */
export async function readAnswers(db, attemptIds, columns) {
  const byAttempt = groupedBy(await answerReaderFor(columns)(db, attemptIds), "attemptId");
  return (attemptId) =>
    new Map(byAttempt.get(attemptId)?.map((answer) => [answer.questionId, answer]));
}
