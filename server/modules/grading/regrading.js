import { OPTION_LETTERS } from "../../../rules/examLimits.js";
import { pointsFor, scorePaper } from "../../../rules/scoring.js";
import { found } from "../../platform/refusals.js";
import { markExamRevised, readAnswers, readPaper } from "../exams/index.js";
import { logGrading } from "./grades.js";
import { refuse } from "./refusals.js";
import { attemptIdsOf, rescore, SCORED_COLUMNS } from "./rescoring.js";
import { standingsIn } from "./standings.js";

const FINISHED = ["unmarked", "scored", "published"];

/** The request's question before and after its correction, and the paper that results. */
async function correctionOf(db, { params, body }, exam) {
  const paper = await readPaper(db, exam.id);
  const before = found(paper.byId.get(params.questionId));
  const { correctIndex = before.correctIndex, voided = before.voided } = body;
  if (body.correctIndex >= before.options.length) throw refuse.noSuchOption();
  const after = { ...before, correctIndex, voided };
  const questions = paper.questions.map((question) => (question === before ? after : question));
  if (questions.every((question) => question.voided)) throw refuse.lastQuestion();
  return { before, after, questions };
}

async function effectOf(db, exam, { before, after, questions }, now) {
  const sitters = (await standingsIn(db, exam, now)).filter(({ status }) =>
    FINISHED.includes(status),
  );
  const attemptIds = sitters.map(({ attemptId }) => attemptId);
  const answersOf = await readAnswers(db, attemptIds, SCORED_COLUMNS);
  const effects = sitters.map((student) => {
    const answers = answersOf(student.attemptId);
    const answer = answers.get(before.id);
    return {
      ...student,
      from: student.score,
      to: scorePaper(questions, answers).score,
      isPublished: student.status === "published",
      isTouched:
        before.voided !== after.voided || pointsFor(before, answer) !== pointsFor(after, answer),
    };
  });
  return {
    changes: effects.filter(({ from, to }) => from !== to),
    unscored: effects.filter(({ from, to, isTouched }) => isTouched && (from ?? to) === null)
      .length,
  };
}

/** The `regradeReply` that `regrade` would give. Stores nothing. */
export const previewRegrade = async (db, request, exam) =>
  effectOf(db, exam, await correctionOf(db, request, exam), request.now);

function entriesFor({ before, after }, reason) {
  const question = before.order + 1;
  const [from, to] = [before, after].map(({ correctIndex }) => OPTION_LETTERS[correctIndex]);
  const voiding = after.voided ? "grade.question_voided" : "grade.question_restored";
  return [
    from !== to && { action: "grade.key_corrected", reason, details: { question, from, to } },
    before.voided !== after.voided && { action: voiding, reason, details: { question } },
  ].filter(Boolean);
}

/** Corrects a key, or voids or restores a question, of a locked exam. Returns its `effect`, and what `rescore` does. */
export async function regrade(trx, request, exam) {
  const { reason } = request.body;
  const correction = await correctionOf(trx, request, exam);
  const effect = await effectOf(trx, exam, correction, request.now);
  const { id, correctIndex, voided } = correction.after;
  await trx.updateTable("questions").set({ correctIndex, voided }).where("id", "=", id).execute();
  await markExamRevised(trx, exam.id);
  await logGrading(trx, request, exam, entriesFor(correction, reason));
  const attemptIds = await attemptIdsOf(trx, exam.id);
  return { effect, ...(await rescore(trx, request, exam, attemptIds, { reason })) };
}
