import { randomUUID } from "node:crypto";
import { answersFor, publishExam, startExam } from "../../../test/support/exams.js";

export const WHY = { reason: "Salah pencet" };

/** A published exam that the school's student has started, and shorthands for what happens next. */
export async function sitting(school, changes, student = school.student) {
  const exam = await publishExam(school, changes);
  const attempt = await startExam(student, exam);
  const path = `/attempts/${attempt.id}`;
  const leave = async (times = 1) => {
    const ids = Array.from({ length: times }, () => randomUUID());
    for (const id of ids) await student.post(`${path}/violations`, { id, kind: "left_app" });
    return ids;
  };
  const row = async (as = school.teacher) =>
    (await as.get(`/exams/${exam.id}/monitor`)).students.find(
      ({ studentId }) => studentId === student.id,
    );
  return {
    exam,
    attempt,
    path,
    leave,
    row,
    seen: async (as) => (await row(as)).attempt,
    answer: (given, firstSeq, as = student) =>
      as.send("PUT", `${path}/answers`, { answers: answersFor(exam, attempt, given, firstSeq) }),
    submit: () => student.post(`${path}/submit`, {}),
    timeline: (as = school.teacher) => as.get(`${path}/timeline`),
    onExam: (action, body) =>
      school.teacher.post(`/exams/${exam.id}/${action}`, {
        ...WHY,
        attemptIds: [attempt.id],
        studentIds: [student.id],
        ...body,
      }),
    onAttempt: (action, body, as = school.teacher) =>
      as.send("POST", `${path}/${action}`, { ...WHY, ...body }),
  };
}
