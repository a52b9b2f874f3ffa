import { z } from "zod";
import { id, idList, text, timestamp } from "./fields.js";
import { problem } from "./problems.js";

const several = z.array(id).min(1).pipe(idList(2000));

export const reasonInput = z.object({ reason: text(300) });

export const attemptsInput = reasonInput.extend({ attemptIds: several });

export const unlockInput = attemptsInput.extend({ giveTimeBack: z.boolean().default(false) });

export const studentsInput = reasonInput.extend({ studentIds: several });

export const extraTimeInput = studentsInput.extend({ minutes: z.int().min(1).max(120) });

// `undo` lets the device that the attempt was moved away from take it again.
export const moveInput = reasonInput.extend({ undo: z.boolean().default(false) });

export const acceptInput = reasonInput.extend({
  // With `seq`, what is accepted is what the teacher was shown.
  answers: z
    .array(z.object({ questionId: id, deviceId: text(200), seq: z.int().min(0) }))
    .min(1)
    .max(1000),
});

export const makeUpInput = studentsInput
  .extend({ opensAt: timestamp, closesAt: timestamp })
  .refine(
    ({ opensAt, closesAt }) => closesAt > opensAt,
    problem(["Harus setelah waktu buka", "Must be after the opening time"], "closesAt"),
  );

// Null leaves it to the student's class again.
export const listingInput = studentsInput.extend({
  listing: z.enum(["added", "left_out"]).nullable(),
});

export const proctorsInput = z.object({ proctorIds: idList(100) });
