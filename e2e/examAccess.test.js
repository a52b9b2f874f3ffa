import { afterAll, beforeAll, expect, test } from "vitest";
import { CAPITAL, CHOICE, ESSAY, publishExam } from "../server/test/support/exams.js";
import { openSchool } from "../server/test/support/school.js";
import { driveChromium } from "./support/browser.js";
import { faultsOf } from "./support/inspection.js";
import { attemptOf, withoutFullScreen } from "./support/sitting.js";

const LAPTOP_AT_DOUBLE_ZOOM = { width: 683, height: 384 };
const MOST_TAB_STOPS = 40;

const visit = driveChromium();
let school;
beforeAll(async () => {
  school = await openSchool({ live: true });
});
afterAll(() => school.close());

const isFocusedInView = (element) => {
  const { x, y, width, height } = element.getBoundingClientRect();
  const onTop = document.elementFromPoint(x + width / 2, y + height / 2);
  return element === document.activeElement && element.contains(onTop);
};

/** Presses Tab until `target` has the focus and nothing covers it. */
async function tabTo(page, target) {
  await target.waitFor();
  for (let stop = 0; stop < MOST_TAB_STOPS; stop += 1) {
    if (await target.evaluate(isFocusedInView)) return;
    await page.keyboard.press("Tab");
  }
  throw new Error(`Tab never brings ${target} into view`);
}

test("an exam is sat by keyboard alone at 200% zoom, with no serious axe finding", async () => {
  const exam = await publishExam(school, { questions: [CHOICE, CAPITAL, ESSAY] });
  const page = await visit(school, {
    as: school.student,
    viewport: LAPTOP_AT_DOUBLE_ZOOM,
    prepare: withoutFullScreen,
  });
  async function press(target, key = "Enter") {
    await tabTo(page, target);
    await page.keyboard.press(key);
  }
  async function inspect(text) {
    await page.sees(text);
    await page.evaluate(() => Promise.all(document.getAnimations().map((it) => it.finished)));
    expect(await faultsOf(page)).toEqual([]);
  }

  await press(page.button(/^Kuis Harian/));
  await tabTo(page, page.field("Exam token"));
  await page.keyboard.type(exam.accessToken);
  await press(page.button("Start"));
  await inspect("Question 1 of 3");
  await press(page.radio(/4/), "Space");
  await press(page.button("Next"));
  await press(page.radio(/Bandung/), "Space");
  await press(page.button("All questions"));
  await page.button(/^Question 3,/).waitFor();
  await inspect("All questions");
  await press(page.button(/^Question 3,/));
  await tabTo(page, page.getByRole("textbox", { name: "Your answer" }));
  await page.keyboard.type("Daun menangkap cahaya");
  await inspect("Question 3 of 3");
  await press(page.button("Finish"));
  await inspect("Submit");
  await press(page.button("Submit"));
  await inspect("Your answers are submitted");
  expect(await attemptOf(school, exam)).toMatchObject({
    state: "submitted",
    answered: 3,
    violations: 0,
  });
});
