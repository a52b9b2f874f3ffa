import { examInput } from "../../../rules/inputs/exams.js";
import { timestamp } from "../../../rules/inputs/fields.js";
import { examCopyInput } from "../../../rules/inputs/teaching.js";
import { TEACHING_ROLES } from "../../../rules/roles.js";
import { audit } from "../../platform/audit.js";
import { checked } from "../../platform/http/routes.js";
import {
  announceExam,
  AUTHORS,
  createExam,
  describeInFull,
  examForStaff,
  readQuestions,
  staffExamInFull,
} from "../exams/index.js";

async function copyExam(trx, request) {
  const { caller, params, body } = request;
  const original = await examForStaff(trx, caller, params.id, AUTHORS);
  const questions = await readQuestions(trx, original.id);
  const input = checked(examInput, {
    ...original,
    ...body,
    opensAt: timestamp.encode(body.opensAt),
    closesAt: timestamp.encode(body.closesAt),
    questions: questions.filter(({ voided }) => !voided),
  });
  const { id, title } = await createExam(trx, request, input);
  await audit(trx, request, { action: "exam.copied", examId: id, details: { title } });
  return describeInFull(trx, request, id);
}

export function copyRoutes(route, { db, realtime }) {
  route(
    "POST /exams/:id/copies",
    {
      summary: "Copy an exam's questions and rules to other classes or dates, with a new token",
      allow: TEACHING_ROLES,
      body: examCopyInput,
      reply: staffExamInFull,
    },
    async (request) => {
      const copy = await db.transaction().execute((trx) => copyExam(trx, request));
      if (copy.status === "published") announceExam(realtime, copy);
      return copy;
    },
  );
}
