import { afterAll, beforeAll, expect, test } from "vitest";
import { MINUTE } from "../rules/schoolTime.js";
import { simulatedExam } from "../server/modules/analysis/test/support.js";
import { sitting } from "../server/modules/proctoring/test/support.js";
import { publishExam, startExam } from "../server/test/support/exams.js";
import { openSchool } from "../server/test/support/school.js";
import { driveChromium, LAPTOP } from "./support/browser.js";

const visit = driveChromium();
let school;
beforeAll(async () => {
  school = await openSchool({ live: true });
});
afterAll(() => school.close());

const open = (exam, name, options) =>
  visit(school, { as: school.teacher, path: `/portal/exams/${exam.id}/${name}`, ...options });

async function printed(page, heading) {
  const sheet = page.frameLocator("iframe[name=print]").locator("body");
  await expect.poll(() => sheet.textContent(), { timeout: 20_000 }).toContain(heading);
  return (await sheet.textContent()).replace(/\s+/g, " ");
}

test("a teacher watches an exam, rescues a student in two taps each time, and prints the report", async () => {
  await school.add("student", { name: "Muhammad <b>Rizky</b> Firmansyah Simanjuntak" });
  const sat = await sitting(school, { classIds: [school.classA.id, school.classB.id] });
  const phone = await school.listen(school.student);
  const page = await open(sat.exam, "monitor");
  await page.sees(sat.exam.accessToken);
  await page.sees("Live");
  const { accessToken } = await school.teacher.post(`/exams/${sat.exam.id}/token`);
  await page.sees(accessToken);
  await startExam(school.otherStudent, { ...sat.exam, accessToken });
  await page.radio("Not started (1)").waitFor();
  await sat.answer(["4"]);
  await page.sees("1/2 answered");
  await sat.leave(3);
  await page.sees("3 violations");
  await page.portray("monitor");

  await page.button("Unlock Alya Ramadhani").click();
  await page.portray("monitor-unlock");
  await page.button("Unlock").click();
  await page.sees("+1 minute");
  expect((await school.student.get(sat.path)).state).toBe("in_progress");

  const alya = page.button(/^Alya Ramadhani/);
  await alya.click();
  await page.button("Forgive").first().click();
  await page.sees("2 violations");
  await page.portray("monitor-student");
  phone.close();
  await expect.poll(async () => (await sat.seen()).connected, { timeout: 20_000 }).toBe(false);
  school.clock.advance(MINUTE);
  await page.reload();
  await alya.click();
  await page.button("Force-submit").click();
  await page.sees(/This student has been offline since/);
  await page.button("Submit now").click();
  await page.sees(/^Submitted by teacher/);

  await sat.answer([null, "Bandung"], 5);
  await page.sees("1 late answer");
  await alya.click();
  await page.button("Accept 1 answer").waitFor();
  await page.portray("monitor-late");
  await page.button("Accept 1 answer").click();
  await page.sees("The answers were accepted");
  await page.button("Close").click();
  await page.sees("2/2 answered");

  await page.field("Class").selectOption({ label: "8A" });
  await page.radio("All (2)").waitFor();
  await page.button("Print").click();
  await page.field("Supervisor's notes").fill("Listrik padam <5 menit");
  await page.button("Attendance list").click();
  expect(await printed(page, "Attendance list")).toContain("Muhammad <b>Rizky</b>");
  await page.button("Exam report (berita acara)").click();
  const report = await printed(page, "Exam report");
  expect(report).toMatch(/Present: 1.*Absent: 1.*Exam unlocked.*Ratna Kusumawati.*padam <5 menit/);
  expect(report).not.toContain("Bagas");
});

test("an author names a proctor, changes who sits, and schedules a make-up", async () => {
  const exam = await publishExam(school);
  const page = await open(exam, "people", { viewport: LAPTOP });
  await page.field("Add a proctor…").selectOption({ label: "Hendra Gunawan" });
  await page.button("Remove Hendra Gunawan").waitFor();
  for (const [opener, student, result] of [
    ["Add students", "Bagas Pratama · 8B", "Remove Bagas Pratama"],
    ["Leave students out", "Alya Ramadhani · 8A", "Put Alya Ramadhani back"],
    ["Schedule a make-up", "Bagas Pratama · 8B", "Cancel the make-up of Bagas Pratama"],
  ]) {
    await page.button(opener).click();
    await page.checkbox(student).click();
    await page.portray("people-dialog");
    await page.button("Save").click();
    await page.button(result).waitFor();
  }
  await page.portray("people");
  const { students, leftOut } = await school.otherTeacher.get(`/exams/${exam.id}/monitor`);
  expect(students.at(-1)).toMatchObject({ name: "Bagas Pratama", makeUp: expect.any(Object) });
  expect(leftOut).toMatchObject([{ name: "Alya Ramadhani" }]);
});

test("of 240 students the monitor draws a screenful, and the analysis finds the key and the copier", async () => {
  const exam = await simulatedExam(school, { students: 240, questions: 30 });
  const page = await open(exam, "monitor", { viewport: LAPTOP });
  await page.radio("Submitted (240)").waitFor();
  expect(await page.button(/^Siswa/).count()).toBeLessThan(100);
  await page.field("Search").fill("siswa 239");
  await page.button(/^Siswa 239/).waitFor();

  await page.goto(`/portal/exams/${exam.id}/analysis`);
  await page.sees("The key of question 1 may be wrong.");
  await page.portray("analysis");
  await page.heading("Map of the questions").scrollIntoViewIfNeeded();
  await page.text(/^The further right/).scrollIntoViewIfNeeded();
  await page.portray("analysis-map");
  await page.radio("Similar answers (1)").click();
  await page.sees("Siswa 0 (8A) & Siswa 1 (8A)");
  await page.portray("analysis-pairs");
  await page.radio(/^Needs a look/).click();
  await page.sees(/^This key may be wrong/);
  await page.portray("analysis-item");
  await page.button("Print").click();
  expect(await printed(page, "Item analysis")).toContain("This key may be wrong");
  await page.button("Check keys").click();
  await page.waitForURL(/\/keys$/);
});
