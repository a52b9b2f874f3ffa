import { afterAll, beforeAll, expect, test } from "vitest";
import { DAY, HOUR, MINUTE } from "../rules/schoolTime.js";
import { plainImage } from "../server/test/support/client.js";
import { CAPITAL, CHOICE, ESSAY, publishExam } from "../server/test/support/exams.js";
import { openSchool } from "../server/test/support/school.js";
import { driveChromium } from "./support/browser.js";
import { attemptOf, secondsLeft, startSitting, withoutFullScreen } from "./support/sitting.js";

const visit = driveChromium();

// Its clock moves only when a test moves it.
let school;
beforeAll(async () => {
  school = await openSchool();
});
afterAll(() => school.close());

test("Acceptance 1: Exam flow", async () => {
  const exam = await publishExam(school, { showResult: true });
  const later = { opensAt: school.iso(DAY), closesAt: school.iso(DAY + HOUR) };
  await publishExam(school, { title: "Penilaian Tengah Semester", type: "exam", ...later });
  const earlier = { opensAt: school.iso(-DAY), closesAt: school.iso(-HOUR) };
  await publishExam(school, { title: "Ulangan Pecahan", type: "daily_test", ...earlier });
  const page = await visit(school, { as: school.student, prepare: withoutFullScreen });
  await page.sees("Penilaian Tengah Semester");
  await page.portray("home-exams");
  await page.tab("Exams").click();
  await page.sees("Missed");
  await page.portray("exam-list");
  await page
    .button(/^Kuis Harian/)
    .last()
    .click();
  await page.field("Exam token").fill("zzzzzz");
  await page.button("Start").click();
  await page.sees("Wrong token. Ask your teacher");
  await page.portray("exam-intro");

  await page.field("Exam token").fill(exam.accessToken.toLowerCase());
  await page.button("Start").click();
  await page.sees("Question 1 of 2");
  // The device counts on between replies, so a slow machine shows a little less.
  expect(await secondsLeft(page)).toBeLessThanOrEqual(30 * 60);
  expect(await secondsLeft(page)).toBeGreaterThan(29 * 60);

  await page.radio(/4/).click();
  await page.button("Next").click();
  await page.button("Finish").click();
  await page.sees("1 question is unanswered");
  await page.portray("runner-confirm");
  await page.button("Submit").click();
  await page.sees("Provisional score");
  await page.sees("50");
  await page.portray("result");
  await page.button("Back to exams").click();
  await page
    .button(/^Kuis Harian.*Submitted/)
    .first()
    .waitFor();
});

test("Acceptance 2: Wrong class", async () => {
  await publishExam(school);
  const page = await visit(school, { as: school.otherStudent });
  await page.tab("Exams").click();
  await page.sees("No exams assigned");
  expect(await page.text("Kuis Harian").count()).toBe(0);
});

test("Acceptance 4: Deadline auto-submit", async () => {
  const exam = await publishExam(school, { durationMin: 1, showResult: true });
  const page = await visit(school, { as: school.student, path: `/exams/${exam.id}` });
  await startSitting(page, exam);
  await page.radio(/4/).click();
  await expect.poll(() => attemptOf(school, exam)).toMatchObject({ answered: 1 });
  school.clock.advance(MINUTE);
  await school.settle();
  await page.sees("Time ran out. Your answers are submitted");
  expect(await attemptOf(school, exam)).toMatchObject({ state: "submitted", score: 50 });
});

test("a late starter is told the real time, and sits by keys, swipes and the grid", async () => {
  const { url } = await school.teacher.upload("question", await plainImage(900, 400));
  const exam = await publishExam(school, {
    title: "Ulangan Harian Bab 3: Sistem Persamaan Linear Dua Variabel",
    closesAt: school.iso(20 * MINUTE + 50_000),
    questions: [{ ...CHOICE, imageUrl: url }, CAPITAL, ESSAY, ...Array(17).fill(CHOICE)],
  });
  const path = `/exams/${exam.id}`;
  const page = await visit(school, { as: school.student, path, prepare: withoutFullScreen });
  await page.sees(/so you will only have (20|19) minutes/);
  await startSitting(page, exam);
  await page.keyboard.press("b");
  await page.keyboard.press("r");
  await page.sees("Saved");
  await page.portray("runner");
  await page.button("Enlarge the image").click();
  await page.button("Zoom in").click();
  await page.portray("runner-zoom");
  await page.keyboard.press("Escape");
  await page.keyboard.press("ArrowRight");
  await page.radio(/Bandung/).click();

  await page.mouse.move(300, 560);
  await page.mouse.down();
  await page.mouse.move(60, 560, { steps: 8 });
  await page.mouse.up();
  await page.sees("Question 3 of 20");
  await page.getByRole("textbox", { name: "Your answer" }).pressSequentially("Cara daun");
  await page.button("All questions").click();
  await page.portray("runner-grid");
  await page.button("Question 1, Answered, Unsure").click();
  expect(await page.radio(/4/).isChecked()).toBe(true);
  await expect.poll(() => attemptOf(school, exam)).toMatchObject({ answered: 3, violations: 0 });
});
