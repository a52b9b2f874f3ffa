import { gapsIn, questionInput } from "./exams.js";

/** One question that students could sit. */
export const finishedQuestion = questionInput.superRefine((question, context) => {
  for (const gap of gapsIn(question)) context.addIssue({ code: "custom", ...gap });
});
