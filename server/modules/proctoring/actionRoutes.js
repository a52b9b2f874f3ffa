import {
  acceptInput,
  attemptsInput,
  extraTimeInput,
  moveInput,
  reasonInput,
  unlockInput,
} from "../../../rules/inputs/proctoring.js";
import { TEACHING_ROLES } from "../../../rules/roles.js";
import { SUPERVISORS } from "../exams/index.js";
import { attemptsIn, findAttempt, intervene } from "./intervention.js";
import { acceptLateAnswers } from "./lateAnswers.js";
import { forgive, unlock } from "./locks.js";
import { changedReply } from "./replies.js";
import { addTime, forceSubmit, moveToAnotherDevice, reopen } from "./rescues.js";

const onListed = (change) => async (trx, exam, request) =>
  change(trx, exam, await attemptsIn(trx, exam, request.body.attemptIds), request);

const onOne = (change) => async (trx, exam, request) =>
  change(trx, exam, (await attemptsIn(trx, exam, [request.params.id]))[0], request);

const ACTIONS = {
  "POST /exams/:id/unlock": {
    summary: "Unlock attempts with a fresh allowance, and perhaps give the lost time back",
    action: "unlocked",
    body: unlockInput,
    change: onListed(unlock),
  },
  "POST /exams/:id/force-submit": {
    summary: "Submit attempts with the answers that the server has",
    action: "submitted",
    body: attemptsInput,
    change: onListed(forceSubmit),
  },
  "POST /exams/:id/extra-time": {
    summary: "Give more minutes to students who have not finished",
    action: "time_added",
    body: extraTimeInput,
    change: addTime,
  },
  "POST /attempts/:id/violations/:violationId/forgive": {
    summary: "Take a violation out of the counts, keeping it in the history",
    action: "forgave",
    body: reasonInput,
    change: onOne(forgive),
  },
  "POST /attempts/:id/move": {
    summary: "Let the next other device that opens the attempt take it",
    action: "moved",
    body: moveInput,
    change: onOne(moveToAnotherDevice),
  },
  "POST /attempts/:id/reopen": {
    summary: "Let a student go on with a submitted attempt whose grade is not published",
    action: "reopened",
    body: reasonInput,
    change: onOne(reopen),
  },
  "POST /attempts/:id/late-answers/accept": {
    summary: "Count answers that were kept aside, and score the attempt again",
    action: "answers_accepted",
    body: acceptInput,
    change: onOne(acceptLateAnswers),
  },
};

export function actionRoutes(route, platform) {
  for (const [signature, { summary, action, body, change }] of Object.entries(ACTIONS)) {
    const declared = { summary, allow: TEACHING_ROLES, body, reply: changedReply };
    route(signature, declared, async (request) => {
      const { id } = request.params;
      const examId = signature.includes(" /exams/")
        ? id
        : (await findAttempt(platform.db, id)).examId;
      const deed = { action, examId, duties: SUPERVISORS };
      const touched = await intervene(platform, request, deed, (trx, exam) =>
        change(trx, exam, request),
      );
      return { changed: touched.length };
    });
  }
}
