import { HOUR } from "../../../../rules/schoolTime.js";
import { STUDENTS, TEACHERS } from "../../../test/support/actors.js";
import { publishExam, sitExam } from "../../../test/support/exams.js";
import { assessmentBody, gradesIn, satWithEssay } from "./support.js";

const may = ["teacher"];

async function failedExam(school) {
  const exam = await publishExam(school, { passMark: 70 });
  await sitExam(school.student, exam, ["3", "Bandung"]);
  return exam;
}

const onExam = (body) => ({
  may,
  async prepare(school) {
    const { id, questions } = await failedExam(school);
    return { params: { id, questionId: questions[0].id }, body: body?.(school) };
  },
});

const onAttempt = (body) => ({
  may,
  async prepare(school) {
    const { attempt, essay } = await satWithEssay(school);
    return { params: { id: attempt.id, questionId: essay.id }, body };
  },
});

const onAssessment = (body) => ({
  may,
  prepare: async (school) => ({
    params: await school.teacher.post("/assessments", assessmentBody(school)),
    body: body?.(school),
  }),
});

async function releasedGrade(school) {
  const exam = await failedExam(school);
  await school.teacher.post("/grades", { examId: exam.id });
  await school.teacher.put(`/exams/${exam.id}/review`, { released: true });
  return { params: (await gradesIn(school.student, exam))[0] };
}

const selection = {
  may,
  prepare: async (school) => ({ body: { examId: (await failedExam(school)).id } }),
};

const ownClassBook = {
  may: TEACHERS,
  prepare: (school) => ({ query: { classId: school.classA.id, subjectId: school.subject.id } }),
};

export const rows = {
  "GET /exams/:id/gradebook": onExam(),
  "GET /exams/:id/gradebook/xlsx": onExam(),
  "GET /exams/:id/grade-log": onExam(),
  "PUT /exams/:id/pass-mark": onExam(() => ({ passMark: 60 })),
  "PUT /exams/:id/review": onExam(() => ({ released: true })),
  "POST /exams/:id/remedials": onExam((school) => ({
    title: "Remedial",
    opensAt: school.iso(),
    closesAt: school.iso(HOUR),
  })),
  "GET /exams/:id/essays": onExam(),
  "POST /exams/:id/essays/zero-blanks": onExam(),
  "POST /exams/:id/keys/:questionId/preview": onExam(() => ({ correctIndex: 0 })),
  "PUT /exams/:id/keys/:questionId": onExam(() => ({ correctIndex: 0 })),
  "PUT /attempts/:id/marks/:questionId": onAttempt({ points: 5 }),
  "GET /attempts/:id/paper": onAttempt(),
  "GET /grades": { may: [...STUDENTS, ...TEACHERS] },
  "GET /grades/:id": { may: ["student", "teacher"], prepare: releasedGrade },
  "GET /grades/:id/review": { may: ["student"], prepare: releasedGrade },
  "DELETE /grades/:id": { may, prepare: releasedGrade },
  "POST /grades": selection,
  "POST /grades/withdraw": selection,
  "POST /assessments": { may: TEACHERS, prepare: (school) => ({ body: assessmentBody(school) }) },
  "GET /assessments": { may: TEACHERS },
  "GET /assessments/:id": onAssessment(),
  "GET /assessments/:id/grade-log": onAssessment(),
  "PUT /assessments/:id": onAssessment(assessmentBody),
  "PUT /assessments/:id/scores": onAssessment(({ student }) => ({ scores: { [student.id]: 80 } })),
  "DELETE /assessments/:id": onAssessment(),
  "GET /gradebook/choices": { may: TEACHERS },
  "GET /gradebook": ownClassBook,
  "GET /gradebook/xlsx": ownClassBook,
};
