import { z } from "zod";
import { ROLL_MARKS } from "../lessons.js";
import { blankable, calendarDate, clockTime, id, idList, text, timestamp } from "./fields.js";
import { problem } from "./problems.js";

const endsAfterStart = [
  ({ start, end }) => start < end,
  problem(["Harus setelah jam mulai", "Must be after the start"], "end"),
];

export const schoolDate = calendarDate.refine(
  (date) => date.startsWith("20"),
  problem(["Pilih tanggal antara tahun 2000 dan 2099", "Choose a date from 2000 to 2099"]),
);

export const slotInput = z
  .object({
    classId: id,
    subjectId: id,
    teacherId: id,
    weekday: z.int().min(1).max(6),
    start: clockTime,
    end: clockTime,
  })
  .refine(...endsAfterStart);

/** Replaces any earlier change. With nothing in it, the lesson goes back to the timetable's. */
export const lessonChangeInput = z.object({
  cancelled: z.boolean().default(false),
  movedTo: z
    .object({ date: schoolDate, start: clockTime, end: clockTime })
    .refine(...endsAfterStart)
    .nullable()
    .default(null),
  substituteId: blankable(id),
  note: blankable(text(200)),
});

export const rollCallInput = z.object({
  marks: z.array(z.object({ studentId: id, mark: z.enum(ROLL_MARKS) })).max(1000),
});

export const examCopyInput = z
  .object({
    title: text(150),
    classIds: idList(500),
    opensAt: timestamp,
    closesAt: timestamp,
    status: z.enum(["draft", "published"]).default("draft"),
  })
  .refine(
    ({ classIds }) => classIds.length > 0,
    problem(["Pilih setidaknya satu kelas", "Choose at least one class"], "classIds"),
  )
  .refine(
    ({ opensAt, closesAt }) => opensAt < closesAt,
    problem(["Harus setelah waktu buka", "Must be after the opening time"], "closesAt"),
  );
