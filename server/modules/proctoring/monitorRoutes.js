import { TEACHING_ROLES } from "../../../rules/roles.js";
import { listOf, wholeList } from "../../platform/http/paging.js";
import { examForStaff, SUPERVISORS } from "../exams/index.js";
import { readActionLog } from "./actionLog.js";
import { readBoard } from "./board.js";
import { findAttempt } from "./intervention.js";
import { describeLateAnswers } from "./lateAnswers.js";
import { selectViolations } from "./locks.js";
import { logEntry, monitorReply, timelineReply } from "./replies.js";

const allow = TEACHING_ROLES;

export function monitorRoutes(route, { db }) {
  const supervised = (caller, examId) => examForStaff(db, caller, examId, SUPERVISORS);

  route(
    "GET /exams/:id/monitor",
    { summary: "Every assigned student and how they are getting on", allow, reply: monitorReply },
    async ({ caller, params, now }) => readBoard(db, await supervised(caller, params.id), now),
  );

  route(
    "GET /exams/:id/monitor/log",
    { summary: "What supervisors did, to whom and why", allow, reply: listOf(logEntry) },
    async ({ caller, params }) => {
      const exam = await supervised(caller, params.id);
      return wholeList(await readActionLog(db, exam.id));
    },
  );

  route(
    "GET /attempts/:id/timeline",
    {
      summary: "An attempt's violations, supervisors' actions and answers kept aside",
      allow,
      reply: timelineReply,
    },
    async ({ caller, params }) => {
      const { examId, studentId } = await findAttempt(db, params.id);
      const exam = await supervised(caller, examId);
      return {
        violations: await selectViolations(db, params.id).orderBy("at").execute(),
        actions: await readActionLog(db, examId, studentId),
        lateAnswers: await describeLateAnswers(db, exam, params.id),
      };
    },
  );
}
