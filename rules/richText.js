export const MAX_FORMULA_LENGTH = 1000;
export const FORMULAS_A_REQUEST = 100;

const upToLimit = (character) => `(${character}{1,${MAX_FORMULA_LENGTH}}?)`;

// A lone $ opens only before a non-space, and closes only after one and before a non-digit,
// so that "$5 and $6" stays money. A formula holds no opener, which keeps the search linear.
const FORMULA = new RegExp(
  [
    "\\\\\\$",
    `\\\\\\(${upToLimit("(?:[^\\\\]|\\\\[^(])")}\\\\\\)`,
    `\\\\\\[${upToLimit("(?:[^\\\\]|\\\\[^[])")}\\\\\\]`,
    `\\$\\$${upToLimit("[^$]")}\\$\\$`,
    `\\$(?!\\s)((?:[^$\\n]{0,${MAX_FORMULA_LENGTH - 1}})[^$\\s])\\$(?!\\d)`,
  ].join("|"),
  "g",
);

/** A teacher's text as `{ text }` and `{ tex, source }` parts. \$ is a plain dollar sign. */
export function partsOf(text) {
  const parts = [];
  let plain = "";
  let position = 0;
  for (const match of text.matchAll(FORMULA)) {
    const [source, ...groups] = match;
    const tex = groups.find(Boolean)?.trim();
    plain += text.slice(position, match.index);
    position = match.index + source.length;
    if (tex) {
      parts.push({ text: plain }, { tex, source });
      plain = "";
    } else plain += source === "\\$" ? "$" : source;
  }
  parts.push({ text: plain + text.slice(position) });
  return parts.filter((part) => part.text !== "");
}

export const formulasIn = (texts) => [
  ...new Set(texts.flatMap(partsOf).flatMap(({ tex }) => tex ?? [])),
];

/** All that a student reads of a question. */
export const textsOf = ({ passage, text, options }) => [passage ?? "", text, ...options];

export const ARABIC = "\\u0600-\\u06FF\\u0750-\\u077F\\u08A0-\\u08FF\\uFB50-\\uFDFF\\uFE70-\\uFEFC";
const ARABIC_LETTER = new RegExp(`[${ARABIC}]`);

export const hasArabic = (text) => ARABIC_LETTER.test(text);
