import { unzipSync, zipSync } from "fflate";
import sharp from "sharp";
import { expect, test } from "vitest";
import writeExcelFile from "write-excel-file/node";
import { plainImage } from "../../../test/support/client.js";
import { readQuestionsIn } from "../reading/index.js";
import { outcomeOf, read } from "./outcome.js";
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

const TABLES = [
  [
    "English names in any order",
    [
      ["Answer", "Option B", "Option A", "Question"],
      ["b", "y", "x", "Satu?"],
    ],
    ["1. Satu? [x|*y]"],
  ],
  [
    "a title and a blank No column",
    [
      ["Bank soal"],
      ["NO.", "Pertanyaan", "a", "b", "Kunci Jawaban"],
      ["", "Satu?", "x", "y", "A"],
      ["", "Dua.", "", "", "Begitu"],
    ],
    ["1. Satu? [*x|y]", "2. Dua. => Begitu"],
  ],
  [
    "a heading of two rows",
    [
      ["No", "Soal", "Pilihan", "", "Kunci"],
      ["", "", "A", "B", ""],
      ["1", "Satu?", "A. x", "B. y", "y"],
    ],
    ["1. Satu? [x|*y]"],
  ],
  [
    "options by position",
    [
      ["Question Text", "Option 1", "Option 2", "Correct Answer"],
      ["Satu?", "2", "1", "2"],
    ],
    ["1. Satu? [2|*1]"],
  ],
  [
    "one row an option",
    [
      ["No", "Soal", "Opsi", "Jawaban", "Kunci"],
      ["1", "Satu?", "A", "x", ""],
      ["", "", "B", "y", "√"],
      ["2", "Dua?", "A", "x", "B"],
      ["2", "Dua?", "B", "y", ""],
    ],
    ["1. Satu? [x|*y]", "2. Dua? [x|*y]"],
  ],
  [
    "options typed in one cell",
    [
      ["No", "Soal", "Kunci"],
      ["1", "Satu?\nA. x\nB. y", "B"],
    ],
    ["1. Satu? [x|*y]"],
  ],
  [
    "no heading",
    [
      ["1", "Satu?", "x", "y", "B"],
      ["2", "Dua?", "x", "y", "A"],
    ],
    ["1. Satu? [x|*y]", "2. Dua? [*x|y]"],
  ],
  [
    "other kinds and a named picture",
    [
      ["Soal", "A", "B", "Kunci", "Jenis", "Gambar"],
      ["Satu?", "x", "y", "", "Menjodohkan", ""],
      ["Dua?", "x", "y", "A", "PG", "peta.png"],
    ],
    ["1. Satu? [x|y] !otherKind", "2. Dua? [*x|y] !picture"],
  ],
];

const quoted = (cell) => (cell.includes("\n") ? `"${cell}"` : cell);
const SAVERS = {
  XLSX: (rows) => writeExcelFile(rows).toBuffer(),
  Word: (rows) => wordFile([table(rows)]),
  CSV: (rows) => rows.map((cells) => cells.map(quoted).join(";")).join("\r\n"),
  "pasted cells": (rows) => rows.map((cells) => cells.map(quoted).join("\t")).join("\n"),
};

test.each(
  TABLES.flatMap(([what, ...rest]) => Object.keys(SAVERS).map((format) => [what, format, ...rest])),
)("reads a table with %s, from %s", async (_, format, rows, expected) =>
  expect(await outcomeOf(await SAVERS[format](rows))).toEqual(expected),
);

test("a spreadsheet's cells read as Excel shows them", async () => {
  const cells = [
    { value: 0.5, format: "0%" },
    { value: 0.75, format: "# ?/?" },
    { value: 8 / 24, format: "hh:mm" },
    { value: new Date("2031-01-02"), format: "d-mmm" },
  ];
  const parts = unzipSync(
    await writeExcelFile([
      ["Soal", "A", "B", "C", "D", "Kunci"],
      ["LUAS", ...cells, "A"],
    ]).toBuffer(),
  );
  const raisedTwo = '<r><t>5 cm</t></r><r><rPr><vertAlign val="superscript"/></rPr><t>2</t></r>';
  parts["xl/sharedStrings.xml"] = Buffer.from(
    String(Buffer.from(parts["xl/sharedStrings.xml"])).replace(/<t[^>]*>LUAS<\/t>/, raisedTwo),
  );
  expect(await outcomeOf(zipSync(parts))).toEqual(["1. 5 cm² [*50%|3/4|08:00|2-Jan] !excelDate"]);
});

test("every sheet of questions is read, and any other is named", async () => {
  const sheet = (name, text) => ({
    sheet: name,
    data: [
      ["Soal", "Poin"],
      [text, 3],
    ],
  });
  const guide = { sheet: "Petunjuk", data: [["1. Isi kolom Soal."]] };
  const { items, skipped } = await read(
    await writeExcelFile([guide, sheet("Bab 1", "Satu."), sheet("Bab 2", "Dua.")]).toBuffer(),
  );
  expect(items).toMatchObject([
    { question: { text: "Satu.", points: 3 } },
    { question: { text: "Dua." } },
  ]);
  expect(skipped).toEqual(["Petunjuk"]);
});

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
