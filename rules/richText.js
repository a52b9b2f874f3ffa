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

/** Lines of parts. A formula that was typed over several lines stays whole. */
export function linesOf(text) {
  const lines = [[]];
  for (const part of partsOf(text)) {
    const [first, ...rest] = part.text?.split("\n").map((words) => ({ text: words })) ?? [part];
    lines.at(-1).push(first);
    lines.push(...rest.map((start) => [start]));
  }
  return lines;
}

/** Parts as plain words, for a screen reader or for want of a drawing. */
export const spokenOf = (parts) => parts.map(({ text, tex }) => text ?? tex).join("");

export const formulasIn = (texts) => [
  ...new Set(texts.flatMap(partsOf).flatMap(({ tex }) => tex ?? [])),
];

/** All that a student reads of a question. */
export const textsOf = ({ passage, text, options }) => [passage ?? "", text, ...options];

export const ARABIC = "\\u0600-\\u06FF\\u0750-\\u077F\\u08A0-\\u08FF\\uFB50-\\uFDFF\\uFE70-\\uFEFC";
const ARABIC_LETTER = new RegExp(`[${ARABIC}]`);

export const hasArabic = (text) => ARABIC_LETTER.test(text);

/** TeX's letters are smaller than Arimo's at the same size. */
export const FORMULA_SCALE = 1.15;

/** The attributes of the SVG paths that draw one piece of a formula. */
export const pathsOf = ({ shapes }, outlines) =>
  shapes.map(([outline, scaleX, scaleY, x, y]) => ({
    d: outlines[outline],
    transform: `matrix(${scaleX} 0 0 ${scaleY} ${x} ${y})`,
  }));
