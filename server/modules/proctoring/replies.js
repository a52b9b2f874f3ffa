import { z } from "zod";
import { timestamp } from "../../../rules/inputs/fields.js";
import { attemptProgress, staffExam } from "../exams/index.js";

const string = z.string();
const number = z.number();
const boolean = z.boolean();

const presence = z.object({ id: string, connected: boolean, lastSeenAt: timestamp });

export const presenceChange = z.object({ examId: string, attempts: z.array(presence) });

const student = z.object({
  studentId: string,
  name: string,
  studentNumber: string.nullable(),
  classId: string.nullable(),
  className: string,
  listing: string.nullable(),
  extraMin: number,
  makeUp: z.object({ opensAt: timestamp, closesAt: timestamp }).nullable(),
  attempt: attemptProgress
    .omit({ score: true, unmarkedEssays: true })
    .extend({
      ...presence.shape,
      lateAnswers: number,
      triedOtherDevice: boolean,
      awaitsDevice: boolean,
    })
    .nullable(),
});

/** Proctors get it too, so it holds no key, answer or score. */
export const monitorReply = z.object({
  exam: staffExam,
  staff: z.array(z.object({ id: string, name: string, duty: string })),
  students: z.array(student),
  leftOut: z.array(z.object({ studentId: string, name: string, className: string.nullable() })),
});

export const logEntry = z.object({
  id: string,
  at: timestamp,
  action: string,
  actorName: string.nullable(),
  reason: string.nullable(),
  minutes: number.nullable(),
  people: z.array(z.object({ id: string, name: string })),
});

export const timelineReply = z.object({
  violations: z.array(
    z.object({
      id: string,
      kind: string,
      cause: string.nullable(),
      durationMs: number.nullable(),
      at: timestamp,
      weight: string,
      forgivenAt: timestamp.nullable(),
    }),
  ),
  actions: z.array(logEntry),
  lateAnswers: z.array(
    z.object({
      questionId: string,
      deviceId: string,
      seq: number,
      number,
      reason: string,
      updatedAt: timestamp,
      replacesAnswer: boolean,
      // Only authors get these two: an option's letter, or the start of an essay.
      given: string.nullable().optional(),
      counted: string.nullable().optional(),
    }),
  ),
});

/** How many students an action applied to. Those it no longer fits are passed over. */
export const changedReply = z.object({ changed: number });
