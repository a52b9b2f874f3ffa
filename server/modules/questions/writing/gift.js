import { EXTRAS_PREFIX } from "../reading/gift.js";

// What plain GIFT would change or misread: line ends, runs of spaces, arrows, weights and formats.
const NEEDS_HTML = /\n|\s\s|\t|->|&&|^[%[]|^\/\//;

const escaped = (text) => text.replace(/[\\:#={}~]/g, "\\$&");

const asHtml = (text) =>
  text
    .replace(
      /[&<>\t]|(?<=\s) /g,
      (sign) => ({ "&": "&amp;", "<": "&lt;", ">": "&gt;" })[sign] ?? `&#${sign.charCodeAt(0)};`,
    )
    .replaceAll("\n", "<br>");

function questionAsGift(question, index, pictures) {
  const { kind, text, passage, options, imageUrl, optionImageUrls, correctIndex } = question;
  const { points, pinnedOptions, modelAnswer } = question;
  const isHtml =
    Boolean(passage || imageUrl || optionImageUrls.length) ||
    [text, ...options].some((words) => NEEDS_HTML.test(words));
  const image = (url) =>
    url
      ? `<img src="data:image/jpeg;base64,${Buffer.from(pictures.get(url).bytes).toString("base64")}">`
      : "";
  const written = (words, url, before = "") =>
    isHtml ? `[html]${escaped(before + asHtml(words) + image(url))}` : escaped(words);
  const answers = options.map(
    (option, at) => `\n  ${at === correctIndex ? "=" : "~"}${written(option, optionImageUrls[at])}`,
  );
  const stem = written(
    text,
    imageUrl,
    passage ? `<blockquote>${asHtml(passage)}</blockquote>` : "",
  );
  return [
    EXTRAS_PREFIX + JSON.stringify({ points, pinnedOptions, modelAnswer }),
    `::${index + 1}::${stem} {${kind === "essay" ? "" : `${answers.join("")}\n`}}\n`,
  ].join("\n");
}

/** Moodle's GIFT format, with pictures embedded. */
export const giftOf = (questions, pictures) =>
  Buffer.from(
    questions.map((question, index) => questionAsGift(question, index, pictures)).join("\n"),
  );
