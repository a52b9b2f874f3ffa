import { OPTION_LETTERS } from "../../../../rules/examLimits.js";
import { say } from "../../../../rules/language.js";
import { formulasIn, textsOf } from "../../../../rules/richText.js";
import { inWorker } from "../../../platform/files/index.js";
import { sheetOf } from "../formulas/drawings.js";
import { pictureMaker } from "./pictures.js";
import { FAULTS, WARNINGS } from "./problems.js";

const READER = new URL("file.js", import.meta.url);

async function withPictures({ number, question, problems }, maker) {
  const { pictures, optionPictures, ...words } = question;
  const made = [];
  for (const indexes of [pictures, ...optionPictures]) made.push(await maker.add(indexes));
  const lost = made.flatMap(({ index, isLost }, at) => {
    if (!isLost) return [];
    const isEmpty = index === null && ![words.text, ...words.options][at];
    const emptiness = at
      ? { code: "emptyOption", letter: OPTION_LETTERS[at - 1] }
      : { code: "noText" };
    return [{ code: "picture" }, ...(isEmpty ? [emptiness] : [])];
  });
  const [picture, ...rest] = made.map(({ index }) => index);
  return {
    number,
    question: { ...words, picture, optionPictures: rest },
    problems: [...problems, ...lost],
  };
}

async function withFormulasChecked(items) {
  const formulasOf = ({ question }) => formulasIn(textsOf(question));
  const { drawings } = await sheetOf(items.flatMap(formulasOf));
  const faulty = new Map(drawings.map(({ tex, problem }) => [tex, problem]));
  return items.map((item) => {
    const undrawn = formulasOf(item).filter((tex) => faulty.get(tex));
    const problems = undrawn.map((tex) => ({ code: "formula", tex, why: faulty.get(tex) }));
    return { ...item, problems: [...item.problems, ...problems] };
  });
}

/**
 * Reads a file's questions, and stores nothing. Each item has the file's own `number`, and `isReady`
 * unless the teacher must decide something. A question's pictures are indexes into `pictures`.
 */
export async function readQuestionsIn(bytes, language) {
  const { items, pictures, problems, ...skipped } = await inWorker(
    READER,
    "readQuestionFile",
    bytes,
  );
  const maker = pictureMaker(pictures);
  const pictured = [];
  for (const item of items) pictured.push(await withPictures(item, maker));
  const messagesOf = (found) => [
    ...new Set(
      found.map((values) => say(FAULTS[values.code] ?? WARNINGS[values.code], language, values)),
    ),
  ];
  return {
    ...skipped,
    items: (await withFormulasChecked(pictured)).map((item) => ({
      ...item,
      isReady: !item.problems.some(({ code }) => code in FAULTS),
      problems: messagesOf(item.problems),
    })),
    pictures: maker.made,
    problems: problems.map((problem) => ({
      number: problem.number,
      message: messagesOf([problem])[0],
    })),
  };
}
