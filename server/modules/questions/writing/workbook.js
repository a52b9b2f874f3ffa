import writeExcelFile from "write-excel-file/node";
import { OPTION_LETTERS } from "../../../../rules/examLimits.js";
import { say } from "../../../../rules/language.js";

const PICTURE_HEIGHT = 110;
const PIXELS_A_CHARACTER = 7;
const KINDS = { choice: ["Pilihan ganda", "Multiple choice"], essay: ["Uraian", "Essay"] };

const COLUMNS = [
  { title: ["No", "No"], width: 5, of: (_, index) => index + 1 },
  {
    title: ["Soal", "Question"],
    width: 50,
    of: ({ text }) => text,
    pictureOf: ({ imageUrl }) => imageUrl,
  },
  ...[...OPTION_LETTERS].map((letter, index) => ({
    title: [letter, letter],
    width: 20,
    of: ({ options }) => options[index],
    pictureOf: ({ optionImageUrls }) => optionImageUrls[index],
  })),
  { title: ["Kunci", "Key"], width: 7, of: ({ correctIndex }) => OPTION_LETTERS[correctIndex] },
  { title: ["Poin", "Points"], width: 7, of: ({ points }) => points },
  {
    title: ["Jenis", "Type"],
    width: 16,
    of: ({ kind }, _, language) => say(KINDS[kind], language),
  },
  { title: ["Bacaan", "Passage"], width: 50, of: ({ passage }) => passage },
  { title: ["Contoh jawaban", "Model answer"], width: 40, of: ({ modelAnswer }) => modelAnswer },
  {
    title: ["Posisi tetap", "Pinned"],
    width: 12,
    of: ({ pinnedOptions }) => pinnedOptions.map((index) => OPTION_LETTERS[index]).join(", "),
  },
];

// XLSX reads _x0041_ as the code of a character.
const asStored = (text) => text.replace(/_(?=x[\da-f]{4}_)/gi, "_x005F_");

// Every empty cell is text too, or Excel would turn a 1/2 typed there into a date.
const cellOf = (value, height) => ({
  ...(typeof value === "number"
    ? { value, type: Number }
    : { value: asStored(value ?? ""), type: String, format: "@" }),
  wrap: true,
  alignVertical: "top",
  height,
});

function imagesOf(question, index, pictures) {
  return COLUMNS.flatMap(({ pictureOf, width: characters }, column) => {
    const picture = pictures.get(pictureOf?.(question));
    if (!picture) return [];
    const { bytes, width, height } = picture;
    const scale = Math.min(1, PICTURE_HEIGHT / height, (characters * PIXELS_A_CHARACTER) / width);
    return {
      content: Buffer.from(bytes),
      contentType: "image/jpeg",
      width: Math.ceil(width * scale),
      height: Math.ceil(height * scale),
      dpi: 96,
      anchor: { row: index + 2, column: column + 1 },
      offsetY: 40,
    };
  });
}

/** An XLSX file in the columns that the import reads. `pictures` maps a URL to `{ bytes, width, height }`. */
export function workbookOf(questions, pictures, language, blankRows = 0) {
  const images = questions.map((question, index) => imagesOf(question, index, pictures));
  const rows = questions.map((question, index) =>
    COLUMNS.map(({ of }) =>
      cellOf(of(question, index, language), images[index].length ? PICTURE_HEIGHT + 10 : undefined),
    ),
  );
  const blanks = Array.from({ length: blankRows }, (_, index) =>
    COLUMNS.map((_column, at) => cellOf(at ? "" : questions.length + index + 1)),
  );
  const heading = COLUMNS.map(({ title }) => ({ value: say(title, language), fontWeight: "bold" }));
  return writeExcelFile([heading, ...rows, ...blanks], {
    columns: COLUMNS.map(({ width }) => ({ width })),
    stickyRowsCount: 1,
    images: images.flat(),
  }).toBuffer();
}
