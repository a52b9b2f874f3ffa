import { z } from "zod";
import { DEFAULT_SETTINGS } from "../attendance/hours.js";
import { DIRECTIONS, isLeave, REQUEST_KINDS } from "../attendance/kinds.js";
import { DAY } from "../schoolTime.js";
import { blankable, calendarDate, clockTime, id, mediaUrl, text } from "./fields.js";
import { problem } from "./problems.js";

const MAX_SPAN_DAYS = 366;

const ENDS_TOO_SOON = ["Tidak boleh sebelum tanggal mulai", "Cannot be before the first day"];
const TOO_LONG = ["Paling lama satu tahun", "One year at most"];
const OUT_BEFORE_IN = ["Harus setelah jam masuk", "Must be after the check-in time"];
const NEEDS_TIME = ["Isi jamnya", "Give the time"];

const date = calendarDate.refine((value) => /^20\d\d-/.test(value));
const weekdays = z
  .array(z.int().min(1).max(7))
  .max(7)
  .overwrite((days) => [...new Set(days)].sort());
const place = { lat: z.number().min(-90).max(90), lng: z.number().min(-180).max(180) };

const isInOrder = ({ fromDate, toDate }) => !fromDate || !toDate || fromDate <= toDate;
const endsAfterStart = ({ workStart, checkOutEarliest }) => workStart < checkOutEarliest;

const spanOfDays = (schema) =>
  schema
    .refine(isInOrder, problem(ENDS_TOO_SOON, "toDate"))
    .refine(
      ({ fromDate, toDate }) => !(Date.parse(toDate) - Date.parse(fromDate) >= MAX_SPAN_DAYS * DAY),
      problem(TOO_LONG, "toDate"),
    );

export const monthInput = z.string().regex(/^20\d\d-(0[1-9]|1[0-2])$/);

export const locationInput = z.object({
  name: text(80),
  ...place,
  radiusM: z.int().min(10).max(5000).default(100),
  active: z.boolean().default(true),
});

const reading = { ...place, accuracyM: z.number().min(0), mocked: z.boolean().default(false) };

export const scanInput = z.object({ direction: z.enum(DIRECTIONS), code: text(200), ...reading });

export const selfieInput = z.object({ ticket: id, selfieKey: id, ...reading });

export const settingsInput = z
  .object({
    workStart: clockTime,
    lateGraceMin: z.int().min(0).max(180),
    checkOutEarliest: clockTime,
    workdays: weekdays.default(DEFAULT_SETTINGS.workdays),
    selfieKeepDays: z.int().min(7).max(1100).default(DEFAULT_SETTINGS.selfieKeepDays),
    headName: blankable(text(120)),
    headNumber: blankable(text(30)),
  })
  .refine(endsAfterStart, problem(OUT_BEFORE_IN, "checkOutEarliest"));

export const hoursRuleInput = z
  .object({
    name: text(80),
    profileId: blankable(id),
    weekdays: weekdays.default([]),
    fromDate: blankable(date),
    toDate: blankable(date),
    isOff: z.boolean().default(false),
    workStart: clockTime.default(DEFAULT_SETTINGS.workStart),
    checkOutEarliest: clockTime.default(DEFAULT_SETTINGS.checkOutEarliest),
  })
  .refine(isInOrder, problem(ENDS_TOO_SOON, "toDate"))
  .refine((rule) => rule.isOff || endsAfterStart(rule), problem(OUT_BEFORE_IN, "checkOutEarliest"));

export const holidayInput = spanOfDays(z.object({ name: text(80), fromDate: date, toDate: date }));

/** Drops what the kind has no use for, so that a form may keep it while the kind is switched. */
function ownFieldsOf(request) {
  if (isLeave(request.kind)) {
    const toDate = request.toDate ?? request.fromDate;
    return { ...request, toDate, checkInTime: null, checkOutTime: null };
  }
  const checkInTime = request.kind === "correction" ? request.checkInTime : null;
  return { ...request, toDate: request.fromDate, checkInTime };
}

export const requestInput = spanOfDays(
  z
    .object({
      kind: z.enum(REQUEST_KINDS),
      profileId: blankable(id),
      fromDate: date,
      toDate: blankable(date),
      checkInTime: blankable(clockTime),
      checkOutTime: blankable(clockTime),
      reason: text(500),
      photoUrl: blankable(mediaUrl),
    })
    .overwrite(ownFieldsOf),
)
  .refine(
    ({ kind, checkInTime, checkOutTime }) => isLeave(kind) || checkInTime || checkOutTime,
    problem(NEEDS_TIME, "checkOutTime"),
  )
  .refine(
    ({ checkInTime, checkOutTime }) => !checkInTime || !checkOutTime || checkInTime < checkOutTime,
    problem(OUT_BEFORE_IN, "checkOutTime"),
  );

export const decisionInput = z.object({
  decision: z.enum(["approved", "rejected"]),
  note: blankable(text(300)),
});
