import { sql } from "kysely";
import { isRunning } from "../../../rules/examAccess.js";
import { OPTION_LETTERS } from "../../../rules/examLimits.js";
import { isAnswered } from "../../../rules/scoring.js";
import { readAnswers } from "../exams/index.js";
import { rescoreAttempts } from "../grading/index.js";
import { hasPublishedGrade, touching } from "./intervention.js";
import { refuse } from "./refusals.js";

const PREVIEW_LENGTH = 300;

/** Late answers that would change something: not those since repeated or replaced on the same device. */
export const selectWaiting = (db) =>
  db.selectFrom("lateAnswers as late").where(sql`not exists (
    select 1 from answers a
    where a."attemptId" = late."attemptId" and a."questionId" = late."questionId"
      and ((late.reason != 'other_device' and a.seq >= late.seq)
        or (coalesce(a."choiceIndex", -1) = coalesce(late."choiceIndex", -1)
          and coalesce(a.text, '') = coalesce(late.text, ''))))`);

const countedAnswers = async (db, attemptId) =>
  (await readAnswers(db, [attemptId], ["choiceIndex", "text", "seq"]))(attemptId);

const previewOf = (answer) =>
  OPTION_LETTERS[answer?.choiceIndex] ?? answer?.text?.slice(0, PREVIEW_LENGTH) ?? null;

export async function describeLateAnswers(db, exam, attemptId) {
  const waiting = await selectWaiting(db)
    .innerJoin("questions", "questions.id", "late.questionId")
    .selectAll("late")
    .select("questions.order")
    .where("attemptId", "=", attemptId)
    .orderBy("questions.order")
    .orderBy("updatedAt")
    .execute();
  const countedOf = await countedAnswers(db, attemptId);
  return waiting.map((late) => {
    const counted = countedOf.get(late.questionId);
    return {
      ...late,
      number: late.order + 1,
      replacesAnswer: isAnswered(counted),
      ...(exam.duty === "author" && { given: previewOf(late), counted: previewOf(counted) }),
    };
  });
}

async function countAnswer(trx, late, counted) {
  const { attemptId, questionId, deviceId, choiceIndex, text, unsure, updatedAt } = late;
  // Another device's seq could outrank, and so swallow, what the student answers next on this one.
  const seq = late.reason === "other_device" ? (counted?.seq ?? 0) : late.seq;
  const answer = { choiceIndex, text, unsure, seq, updatedAt, awardedPoints: null };
  await trx
    .insertInto("answers")
    .values({ attemptId, questionId, ...answer })
    .onConflict((conflict) => conflict.columns(["attemptId", "questionId"]).doUpdateSet(answer))
    .execute();
  await trx
    .deleteFrom("lateAnswers")
    .where((eb) => eb.and({ attemptId, questionId, deviceId }))
    .execute();
}

const nameOf = ({ questionId, deviceId, seq }) => `${questionId}:${seq}:${deviceId}`;

export async function acceptLateAnswers(trx, exam, attempt, request) {
  if (exam.duty !== "author" && (await hasPublishedGrade(trx, attempt)))
    throw refuse.authorMustAccept();
  const wanted = new Set(request.body.answers.map(nameOf));
  // Oldest first, so that of two devices' answers to one question the later stands.
  const waiting = await selectWaiting(trx)
    .selectAll()
    .where("attemptId", "=", attempt.id)
    .orderBy("updatedAt")
    .execute();
  const accepted = waiting.filter((late) => wanted.has(nameOf(late)));
  if (accepted.length < wanted.size) throw refuse.lateAnswersChanged();
  const countedOf = await countedAnswers(trx, attempt.id);
  for (const late of accepted) await countAnswer(trx, late, countedOf.get(late.questionId));
  if (!isRunning(attempt)) await rescoreAttempts(trx, request, exam, [attempt.id]);
  return [touching(attempt, { answers: accepted.length })];
}
