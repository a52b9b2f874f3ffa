import { afterAll, beforeAll, expect, test } from "vitest";
import { DAY } from "../../../../rules/schoolTime.js";
import { publishExam, sitExam } from "../../../test/support/exams.js";
import { openSchool } from "../../../test/support/school.js";
import { rosterOf } from "../../exams/index.js";

let school, admin, exam, body, pupils;
beforeAll(async () => {
  school = await openSchool();
  ({ admin } = school);
  const ninth = await admin.post("/classes", {
    name: "9A",
    year: 9,
    homeroomTeacherId: school.teacher.id,
  });
  const add = (name, classId = school.classA.id) => school.add("student", { name, classId });
  pupils = {
    repeater: await add("Tinggal"),
    mover: await add("Pindah Kelas"),
    leaver: await add("Pindah Sekolah"),
    graduate: await add("Lulus", ninth.id),
  };
  exam = await publishExam(school);
  await sitExam(school.student, exam, ["4", "Bandung"]);
  body = {
    classes: [
      { classId: school.classA.id, to: "9a" },
      { classId: school.classB.id, to: "9B" },
      { classId: ninth.id, to: null },
    ],
    pupils: [
      { studentId: pupils.repeater.id, outcome: "repeats" },
      { studentId: pupils.mover.id, outcome: "moves", to: "9B" },
      { studentId: pupils.leaver.id, outcome: "leaves" },
    ],
  };
});
afterAll(() => school.close());

const sizesOf = (classes) =>
  Object.fromEntries(classes.map(({ name, studentCount }) => [name, studentCount]));
const currentSizes = async () => sizesOf((await admin.get("/classes")).items);
const NEXT_YEAR = { "8A": 1, "8B": 0, "9A": 1, "9B": 2 };

test("the preview tells the outcome and the exams still open, and stores nothing", async () => {
  const outcome = await admin.post("/promotions/preview", body);
  expect(sizesOf(outcome.classes)).toEqual(NEXT_YEAR);
  expect(outcome).toMatchObject({ graduates: 1, leavers: 1, unfinishedExams: ["Kuis Harian"] });
  expect(await currentSizes()).toEqual({ "8A": 4, "8B": 1, "9A": 1 });
});

test("a plan that misses a class, or names a stranger or a class of no grade, is refused", async () => {
  const codeFor = async (changes) =>
    (await admin.send("POST", "/promotions", { ...body, ...changes })).body.code;
  expect(await codeFor({ classes: body.classes.slice(1) })).toBe("classes_changed");
  expect(await codeFor({ pupils: [{ studentId: school.staff.id, outcome: "leaves" }] })).toBe(
    "unknown_reference",
  );
  expect(
    await codeFor({ pupils: [{ studentId: school.student.id, outcome: "moves", to: "Melati" }] }),
  ).toBe("class_needs_grade");
});

test("a promotion sent twice runs once, and last year keeps last year's classes", async () => {
  school.clock.advance(100 * DAY);
  const replies = await Promise.all([1, 2].map(() => admin.send("POST", "/promotions", body)));
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 409]);
  expect(await currentSizes()).toEqual(NEXT_YEAR);
  expect((await admin.get("/classes?search=9A")).items[0].homeroomTeacherId).toBe(
    school.teacher.id,
  );
  expect((await admin.get("/classes?state=archived")).items).toHaveLength(3);

  expect((await school.student.get("/me")).className).toBe("9A");
  for (const gone of [pupils.graduate, pupils.leaver])
    expect((await gone.send("GET", "/me")).status).toBe(401);

  await school.add("student", {
    name: "Siswa Baru",
    classId: (await pupils.repeater.get("/me")).classId,
  });
  const roster = await rosterOf(
    school.db,
    { id: exam.id, closesAt: Date.parse(exam.closesAt) },
    school.clock.now(),
  );
  expect(roster.map(({ name, className }) => `${className} ${name}`)).toEqual([
    "8A Alya Ramadhani",
    "8A Pindah Kelas",
    "8A Pindah Sekolah",
    "8A Tinggal",
  ]);
});
