import { afterAll, beforeAll, expect, test } from "vitest";
import { publishExam } from "../../../test/support/exams.js";
import { openSchool } from "../../../test/support/school.js";

let school, admin;
beforeAll(async () => {
  school = await openSchool();
  ({ admin } = school);
});
afterAll(() => school.close());

const names = async (path) => (await admin.get(path)).items.map(({ name }) => name);
const refusalOf = async (...call) => (await admin.send(...call)).body.code;

test("what is in use cannot be deleted, but can be archived and brought back", async () => {
  await publishExam(school);
  const path = `/subjects/${school.subject.id}`;
  expect(await refusalOf("DELETE", path)).toBe("has_history");
  await admin.put(`${path}/archive`);
  expect([await names("/subjects"), await names("/subjects?state=archived")]).toEqual([
    [],
    ["Matematika"],
  ]);

  const twin = await admin.post("/subjects", { name: "matematika" });
  expect(await refusalOf("DELETE", `${path}/archive`)).toBe("name_taken");
  await admin.delete(`/subjects/${twin.id}`);
  await admin.delete(`${path}/archive`);
  expect(await names("/subjects?state=all")).toEqual(["Matematika"]);
});

test("a class with pupils stays, and one that had pupils keeps its history", async () => {
  const path = `/classes/${school.classB.id}`;
  expect(await refusalOf("PUT", `${path}/archive`)).toBe("class_has_pupils");
  await admin.patch(`/profiles/${school.otherStudent.id}`, { classId: school.classA.id });
  expect(await refusalOf("DELETE", path)).toBe("has_history");
  await admin.put(`${path}/archive`);
  expect(
    await refusalOf("PATCH", `/profiles/${school.otherStudent.id}`, { classId: school.classB.id }),
  ).toBe("unknown_reference");
});

test("a homeroom teacher is an active teacher, and stops being one on leaving", async () => {
  const path = `/classes/${school.classA.id}`;
  const ledBy = ({ id }) => ({ name: "8A", year: 8, homeroomTeacherId: id });
  expect(await refusalOf("PUT", path, ledBy(school.staff))).toBe("unknown_reference");
  expect(await admin.put(path, ledBy(school.otherTeacher))).toMatchObject({
    homeroomTeacherName: "Hendra Gunawan",
    studentCount: 2,
  });
  await admin.patch(`/profiles/${school.otherTeacher.id}`, { active: false });
  expect((await admin.get(path)).homeroomTeacherId).toBeNull();
});

test("semesters never overlap, even when added at once, and are listed latest first", async () => {
  const odd = { name: "Ganjil", startsOn: "2030-07-01", endsOn: "2030-12-31" };
  const replies = await Promise.all(
    [odd, odd].map((body) => admin.send("POST", "/semesters", body)),
  );
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 409]);
  const even = await admin.post("/semesters", {
    name: "Genap",
    startsOn: "2031-01-01",
    endsOn: "2031-06-30",
  });
  expect(await refusalOf("PUT", `/semesters/${even.id}`, { ...even, startsOn: odd.endsOn })).toBe(
    "semester_overlaps",
  );
  expect((await school.student.get("/semesters")).items).toMatchObject([even, odd]);
});

test("only the logo is public, and the checklist follows what has been done", async () => {
  const settings = { name: "SMP", timeZone: school.timeZone };
  const diagram = await school.teacher.upload("question");
  expect(await refusalOf("PUT", "/school", { ...settings, logoUrl: diagram.url })).toBe(
    "unknown_reference",
  );
  expect((await admin.get("/school/checklist")).steps).toMatchObject({
    logo: false,
    pupils: true,
    timetable: false,
  });
  const logo = await admin.upload("logo");
  await admin.put("/school", { ...settings, logoUrl: logo.url });
  const statusOf = async ({ key }) =>
    (await school.anonymous.send("GET", `/school/logo/${key}`)).status;
  expect([await statusOf(logo), await statusOf(diagram)]).toEqual([200, 404]);
  expect((await admin.get("/school/checklist")).steps.logo).toBe(true);
});
