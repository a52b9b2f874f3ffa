import { classTable } from "../../../rules/gradebookTables.js";
import { gradebookQuery } from "../../../rules/inputs/grading.js";
import { TEACHING_ROLES as allow } from "../../../rules/roles.js";
import { contains } from "../../platform/database/queries.js";
import { listOf, pageQuery, readPage, wholeList } from "../../platform/http/paging.js";
import { FILE } from "../../platform/http/routes.js";
import { gradebookChoices, readClassGradebook } from "./classGradebook.js";
import { ownAssessment, ownExam } from "./ownership.js";
import { classGradebook, gradebookChoice, logEntry } from "./replies.js";
import { sendTable } from "./spreadsheets.js";

function readGradeLog(db, work, query) {
  const entries = db
    .selectFrom("auditLog")
    .leftJoin("profiles as actor", "actor.id", "actorId")
    .leftJoin("profiles as student", "student.id", "personId")
    .select(["auditLog.id", "at", "action", "reason", "details"])
    .select(["actor.name as actorName", "student.name as studentName"])
    .where("examId", "=", work.id)
    .where("action", "like", "grade.%");
  const matching = query.search ? entries.where(contains("student.name", query.search)) : entries;
  return readPage(matching, query, ["at", "auditLog.id"], "desc");
}

export function reportRoutes(route, { db }) {
  route(
    "GET /gradebook/choices",
    {
      summary: "The classes and subjects in which the teacher has set work",
      allow,
      reply: listOf(gradebookChoice),
    },
    async ({ caller }) => wholeList(await gradebookChoices(db, caller.id)),
  );

  route(
    "GET /gradebook",
    {
      summary: "A class by the teacher's exams and assessments in one subject",
      allow,
      query: gradebookQuery,
      reply: classGradebook,
    },
    (request) => readClassGradebook(db, request),
  );

  route(
    "GET /gradebook/xlsx",
    { summary: "A class's gradebook as a spreadsheet", allow, query: gradebookQuery, reply: FILE },
    async (request, reply) => {
      const book = await readClassGradebook(db, request);
      const name = `${book.subjectName} ${book.className}`;
      return sendTable(reply, name, classTable(book, request.language));
    },
  );

  for (const [resource, own] of Object.entries({ exams: ownExam, assessments: ownAssessment })) {
    route(
      `GET /${resource}/:id/grade-log`,
      {
        summary: "Every change to its marks and grades, newest first. `search` is a student's name",
        allow,
        query: pageQuery,
        reply: listOf(logEntry),
      },
      async (request) => readGradeLog(db, await own(db, request), request.query),
    );
  }
}
