import fc from "fast-check";
import { expect, test } from "vitest";
import { Refusal } from "../../../platform/refusals.js";
import { outcomeOf, read } from "./outcome.js";

test.each([
  [
    "Arabic numbers and letters",
    "١. مَا هٰذَا؟\nأ. قَلَمٌ\nب. كِتَابٌ\nKunci: Ｂ",
    ["1. مَا هٰذَا؟ [قَلَمٌ|*كِتَابٌ]"],
  ],
  [
    "keys inline, in any wording",
    "1. Satu?\nA. x\nB. y\nJawaban: b\n2) Dua?\n(a) x\n(b) y\nkunci jawaban = A. x",
    ["1. Satu? [x|*y]", "2. Dua? [*x|y]"],
  ],
  [
    "a starred key",
    "1. Satu?\n*a. x\nb. y\n2. Dua?\na. x\nb. y *",
    ["1. Satu? [*x|y]", "2. Dua? [x|*y]"],
  ],
  ["no space after the marks", "1.Satu?\na.x\nb.y\nKunci:B", ["1. Satu? [x|*y]"]],
  [
    "options in two columns",
    "1.\tSatu?\na. p\t\tc. r\nb. q\t\td. s\nKunci: C",
    ["1. Satu? [p|q|*r|s]"],
  ],
  ["all on one line", "1. Satu? A. 2 B. 4 C. 6\nKunci: C", ["1. Satu? [2|4|*6]"]],
  [
    "initials within an option",
    "1. Siapa?\nA. Ir. B. Habibie\nB. R. A. Kartini\nKunci: B",
    ["1. Siapa? [Ir. B. Habibie|*R. A. Kartini]"],
  ],
  [
    "wrapped lines",
    "1. Satu\n1.500 rupiah?\nA. x\nlanjut\nB. y\nlanjut\n2. Dua.\nKUNCI\n1 A",
    ["1. Satu\n1.500 rupiah? [*x\nlanjut|y\nlanjut]", "2. Dua."],
  ],
  [
    "numbered statements",
    "1. Lihat:\n1. p\n2. q\nYang benar?\nA. 1\nB. 2\nKunci: A\n2. Lihat:\n(1) r\n(2) s\n(3) t\nA. 1\nB. 3\nKunci: B",
    ["1. Lihat:\n1. p\n2. q\nYang benar? [*1|2]", "2. Lihat:\n(1) r\n(2) s\n(3) t [1|*3]"],
  ],
  [
    "an essay with steps, before another question",
    "1. Urutkan:\n1) p\n2) q\n2. Dua?\nA. x\nB. y\nKunci: A",
    ["1. Urutkan:\n1) p\n2) q", "2. Dua? [*x|y]"],
  ],
  [
    "numbered rules above the questions",
    "Nama : ......\nPetunjuk umum\n1. Berdoalah dahulu.\n2. Tulis namamu.\n\n1. Satu?\nA. x\nB. y\nKunci: A",
    ["1. Satu? [*x|y]"],
  ],
  [
    "sections that restart, and essays with parts",
    "A. Pilihan Ganda\n1. Satu?\na. x\nb. y\nB. Uraian\nJawablah pertanyaan berikut!\n1. Hitung:\na. p\nb. q\n2. Dua.\nKunci Jawaban\nA. Pilihan Ganda\n1. B\nB. Uraian\n1. Lima\ndan enam\n2. Tujuh",
    ["1. Satu? [x|*y]", "1. Hitung:\na. p\nb. q => Lima\ndan enam", "2. Dua. => Tujuh"],
  ],
  [
    "a passage between questions",
    "1. Satu.\nThe text is for questions 2 and 3.\nIt rains.\n\nIt pours.\n2. Dua.\n3. Tiga.\n4. Empat.",
    [
      "1. Satu.",
      "2. <It rains.\n\nIt pours.> Dua.",
      "3. <It rains.\n\nIt pours.> Tiga.",
      "4. Empat.",
    ],
  ],
  [
    "a passage with numbered sentences",
    "Bacalah teks berikut untuk soal nomor 1 s.d. 2!\n(1) Hujan.\n(2) Banjir.\n1. Satu?\nA. x\nB. y\nKunci: A\n2. Dua.",
    ["1. <(1) Hujan.\n(2) Banjir.> Satu? [*x|y]", "2. <(1) Hujan.\n(2) Banjir.> Dua."],
  ],
  [
    "prose that nothing announces",
    "1. Satu?\nA. x\nB. y\nKunci: A\n\nHujan turun semalaman.\n2. Dua.",
    ["1. Satu? [*x|y]", "2. <Hujan turun semalaman.> Dua. !takenAsPassage"],
  ],
  [
    "keys along a line",
    "1. Satu?\nA. x\nB. y\n2. Dua?\nA. x\nB. y\nKunci jawaban: 1.B, 2.A",
    ["1. Satu? [x|*y]", "2. Dua? [*x|y]"],
  ],
  [
    "keys with no heading",
    "1. Satu?\nA. x\nB. y\n2. Dua?\nA. x\nB. y\n\n1. B\n2. A",
    ["1. Satu? [x|*y]", "2. Dua? [*x|y]"],
  ],
  ["room for an answer", "1. Satu.\nJawaban:\n2. Dua.\nJawab: ........", ["1. Satu.", "2. Dua."]],
  [
    "Aiken with a title and no gaps",
    "KUIS 1\n\nSatu?\nA. x\nB. y\nANSWER: A\nDua\nbaris?\nA) x\nB) y\nanswer: b",
    ["1. Satu? [*x|y]", "2. Dua\nbaris? [x|*y]"],
  ],
  [
    "Aiken with a key left out",
    "Satu?\nA. x\nB. y\n\nDua?\nA. x\nB. y\nANSWER: B",
    ["1. Satu? [x|y] !noKey", "2. Dua? [x|*y]"],
  ],
  [
    "an empty set, which is not GIFT",
    "1. Himpunan kosong?\nA. { }\nB. {0}\nKunci: A",
    ["1. Himpunan kosong? [*{ }|{0}]"],
  ],
  [
    "markup",
    "1. <script>x</script> &amp;\nA. <b>\nB. =1+1\nKunci: A",
    ["1. <script>x</script> &amp; [*<b>|=1+1]"],
  ],
])("reads a list with %s", async (_, text, expected) => {
  expect(await outcomeOf(text)).toEqual(expected);
});

