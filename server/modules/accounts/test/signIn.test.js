import { afterAll, beforeAll, expect, test } from "vitest";
import { MINUTE } from "../../../../rules/schoolTime.js";
import { openSchool, PASSCODE, startServer } from "../../../test/support/school.js";
import { issueSetupCode } from "../index.js";

let school;
beforeAll(async () => {
  school = await openSchool();
});
afterAll(() => school.close());

const tryPasscode = (email, passcode, deviceId, headers) =>
  school.anonymous.send("POST", "/auth/login", { email, passcode, deviceId }, headers);

test("an email address in any case, or a student number, signs in", async () => {
  const { student } = school;
  expect((await school.signIn({ email: ` ${student.email.toUpperCase()} ` })).id).toBe(student.id);
  expect((await school.signIn({ studentNumber: student.studentNumber })).className).toBe("8A");
});

test("passcodes are stored as argon2id, and appear in no reply", async () => {
  const { passcodeHash } = await school.db
    .selectFrom("accounts")
    .select("passcodeHash")
    .executeTakeFirst();
  expect(passcodeHash).toMatch(/^\$argon2id\$v=19\$m=19456,t=2,p=1\$/);
  expect(JSON.stringify(await school.student.get("/me"))).not.toMatch(/argon2|passcodeHash/);
});

test("a wrong passcode and an unknown name get the same refusal, in the asked language", async () => {
  const wrong = await tryPasscode(school.staff.email, "salah", "phone");
  const unknown = await tryPasscode("nobody@sekolah.example", "salah", "phone");
  expect([wrong.status, wrong.body]).toEqual([unknown.status, unknown.body]);
  expect(wrong.status).toBe(401);
  const inIndonesian = await tryPasscode(school.staff.email, "salah", "phone", {
    "accept-language": "id-ID,en;q=0.8",
  });
  expect(inIndonesian.body.message).toBe("Email, nomor siswa atau kode sandi salah");
});

test("an account with no profile is not registered", async () => {
  const stray = await school.add("staff");
  await school.db
    .updateTable("profiles")
    .set({ authId: null })
    .where("id", "=", stray.id)
    .execute();
  expect(await tryPasscode(stray.email, PASSCODE, "phone")).toMatchObject({
    status: 403,
    body: { message: "Account not registered by school" },
  });
});

test("guesses from new devices share one allowance, and lock nobody out of their own phone", async () => {
  const pupil = await school.add("student");
  const guesses = await Promise.all(
    Array.from({ length: 25 }, (_, guess) =>
      tryPasscode(pupil.email, `tebak-${guess}`, `device-${guess}`),
    ),
  );
  expect(guesses.filter(({ status }) => status === 401)).toHaveLength(10);
  expect(guesses.filter(({ status }) => status === 429)).toHaveLength(15);
  expect((await tryPasscode(pupil.email, PASSCODE, "another-new-device")).status).toBe(429);
  expect((await tryPasscode(pupil.email, PASSCODE, pupil.deviceId)).status).toBe(200);
  expect((await tryPasscode(school.student.email, PASSCODE, "device-1")).status).toBe(200);

  school.clock.advance(15 * MINUTE);
  expect((await tryPasscode(pupil.email, PASSCODE, "another-new-device")).status).toBe(200);
});

test("a taken email address names its field and adds nobody", async () => {
  const twin = {
    name: "Kembar",
    role: "staff",
    email: school.staff.email.toUpperCase(),
    passcode: PASSCODE,
  };
  expect(await school.admin.send("POST", "/profiles", twin)).toMatchObject({
    status: 409,
    body: { field: "email" },
  });
  expect((await school.admin.get("/directory?search=kembar")).items).toEqual([]);
});

test("the set-up link works once, even when opened twice at once", async () => {
  const empty = await startServer();
  const code = await issueSetupCode(empty.db);
  const setUp = (email) =>
    empty.anonymous.send("POST", "/auth/setup", {
      code,
      schoolName: "SMP",
      timeZone: "Asia/Jayapura",
      name: "Operator",
      email,
      passcode: PASSCODE,
      deviceId: "laptop",
    });
  const replies = await Promise.all([setUp("a@sekolah.example"), setUp("b@sekolah.example")]);
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 403]);
  expect(await issueSetupCode(empty.db)).toBeUndefined();
  await empty.close();
});

test("the one-tap sign-in exists in the demo alone, which keeps its data and shares none", async () => {
  const body = { role: "counselor", deviceId: "phone" };
  expect((await school.anonymous.send("POST", "/auth/demo", body)).status).toBe(404);
  await expect(startServer({ mode: "demo", store: school.store })).rejects.toThrow(
    /holds the data of a real school/,
  );

  const demo = await startServer({ mode: "demo" });
  const { profile } = await demo.anonymous.post("/auth/demo", body);
  expect(profile.role).toBe("counselor");
  await demo.restart();
  expect((await demo.anonymous.post("/auth/demo", body)).profile.id).toBe(profile.id);
  await expect(startServer({ store: demo.store })).rejects.toThrow(/holds the data of the demo/);
  await demo.close();
});
