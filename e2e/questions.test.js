import { readFile } from "node:fs/promises";
import { afterAll, beforeAll, expect, test } from "vitest";
import { sumsInWord } from "../server/modules/questions/test/wordFile.js";
import { plainImage } from "../server/test/support/client.js";
import { CAPITAL, CHOICE, ESSAY, publishExam, sitExam } from "../server/test/support/exams.js";
import { openSchool } from "../server/test/support/school.js";
import { driveChromium, LAPTOP } from "./support/browser.js";
import { describeExam } from "./support/builder.js";

const visit = driveChromium();
let school;
beforeAll(async () => {
  school = await openSchool({ live: true });
});
afterAll(() => school.close());

const VERSE = "وَأَقِيمُوا الصَّلَاةَ وَآتُوا الزَّكَاةَ";
const TYPESET = {
  ...CHOICE,
  passage: `Perhatikan ayat berikut.\n${VERSE}`,
  text: "Kata الزَّكَاةَ berarti zakat. Jika $x^2 + \\frac{3}{4} = \\sqrt{y + 1}$, berapa zakat dari 5 m² <b>tanah</b> itu?",
  options: ["$\\frac{1}{40}$", "نِصْفٌ", "$2\\frac{1}{2}%$ dari hasil"],
};

const openBuilder = () =>
  visit(school, { as: school.teacher, viewport: LAPTOP, path: "/portal/exams/new/edit" });
const formula = (page, tex) =>
  page.getByRole("img", { name: tex, exact: true }).filter({ visible: true }).first();

async function chooseFile(page, name, buffer) {
  const chooser = page.waitForEvent("filechooser");
  await page.button("Choose a file").click();
  await (await chooser).setFiles({ name, buffer, mimeType: "application/octet-stream" });
}

async function publish(page, title) {
  await describeExam(page, title);
  await page.button("Publish").click();
  await page.sees("The exam is published");
  const { items } = await school.teacher.get(`/exams?${new URLSearchParams({ search: title })}`);
  return school.teacher.get(`/exams/${items[0].id}`);
}

test("a Word file of 40 questions goes from disk to a published exam", async () => {
  const page = await openBuilder();
  await page.button("Import questions").click();
  await chooseFile(page, "lama.doc", Buffer.from("d0cf11e0a1b11ae1", "hex"));
  await page.sees(/Save it as \.docx or \.xlsx/);
  await page.portray("import-source");

  await chooseFile(page, "PAS Matematika.docx", sumsInWord(40, [await plainImage(300, 120)]));
  await page.sees("40 questions found in PAS Matematika.docx");
  await formula(page, "\\frac{10}{2}").waitFor();
  await page.field("The question's image").first().waitFor();
  await page.portray("import-preview");
  await page.button("Add 40 questions").click();
  await page.sees("40 questions added");

  const { status, questions } = await publish(page, "Dari Word");
  expect(status).toBe("published");
  expect(questions.map(({ options, correctIndex }) => Number(options[correctIndex]))).toEqual(
    Array.from({ length: 40 }, (_, index) => index + 11),
  );
  expect(questions[39].text).toBe("Hasil dari \\(\\frac{80}{2}\\) + 10 adalah …");
  expect((await school.teacher.send("GET", questions[0].imageUrl.replace("/api", ""))).status).toBe(
    200,
  );
});

test("pasted questions are fixed in place, and an earlier one is added", async () => {
  await sitExam(school.student, await publishExam(school, { questions: [CAPITAL] }), ["Bandung"]);
  const page = await openBuilder();
  await page.button("Import questions").click();
  await page
    .field("Or paste the questions")
    .fill("KUIS\n1. Satu?\nA. x\nB. y\nKunci: A\n2. Berapa $x^2$?\nA. p\nB. q\nKunci: D");
  await page.button("Read the text").click();
  await page.sees('The key "D" is not among the options');
  await page.sees("1 question is left out: number 2");
  await page.portray("import-problem");

  await page.button("Fix").click();
  await page.button("Done").click();
  await page.sees("Mark the correct answer");
  await page.field("Question").fill("Berapa $\\frak$?");
  await page.sees(/^The formula \\frak cannot be drawn/);
  await page.field("Question").fill("Berapa $x^3$?");
  await formula(page, "x^3").waitFor();
  await page.radio("B is correct").click();
  await page.portray("import-fixing");
  await page.button("Done").click();
  await page.button("Add 2 questions").click();

  await page.button("Reuse earlier questions").click();
  await page.field("Search").fill("ibu kota");
  await page.sees("Easy · 100% right, 1 student");
  await expect.poll(() => page.checkbox(/^Take question/).count()).toBe(1);
  await page.checkbox("Take question 1").click();
  await page.portray("reuse");
  await page.button("Add 1 question").click();
  await page.portray("builder-imported");

  expect((await publish(page, "Campuran")).questions).toMatchObject([
    { text: "Satu?", correctIndex: 0 },
    { text: "Berapa $x^3$?", correctIndex: 1 },
    CAPITAL,
  ]);
});

test("the paper is printed without its key, and the key and the files come apart", async () => {
  const { url } = await school.teacher.upload("question", await plainImage(300, 120));
  const questions = [TYPESET, { ...ESSAY, imageUrl: url, modelAnswer: "Dengan cahaya." }];
  const exam = await publishExam(school, { questions });
  const page = await visit(school, {
    as: school.teacher,
    viewport: LAPTOP,
    path: `/portal/exams/${exam.id}/export`,
  });
  const printed = page.frameLocator("iframe[name=print]");
  await page.button("Print the paper").click();
  await printed.getByText("<b>tanah</b>").waitFor({ state: "attached" });
  expect(await printed.locator("body").textContent()).not.toContain("Dengan cahaya.");
  expect(await printed.locator("svg").count()).toBeGreaterThan(2);
  expect(
    await printed.locator("img").evaluate((image) => image.decode().then(() => image.naturalWidth)),
  ).toBe(300);
  await page.portray("export");

  await page.button("Print the key").click();
  await printed.getByText("Dengan cahaya.").waitFor({ state: "attached" });

  const download = page.waitForEvent("download");
  await page.button("Download GIFT").click();
  expect(await readFile(await (await download).path(), "utf8")).toContain("=[html]نِصْفٌ");

  await page.goto(`/portal/exams/${exam.id}/edit`);
  await page.button("Preview").click();
  await formula(page, "\\frac{1}{40}").waitFor();
  await page.portray("typeset");
});
