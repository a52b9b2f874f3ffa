import { readFile } from "node:fs/promises";
import { readSheet } from "read-excel-file/node";
import { afterAll, beforeAll, expect, test } from "vitest";
import { instantOf } from "../rules/schoolTime.js";
import { startServer } from "../server/test/support/school.js";
import { driveChromium, LAPTOP, PHONE } from "./support/browser.js";

const visit = driveChromium();
let demo;
beforeAll(async () => {
  const wednesday = instantOf("2031-03-12", "09:00", "Asia/Jakarta");
  demo = await startServer({ mode: "demo", live: true, now: wednesday });
});
afterAll(() => demo.close());

test("a change to a lesson reaches the class's Home at once", async () => {
  const student = await visit(demo, { as: "Student" });
  await student.text("Substitute: Wulan Anggraini").scrollIntoViewIfNeeded();
  await student.sees("Cancelled");
  await student.portray("home-student");

  const teacher = await visit(demo, { as: "Teacher", viewport: LAPTOP });
  await teacher.link("Timetable").click();
  await teacher
    .button(/^Change 8A/)
    .last()
    .waitFor();
  await teacher.portray("timetable");
  await teacher
    .button(/^Change 8A/)
    .last()
    .click();
  await teacher.radio("Move it").click();
  await teacher.field("Date").fill("2031-03-13");
  await teacher.field("Starts").fill("07:30");
  await teacher.button("Save").click();
  await teacher.sees(/^Clash: class 8A already has .* on Thursday at 07:20–08:40$/);
  await teacher.portray("lesson-change");
  await teacher.field("Starts").fill("14:00");
  await teacher.field("Ends").fill("15:00");
  await teacher.field("Note for the class (optional)").fill("Bawa jangka");
  await teacher.button("Save").click();
  await student.sees("“Bawa jangka”");
  await student.sees("Thu 13 Mar, 14:00–15:00");

  await student.button("Timetable").click();
  await student.radio("Week").click();
  await student.heading("Saturday, 15 Mar").waitFor();
  await student.portray("timetable-student");
});

test("a teacher goes from Home to a roll call, the recap and a student's activity", async () => {
  const page = await visit(demo, { as: "Teacher" });
  await page.sees(/essays to mark$/);
  await page.portray("home-teacher");
  await page.button(/1 roll call not taken/).click();
  await page.checkbox(/^Bagas .*: Sick$/).click();
  await page.checkbox(/^Citra .*: Late$/).click();
  await page.reload();
  await page.sees("Your unsaved marks have been restored");
  await page.sees("Present 26");
  await page.portray("roll-call");
  await page.button("Save the roll call").click();
  await page.sees("The roll call is saved");

  await page.goto("/portal/roll-calls");
  await page.button("Previous").click();
  await page.button(/7A · Matematika.*Roll called/).waitFor();
  await page.portray("roll-calls");
  await page.button("Roll call recap").click();
  await page.sees(/^Alya /);
  await page.portray("roll-recap");
  await page.setViewportSize(LAPTOP);
  await page.getByRole("table").waitFor();
  const download = page.waitForEvent("download");
  await page.button("Download XLSX").click();
  const sheet = await readSheet(await readFile(await (await download).path()));
  const shown = await page.getByRole("row").nth(12).getByRole("cell").allInnerTexts();
  expect(sheet[14].map(String)).toEqual(shown);

  await page.setViewportSize(PHONE);
  await page.goto("/portal/students");
  await page.sees("Class averages");
  await page.portray("class-activity");
  await page.text(/^Alya /).click();
  await page
    .getByRole("img", { name: /Pola Bilangan: \d/ })
    .filter({ visible: true })
    .waitFor();
  await page.heading("Posts").waitFor();
  await page.portray("student-activity");
  await page.heading("Posts").scrollIntoViewIfNeeded();
  await page.portray("student-activity-foot");
});

test("copying an exam warns of a clash, which the calendar then shows", async () => {
  const page = await visit(demo, { as: "Teacher", path: "/portal/calendar", viewport: LAPTOP });
  await page.button("Copy the exam: Ulangan Harian: Persamaan Linear").click();
  await page.checkbox("8B").click();
  await page.field("Closes: Date").fill("2031-03-18");
  await page.field("Opens: Date").fill("2031-03-18");
  const warning = /^Overlaps “Penilaian Tengah Semester IPA” for 8B/;
  await page.sees(warning);
  await page.portray("exam-copy");
  await page.radio("Published").click();
  await page.button("Make the copy").click();
  await page.button("Edit").click();
  await page.heading("Edit exam").waitFor();
  await page.sees(warning);
  expect(await page.text(/^Overlaps/).count()).toBe(1);

  await page.link("Exam calendar").click();
  await page.button("Tuesday, 18 March 2031, 2 exams, has a warning").click();
  await page.sees(warning);
  await page.portray("exam-calendar");
});

test("an admin edits the weekly grid, and a double booking is refused by name", async () => {
  const page = await visit(demo, { as: "Admin", path: "/admin/timetable", viewport: LAPTOP });
  await page.button(/Monday 07:20–08:40$/).click();
  await page.field("Teacher").selectOption("Nur Aisyah Lubis");
  await page.button("Save").click();
  await page.sees("Clash: Nur Aisyah Lubis already teaches IPS to 7B on Monday at 07:20–08:40");
  await page.portray("slot-clash");
  await page.button("Delete").click();
  await page.sees("Past lessons and roll calls are kept.");
  await page.button("Delete").click();

  await page.button("Add a lesson on Monday 07:20–08:40").click();
  await page.field("Subject").selectOption("IPA");
  await page.field("Teacher").selectOption("Wulan Anggraini");
  await page.button("Save").click();
  await page.button("IPA, Wulan Anggraini, Monday 07:20–08:40").waitFor();
  await page.portray("slot-grid");
});
