import { BLANK } from "../../analysis/responseModel.js";
import { findSimilarPairs } from "../../analysis/similarity.js";

const OPTIONS = 4;
const TOPICS = 4;
const CLASS_SIZE = 32;

/** Uniform draws in (0, 1), from the Park–Miller generator. */
export function seededRandom(seed) {
  let state = seed;
  return () => (state = (state * 48_271) % 2_147_483_647) / 2_147_483_647;
}

/**
 * Honest students, drawn on purpose from a richer model than the one that the report fits: they guess,
 * skip, and are better at some topics; questions differ in sharpness and have a favourite wrong option.
 * With `habits`, each class of 32 also leans towards wrong options of its own, as if taught them.
 */
export function simulateClass({ students, questions, habits = 0 }, random) {
  const normal = () => Math.sqrt(-2 * Math.log(random())) * Math.cos(2 * Math.PI * random());
  const several = (length, draw) => Array.from({ length }, draw);
  const items = several(questions, () => {
    const key = Math.floor(random() * OPTIONS);
    const pulls = several(OPTIONS, () => 0.8 * normal());
    const classPulls = several(Math.ceil(students / CLASS_SIZE), () =>
      pulls.map((pull, option) => (option === key ? 0 : Math.exp(pull + habits * normal()))),
    );
    return { key, classPulls, hardness: normal(), sharpness: Math.exp(0.1 + 0.35 * normal()) };
  });

  function wrongOption(pulls) {
    let left = random() * pulls.reduce((total, pull) => total + pull);
    return pulls.findIndex((pull) => (left -= pull) < 0);
  }

  const sheets = several(students, (_, seat) => {
    const ability = normal();
    const byTopic = several(TOPICS, () => ability + 0.5 * normal());
    return items.map(({ key, classPulls, hardness, sharpness }, at) => {
      if (random() < 0.02) return BLANK;
      const knows = 1 / (1 + Math.exp(-sharpness * (byTopic[at % TOPICS] - hardness)));
      const isRight = random() < 0.2 + 0.8 * knows;
      return isRight ? key : wrongOption(classPulls[Math.floor(seat / CLASS_SIZE)]);
    });
  });
  return { keys: items.map(({ key }) => key), sheets };
}

/** The share of simulated groups in which any pair is listed or, with `copied`, the copier's pair is. */
export function listingRate({ runs, copied = 0, seed = 1, ...group }) {
  const random = seededRandom(seed);
  let listed = 0;
  for (let run = 0; run < runs; run += 1) {
    const { keys, sheets } = simulateClass(group, random);
    sheets[1] = sheets[1].map((own, at) => (random() < copied ? sheets[0][at] : own));
    const { pairs } = findSimilarPairs(sheets, keys);
    if (pairs.some(({ first, second }) => !copied || (first === 0 && second === 1))) listed += 1;
  }
  return listed / runs;
}

/** The same sheets as questions and papers, as `analyseItems` takes them. */
export const asPapers = ({ keys, sheets }) => [
  keys.map((correctIndex, id) => ({
    id,
    kind: "choice",
    options: [..."ABCD"],
    correctIndex,
    points: 1,
  })),
  sheets.map(
    (sheet) =>
      new Map(sheet.map((choice, id) => [id, { choiceIndex: choice === BLANK ? null : choice }])),
  ),
];
