import fc from "fast-check";
import { expect, test } from "vitest";
import { formulasIn, partsOf, spokenOf } from "../richText.js";
import { directedRunsOf, isRightToLeft, runsOf } from "../writingDirection.js";

test.each([
  ["Jika $x^2 = 4$ dan \\( y \\), $$z$$, \\[w\\]", ["x^2 = 4", "y", "z", "w"]],
  ["It costs $5 and $6, or US$7/$8", []],
  ["\\$x\\$ dan $ y $", []],
  ["Bayar $5 untuk \\(a\\)", ["a"]],
])("finds the formulas of %s", (text, formulas) => {
  expect(formulasIn([text])).toEqual(formulas);
});

test("an escaped dollar sign is shown plain", () => {
  expect(spokenOf(partsOf("\\$x\\$"))).toBe("$x$");
});

const mixed = fc
  .array(fc.constantFrom("$", "\\(", "\\)", "x", " ", "1", "\n", "نِصْفٌ", "؟"))
  .map((pieces) => pieces.join(""));

test("splitting a text loses none of it", () =>
  fc.assert(
    fc.property(mixed, (text) => {
      expect(
        partsOf(text)
          .map((part) => part.source ?? part.text)
          .join(""),
      ).toBe(text);
      expect(
        runsOf(text)
          .map((run) => run.text)
          .join(""),
      ).toBe(text);
    }),
  ));

test.each([
  ["بِسْمِ اللَّهِ ...", true],
  ["مَا مَعْنَى buku فِي الْعَرَبِيَّةِ؟", true],
  ["Arti dari بِسْمِ اللَّهِ adalah", false],
  ["بِسْمِ اللَّهِ الرَّحْمٰنِ artinya", false],
  ["123", false],
])("%s reads from the right: %s", (line, expected) => {
  expect(isRightToLeft(line)).toBe(expected);
});

test("a Latin line that opens in Arabic is marked, as is a number after Arabic", () => {
  expect(directedRunsOf("نِصْفٌ 2 kali").map((run) => run.text)).toEqual([
    "\u200E",
    "نِصْفٌ",
    "\u200E 2 kali",
  ]);
});