test.each([
  ["noKey", "1. Satu?\nA. x\nB. y"],
  ["keysDiffer", "1. Satu?\nA. x\nB. y\nKunci: A\nKunci Jawaban\n1. B"],
  ["keyAmbiguous", "1. Satu?\nA. 2\nB. 4\nKunci: 2"],
  ["otherKind", "1. Satu?\nA. x\nB. y\nC. z\nKunci: A, C"],
  ["tooManyOptions", "1. Satu?\nA. 1\nB. 2\nC. 3\nD. 4\nE. 5\nF. 6\nKunci: A"],
  ["emptyOption", "1. Satu?\nA. x\nC. z\nKunci: A"],
  ["repeatedOption", "1. Satu?\nA. x\nB. y\nB. z\nKunci: A"],
  ["tooFewOptions", "1. Satu?\nKunci: A"],
  ["missingNumber", "1. Satu.\n3. Tiga."],
  ["joinedToOption", "1. Satu?\n*A. x\nB. y\nHujan turun.\n2. Dua."],
  ["emphasis", "1. Apa arti kata yang bergaris bawah?"],
  ["lostLetters", "1. Arti ????? ???? adalah"],
  ["tooLong", `1. ${"panjang ".repeat(1300)}`],
])("names the problem %s", async (code, text) => {
  expect((await outcomeOf(text)).join()).toContain(`!${code}`);
});

test.each([
  [
    "true or false, and weights",
    "Bumi bulat.{t}\n\nPilih {~%100%x ~y#salah}",
    ["1. Bumi bulat. [*Benar|Salah]", "2. Pilih [*x|y]"],
  ],
  [
    "a missing word, and no empty lines",
    "$CATEGORY: a\nIbu {=pergi ~pulang} pagi.\nJam 7:00 = pagi? {\n=07:00\n\n~19:00\n}",
    ["1. Ibu _____ pagi. [*pergi|pulang]", "2. Jam 7:00 = pagi? [*07:00|19:00]"],
  ],
  [
    "formulas, escaped or not",
    "$\\frac{1}{2} = x$? {=$\\sqrt{4}$ ~$\\\\frac\\{1\\}\\{3\\}$}",
    ["1. $\\frac{1}{2} = x$? [*$\\sqrt{4}$|$\\frac{1}{3}$]"],
  ],
  [
    "Moodle's HTML",
    "::a::[html]<p>5 cm<sup>2</sup> &lt; x</p><p>Benar?</p>{=<p>ya</p> ~<p>tidak</p>}",
    ["1. 5 cm² < x\nBenar? [*ya|tidak]"],
  ],
  [
    "other kinds, and a broken one",
    "A {=x =y}\n\nB {#3:1}\n\nC {~%50%x ~%50%y ~z}\n\nD {=x ~y\n\nE {=x ~y}",
    [
      "1. A !otherKind",
      "2. B !otherKind",
      "3. C [x|y|z] !otherKind",
      "4. D {=x ~y !unreadableGift",
      "5. E [*x|y]",
    ],
  ],
])("reads GIFT with %s", async (_, text, expected) => {
  expect(await outcomeOf(text)).toEqual(expected);
});

