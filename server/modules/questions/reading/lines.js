// What one line of a typed exam is, judged by the line alone.
import { partsOf } from "../../../../rules/richText.js";
import { unmarked } from "./marks.js";
import { letterIndex } from "./reading.js";

const NUMBER =
  /^(?:(?:soal|question|nomor|no\.?) ?(?:no\.? ?|nomor )?(\d{1,4})(?: ?[.):]|$)|(\(?)(\d{1,4})(?: ?(\)|\.\)|[.:](?!\d))|\t))\s*/i;
const OPTION = /^(\* ?)?\(?([a-h])(?: ?(?:\.\)|[.)])|\t|: )\s*/i;
const NEXT_OPTION = /(?<=\s)(\*?)\(?([a-h])[.)](?=\s|$)/gi;
const LABELS = {
  key: /^(?:kunci(?: jawaban)?|jawaban(?: yang)?(?: benar)?|jawab|jwb|kj|(?:correct )?answer(?: key)?|ans|key) ?[:=\t]\s*|^(?:kunci(?: jawaban)?|jawaban|answer) (?=[a-h]$)/i,
  points: /^(?:poin|skor|bobot|points?|score) ?[:=\t]\s*(?=[\d.,]+$)/i,
  explanation: /^(?:pembahasan|penjelasan|explanation|feedback) ?[:\t]\s*/i,
  stem: /^(?:soal|pertanyaan|question) ?[:\t]\s*/i,
};
const KEY_HEADING =
  /^(?:(?:[ivx]+|[a-z])\. ?)?(?:kunci jawaban|answer keys?|(?:kunci|jawaban|answers|keys?) ?:?$)/i;
const SECTION =
  /^(?:(?:bagian|part|section) )?(?:(?:[ivx]+|[a-e])[.):]? ?[-–]? ?)?(?:soal )?(?:(pilihan ganda|multiple choice|pg)|uraian|essay|essai|esai|isian(?: singkat)?)(?: questions)? ?(?:[:!.]|\([^)]*\))?$/i;
const INSTRUCTION =
  /^(?:(?:[ivx]+|[a-e])\. ?)?(?:pilihlah|pilih (?:salah|satu|jawaban)|berilah tanda|silanglah|choose the|(jawablah|isilah|kerjakan(?:lah)?|answer the)) .*(?:jawaban|soal|pertanyaan|titik|answer|question)/i;
const RULES_HEADING = /^(?:petunjuk|instructions?|tata tertib)\b/i;
const RANGE =
  /\b(?:soal|pertanyaan|nomor|no|questions?|numbers?)\.? ?(\d{1,3})(?:, ?\d{1,3})* ?(?:[-–—,&]|s\.? ?\/?d\.?|sampai(?: dengan)?|hingga|,? ?dan|to|,? ?and) ?(?:nomor |no\.? ?)?(\d{1,3})/i;
const RANGE_PURPOSE = /\b(?:untuk|for|to answer|berdasarkan|based on)\b/i;
const PASSAGE_CUE =
  /^(?:baca(?:lah)?|perhatikan(?:lah)?|cermati(?:lah)?|simak(?:lah)?|amati(?:lah)?|read|look at)\b.*\b(?:berikut|di ?bawah|ini|following|below|text)\b/i;
const LONGEST_HEADING = 200;

/** "A. 2   B. 4" on one line, or "a. … c. …" in columns, which takes a tab or a wide gap. */
function optionsIn(line, first) {
  const masked = partsOf(line.replaceAll("\\$", "__"))
    .map(({ text, source }) => text ?? "_".repeat(source.length))
    .join("");
  const starts = [{ at: 0, end: first[0].length, star: first[1], letter: first[2] }];
  for (const match of masked.matchAll(NEXT_OPTION)) {
    const [{ length }, star, letter] = match;
    const last = starts.at(-1);
    const step = letter.charCodeAt(0) - last.letter.charCodeAt(0);
    const isApart = /\t| {2}$/.test(line.slice(Math.max(0, match.index - 2), match.index));
    if (match.index >= last.end && step > 0 && step < 8 && (isApart || step === 1))
      starts.push({ at: match.index, end: match.index + length, star, letter, isApart });
  }
  // "A. Moh. B. Yamin" is one option, but three letters in a row are no accident.
  const taken = starts.length === 2 && !starts[1].isApart ? starts.slice(0, 1) : starts;
  return taken.map(({ end, star, letter }, position) => {
    const text = line.slice(end, taken[position + 1]?.at).trim();
    const ticked = /^[^*]+?(?= ?[*✓✔]$)/.exec(text)?.[0];
    return { index: letterIndex(letter), text: ticked ?? text, isKey: Boolean(star || ticked) };
  });
}

