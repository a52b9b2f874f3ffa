import { ARABIC, hasArabic } from "./richText.js";

const ARABIC_RUN = new RegExp(`([${ARABIC}](?:[^A-Za-z\\n]*[${ARABIC}])?)`);
const LATIN = /[A-Za-z]/;
const LEFT_TO_RIGHT_MARK = "\u200E";
const RIGHT_TO_LEFT_MARK = "\u200F";

/** Text as `{ text, isArabic }` runs. An Arabic run takes in the spaces and signs between its words. */
export const runsOf = (text) =>
  text
    .split(ARABIC_RUN)
    .map((run, index) => ({ text: run, isArabic: index % 2 === 1 }))
    .filter((run) => run.text);

/**
 * A line reads from the right only if it has no Latin word, or begins and ends in Arabic. So an
 * Indonesian question about a verse reads from the left, even when the verse comes first.
 */
export function isRightToLeft(line) {
  const worded = runsOf(line).filter(({ text, isArabic }) => isArabic || LATIN.test(text));
  return hasArabic(line) && worded[0].isArabic && worded.at(-1).isArabic && isMostlyArabic(line);
}

function isMostlyArabic(line) {
  const words = line.split(/\s+/);
  return words.filter(hasArabic).length > words.filter((word) => LATIN.test(word)).length;
}

/**
 * A line's runs, with the invisible marks that make every platform order them alike: each takes a
 * line's direction from its first letter, and would draw a number after Arabic on its left.
 */
export function directedRunsOf(line) {
  const runs = runsOf(line);
  if (isRightToLeft(line)) return [{ text: RIGHT_TO_LEFT_MARK }, ...runs];
  const marked = runs.map((run, index) =>
    index > 0 && /^[^A-Za-z\d]*\d/.test(run.text) && !run.isArabic
      ? { text: LEFT_TO_RIGHT_MARK + run.text }
      : run,
  );
  return hasArabic(line.split(LATIN)[0]) ? [{ text: LEFT_TO_RIGHT_MARK }, ...marked] : marked;
}
