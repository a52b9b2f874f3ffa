import fc from "fast-check";
import { expect, test } from "vitest";
import { essaysInOrder, isUnmarked, nextEssay } from "../markingOrder.js";

const sitting = fc.integer({ min: 1, max: 3 }).chain((count) => {
  const answer = fc.record({ points: fc.constantFrom(null, null, 0, 4) });
  const answers = fc.array(answer, { minLength: count, maxLength: count });
  return fc.record({
    questions: fc.constant(
      Array.from({ length: count }, (_, order) => ({ id: `q${order}`, order })),
    ),
    attempts: fc.uniqueArray(fc.record({ id: fc.uuid(), answers }), { selector: ({ id }) => id }),
  });
});
const view = fc.record({ by: fc.constantFrom("question", "student"), hidesNames: fc.boolean() });

test("from any start, in any order, marking meets each unmarked essay once", () => {
  fc.assert(
    fc.property(sitting, view, fc.nat(), (data, chosen, start) => {
      const waiting = essaysInOrder(data, [], chosen).filter(isUnmarked);
      const marks = [];
      for (let key = waiting[start % waiting.length]?.key; key;) {
        const essays = essaysInOrder(data, marks, chosen);
        const current = essays.find((essay) => essay.key === key);
        marks.push({
          key,
          attemptId: current.attempt.id,
          questionId: current.question.id,
          points: 1,
        });
        key = nextEssay(essays, current)?.key;
      }
      expect(marks.map(({ key }) => key).sort()).toEqual(waiting.map(({ key }) => key).sort());
    }),
  );
});

test("with names hidden, the order says nothing of the class list's", () => {
  fc.assert(
    fc.property(sitting, (data) => {
      const keysOf = (attempts) =>
        essaysInOrder({ ...data, attempts }, [], { hidesNames: true }).map(({ key }) => key);
      expect(keysOf(data.attempts.toReversed())).toEqual(keysOf(data.attempts));
    }),
  );
});
