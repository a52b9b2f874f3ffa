import { isRunning } from "../../../../rules/examAccess.js";
import { sheetOfPaper } from "../../questions/index.js";
import { prepared } from "../../../platform/database/prepared.js";
import { paperOf } from "../papers.js";

const formulasOf = async (db, { examId, revision }) =>
  sheetOfPaper(examId, revision, (await paperOf(db, examId, revision)).questions);

const [readCounted, readLate] = ["answers", "lateAnswers"].map((table) =>
  prepared((db, id) =>
    db
      .selectFrom(table)
      .select(["questionId", "choiceIndex", "text", "unsure", "seq"])
      .where("attemptId", "=", id),
  ),
);

function shownQuestions(attempt, paper) {
  return attempt.questionOrder.map((id, position) => {
    const question = paper.byId.get(id);
    const inShownOrder = (list) =>
      list.length ? attempt.optionOrders[position].map((index) => list[index]) : list;
    return {
      ...question,
      options: inShownOrder(question.options),
      optionImageUrls: inShownOrder(question.optionImageUrls),
    };
  });
}

/** Leaves out late answers that the student has since given again, or changed, in time. */
function countKeptAside(late, answers) {
  const counted = new Map(answers.map((answer) => [answer.questionId, answer]));
  return late.filter(({ questionId, choiceIndex, text, seq }) => {
    const answer = counted.get(questionId);
    if (!answer) return true;
    return seq >= answer.seq && (choiceIndex !== answer.choiceIndex || text !== answer.text);
  }).length;
}

/** The `attemptReply`. A finished attempt has no questions, because other classes may not have sat yet. */
export async function describeAttempt(db, attempt, now) {
  const answers = await readCounted(db, attempt.id);
  const late = await readLate(db, attempt.id);
  const keptAside = countKeptAside(late, answers);
  const countedViolations = attempt.violations
    ? await db
        .selectFrom("violations")
        .where("attemptId", "=", attempt.id)
        .selectAll()
        .where("weight", "!=", "logged")
        .where("forgivenAt", "is", null)
        .orderBy("at")
        .execute()
    : [];
  const optionOrderOf = new Map(
    attempt.questionOrder.map((id, position) => [id, attempt.optionOrders[position]]),
  );
  for (const answer of answers) {
    if (answer.choiceIndex !== null)
      answer.choiceIndex = optionOrderOf.get(answer.questionId).indexOf(answer.choiceIndex);
  }
  return {
    ...attempt,
    serverTime: now,
    formulas: isRunning(attempt) ? await formulasOf(db, attempt) : undefined,
    score: attempt.showResult ? attempt.score : null,
    questions: isRunning(attempt)
      ? shownQuestions(attempt, await paperOf(db, attempt.examId, attempt.revision))
      : [],
    answers,
    lastSeq: [...answers, ...late].reduce((highest, { seq }) => Math.max(highest, seq), 0),
    keptAside,
    countedViolations,
  };
}
