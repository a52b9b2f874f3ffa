// Reads questions that are typed one under another: numbered lists, and Aiken's unnumbered ones.
import { applyClosingKeys, isKeyLine } from "./closingKeys.js";
import { linesOf, looksLikeHeading } from "./lines.js";
import { outlineOf } from "./outline.js";
import { letterAt, setOption } from "./reading.js";

const joined = (lines) =>
  lines
    .map(({ text, afterGap }, index) => (index && afterGap ? `\n${text}` : text))
    .join("\n")
    .replaceAll("\t", " ");

const appended = (text, lines) => [text, joined(lines)].filter(Boolean).join("\n");

/** Options, keys and points, in whatever order they follow the question's words. */
function fillAnswers(draft, lines, reading) {
  let lastOption;
  let explains = false;
  for (const line of lines) {
    explains ||= line.type === "explanation";
    if (line.type === "key") draft.keys.push(line.rest);
    else if (line.type === "points") draft.points = line.rest;
    else if (explains && !draft.options.length)
      draft.modelAnswer = appended(draft.modelAnswer, [{ text: line.rest ?? line.text }]);
    else if (explains) reading.skipped.push(line.text);
    else if (line.type === "options") {
      for (const { index, text, isKey } of line.options) {
        setOption(draft, index, text);
        if (isKey) draft.ticks = [...(draft.ticks ?? []), letterAt(index)];
        lastOption = index;
      }
    } else if (lastOption !== undefined && (!draft.keys.length || !line.isTrailing)) {
      if (line.isTrailing && draft.options[lastOption] && !/^[a-z\uE000]/.test(line.text))
        draft.problems.push({ code: "joinedToOption" });
      draft.options[lastOption] = appended(draft.options[lastOption], [line]);
    } else if (draft.keys.length && !draft.options.length) {
      draft.keys.push(appended(draft.keys.pop(), [line]));
    } else reading.skipped.push(line.text);
  }
}

/** Text before a question is a passage from its cue on, or if it reads as prose. The rest is skipped. */
function passageIn(lines, reading) {
  const cueAt = lines.findIndex(({ type }) => type === "cue");
  // Above the first question stands a letterhead, with a logo and an address that could pass for prose.
  const endsTitle = ({ text, isHeading }) =>
    isHeading || (!reading.drafts.length && looksLikeHeading(text));
  const afterHeadings = lines.findLastIndex(endsTitle) + 1;
  const proseAt = lines.findIndex(
    ({ text }, index) => index >= afterHeadings && !looksLikeHeading(text),
  );
  const ranged = lines.findLast(({ from }) => from);
  // "The text above is for questions 1 to 3" comes last, and so starts nothing.
  const startsAtCue = cueAt >= 0 && cueAt < lines.length - 1;
  const start = startsAtCue ? cueAt : proseAt;
  // Its numbers would be wrong once the paper is shuffled.
  const isKept = (line, index) => start >= 0 && index >= start && !line.from && !line.isHeading;
  for (const [index, line] of lines.entries())
    if (!isKept(line, index)) reading.skipped.push(line.text);
  const text = joined(lines.filter(isKept));
  return text ? { text, lastNumber: ranged?.to, isGuess: cueAt < 0 } : undefined;
}

/** Where a list of keys starts: at its heading, or where nothing else is left but keys from 1 on. */
function keysStartOf(lines) {
  const firstQuestion = lines.findIndex(({ type }) => ["number", "options"].includes(type));
  const headed = lines.findIndex(
    (line, index) => index > firstQuestion && isKeyHeading(line, lines[index + 1]),
  );
  if (headed >= 0) return headed;
  const bare = lines.findLastIndex((line) => !isKeyLine(line)) + 1;
  return bare > 0 && /^1\D/.test(lines[bare]?.text) ? bare : lines.length;
}

/** A bare "Jawaban:" is also the space that a paper leaves for an essay. */
function isKeyHeading(line, next) {
  if (line.type === "key") return isKeyLine({ text: line.rest }) && /^1\D.*\d/.test(line.rest);
  if (line.type !== "keyHeading" || !next) return false;
  return /kunci|key/i.test(line.text)
    ? !/^[a-h]$/i.test(next.text) && (next.number ?? 1) === 1
    : next.number === 1;
}

function readQuestions(lines, reading) {
  const { questions, rest } = outlineOf(lines);
  let passage;
  let previous = reading.drafts.at(-1)?.number ?? 0;
  for (const { before, number = previous + 1, stem, answers, problems } of questions) {
    const fresh = passageIn(before, reading);
    const continues = number > previous && number <= passage?.lastNumber;
    passage = fresh ?? (continues ? passage : undefined);
    const draft = reading.start({ number, text: joined(stem), passage: passage?.text, problems });
    if (fresh?.isGuess) problems.push({ code: "takenAsPassage" });
    if (previous && number > previous + 1)
      problems.push({ code: "missingNumber", number: previous + 1 });
    fillAnswers(draft, answers, reading);
    previous = number;
  }
  for (const { text } of rest) reading.skipped.push(text);
}

export function readList(text, reading) {
  const lines = linesOf(text);
  const keysStart = keysStartOf(lines);
  const isOnlyKeys = reading.drafts.length > 0 && lines[0]?.type === "keyHeading";
  const [first, ...keyLines] = lines.slice(isOnlyKeys ? 0 : keysStart);
  if (!isOnlyKeys) readQuestions(lines.slice(0, keysStart), reading);
  if (!first) return;
  const opening = first.type === "key" ? [{ text: first.rest }] : [first].filter(isKeyLine);
  applyClosingKeys([...opening, ...keyLines], reading);
}
