import { EXAM_LIMITS } from "../../../../rules/examLimits.js";
import { refuse } from "./problems.js";

/**
 * What every reader fills. A draft is a question as found, with marks still in its texts and its
 * `keys` as written. `skipped` is the text that belongs to no question, and `problems` likewise.
 */
export function newReading() {
  const drafts = [];
  return {
    drafts,
    skipped: [],
    problems: [],
    start(fields) {
      // Templates come with many numbered blanks, which are dropped before the exact count.
      if (drafts.length > EXAM_LIMITS.questions * 10) throw refuse.tooManyQuestions();
      const blank = { text: "", options: [], keys: [], problems: [], pinnedOptions: [] };
      drafts.push({ ...blank, ...fields });
      return drafts.at(-1);
    },
  };
}

export const letterIndex = (letter) => letter.toUpperCase().charCodeAt(0) - "A".charCodeAt(0);

export const letterAt = (index) => String.fromCharCode("A".charCodeAt(0) + index);

/** A column's or a kind's name without its case, spaces and signs. */
export const bareName = (name) => name.toLowerCase().replace(/[^a-z\d]/g, "");

export function setOption(draft, index, text) {
  if (draft.options[index] && text) {
    draft.problems.push({ code: "repeatedOption", letter: letterAt(index) });
    draft.options[index] += `\n${letterAt(index)}. ${text}`;
  } else draft.options[index] ||= text;
}
