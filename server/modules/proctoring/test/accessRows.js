import { HOUR } from "../../../../rules/schoolTime.js";
import { sitting, WHY } from "./support.js";

const SUPERVISORS = ["teacher", "counselor"];

/** The counselor proctors, and the other teacher has no duty. */
const row = (may, call) => ({
  may,
  async prepare(school) {
    const sat = await sitting(school);
    await school.teacher.put(`/exams/${sat.exam.id}/proctors`, {
      proctorIds: [school.counselor.id],
    });
    return call(sat, school);
  },
});

const onExam = (may, body = () => undefined) =>
  row(may, (sat, school) => ({ params: sat.exam, body: body(sat, school) }));
const onAttempt = (body) => row(SUPERVISORS, ({ attempt }) => ({ params: attempt, body }));
const listed = ({ attempt }) => ({ ...WHY, attemptIds: [attempt.id] });
const absentee = (school) => ({ ...WHY, studentIds: [school.classmate.id] });

export const rows = {
  "GET /exams/:id/monitor": onExam(SUPERVISORS),
  "GET /exams/:id/monitor/log": onExam(SUPERVISORS),
  "POST /exams/:id/unlock": onExam(SUPERVISORS, listed),
  "POST /exams/:id/force-submit": onExam(SUPERVISORS, listed),
  "POST /exams/:id/extra-time": onExam(SUPERVISORS, (_, school) => ({
    ...absentee(school),
    minutes: 5,
  })),
  "GET /attempts/:id/timeline": onAttempt(),
  "POST /attempts/:id/move": onAttempt(WHY),
  "POST /attempts/:id/reopen": onAttempt(WHY),
  "POST /attempts/:id/violations/:violationId/forgive": row(SUPERVISORS, async (sat) => ({
    params: { id: sat.attempt.id, violationId: (await sat.leave())[0] },
    body: WHY,
  })),
  "POST /attempts/:id/late-answers/accept": row(SUPERVISORS, async (sat) => {
    await sat.submit();
    await sat.answer(["4"]);
    return { params: sat.attempt, body: { ...WHY, answers: (await sat.timeline()).lateAnswers } };
  }),
  "POST /exams/:id/make-ups": onExam(["teacher"], (_, school) => ({
    ...absentee(school),
    opensAt: school.iso(),
    closesAt: school.iso(HOUR),
  })),
  "POST /exams/:id/make-ups/cancel": onExam(["teacher"], (_, school) => absentee(school)),
  "PUT /exams/:id/listing": onExam(["teacher"], (_, school) => ({
    ...absentee(school),
    listing: "left_out",
  })),
  "PUT /exams/:id/proctors": onExam(["teacher", "admin"], () => ({ proctorIds: [] })),
};
