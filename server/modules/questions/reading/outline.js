// Decides where each question of a list starts and ends, and which lines lie between questions.
import { looksLikeHeading } from "./lines.js";

const ANSWER_TYPES = ["options", "key", "points", "explanation"];
// No question has this many statements or lines of answers, and the bounds keep reading linear.
const LOOK_AHEAD = 60;
const LOOK_BACK = 100;

/** Follows the numbers that count on from a line, and tells what comes after them. */
function afterRun(lines, start) {
  let expected = lines[start].number + 1;
  let hasOptions = false;
  for (const { type, number } of lines.slice(start + 1, start + LOOK_AHEAD)) {
    if (type === "number" && (hasOptions || number !== expected)) return { number, hasOptions };
    if (type === "number") expected += 1;
    hasOptions ||= type === "options";
  }
  return { hasOptions };
}

/** Whether a number belongs to a list within a question, a passage or the exam's rules. */
function isInnerNumber(lines, index, { open, last, between, inner }) {
  const { number, style } = lines[index];
  const nextQuestion =
    between.slice(-LOOK_BACK).findLast(({ from }) => from)?.from ?? (last?.number ?? 0) + 1;
  const countsOn = inner?.number === number - 1 && inner.style === style;
  if (!countsOn && number !== 1) return false;
  const after = afterRun(lines, index);
  if (number === nextQuestion) {
    const endsWithOptions = after.number === undefined && after.hasOptions;
    if (open) return after.number === nextQuestion || endsWithOptions;
    return between.length > 0 && after.number === nextQuestion && !after.hasOptions;
  }
  if (open) return countsOn || !open.answers.length || open.answers.at(-1).type === "explanation";
  return countsOn || (between.length > 0 && !after.hasOptions && after.number === nextQuestion);
}

/** Whether a plain line among the answers continues them, since a later option or the key follows. */
function isAmongAnswers(lines, index, question) {
  const next = lines.slice(index + 1, index + LOOK_AHEAD).find(({ type }) => type !== "text");
  const hasKey = question.answers.some(({ type }) => type === "key");
  return !hasKey && (next?.type === "key" || next?.options?.[0].index > 0);
}

const startsOptions = (line) => line?.options?.[0].index === 0;

/** In an unnumbered list, the text since the last question is the next one's, less any title. */
function splitStem(between, isFirst) {
  const lastParagraph = between.findLastIndex(({ afterGap }) => afterGap);
  const isTitle = (line, index) =>
    line.isHeading || (isFirst && index < lastParagraph && looksLikeHeading(line.text));
  const start = between.findLastIndex(isTitle) + 1;
  return { before: between.slice(0, start), stem: between.slice(start) };
}

function endsQuestion(line, index, lines, { open }) {
  if (line.type === "section" || line.from) return true;
  if (!open.answers.length) return line.type === "instruction" && lines[index + 1]?.number === 1;
  if (["cue", "instruction", "rules"].includes(line.type)) return true;
  if (isAmongAnswers(lines, index, open)) return false;
  const lastAnswer = open.answers.findLast(({ type }) => ANSWER_TYPES.includes(type));
  if (lastAnswer.options?.at(-1).text === "" && open.answers.at(-1) === lastAnswer) return false;
  const next = lines.slice(index + 1, index + LOOK_AHEAD).find(({ type }) => type !== "text");
  const isEssay = !open.answers.some(({ options }) => options);
  const mayContinue = isEssay || ["options", "explanation"].includes(lastAnswer.type);
  return line.afterGap || startsOptions(next) || !mayContinue;
}

/** `{ questions: [{ before, number?, stem, answers, problems }], rest }`, all of lines. */
export function outlineOf(lines) {
  const questions = [];
  const state = { between: [] };
  let isEssaySection = false;

  function begin(fields) {
    const question = { before: state.between, answers: [], problems: [], ...fields };
    questions.push(question);
    Object.assign(state, { open: question, last: question, between: [], inner: undefined });
  }

  function placeText(line, index) {
    if (state.open && endsQuestion(line, index, lines, state)) state.open = undefined;
    const { open, between } = state;
    if (!open) {
      const isRule = line.type === "number" && between.at(-1)?.isHeading;
      const isHeading = isRule || ["section", "instruction", "rules"].includes(line.type);
      between.push({ ...line, isHeading });
    } else if (!open.answers.length) open.stem.push(line);
    else open.answers.push({ ...line, isTrailing: !isAmongAnswers(lines, index, open) });
  }

  function placeAnswer(line) {
    if (startsOptions(line) && !state.open) begin(splitStem(state.between, !questions.length));
    if (state.open) state.open.answers.push(line);
    else state.between.push(line);
  }

  lines.forEach((line, index) => {
    if (state.open?.answers.length > LOOK_BACK) state.open = undefined;
    if (line.type === "section") isEssaySection = line.isEssay;
    const stem = line.rest ? [{ text: line.rest }] : [];
    if (line.type === "number" && isInnerNumber(lines, index, state)) {
      state.inner = line;
      placeText(line, index);
    } else if (line.type === "number") begin({ number: line.number, stem });
    else if (line.type === "stem" && state.open?.stem.length === 0) state.open.stem = stem;
    else if (line.type === "stem") begin({ stem });
    // Under an essay heading, a. and b. are the parts of the question.
    else if (line.type === "options" && isEssaySection) placeText(line, index);
    else if (ANSWER_TYPES.includes(line.type)) placeAnswer(line);
    else if (line.type !== "keyHeading") placeText(line, index);
  });

  const isUnnumbered = questions.length > 0 && questions.every(({ number }) => !number);
  if (isUnnumbered && state.between.some(({ text }) => !looksLikeHeading(text)))
    begin({ ...splitStem(state.between, false), problems: [{ code: "takenAsEssay" }] });
  return { questions, rest: state.between };
}
