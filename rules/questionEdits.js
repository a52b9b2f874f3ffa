import { OPTION_LETTERS } from "./examLimits.js";

const DEFAULT_OPTIONS = 4;

/** A new question follows the shape of the last one of its kind, since a paper is usually uniform. */
export function blankQuestion(kind, earlier) {
  const model = earlier.findLast((question) => question.kind === kind);
  return {
    kind,
    text: "",
    imageUrl: null,
    passage: null,
    options: kind === "choice" ? Array(model?.options.length ?? DEFAULT_OPTIONS).fill("") : [],
    optionImageUrls: [],
    pinnedOptions: [],
    correctIndex: null,
    modelAnswer: null,
    points: model?.points ?? 1,
  };
}

/** An essay keeps the options that it had as lines of its text, where they are often its parts. */
export function withKind(question, kind) {
  if (kind === question.kind) return question;
  const parts = question.options.flatMap((option, index) =>
    option ? `${OPTION_LETTERS[index].toLowerCase()}. ${option}` : [],
  );
  const { options, optionImageUrls, pinnedOptions, correctIndex } = blankQuestion(kind, []);
  const text = [question.text, ...parts].join("\n");
  return { ...question, kind, text, options, optionImageUrls, pinnedOptions, correctIndex };
}

/** The key, the pins and the images stay with the options that they belonged to. */
export function withoutOption(question, removed) {
  const isKept = (_, index) => index !== removed;
  const shifted = (index) => (index > removed ? index - 1 : index);
  return {
    ...question,
    options: question.options.filter(isKept),
    optionImageUrls: question.optionImageUrls.filter(isKept),
    pinnedOptions: question.pinnedOptions.filter((index) => index !== removed).map(shifted),
    correctIndex: question.correctIndex === removed ? null : shifted(question.correctIndex),
  };
}

export const withOptionImage = (question, changed, url) => ({
  ...question,
  optionImageUrls: question.options.map((_, index) =>
    index === changed ? url : (question.optionImageUrls[index] ?? null),
  ),
});

export const replacedAt = (items, changed, item) =>
  items.map((old, index) => (index === changed ? item : old));

export function moved(items, from, to) {
  const result = [...items];
  result.splice(to, 0, ...result.splice(from, 1));
  return result;
}
