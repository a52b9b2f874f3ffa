import { randomUUID } from "node:crypto";
import { STUDENTS, TEACHERS } from "../../../test/support/actors.js";
import { examBody, publishExam, startExam } from "../../../test/support/exams.js";

const teachersExam = async (school) => ({ params: await publishExam(school) });

const studentsAttempt = (body) => async (school) => ({
  params: await startExam(school.student, await publishExam(school)),
  body,
});

export const rows = {
  "POST /exams": { may: TEACHERS, prepare: (school) => ({ body: examBody(school) }) },
  "GET /exams": { may: [...STUDENTS, ...TEACHERS, "admin"] },
  "GET /exams/:id": { may: ["teacher", "student", "classmate", "admin"], prepare: teachersExam },
  "PUT /exams/:id": {
    may: ["teacher"],
    prepare: async (school) => ({ ...(await teachersExam(school)), body: examBody(school) }),
  },
  "DELETE /exams/:id": { may: ["teacher"], prepare: teachersExam },
  "POST /exams/:id/close": { may: ["teacher"], prepare: teachersExam },
  "POST /exams/:id/token": { may: ["teacher"], prepare: teachersExam },
  "GET /exams/:id/attempts": { may: ["teacher"], prepare: teachersExam },
  "POST /exams/:id/attempts": {
    may: ["student", "classmate"],
    async prepare(school) {
      const exam = await publishExam(school);
      return { params: exam, body: { accessToken: exam.accessToken } };
    },
  },
  "GET /attempts/:id": { may: ["student"], prepare: studentsAttempt() },
  "GET /attempts/:id/result": { may: ["student"], prepare: studentsAttempt() },
  "PUT /attempts/:id/answers": { may: ["student"], prepare: studentsAttempt({ answers: [] }) },
  "POST /attempts/:id/violations": {
    may: ["student"],
    prepare: studentsAttempt({ id: randomUUID(), kind: "left_app" }),
  },
  "POST /attempts/:id/submit": { may: ["student"], prepare: studentsAttempt({}) },
};
