import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { isSlotCurrent, readCode, timeslotOf, writeCode } from "../attendance/codes.js";
import { addMonths, datesOfMonth, daysOf, statusOf, totalsOf } from "../attendance/days.js";
import { judgeReading, metresBetween } from "../attendance/geofence.js";
import { DEFAULT_SETTINGS, earliestCheckOut, hoursOn, lateMinutesOf } from "../attendance/hours.js";
import { CATEGORIES, LEAVE_KINDS } from "../attendance/kinds.js";
import { recapSheetOf } from "../attendance/recapSheet.js";
import { addDays, dateOf, instantOf, SECOND, weekdayOf } from "../schoolTime.js";

const ZONES = ["Asia/Jakarta", "Asia/Makassar", "Asia/Jayapura"];
const sum = (numbers) => numbers.reduce((a, b) => a + b, 0);

test("a code reads back as written, and nothing else reads", () => {
  const parts = fc.record(
    { locationId: fc.uuid(), timeslot: fc.nat(), hmac: fc.stringMatching(/^[0-9a-f]{32}$/) },
    { noNullPrototype: true },
  );
  fc.assert(
    fc.property(parts, fc.string({ minLength: 1 }), (code, extra) => {
      expect(readCode(writeCode(code))).toEqual(code);
      expect(readCode(writeCode(code) + extra)).toBeUndefined();
      expect(readCode(extra)).toBeUndefined();
    }),
  );
});

test("a timeslot is good for one minute either side", () => {
  const now = Date.parse("2031-03-03T00:00:59.999Z");
  expect(timeslotOf(now)).toBe(Math.floor(now / 1000 / 60));
  expect([-2, -1, 0, 1, 2].map((step) => isSlotCurrent(timeslotOf(now) + step, now))).toEqual([
    false,
    true,
    true,
    true,
    false,
  ]);
});

test("distance is along the ground, and both limits of the location rule are inclusive", () => {
  expect(metresBetween({ lat: 0, lng: 179.5 }, { lat: 0, lng: -179.5 })).toBeCloseTo(111_195, 0);
  const place = fc.record({
    lat: fc.double({ min: -90, max: 90, noNaN: true }),
    lng: fc.double({ min: -180, max: 180, noNaN: true }),
  });
  fc.assert(
    fc.property(place, place, (a, b) => Math.abs(metresBetween(a, b) - metresBetween(b, a)) < 1),
  );
  const faultAt = (metres, accuracyM) =>
    judgeReading({ lat: metres / 111_195, lng: 0, accuracyM }, { lat: 0, lng: 0, radiusM: 100 })
      .fault;
  expect([faultAt(100, 50), faultAt(101, 50), faultAt(0, 50.1)]).toEqual([
    null,
    "too_far",
    "weak_signal",
  ]);
});

test.each(ZONES)("07:15:59 is on time and 07:16 is 16 minutes late in %s", (timeZone) => {
  const day = { date: "2031-03-03", hours: DEFAULT_SETTINGS, timeZone };
  const limit = instantOf(day.date, "07:16", timeZone);
  expect([limit - 1, limit].map((at) => lateMinutesOf(at, day))).toEqual([0, 16]);
  expect(lateMinutesOf(limit, { ...day, hours: null })).toBe(0);
});

describe("working hours", () => {
  const rule = (fields) => ({
    weekdays: [],
    workStart: "07:00",
    checkOutEarliest: "13:00",
    createdAt: 0,
    ...fields,
  });
  const ramadan = { fromDate: "2031-03-10", toDate: "2031-03-23" };
  const calendar = {
    settings: DEFAULT_SETTINGS,
    holidays: [{ fromDate: "2031-03-04", toDate: "2031-03-05" }],
    rules: [
      rule({ weekdays: [5], checkOutEarliest: "11:00" }),
      rule({ ...ramadan, workStart: "08:00", checkOutEarliest: "12:00" }),
      rule({ ...ramadan, weekdays: [5], workStart: "08:00", checkOutEarliest: "10:30" }),
      rule({ profileId: "part-timer", weekdays: [5], isOff: true }),
      rule({ profileId: "part-timer", workStart: "09:00" }),
      rule({ profileId: "guard", weekdays: [7], workStart: "06:00" }),
    ],
  };
  test.each([
    ["anyone", "2031-03-03", "07:00-13:00"],
    ["anyone", "2031-03-05", null],
    ["anyone", "2031-03-07", "07:00-11:00"],
    ["anyone", "2031-03-10", "08:00-12:00"],
    ["anyone", "2031-03-14", "08:00-10:30"],
    ["anyone", "2031-03-16", null],
    ["part-timer", "2031-03-10", "09:00-13:00"],
    ["part-timer", "2031-03-14", null],
    ["guard", "2031-03-16", "06:00-13:00"],
  ])("%s on %s: %s", (person, date, expected) => {
    const hours = hoursOn(calendar, person, date);
    expect(hours && `${hours.workStart}-${hours.checkOutEarliest}`).toBe(expected);
  });

  test("a granted request can only bring the check-out forward", () => {
    const after = (...requests) => earliestCheckOut(DEFAULT_SETTINGS, requests);
    const early = (checkOutTime) => ({ kind: "early_leave", checkOutTime });
    expect([
      after(),
      after(early("10:00")),
      after(early("15:00")),
      after({ kind: "sakit" }),
    ]).toEqual(["13:00", "10:00", "13:00", null]);
  });
});

