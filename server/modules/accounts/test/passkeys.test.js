import { readFileSync } from "node:fs";
import { afterAll, beforeAll, expect, test } from "vitest";
import { MINUTE } from "../../../../rules/schoolTime.js";
import { openSchool, PASSCODE } from "../../../test/support/school.js";
import { softAuthenticator } from "./authenticator.js";
import { addPasskey, assertionBody, passkeyBody } from "./passkeySupport.js";

const origin = "https://portal.sekolah.example";
const CERTIFICATE = Array(32).fill("AB").join(":");

let school;
beforeAll(async () => {
  school = await openSchool({
    env: { PUBLIC_URL: origin, APPLE_TEAM_ID: "A1B2C3D4E5", ANDROID_CERT_SHA256: CERTIFICATE },
  });
});
afterAll(() => school.close());

const present = (body) => school.anonymous.send("POST", "/auth/passkey", body);
const signInWith = async (device) => present(await assertionBody(school, device));

test("a passkey signs its owner in, on the web and in the signed Android app, until it is removed", async () => {
  const device = await addPasskey(school, school.teacher, { origin });
  expect((await signInWith(device)).body.profile.id).toBe(school.teacher.id);
  device.origin = `android:apk-key-hash:${Buffer.alloc(32, 0xab).toString("base64url")}`;
  expect((await signInWith(device)).status).toBe(200);
  expect((await school.teacher.get("/me/passkeys")).items).toMatchObject([
    { name: "HP saya", lastUsedAt: school.iso() },
  ]);
  await school.teacher.delete(`/me/passkeys/${device.id}`);
  expect((await signInWith(device)).body.code).toBe("passkey_rejected");
});

test("an assertion works once, in time, with the right key and from the school's address", async () => {
  const device = await addPasskey(school, school.staff, { origin });
  const body = await assertionBody(school, device);
  expect([(await present(body)).status, (await present(body)).status]).toEqual([200, 403]);

  const late = await assertionBody(school, device);
  school.clock.advance(5 * MINUTE);
  expect((await present(late)).status).toBe(403);

  const otherKey = await assertionBody(school, softAuthenticator(origin));
  Object.assign(otherKey.credential, { id: body.credential.id, rawId: body.credential.id });
  expect((await present(otherKey)).status).toBe(403);

  device.origin = "https://lain.example";
  expect((await signInWith(device)).status).toBe(403);
});

test("adding one takes the passcode, and only counts for the person who gave it", async () => {
  const { student, otherStudent } = school;
  expect(
    (await student.send("POST", "/me/passkeys/options", { currentPasscode: "salah" })).body.field,
  ).toBe("currentPasscode");
  const body = await passkeyBody(student, softAuthenticator(origin));
  expect((await otherStudent.send("POST", "/me/passkeys", body)).status).toBe(403);
});

test("one added with a login card dies when the pupil chooses a passcode, and any dies with a reset", async () => {
  const pupil = await school.add("student");
  const stranger = await addPasskey(school, pupil, { origin });
  const begun = await passkeyBody(pupil, softAuthenticator(origin));
  await pupil.put("/me/passcode", { currentPasscode: PASSCODE, passcode: "pilihanku" });
  expect((await signInWith(stranger)).status).toBe(403);
  expect((await pupil.send("POST", "/me/passkeys", begun)).status).toBe(403);

  const own = await addPasskey(school, pupil, { origin, passcode: "pilihanku" });
  await pupil.put("/me/passcode", { currentPasscode: "pilihanku", passcode: "pilihan-baru" });
  expect((await signInWith(own)).status).toBe(200);
  await school.admin.post("/login-cards", { profileIds: [pupil.id] });
  expect((await signInWith(own)).status).toBe(403);
});

test("a deactivated person's passkey opens nothing", async () => {
  const person = await school.add("staff");
  const device = await addPasskey(school, person, { origin });
  await school.admin.patch(`/profiles/${person.id}`, { active: false });
  expect((await signInWith(device)).body.code).toBe("deactivated");
});

test("the association files name the app that is built", async () => {
  const { android, ios } = JSON.parse(readFileSync("mobile/app.json")).expo;
  const served = async (name) => (await fetch(`${school.url}/.well-known/${name}`)).json();
  expect(await served("assetlinks.json")).toMatchObject([
    { target: { package_name: android.package, sha256_cert_fingerprints: [CERTIFICATE] } },
  ]);
  expect(await served("apple-app-site-association")).toEqual({
    webcredentials: { apps: [`A1B2C3D4E5.${ios.bundleIdentifier}`] },
  });
});
