// Finds a table's columns by the names that schools and other exam programs give them.
import { bareName, letterIndex } from "./reading.js";

const NAMES = {
  number: /^(no|nomor|nomer|number|num)(soal|urut)?$/,
  text: /^(isi|teks|butir|naskah|uraian|rumusan)?(soal|pertanyaan)(soal|pertanyaan)?$|^questions?(text)?$/,
  passage: /^(teks)?(bacaan|wacana|stimulus|passage)$/,
  kind: /^(jenis|tipe|bentuk)(soal)?$|^(question)?(type|kind)$/,
  key: /^kunci(jawaban)?$|^(jawaban|opsi|pilihan)(yang)?benar$|^(answer)?key$|^(is)?(correct|benar)(answer|option)?$|^status(jawaban)?$/,
  answer: /^(isi|teks)?(jawaban|jawab|jwb|answers?)$/,
  options: /^(opsi|pilihan|options?|choices?|huruf)(jawaban|ganda)?$/,
  points: /^(poin|skor|bobot|nilai|points?|score|marks?)(soal|nilai)?$/,
  modelAnswer: /^(contohjawaban|modelanswer|rubrik|pedomanpenskoran)$/,
  pins: /^(posisitetap|pinned)$/,
  picture: /^(gambar|image|picture|file)(soal|link|url|\d)?$/,
};
const OPTION =
  /^(?:(?:pil|pilihan|opsi|opt|option|choice|jawaban|jawab|jwb|answer|pilihanjawaban|opsijawaban)([a-h1-8])|([a-h]))$/;
const OPTION_PICTURE = /^(?:gambar|image|file)([a-h])$/;

function roleOf(cell) {
  const name = cell.length > 60 ? "" : bareName(cell.replace(/\(.*\)/s, ""));
  const [, named, bare] = OPTION.exec(name) ?? [];
  const position = named ?? bare;
  const isCounted = /\d/.test(position);
  if (position)
    return { role: "option", index: isCounted ? position - 1 : letterIndex(position), isCounted };
  const pictured = OPTION_PICTURE.exec(name);
  if (pictured) return { role: "picture", index: letterIndex(pictured[1]) };
  return { role: Object.keys(NAMES).find((role) => NAMES[role].test(name)), title: cell };
}

/** "Jawaban" is the key beside columns A to E, but an option's text where each option has a row. */
function settled(columns) {
  const has = (role) => columns.some((column) => column.role === role);
  const answerRole = () => {
    if (has("option")) return has("key") ? "modelAnswer" : "key";
    return has("key") ? "options" : "key";
  };
  return columns.map((column) =>
    column.role === "answer" ? { ...column, role: answerRole() } : column,
  );
}

/**
 * The columns that a heading row names, or undefined if it is none. `spansTwoRows` when the next
 * row holds the letters under a merged "Pilihan".
 */
export function headingIn(cells, nextCells = []) {
  const upper = cells.map(roleOf);
  if (!upper.some(({ role }) => role === "text")) return undefined;
  const lower = nextCells.map(roleOf);
  const textAt = upper.findIndex(({ role }) => role === "text");
  const spansTwoRows =
    !nextCells[textAt] && lower.filter(({ role }) => role === "option").length > 1;
  const width = Math.max(upper.length, spansTwoRows ? lower.length : 0);
  const columns = Array.from({ length: width }, (_, at) =>
    spansTwoRows && lower[at]?.role ? lower[at] : (upper[at] ?? {}),
  );
  // "Soal | B" in a table of labels and values is not a heading.
  const named = columns.filter(({ role }) => role);
  const options = named.filter(({ role }) => role === "option");
  if (named.length < 2 || (named.length === 2 && options.length === 1)) return undefined;
  return { columns: settled(columns), spansTwoRows };
}

/** A heading row but for the question's own column, which is missing or has some other name. */
export function lacksQuestionColumn(cells) {
  const roles = cells.map((cell) => roleOf(cell).role);
  const count = (...wanted) => roles.filter((role) => wanted.includes(role)).length;
  return (
    !count("text") &&
    count("option") > 1 &&
    count("key", "answer") > 0 &&
    !cells.some((cell) => /^\d/.test(cell)) &&
    !/kunci|answer/i.test(cells[0])
  );
}

/** For rows pasted without their heading: a number perhaps, the question, options, then a key letter. */
export function columnsByPosition(rows) {
  const keyAt = (cells) => cells.findLastIndex((cell) => /^[a-e]$/i.test(cell));
  const last = keyAt(rows[0] ?? []);
  const textAt = /^\d*\.?$/.test(rows[0]?.[0]) ? 1 : 0;
  const fitting = rows.filter((cells) => keyAt(cells) === last && cells[textAt]);
  if (last < textAt + 3 || last > textAt + 6 || fitting.length * 2 < rows.length) return undefined;
  const options = Array.from({ length: last - textAt - 1 }, (_, index) => ({
    role: "option",
    index,
  }));
  return [...(textAt ? [{ role: "number" }] : []), { role: "text" }, ...options, { role: "key" }];
}
