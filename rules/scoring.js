/**
 * The points for one answer, or null for an essay that is still unmarked.
 * `answer.choiceIndex` counts in the teacher's order, whatever order the student saw.
 */
export function pointsFor(question, answer) {
  if (question.kind === "essay") return answer?.awardedPoints ?? null;
  return answer?.choiceIndex === question.correctIndex ? question.points : 0;
}

/** awarded / possible × 100, rounded half up to one decimal. Works in whole hundredths to stay exact. */
export function percentOf(awarded, possible) {
  const hundredths = Math.round(awarded * 100);
  return Math.floor((hundredths * 20 + possible) / (possible * 2)) / 10;
}

/** `answers` maps a question's id to its answer. There is no score while an essay is unmarked. */
export function scorePaper(questions, answers) {
  let awarded = 0;
  let possible = 0;
  let essays = 0;
  let unmarkedEssays = 0;
  for (const question of questions) {
    if (question.voided) continue;
    const points = pointsFor(question, answers.get(question.id));
    possible += question.points;
    awarded += points ?? 0;
    if (question.kind === "essay") essays += 1;
    if (points === null) unmarkedEssays += 1;
  }
  const score = unmarkedEssays || !possible ? null : percentOf(awarded, possible);
  return { score, essays, unmarkedEssays };
}

/** A finished attempt is graded once its last essay is marked or, with no essays, once published. */
export function finishedState({ essays, unmarkedEssays }, isPublished) {
  const isGraded = essays ? unmarkedEssays === 0 : isPublished;
  return isGraded ? "graded" : "submitted";
}

export const isAnswered = (answer) => answer?.choiceIndex != null || Boolean(answer?.text?.trim());
