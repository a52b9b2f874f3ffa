import { readSheet } from "read-excel-file/node";
import { afterAll, beforeAll, expect, onTestFinished, test } from "vitest";
import { gradesIn, seatClass } from "../server/modules/grading/test/support.js";
import { CAPITAL, CHOICE, ESSAY, publishExam, sitExam } from "../server/test/support/exams.js";
import { openSchool, startServer } from "../server/test/support/school.js";
import { driveChromium, LAPTOP } from "./support/browser.js";

const PATIENTLY = { timeout: 30_000 };
const MODEL_ESSAY = { ...ESSAY, modelAnswer: "Klorofil mengubah air dan CO₂ menjadi gula." };

const visit = driveChromium();
let school, teacher;
beforeAll(async () => {
  school = await openSchool({ live: true });
  ({ teacher } = school);
});
afterAll(() => school.close());

const openAsTeacher = (path) => visit(school, { as: teacher, viewport: LAPTOP, path });
const storedPoints = async (exam) =>
  (await teacher.get(`/exams/${exam.id}/essays`)).attempts.map(({ answers }) => answers[0].points);
const cellsOf = (rows) =>
  rows.evaluateAll((all) => all.map((row) => [...row.children].map((cell) => cell.textContent)));

test("Acceptance 5: Essay grading", async () => {
  const exam = await publishExam(school, { title: "Kuis Fotosintesis", questions: [MODEL_ESSAY] });
  await sitExam(school.student, exam, ["Daun memakai cahaya untuk membuat makanan."]);
  const phone = await visit(school, { as: school.student });
  await phone.button("Grades").click();
  await phone.sees("No grades yet");

  const page = await openAsTeacher(`/portal/exams/${exam.id}/gradebook`);
  await page.sees("1 essay to mark");
  await page.button("Mark essays").click();
  await page.sees("Daun memakai cahaya untuk membuat makanan.");
  await page.field("Comment for the student (optional)").fill("Sebutkan juga klorofil.");
  await page.field("Points (0–8)").fill("8,5");
  await page.keyboard.press("Enter");
  await page.sees("At most 8");
  await page.field("Points (0–8)").fill("7");
  await page.keyboard.press("Enter");
  await page.getByRole("status").getByRole("button", { name: "Gradebook" }).click();
  await page.button("Publish grades").click();
  expect(await gradesIn(school.student, exam)).toEqual([]);
  await page.button("Publish 1 grade").click();
  await phone.heading("Matematika").waitFor();
  await phone.sees("87.5");

  await page.checkbox("Students may review their answers").click();
  await page.button("Release").click();
  await page.getByRole("checkbox", { checked: true }).waitFor();
  await phone.reload();
  await phone.text("Review answers").click();
  await phone.sees("Sebutkan juga klorofil.");
  await phone.sees("7 of 8");
});

test("32 essays take one number and one key each, and a failed save loses no mark", async () => {
  const classId = school.classB.id;
  const exam = await publishExam(school, { classIds: [classId], questions: [MODEL_ESSAY] });
  const pupils = await seatClass(school, classId, 34);
  await Promise.all(
    pupils.map((pupil, seat) => sitExam(pupil, exam, [seat < 32 ? `Jawaban ${seat}` : null])),
  );
  const page = await openAsTeacher(`/portal/exams/${exam.id}/marking`);
  await page.button("Give 0 to 2 blank essays").click();
  await page.button("Give 0").click();
  await page.sees("2 of 34 marked");
  await page.field("Points (0–8)").click();

  const typed = Array.from(
    { length: 32 },
    (_, seat) => `${seat % 8}${["", ",5", ".25"][seat % 3]}`,
  );
  async function mark(numbers) {
    for (const number of numbers) await page.keyboard.type(`${number}\n`);
  }
  await mark(typed.slice(0, 10));
  await expect.poll(async () => (await storedPoints(exam))[9], PATIENTLY).toBe(1);
  await page.route("**/marks/*", (route) => route.abort());
  await mark(typed.slice(10, 20));
  await page.sees(/^10 marks are kept on this device/);
  await page.reload();
  await page.sees("22 of 34 marked");
  await page.unroute("**/marks/*");
  await mark(typed.slice(20));
  await page.sees("Every essay is marked");
  const expected = [...typed.map((number) => Number(number.replace(",", "."))), 0, 0];
  await expect.poll(() => storedPoints(exam), PATIENTLY).toEqual(expected);

  await page.checkbox("Hide names").click();
  await page.radio("By student").click();
  expect(await page.getByRole("main").innerText()).not.toMatch(/Murid/);
});

