import { randomUUID } from "node:crypto";
import { afterAll, beforeAll, expect, test } from "vitest";
import { HOUR, MINUTE } from "../../../../rules/schoolTime.js";
import { CAPITAL, CHOICE, examBody, publishExam, startExam } from "../../../test/support/exams.js";
import { openSchool } from "../../../test/support/school.js";

let school;
beforeAll(async () => {
  school = await openSchool();
});
afterAll(() => school.close());

const listedFor = async (person, query = "") =>
  (await person.get(`/exams?limit=1000${query}`)).items.map(({ id }) => id);

test("the server makes the token and fills the defaults", async () => {
  const exam = await publishExam(school, { accessToken: "AAAAAA" });
  expect(exam).toMatchObject({
    maxViolations: 3,
    showResult: false,
    createdBy: school.teacher.id,
    questions: [{ order: 0 }, { order: 1 }],
  });
  expect(exam.accessToken).toMatch(/^(?!AAAAAA)[A-Z\d]{6}$/);
});

test.each([
  ["title", () => ({ title: "  " })],
  ["closesAt", () => ({ closesAt: school.iso(-2 * HOUR) })],
  ["opensAt", () => ({ opensAt: "besok" })],
  ["durationMin", () => ({ durationMin: 0 })],
  ["subjectId", () => ({ subjectId: randomUUID() })],
  ["classIds", () => ({ classIds: [randomUUID()] })],
  ["coAuthorIds", () => ({ coAuthorIds: [school.student.id] })],
  ["questions", () => ({ questions: [] })],
  ["questions.1.correctIndex", () => ({ questions: [CHOICE, { ...CAPITAL, correctIndex: 2 }] })],
  [
    "questions.0.options",
    () => ({ questions: [{ ...CHOICE, options: ["satu"], correctIndex: 0 }] }),
  ],
  ["questions.0.options", () => ({ questions: [{ ...CHOICE, options: [..."abcdef"] }] })],
  ["questions.0.text", () => ({ questions: [{ ...CHOICE, text: "nul \0" }] })],
])("a bad %s is named, and nothing is stored", async (field, changes) => {
  const before = await listedFor(school.teacher);
  const { status, body } = await school.teacher.send("POST", "/exams", examBody(school, changes()));
  expect([status, body.field]).toEqual([400, field]);
  expect(body.message).toContain(field);
  expect(await listedFor(school.teacher)).toEqual(before);
});

test("a draft may be unfinished, and only its authors know of it", async () => {
  const draft = await publishExam(school, {
    status: "draft",
    questions: [{ kind: "choice", text: "" }],
    coAuthorIds: [school.counselor.id],
  });
  expect(await listedFor(school.counselor)).toContain(draft.id);
  for (const person of [school.student, school.otherTeacher, school.admin]) {
    expect(await listedFor(person)).not.toContain(draft.id);
    expect((await person.send("GET", `/exams/${draft.id}`)).status).toBe(404);
  }
});

test("neither a student nor an admin is sent a key, a question or the token", async () => {
  const exam = await publishExam(school);
  for (const person of [school.student, school.admin]) {
    const seen = JSON.stringify([
      await person.get("/exams"),
      await person.get(`/exams/${exam.id}`),
    ]);
    expect(seen).toContain(exam.id);
    expect(seen).not.toMatch(new RegExp(`${exam.accessToken}|correctIndex|Jawa Barat`));
  }
});

test("after the first attempt only wording can change", async () => {
  const exam = await publishExam(school);
  const attempt = await startExam(school.student, exam);
  const [first, second] = exam.questions;
  const replace = (changes) =>
    school.teacher.send("PUT", `/exams/${exam.id}`, { ...exam, revision: undefined, ...changes });
  for (const questions of [
    [second, first],
    [first],
    [{ ...first, options: ["4", "3", "5"] }, second],
    [{ ...first, correctIndex: 0 }, second],
    [{ ...first, points: 9 }, second],
  ]) {
    expect((await replace({ questions })).body.code).toBe("questions_frozen");
  }
  expect((await replace({ status: "draft" })).status).toBe(409);
  expect((await school.teacher.send("DELETE", `/exams/${exam.id}`)).status).toBe(409);

  expect(
    (await replace({ questions: [{ ...first, text: "Dua tambah dua" }, second], durationMin: 45 }))
      .status,
  ).toBe(200);
  const resumed = await school.student.get(`/attempts/${attempt.id}`);
  expect(resumed.questions[0]).toMatchObject({ id: first.id, text: "Dua tambah dua" });
  expect(Date.parse(resumed.deadline) - Date.parse(attempt.deadline)).toBe(15 * MINUTE);
});

test("a save from an older revision is refused", async () => {
  const exam = await publishExam(school);
  await school.teacher.put(`/exams/${exam.id}`, { ...exam, title: "Pertama" });
  expect(
    (await school.teacher.send("PUT", `/exams/${exam.id}`, { ...exam, title: "Kedua" })).body.code,
  ).toBe("exam_changed");
});

test("a question's image is hidden until the attempt starts, and cannot be taken by another teacher", async () => {
  const { url, key } = await school.teacher.upload("question");
  const questions = [{ ...CHOICE, imageUrl: url }];
  const exam = await publishExam(school, { questions });
  const statusFor = async (person) => (await person.send("GET", `/media/${key}`)).status;
  expect(await statusFor(school.student)).toBe(404);
  await startExam(school.student, exam);
  expect([await statusFor(school.student), await statusFor(school.otherStudent)]).toEqual([
    200, 404,
  ]);
  expect(
    (await school.otherTeacher.send("POST", "/exams", examBody(school, { questions }))).status,
  ).toBe(400);
});

test("publishing tells the class and no other, and only supervisors may watch the exam", async () => {
  const [inClass, outside, teacher] = await Promise.all(
    [school.student, school.otherStudent, school.teacher].map(school.listen),
  );
  const exam = await publishExam(school);
  await expect
    .poll(() => inClass.events)
    .toEqual([["notice", { kind: "exam", title: exam.title, href: `/exams/${exam.id}` }]]);
  const mayWatch = (socket, room = `exam:${exam.id}`) => socket.emitWithAck("watch", room);
  expect([
    await mayWatch(teacher),
    await mayWatch(inClass),
    await mayWatch(outside, `person:${school.student.id}`),
  ]).toEqual([true, false, false]);
  expect(outside.events).toEqual([]);
});

test("pages cover the list once, and a search takes % as a character", async () => {
  const odd = await publishExam(school, { title: "Diskon 50% Aljabar" });
  const paged = [];
  for (let cursor = ""; cursor !== null;) {
    const page = await school.teacher.get(`/exams?limit=2${cursor && `&cursor=${cursor}`}`);
    paged.push(...page.items.map(({ id }) => id));
    cursor = page.nextCursor;
  }
  expect(paged).toEqual(await listedFor(school.teacher));
  expect(await listedFor(school.teacher, "&search=%25%20aLJ")).toEqual([odd.id]);
});

test("an exam closes by itself at closesAt", async () => {
  const exam = await publishExam(school);
  school.clock.set(Date.parse(exam.closesAt));
  expect((await school.teacher.get(`/exams/${exam.id}`)).status).toBe("closed");
  for (const person of [school.teacher, school.student]) {
    expect(await listedFor(person, "&period=past")).toContain(exam.id);
    expect(await listedFor(person, "&period=current")).not.toContain(exam.id);
  }
});
