import fc from "fast-check";
import { afterAll, beforeAll, expect, test } from "vitest";
import { IMPORT_MAX_BYTES } from "../../../../rules/importLimits.js";
import { questionInput } from "../../../../rules/inputs/exams.js";
import { formWith, plainImage } from "../../../test/support/client.js";
import {
  CAPITAL,
  CHOICE,
  ESSAY,
  publishExam,
  sitExam,
  startExam,
} from "../../../test/support/exams.js";
import { openSchool } from "../../../test/support/school.js";
import { giftOf } from "../writing/gift.js";
import { TEMPLATE_QUESTIONS } from "../writing/template.js";
import { workbookOf } from "../writing/workbook.js";
import { read } from "./outcome.js";
import { sumsInWord } from "./wordFile.js";

let school;
beforeAll(async () => {
  school = await openSchool();
});
afterAll(() => school.close());

const upload = (bytes) =>
  school.teacher.send("POST", "/question-imports", formWith({}, bytes, "soal"));
const wordsOf = ({
  kind,
  text,
  passage,
  options,
  correctIndex,
  pinnedOptions,
  modelAnswer,
  points,
}) => ({
  kind,
  text,
  passage,
  options,
  correctIndex,
  pinnedOptions,
  modelAnswer,
  points,
});

test("a preview stores nothing, pictures included", async () => {
  const { body } = await upload(sumsInWord(5, [await plainImage()]));
  expect(body.items.map(({ question }) => question.picture)).toEqual([0, null, null, null, null]);
  expect(body.pictures).toHaveLength(1);
  for (const table of ["media", "questions"])
    expect(await school.db.selectFrom(table).select("id").execute()).toEqual([]);
});

test("pasted text is read, and its problems come in the teacher's language", async () => {
  const text = "7. Berapa $\\frak{1$?\nA. x\nB. y";
  const { body } = await school.teacher.send(
    "POST",
    "/question-imports",
    { text },
    { "accept-language": "id" },
  );
  expect(body.items).toMatchObject([
    {
      number: 7,
      isReady: false,
      problems: ["Kunci jawaban tidak ditemukan", expect.stringMatching(/^Rumus \\frak/)],
    },
  ]);
});

test.each([
  [413, "file_too_large", () => Buffer.alloc(IMPORT_MAX_BYTES + 1, "a")],
  [413, "too_many_questions", () => sumsInWord(501, [])],
  [400, "file_old_format", () => Buffer.from("d0cf11e0a1b11ae1", "hex")],
  [400, "no_question_column", () => Buffer.from("No;Tanya;A;B;Kunci\n1;Satu?;x;y;A")],
  [400, "no_questions", () => Buffer.from("Nama;Kelas\nAyu;8A")],
])("refuses with %i %s", async (status, code, make) => {
  expect(await upload(make())).toMatchObject({ status, body: { code, field: "file" } });
});

test.each(["xlsx", "gift"])(
  "an exam exported as %s imports as the same questions",
  async (format) => {
    const { url } = await school.teacher.upload("question");
    const questions = [
      ...TEMPLATE_QUESTIONS,
      {
        ...CHOICE,
        text: "",
        imageUrl: url,
        options: ["", "=1+1", "a -> b"],
        optionImageUrls: [url],
      },
      { ...CAPITAL, text: "<b>Arti</b> بِسْمِ اللَّهِ {~ #1}:\n\n2.  baris", options: ["007", "50%"] },
    ];
    const exam = await publishExam(school, { questions });
    const { body } = await upload(
      await school.teacher.get(`/exams/${exam.id}/questions/export?format=${format}`),
    );
    expect(body.items.map(({ question }) => wordsOf(question))).toEqual(
      exam.questions.map(wordsOf),
    );
    expect(body.items.flatMap(({ problems }) => problems)).toEqual([]);
    expect(body.items[3].question).toMatchObject({ picture: 0, optionPictures: [1, null, null] });
  },
);

const PIECES = [
  "kata",
  "A. ",
  "1. ",
  " ",
  "\n",
  "{",
  "}",
  "=",
  "~",
  "#",
  ":",
  "\\",
  "\\n",
  "$",
  "$x^{2}$",
  "%",
  "<i>",
  "&amp;",
  '"',
  "->",
  "[html]",
  "//",
  "نِصْفٌ",
  "Soal",
  "Kunci",
  "_x0041_",
];
const words = fc
  .array(fc.constantFrom(...PIECES), { minLength: 1, maxLength: 6 })
  .map((pieces) => pieces.join("").trim())
  .filter(Boolean);
