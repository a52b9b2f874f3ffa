import { unmarked } from "./marks.js";

const ENTRY = /(?<![\w,])(\d{1,3}) ?[.):=-]?\s*([a-h])(?![a-z\d])/gi;
const ONLY_ENTRIES = /^(?:\d{1,3} ?[.):=-]?\s*[a-h](?![a-z\d])[\s.,;|]*)+$/i;

/** Whether a line holds nothing but keys, as "1. B  2. C" does. */
export const isKeyLine = ({ text }) => text.length < 5000 && ONLY_ENTRIES.test(text);

const cellsOf = ({ text }) => text.split(/\s+/).filter((cell) => !/^[a-z]{2,}/i.test(cell));

/** A row of numbers over a row of letters. */
function entriesAcross(numberLine, letterLine) {
  const [numbers, letters] = [numberLine, letterLine ?? { text: "" }].map(cellsOf);
  const isTable =
    numbers.length > 1 &&
    numbers.length === letters.length &&
    numbers.every((cell) => /^\d+\.?$/.test(cell)) &&
    letters.every((cell) => /^[a-h]\.?$/i.test(cell));
  return isTable && numbers.map((number, index) => [parseInt(number), letters[index]]);
}

function entriesIn(lines, skipped) {
  const entries = [];
  let worded;
  for (let index = 0; index < lines.length; index += 1) {
    const line = lines[index];
    const across = entriesAcross(line, lines[index + 1]);
    if (across || isKeyLine(line)) {
      const along = [...line.text.matchAll(ENTRY)].map(([, number, key]) => [Number(number), key]);
      entries.push(...(across || along));
      worded = undefined;
      if (across) index += 1;
    } else if (line.type === "number") {
      worded = [line.number, line.rest];
      entries.push(worded);
    } else if (worded && !line.afterGap && ["text", "options", "key"].includes(line.type)) {
      worded[1] = `${worded[1]}\n${line.rest ?? line.text}`.trim();
    } else skipped.push(line.text);
  }
  return entries;
}

/** Gives each entry of a list of keys to its question. Where numbering restarts, they go in order. */
export function applyClosingKeys(lines, reading) {
  const waiting = new Map();
  for (const draft of reading.drafts.filter(({ isListed }) => !isListed))
    waiting.set(draft.number, [...(waiting.get(draft.number) ?? []), draft]);
  for (const [number, key] of entriesIn(lines, reading.skipped)) {
    const draft = waiting.get(number)?.shift();
    if (draft) Object.assign(draft, { isListed: true, keys: [...draft.keys, key] });
    else reading.problems.push({ code: "strayKey", number, key: unmarked(key).text.slice(0, 300) });
  }
}
