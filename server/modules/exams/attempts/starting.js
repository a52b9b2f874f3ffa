import { randomInt, randomUUID } from "node:crypto";
import { deadlineFor, phaseAt } from "../../../../rules/examAccess.js";
import { normaliseToken } from "../../../../rules/examToken.js";
import { MINUTE } from "../../../../rules/schoolTime.js";
import { dealPaper } from "../../../../rules/shuffling.js";
import { prepared } from "../../../platform/database/prepared.js";
import { addStrike, strikesOf } from "../../../platform/throttle.js";
import { assignedExam, windowOf } from "../assignments.js";
import { paperOf } from "../papers.js";
import { refuse } from "../refusals.js";

// Ten guesses a minute at 64 million tokens take six years on average.
const WRONG_TOKENS_A_MINUTE = 10;

// The shared lock keeps the teacher from replacing questions while the first paper is dealt.
const holdExam = prepared((trx, id) =>
  trx.selectFrom("exams").select("id").where("id", "=", id).forShare(),
);

const insertAttempt = prepared((trx, attempt) =>
  trx
    .insertInto("attempts")
    .values(attempt)
    .onConflict((conflict) =>
      conflict
        .columns(["examId", "studentId"])
        .doUpdateSet((eb) => ({ id: eb.ref("attempts.id") })),
    )
    .returning("id"),
);

async function tokenRefusal(trx, exam, { caller, body, now }) {
  const key = `examToken:${exam.id}:${caller.id}`;
  if ((await strikesOf(trx, key, now)) >= WRONG_TOKENS_A_MINUTE) return refuse.tokenThrottled();
  if (normaliseToken(body.accessToken) === exam.accessToken) return undefined;
  await addStrike(trx, key, now, MINUTE);
  return refuse.wrongToken();
}

/** Deals and stores a student's paper. If they already have an attempt, that one stands. Returns its id. */
export async function createAttempt(trx, exam, window, student, now) {
  const { questions } = await paperOf(trx, exam.id, exam.revision);
  const { questionOrder, optionOrders } = dealPaper(exam, questions, randomInt);
  const [{ id }] = await insertAttempt(trx, {
    id: randomUUID(),
    examId: exam.id,
    studentId: student.id,
    classId: student.classId,
    deviceId: student.deviceId,
    startedAt: now,
    deadline: deadlineFor(window, now),
    state: "in_progress",
    questionOrder: JSON.stringify(questionOrder),
    optionOrders: JSON.stringify(optionOrders),
  });
  return id;
}

/** Returns the id of the caller's one attempt, starting it if the rules of class, window and token allow. */
export async function startAttempt(sharedCommit, request) {
  const { caller, params, now } = request;
  const { attemptId, refusal } = await sharedCommit(async (trx) => {
    await holdExam(trx, params.id);
    const exam = await assignedExam(trx, caller, params.id);
    if (exam.attemptId) return { attemptId: exam.attemptId };
    const window = windowOf(exam);
    const phase = phaseAt(window, now);
    if (phase !== "open") throw phase === "upcoming" ? refuse.examNotOpen() : refuse.examClosed();
    // Returned, not thrown, so that the wrong guess is committed.
    const refusal = await tokenRefusal(trx, exam, request);
    return refusal
      ? { refusal }
      : { attemptId: await createAttempt(trx, exam, window, caller, now) };
  });
  if (refusal) throw refusal;
  return attemptId;
}
