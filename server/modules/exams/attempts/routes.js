import { z } from "zod";
import { isRunning } from "../../../../rules/examAccess.js";
import { EXAM_LIMITS } from "../../../../rules/examLimits.js";
import { answerInput } from "../../../../rules/inputs/exams.js";
import { violationInput } from "../../../../rules/inputs/violations.js";
import { isAnswered } from "../../../../rules/scoring.js";
import { found } from "../../../platform/refusals.js";
import { refuse } from "../refusals.js";
import { attemptReply, attemptResult, attemptStatus } from "../replies.js";
import { createAnswerWriter } from "./answerWriter.js";
import { admitDevice, refusalForDevice } from "./devices.js";
import { finishAttempts, finishOverdue } from "./finishing.js";
import { lockAttempts, readOwnAttempt } from "./rows.js";
import { startAttempt } from "./starting.js";
import { describeAttempt } from "./view.js";
import { announceViolation, recordViolation } from "./violations.js";

const allow = ["student"];
const answers = z.array(answerInput).max(EXAM_LIMITS.questions);

export function attemptRoutes(route, platform, announcer) {
  const { db, sharedCommit } = platform;
  const writeAnswers = createAnswerWriter(db);

  const ownAttempt = async (caller, id) => found((await readOwnAttempt(db, id, caller.id))[0]);

  async function upToDate({ caller, now }, id) {
    const attempt = await ownAttempt(caller, id);
    if (!isRunning(attempt) || now < attempt.deadline) return attempt;
    await finishOverdue(db, announcer, now);
    return ownAttempt(caller, id);
  }

  async function open(request, id) {
    const { caller, now } = request;
    let attempt = await upToDate(request, id);
    if (isRunning(attempt) && attempt.deviceId !== caller.deviceId)
      attempt = await admitDevice(platform, id, request);
    return describeAttempt(db, attempt, now);
  }

  async function save({ caller, params, body, now }) {
    const { attempt, reason, keptAside } = await writeAnswers({
      attemptId: params.id,
      caller,
      answers: body.answers,
      now,
    });
    announcer.toMonitors([attempt]);
    if (reason === "other_device" && isRunning(attempt))
      throw refusalForDevice(attempt, caller.deviceId, { details: { keptAside } });
    return { ...attempt, serverTime: now, keptAside };
  }

  route(
    "POST /exams/:id/attempts",
    {
      summary: "Start the caller's one attempt, or return it",
      allow,
      body: z.object({ accessToken: z.string().max(50) }),
      reply: attemptReply,
    },
    async (request) => {
      const attempt = await open(request, await startAttempt(sharedCommit, request));
      announcer.toMonitors([attempt]);
      return attempt;
    },
  );

  route(
    "GET /attempts/:id",
    { summary: "Resume an attempt, or read its result", allow, reply: attemptReply },
    (request) => open(request, request.params.id),
  );

  route(
    "GET /attempts/:id/result",
    {
      summary: "How an attempt stands, without opening it, so any of the student's devices may ask",
      allow,
      reply: attemptResult,
    },
    async (request) => {
      const attempt = await describeAttempt(
        db,
        await upToDate(request, request.params.id),
        request.now,
      );
      return {
        ...attempt,
        answered: attempt.answers.filter(isAnswered).length,
        questionCount: attempt.questionOrder.length,
        isOnThisDevice: attempt.deviceId === request.caller.deviceId,
      };
    },
  );

  route(
    "PUT /attempts/:id/answers",
    {
      summary: "Store answers. Those that can no longer count are kept aside for the teacher",
      allow,
      body: z.object({ answers }),
      reply: attemptStatus.extend({ keptAside: z.number() }),
    },
    save,
  );

  route(
    "POST /attempts/:id/violations",
    {
      summary: "Report a violation. Repeating its `id` only updates its length",
      allow,
      body: violationInput,
      reply: attemptStatus,
    },
    async ({ caller, params, body, now }) => {
      const outcome = await sharedCommit(async (trx) => {
        const [attempt] = await lockAttempts(trx, [params.id]);
        found(attempt?.studentId === caller.id);
        const isFromOtherDevice = attempt.deviceId !== caller.deviceId;
        return recordViolation(trx, attempt, { ...body, isFromOtherDevice }, now);
      });
      announceViolation(platform, outcome);
      return { ...outcome.attempt, serverTime: now };
    },
  );

  route(
    "POST /attempts/:id/submit",
    {
      summary: "Store any last answers and submit. Safe to repeat",
      allow,
      body: z.object({ answers: answers.default([]) }),
      reply: attemptReply,
    },
    async (request) => {
      const { caller, params, body, now } = request;
      if (body.answers.length) await save(request);
      const submitted = await sharedCommit(async (trx) => {
        const [attempt] = await lockAttempts(trx, [params.id]);
        found(attempt?.studentId === caller.id);
        if (isRunning(attempt) && now < attempt.deadline) {
          if (attempt.deviceId !== caller.deviceId)
            throw refusalForDevice(attempt, caller.deviceId);
          if (attempt.state === "locked") throw refuse.attemptLocked();
        }
        return (await finishAttempts(trx, [attempt], { now, endedBy: "student" }))[0] ?? attempt;
      });
      announcer.toMonitors([submitted]);
      return describeAttempt(db, submitted, now);
    },
  );
}
