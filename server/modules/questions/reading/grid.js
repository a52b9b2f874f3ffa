// Reads a spreadsheet or a Word table, with one row a question or one row an option.
import { headingIn } from "./columns.js";
import { linesOf } from "./lines.js";
import { problemMark, unmarked } from "./marks.js";
import { letterAt, letterIndex, setOption } from "./reading.js";

const TICK = /^(v|x|[√✓✔☑✅ü*]|1|y|ya|yes|benar|true|correct|kunci)$/i;
const NO_TICK = /^(-|0|n|no|tidak|salah|false|)$/i;
const LETTER = /^\(?([a-h])[.)]?$/i;

/** A picture column holds the picture itself, or only the name of a file that did not come. */
const pictureIn = (cell) =>
  unmarked(cell).text ? cell.replace(unmarked(cell).text, problemMark("picture")) : cell;

function fieldsOf(cells, columns) {
  const fields = { lettered: [], options: [], unnamed: [] };
  cells.forEach((cell, at) => {
    const { role, index } = columns[at] ?? {};
    const content = role === "picture" ? pictureIn(cell) : cell;
    if (role === "options") fields.options.push(cell);
    else if (!cell) return;
    else if (!role) fields.unnamed.push({ cell, at });
    else if (index !== undefined) fields.lettered[index] = (fields.lettered[index] ?? "") + content;
    else if (role === "picture") fields.text = (fields.text ?? "") + content;
    else fields[role] = fields[role] ? `${fields[role]}\n${cell}` : cell;
  });
  return fields;
}

/** Options typed as lines of one cell. Gives the text before them. */
function takeTypedOptions(draft, cell) {
  const lines = linesOf(cell);
  const first = lines.findIndex(({ options }) => options?.[0].index === 0);
  const typed = lines.slice(first);
  const options = typed.flatMap((line) => line.options ?? []);
  if (first < 0 || options.length < 2 || !typed.every(({ type }) => /options|key/.test(type)))
    return cell;
  for (const { index, text, isKey } of options) {
    setOption(draft, index, text);
    if (isKey) draft.ticks = [...(draft.ticks ?? []), letterAt(index)];
  }
  draft.keys.push(...typed.flatMap(({ rest }) => rest ?? []));
  return lines
    .slice(0, first)
    .map(({ text }) => text)
    .join("\n");
}

/** An option on a row of its own: its letter perhaps, its text, and a tick if it is the key. */
function takeOptionRow(draft, { options: cells, key = "" }) {
  const letter = cells.length > 1 ? LETTER.exec(cells[0])?.[1] : undefined;
  const content = cells
    .slice(letter ? 1 : 0)
    .filter(Boolean)
    .join("\n");
  if (!takeTypedOptions(draft, content) && content) return key && draft.keys.push(key);
  const typed = letter ? undefined : linesOf(content)[0]?.options;
  const own = typed?.length === 1 && typed[0].index === draft.options.length ? typed[0] : undefined;
  const index = letter ? letterIndex(letter) : draft.options.length;
  if (content || letter)
    setOption(draft, index, own && !content.includes("\n") ? own.text : content);
  if (content && TICK.test(key)) draft.ticks = [...(draft.ticks ?? []), letterAt(index)];
  else if (!NO_TICK.test(key)) draft.keys.push(key);
}

/** "A. Serang" under the heading A would keep its letter when shuffled. */
function withoutOwnLetters(options) {
  const bare = options.map((option, index) =>
    option.replace(new RegExp(`^${letterAt(index)}[.)] +(?=\\S)`, "i"), ""),
  );
  return options.every((option, index) => option !== bare[index]) ? bare : options;
}

function startQuestion(fields, columns, reading) {
  const { text = "", passage, kind, points, modelAnswer, pins = "", lettered } = fields;
  const draft = reading.start({
    number: parseInt(fields.number) || (reading.drafts.at(-1)?.number ?? 0) + 1,
    options: withoutOwnLetters(lettered),
    pinnedOptions: (pins.match(/\b[a-e]\b/gi) ?? []).map(letterIndex),
    countsOptions: columns.some(({ isCounted }) => isCounted),
    ...{ text, passage, kind, points, modelAnswer },
  });
  const hasOptionColumns = columns.some(({ role }) => /^options?$/.test(role));
  if (!hasOptionColumns) draft.text = takeTypedOptions(draft, text);
  return draft;
}

/** Reads rows of cells from their heading on, or by `knownColumns`. Returns the last columns used. */
export function readGrid(rows, reading, knownColumns) {
  let columns = knownColumns;
  let draft;
  const unread = new Set();
  for (let at = 0; at < rows.length; at += 1) {
    const cells = rows[at];
    // A heading may be repeated or changed further down, but a row with a number is a question.
    const isNumbered = columns && cells.some((cell) => /^\d+$/.test(cell));
    const heading = !isNumbered && headingIn(cells, rows[at + 1]);
    const skip = () => reading.skipped.push(cells.filter(Boolean).join(" "));
    if (heading) {
      [columns, draft] = [heading.columns, undefined];
      if (heading.spansTwoRows) at += 1;
      continue;
    }
    const fields = columns && fieldsOf(cells, columns);
    const isLabel = fields && !/^\d*$/.test(fields.number?.replace(/[.)]0*$/, "") ?? "");
    const hasAnswers = fields && (fields.lettered.length || fields.options.some(Boolean));
    if (!fields || (isLabel && !fields.text && !hasAnswers)) {
      skip();
      continue;
    }
    // Without merged cells, a question's number and words are repeated beside each option.
    const continues =
      draft &&
      columns.some(({ role }) => role === "options") &&
      (!fields.text || fields.text === draft.text) &&
      (!fields.number || parseInt(fields.number) === draft.number) &&
      !(fields.text && /^a\W?$/i.test(fields.options[0]) && fields.options.length > 1);
    if (!continues) draft = startQuestion(fields, columns, reading);
    if (fields.options.length) takeOptionRow(draft, fields);
    else if (fields.key) draft.keys.push(fields.key);
    for (const { cell, at: column } of fields.unnamed) {
      if (unmarked(cell).pictures.length) draft.text += cell.replace(unmarked(cell).text, "");
      else if (columns[column]?.title) unread.add(columns[column].title);
      else reading.skipped.push(cell);
    }
  }
  reading.skipped.push(...unread);
  return columns;
}
