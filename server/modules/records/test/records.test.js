import { existsSync } from "node:fs";
import { strFromU8, unzipSync } from "fflate";
import { sql } from "kysely";
import { afterAll, beforeAll, expect, test } from "vitest";
import { DAY } from "../../../../rules/schoolTime.js";
import { audit } from "../../../platform/audit.js";
import { mediaFileOf } from "../../../platform/media/store.js";
import { CHOICE, ESSAY, publishExam, sitExam } from "../../../test/support/exams.js";
import { openSchool, PASSCODE, startServer } from "../../../test/support/school.js";

let school, admin, pupil, exam, avatar;
beforeAll(async () => {
  school = await openSchool();
  ({ admin } = school);
  pupil = await school.add("student", {
    name: "Zulkarnain Tanjung",
    email: "zulkarnain@contoh.example",
  });
  avatar = await pupil.upload("avatar");
  await pupil.put("/me/avatar", { avatarUrl: avatar.url });
  await pupil.put("/me/passcode", { currentPasscode: PASSCODE, passcode: "pilihanku" });
  await pupil.post("/curhat/threads", { topic: "Rahasia", text: "Zulkarnain sedih" });
  await pupil.post("/posts", { category: "activity", text: "Kiriman Zulkarnain" });
  exam = await publishExam(school, { title: "Ulangan Cahaya", questions: [CHOICE, ESSAY] });
  await sitExam(pupil, exam, ["4", "Esai Zulkarnain"]);
  await sitExam(school.student, exam, ["3", "Esai Alya"]);
  school.clock.advance(DAY);
  await audit(
    school.db,
    { caller: school.teacher, now: school.clock.now() },
    {
      action: "grade.published",
      examId: exam.id,
      personId: pupil.id,
      reason: "Zulkarnain sakit 100%",
    },
    {
      action: "grade.key_corrected",
      examId: exam.id,
      details: { question: 1, from: "B", to: "C" },
    },
  );
});
afterAll(() => school.close());

const logged = async (query) => (await admin.get(`/audit-log?${new URLSearchParams(query)}`)).items;
const actions = async (query) => (await logged(query)).map(({ action }) => action).sort();

test("the log is searched by person, exam, reason, name and action, within dates", async () => {
  expect(await actions({ search: "tanjung" })).toEqual(["grade.published", "profile.created"]);
  expect(await actions({ search: "cahaya", to: "2031-03-03" })).toEqual(["exam.created"]);
  expect(await actions({ search: "%" })).toEqual(["grade.published"]);
  expect(await actions({ search: "matematika" })).toEqual(["subject.created"]);
  expect(await actions({ search: "mapel", searchActions: "subject.created" })).toEqual([
    "subject.created",
  ]);
  expect(await logged({ personId: pupil.id, from: "2031-03-04" })).toMatchObject([
    {
      actorName: "Ratna Kusumawati",
      personName: "Zulkarnain Tanjung",
      examTitle: "Ulangan Cahaya",
    },
  ]);
});

test("the log tells an admin that a key was corrected, but not to what", async () => {
  expect((await logged({ actions: "grade.key_corrected" }))[0].details).toEqual({ question: 1 });
});

test("an export holds the person's own data and pictures, and no Curhat, key or classmate", async () => {
  const files = unzipSync(await admin.get(`/profiles/${pupil.id}/export`));
  expect(Object.keys(files)).toEqual(["data.json", `avatar/${avatar.key}.jpg`]);
  const text = strFromU8(files["data.json"]);
  expect(JSON.parse(text)).toMatchObject({
    profile: { name: pupil.name, className: "8A", createdAt: school.iso(-DAY) },
    examAttempts: [
      { exam: "Ulangan Cahaya", answers: [{ choiceIndex: 1 }, { text: "Esai Zulkarnain" }] },
    ],
  });
  expect(text).toContain("Kiriman Zulkarnain");
  expect(text).not.toMatch(/sedih|Rahasia|Alya|correctIndex|argon2/);
});

test("erasure leaves the person in no table, and everyone else's work as it was", async () => {
  const erase = () => admin.send("POST", `/profiles/${pupil.id}/erasure`);
  expect((await erase()).body.code).toBe("still_active");
  await admin.patch(`/profiles/${pupil.id}`, { active: false });
  expect([(await erase()).status, (await erase()).status]).toEqual([200, 200]);

  let everything = "";
  for (const { name } of await school.db.introspection.getTables())
    everything += JSON.stringify(
      (await sql`select * from ${sql.id(name)}`.execute(school.db)).rows,
    );
  expect(everything).not.toMatch(
    new RegExp(`zulkarnain|${pupil.studentNumber}|${pupil.deviceId}`, "i"),
  );
  expect(everything).toContain("Esai Alya");
  expect(existsSync(mediaFileOf(school.platform.config, avatar.key))).toBe(false);
  expect((await admin.send("PATCH", `/profiles/${pupil.id}`, { active: true })).body.code).toBe(
    "erased",
  );
});

test("each role in the demo can be exported and erased, whatever the modules hold of them", async () => {
  const demo = await startServer({ mode: "demo" });
  const enter = async (role) =>
    demo.clientFor(await demo.anonymous.post("/auth/demo", { role, deviceId: "phone" }));
  const operator = await enter("admin");
  for (const role of ["student", "teacher", "counselor", "staff"]) {
    const { id } = await enter(role);
    expect(unzipSync(await operator.get(`/profiles/${id}/export`))).toHaveProperty(["data.json"]);
    await operator.patch(`/profiles/${id}`, { active: false });
    await operator.post(`/profiles/${id}/erasure`);
  }
  await demo.close();
});
