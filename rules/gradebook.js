/** The mean of the scores that exist, rounded half up to one decimal. No score is not a zero. */
export function averageOf(scores) {
  const tenths = scores.filter((score) => score != null).map((score) => Math.round(score * 10));
  if (!tenths.length) return null;
  const total = tenths.reduce((sum, value) => sum + value, 0);
  return Math.floor((2 * total + tenths.length) / (2 * tenths.length)) / 10;
}

export const isBelow = (score, passMark) => score != null && passMark != null && score < passMark;

/** What counts for an exam: the best of its own score and its remedials', each `{ score, capped }`. */
export function countedScore(score, retakes, passMark) {
  const counted = retakes
    .filter((retake) => retake.score != null)
    .map((retake) => (retake.capped ? Math.min(retake.score, passMark ?? 100) : retake.score));
  return score == null && !counted.length ? null : Math.max(score ?? 0, ...counted);
}

/** One student's average over `columns`, where a remedial's column is folded into its original's. */
export function studentAverage(columns, scores) {
  const retakes = new Map();
  columns.forEach(({ originalId, capped }, index) => {
    if (!originalId) return;
    retakes.set(originalId, [...(retakes.get(originalId) ?? []), { capped, score: scores[index] }]);
  });
  return averageOf(
    columns.map(({ id, originalId, passMark }, index) =>
      originalId ? null : countedScore(scores[index], retakes.get(id) ?? [], passMark),
    ),
  );
}

export const mayStillSit = ({ status }) => status === "waiting" || status === "running";
