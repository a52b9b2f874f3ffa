import fc from "fast-check";
import { expect, test } from "vitest";
import { nextInOrder, withLike } from "../community.js";

test("after any taps, a person adds one like or none", () => {
  fc.assert(
    fc.property(fc.nat(), fc.array(fc.boolean(), { minLength: 1 }), (likeCount, taps) => {
      const liked = taps.at(-1);
      expect(taps.reduce(withLike, { liked: false, likeCount })).toEqual({
        liked,
        likeCount: likeCount + Number(liked),
      });
    }),
  );
});

test("a conversation's times only rise, even if two servers' clocks disagree", () => {
  fc.assert(
    fc.property(fc.nat(), fc.nat(), (now, latest) => {
      expect(nextInOrder(now, latest)).toBeGreaterThan(latest);
      if (now > latest) expect(nextInOrder(now, latest)).toBe(now);
    }),
  );
});
