import { randomUUID } from "node:crypto";
import { afterEach, beforeEach, expect, test } from "vitest";
import { DAY, HOUR } from "../../../../rules/schoolTime.js";
import { CHOICE, ESSAY, publishExam, sitExam, startExam } from "../../../test/support/exams.js";
import { openSchool } from "../../../test/support/school.js";
import { addSlot, callRoll, MONDAY } from "./support.js";

let school;
beforeEach(async () => {
  school = await openSchool();
});
afterEach(() => school.close());

async function lockOut(student, exam) {
  const { id } = await startExam(student, exam);
  for (let count = 0; count < 3; count += 1)
    await student.post(`/attempts/${id}/violations`, { id: randomUUID(), kind: "left_app" });
}

test("Home lists running exams, locked students, essays to mark and grades to publish", async () => {
  const { teacher, otherTeacher, student } = school;
  const classmate = await school.add("student", { name: "Dimas Saputra" });
  const essays = await publishExam(school, { title: "Uraian", questions: [CHOICE, ESSAY, ESSAY] });
  const quiz = await publishExam(school, { title: "Kuis", closesAt: school.iso(HOUR) });
  await publishExam(school, { opensAt: school.iso(DAY), closesAt: school.iso(2 * DAY) });
  await sitExam(student, essays, ["4", "Daun", "Cahaya"]);
  await sitExam(student, quiz, ["4", "Serang"]);
  await lockOut(classmate, quiz);

  expect(await teacher.get("/teaching/to-do")).toMatchObject({
    running: [
      { title: "Kuis", working: 1, finished: 1 },
      { title: "Uraian", working: 0, finished: 1 },
    ],
    locked: [{ id: quiz.id, studentNames: ["Dimas Saputra"] }],
    toMark: [{ id: essays.id, count: 2 }],
    toPublish: [],
  });
  expect(Object.values(await otherTeacher.get("/teaching/to-do")).flat()).toEqual([]);

  school.clock.advance(3 * HOUR);
  await school.settle();
  expect(await teacher.get("/teaching/to-do")).toMatchObject({
    running: [],
    locked: [],
    toPublish: [{ id: quiz.id, count: 2 }],
  });
  await teacher.post("/grades", { examId: quiz.id });
  expect((await teacher.get("/teaching/to-do")).toPublish).toEqual([]);
});

test("activity gathers exams, violations, roll calls and scores, and an absence is no zero", async () => {
  const { teacher, otherTeacher, student, admin, classA } = school;
  await callRoll(teacher, await addSlot(school), MONDAY, [[student, "late"]]);
  await admin.put(`/classes/${classA.id}`, { ...classA, homeroomTeacherId: otherTeacher.id });
  const quiz = await publishExam(school, { title: "Kuis" });
  await sitExam(student, quiz, ["4", "Serang"]);
  await publishExam(school, { title: "Terlewat", opensAt: school.iso(0) });
  school.clock.advance(DAY);
  await school.add("student", { name: "Zaki Baru" });
  await lockOut(student, await publishExam(school, { title: "Sekarang" }));

  expect(await teacher.get(`/classes/${classA.id}/activity`)).toMatchObject({
    scores: [{ title: "Kuis", score: 50 }],
    students: [
      { sat: 1, missed: 1, violations: 3, average: 50, sitting: { state: "locked" } },
      { name: "Zaki Baru", missed: 0, average: null, roll: { total: 0, rate: null } },
    ],
  });
  const path = `/students/${student.id}/activity`;
  expect(await teacher.get(path)).toMatchObject({
    exams: [
      { title: "Sekarang", state: "locked", violationKinds: [{ kind: "left_app", count: 3 }] },
      { title: "Terlewat", state: "missed", score: null },
      { title: "Kuis", state: "submitted", score: 50 },
    ],
    rollMarks: [{ date: MONDAY, subjectName: "Matematika", mark: "late" }],
  });

  expect(await otherTeacher.get(path)).toMatchObject({ average: null, scores: [] });
  await teacher.post("/grades", { examId: quiz.id });
  expect(await otherTeacher.get(path)).toMatchObject({ average: 50, scores: [{ title: "Kuis" }] });

  const { id: assessmentId } = await teacher.post("/assessments", {
    title: "Praktik",
    kind: "practical",
    date: "2031-03-04",
    classId: classA.id,
    subjectId: school.subject.id,
  });
  await teacher.put(`/assessments/${assessmentId}/scores`, {
    scores: { [student.id]: 87.5 },
  });
  await teacher.post("/grades", { assessmentId });
  expect(await otherTeacher.get(path)).toMatchObject({
    average: 68.8,
    scores: [{ date: MONDAY }, { title: "Praktik", date: "2031-03-04", score: 87.5 }],
  });
});

test("a Curhat thread changes nothing that a teacher or a teaching counselor reads here", async () => {
  const { teacher, counselor, student, classA } = school;
  await addSlot(school);
  await addSlot(school, { weekday: 2, teacherId: counselor.id });
  const paths = [
    `/classes/${classA.id}/activity`,
    `/students/${student.id}/activity`,
    "/teaching/to-do",
  ];
  const readAll = () =>
    Promise.all([teacher, counselor].flatMap((client) => paths.map((path) => client.get(path))));
  const before = await readAll();
  await school.db.updateTable("accounts").set({ passcodeIssued: false }).execute();
  await student.post("/curhat/threads", { topic: "Di rumah", text: "Saya ingin bercerita" });
  expect(await readAll()).toEqual(before);
});
