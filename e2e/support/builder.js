import { OPTION_LETTERS } from "../../rules/examLimits.js";

/** Fills in the least that the builder needs: a title, the subject and class 8A. */
export async function describeExam(page, title) {
  await page.field("Title").fill(title);
  await page.field("Subject").selectOption("Matematika");
  await page.checkbox("8A").click();
}

export async function addChoiceQuestion(page, text, options, correctLetter) {
  await page.button("Add multiple choice").click();
  await page.field("Question").fill(text);
  for (const [index, option] of options.entries())
    await page.field(`Option ${OPTION_LETTERS[index]}`).fill(option);
  if (correctLetter) await page.radio(`${correctLetter} is correct`).click();
}
