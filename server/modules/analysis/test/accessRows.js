import { publishExam } from "../../../test/support/exams.js";

export const rows = {
  "GET /exams/:id/analysis": {
    may: ["teacher"],
    async prepare(school) {
      const exam = await publishExam(school);
      await school.teacher.put(`/exams/${exam.id}/proctors`, { proctorIds: [school.counselor.id] });
      return { params: exam };
    },
  },
};
