import { z } from "zod";
import { examInput } from "../../../rules/inputs/exams.js";
import { TEACHING_ROLES } from "../../../rules/roles.js";
import { audit } from "../../platform/audit.js";
import { DONE } from "../../platform/http/routes.js";
import { monitorRoom } from "./attempts/announcer.js";
import { refreshDeadlines } from "./attempts/deadlines.js";
import { finishOverdue } from "./attempts/finishing.js";
import { announceExam, createExam, hasAttempts, newToken, reviseExam } from "./authoring.js";
import { refuse } from "./refusals.js";
import { staffExamInFull } from "./replies.js";
import { AUTHORS, describeInFull, examForStaff, SUPERVISORS } from "./staff.js";

export function authoringRoutes(route, platform, announcer) {
  const { db, realtime } = platform;
  const declared = (summary, more) => ({
    summary,
    allow: TEACHING_ROLES,
    reply: staffExamInFull,
    ...more,
  });
  const bodyLimit = 8 * 1024 * 1024;

  /** Runs and logs `change(trx, exam)` on the request's exam, under its lock. */
  const changeExam = (request, action, duties, change) =>
    db.transaction().execute(async (trx) => {
      const exam = await examForStaff(trx, request.caller, request.params.id, duties, {
        lock: true,
      });
      await audit(trx, request, { action, examId: exam.id, details: { title: exam.title } });
      return change(trx, exam);
    });

  route(
    "POST /exams",
    declared("Create an exam with its questions", { body: examInput, bodyLimit }),
    async (request) => {
      const exam = await db.transaction().execute(async (trx) => {
        const { id, title } = await createExam(trx, request, request.body);
        await audit(trx, request, { action: "exam.created", examId: id, details: { title } });
        return describeInFull(trx, request, id);
      });
      if (exam.status === "published") announceExam(realtime, exam);
      return exam;
    },
  );

  route(
    "PUT /exams/:id",
    declared("Replace an exam. With `revision`, it is refused if someone else saved first", {
      body: examInput.safeExtend({ revision: z.int().optional() }),
      bodyLimit,
    }),
    async (request) => {
      const { wasDraft, droppedAuthorIds, runningAttempts } = await changeExam(
        request,
        "exam.changed",
        AUTHORS,
        async (trx, exam) => ({
          wasDraft: exam.status === "draft",
          ...(await reviseExam(trx, request, exam, request.body)),
        }),
      );
      const exam = await describeInFull(db, request, request.params.id);
      realtime.evict(droppedAuthorIds, monitorRoom(exam.id));
      announcer.toEveryone(runningAttempts);
      if (wasDraft && exam.status === "published") announceExam(realtime, exam);
      return exam;
    },
  );

  route(
    "POST /exams/:id/close",
    declared("Close an exam now, which submits its running attempts"),
    async (request) => {
      await changeExam(request, "exam.closed", AUTHORS, async (trx, exam) => {
        if (exam.status === "draft") throw refuse.examIsDraft();
        const closesAt = Math.min(exam.closesAt, request.now);
        const closed = {
          status: "closed",
          closesAt,
          opensAt: Math.min(exam.opensAt, closesAt - 1),
          revision: exam.revision + 1,
        };
        await trx.updateTable("exams").set(closed).where("id", "=", exam.id).execute();
        await refreshDeadlines(trx, { ...exam, ...closed }, request.now);
      });
      await finishOverdue(db, announcer, request.now);
      return describeInFull(db, request, request.params.id);
    },
  );

  route("POST /exams/:id/token", declared("Replace the access token"), async (request) => {
    await changeExam(request, "exam.token_renewed", SUPERVISORS, (trx, exam) =>
      trx.updateTable("exams").set({ accessToken: newToken() }).where("id", "=", exam.id).execute(),
    );
    const examId = request.params.id;
    realtime.emit(monitorRoom(examId), "monitor.changed", { examId });
    return describeInFull(db, request, request.params.id);
  });

  route(
    "DELETE /exams/:id",
    declared("Delete an exam that nobody has started", { reply: DONE }),
    (request) =>
      changeExam(request, "exam.deleted", AUTHORS, async (trx, exam) => {
        if (await hasAttempts(trx, exam.id)) throw refuse.examHasAttempts();
        await trx.deleteFrom("exams").where("id", "=", exam.id).execute();
      }),
  );
}