test.each([
  [{ lateMin: 0 }, "on_time"],
  [{ lateMin: 20 }, "late"],
  [{ lateMin: 20, inReview: "approved" }, "approved"],
  [{ inReview: "approved", outReview: "flagged" }, "flagged"],
  [{ inReview: "rejected", outReview: "approved" }, "rejected"],
])("%j has the status %s", (record, status) => expect(statusOf(record)).toBe(status));

test.each(ZONES)("the recap's totals reconcile in %s", (timeZone) => {
  const dayIndex = fc.nat(27);
  const scans = fc.uniqueArray(
    fc.record({
      day: dayIndex,
      second: fc.oneof(fc.nat(86_399), fc.integer({ min: 26_100, max: 26_220 })),
      inReview: fc.constantFrom(null, "flagged", "approved", "rejected"),
    }),
    { selector: ({ day }) => day, maxLength: 28, size: "max" },
  );
  const leaves = fc.uniqueArray(
    fc.record({ day: dayIndex, kind: fc.constantFrom(...LEAVE_KINDS) }),
    { selector: ({ day }) => day },
  );
  const staff = fc.array(fc.record({ scans, leaves }), { minLength: 1, maxLength: 3 });

  fc.assert(
    fc.property(
      fc.nat(48),
      staff,
      fc.uniqueArray(dayIndex, { maxLength: 3 }),
      (months, drawn, holidayDays) => {
        const month = addMonths("2030-01", months);
        const dates = datesOfMonth(month);
        const today = `${addMonths(month, 1)}-01`;
        const span = (day) => ({ fromDate: dates[day], toDate: dates[day] });
        const calendar = {
          settings: DEFAULT_SETTINGS,
          rules: [],
          holidays: holidayDays.map((day) => ({ name: "Libur", ...span(day) })),
        };
        const isWorkday = (day) => weekdayOf(dates[day]) !== 7 && !holidayDays.includes(day);
        expect(addDays(dates.at(-1), 1)).toBe(today);

        const people = drawn.map((person) => {
          const records = person.scans.map(({ day, second, inReview }) => {
            const checkInAt = instantOf(dates[day], "00:00", timeZone) + second * SECOND;
            const date = dateOf(checkInAt, timeZone);
            return {
              date,
              inReview,
              lateMin: lateMinutesOf(checkInAt, {
                date,
                hours: hoursOn(calendar, "p", date),
                timeZone,
              }),
            };
          });
          const requests = person.leaves.map(({ day, kind }) => ({ kind, ...span(day) }));
          const days = daysOf(
            calendar,
            { id: "p", records, requests, countedAfter: "2000-01-01" },
            dates,
            today,
          );
          const totals = totalsOf(days, today);

          // Counted again from the wall-clock seconds that were drawn, with no time zone involved.
          const isExcused = (day) => person.leaves.some((leave) => leave.day === day);
          const valid = person.scans.filter(({ inReview }) => inReview !== "rejected");
          const afterGrace = valid.filter(
            ({ day, second }) => isWorkday(day) && second >= 7 * 3600 + 16 * 60,
          );
          const late = afterGrace.filter(({ day }) => !isExcused(day));
          const missed = dates.filter(
            (_, day) =>
              isWorkday(day) && !isExcused(day) && !valid.some((scan) => scan.day === day),
          );
          expect(totals).toMatchObject({
            on_time: valid.length - afterGrace.length,
            late: late.length,
            lateMin: sum(late.map(({ second }) => Math.floor(second / 60) - 7 * 60)),
            absent: missed.length,
            upcoming: 0,
          });
          expect(sum(Object.keys(CATEGORIES).map((category) => totals[category]))).toBe(
            dates.length,
          );
          return { name: "p", categories: days.map(({ category }) => category), totals };
        });

        const { headings, rows, sums } = recapSheetOf({ dates, people }, "id");
        for (const mark of ["H", "T", "I", "S", "C", "DL", "A"])
          expect(sums[headings.indexOf(mark)]).toBe(
            rows.flat().filter((cell) => cell === mark).length,
          );
      },
    ),
    { numRuns: 60 },
  );
});