test("a key is corrected after a preview, logged, and a remedial follows in one step", async () => {
  const exam = await publishExam(school, { questions: [CHOICE, CAPITAL], passMark: 70 });
  const attempt = await sitExam(school.student, exam, ["4", "Bandung"]);
  const answers = [{ questionId: exam.questions[0].id, choiceIndex: 0, seq: 9 }];
  await school.student.put(`/attempts/${attempt.id}/answers`, { answers });
  await teacher.post("/grades", { examId: exam.id });
  const page = await openAsTeacher(`/portal/exams/${exam.id}/gradebook`);
  await page.sees("Late answers from 1 student are not counted");
  await page.button("Alya Ramadhani").click();
  await page.sees("Alya Ramadhani · Score 100");
  await page.goBack();
  await page.button("Correct keys").click();
  await page.radio(/Serang/).click();
  await page.sees("100 → 50");
  await page.field("Reason, for the log (optional)").fill("Salah ketik");
  await page.button("Regrade").click();
  await page.sees("Regraded");
  await page.goBack();
  await page.button("Grade log").click();
  await page.sees("Question 2 · A → B");
  await page.sees("Alya Ramadhani · 100 → 50");
  await page.goBack();
  await page.button("Remedial for 1 student").click();
  await page.portray("remedial");
  await page.button("Make the remedial").click();
  await page.waitForURL(/\/portal\/exams\/[\w-]+$/);
  const { items } = await school.student.get("/exams?search=Remedial");
  expect(items).toMatchObject([{ title: "Remedial: Kuis Harian", state: "upcoming" }]);
});

test("in the demo, practical marks join a gradebook whose sheet and print match the screen", async () => {
  const demo = await startServer({ mode: "demo", live: true });
  onTestFinished(() => demo.close());
  const page = await visit(demo, { as: "Teacher", viewport: LAPTOP, path: "/portal/gradebook" });
  await page.field("Class and subject").selectOption("8A · Matematika");
  await page.button("Paper or practical marks").click();
  await page.field("Title").fill("Praktik Mengukur");
  await page.portray("assessment-new");
  await page.button("Go on to the scores").click();
  await page.field(/^Alya/).click();
  await page.keyboard.type("87,5\n\n90\n");
  await page.button("Save scores").click();
  await page.sees("Saved");
  expect(await page.field(/^Bagas/).inputValue()).toBe("90");
  await page.portray("assessment");
  await page.goBack();
  await page.sees("87.5");
  await page.button("Praktik Mengukur").waitFor();
  await page.portray("class-gradebook");

  const shown = await cellsOf(page.getByRole("row"));
  expect(shown.flat()).toContain("Absent");
  await page.button("Print").click();
  const printed = page.frameLocator("iframe[name=print]").locator("tr");
  await expect.poll(() => cellsOf(printed), PATIENTLY).toEqual(shown);
  const [download] = await Promise.all([
    page.waitForEvent("download"),
    page.button("Download XLSX").click(),
  ]);
  const sheet = await readSheet(await download.path());
  const blankForDash = (cells) => cells.map((cell) => String(cell ?? "").replace(/^–$/, ""));
  expect(sheet.map(blankForDash)).toEqual(shown.map(blankForDash));

  await page.button("Ulangan Harian: Persamaan Linear").click();
  await page.sees(/essays to mark$/);
  await page.portray("exam-gradebook");
  await page.button("Publish grades").click();
  await page.checkbox(/^Everyone/).click();
  await page.getByRole("dialog").getByRole("checkbox").nth(1).click();
  await page.portray("publish");
  await page.button("Publish 1 grade").click();
  await page.sees("1 grade published");
  await page.button("Mark essays").click();
  await page.sees("Model answer");
  await page.portray("marking");
  await page.goBack();
  await page.button("Correct keys").click();
  await page.button("Void question 1").waitFor();
  await page.portray("keys");
  await page.button("Void question 1").click();
  await page.sees(/scores will change$/);
  await page.portray("regrade");
  await page.button("Cancel").click();
  await page.goBack();
  await page.button("Grade log").click();
  await page.sees("Grade published");
  await page.portray("grade-log");

  const phone = await visit(demo, { as: "Student", path: "/grades" });
  await phone.sees("Review answers");
  await phone.portray("grades");
  await phone.text("Review answers").click();
  await phone.sees("Question 1");
  await phone.portray("review");
});
