import { readQuestionFile } from "../reading/file.js";

export const read = (content) => readQuestionFile(Buffer.from(content));

/** One line a question, such as "2. Berapa? [3|*4] !noKey": the key is starred, and problems follow. */
export const outcomeOf = async (content) =>
  (await read(content)).items.map(({ number, question, problems }) => {
    const { passage, text, options, correctIndex, modelAnswer } = question;
    const starred = options.map((option, index) =>
      index === correctIndex ? `*${option}` : option,
    );
    return [
      `${number}.`,
      passage && `<${passage}>`,
      text,
      options.length && `[${starred.join("|")}]`,
      modelAnswer && `=> ${modelAnswer}`,
      ...problems.map(({ code }) => `!${code}`),
    ]
      .filter(Boolean)
      .join(" ");
  });
