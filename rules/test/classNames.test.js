import fc from "fast-check";
import { expect, test } from "vitest";
import { classKeyOf, nextClassName, readClassName } from "../classNames.js";

test.each([
  ["7a", "7A", 7],
  ["VII-A", "7A", 7],
  ["viiib", "8B", 8],
  ["Kelas 9 C", "9C", 9],
  ["VIII.2", "8.2", 8],
  ["IX Ibnu Sina", "9 Ibnu Sina", 9],
  ["VII I", "7I", 7],
  ["VIII", "8", 8],
])("%s is %s", (typed, name, year) => {
  expect(readClassName(typed)).toEqual({ name, year });
});

test.each(["10A", "71", "XI", "Melati", ""])("%j names no grade of this school", (typed) => {
  expect(readClassName(typed)).toBeUndefined();
});

test("a class's usual name reads back as the same class", () => {
  fc.assert(
    fc.property(
      fc.constantFrom("7", "VIII", "Kelas ix"),
      fc.stringMatching(/^[ .-][A-Za-z0-9]{0,8}$/),
      (grade, section) => {
        const read = readClassName(grade + section);
        expect(readClassName(read.name)).toEqual(read);
        expect(classKeyOf(read.name)).toBe(classKeyOf(grade + section));
      },
    ),
  );
});

test("a class goes up to the school's own name for the next grade, and the ninth graduates", () => {
  const classes = [{ name: "VIII-A" }];
  const next = (name, year) => nextClassName({ name, year }, classes);
  expect([next("7A", 7), next("VIII B", 8), next("Melati", 7), next("9A", 9)]).toEqual([
    "VIII-A",
    "IX B",
    "8 Melati",
    null,
  ]);
});