const anyQuestion = fc
  .record({
    text: words,
    passage: fc.option(words),
    modelAnswer: fc.option(words),
    options: fc.oneof(fc.constant([]), fc.array(words, { minLength: 2, maxLength: 5 })),
    points: fc.integer({ min: 1, max: 1000 }),
    draw: fc.nat(),
  })
  .map(({ draw, ...question }) => {
    const { length } = question.options;
    const kind = length
      ? { kind: "choice", correctIndex: draw % length, pinnedOptions: [length - 1] }
      : { kind: "essay" };
    return questionInput.parse({ ...question, ...kind });
  });

test.each([
  ["XLSX", workbookOf],
  ["GIFT", giftOf],
])("any questions survive %s", (_, write) =>
  fc.assert(
    fc.asyncProperty(fc.array(anyQuestion, { minLength: 1, maxLength: 4 }), async (questions) => {
      const { items } = await read(await write(questions, new Map(), "id"));
      expect(items.map(({ question }) => wordsOf(question))).toEqual(questions.map(wordsOf));
    }),
  ),
);

test("the template imports as its examples", async () => {
  const { body } = await upload(await school.teacher.get("/question-imports/template"));
  expect(body.items.map(({ question }) => wordsOf(question))).toEqual(
    TEMPLATE_QUESTIONS.map(wordsOf),
  );
});

test("a teacher finds their own earlier questions, with how hard each proved", async () => {
  const author = await school.add("teacher");
  const classmate = await school.add("student");
  const exam = await publishExam(school, { questions: [CHOICE, CAPITAL, ESSAY] }, author);
  await sitExam(school.student, exam, ["4", "Bandung", "Dengan cahaya."]);
  await sitExam(classmate, exam, ["4", null, null]);
  await startExam(await school.add("student"), exam);
  const find = async (query) =>
    (await author.get(`/question-bank?${new URLSearchParams(query)}`)).items;

  expect(await find({})).toMatchObject([
    { text: CHOICE.text, facility: 1, sitters: 2 },
    { text: CAPITAL.text, facility: 0.5, sitters: 2 },
    { text: ESSAY.text, facility: null, sitters: 0 },
  ]);
  await school.db
    .updateTable("answers")
    .set({ awardedPoints: 2 })
    .where("questionId", "=", exam.questions[2].id)
    .execute();
  expect(await find({ search: "FOTO" })).toMatchObject([{ facility: 0.25, sitters: 1 }]);
  expect(await find({ search: "barat kota", subjectId: school.subject.id })).toMatchObject([
    { text: CAPITAL.text },
  ]);
  expect(await find({ subjectId: school.classA.id })).toEqual([]);
  expect(await find({ exceptExamId: exam.id })).toEqual([]);
  const { nextCursor } = await author.get("/question-bank?limit=2");
  expect(await find({ cursor: nextCursor })).toMatchObject([{ text: ESSAY.text }]);
  expect((await school.otherTeacher.get("/question-bank")).items).toEqual([]);
});

test("a formula comes as outlines alone, or with the reason why not", async () => {
  const formulas = [
    "\\frac{1}{1}",
    "50%+1",
    "50",
    "\\href{x}{y}",
    "\\rule{9999em}{1em}",
    "\\def\\a{\\a}\\a",
    "{".repeat(999),
  ];
  const { outlines, drawings } = await school.teacher.post("/formulas", { formulas });
  const [fraction, percent, fifty] = drawings.map(({ pieces }) =>
    pieces.flatMap(({ shapes }) => shapes),
  );
  expect(fraction.map(([outline]) => outline)).toEqual([0, 0, 1]);
  expect(percent).toHaveLength(fifty.length + 3);
  expect(outlines.join("")).toMatch(/^[A-Z\d .-]+$/);
  expect(drawings.map(({ problem }) => Boolean(problem))).toEqual([
    false,
    false,
    false,
    true,
    true,
    true,
    true,
  ]);
});

test("an attempt carries the drawings of its formulas, and none of the model answer's", async () => {
  const questions = [
    { ...CHOICE, options: ["3", "$2^2$"] },
    { ...ESSAY, modelAnswer: "$x = 9$" },
  ];
  const { formulas } = await startExam(school.student, await publishExam(school, { questions }));
  expect(formulas.drawings).toMatchObject([{ tex: "2^2", pieces: [{}] }]);
  expect((await startExam(school.student, await publishExam(school))).formulas).toBeUndefined();
});
