import { unzipSync, zipSync } from "fflate";
import { expect, test } from "vitest";
import writeExcelFile from "write-excel-file/node";
import { outcomeOf, read } from "./outcome.js";
import { table, wordFile } from "./wordFile.js";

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
