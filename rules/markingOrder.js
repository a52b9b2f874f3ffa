export const isUnmarked = (essay) => essay.points === null;

const essayKey = (attemptId, questionId) => `${attemptId}:${questionId}`;

/**
 * Every essay as `{ key, attempt, seat, question, text, points, comment }`, by "question" or by
 * "student". `unsent` marks stand over the stored ones.
 */
export function essaysInOrder({ questions, attempts }, unsent, { by, classId, hidesNames }) {
  const shown = attempts.filter((attempt) => !classId || attempt.classId === classId);
  // A place in the alphabet would give a name away. Attempt ids are random.
  if (hidesNames) shown.sort((a, b) => (a.id < b.id ? -1 : 1));
  const newer = new Map(unsent.map((mark) => [essayKey(mark.attemptId, mark.questionId), mark]));
  const essays = shown.flatMap((attempt, seat) =>
    questions.map((question, index) => {
      const key = essayKey(attempt.id, question.id);
      const { points, comment } = newer.get(key) ?? attempt.answers[index];
      return { key, attempt, seat, question, text: attempt.answers[index].text, points, comment };
    }),
  );
  return by === "question" ? essays.sort((a, b) => a.question.order - b.question.order) : essays;
}

/** From an unmarked essay, the next unmarked one, wrapping round. From a marked one, simply the next. */
export function nextEssay(essays, current) {
  const place = essays.indexOf(current);
  if (!isUnmarked(current)) return essays[place + 1];
  return essays.slice(place + 1).find(isUnmarked) ?? essays.slice(0, place).find(isUnmarked);
}
