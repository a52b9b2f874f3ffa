import fc from "fast-check";
import { expect, test } from "vitest";
import {
  addDays,
  dateOf,
  instantOf,
  MINUTE,
  TIME_ZONES,
  timeOf,
  weekdayOf,
} from "../schoolTime.js";
import { readTypedNumber } from "../typedNumber.js";

test("the fixed offsets agree with the time zone database", () => {
  const minutes = fc.integer({ min: Date.UTC(2020, 0) / MINUTE, max: Date.UTC(2060, 0) / MINUTE });
  fc.assert(
    fc.property(minutes, fc.constantFrom(...Object.keys(TIME_ZONES)), (minute, timeZone) => {
      const instant = minute * MINUTE;
      const [date, time] = [dateOf(instant, timeZone), timeOf(instant, timeZone)];
      expect(`${date} ${time}:00`).toBe(new Date(instant).toLocaleString("sv", { timeZone }));
      expect(instantOf(date, time, timeZone)).toBe(instant);
    }),
  );
});

test("06:55 in Jakarta is the day before in UTC", () => {
  expect(dateOf(Date.parse("2031-03-02T23:55:00Z"), "Asia/Jakarta")).toBe("2031-03-03");
  expect([weekdayOf("2031-03-03"), weekdayOf("2031-03-02")]).toEqual([1, 7]);
  expect(addDays("2032-02-28", 2)).toBe("2032-03-01");
});

test.each([
  ["87,5", 87.5],
  [" 87.5 ", 87.5],
  ["7,", 7],
  [",5", 0.5],
  ["", null],
  ["1e3", "1e3"],
  ["1.000,5", "1.000,5"],
])("a typed %j reads as %j", (typed, value) => expect(readTypedNumber(typed)).toBe(value));
