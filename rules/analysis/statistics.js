export const sum = (values) => values.reduce((total, value) => total + value, 0);

export const mean = (values) => (values.length ? sum(values) / values.length : null);

export function median(values) {
  const sorted = [...values].sort((a, b) => a - b);
  const middle = (sorted.length - 1) / 2;
  return sorted.length ? (sorted[Math.floor(middle)] + sorted[Math.ceil(middle)]) / 2 : null;
}

// Marks are hundredths, so a spread this small is rounding error in values that are all alike.
const NO_SPREAD = 1e-12;

function covariance(xs, ys) {
  const [meanX, meanY] = [mean(xs), mean(ys)];
  let products = 0;
  for (let at = 0; at < xs.length; at += 1) products += (xs[at] - meanX) * (ys[at] - meanY);
  return products / (xs.length - 1);
}

/** The sample variance, over n − 1. */
export const variance = (values) => (values.length > 1 ? covariance(values, values) : 0);

/** Pearson's r, or null if either side does not vary. */
export function correlation(xs, ys) {
  const [varianceX, varianceY] = [variance(xs), variance(ys)];
  if (Math.min(varianceX, varianceY) < NO_SPREAD) return null;
  return covariance(xs, ys) / Math.sqrt(varianceX * varianceY);
}

/** Cronbach's alpha, which for right-or-wrong questions is KR-20. Each column is one question's points. */
export function cronbachAlpha(columns, totals) {
  const count = columns.length;
  if (count < 2 || variance(totals) < NO_SPREAD) return null;
  return (count / (count - 1)) * (1 - sum(columns.map(variance)) / variance(totals));
}

/**
 * Each value's weight in the highest `share` of them; the weights add up to 1. Values tied at the
 * boundary split what is left, so that no figure depends on the order of the class list.
 */
export function topWeights(values, share) {
  const size = Math.max(1, Math.round(values.length * share));
  const boundary = [...values].sort((a, b) => b - a)[size - 1];
  const above = values.filter((value) => value > boundary).length;
  const tied = values.filter((value) => value === boundary).length;
  const weightOf = (value) =>
    value === boundary ? (size - above) / tied : Number(value > boundary);
  return values.map((value) => weightOf(value) / size);
}

export const weightedSum = (values, weights) =>
  values.reduce((total, value, at) => total + value * weights[at], 0);

/** The exact chance of `successes` or more in independent trials that each have their own chance. */
export function upperTail(chances, successes) {
  const mass = new Float64Array(chances.length + 1);
  mass[0] = 1;
  chances.forEach((chance, done) => {
    for (let count = done + 1; count > 0; count -= 1)
      mass[count] = mass[count] * (1 - chance) + mass[count - 1] * chance;
    mass[0] *= 1 - chance;
  });
  return sum(mass.subarray(successes));
}
