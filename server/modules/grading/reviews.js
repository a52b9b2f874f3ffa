import { pointsFor } from "../../../rules/scoring.js";
import { readAnswers, readPaper } from "../exams/index.js";
import { logGrading } from "./grades.js";
import { byStudent, remedialsOf, standingsIn } from "./standings.js";

/** A remedial repeats its original's questions, so a review would give its keys away. */
export async function hasRemedialToSit(db, { examId, originalId, studentId }, now) {
  for (const remedial of await remedialsOf(db, [originalId ?? examId])) {
    if (remedial.status === "draft") continue;
    const standing = byStudent(await standingsIn(db, remedial, now)).get(studentId);
    if (["waiting", "running"].includes(standing?.status)) return true;
  }
  return false;
}

export const isReviewReleased = async (db, examId) =>
  Boolean(
    await db
      .selectFrom("releasedReviews")
      .select("examId")
      .where("examId", "=", examId)
      .executeTakeFirst(),
  );

export async function setReviewReleased(trx, request, exam, released) {
  if (released === (await isReviewReleased(trx, exam.id))) return;
  const write = released
    ? trx.insertInto("releasedReviews").values({ examId: exam.id })
    : trx.deleteFrom("releasedReviews").where("examId", "=", exam.id);
  await write.execute();
  await logGrading(trx, request, exam, [
    { action: released ? "grade.review_released" : "grade.review_closed" },
  ]);
}

function markedQuestion(question, answer, optionOrder) {
  const reordered = (list) => (list.length ? optionOrder.map((index) => list[index]) : list);
  const placeOf = (index) => (index == null ? null : optionOrder.indexOf(index));
  return {
    ...question,
    options: reordered(question.options),
    optionImageUrls: reordered(question.optionImageUrls),
    correctIndex: placeOf(question.correctIndex),
    answer: {
      choiceIndex: placeOf(answer?.choiceIndex),
      text: answer?.text ?? null,
      points: question.voided ? null : pointsFor(question, answer),
      comment: answer?.comment ?? null,
    },
  };
}

/** The `paperReply`: an attempt with its keys and marks, in the order that the student saw. */
export async function markedPaper(db, attempt, title) {
  const { byId } = await readPaper(db, attempt.examId);
  const columns = ["choiceIndex", "text", "awardedPoints", "comment"];
  const answers = (await readAnswers(db, [attempt.id], columns))(attempt.id);
  const student = await db
    .selectFrom("profiles")
    .select("name")
    .where("id", "=", attempt.studentId)
    .executeTakeFirst();
  const questions = attempt.questionOrder.map((id, position) =>
    markedQuestion(byId.get(id), answers.get(id), attempt.optionOrders[position]),
  );
  return { ...attempt, ...student, title, questions };
}
