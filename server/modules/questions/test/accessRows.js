import { STUDENTS, TEACHERS } from "../../../test/support/actors.js";
import { publishExam } from "../../../test/support/exams.js";

export const rows = {
  "POST /question-imports": { may: TEACHERS, prepare: () => ({ body: { text: "1. Jelaskan." } }) },
  "GET /question-imports/template": { may: TEACHERS },
  "GET /question-bank": { may: TEACHERS },
  "GET /exams/:id/questions/export": {
    may: ["teacher"],
    prepare: async (school) => ({ params: await publishExam(school) }),
  },
  "POST /formulas": {
    may: [...TEACHERS, ...STUDENTS],
    prepare: () => ({ body: { formulas: [] } }),
  },
};
