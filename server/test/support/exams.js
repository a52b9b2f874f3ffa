import { HOUR } from "../../../rules/schoolTime.js";

export const CHOICE = {
  kind: "choice",
  text: "2 + 2 = …",
  options: ["3", "4", "5"],
  correctIndex: 1,
  points: 1,
};
export const CAPITAL = {
  kind: "choice",
  text: "Ibu kota Jawa Barat adalah …",
  options: ["Bandung", "Serang"],
  correctIndex: 0,
  points: 1,
};
export const ESSAY = { kind: "essay", text: "Jelaskan fotosintesis.", points: 8 };

/** The body of a published two-question quiz for 8A that is open now. */
export const examBody = (school, changes) => ({
  title: "Kuis Harian",
  subjectId: school.subject.id,
  type: "quiz",
  classIds: [school.classA.id],
  opensAt: school.iso(-HOUR),
  closesAt: school.iso(2 * HOUR),
  durationMin: 30,
  status: "published",
  questions: [CHOICE, CAPITAL],
  ...changes,
});

export const publishExam = (school, changes, author = school.teacher) =>
  author.post("/exams", examBody(school, changes));

export const startExam = (student, exam) =>
  student.post(`/exams/${exam.id}/attempts`, { accessToken: exam.accessToken });

/** Answers to send, given in the teacher's question order: an option's text, an essay, or null to skip. */
export const answersFor = (exam, attempt, given, firstSeq = 1) =>
  given.flatMap((value, index) => {
    if (value === null) return [];
    const { id, kind, options } = attempt.questions.find(
      (question) => question.id === exam.questions[index].id,
    );
    return {
      questionId: id,
      seq: firstSeq + index,
      ...(kind === "essay" ? { text: value } : { choiceIndex: options.indexOf(value) }),
    };
  });

/** Starts, answers and submits. */
export async function sitExam(student, exam, given) {
  const attempt = await startExam(student, exam);
  return student.post(`/attempts/${attempt.id}/submit`, {
    answers: answersFor(exam, attempt, given),
  });
}
