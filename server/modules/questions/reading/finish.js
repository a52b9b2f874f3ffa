// Turns drafts into questions, and names all that is wrong with each.
import { EXAM_LIMITS } from "../../../../rules/examLimits.js";
import { readTypedNumber } from "../../../../rules/typedNumber.js";
import { isLetterKey, keyOf } from "./keys.js";
import { unmarked } from "./marks.js";
import { OTHER_KINDS, otherKind, refuse } from "./problems.js";
import { bareName, letterAt } from "./reading.js";

const { maxOptions, minOptions, questionLength, optionLength, essayLength } = EXAM_LIMITS;
const CHOICE_KINDS = /^(1|pg|pilgan|pilihanganda|(multiple|multi)?choice|mcq?)$/;
const EMPHASIS =
  /(bergaris|digaris) ?bawah|(ber|di|ter)cetak (miring|tebal)|underlined|italici[sz]ed|in (bold|italics)|bold (word|typed)/i;
const LOST_LETTERS = /\uFFFD|\?{3,} \?{2,}/;
const OPTIONS_IN_TEXT = /(^|\s)a\W? .+\sb\W? .+\sc\W? /is;
// These are taken wherever they stand, when a paper is shuffled.
const REFERS_TO_OTHERS =
  /^(semua|seluruh|tidak ada)( jawaban| pilihan| pernyataan)?( di ?atas| yang)? (benar|salah)\.?$|^(all|none) of the above\.?$/i;

function kindProblemOf(draft, hasOptions) {
  const name = bareName(draft.kind ?? "");
  const named = Object.keys(OTHER_KINDS).find((kind) => OTHER_KINDS[kind].words.test(name));
  // The templates of CBT programs number their kinds, and 3 is matching in those that have it.
  const kind = named ?? (name === "3" && hasOptions ? "matching" : undefined);
  return kind && otherKind(kind);
}

function pointsOf({ points: typed }, problems) {
  const points = readTypedNumber(typed ?? "") ?? 1;
  if (Number.isInteger(points) && points >= 1 && points <= EXAM_LIMITS.points) return points;
  problems.push({ code: "points", points: typed.slice(0, 20) });
  return 1;
}

function choiceOf(draft, all, problems) {
  const options = all.slice(0, maxOptions);
  const texts = options.map(({ text }) => text);
  const rest = all.slice(maxOptions).map(({ text }) => text.slice(0, 60));
  if (rest.length) problems.push({ code: "tooManyOptions", rest: rest.slice(0, 5).join("; ") });
  if (options.length < minOptions) problems.push({ code: "tooFewOptions" });
  options.forEach(({ isFilled }, index) => {
    if (!isFilled) problems.push({ code: "emptyOption", letter: letterAt(index) });
  });
  const { index = null, problem } = options.length ? keyOf(draft, texts) : {};
  if (problem) problems.push(problem);
  const pins = texts.flatMap((text, at) => (REFERS_TO_OTHERS.test(text) ? at : []));
  return {
    kind: "choice",
    options: texts,
    optionPictures: options.map(({ pictures }) => pictures),
    correctIndex: index,
    pinnedOptions: [...new Set([...draft.pinnedOptions, ...pins])].filter(
      (at) => at < texts.length,
    ),
  };
}

function finished(draft, skipped) {
  const problems = [...draft.problems];
  function take(marked, limit) {
    const { text, pictures, problems: codes } = unmarked(marked ?? "");
    for (const code of new Set(codes)) problems.push({ code });
    if (text.length > limit) problems.push({ code: "tooLong", limit });
    if (LOST_LETTERS.test(text)) problems.push({ code: "lostLetters" });
    const isFilled = Boolean(text || pictures.length);
    return { text: text.slice(0, limit), pictures, isFilled };
  }
  const [passage, stem] = [draft.passage, draft.text].map((text) => take(text, questionLength));
  const lastOption = draft.options.findLastIndex((option) => option?.trim());
  const options = Array.from(draft.options.slice(0, lastOption + 1), (text) =>
    take(text, optionLength),
  );
  const keys = draft.keys.map((key) => unmarked(key).text).filter((key) => /[^\s._…-]/.test(key));
  if (!stem.isFilled && !options.length && !passage.isFilled && !problems.length) return [];

  const kindProblem = kindProblemOf(draft, options.length > 0);
  const isChoice =
    options.length > 0 || CHOICE_KINDS.test(bareName(draft.kind ?? "")) || keys.some(isLetterKey);
  // Under a letter key, further lines explain it, and a choice question has no place for that.
  if (options.length)
    skipped.push(...keys.flatMap((key) => /^[a-h]\W?\n(.+)/is.exec(key)?.[1] ?? []));
  const answerProblems = [];
  const answers = isChoice
    ? choiceOf({ ...draft, keys }, options, answerProblems)
    : { kind: "essay", options: [], optionPictures: [], correctIndex: null, pinnedOptions: [] };
  problems.push(...(kindProblem ? [kindProblem] : answerProblems));
  const pictures = [...passage.pictures, ...stem.pictures];
  if (!stem.text && !pictures.length) problems.push({ code: "noText" });
  if (EMPHASIS.test(stem.text)) problems.push({ code: "emphasis" });
  if (!isChoice && OPTIONS_IN_TEXT.test(stem.text.slice(0, 400)) && !/\na[.)]/i.test(stem.text))
    problems.push({ code: "optionsInText" });
  const model = [...(options.length ? [] : keys), draft.modelAnswer].filter(Boolean).join("\n");
  const question = {
    ...answers,
    text: stem.text,
    pictures,
    passage: passage.text || null,
    modelAnswer: take(model, essayLength).text || null,
    points: pointsOf(draft, problems),
  };
  return { number: draft.number, question, problems };
}

/** `[{ number, question, problems }]`, without the numbered blanks of a template. */
export function finishDrafts({ drafts, skipped }) {
  const items = drafts.flatMap((draft) => finished(draft, skipped));
  if (items.length > EXAM_LIMITS.questions) throw refuse.tooManyQuestions();
  if (!items.length) throw refuse.noQuestions();
  return items;
}
