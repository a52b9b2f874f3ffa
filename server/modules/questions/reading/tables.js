import { problemMark } from "./marks.js";

const NUMBER = /^\d{1,3}[.)]?$/;
const LETTER = /^[a-h][.)]?$/i;
const LABEL = /^(soal|pertanyaan|question|kunci( jawaban)?|kj|jawaban|answer|key)\W*$/i;
const STARTS_OPTION = /^[a-h][.)](\s|$)/im;

const filled = (cells) => cells.filter(Boolean);

/** Tables that only lay out numbers, options or keys, as opposed to data that a question asks about. */
function isLayout(rows) {
  const cells = rows.flatMap(filled);
  const count = (pattern) => cells.filter((cell) => pattern.test(cell)).length;
  const letters = count(LETTER);
  return (
    rows.every((row) => filled(row).length < 2) ||
    count(STARTS_OPTION) > 1 ||
    count(/^\d{1,3}[.)] ?[a-h]$/i) > 1 ||
    (letters > 1 &&
      (count(LABEL) > 0 || count(NUMBER) > 0 || letters * 2 === cells.length) &&
      !isHeadedByLetters(rows)) ||
    rows.every(([first]) => NUMBER.test(first) && /[.)]$/.test(first))
  );
}

/** "Titik | A | B | C" over a row of values is data. */
const isHeadedByLetters = ([first]) =>
  first.filter((cell) => LETTER.test(cell)).length > 1 && !first.some((cell) => NUMBER.test(cell));

/** A table with no heading row of ours, as the lines that someone would have typed in its place. */
export function tableAsLines(rows) {
  if (isLayout(rows)) return rows.map((cells) => filled(cells).join("\t")).join("\n");
  const lines = rows.map((cells) => `| ${cells.join(" | ").replaceAll("\n", " ")} |`);
  return lines.join("\n") + problemMark("table");
}
