import { expect, onTestFinished, test } from "vitest";
import { HOUR } from "../../../../rules/schoolTime.js";
import { publishExam, sitExam, startExam } from "../../../test/support/exams.js";
import { openSchool } from "../../../test/support/school.js";
import { gradesIn } from "./support.js";

test("a student cannot read the keys until they have sat their remedial", async () => {
  const school = await openSchool();
  onTestFinished(() => school.close());
  const { teacher, student } = school;
  const exam = await publishExam(school, { passMark: 75 });
  await sitExam(student, exam, ["3", "Serang"]);
  await teacher.post("/grades", { examId: exam.id });
  await teacher.put(`/exams/${exam.id}/review`, { released: true });
  const [grade] = await gradesIn(student, exam);
  const review = async () => (await student.send("GET", `/grades/${grade.id}/review`)).status;
  expect(await review()).toBe(200);

  const remedial = await teacher.post(`/exams/${exam.id}/remedials`, {
    title: "Remedial",
    status: "published",
    capped: true,
    durationMin: 30,
    opensAt: school.iso(),
    closesAt: school.iso(HOUR),
  });
  expect(await review()).toBe(403);
  await startExam(student, remedial);
  expect(await review()).toBe(403);
  await sitExam(student, remedial, ["4", "Bandung"]);
  expect(await review()).toBe(200);
});
