import { saveFile } from "../localFiles";
import { post, readPages } from "./client";
import { fetchBytes, postFile } from "./media";

export const readQuestionFile = (file) => postFile("/question-imports", {}, file);
export const readPastedQuestions = (text) => post("/question-imports", { text });

export const downloadTemplate = async () =>
  saveFile(await fetchBytes("/question-imports/template"), "templat-soal.xlsx");

export const downloadQuestions = async (exam, format) =>
  saveFile(
    await fetchBytes(`/exams/${exam.id}/questions/export`, { format }),
    `${exam.title}.${format}`,
  );

/** They hold keys, so they stay off the device. */
export const earlierQuestionPages = (filters) =>
  readPages("/question-bank", { ...filters, limit: 15 }, { secret: true });
