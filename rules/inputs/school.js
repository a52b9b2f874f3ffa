import { z } from "zod";
import { TIME_ZONES } from "../schoolTime.js";
import { GRADE_YEARS, PUPIL_OUTCOMES } from "../schoolYear.js";
import { blankable, calendarDate, id, mediaUrl, text } from "./fields.js";
import { problem } from "./problems.js";

export const classInput = z.object({
  name: text(30),
  year: z.literal(GRADE_YEARS),
  homeroomTeacherId: blankable(id),
});

export const subjectInput = z.object({ name: text(80) });

export const schoolInput = z.object({
  name: text(120),
  timeZone: z.enum(Object.keys(TIME_ZONES)),
  logoUrl: blankable(mediaUrl),
});

export const semesterInput = z
  .object({ name: text(60), startsOn: calendarDate, endsOn: calendarDate })
  .refine(
    ({ startsOn, endsOn }) => endsOn > startsOn,
    problem(["Harus sesudah tanggal mulai", "Must be after the first day"], "endsOn"),
  );

/** `to` is the name of next year's class. For a whole class, none means that it graduates. */
export const promotionInput = z.object({
  classes: z
    .array(z.object({ classId: id, to: blankable(text(30)) }))
    .min(1)
    .max(200),
  pupils: z
    .array(
      z
        .object({ studentId: id, outcome: z.enum(PUPIL_OUTCOMES), to: blankable(text(30)) })
        .refine(
          ({ outcome, to }) => outcome !== "moves" || to,
          problem(["Pilih kelas tujuan", "Choose the class to move to"], "to"),
        ),
    )
    .max(5000)
    .default([]),
});
