import { sum } from "./statistics.js";

export const BLANK = -1;

const ROUNDS = 12;
// A faint pull towards zero keeps a perfect paper, or a question that nobody solved, finite.
const PRIOR_PRECISION = 0.05;

const logistic = (logit) => 1 / (1 + Math.exp(-logit));

/** One damped Newton step for each of `own`, with the `others` held still. */
const improved = (own, others, wasRight) =>
  own.map((value, index) => {
    let slope = -PRIOR_PRECISION * value;
    let curvature = PRIOR_PRECISION;
    for (let other = 0; other < others.length; other += 1) {
      const outcome = wasRight(index, other);
      if (outcome === BLANK) continue;
      const chance = logistic(value + others[other]);
      slope += outcome - chance;
      curvature += chance * (1 - chance);
    }
    return value + Math.max(-1, Math.min(1, slope / curvature));
  });

/** The chance that two students who are both wrong chose the same option. */
function wrongMatchChance(sheets, question, key) {
  const counts = [];
  for (const sheet of sheets) {
    const choice = sheet[question];
    if (choice !== BLANK && choice !== key) counts[choice] = (counts[choice] ?? 0) + 1;
  }
  const wrong = sum(counts);
  return wrong ? sum(counts.map((count) => (count / wrong) ** 2)) : 1;
}

/**
 * How students answer when they work alone: a Rasch model for being right, and the group's own taste
 * in wrong options. `sheets[student][question]` is an option's index or BLANK.
 */
export function fitResponseModel(sheets, keys) {
  const outcomes = sheets.map((sheet) =>
    Int8Array.from(sheet, (choice, at) => (choice === BLANK ? BLANK : Number(choice === keys[at]))),
  );
  let abilities = sheets.map(() => 0);
  let eases = keys.map(() => 0);
  for (let round = 0; round < ROUNDS; round += 1) {
    eases = improved(eases, abilities, (question, student) => outcomes[student][question]);
    abilities = improved(abilities, eases, (student, question) => outcomes[student][question]);
  }
  return {
    rightChances: abilities.map((ability) =>
      Float64Array.from(eases, (ease) => logistic(ability + ease)),
    ),
    wrongMatchChances: keys.map((key, question) => wrongMatchChance(sheets, question, key)),
  };
}
