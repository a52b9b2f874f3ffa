import { afterAll, beforeAll, expect, test } from "vitest";
import { CAPITAL, CHOICE, publishExam, startExam } from "../../../test/support/exams.js";
import { openSchool } from "../../../test/support/school.js";
import { isoAt } from "./support.js";

let school;
beforeAll(async () => {
  school = await openSchool();
});
afterAll(() => school.close());

const during = (date, from, to) => ({
  opensAt: isoAt(school, date, from),
  closesAt: isoAt(school, date, to),
});

test("the calendar warns of overlaps and full days, and shows only headings of others' exams", async () => {
  const { teacher, otherTeacher, classA, classB } = school;
  const day = "2031-03-12";
  const theirs = await publishExam(
    school,
    { title: "IPA", ...during(day, "06:00", "07:30") },
    otherTeacher,
  );
  const hidden = { title: "Draf rahasia", status: "draft", ...during(day, "06:00", "12:00") };
  await publishExam(school, hidden, otherTeacher);
  const mine = await publishExam(school, { title: "Aljabar", ...during(day, "07:00", "09:00") });

  const { items } = await teacher.get(`/exam-calendar?from=${day}&to=${day}&classId=${classA.id}`);
  expect(items).toMatchObject([
    { title: "IPA", teacherName: "Hendra Gunawan", isOwn: false, dueDate: day, crowded: [] },
    { title: "Aljabar", isOwn: true, overlaps: [{ other: { title: "IPA" }, classNames: ["8A"] }] },
  ]);
  expect(JSON.stringify(items)).not.toMatch(new RegExp(`${theirs.accessToken}|Bandung|rahasia`));

  const clashes = (query) => teacher.get(`/exam-calendar/clashes?${new URLSearchParams(query)}`);
  const later = { classIds: `${classA.id},${classB.id}`, ...during(day, "09:00", "10:00") };
  expect(await clashes(later)).toEqual({
    overlaps: [],
    crowded: [{ className: "8A", date: day, count: 3 }],
  });
  expect(await clashes({ ...later, examId: mine.id })).toEqual({ overlaps: [], crowded: [] });
  expect((await teacher.send("GET", `/exam-calendar?from=${day}&to=2032-01-01`)).body.field).toBe(
    "to",
  );
});

test("a copy has the same questions and rules, a token of its own and no attempts", async () => {
  const { teacher, student, otherStudent, classB, db } = school;
  const { url } = await teacher.upload("question");
  const original = await publishExam(school, {
    passMark: 75,
    questions: [{ ...CHOICE, imageUrl: url }, CAPITAL],
  });
  await startExam(student, original);
  await db
    .updateTable("questions")
    .set({ voided: true })
    .where("id", "=", original.questions[1].id)
    .execute();
  const copy = await teacher.post(`/exams/${original.id}/copies`, {
    title: "Kuis 8B",
    classIds: [classB.id],
    status: "published",
    ...during("2031-03-03", "08:00", "09:00"),
  });
  expect(copy).toMatchObject({
    classNames: ["8B"],
    passMark: 75,
    attemptCount: 0,
    questions: [{ ...CHOICE, imageUrl: url }],
  });
  expect(copy.questions[0].id).not.toBe(original.questions[0].id);
  expect(copy.accessToken).not.toBe(original.accessToken);
  expect((await startExam(otherStudent, copy)).questions).toHaveLength(1);
});
