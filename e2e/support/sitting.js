/** From the exam's intro to its first question. */
export async function startSitting(page, exam) {
  await page.field("Exam token").fill(exam.accessToken);
  await page.button("Start").click();
  await page.heading(/^Question 1 of/).waitFor();
}

/** Hides or shows the page, as switching to another app does. */
export const setVisibility = (page, state) =>
  page.evaluate((value) => {
    Object.defineProperty(document, "visibilityState", { value, configurable: true });
    document.dispatchEvent(new Event("visibilitychange"));
  }, state);

export async function leaveAndReturn(page) {
  await setVisibility(page, "hidden");
  await setVisibility(page, "visible");
}

export async function secondsLeft(page) {
  const [minutes, seconds] = (await page.getByRole("timer").textContent()).split(":");
  return minutes * 60 + Number(seconds);
}

/** As on an iPhone. A window in full screen cannot be resized for its portraits. */
export const withoutFullScreen = (context) =>
  context.addInitScript(() =>
    Object.defineProperty(document, "fullscreenEnabled", { value: false }),
  );

export const attemptOf = async (school, exam) =>
  (await school.teacher.get(`/exams/${exam.id}/attempts`)).items[0];

/** Every entry of the attempt's timeline, as "cause weight". */
export async function timelineOf(school, exam) {
  const rows = await school.db
    .selectFrom("violations")
    .selectAll()
    .where("attemptId", "=", (await attemptOf(school, exam)).id)
    .orderBy("at")
    .execute();
  return rows.map(({ kind, cause, weight }) => `${cause ?? kind} ${weight}`);
}
