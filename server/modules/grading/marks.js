import { sql } from "kysely";
import { isRunning, RUNNING_STATES } from "../../../rules/examAccess.js";
import { isAnswered } from "../../../rules/scoring.js";
import { groupedBy, insertAll, isAmong } from "../../platform/database/queries.js";
import { lockAttempts, readQuestions, rosterOf } from "../exams/index.js";
import { logGrading } from "./grades.js";
import { attemptIdsOf, attemptsOf, idsOf, rescore } from "./rescoring.js";
import { byStudent } from "./standings.js";

const UNANSWERED = { text: null, points: null, comment: null };

const essayQuestions = async (db, examId) =>
  (await readQuestions(db, examId)).filter(({ kind, voided }) => kind === "essay" && !voided);

/** Returns `essayOf(attempt, question)`. A skipped essay has no row until it is marked. */
async function readEssays(db, attempts, questions) {
  const rows = await db
    .selectFrom("answers")
    .select(["attemptId", "questionId", "text", "awardedPoints as points", "comment"])
    .where(isAmong("attemptId", idsOf(attempts)))
    .where(isAmong("questionId", idsOf(questions)))
    .execute();
  const essays = new Map(rows.map((row) => [row.attemptId + row.questionId, row]));
  return (attempt, question) => essays.get(attempt.id + question.id) ?? UNANSWERED;
}

/** The `essaysReply`: every essay of every finished attempt, so that marking never waits for the network. */
export async function essaysToMark(db, exam, now) {
  const questions = await essayQuestions(db, exam.id);
  const attempts = await attemptsOf(db, exam.id)
    .select(["id", "studentId"])
    .where("state", "not in", RUNNING_STATES)
    .execute();
  const essayOf = await readEssays(db, attempts, questions);
  const attemptOf = byStudent(attempts);
  const sitters = (await rosterOf(db, exam, now)).filter(({ studentId }) =>
    attemptOf.has(studentId),
  );
  return {
    title: exam.title,
    questions,
    attempts: sitters.map((student) => {
      const attempt = attemptOf.get(student.studentId);
      const answers = questions.map((question) => essayOf(attempt, question));
      return { ...student, ...attempt, answers };
    }),
  };
}

/**
 * Stores, logs and rescores `{ attempt, question, points, comment }` for finished attempts that are
 * locked, as is their exam. Returns what `rescore` does.
 */
export async function storeMarks(trx, request, exam, marks) {
  const distinct = (name) => [...new Set(marks.map((mark) => mark[name]))];
  const essayOf = await readEssays(trx, distinct("attempt"), distinct("question"));
  const rows = marks.map(({ attempt, question, points, comment }) => ({
    attemptId: attempt.id,
    questionId: question.id,
    seq: 0,
    updatedAt: request.now,
    awardedPoints: points,
    comment,
  }));
  await insertAll(trx, "answers", rows, (insert) =>
    insert.onConflict((conflict) =>
      conflict.columns(["attemptId", "questionId"]).doUpdateSet({
        awardedPoints: sql.ref("excluded.awardedPoints"),
        comment: sql.ref("excluded.comment"),
      }),
    ),
  );
  const changed = marks
    .map((mark) => ({ ...mark, from: essayOf(mark.attempt, mark.question).points }))
    .filter(({ from, points }) => from !== points);
  for (const ofQuestion of groupedBy(changed, "question").values()) {
    const entries = ofQuestion.map(({ attempt, question, from, points }) => ({
      action: "grade.marked",
      personId: attempt.studentId,
      details: { question: question.order + 1, from, to: points },
    }));
    await logGrading(trx, request, exam, entries);
  }
  return rescore(trx, request, exam, idsOf(distinct("attempt")));
}

/** A 0 for each blank essay that has no mark yet. Locks the exam's attempts. */
export async function zerosForBlanks(trx, exam) {
  const locked = await lockAttempts(trx, await attemptIdsOf(trx, exam.id));
  const attempts = locked.filter((attempt) => !isRunning(attempt));
  const questions = await essayQuestions(trx, exam.id);
  const essayOf = await readEssays(trx, attempts, questions);
  return attempts.flatMap((attempt) =>
    questions.flatMap((question) => {
      const essay = essayOf(attempt, question);
      if (essay.points !== null || isAnswered(essay)) return [];
      return { attempt, question, points: 0, comment: essay.comment };
    }),
  );
}
