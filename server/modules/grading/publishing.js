import { assessmentScoresOf } from "./assessments.js";
import { assessmentWork, setGrades } from "./grades.js";
import { ownAssessment, ownExam } from "./ownership.js";
import { refuse } from "./refusals.js";
import { attemptsOf, idsOf, rescore } from "./rescoring.js";

/** Those of `rows` whom the teacher chose. Naming someone with no score is a mistake, so it is refused. */
function chosenOf(rows, { studentIds }, publish) {
  if (!studentIds) return rows;
  const wanted = new Set(studentIds);
  const chosen = rows.filter(({ studentId, score }) => wanted.has(studentId) && score !== null);
  if (publish && chosen.length < wanted.size) throw refuse.noScoreYet();
  return chosen;
}

export async function publishExamGrades(trx, request, exam, selection, publish) {
  const attempts = await attemptsOf(trx, exam.id).select(["id", "studentId", "score"]).execute();
  return rescore(trx, request, exam, idsOf(chosenOf(attempts, selection, publish)), { publish });
}

export async function publishAssessmentGrades(trx, request, assessment, selection, publish) {
  const chosen = chosenOf(await assessmentScoresOf(trx, assessment.id), selection, publish);
  const shown = chosen.map(({ studentId, score }) => [studentId, publish ? score : null]);
  return { changes: await setGrades(trx, request, assessmentWork(assessment), shown) };
}

/** Publishes (true) or withdraws (false) the grades of a `gradeSelection` that is the caller's own. */
export async function publishSelection(trx, request, selection, publish) {
  const [own, publishGrades] = selection.examId
    ? [ownExam, publishExamGrades]
    : [ownAssessment, publishAssessmentGrades];
  const params = { id: selection.examId ?? selection.assessmentId };
  const work = await own(trx, { caller: request.caller, params }, { lock: true });
  return { work, ...(await publishGrades(trx, request, work, selection, publish)) };
}
