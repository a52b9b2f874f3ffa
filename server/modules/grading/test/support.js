import { CHOICE, ESSAY, publishExam, sitExam } from "../../../test/support/exams.js";

export const assessmentBody = (school, changes) => ({
  title: "Praktik Mengukur",
  kind: "practical",
  classId: school.classA.id,
  subjectId: school.subject.id,
  date: "2031-03-03",
  ...changes,
});

export const markEssay = (school, attempt, question, points, comment) =>
  school.teacher.send("PUT", `/attempts/${attempt.id}/marks/${question.id}`, { points, comment });

/** An exam of a 2-point choice and an 8-point essay, which the school's student has sat. */
export async function satWithEssay(school, changes) {
  const questions = [{ ...CHOICE, points: 2 }, ESSAY];
  const exam = await publishExam(school, { questions, ...changes });
  const attempt = await sitExam(school.student, exam, ["4", "Daun mengolah cahaya"]);
  return { exam, attempt, choice: exam.questions[0], essay: exam.questions[1] };
}

export const gradesIn = async (person, exam) =>
  (await person.get(`/grades?examId=${exam.id}`)).items;
