import { analyseItems } from "../../../rules/analysis/items.js";
import { BLANK } from "../../../rules/analysis/responseModel.js";
import { findSimilarPairs } from "../../../rules/analysis/similarity.js";
import { isRunning } from "../../../rules/examAccess.js";
import { readAnswers, readQuestions } from "../exams/index.js";

const PAIRS_SHOWN = 50;

const readSitters = (db, examId) =>
  db
    .selectFrom("attempts")
    .innerJoin("profiles", "profiles.id", "studentId")
    .leftJoin("classes", "classes.id", "attempts.classId")
    .select(["attempts.id", "state", "studentId", "attempts.classId"])
    .select(["profiles.name", "classes.name as className"])
    .where("examId", "=", examId)
    .orderBy("classes.name")
    .orderBy("profiles.name")
    .execute();

function describeSimilarity(questions, sitters, papers) {
  const choices = questions.filter(({ kind, voided }) => kind === "choice" && !voided);
  const { pairs, ...outcome } = findSimilarPairs(
    papers.map((answers) => choices.map(({ id }) => answers.get(id)?.choiceIndex ?? BLANK)),
    choices.map(({ correctIndex }) => correctIndex),
  );
  return {
    ...outcome,
    listedCount: pairs.length,
    pairs: pairs.slice(0, PAIRS_SHOWN).map((pair) => ({
      ...pair,
      students: [sitters[pair.first], sitters[pair.second]],
      sharedWrong: pair.sharedWrong.map((at) => choices[at].order + 1),
    })),
  };
}

const describeItem = ({ question, options, ...figures }) => ({
  ...question,
  ...figures,
  number: question.order + 1,
  options: options.map((option, index) => ({ ...option, text: question.options[index] })),
});

/** The `analysisReply`, over the finished attempts of one class or of all. */
export async function analyseExam(db, exam, classId) {
  const everyone = await readSitters(db, exam.id);
  const chosen = everyone.filter((sitter) => !classId || sitter.classId === classId);
  const sitters = chosen.filter((sitter) => !isRunning(sitter));
  const attemptIds = sitters.map(({ id }) => id);
  const questions = await readQuestions(db, exam.id);
  const papers = attemptIds.map(
    await readAnswers(db, attemptIds, ["choiceIndex", "awardedPoints"]),
  );
  const analysis = analyseItems(questions, papers, exam.passMark);
  const classNames = new Map(everyone.map((sitter) => [sitter.classId, sitter.className]));
  classNames.delete(null);
  return {
    ...analysis,
    title: exam.title,
    passMark: exam.passMark,
    classes: [...classNames].map(([id, name]) => ({ id, name })),
    stillWorking: chosen.length - sitters.length,
    items: analysis.items.map(describeItem),
    similarity: describeSimilarity(questions, sitters, papers),
  };
}
