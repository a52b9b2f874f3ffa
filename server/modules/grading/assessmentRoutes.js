import { assessmentInput, scoresInput } from "../../../rules/inputs/grading.js";
import { TEACHING_ROLES as allow } from "../../../rules/roles.js";
import { contains } from "../../platform/database/queries.js";
import { listOf, pageQuery, readPage } from "../../platform/http/paging.js";
import { DONE } from "../../platform/http/routes.js";
import { readSchool } from "../school/index.js";
import { commitGrading } from "./announcing.js";
import { assessmentStandings, createAssessment, enterScores } from "./assessments.js";
import { logGrading } from "./grades.js";
import { classAndSubject } from "./names.js";
import { ownAssessment } from "./ownership.js";
import { publishAssessmentGrades } from "./publishing.js";
import { assessmentInFull, assessmentReply } from "./replies.js";

async function reviseAssessment(trx, request) {
  const { body } = request;
  const assessment = { ...(await ownAssessment(trx, request, { lock: true })), ...body };
  await classAndSubject(trx, assessment);
  await trx.updateTable("assessments").set(body).where("id", "=", assessment.id).execute();
  await trx
    .updateTable("grades")
    .set({ subjectId: body.subjectId })
    .where("assessmentId", "=", assessment.id)
    .execute();
  await logGrading(trx, request, assessment, [{ action: "assessment.changed" }]);
  return assessment;
}

async function deleteAssessment(trx, request) {
  const assessment = await ownAssessment(trx, request, { lock: true });
  await publishAssessmentGrades(trx, request, assessment, {}, false);
  await trx.deleteFrom("assessments").where("id", "=", assessment.id).execute();
  await logGrading(trx, request, assessment, [{ action: "assessment.deleted" }]);
}

async function readAssessment(db, request) {
  const assessment = await ownAssessment(db, request);
  return {
    ...assessment,
    ...(await classAndSubject(db, assessment)),
    rows: await assessmentStandings(db, assessment, (await readSchool(db)).timeZone),
  };
}

export function assessmentRoutes(route, platform) {
  const { db } = platform;
  const atomically = (change) => (request) =>
    db.transaction().execute((trx) => change(trx, request, request.body));

  route(
    "POST /assessments",
    {
      summary: "Add paper or practical work for a class",
      allow,
      body: assessmentInput,
      reply: assessmentReply,
    },
    atomically(createAssessment),
  );

  route(
    "GET /assessments",
    {
      summary: "The teacher's paper and practical work, latest first",
      allow,
      query: pageQuery,
      reply: listOf(assessmentReply),
    },
    ({ caller, query }) => {
      const own = db.selectFrom("assessments").selectAll().where("createdBy", "=", caller.id);
      const matching = query.search ? own.where(contains("title", query.search)) : own;
      return readPage(matching, query, ["date", "id"], "desc");
    },
  );

  route(
    "GET /assessments/:id",
    { summary: "An assessment with its class's scores", allow, reply: assessmentInFull },
    (request) => readAssessment(db, request),
  );

  route(
    "PUT /assessments/:id",
    {
      summary: "Change an assessment. Its class stays",
      allow,
      body: assessmentInput.omit({ classId: true }),
      reply: assessmentReply,
    },
    atomically(reviseAssessment),
  );

  route(
    "PUT /assessments/:id/scores",
    { summary: "Enter or remove scores", allow, body: scoresInput, reply: assessmentInFull },
    async (request) => {
      const { timeZone } = await readSchool(db);
      await commitGrading(platform, async (trx) => {
        const work = await ownAssessment(trx, request, { lock: true });
        return {
          work,
          changes: await enterScores(trx, request, work, request.body.scores, timeZone),
        };
      });
      return readAssessment(db, request);
    },
  );

  route(
    "DELETE /assessments/:id",
    { summary: "Delete an assessment with its scores and grades", allow, reply: DONE },
    atomically(deleteAssessment),
  );
}
