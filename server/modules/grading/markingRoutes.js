import { isRunning } from "../../../rules/examAccess.js";
import { keyInput, markInput } from "../../../rules/inputs/grading.js";
import { TEACHING_ROLES as allow } from "../../../rules/roles.js";
import { checked } from "../../platform/http/routes.js";
import { found } from "../../platform/refusals.js";
import { lockAttempts, readPaper } from "../exams/index.js";
import { commitGrading } from "./announcing.js";
import { essaysToMark, storeMarks, zerosForBlanks } from "./marks.js";
import { attemptOfOwnExam, ownExam } from "./ownership.js";
import { refuse } from "./refusals.js";
import { previewRegrade, regrade } from "./regrading.js";
import { counted, essaysReply, markReply, paperReply, regradeReply } from "./replies.js";
import { markedPaper } from "./reviews.js";

async function markEssay(trx, request) {
  const { exam } = await attemptOfOwnExam(trx, request, { lock: true });
  const [attempt] = await lockAttempts(trx, [request.params.id]);
  const question = found((await readPaper(trx, exam.id)).byId.get(request.params.questionId));
  if (question.kind !== "essay") throw refuse.notAnEssay();
  if (isRunning(attempt)) throw refuse.stillRunning();
  const mark = { attempt, question, ...checked(markInput(question.points), request.body) };
  return { work: exam, ...(await storeMarks(trx, request, exam, [mark])) };
}

export function markingRoutes(route, platform) {
  const { db } = platform;
  const gradeOwnExam = (request, change) =>
    commitGrading(platform, async (trx) => {
      const exam = await ownExam(trx, request, { lock: true });
      return { work: exam, ...(await change(trx, exam)) };
    });

  route(
    "GET /exams/:id/essays",
    { summary: "The essays of finished attempts, with their marks", allow, reply: essaysReply },
    async (request) => essaysToMark(db, await ownExam(db, request), request.now),
  );

  route(
    "PUT /attempts/:id/marks/:questionId",
    { summary: "Mark an essay", allow, body: markInput(), reply: markReply },
    async (request) => {
      await commitGrading(platform, (trx) => markEssay(trx, request));
      return request.body;
    },
  );

  route(
    "POST /exams/:id/essays/zero-blanks",
    { summary: "Give 0 to every blank essay that has no mark", allow, reply: counted },
    (request) =>
      gradeOwnExam(request, async (trx, exam) => {
        const marks = await zerosForBlanks(trx, exam);
        return { count: marks.length, ...(await storeMarks(trx, request, exam, marks)) };
      }),
  );

  route(
    "GET /attempts/:id/paper",
    { summary: "A student's answers, with keys and marks", allow, reply: paperReply },
    async (request) => {
      const { attempt, exam } = await attemptOfOwnExam(db, request);
      return markedPaper(db, attempt, exam.title);
    },
  );

  route(
    "POST /exams/:id/keys/:questionId/preview",
    {
      summary: "Whose score a correction would change",
      allow,
      body: keyInput,
      reply: regradeReply,
    },
    async (request) => previewRegrade(db, request, await ownExam(db, request)),
  );

  route(
    "PUT /exams/:id/keys/:questionId",
    {
      summary: "Correct a key, or void or restore a question, and regrade",
      allow,
      body: keyInput,
      reply: regradeReply,
    },
    async (request) =>
      (await gradeOwnExam(request, (trx, exam) => regrade(trx, request, exam))).effect,
  );
}
