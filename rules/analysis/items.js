import { percentOf, pointsFor } from "../scoring.js";
import { hintsFor, MIN_PAPERS } from "./hints.js";
import {
  correlation,
  cronbachAlpha,
  mean,
  median,
  sum,
  topWeights,
  variance,
  weightedSum,
} from "./statistics.js";

/** The size of the upper and lower groups, by convention. */
const GROUP_SHARE = 0.27;
const BANDS = 10;

function describeScores(scores, passMark) {
  const bands = Array(BANDS).fill(0);
  for (const score of scores) bands[Math.min(BANDS - 1, Math.floor((score * BANDS) / 100))] += 1;
  return {
    bands,
    mean: mean(scores),
    median: median(scores),
    deviation: scores.length > 1 ? Math.sqrt(variance(scores)) : null,
    lowest: scores.length ? Math.min(...scores) : null,
    highest: scores.length ? Math.max(...scores) : null,
    passed: passMark === null ? null : scores.filter((score) => score >= passMark).length,
  };
}

function describeItem(question, points, papers, { totals, upper, lower }) {
  // A question is compared with the rest of the exam, or it would always agree with itself.
  const rest = totals.map((total, at) => total - points[at]);
  const byGroup = (values) => ({
    upper: weightedSum(values, upper),
    lower: weightedSum(values, lower),
    correlation: correlation(values, rest),
  });
  const choices = papers.map((answers) => answers.get(question.id)?.choiceIndex);
  const options = question.options.map((_, index) => {
    const chose = choices.map((choice) => Number(choice === index));
    return { count: sum(chose), ...byGroup(chose) };
  });
  const shares = points.map((awarded) => awarded / question.points);
  const groups = byGroup(shares);
  const item = {
    difficulty: mean(shares),
    discrimination: groups.upper - groups.lower,
    correlation: groups.correlation,
    blank: options.length ? papers.length - sum(options.map(({ count }) => count)) : null,
    options,
  };
  return { question, ...item, hints: hintsFor(question, item, papers.length) };
}

/**
 * Classical item analysis. Each of `papers` maps a question's id to its answer. Voided questions are
 * left out, and so is an essay until it is marked on every paper.
 */
export function analyseItems(questions, papers, passMark = null) {
  const columns = (papers.length ? questions : [])
    .filter(({ voided }) => !voided)
    .map((question) => ({
      question,
      points: papers.map((answers) => pointsFor(question, answers.get(question.id))),
    }));
  const marked = columns.filter(({ points }) => !points.includes(null));
  const possible = sum(marked.map(({ question }) => question.points));
  // Rounded to hundredths, so that equal marks tie exactly.
  const totals = papers.map(
    (_, at) => Math.round(sum(marked.map(({ points }) => points[at])) * 100) / 100,
  );
  const negated = totals.map((total) => -total);
  const ranking = {
    totals,
    upper: topWeights(totals, GROUP_SHARE),
    lower: topWeights(negated, GROUP_SHARE),
  };
  const scores = describeScores(
    possible ? totals.map((total) => percentOf(total, possible)) : [],
    passMark,
  );
  const markedPoints = marked.map(({ points }) => points);
  const reliability = papers.length < MIN_PAPERS ? null : cronbachAlpha(markedPoints, totals);
  return {
    papers: papers.length,
    unmarkedEssays: columns.length - marked.length,
    scores,
    reliability,
    standardError:
      reliability > 0 ? scores.deviation * Math.sqrt(Math.max(0, 1 - reliability)) : null,
    items: marked.map(({ question, points }) => describeItem(question, points, papers, ranking)),
  };
}
