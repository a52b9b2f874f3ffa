import { sql } from "kysely";
import { z } from "zod";
import { TEACHING_ROLES } from "../../../rules/roles.js";
import { contains } from "../../platform/database/queries.js";
import { listOf, pageQuery, readPage, wholeList } from "../../platform/http/paging.js";
import { assignedExam, candidatesFor, describeForStudent, selectAssigned } from "./assignments.js";
import { selectProgress } from "./attempts/announcer.js";
import { attemptProgress, staffExam, staffExamInFull, studentExam } from "./replies.js";
import { describeForStaff, describeInFull, examForStaff, SUPERVISORS } from "./staff.js";

const allow = ["student", ...TEACHING_ROLES, "admin"];

const listQuery = pageQuery.extend({
  // "current" is what has not closed, soonest first. Otherwise the latest comes first.
  period: z.enum(["current", "past"]).optional(),
});

function selectForStaff(db, caller) {
  const exams = db.selectFrom("exams").selectAll("exams");
  if (caller.role === "admin")
    return exams.select(sql.lit("admin").as("duty")).where("status", "!=", "draft");
  return exams
    .innerJoin("examStaff", "examId", "exams.id")
    .select("duty")
    .where("profileId", "=", caller.id);
}

async function listExams(db, { caller, query, now }) {
  const isStudent = caller.role === "student";
  let exams = isStudent
    ? selectAssigned(db, caller).where(candidatesFor(caller))
    : selectForStaff(db, caller);
  if (query.search) exams = exams.where(contains("title", query.search));
  if (query.period) {
    const isCurrent = isStudent
      ? sql`(grades.id is null and coalesce(attempts.state, 'in_progress') in ('in_progress', 'locked') and
          coalesce(deadline, coalesce("examExceptions"."closesAt", exams."closesAt")
            + case when status = 'closed' and "examExceptions"."closesAt" is null then 0
              else coalesce("extraMin", 0) * 60000 end) > ${now})`
      : sql`(status = 'draft' or "closesAt" > ${now})`;
    exams = exams.where(query.period === "current" ? isCurrent : sql`not ${isCurrent}`);
  }
  const page = await readPage(
    exams,
    query,
    ["exams.opensAt", "exams.id"],
    query.period === "current" ? "asc" : "desc",
  );
  const items = isStudent
    ? page.items.map((row) => describeForStudent(row, now))
    : await describeForStaff(db, page.items, now);
  return { ...page, items };
}

export function readingRoutes(route, { db }) {
  route(
    "GET /exams",
    {
      summary: "A student's assigned exams, a teacher's own, or for an admin all but drafts",
      allow,
      query: listQuery,
      reply: listOf(z.union([studentExam, staffExam])),
    },
    (request) => listExams(db, request),
  );

  route(
    "GET /exams/:id",
    {
      summary: "One exam, as the caller may see it",
      allow,
      reply: z.union([studentExam, staffExamInFull]),
    },
    async (request) => {
      const { caller, params, now } = request;
      if (caller.role !== "student") return describeInFull(db, request, params.id);
      return describeForStudent(await assignedExam(db, caller, params.id), now);
    },
  );

  route(
    "GET /exams/:id/attempts",
    {
      summary: "Every attempt's progress. Only authors get scores",
      allow: TEACHING_ROLES,
      reply: listOf(attemptProgress),
    },
    async ({ caller, params }) => {
      const { duty } = await examForStaff(db, caller, params.id, SUPERVISORS);
      const attempts = await selectProgress(db)
        .where("examId", "=", params.id)
        .orderBy("startedAt")
        .execute();
      return wholeList(
        duty === "author" ? attempts : attempts.map((attempt) => ({ ...attempt, score: null })),
      );
    },
  );
}