test("what belongs to no question is reported", async () => {
  const { skipped, problems } = await read(
    "UJIAN\n1. Satu?\nA. x\nB. y\n\nSelamat mengerjakan\nKunci\n1. A\n7. B",
  );
  expect(skipped).toEqual(["UJIAN", "Selamat mengerjakan"]);
  expect(problems).toEqual([{ code: "strayKey", number: 7, key: "B" }]);
});

const word = fc.stringMatching(/^z[a-z]{2,7}$/);
const sentence = fc.array(word, { minLength: 1, maxLength: 4 }).map((words) => words.join(" "));

test("a list reads the same however it is marked, spaced and keyed", () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(fc.tuple(sentence, fc.array(sentence, { minLength: 2, maxLength: 5 }), fc.nat()), {
        minLength: 1,
        maxLength: 12,
      }),
      fc.constantFrom(". ", ") ", ".\t", "."),
      fc.constantFrom("ABCDE", "abcde"),
      fc.constantFrom("\n", "\r\n", "\n\n", " \r"),
      fc.boolean(),
      async (questions, mark, letters, lineEnd, keysLast) => {
        const keyOf = ([, options, draw]) => draw % options.length;
        const lines = questions.flatMap((question, index) => [
          `${index + 1}${mark}${question[0]}`,
          ...question[1].map((option, at) => `${letters[at]}${mark}${option}`),
          ...(keysLast ? [] : [`Kunci: ${letters[keyOf(question)]}`]),
        ]);
        const keys = questions.map(
          (question, index) => `${index + 1}${mark}${letters[keyOf(question)]}`,
        );
        const { items } = await read(
          [...lines, ...(keysLast ? ["KUNCI JAWABAN", ...keys] : [])].join(lineEnd),
        );
        expect(items).toMatchObject(
          questions.map((question) => ({
            problems: [],
            question: { text: question[0], options: question[1], correctIndex: keyOf(question) },
          })),
        );
      },
    ),
  ));

const OPENINGS = [
  "",
  "",
  "1. ",
  "2. ",
  "3) ",
  "A. ",
  "B. ",
  "C. ",
  "Kunci: A\n",
  "Kunci Jawaban\n",
  "\n",
  "Uraian\n",
  "Pembahasan: ",
  "Poin: 2\n",
  "Soal: ",
  "Jawaban:\n",
  "Bacalah teks berikut\n",
  "Petunjuk\n",
];

test("no word of any list vanishes without a trace", () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(fc.constantFrom(...OPENINGS), { maxLength: 14 }),
      async (openings) => {
        const lines = openings.map((opening, index) => `${opening}kata${index}z`);
        const reading = JSON.stringify(await read(["1. Soal", ...lines].join("\n")));
        lines.forEach((_, index) => expect(reading).toContain(`kata${index}z`));
      },
    ),
    { numRuns: 500 },
  ));

test("any text is read or refused, and never crashes the reader", () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(
        fc.oneof(
          fc.constantFrom(
            ...OPENINGS,
            "{",
            "}",
            "{=",
            "~",
            "\t",
            ";",
            '"',
            "Soal;A;B;Kunci\n",
            "No;Soal;Opsi;Jawaban;Kunci\n",
            "$",
            "\\",
            "[html]",
            "<sup>",
            "::",
            "\n",
          ),
          fc.string({ maxLength: 3 }),
        ),
        { size: "medium" },
      ),
      (pieces) =>
        read(pieces.join("")).then(
          () => true,
          (error) => {
            if (!(error instanceof Refusal)) throw error;
          },
        ),
    ),
    { numRuns: 1000 },
  ));
