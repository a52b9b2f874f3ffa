import { OPTION_LETTERS } from "../../rules/examLimits.js";

/** Only questions that can be sat as they are are listed. Every other is among the problems. */
function summaryOf({ items, problems }) {
  return {
    questions: items
      .filter(({ isReady }) => isReady)
      .map(({ question: { kind, text, options, correctIndex } }) => ({
        kind,
        text,
        options,
        correctIndex,
      })),
    problems: [
      ...items.flatMap(({ number, problems: own }) => own.map((message) => ({ number, message }))),
      ...problems,
    ],
  };
}

function linesOf({ number, question: { text, picture, options, correctIndex } }) {
  return [
    `${number}. ${text}${picture === null ? "" : " [picture]"}`,
    ...options.map(
      (option, index) =>
        `  ${index === correctIndex ? "*" : " "}${OPTION_LETTERS[index]}. ${option || "[picture]"}`,
    ),
  ];
}

async function checkQuestions(path, { json }) {
  const { readImportFile } = await import("../platform/files/index.js");
  const { readQuestionsIn } = await import("../modules/questions/reading/index.js");
  const reading = await readImportFile(path, (bytes) => readQuestionsIn(bytes, "en"));
  const { questions, problems } = summaryOf(reading);
  if (json) return console.log(JSON.stringify({ questions, problems }, null, 2));
  const lines = [
    ...reading.items.filter(({ isReady }) => isReady).flatMap(linesOf),
    ...reading.skipped.map((text) => `Not part of any question: ${text}`),
    ...problems.map(({ number, message }) => `Question ${number}: ${message}`),
    `Questions ready: ${questions.length}. Problems: ${problems.length}.`,
  ];
  console.log(lines.join("\n"));
}

export function register(program) {
  program
    .command("check-questions")
    .argument("<file>", "a .docx, .xlsx, .csv, .txt or GIFT file")
    .option("--json", "print {questions, problems} as JSON")
    .description("show how a file of questions would be imported, and store nothing")
    .action(checkQuestions);
}
