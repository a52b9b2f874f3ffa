import { z } from "zod";
import { examTable } from "../../../rules/gradebookTables.js";
import { id } from "../../../rules/inputs/fields.js";
import { passMarkInput, remedialInput } from "../../../rules/inputs/grading.js";
import { TEACHING_ROLES as allow } from "../../../rules/roles.js";
import { DONE, FILE } from "../../platform/http/routes.js";
import { announceExam, markExamRevised, staffExamInFull } from "../exams/index.js";
import { logGrading } from "./grades.js";
import { changeOwnExam, ownExam } from "./ownership.js";
import { makeRemedial } from "./remedials.js";
import { examGradebook } from "./replies.js";
import { isReviewReleased, setReviewReleased } from "./reviews.js";
import { sendTable } from "./spreadsheets.js";
import { originalIdOf, standingsWithRemedials } from "./standings.js";

async function readExamGradebook(db, request) {
  const exam = await ownExam(db, request);
  const subject = await db
    .selectFrom("subjects")
    .select("name")
    .where("id", "=", exam.subjectId)
    .executeTakeFirst();
  const essay = await db
    .selectFrom("questions")
    .select("id")
    .where("examId", "=", exam.id)
    .where("kind", "=", "essay")
    .where("voided", "=", false)
    .limit(1)
    .executeTakeFirst();
  return {
    ...exam,
    ...(await standingsWithRemedials(db, exam, request.now)),
    subjectName: subject.name,
    hasEssays: Boolean(essay),
    isReviewReleased: await isReviewReleased(db, exam.id),
    originalId: await originalIdOf(db, exam.id),
  };
}

async function setPassMark(trx, request, exam, passMark) {
  if (passMark === exam.passMark) return;
  await trx.updateTable("exams").set({ passMark }).where("id", "=", exam.id).execute();
  await markExamRevised(trx, exam.id);
  await logGrading(trx, request, exam, [
    { action: "grade.pass_mark_set", details: { from: exam.passMark, to: passMark } },
  ]);
}

export function examRoutes(route, { db, realtime }) {
  route(
    "GET /exams/:id/gradebook",
    { summary: "Each student's score and status in an exam", allow, reply: examGradebook },
    (request) => readExamGradebook(db, request),
  );

  route(
    "GET /exams/:id/gradebook/xlsx",
    {
      summary: "An exam's gradebook as a spreadsheet, for one class or all",
      allow,
      query: z.object({ classId: id.optional() }),
      reply: FILE,
    },
    async (request, reply) => {
      const { classId } = request.query;
      const book = await readExamGradebook(db, request);
      const rows = book.rows.filter((row) => !classId || row.classId === classId);
      return sendTable(reply, book.title, examTable(book, rows, request.language));
    },
  );

  route(
    "PUT /exams/:id/pass-mark",
    { summary: "Set or remove the pass mark", allow, body: passMarkInput, reply: DONE },
    (request) =>
      changeOwnExam(db, request, (trx, exam) =>
        setPassMark(trx, request, exam, request.body.passMark),
      ),
  );

  route(
    "PUT /exams/:id/review",
    {
      summary: "Let students with a published grade review their answers, or stop them",
      allow,
      body: z.object({ released: z.boolean() }),
      reply: DONE,
    },
    (request) =>
      changeOwnExam(db, request, (trx, exam) =>
        setReviewReleased(trx, request, exam, request.body.released),
      ),
  );

  route(
    "POST /exams/:id/remedials",
    {
      summary: "Set the same questions as a new exam for everyone below the pass mark",
      allow,
      body: remedialInput,
      reply: staffExamInFull,
    },
    async (request) => {
      const remedial = await changeOwnExam(db, request, (trx, exam) =>
        makeRemedial(trx, request, exam, request.body),
      );
      if (remedial.status === "published") announceExam(realtime, remedial);
      return remedial;
    },
  );
}
