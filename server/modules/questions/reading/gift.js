import gift from "gift-pegjs";
import { z } from "zod";
import { partsOf } from "../../../../rules/richText.js";
import { readHtml } from "./html.js";
import { looksLikeHeading } from "./lines.js";
import { otherKind } from "./problems.js";
import { letterAt } from "./reading.js";

/** GIFT has no place for these, so an export writes them in a comment, which other programs ignore. */
export const EXTRAS_PREFIX = "// school-portal ";
const extras = z.object({
  points: z.number(),
  pinnedOptions: z.array(z.int().min(0).max(4)).max(5).default([]),
  modelAnswer: z.string().nullish(),
});

const ANSWERS = /(?<!\\)\{\s*(?:[=~#]|(?:T|F|TRUE|FALSE)\s*[}#])/gi;
const ESSAY = /(?<![\\=])\s\{ *\} *$/gm;
const EMBEDDED_PICTURE = /data\\?:image\/\w+;base64,([\w+/]+)(?:\\?=)*/g;
const OTHER_TYPES = { Matching: "matching", Short: "short", Numerical: "numerical" };
// The parser takes a character at a time, and no question that fits the limits is longer.
const LONGEST_BLOCK = 200_000;

export function isGift(text) {
  const count = (pattern) => text.match(pattern)?.length ?? 0;
  if (/^::.*::/m.test(text) && text.includes("{")) return true;
  const listMarks = count(/^[ \t]*a[.)]/gim);
  const marks = count(ANSWERS) + count(ESSAY);
  return marks > listMarks && (count(ANSWERS) > 0 || marks >= count(/^[ \t]*\d+[.)]/gm));
}

const escaped = (text, signs) =>
  text.replace(/\\.|[^\\]/gs, (unit) => (signs.includes(unit) ? `\\${unit}` : unit));

/** A formula that was typed as plain TeX, and not escaped for GIFT, is escaped here. */
const withFormulasEscaped = (text) =>
  partsOf(text.replaceAll("\\$", "\uE002"))
    .map(({ text: words, source }) => {
      const isPlainTex = source && !/\\[\\{}=:#~]|\{\s*[=~]|\s~/.test(source);
      return isPlainTex ? source.replace(/[\\{}=~#:]/g, "\\$&") : (words ?? source);
    })
    .join("")
    .replaceAll("\uE002", "\\$");

const bracesIn = (text) => [...text.matchAll(/\\.|[{}]/gs)].filter(([unit]) => unit.length === 1);

/** Questions end at an empty line outside their braces, or where the next one plainly starts. */
function blocksOf(text) {
  const blocks = [];
  let block;
  let comment;
  for (const typed of text.split("\n").map((line) => line.trim())) {
    if (typed.startsWith(EXTRAS_PREFIX)) comment = typed.slice(EXTRAS_PREFIX.length);
    if (typed.startsWith("//") || /^\$CATEGORY/i.test(typed)) continue;
    const line = withFormulasEscaped(typed);
    const braces = bracesIn(line).map(([brace]) => brace);
    if (!line) {
      if (block) block.afterGap = true;
      continue;
    }
    const continues = block?.isOpen
      ? !block.afterGap || /^[=~#}]/.test(line)
      : block && !block.isAnswered && (!block.afterGap || line.startsWith("{"));
    const trails = block?.isAnswered && !block.afterGap && !braces.length && /^[a-z]/.test(line);
    if (!continues && !trails) blocks.push((block = { lines: [], comment }));
    block.lines.push(line);
    if (braces.length) block.isOpen = braces.at(-1) === "{";
    block.isAnswered ||= braces.includes("}");
    [block.afterGap, comment] = [false, undefined];
  }
  return blocks;
}

/** Teachers type : and = in the question, and : in answers, without the backslash that GIFT wants. */
function parsed(source) {
  const body = source.replace(/^::.*?(?<!\\)::\s*/s, "");
  const braces = bracesIn(body);
  const opening = braces.findLast(([brace]) => brace === "{")?.index;
  const closing = braces.at(-1)?.index;
  if (!(opening < closing) || source.length > LONGEST_BLOCK) return undefined;
  const [before, after] = [body.slice(0, opening), body.slice(closing + 1)];
  const answers = body.slice(opening, closing + 1);
  const stem = (words) => escaped(words, ":=~#{}");
  const mended = /^\{\s*#(?!###)/.test(answers) ? answers : escaped(answers, ":");
  const truth = mended.replace(/^\{\s*(t|f|true|false)\s*(?=[}#])/i, (word) => word.toUpperCase());
  try {
    return {
      ...gift.parse(stem(before) + truth + stem(after))[0],
      hasMore: before.search(ANSWERS) >= 0,
    };
  } catch {
    return undefined;
  }
}

const wordsOf = ({ format, text }) => (format === "html" ? readHtml(text) : { text });

function answersOf({ type, choices, isTrue, globalFeedback, hasMore }) {
  if (hasMore) return { problems: [otherKind("cloze")] };
  if (type === "TF") return { options: ["Benar", "Salah"], ticks: [isTrue ? "A" : "B"] };
  if (type === "Essay") return { modelAnswer: globalFeedback && wordsOf(globalFeedback).text };
  if (type !== "MC") return { problems: [otherKind(OTHER_TYPES[type])] };
  const isKey = ({ isCorrect, weight }) => (weight === null ? isCorrect : weight > 0);
  return {
    options: choices.map((choice) => wordsOf(choice.text).text),
    ticks: choices.flatMap((choice, index) => (isKey(choice) ? letterAt(index) : [])),
  };
}

function extrasIn(comment) {
  try {
    const { points, ...rest } = extras.parse(JSON.parse(comment));
    return { ...rest, points: String(points) };
  } catch {
    return {};
  }
}

export function readGift(text, reading, shelf) {
  const marked = text.replace(EMBEDDED_PICTURE, (_, base64) =>
    shelf.add({ bytes: Buffer.from(base64, "base64") }),
  );
  for (const { lines, comment, isOpen } of blocksOf(marked)) {
    const source = lines.join("\n");
    if (isOpen === undefined && lines.every(looksLikeHeading)) {
      reading.skipped.push(source);
      continue;
    }
    const draft = reading.start({ number: reading.drafts.length + 1, text: source });
    const question = parsed(source);
    if (question)
      Object.assign(draft, wordsOf(question.stem), answersOf(question), extrasIn(comment));
    else draft.problems.push({ code: isOpen === undefined ? "takenAsEssay" : "unreadableGift" });
  }
}
