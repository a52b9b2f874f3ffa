import { execFile } from "node:child_process";
import { fileURLToPath } from "node:url";
import { promisify } from "node:util";
import { expect, test } from "vitest";

const pathOf = (name) => fileURLToPath(new URL(name, import.meta.url));
const check = (file, ...flags) =>
  promisify(execFile)(process.execPath, [
    pathOf("../../../../bin/school-portal.js"),
    "check-questions",
    pathOf(file),
    ...flags,
  ]);

const choice = (text, options, correctIndex) => ({ kind: "choice", text, options, correctIndex });
const CAPITAL = choice(
  "Ibu kota Jawa Barat adalah ...",
  ["Serang", "Bandung", "Semarang", "Surabaya"],
  1,
);
const ALGEBRA = choice("Jika 2x = 8, maka x = ...", ["2", "4", "6"], 1);
const ESSAY = {
  kind: "essay",
  text: "Jelaskan proses fotosintesis.",
  options: [],
  correctIndex: null,
};

test.concurrent.each([
  ["questions-numbered.txt", [CAPITAL, ALGEBRA, ESSAY], []],
  ["questions-rows.xlsx", [CAPITAL, ALGEBRA, ESSAY], []],
  ["questions-table.docx", [CAPITAL], []],
  [
    "questions-aiken.txt",
    [CAPITAL],
    [{ number: 2, message: 'The key "D" is not among the options' }],
  ],
  [
    "questions.gift",
    [
      ALGEBRA,
      choice("Sekolah mulai pukul 07:00. Dua jam kemudian pukul ...", ["08:00", "09:00"], 1),
      ESSAY,
    ],
    [{ number: 4, message: expect.stringMatching(/^A matching question is not supported/) }],
  ],
  [
    "questions-autonumbered.docx",
    [
      choice("Arti dari بِسْمِ اللَّهِ adalah ...", ["Dengan nama Allah", "Segala puji"], 0),
      choice("Nilai dari \\(\\frac{1}{2}\\)", ["0,5", "2"], 0),
      choice("", ["Siku-siku", "Sama sisi"], 0),
    ],
    [],
  ],
])("check-questions reads %s", async (file, questions, problems) => {
  const { stdout } = await check(`fixtures/${file}`, "--json");
  expect(JSON.parse(stdout)).toEqual({ questions, problems });
});

test("check-questions fails with one line for a file that it cannot read", async () => {
  await expect(check("fixtures/none.docx")).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringMatching(/^ENOENT.*\n$/),
  });
});
