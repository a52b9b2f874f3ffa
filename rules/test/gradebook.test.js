import fc from "fast-check";
import { expect, test } from "vitest";
import { averageOf, countedScore, studentAverage } from "../gradebook.js";
import { pointsInput } from "../inputs/grading.js";
import { readTypedNumber } from "../typedNumber.js";

const tenths = fc.integer({ min: 0, max: 1000 });
const score = tenths.map((value) => value / 10);

test("an average is the nearest tenth, halves up, however many are absent", () => {
  expect([averageOf([null]), averageOf([0, null]), averageOf([70.1, 70.2])]).toEqual([
    null,
    0,
    70.2,
  ]);
  fc.assert(
    fc.property(fc.array(tenths, { minLength: 1 }), fc.nat(5), (values, absent) => {
      const average = averageOf([
        ...values.map((value) => value / 10),
        ...Array(absent).fill(null),
      ]);
      const error = Math.round(average * 10) * values.length - values.reduce((a, b) => a + b);
      expect(2 * error).toBeLessThanOrEqual(values.length);
      expect(2 * error).toBeGreaterThan(-values.length);
    }),
  );
});

test("a remedial never lowers a score, and a capped one never lifts it past the pass mark", () => {
  fc.assert(
    fc.property(score, fc.array(fc.option(score)), score, (first, scores, passMark) => {
      const counted = (capped) =>
        countedScore(
          first,
          scores.map((one) => ({ score: one, capped })),
          passMark,
        );
      expect(counted(true)).toBeGreaterThanOrEqual(first);
      expect(counted(true)).toBeLessThanOrEqual(Math.max(first, passMark));
      expect(counted(false)).toBe(Math.max(first, ...scores));
    }),
  );
});

test("a remedial and its original weigh as one exam", () => {
  const columns = [
    { id: "a", passMark: 70 },
    { id: "r", originalId: "a", capped: true },
    { id: "b" },
  ];
  expect(studentAverage(columns, [40, 95, 90])).toBe(80);
  expect(studentAverage(columns, [null, null, 90])).toBe(90);
});

test("points typed with a comma or a point are taken up to the maximum and no further", () => {
  fc.assert(
    fc.property(fc.nat(2000), fc.constantFrom(",", "."), (hundredths, separator) => {
      const typed = (hundredths / 100).toFixed(2).replace(".", separator);
      expect(pointsInput(10).safeParse(readTypedNumber(typed)).success).toBe(hundredths <= 1000);
    }),
  );
});
