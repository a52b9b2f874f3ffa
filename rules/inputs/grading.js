import { z } from "zod";
import { EXAM_LIMITS } from "../examLimits.js";
import { blankable, calendarDate, id, idList, text, timestamp } from "./fields.js";
import { problem } from "./problems.js";

export const ASSESSMENT_KINDS = ["paper", "practical"];
export const COMMENT_LENGTH = 1000;
const MAX_STUDENTS = 5000;

const hasAtMost = (decimals) => (value) => Number(value.toFixed(decimals)) === value;

/** An essay's points, out of `max`. Null leaves it unmarked. */
export const pointsInput = (max) =>
  z
    .number()
    .min(0)
    .max(max)
    .refine(hasAtMost(2), problem(["Paling banyak dua angka desimal", "At most two decimals"]))
    .nullable();

export const markInput = (max = EXAM_LIMITS.points) =>
  z.object({ points: pointsInput(max), comment: blankable(text(COMMENT_LENGTH, 0)) });

const score = z
  .number()
  .min(0)
  .max(100)
  .refine(hasAtMost(1), problem(["Paling banyak satu angka desimal", "At most one decimal"]))
  .nullable();

export const passMarkInput = z.object({ passMark: score });

export const keyInput = z
  .object({
    correctIndex: z
      .int()
      .min(0)
      .max(EXAM_LIMITS.maxOptions - 1)
      .optional(),
    voided: z.boolean().optional(),
    reason: blankable(text(300, 0)),
  })
  .refine(
    ({ correctIndex, voided }) => correctIndex !== undefined || voided !== undefined,
    problem(["Pilih kunci atau anulir soal", "Choose a key or void the question"], "correctIndex"),
  );

/** Whose grades to publish or withdraw. Without `studentIds` it is everyone's. */
export const gradeSelection = z
  .object({
    examId: id.optional(),
    assessmentId: id.optional(),
    studentIds: idList(MAX_STUDENTS).optional(),
  })
  .refine(
    ({ examId, assessmentId }) => Boolean(examId) !== Boolean(assessmentId),
    problem(["Isi examId atau assessmentId", "Give either examId or assessmentId"], "examId"),
  );

export const remedialInput = z
  .object({
    title: text(150),
    opensAt: timestamp,
    closesAt: timestamp,
    capped: z.boolean().default(true),
    status: z.enum(["draft", "published"]).default("published"),
  })
  .refine(
    ({ opensAt, closesAt }) => closesAt > opensAt,
    problem(["Harus setelah waktu buka", "Must be after the opening time"], "closesAt"),
  );

export const assessmentInput = z.object({
  title: text(150),
  kind: z.enum(ASSESSMENT_KINDS),
  classId: id,
  subjectId: id,
  date: calendarDate,
  passMark: score.default(null),
});

/** From a student's id to their score. Null removes it, and a student left out keeps theirs. */
export const scoresInput = z.object({ scores: z.record(id, score) });

export const gradebookQuery = z
  .object({
    classId: id,
    subjectId: id,
    from: calendarDate.optional(),
    to: calendarDate.optional(),
  })
  .refine(
    ({ from, to }) => !from || !to || from <= to,
    problem(["Tidak boleh sebelum tanggal awal", "Must not be before the first date"], "to"),
  );
