import sharp from "sharp";
import { expect, test } from "vitest";
import { plainImage } from "../../../test/support/client.js";
import { readQuestionsIn } from "../reading/index.js";
import { outcomeOf } from "./outcome.js";
import {
  equation,
  listed,
  lowered,
  math,
  mathRun,
  option,
  paragraph,
  picture,
  question,
  questionByStyle,
  raised,
  run,
  table,
  wordFile,
} from "./wordFile.js";

test.each([
  [
    "numbers from a style, and a list for each question's options",
    [
      questionByStyle("Satu?"),
      listed(2, 0, "x"),
      listed(2, 0, "y"),
      questionByStyle("Dua?"),
      listed(3, 0, "x"),
      listed(3, 0, "y"),
      paragraph("Kunci jawaban"),
      table([
        ["No", "1", "2"],
        ["Kunci", "B", "A"],
      ]),
    ],
    ["1. Satu? [x|*y]", "2. Dua? [*x|y]"],
  ],
  [
    "a table that only lays them out",
    [
      table([
        ["1", "Satu?", ""],
        ["", "A", "x"],
        ["", "B", "y"],
        ["", "Kunci", "B"],
      ]),
    ],
    ["1. Satu? [x|*y]"],
  ],
  [
    "a table for each question",
    [
      table([
        ["Soal", "Satu?"],
        ["A", "x"],
        ["B", "y"],
        ["Kunci", "B"],
      ]),
      table([
        ["Soal", "Dua?"],
        ["A", "x"],
        ["B", "y"],
        ["Kunci", "A"],
      ]),
    ],
    ["1. Satu? [x|*y]", "2. Dua? [*x|y]"],
  ],
  [
    "a table of keys under its own heading",
    [
      question("Satu?"),
      option("x"),
      option("y"),
      question("Dua?"),
      option("x"),
      option("y"),
      paragraph("KUNCI JAWABAN"),
      table([
        ["No. Soal", "Kunci"],
        ["1", "B"],
        ["2", "A"],
      ]),
    ],
    ["1. Satu? [x|*y]", "2. Dua? [*x|y]"],
  ],
  [
    "a table of data",
    [
      question("Modusnya?"),
      table([
        ["Nilai", "7", "8"],
        ["Siswa", "2", "5"],
      ]),
    ],
    ["1. Modusnya?\n| Nilai | 7 | 8 |\n| Siswa | 2 | 5 | !table"],
  ],
  [
    "raised and lowered text, and the Symbol font",
    [
      question(
        "5 cm",
        raised("2"),
        " H",
        lowered("2"),
        "O 30",
        raised("o"),
        " 2",
        raised("x+1"),
        run("p", '<w:rFonts w:ascii="Symbol"/>'),
      ),
    ],
    ["1. 5 cm² H₂O 30° 2\\({}^{x+1}\\)π"],
  ],
  [
    "tracked changes and hidden text",
    [
      question(
        "Satu",
        `<w:del>${run(" lama")}</w:del>`,
        `<w:ins>${run(" baru")}</w:ins>`,
        run(" rahasia", "<w:vanish/>"),
      ),
    ],
    ["1. Satu baru"],
  ],
  [
    "what cannot come along",
    [
      question("Satu", "<w:r><w:object/></w:r>"),
      question("Dua", "<w:r><w:drawing><wps:wsp/></w:drawing></w:r>"),
      question(equation(math("groupChr", { e: "ab" }))),
    ],
    ["1. Satu !object", "2. Dua !shape", "3. \\(ab\\) !equation"],
  ],
])("reads a Word file with %s", async (_, blocks, expected) => {
  expect(await outcomeOf(wordFile(blocks))).toEqual(expected);
});

test.each([
  ["\\frac{x^{2}}{3}", math("f", { num: math("sSup", { e: "x", sup: "2" }), den: "3" })],
  [
    "\\sqrt[3]{8}+\\sqrt{2}",
    math("rad", { deg: "3", e: "8" }) + mathRun("+") + math("rad", { deg: "", e: "2" }),
  ],
  [
    "U_{n}=a_{1}^{2}",
    math("sSub", { e: "U", sub: "n" }) +
      mathRun("=") +
      math("sSubSup", { e: "a", sub: "1", sup: "2" }),
  ],
  ["\\left(a−b\\right)×50\\%", math("d", { e: "a−b" }) + mathRun("×50%")],
  ["\\sin {30°}", math("func", { fName: "sin", e: "30°" })],
])("a Word equation becomes the formula %s, which can be drawn", async (tex, markup) => {
  const { items } = await readQuestionsIn(wordFile([question(equation(markup))]), "en");
  expect(items).toMatchObject([{ question: { text: `\\(${tex}\\)` }, problems: [] }]);
});

test("pictures go with their question or option, cropped as Word shows them", async () => {
  const blocks = [
    paragraph(picture(0), "SMP UJI COBA"),
    ...[question(picture(0, 'r="50000"')), option(picture(0)), option("y"), paragraph("Kunci: A")],
    ...[question("Dua.", picture(0)), paragraph(picture(0))],
    question(picture(1)),
  ];
  const { items, pictures, skippedPictures } = await readQuestionsIn(
    wordFile(blocks, [await plainImage(80, 30), Buffer.from("an EMF drawing")]),
    "en",
  );
  const sizeOf = async (index) => {
    const { width, height } = await sharp(pictures[index]).metadata();
    return [width, height];
  };
  const [first, second] = items.map((item) => item.question);
  expect(skippedPictures).toBe(1);
  expect(await sizeOf(first.picture)).toEqual([40, 30]);
  expect(await sizeOf(first.optionPictures[0])).toEqual([80, 30]);
  expect(first.optionPictures[1]).toBeNull();
  expect(await sizeOf(second.picture)).toEqual([80, 84]);
  expect(items.map(({ isReady }) => isReady)).toEqual([true, true, false]);
  expect(items[2].problems[0]).toMatch(/^A picture is not/);
});
