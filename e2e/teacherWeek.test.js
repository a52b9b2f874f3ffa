import { readSheet } from "read-excel-file/node";
import { expect, onTestFinished, test } from "vitest";
import { addSlot, travelTo } from "../server/modules/teaching/test/support.js";
import { sitExam } from "../server/test/support/exams.js";
import { openSchool } from "../server/test/support/school.js";
import { driveChromium, LAPTOP } from "./support/browser.js";
import { addChoiceQuestion, describeExam } from "./support/builder.js";

const visit = driveChromium();

test("a teacher's week: timetable, roll call, exam, marking by question, key fix, publish, export", async () => {
  const school = await openSchool({ live: true });
  onTestFinished(() => school.close());
  const { teacher, student: alya } = school;
  const citra = await school.add("student", { name: "Citra Lestari" });
  await school.add("student", { name: "Dimas Saputra" });
  await addSlot(school);
  await addSlot(school, { weekday: 5, classId: school.classB.id });
  const page = await visit(school, { as: teacher, viewport: LAPTOP });
  async function wakeUpOn(date) {
    travelTo(school, date);
    await page.goto("/");
  }

  // Monday: the week's plan, and the first roll call.
  await page.link("Timetable").click();
  await page.button("Change 8B · Matematika, Fri 7 Mar, 07:30–09:00").click();
  await page.field("Substitute").selectOption("Hendra Gunawan");
  await page.button("Save").click();
  await page.sees("Substitute: Hendra Gunawan");
  await page.button(/^07:30–09:00\s*8A/).click();
  await page.checkbox("Dimas Saputra: Sick").click();
  await page.button("Save the roll call").click();
  await page.sees("Roll called");

  // Tuesday: tomorrow's quiz, with a slip in its key.
  await wakeUpOn("2031-03-04");
  await page.sees("Nothing is waiting for you");
  await page.link("Exams").click();
  await page.button("New exam").click();
  await describeExam(page, "Kuis Segitiga");
  await page.field("Opens: Date").fill("2031-03-05");
  await page.field("Closes: Date").fill("2031-03-05");
  await addChoiceQuestion(page, "Berapa sisi segitiga?", ["2", "3", "4", "5"], "C");
  await page.button("Add an essay").click();
  await page.field("Question").fill("Jelaskan segitiga sama kaki.");
  await page.field("Points").fill("4");
  await page.button("Publish").click();
  await page.sees("The exam is published");

  // Wednesday: two of the three sit it.
  travelTo(school, "2031-03-05", "08:30");
  const [{ id }] = (await teacher.get("/exams")).items;
  const exam = await teacher.get(`/exams/${id}`);
  await sitExam(alya, exam, ["3", "Dua sisinya sama panjang."]);
  await sitExam(citra, exam, ["4", "Punya kaki."]);
  await page.goto("/");
  await page.sees("0 working, 2 finished");

  // Thursday: marking, by question.
  await wakeUpOn("2031-03-06");
  await page.button(/2 essays to mark/).click();
  await page.radio("By question").click();
  await page.sees("Dua sisinya sama panjang.");
  await page.field("Points (0–4)").click();
  await page.keyboard.type("3,5\n1\n");
  await page.sees("Every essay is marked");
  const toPublish = async () => (await teacher.get("/teaching/to-do")).toPublish;
  await expect.poll(toPublish, { timeout: 30_000 }).toMatchObject([{ count: 2 }]);

  // Friday: the key is put right before anyone sees a grade.
  await wakeUpOn("2031-03-07");
  await page.button(/2 grades to publish/).click();
  await page.button("Correct keys").click();
  await page.radio(/3$/).click();
  await page.sees("70 → 90");
  await page.sees("40 → 20");
  await page.button("Regrade").click();
  await page.sees("Regraded");
  await page.goBack();
  await page.button("Publish grades").click();
  await page.button("Publish 2 grades").click();
  await page.sees("2 grades published");
  expect((await alya.get("/grades")).items).toMatchObject([{ score: 90 }]);
  await page.link("Home").click();
  await page.sees("Nothing is waiting for you");

  await page.link("Gradebook").click();
  const download = page.waitForEvent("download");
  await page.button("Download XLSX").click();
  const sheet = await readSheet(await (await download).path());
  const scoreOf = (name) =>
    sheet.find((row) => row.includes(name))[sheet[0].indexOf("Kuis Segitiga")];
  expect(["Alya Ramadhani", "Citra Lestari", "Dimas Saputra"].map(scoreOf)).toEqual([
    90,
    20,
    "Absent",
  ]);

  await page.link("Student activity").click();
  await page.link("Dimas Saputra").click();
  await page.sees("Did not sit");
  await page.sees("Sick 1");
}, 240_000);
