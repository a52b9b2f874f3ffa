import { sql } from "kysely";
import { z } from "zod";
import { levelOf } from "../../../rules/analysis/hints.js";
import { RUNNING_STATES } from "../../../rules/examAccess.js";
import { id, timestamp } from "../../../rules/inputs/fields.js";
import { TEACHING_ROLES } from "../../../rules/roles.js";
import { contains, groupedBy, isAmong } from "../../platform/database/queries.js";
import { listOf, pageQuery, readPage } from "../../platform/http/paging.js";
import { authoredQuestion } from "../exams/index.js";

const earlierQuestion = authoredQuestion.extend({
  examTitle: z.string(),
  subjectName: z.string(),
  opensAt: timestamp,
  sitters: z.number(),
  level: z.string().nullable(),
  facility: z.number().nullable().describe("The share of its points that students earned, 0 to 1"),
});

function ownQuestions(db, caller, { subjectId, exceptExamId, search }) {
  const matching = db
    .selectFrom("examStaff")
    .innerJoin("exams", "exams.id", "examStaff.examId")
    .innerJoin("subjects", "subjects.id", "exams.subjectId")
    .innerJoin("questions", "questions.examId", "exams.id")
    .selectAll("questions")
    .select(["exams.title as examTitle", "exams.opensAt", "subjects.name as subjectName"])
    // Pages run one way only: the newest exam first, but its questions from the first on.
    .select(sql`0 - ${sql.ref("questions.order")}`.as("reversedOrder"))
    .where("profileId", "=", caller.id)
    .where("duty", "=", "author")
    .$if(Boolean(subjectId), (query) => query.where("exams.subjectId", "=", subjectId))
    .$if(Boolean(exceptExamId), (query) => query.where("exams.id", "!=", exceptExamId));
  const withWord = (query, word) =>
    query.where((eb) =>
      eb.or(
        ["questions.text", "questions.passage", "exams.title"].map((column) =>
          contains(column, word),
        ),
      ),
    );
  const words = search?.split(/\s+/).filter(Boolean) ?? [];
  return db.selectFrom(words.reduce(withWord, matching).as("earlier")).selectAll();
}

/** A blank choice answer counts as wrong. An essay counts once it is marked. */
async function withDifficulty(db, questions) {
  const finished = db
    .selectFrom("attempts")
    .where(isAmong("attempts.examId", [...new Set(questions.map(({ examId }) => examId))]))
    // Naming the finished states would make SQLite read every attempt by its state.
    .where("state", "not in", RUNNING_STATES);
  const sittings = await finished
    .select((eb) => ["examId", eb.fn.countAll().as("count")])
    .groupBy("examId")
    .execute();
  const tallies = await finished
    .innerJoin("answers", "answers.attemptId", "attempts.id")
    .where(
      isAmong(
        "questionId",
        questions.map((question) => question.id),
      ),
    )
    .select((eb) => [
      "questionId",
      "choiceIndex",
      eb.fn.countAll().as("count"),
      eb.fn.count("awardedPoints").as("marked"),
      eb.fn.sum("awardedPoints").as("awarded"),
    ])
    .groupBy(["questionId", "choiceIndex"])
    .execute();
  const [byExam, byQuestion] = [groupedBy(sittings, "examId"), groupedBy(tallies, "questionId")];
  return questions.map((question) => {
    const isEssay = question.kind === "essay";
    const tally = byQuestion
      .get(question.id)
      ?.find(({ choiceIndex }) => choiceIndex === question.correctIndex);
    const sitters = (isEssay ? tally?.marked : byExam.get(question.examId)?.[0].count) ?? 0;
    const earned = (isEssay ? tally?.awarded / question.points : tally?.count) || 0;
    const facility = sitters && !question.voided ? earned / sitters : null;
    return { ...question, sitters, facility, level: facility === null ? null : levelOf(facility) };
  });
}

export function bankRoutes(route, { db }) {
  route(
    "GET /question-bank",
    {
      summary: "The questions of the caller's own exams, newest first, with how hard each proved",
      allow: TEACHING_ROLES,
      query: pageQuery.extend({ subjectId: id.optional(), exceptExamId: id.optional() }),
      reply: listOf(earlierQuestion),
    },
    async ({ caller, query }) => {
      const order = ["opensAt", "examId", "reversedOrder"];
      const page = await readPage(ownQuestions(db, caller, query), query, order, "desc");
      return { ...page, items: await withDifficulty(db, page.items) };
    },
  );
}
