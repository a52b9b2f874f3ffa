import { afterAll, beforeAll, expect, test } from "vitest";
import { HOUR } from "../rules/schoolTime.js";
import { issueSetupCode } from "../server/modules/accounts/index.js";
import { openSchool, PASSCODE, startServer } from "../server/test/support/school.js";
import { driveChromium, LAPTOP } from "./support/browser.js";

const visit = driveChromium();
let school;
beforeAll(async () => {
  school = await openSchool({ live: true });
});
afterAll(() => school.close());

test("the sign-in page is in Indonesian, and shows the server's refusal", async () => {
  const page = await visit(school);
  await page.field("Email atau nomor siswa").fill(school.student.studentNumber);
  await page.field("Kode sandi").fill("salah-ketik");
  await page.button("Masuk").click();
  await page.sees("Email, nomor siswa atau kode sandi salah");
  expect(await page.field("Kode sandi").inputValue()).toBe("salah-ketik");
});

test("an account with no profile is told so, and stays signed out", async () => {
  const stray = await school.add("staff");
  await school.db
    .updateTable("profiles")
    .set({ authId: null })
    .where("id", "=", stray.id)
    .execute();
  const page = await visit(school);
  await page.radio("English").click();
  await page.field("Email or student number").fill(stray.email);
  await page.field("Passcode").fill(PASSCODE);
  await page.keyboard.press("Enter");
  await page.sees("Account not registered by school");
  expect(page.url()).toMatch(/sign-in$/);
});

test.each([
  ["student", ["Home", "Exams", "Social", "Info", "Me"]],
  ["teacher", ["Home", "Attendance", "Social", "Info", "Me"]],
])("a %s gets their five tabs", async (role, tabs) => {
  const page = await visit(school, { as: school[role] });
  expect(await page.getByRole("tab").allInnerTexts()).toEqual(tabs);
});

test("a session outlives a reload and its access token, with no token in reach of scripts", async () => {
  const page = await visit(school, { as: school.teacher, viewport: LAPTOP });
  school.clock.advance(HOUR);
  const profileRead = page.waitForResponse(
    (reply) => reply.url().endsWith("/api/me") && reply.ok(),
  );
  await page.reload();
  await profileRead;
  await page.sees("Hello, Ratna Kusumawati");
  const [cookie] = await page.context().cookies();
  expect(cookie.httpOnly).toBe(true);
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toMatch(/refreshToken|eyJ/);
});

test("the one-time link creates the first admin", async () => {
  const empty = await startServer({ live: true });
  const page = await visit(empty, { path: `/setup?code=${await issueSetupCode(empty.db)}` });
  await page.field("Nama sekolah").fill("SMP Negeri 3 Maros");
  await page.field("Zona waktu").selectOption("WITA (Asia/Makassar)");
  await page.field("Nama Anda").fill("Andi Tenri");
  await page.field("Email").fill("Operator@Sekolah.example");
  await page.field("Kode sandi").fill(PASSCODE);
  await page.portray("setup");
  await page.button("Buat akun admin").click();
  await page.heading("SMP Negeri 3 Maros").waitFor();
  expect(await empty.anonymous.get("/school")).toMatchObject({
    timeZone: "Asia/Makassar",
    isDemo: false,
  });
  await empty.close();
});

test("the demo signs in with one tap", async () => {
  const demo = await startServer({ mode: "demo", live: true });
  const page = await visit(demo);
  await page.button("Guru").waitFor();
  await page.portray("sign-in");
  await page.button("Guru").click();
  await page.sees("Halo, Ratna Kusumawati");
  await page.portray("home-teacher");
  await page.button("Menu").click();
  expect(await page.link("Ujian").count()).toBe(1);
  await demo.close();
});