function headingOf(line) {
  const words = line.replace(/\s+/g, " ");
  if (KEY_HEADING.test(words)) return { type: "keyHeading" };
  const section = SECTION.exec(words);
  if (section) return { type: "section", isEssay: !section[1] };
  const range = RANGE_PURPOSE.test(words) && RANGE.exec(words);
  if (range) return { type: "cue", from: Number(range[1]), to: Number(range[2]) };
  if (RULES_HEADING.test(words)) return { type: "rules" };
  if (INSTRUCTION.test(words)) return { type: "instruction" };
  return PASSAGE_CUE.test(words) ? { type: "cue" } : undefined;
}

function kindOf(line) {
  const number = NUMBER.exec(line);
  if (number) {
    const [{ length }, worded, opening, plain, closing] = number;
    const style = worded ? "word" : opening + (closing ?? ".");
    return { type: "number", number: Number(worded ?? plain), style, rest: line.slice(length) };
  }
  for (const [type, label] of Object.entries(LABELS)) {
    const rest = line.replace(label, "");
    if (rest !== line && (rest || type !== "key")) return { type, rest };
  }
  const heading = line.length <= LONGEST_HEADING ? headingOf(line) : undefined;
  const option = OPTION.exec(line);
  if (option && !["section", "instruction", "keyHeading"].includes(heading?.type))
    return { type: "options", options: optionsIn(line, option) };
  return heading ?? { type: "text" };
}

/** "1. Berapa? A. 2 B. 3 C. 4" is two lines in one. */
function withOptionsApart(line) {
  const at = NUMBER.test(line) ? line.search(/(?<=\s)a[.)]\s/i) : -1;
  const rest = line.slice(at);
  const hasOptions = at > 0 && optionsIn(rest, OPTION.exec(rest)).length > 1;
  return hasOptions ? [line.slice(0, at).trim(), rest] : [line];
}

/** A paper in Arabic numbers its questions ١، ٢ and letters its options أ، ب، ج، د. */
const withLatinLabels = (line) =>
  line
    .replace(/^[٠-٩]{1,3}(?= ?[.)])/, (digits) =>
      [...digits].map((digit) => digit.charCodeAt(0) - "٠".charCodeAt(0)).join(""),
    )
    .replace(/^(?:[أابجد]|هـ?)(?= ?[.)])/, (letter) => "AABCDE"["أابجده".indexOf(letter[0])]);

/** The filled lines of a text, each with its `type`, and `afterGap` if an empty line came before. */
export function linesOf(text) {
  const lines = [];
  let afterGap = false;
  for (const raw of text.split("\n")) {
    // Word puts direction marks before the numbers of a line that holds Arabic.
    const trimmed = withLatinLabels(raw.replace(/^[\s\u200E\u200F]+/, "").trimEnd());
    for (const line of trimmed ? withOptionsApart(trimmed) : [])
      lines.push({ text: line, afterGap, ...kindOf(line) });
    afterGap = !trimmed;
  }
  return lines;
}

/** A title or a line such as "Kelas: 8", as opposed to a sentence that a student must read. */
export function looksLikeHeading(marked) {
  const { text, pictures } = unmarked(marked);
  if (!text) return !pictures.length;
  if (/^[\w/ ,.]{2,30}\s*:/.test(text)) return text.length < 150;
  return text.length < 80 && !/[.?…]$/.test(text);
}
