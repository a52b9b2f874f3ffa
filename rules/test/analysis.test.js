import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { analyseItems } from "../analysis/items.js";
import { findSimilarPairs } from "../analysis/similarity.js";
import { sum, upperTail } from "../analysis/statistics.js";
import reference from "./fixtures/analysisReference.json";
import { asPapers, listingRate, seededRandom, simulateClass } from "./support/simulatedClass.js";

const near = (value) => expect.closeTo(value, 9);

const anyClass = fc.integer({ min: 1, max: 12 }).chain((count) => {
  const row = (min) =>
    fc.array(fc.integer({ min, max: 3 }), { minLength: count, maxLength: count });
  return fc.record({ keys: row(0), sheets: fc.array(row(-1), { maxLength: 14, size: "max" }) });
});

describe("item analysis", () => {
  test("gives the figures that NumPy and SciPy give, with weights, blanks, ties and an essay", () => {
    const [choices, papers] = asPapers(reference);
    const questions = [
      ...choices.map((question, at) => ({ ...question, points: reference.weights[at] })),
      { id: "essay", kind: "essay", options: [], points: reference.essayPoints },
      { ...choices[0], voided: true },
    ];
    papers.forEach((paper, seat) => paper.set("essay", { awardedPoints: reference.essay[seat] }));
    const { scores, items, ...whole } = analyseItems(questions, papers);
    for (const name of ["mean", "median", "deviation"])
      expect(scores[name], name).toEqual(near(reference[name]));
    expect(scores.bands).toEqual(reference.bands);
    for (const name of ["reliability", "standardError"])
      expect(whole[name], name).toEqual(near(reference[name]));
    for (const name of ["difficulty", "discrimination", "correlation"])
      expect(
        items.map((item) => item[name]),
        name,
      ).toEqual(reference[name].map(near));
    expect(items.slice(0, -1).map(({ options }) => options.map(({ count }) => count))).toEqual(
      reference.optionCounts,
    );
  });

  test("never gives NaN, and does not depend on the order of students", () => {
    const figuresOf = (group) =>
      JSON.stringify(analyseItems(...asPapers(group)), (key, value) => {
        if (key === "hints") return undefined;
        if (typeof value !== "number") return value;
        expect(Number.isFinite(value), key).toBe(true);
        return Math.round(value * 1e5 + 0.123);
      });
    fc.assert(
      fc.property(anyClass, ({ keys, sheets }) => {
        expect(figuresOf({ keys, sheets: sheets.toReversed() })).toBe(figuresOf({ keys, sheets }));
      }),
      { numRuns: 60 },
    );
  });

  test("in classes of 32, doubts most wrong keys and hardly any right one", () => {
    const random = seededRandom(3);
    const doubted = Array.from({ length: 100 }, () => {
      const group = simulateClass({ students: 32, questions: 20 }, random);
      group.keys[0] = (group.keys[0] + 1) % 4;
      return analyseItems(...asPapers(group)).items.map(({ hints }) => hints[0]?.kind === "key");
    });
    expect(sum(doubted.map(([wrongKey]) => wrongKey))).toBeGreaterThan(55);
    expect(sum(doubted.flatMap(([, ...rightKeys]) => rightKeys)) / 1900).toBeLessThan(0.01);
  });

  test("doubts a key when the whole class chose one other option", () => {
    const { items } = analyseItems(...asPapers({ keys: [0, 0], sheets: Array(10).fill([2, 0]) }));
    expect(items.map(({ hints }) => hints)).toEqual([
      [{ kind: "key", options: [2] }],
      [{ kind: "tooEasy" }],
    ]);
  });
});

describe("answer similarity", () => {
  test("the tail is the sum over every outcome", () => {
    const chances = fc.array(fc.double({ min: 0, max: 1, noNaN: true }), { maxLength: 8 });
    const byCases = ([chance, ...rest], needed) =>
      chance === undefined
        ? Number(needed <= 0)
        : chance * byCases(rest, needed - 1) + (1 - chance) * byCases(rest, needed);
    fc.assert(
      fc.property(chances, fc.nat(9), (each, needed) => {
        expect(upperTail(each, needed)).toEqual(near(byCases(each, needed)));
      }),
    );
  });

  test("lists the pairs that SciPy's fit of the same model lists", () => {
    const { pairs } = findSimilarPairs(reference.sheets, reference.keys);
    expect(pairs).toHaveLength(1);
    const [{ adjustedChance, expected, ...who }] = reference.pairs;
    expect(pairs[0]).toMatchObject({ ...who, expected: expect.closeTo(expected, 2) });
    expect(pairs[0].adjustedChance / adjustedChance).toBeCloseTo(1, 1);
  });

  test.each([
    { students: 12, questions: 10, runs: 200 },
    { students: 32, questions: 40, runs: 200 },
    { students: 96, questions: 30, habits: 0.8, runs: 40 },
  ])("lists a pair in under 5% of honest groups: %o", (group) => {
    expect(listingRate(group)).toBeLessThan(0.05);
  });

  test("finds most who copy four fifths of 40 questions", () => {
    expect(listingRate({ students: 32, questions: 40, copied: 0.8, runs: 100 })).toBeGreaterThan(
      0.7,
    );
  });

  test("never lists two perfect papers or two blank ones", () => {
    const { keys, sheets } = simulateClass({ students: 30, questions: 40 }, seededRandom(2));
    const blank = keys.map(() => -1);
    expect(findSimilarPairs([keys, keys, blank, blank, ...sheets], keys).pairs).toEqual([]);
  });

  test("declines a group too large to compare", () => {
    const keys = Array(100).fill(0);
    expect(findSimilarPairs(Array(1000).fill(keys), keys).status).toBe("tooMany");
  });
});
