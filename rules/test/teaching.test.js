import fc from "fast-check";
import { expect, test } from "vitest";
import { clashesOf } from "../examCalendar.js";
import { agendaFor, plannedLessons } from "../lessons.js";
import { ROLL_COLUMNS, tallyOf } from "../rollRecap.js";
import { DAY, HOUR, instantOf } from "../schoolTime.js";
import { findClashes, mondayOf } from "../timetable.js";

const clock = (hour) => `${String(hour).padStart(2, "0")}:00`;

const slot = fc
  .record({
    id: fc.uuid(),
    classId: fc.constantFrom("7A", "7B", "7C"),
    teacherId: fc.constantFrom("Ratna", "Hendra", "Siti"),
    weekday: fc.integer({ min: 1, max: 2 }),
    hour: fc.integer({ min: 7, max: 12 }),
    hours: fc.integer({ min: 1, max: 3 }),
  })
  .map((drawn) => ({ ...drawn, start: clock(drawn.hour), end: clock(drawn.hour + drawn.hours) }));

test("a slot clashes exactly when its class or teacher is already taken for one of its hours", () => {
  fc.assert(
    fc.property(fc.array(slot, { maxLength: 25 }), (slots) => {
      const taken = new Set();
      const expected = slots.flatMap(({ classId, teacherId, weekday, hour, hours }, index) => {
        const cells = [classId, teacherId].flatMap((who) =>
          Array.from({ length: hours }, (_, step) => `${who} ${weekday} ${hour + step}`),
        );
        if (cells.some((cell) => taken.has(cell))) return [index];
        for (const cell of cells) taken.add(cell);
        return [];
      });
      expect(findClashes([], slots).map(({ index }) => index)).toEqual(expected);
    }),
  );
});

test("a slot gives one lesson a week from its first date, and a moved one leaves a trace", () => {
  const wednesday = { id: "s", weekday: 3, start: "08:00", end: "09:00", startsOn: "2031-03-06" };
  const lessons = plannedLessons([wednesday], "2031-03-01", "2031-03-19");
  expect(lessons.map(({ date }) => date)).toEqual(["2031-03-12", "2031-03-19"]);
  expect(mondayOf("2031-03-09")).toBe("2031-03-03");

  const week = [{ ...lessons[0], date: "2031-03-19", start: "07:00" }, lessons[1]];
  expect(agendaFor(week, "2031-03-12")).toMatchObject([{ movedAway: true }]);
  expect(agendaFor(week, "2031-03-19").map(({ start }) => start)).toEqual(["07:00", "08:00"]);
});

test("a tally counts each lesson, or each day, once", () => {
  const entry = fc.record({
    date: fc.constantFrom("a", "b", "c"),
    mark: fc.constantFrom(...ROLL_COLUMNS),
  });
  const sumOf = (tally) => ROLL_COLUMNS.reduce((sum, column) => sum + tally[column], 0);
  fc.assert(
    fc.property(fc.array(entry), (entries) => {
      expect(sumOf(tallyOf(entries))).toBe(entries.length);
      expect(sumOf(tallyOf(entries, "day"))).toBe(new Set(entries.map(({ date }) => date)).size);
    }),
  );
});

test.each([
  [["alpa", "present"], "present"],
  [["late", "izin"], "late"],
  [["alpa", "sakit"], "sakit"],
  [["alpa", "alpa", "izin"], "alpa"],
])("a day of %j counts as %s", (marks, expected) => {
  const entries = marks.map((mark) => ({ date: "2031-03-03", mark }));
  expect(tallyOf(entries, "day")[expected]).toBe(1);
});

test("a take-home test overlaps loosely, and weighs on the school date that it is due", () => {
  const zone = "Asia/Jayapura";
  const midnight = instantOf("2031-03-04", "00:00", zone);
  const exam = (id, from, to) => ({
    id,
    classIds: ["8A"],
    opensAt: midnight + from,
    closesAt: midnight + to,
  });
  const others = [exam("homework", -3 * DAY, DAY), exam("morning", 7 * HOUR, 8 * HOUR)];
  expect(clashesOf(exam("new", 8 * HOUR, 9 * HOUR), others, zone)).toMatchObject({
    overlaps: [{ other: { id: "homework" }, isTight: false }],
    crowded: [{ classId: "8A", date: "2031-03-04", count: 3 }],
  });
});
