import { z } from "zod";
import { problem } from "./problems.js";

export const id = z.uuid();

// PostgreSQL cannot store NUL, so it is refused on every database alike.
const isStorable = (value) => !value.includes("\0");
const UNSTORABLE = ["Berisi karakter yang tidak dapat disimpan", "Holds an unusable character"];

/** Text kept exactly as typed, which may be empty. */
export const verbatim = (max) => z.string().max(max).refine(isStorable, problem(UNSTORABLE));

export const text = (max, min = 1) =>
  z.string().trim().min(min).max(max).refine(isStorable, problem(UNSTORABLE));

/** A field that may be left out, null or empty, all of which are stored as null. */
export const blankable = (schema) =>
  z.preprocess((value) => (value === "" ? null : value), schema.nullable()).default(null);

/** An ISO string in requests and replies; epoch milliseconds in code and in the database. */
export const timestamp = z.codec(z.iso.datetime({ offset: true }), z.number(), {
  decode: (iso) => Date.parse(iso),
  encode: (instant) => new Date(instant).toISOString(),
});

export const calendarDate = z.iso.date();

export const clockTime = z
  .string()
  .refine(
    (value) => /^([01]\d|2[0-3]):[0-5]\d$/.test(value),
    problem(["Tulis jam seperti 07:30", "Write the time like 07:30"]),
  );

export const mediaUrl = z.string().regex(/^\/api\/media\/[0-9a-f-]{36}$/);

export const idList = (max) =>
  z
    .array(id)
    .max(max)
    .overwrite((ids) => [...new Set(ids)]);
