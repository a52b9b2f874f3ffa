import { afterAll, beforeAll, expect, test } from "vitest";
import { runCommand } from "../../../test/support/commands.js";
import { openSchool, PASSCODE } from "../../../test/support/school.js";
import { readProfile } from "../index.js";

let school, admin;
beforeAll(async () => {
  school = await openSchool();
  ({ admin } = school);
});
afterAll(() => school.close());

const change = ({ id }, changes, by = admin) => by.send("PATCH", `/profiles/${id}`, changes);
const cardFor = async ({ id }) => (await admin.post("/login-cards", { profileIds: [id] })).items[0];
const logOf = async ({ id }) =>
  (await school.db.selectFrom("auditLog").selectAll().where("personId", "=", id).execute()).map(
    ({ action, details }) => ({ action, ...details }),
  );
const tryPasscode = async (studentNumber, passcode) =>
  (await school.anonymous.send("POST", "/auth/login", { studentNumber, passcode, deviceId: "new" }))
    .status;

test.each([
  ["deactivation", (person) => change(person, { active: false })],
  ["a role change", (person) => change(person, { role: "staff" })],
  ["a passcode reset", cardFor],
])("%s ends a person's sessions and sockets at once", async (_, act) => {
  const person = await school.add("counselor");
  const socket = await school.listen(person);
  await act(person);
  expect((await person.send("GET", "/me")).status).toBe(401);
  expect(
    (await school.anonymous.send("POST", "/auth/refresh", { refreshToken: person.refreshToken }))
      .status,
  ).toBe(401);
  await expect.poll(() => socket.connected).toBe(false);
  const entries = (await logOf(person)).filter(({ action }) => action !== "profile.created");
  expect(entries.map(({ role, previousRole }) => previousRole ?? role)).toEqual(["counselor"]);
});

test("an edit keeps what it does not name, and a new class takes effect without signing out", async () => {
  const pupil = await school.add("student");
  const { body } = await change(pupil, { classId: school.classB.id });
  expect(body).toMatchObject({
    email: pupil.email,
    studentNumber: pupil.studentNumber,
    className: "8B",
  });
  expect(body.classHistory).toMatchObject([
    { className: "8B", leftAt: null },
    { className: "8A", leftAt: school.iso() },
  ]);
  expect((await school.platform.callers.identify(pupil.token(), school.clock.now())).classId).toBe(
    school.classB.id,
  );
});

test("a deactivated pupil leaves their class, cannot sign in, and returns to it when reactivated", async () => {
  const pupil = await school.add("student");
  expect((await change(pupil, { active: false })).body.classId).toBeNull();
  expect(await tryPasscode(pupil.studentNumber, PASSCODE)).toBe(403);
  expect((await change(pupil, { active: true })).body.className).toBe("8A");
  expect(await tryPasscode(pupil.studentNumber, PASSCODE)).toBe(200);
});

test("a bad edit names its field and changes nothing", async () => {
  const { student, otherStudent, staff } = school;
  for (const [person, changes, field] of [
    [student, { name: "X", studentNumber: otherStudent.studentNumber }, "studentNumber"],
    [student, { name: "X", email: staff.email }, "email"],
    [student, { name: "X", email: "", studentNumber: null }, "email"],
    [student, { name: "X", classId: school.subject.id }, "classId"],
    [staff, { name: "X", employeeNumber: student.studentNumber }, "employeeNumber"],
    [staff, { name: "X", canAudit: true }, "canAudit"],
  ]) {
    expect((await change(person, changes)).body.field).toBe(field);
    expect((await admin.get(`/profiles/${person.id}`)).name).toBe(person.name);
  }
});

test("audit rights are logged when given, and go with the admin role", async () => {
  const deputy = await school.add("admin");
  await change(deputy, { canAudit: true });
  expect((await change(deputy, { role: "teacher" })).body.canAudit).toBe(false);
  expect((await logOf(deputy)).map(({ action }) => action).sort()).toEqual([
    "profile.audit_granted",
    "profile.audit_revoked",
    "profile.changed",
    "profile.created",
  ]);
});

test("a card signs in someone who had no passcode, and only a later one counts as a reset", async () => {
  const guard = await admin.post("/profiles", {
    name: "Pak Satpam",
    role: "staff",
    employeeNumber: "19850101 201001 1 001",
  });
  expect(await tryPasscode(guard.employeeNumber, "apa saja")).toBe(401);
  const first = await cardFor(guard);
  expect(first).toMatchObject({
    signInName: "198501012010011001",
    passcode: expect.stringMatching(/^[a-z2-9]{8}$/),
  });
  expect((await admin.get(`/profiles/${guard.id}`)).signIn).toBe("unused");
  expect(await tryPasscode("19850101 201001 1 001", first.passcode)).toBe(200);
  expect((await readProfile(school.db, guard.id)).passcodeResetAt).toBeNull();

  const second = await cardFor(guard);
  expect([
    await tryPasscode(first.signInName, first.passcode),
    await tryPasscode(first.signInName, second.passcode),
  ]).toEqual([401, 200]);
  expect(await readProfile(school.db, guard.id)).toMatchObject({
    passcodeIssued: true,
    passcodeResetAt: school.clock.now(),
  });
  expect((await admin.send("POST", "/login-cards", { profileIds: [admin.id] })).body.code).toBe(
    "own_card",
  );
});

test("an admin can lift the wait after too many wrong passcodes", async () => {
  const { id, studentNumber } = await school.add("student");
  await Promise.all(Array.from({ length: 10 }, () => tryPasscode(studentNumber, "salah")));
  expect(await tryPasscode(studentNumber, PASSCODE)).toBe(429);
  await admin.delete(`/profiles/${id}/throttle`);
  expect(await tryPasscode(studentNumber, PASSCODE)).toBe(200);
});

test("the last admin stays, even when two remove each other at once, and a command lets them back in", async () => {
  await admin.post("/profiles", {
    name: "Tanpa Kartu",
    role: "admin",
    email: "belum@sekolah.example",
  });
  expect((await change(admin, { active: false })).body.code).toBe("last_admin");
  expect((await change(admin, { role: "staff" })).body.code).toBe("last_admin");
  const deputy = await school.add("admin");
  const replies = await Promise.all([
    change(deputy, { active: false }),
    change(admin, { active: false }, deputy),
  ]);
  expect(replies.filter(({ status }) => status === 200)).toHaveLength(1);

  const { stdout } = await runCommand(school.store.env, "recover-admin", admin.email);
  const [, passcode] = /passcode (\w+)/.exec(stdout);
  expect((await school.signIn({ email: admin.email, passcode })).role).toBe("admin");
});
