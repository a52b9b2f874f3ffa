import { afterAll, beforeAll, expect, test } from "vitest";
import { DAY, MINUTE } from "../../../../rules/schoolTime.js";
import { clientOf } from "../../../test/support/client.js";
import { openSchool, PASSCODE } from "../../../test/support/school.js";

let school;
beforeAll(async () => {
  school = await openSchool();
});
afterAll(() => school.close());

const refresh = (refreshToken) => school.anonymous.send("POST", "/auth/refresh", { refreshToken });
const statusWith = async (accessToken) =>
  (await clientOf(school, { accessToken }).send("GET", "/me")).status;

test("an access token lasts 15 minutes by the server's clock, and cannot be altered", async () => {
  const { accessToken, refreshToken } = await school.signIn(school.staff);
  expect(await statusWith(accessToken)).toBe(200);
  expect(await statusWith(`${accessToken.slice(0, -4)}AAAA`)).toBe(401);
  school.clock.advance(15 * MINUTE);
  expect(await statusWith(accessToken)).toBe(401);
  expect(await statusWith((await refresh(refreshToken)).body.accessToken)).toBe(200);
});

test("refresh tokens rotate, a lost reply can be retried, and an older token ends the session", async () => {
  const { refreshToken: first } = await school.signIn(school.staff);
  const second = (await refresh(first)).body.refreshToken;
  expect(second).not.toBe(first);
  expect((await refresh(first)).body.refreshToken).toBe(second);
  const third = (await refresh(second)).body;
  expect((await refresh(first)).status).toBe(401);
  expect((await refresh(third.refreshToken)).status).toBe(401);
  expect(await statusWith(third.accessToken)).toBe(401);
});

test("a forged refresh token is refused and harms nobody", async () => {
  const { refreshToken } = await school.signIn(school.staff);
  expect((await refresh(refreshToken.replace(".0.", ".1."))).status).toBe(401);
  expect((await refresh(refreshToken)).status).toBe(200);
});

test("signing out ends that session and its socket, and no other", async () => {
  const [phone, laptop] = [await school.signIn(school.staff), await school.signIn(school.staff)];
  const [phoneSocket, laptopSocket] = [await school.listen(phone), await school.listen(laptop)];
  await school.anonymous.post("/auth/logout", { refreshToken: phone.refreshToken });
  await expect.poll(() => phoneSocket.connected).toBe(false);
  expect([await statusWith(phone.accessToken), await statusWith(laptop.accessToken)]).toEqual([
    401, 200,
  ]);
  expect(laptopSocket.connected).toBe(true);
  await expect(school.listen(phone)).rejects.toThrow("sign_in_required");
});

test("choosing a passcode ends the person's other sessions", async () => {
  const own = await school.add("student");
  const borrowed = await school.signIn(own);
  await own.put("/me/passcode", { currentPasscode: PASSCODE, passcode: "pilihanku" });
  expect(await own.get("/me")).toMatchObject({ passcodeIssued: false });
  expect((await borrowed.send("GET", "/me")).status).toBe(401);
});

test("a browser gets its refresh token only as an httpOnly cookie", async () => {
  const login = await school.anonymous.send("POST", "/auth/login", {
    email: school.staff.email,
    passcode: PASSCODE,
    deviceId: "browser",
    useCookie: true,
  });
  const cookie = login.headers.get("set-cookie");
  expect(login.body.refreshToken).toBeUndefined();
  expect(cookie).toMatch(/HttpOnly.*SameSite=Strict/);
  const renewed = await school.anonymous.send(
    "POST",
    "/auth/refresh",
    { useCookie: true },
    { cookie: cookie.split(";")[0] },
  );
  expect([renewed.status, renewed.body.refreshToken]).toEqual([200, undefined]);
});

test("a session that is unused for 30 days has ended", async () => {
  const { refreshToken } = await school.signIn(school.staff);
  school.clock.advance(30 * DAY);
  expect((await refresh(refreshToken)).status).toBe(401);
});
