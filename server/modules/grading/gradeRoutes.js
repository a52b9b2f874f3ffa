import { sql } from "kysely";
import { id } from "../../../rules/inputs/fields.js";
import { gradeSelection } from "../../../rules/inputs/grading.js";
import { TEACHING_ROLES } from "../../../rules/roles.js";
import { dateOf } from "../../../rules/schoolTime.js";
import { listOf, pageQuery, readPage } from "../../platform/http/paging.js";
import { DONE } from "../../platform/http/routes.js";
import { found } from "../../platform/refusals.js";
import { readSchool } from "../school/index.js";
import { commitGrading } from "./announcing.js";
import { publishSelection } from "./publishing.js";
import { refuse } from "./refusals.js";
import { counted, gradeReply, paperReply } from "./replies.js";
import { attemptsOf } from "./rescoring.js";
import { hasRemedialToSit, markedPaper } from "./reviews.js";
import { selectGrades } from "./gradeRows.js";

const READERS = ["student", ...TEACHING_ROLES];

const gradesQuery = pageQuery
  .omit({ search: true })
  .extend({ examId: id.optional(), assessmentId: id.optional(), studentId: id.optional() });

/** A student's own grades, or those that a teacher gave. */
function selectVisible(db, caller) {
  if (caller.role === "student") return selectGrades(db).where("grades.studentId", "=", caller.id);
  return selectGrades(db).where(
    sql`(grades."examId" in (select "examId" from "examStaff" where "profileId" = ${caller.id} and duty = 'author')
      or "assessmentId" in (select id from assessments where "createdBy" = ${caller.id}))`,
  );
}

const visibleGrade = async (db, { caller, params }) =>
  found(await selectVisible(db, caller).where("grades.id", "=", params.id).executeTakeFirst());

async function describe(db, grades) {
  const { timeZone } = await readSchool(db);
  return grades.map((grade) => ({
    ...grade,
    date: grade.date ?? dateOf(grade.startedAt, timeZone),
    isRemedial: grade.originalId !== null,
    canReview: grade.releasedId !== null,
  }));
}

export function gradeRoutes(route, platform) {
  const { db } = platform;
  async function publish(request, selection, isShown) {
    const { changes } = await commitGrading(platform, (trx) =>
      publishSelection(trx, request, selection, isShown),
    );
    return { count: changes.length };
  }

  route(
    "GET /grades",
    {
      summary: "Published grades, newest first: a student's own, or those that a teacher gave",
      allow: READERS,
      query: gradesQuery,
      reply: listOf(gradeReply),
    },
    async ({ caller, query: { cursor, limit, ...filters } }) => {
      const grades = Object.entries(filters).reduce(
        (narrowed, [column, value]) => narrowed.where(`grades.${column}`, "=", value),
        selectVisible(db, caller),
      );
      const page = await readPage(grades, { cursor, limit }, ["publishedAt", "grades.id"], "desc");
      return { ...page, items: await describe(db, page.items) };
    },
  );

  route(
    "GET /grades/:id",
    { summary: "One published grade", allow: READERS, reply: gradeReply },
    async (request) => (await describe(db, [await visibleGrade(db, request)]))[0],
  );

  route(
    "GET /grades/:id/review",
    {
      summary: "The student's own answers with keys and marks, once the teacher has released them",
      allow: ["student"],
      reply: paperReply,
    },
    async (request) => {
      const grade = await visibleGrade(db, request);
      const { releasedId, examId, studentId, title } = grade;
      if (!releasedId) throw refuse.reviewNotReleased();
      if (await hasRemedialToSit(db, grade, request.now)) throw refuse.remedialFirst();
      const attempt = attemptsOf(db, examId).selectAll().where("studentId", "=", studentId);
      return markedPaper(db, found(await attempt.executeTakeFirst()), title);
    },
  );

  const forTeachers = { allow: TEACHING_ROLES, body: gradeSelection, reply: counted };
  route(
    "POST /grades",
    { summary: "Publish the grades of some students, or of all who have a score", ...forTeachers },
    (request) => publish(request, request.body, true),
  );

  route(
    "POST /grades/withdraw",
    { summary: "Withdraw the grades of some students or all. Their scores stay", ...forTeachers },
    (request) => publish(request, request.body, false),
  );

  route(
    "DELETE /grades/:id",
    { summary: "Withdraw one grade. Its score stays", allow: TEACHING_ROLES, reply: DONE },
    async (request) => {
      const { examId, assessmentId, studentId } = await visibleGrade(db, request);
      await publish(request, { examId, assessmentId, studentIds: [studentId] }, false);
    },
  );
}
