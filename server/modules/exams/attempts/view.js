import { isRunning } from "../../../../rules/examAccess.js";
import { paperOf } from "../papers.js";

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

/** The `attemptReply`. A finished attempt has no questions, because other classes may not have sat yet. */
export async function describeAttempt(db, attempt, now) {
  const ofAttempt = (table) => db.selectFrom(table).where("attemptId", "=", attempt.id);
  const answers = await ofAttempt("answers")
    .select(["questionId", "choiceIndex", "text", "unsure", "seq"])
    .execute();
  const late = await ofAttempt("lateAnswers").select("seq").execute();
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
    score: attempt.showResult ? attempt.score : null,
    questions: isRunning(attempt)
      ? shownQuestions(attempt, await paperOf(db, attempt.examId, attempt.revision))
      : [],
    answers,
    lastSeq: [...answers, ...late].reduce((highest, { seq }) => Math.max(highest, seq), 0),
    keptAside: late.length,
  };
}
