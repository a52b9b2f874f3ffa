import { afterAll, beforeAll, expect, test } from "vitest";
import { plainImage } from "../server/test/support/client.js";
import { examBody, publishExam, startExam } from "../server/test/support/exams.js";
import { openSchool } from "../server/test/support/school.js";
import { driveChromium, LAPTOP } from "./support/browser.js";
import { addChoiceQuestion, describeExam } from "./support/builder.js";

const visit = driveChromium();
let school;
beforeAll(async () => {
  school = await openSchool({ live: true });
});
afterAll(() => school.close());

async function storedExam(search) {
  const { items } = await school.teacher.get(`/exams?${new URLSearchParams({ search })}`);
  return school.teacher.get(`/exams/${items[0].id}`);
}

test("a teacher builds, previews and publishes an exam in the school's time", async () => {
  const page = await visit(school, { as: school.teacher, viewport: LAPTOP });
  await page.link("Exams").click();
  await page.button("New exam").click();
  await page.button("Publish").click();
  await page.sees("Check the fields marked in red");

  await describeExam(page, "Kuis Bangun Datar");
  await page.field("Opens: Time WITA").fill("07:30");
  await page.field("Closes: Date").fill("2031-03-04");
  await page.field("Closes: Time WITA").fill("06:15");
  await page.field("Duration (minutes)").fill("25");
  await page.field("Co-authors").selectOption("Hendra Gunawan");
  await page.portray("builder-settings");

  await page.button("Add an essay").click();
  await page.field("Question").fill("Jelaskan <b>sifat</b> persegi.");
  await page.field("Points").fill("4");
  await addChoiceQuestion(page, "Berapa sisi segitiga?", ["2", "3", "4", "5"], "B");
  const chooser = page.waitForEvent("filechooser");
  await page.button("Add an image").click();
  await (
    await chooser
  ).setFiles({
    name: "segitiga.jpg",
    mimeType: "image/jpeg",
    buffer: await plainImage(2400, 1200),
  });
  await page.button("Remove the image").waitFor();
  await page.button("Settings of option A").click();
  await page.button("Remove the option").click();
  await page.portray("builder-question");
  await page.button("Move question 2 up").click();

  await page.button("Preview").click();
  await page.sees("Question 1 of 2");
  await page.portray("builder-preview");
  await page.button("Close").click();
  await page.button("Publish").click();
  await page.sees("The exam is published");

  const exam = await storedExam("Bangun Datar");
  await page.sees(exam.accessToken);
  await page.portray("exam-details");
  expect(exam).toMatchObject({
    status: "published",
    opensAt: "2031-03-02T23:30:00.000Z",
    closesAt: "2031-03-03T22:15:00.000Z",
    durationMin: 25,
    maxViolations: 3,
    coAuthorIds: [school.otherTeacher.id],
    questions: [
      { options: ["3", "4", "5"], correctIndex: 0, imageUrl: expect.any(String) },
      { kind: "essay", text: "Jelaskan <b>sifat</b> persegi.", points: 4 },
    ],
  });
  await page.button("Back").click();
  await page.button(/Kuis Bangun Datar/).waitFor();
  await page.portray("exam-list-teacher");
});

test("a reload or a failed save loses no typing", async () => {
  const page = await visit(school, { as: school.teacher, path: "/portal/exams/new/edit" });
  await describeExam(page, "Draf Panjang");
  await addChoiceQuestion(page, "Soal yang belum selesai", ["ya"]);
  await page.reload();
  await page.sees("Your unsaved typing has been restored");
  await page.sees("Soal yang belum selesai");

  await page.button("Publish").click();
  await page.sees("Needs attention");
  await page.route("**/api/exams", (route) => route.abort());
  await page.button("Save draft").click();
  await page.sees(/No connection to the school's server/);
  await page.unrouteAll();
  await page.button("Save draft").click();
  await page.button("Finish and publish").waitFor();
  expect(await storedExam("Draf Panjang")).toMatchObject({
    status: "draft",
    questions: [{ options: ["ya", "", "", ""] }],
  });

  await page.goto("/portal/exams/new/edit");
  expect(await page.field("Title").inputValue()).toBe("");
});

test("saving over someone else's change asks first", async () => {
  const exam = await publishExam(school, {
    title: "Dua Penyusun",
    coAuthorIds: [school.otherTeacher.id],
  });
  const page = await visit(school, { as: school.teacher, path: `/portal/exams/${exam.id}/edit` });
  await page.field("Title").fill("Dua Penyusun, versi Ratna");
  await school.otherTeacher.put(
    `/exams/${exam.id}`,
    examBody(school, { title: "Dua Penyusun, versi Hendra" }),
  );
  await page.button("Save").click();
  await page.button("Replace").click();
  await page.button("Close now").waitFor();
  expect((await storedExam("Dua Penyusun")).title).toBe("Dua Penyusun, versi Ratna");
});

test("closing by hand submits whoever is still working", async () => {
  const exam = await publishExam(school);
  const attempt = await startExam(school.student, exam);
  const page = await visit(school, { as: school.teacher, path: `/portal/exams/${exam.id}` });
  await page.button("Close now").click();
  await page.button("Close").click();
  await page.sees("Closed");
  expect((await school.student.get(`/attempts/${attempt.id}`)).state).toBe("submitted");
});
