import { MIN_PAPERS } from "./hints.js";
import { BLANK, fitResponseModel } from "./responseModel.js";
import { upperTail } from "./statistics.js";

/** The most that the chance of listing any pair of an honest group may be. */
const FALSE_ALARM = 0.05;
export const MIN_QUESTIONS = 10;
/** Agreeing on right answers alone is no reason to list anybody. */
const MIN_SHARED_WRONG = 3;
/** Pairs × questions: about 1,000 students by 60 questions. */
const MAX_COMPARISONS = 30_000_000;
// A pair within two deviations of the expected count is nowhere near the limit, so it skips the exact sum.
const SCREEN_DEVIATIONS = 2;

/**
 * The generalized binomial test (van der Linden and Sotaridona, 2006) of two students, over the
 * questions that both answered. Leaves each one's chance of a match at the start of `chances`.
 */
function comparePair(sheets, keys, model, first, second, chances) {
  const [sheetA, sheetB] = [sheets[first], sheets[second]];
  const [rightA, rightB] = [model.rightChances[first], model.rightChances[second]];
  let [compared, identical, identicalWrong, expected, variance] = [0, 0, 0, 0, 0];
  for (let at = 0; at < keys.length; at += 1) {
    if (sheetA[at] === BLANK || sheetB[at] === BLANK) continue;
    const bothWrong = (1 - rightA[at]) * (1 - rightB[at]);
    const chance = rightA[at] * rightB[at] + bothWrong * model.wrongMatchChances[at];
    chances[compared] = chance;
    compared += 1;
    expected += chance;
    variance += chance * (1 - chance);
    if (sheetA[at] !== sheetB[at]) continue;
    identical += 1;
    if (sheetA[at] !== keys[at]) identicalWrong += 1;
  }
  const isUnusual = identical - expected >= SCREEN_DEVIATIONS * Math.sqrt(variance);
  if (identicalWrong < MIN_SHARED_WRONG || !isUnusual) return undefined;
  const chance = upperTail(chances.subarray(0, compared), identical);
  return { first, second, compared, identical, expected, chance };
}

function statusFor(paperCount, questionCount, pairCount) {
  if (paperCount < MIN_PAPERS || questionCount < MIN_QUESTIONS) return "tooFew";
  return pairCount * questionCount > MAX_COMPARISONS ? "tooMany" : "checked";
}

/**
 * Pairs whose answers agree improbably often, least likely first. `sheets[student][question]` is an
 * option's index or BLANK. A pair's `adjustedChance` is corrected for the number of pairs (Bonferroni).
 */
export function findSimilarPairs(sheets, keys) {
  const pairCount = (sheets.length * Math.max(0, sheets.length - 1)) / 2;
  const status = statusFor(sheets.length, keys.length, pairCount);
  const pairs = [];
  if (status !== "checked") return { status, pairCount, pairs };
  const model = fitResponseModel(sheets, keys);
  const chances = new Float64Array(keys.length);
  for (let first = 0; first < sheets.length; first += 1) {
    for (let second = first + 1; second < sheets.length; second += 1) {
      const pair = comparePair(sheets, keys, model, first, second, chances);
      if (!pair || pair.chance * pairCount >= FALSE_ALARM) continue;
      const sharedWrong = keys.flatMap((key, at) => {
        const choice = sheets[first][at];
        return choice === sheets[second][at] && choice !== key && choice !== BLANK ? at : [];
      });
      pairs.push({ ...pair, sharedWrong, adjustedChance: pair.chance * pairCount });
    }
  }
  return { status, pairCount, pairs: pairs.sort((a, b) => a.chance - b.chance) };
}
