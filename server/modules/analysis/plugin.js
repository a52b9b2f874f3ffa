import { z } from "zod";
import { id } from "../../../rules/inputs/fields.js";
import { TEACHING_ROLES } from "../../../rules/roles.js";
import { AUTHORS, examForStaff } from "../exams/index.js";
import { analysisReply } from "./replies.js";
import { analyseExam } from "./report.js";

export function mount(route, { db }) {
  route(
    "GET /exams/:id/analysis",
    {
      summary: "Item analysis and the answer-similarity report, for the exam's authors",
      allow: TEACHING_ROLES,
      query: z.object({ classId: id.optional() }),
      reply: analysisReply,
    },
    async ({ caller, params, query }) =>
      analyseExam(db, await examForStaff(db, caller, params.id, AUTHORS), query.classId),
  );
}
