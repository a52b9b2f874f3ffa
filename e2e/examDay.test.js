import { afterAll, beforeAll, expect, test } from "vitest";
import { plainImage } from "../server/test/support/client.js";
import { CAPITAL, CHOICE, ESSAY, publishExam } from "../server/test/support/exams.js";
import { openSchool } from "../server/test/support/school.js";
import { driveChromium, LAPTOP } from "./support/browser.js";
import {
  attemptOf,
  leaveAndReturn,
  secondsLeft,
  startSitting,
  timelineOf,
  withoutFullScreen,
} from "./support/sitting.js";

// A name that is not localhost, so that the browser treats the test server as a lab's plain HTTP.
const LAB_HOST = "lab.sekolah.test";
const visit = driveChromium([`--host-resolver-rules=MAP ${LAB_HOST} 127.0.0.1`]);

let school;
beforeAll(async () => {
  school = await openSchool({ live: true });
});
afterAll(() => school.close());

async function sit(changes, options) {
  const exam = await publishExam(school, changes);
  const page = await visit(school, { as: school.student, path: `/exams/${exam.id}`, ...options });
  await startSitting(page, exam);
  return { exam, page };
}

test("Acceptance 3: Violation lock", async () => {
  const { exam, page } = await sit({}, { prepare: withoutFullScreen });
  const path = `/portal/exams/${exam.id}/monitor`;
  const monitor = await visit(school, { as: school.teacher, path, viewport: LAPTOP });
  await monitor.sees("Alya Ramadhani");
  await leaveAndReturn(page);
  await page.sees(/2 more violations lock the exam/);
  await leaveAndReturn(page);
  await page.sees(/1 more violation locks the exam/);
  await leaveAndReturn(page);
  await page.sees("Exam locked");
  expect(await page.text(CHOICE.text).count()).toBe(0);
  await monitor.sees(/3 violations/);
  expect(await attemptOf(school, exam)).toMatchObject({ state: "locked", violations: 3 });
  await page.portray("runner-locked");

  await monitor
    .button(/^Unlock/)
    .first()
    .click();
  await monitor
    .getByRole("dialog")
    .getByRole("button", { name: /^Unlock/ })
    .click();
  await page.sees(CHOICE.text);
});

test("a reload with no connection keeps the paper, the answers and a falling clock", async () => {
  const { url } = await school.teacher.upload("question", await plainImage());
  const illustrated = { ...CAPITAL, text: "$x^2$ بسم الله", imageUrl: url };
  const questions = [CHOICE, illustrated];
  const { exam, page } = await sit({ questions }, { prepare: withoutFullScreen });
  const isKept = (pattern) =>
    page.evaluate(async (source) => {
      const kept = await (await caches.open((await caches.keys())[0] ?? "none")).keys();
      return kept.some((request) => new RegExp(source).test(request.url));
    }, pattern);
  await page.evaluate(() => navigator.serviceWorker.ready.then(() => true));
  await expect.poll(async () => (await isKept("/$")) && isKept("Naskh")).toBe(true);
  await page.waitForLoadState("networkidle");

  await school.stop();
  try {
    await page.radio(/4/).click();
    await page.sees("Offline – answers saved on device");
    await page.sees("1 unsent");
    const before = await secondsLeft(page);
    await page.addInitScript(() => {
      const { now } = Date;
      globalThis.Date = new Proxy(Date, {
        get: (target, name) => (name === "now" ? () => now() - 600_000 : target[name]),
      });
    });
    await page.reload();
    expect(await page.radio(/4/).isChecked()).toBe(true);
    expect(await secondsLeft(page)).toBeLessThanOrEqual(before);
    await page.button("Next").click();
    await page.locator('img[src^="blob:"]').first().waitFor({ state: "attached" });
    await page.getByRole("img", { name: "x^2" }).waitFor();
    await page.radio(/Bandung/).click();
    await page.sees("2 unsent");
    await page.portray("runner-offline");
    await page.button("Finish").click();
    await page.button("Submit").click();
    await page.sees("Submitting");
  } finally {
    await school.start();
  }
  await page.sees("Your answers are submitted");
  expect(await attemptOf(school, exam)).toMatchObject({ score: 100, violations: 0 });
  expect(await timelineOf(school, exam)).toEqual(["reload logged"]);
});

test("a second tab takes the exam over, and is one violation", async () => {
  const { exam, page } = await sit({}, { prepare: withoutFullScreen });
  await page.radio(/4/).click();
  const second = await page.context().newPage();
  await second.goto(page.url());
  await page.sees("Open in another tab");
  expect(await page.text(CHOICE.text).count()).toBe(0);
  expect(await second.getByRole("radio", { name: /4/ }).isChecked()).toBe(true);
  await expect.poll(() => attemptOf(school, exam)).toMatchObject({ violations: 1, answered: 1 });
});

test("on plain HTTP the runner fills the screen, refuses a paste and notices the back button", async () => {
  const origin = `http://${LAB_HOST}:${school.port}`;
  const exam = await publishExam(school, { title: "Uraian Lab", questions: [ESSAY] });
  const page = await visit(school, {
    as: school.student,
    path: "/exams",
    origin,
    viewport: LAPTOP,
  });
  await page.button(/^Uraian Lab/).click();
  await startSitting(page, exam);
  expect(await page.evaluate(() => isSecureContext)).toBe(false);
  const essay = page.getByRole("textbox", { name: "Your answer" });
  await essay.click();
  await expect.poll(() => page.evaluate(() => Boolean(document.fullscreenElement))).toBe(true);
  await essay.pressSequentially("Daun hijau");
  await page.keyboard.press("Control+V");
  await expect.poll(() => timelineOf(school, exam)).toEqual(["paste logged"]);

  await page.evaluate(() => document.exitFullscreen());
  await page.sees("Questions hidden");
  expect(await page.text(ESSAY.text).count()).toBe(0);
  await expect.poll(() => timelineOf(school, exam)).toContain("left_fullscreen strike");
  await page.button("Return to the exam").click();
  await page.sees(ESSAY.text);

  await page.goBack();
  await expect.poll(() => timelineOf(school, exam)).toContain("left_runner strike");
  await page.button(/^Uraian Lab/).click();
  await page.button("Continue the exam").click();
  expect(await essay.inputValue()).toBe("Daun hijau");
  await expect.poll(() => attemptOf(school, exam)).toMatchObject({ violations: 2, answered: 1 });
});

test("the exam follows the teacher to another device, and reopens after a mistaken submit", async () => {
  const { exam, page } = await sit({}, { prepare: withoutFullScreen });
  await page.radio(/4/).click();
  await expect.poll(() => attemptOf(school, exam)).toMatchObject({ answered: 1 });
  const path = `/attempts/${(await attemptOf(school, exam)).id}`;
  const spare = await visit(school, { as: school.student, path, prepare: withoutFullScreen });
  await spare.sees(/open on another device/);
  await page.sees(/Opened on another device/);

  await school.teacher.post(`${path}/move`, { reason: "Baterai habis" });
  await page.sees(/Your teacher moved this exam/);
  expect(await spare.radio(/4/).isChecked()).toBe(true);
  await spare.button("Next").click();
  await spare.button("Finish").click();
  await spare.button("Submit").click();
  await spare.sees("Your answers are submitted");

  await school.teacher.post(`${path}/reopen`, { reason: "Salah tekan" });
  await spare.radio(/Bandung/).click();
  await expect.poll(() => attemptOf(school, exam)).toMatchObject({ answered: 2, violations: 0 });
});
