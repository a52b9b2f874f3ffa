import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { deadlineFor, listStateAt, windowFor } from "../examAccess.js";
import { makeToken, normaliseToken, TOKEN_ALPHABET } from "../examToken.js";
import { moved, withoutOption } from "../questionEdits.js";
import { MINUTE } from "../schoolTime.js";
import { percentOf, scorePaper } from "../scoring.js";
import { dealPaper } from "../shuffling.js";

const draws = fc.infiniteStream(fc.nat()).map((stream) => (below) => stream.next().value % below);

const question = fc.integer({ min: 2, max: 5 }).chain((count) => {
  const indexes = [...Array(count).keys()];
  return fc.record({
    kind: fc.constant("choice"),
    options: fc.constant(indexes.map((index) => `option ${index}`)),
    correctIndex: fc.constantFrom(...indexes),
    picked: fc.constantFrom(...indexes),
    pinnedOptions: fc.subarray(indexes),
    passage: fc.constantFrom(null, null, "first passage", "second passage"),
    points: fc.integer({ min: 1, max: 20 }),
  });
});
const paper = fc
  .array(question, { minLength: 1, maxLength: 30 })
  .map((questions) => questions.map((one, id) => ({ ...one, id })));
const SHUFFLED = { shuffleQuestions: true, shuffleOptions: true };

describe("shuffling", () => {
  test("any shuffle scores the same", () => {
    fc.assert(
      fc.property(paper, draws, (questions, randomBelow) => {
        const { questionOrder, optionOrders } = dealPaper(SHUFFLED, questions, randomBelow);
        const answers = questionOrder.map((id, position) => {
          const { options, picked } = questions[id];
          const shown = optionOrders[position].map((index) => options[index]);
          return [id, { choiceIndex: optionOrders[position][shown.indexOf(options[picked])] }];
        });
        const unshuffled = new Map(
          questions.map(({ id, picked }) => [id, { choiceIndex: picked }]),
        );
        expect(
          scorePaper(
            questionOrder.map((id) => questions[id]),
            new Map(answers),
          ),
        ).toEqual(scorePaper(questions, unshuffled));
      }),
    );
  });

  test("nothing is lost, pinned options stay, and a passage's questions keep together", () => {
    fc.assert(
      fc.property(paper, draws, (questions, randomBelow) => {
        const { questionOrder, optionOrders } = dealPaper(SHUFFLED, questions, randomBelow);
        expect(questionOrder.toSorted((a, b) => a - b)).toEqual([...questions.keys()]);
        questionOrder.forEach((id, position) => {
          const { options, pinnedOptions, passage } = questions[id];
          expect(optionOrders[position].toSorted()).toEqual([...options.keys()]);
          for (const pinned of pinnedOptions) expect(optionOrders[position][pinned]).toBe(pinned);
          if (passage && questions[id + 1]?.passage === passage)
            expect(questionOrder[position + 1]).toBe(id + 1);
        });
      }),
    );
  });
});

describe("scores", () => {
  test.each([
    [23, 80, 28.8],
    [1, 3, 33.3],
    [2, 3, 66.7],
    [1, 16, 6.3],
    [0.29, 20, 1.5],
    [0, 7, 0],
    [7, 7, 100],
  ])("%d of %d is %d", (awarded, possible, score) =>
    expect(percentOf(awarded, possible)).toBe(score),
  );

  test("a score is the nearest tenth, with halves going up", () => {
    fc.assert(
      fc.property(fc.integer({ min: 1, max: 5000 }), fc.nat(), (possible, seed) => {
        const hundredths = seed % (possible * 100 + 1);
        const error =
          Math.round(percentOf(hundredths / 100, possible) * 10) * possible - hundredths * 10;
        expect(2 * error).toBeLessThanOrEqual(possible);
        expect(2 * error).toBeGreaterThan(-possible);
      }),
    );
  });

  test("there is none while an essay is unmarked", () => {
    const questions = [{ id: 1, kind: "essay", points: 4 }];
    expect(scorePaper(questions, new Map()).score).toBeNull();
    expect(scorePaper(questions, new Map([[1, { awardedPoints: 0 }]])).score).toBe(0);
  });
});

describe("the window", () => {
  const exam = {
    status: "published",
    opensAt: 100 * MINUTE,
    closesAt: 160 * MINUTE,
    durationMin: 40,
  };

  test.each([
    ["an early start gets the duration", exam, undefined, 100, 140],
    ["a late start ends at the close", exam, undefined, 150, 160],
    ["extra time moves the close too", exam, { extraMin: 10 }, 150, 170],
    ["closing by hand ends extra time", { ...exam, status: "closed" }, { extraMin: 10 }, 150, 160],
    [
      "a make-up has its own close",
      exam,
      { opensAt: 500 * MINUTE, closesAt: 530 * MINUTE },
      505,
      530,
    ],
  ])("%s", (_, sat, exception, startMin, deadlineMin) => {
    expect(deadlineFor(windowFor(sat, exception), startMin * MINUTE)).toBe(deadlineMin * MINUTE);
  });

  test.each([
    [99, {}, "upcoming"],
    [100, {}, "open"],
    [160, {}, "missed"],
    [120, { attempt: { state: "locked", deadline: 140 * MINUTE } }, "open"],
    [140, { attempt: { state: "in_progress", deadline: 140 * MINUTE } }, "submitted"],
    [200, { attempt: { state: "graded" } }, "submitted"],
    [200, { attempt: { state: "graded" }, hasGrade: true }, "graded"],
  ])("at minute %d with %j the list says %s", (minute, facts, state) => {
    expect(listStateAt({ window: exam, ...facts }, minute * MINUTE)).toBe(state);
  });
});

test("a token has six plain characters, and is read in any case or spacing", () => {
  expect(TOKEN_ALPHABET).not.toMatch(/[0O1IL5S2Z8B]/);
  fc.assert(
    fc.property(draws, (randomBelow) => {
      const token = makeToken(randomBelow);
      expect(token).toHaveLength(6);
      expect(normaliseToken(` ${[...token.toLowerCase()].join(" ")}`)).toBe(token);
    }),
  );
});

test("removing an option leaves the key and the pins on the same words", () => {
  fc.assert(
    fc.property(question, (before) => {
      const after = withoutOption({ ...before, optionImageUrls: [] }, before.picked);
      const wordsOf = ({ options }, indexes) =>
        indexes
          .map((index) => options[index])
          .filter((words) => words && words !== before.options[before.picked]);
      expect(wordsOf(after, [after.correctIndex])).toEqual(wordsOf(before, [before.correctIndex]));
      expect(wordsOf(after, after.pinnedOptions)).toEqual(wordsOf(before, before.pinnedOptions));
    }),
  );
  expect(moved(["a", "b", "c"], 2, 1)).toEqual(["a", "c", "b"]);
});
