import { z } from "zod";
import { timestamp } from "../../../rules/inputs/fields.js";
import { authoredQuestion } from "../exams/index.js";

const string = z.string();
const number = z.number();
const boolean = z.boolean();
const score = number.nullable();

export const counted = z.object({ count: number });

const student = z.object({ studentId: string, name: string, studentNumber: string.nullable() });
const standing = student.extend({ status: string, score });

export const gradeReply = z.object({
  id: string,
  studentId: string,
  subjectId: string,
  subjectName: string,
  examId: string.nullable(),
  assessmentId: string.nullable(),
  title: string,
  type: string,
  date: string,
  score: number,
  passMark: score,
  isRemedial: boolean,
  canReview: boolean,
  publishedAt: timestamp,
});

export const examGradebook = z.object({
  id: string,
  title: string,
  subjectId: string,
  subjectName: string,
  opensAt: timestamp,
  passMark: score,
  hasEssays: boolean,
  isReviewReleased: boolean,
  originalId: string.nullable(),
  remedials: z.array(z.object({ id: string, title: string })),
  rows: z.array(
    standing.extend({
      classId: string.nullable(),
      className: string,
      attemptId: string.nullable(),
      unmarkedEssays: number,
      remedialScore: score,
      counted: score,
      needsRemedial: boolean,
    }),
  ),
});

export const markReply = z.object({ points: score, comment: string.nullable() });

export const essaysReply = z.object({
  title: string,
  questions: z.array(authoredQuestion),
  attempts: z.array(
    z.object({
      id: string,
      name: string,
      classId: string.nullable(),
      className: string,
      // In the order of `questions`.
      answers: z.array(markReply.extend({ text: string.nullable() })),
    }),
  ),
});

export const regradeReply = z.object({
  changes: z.array(
    student.extend({ className: string, from: score, to: score, isPublished: boolean }),
  ),
  // Students with essays still to mark, whose score will be affected once they have one.
  unscored: number,
});

export const paperReply = z.object({
  examId: string,
  title: string,
  name: string,
  score,
  questions: z.array(
    authoredQuestion.omit({ pinnedOptions: true, examId: true, order: true }).extend({
      answer: markReply.extend({ choiceIndex: number.nullable(), text: string.nullable() }),
    }),
  ),
});

export const assessmentReply = z.object({
  id: string,
  title: string,
  kind: string,
  classId: string,
  subjectId: string,
  date: string,
  passMark: score,
});

export const assessmentInFull = assessmentReply.extend({
  className: string,
  subjectName: string,
  rows: z.array(standing),
});

export const gradebookChoice = z.object({
  classId: string,
  className: string,
  subjectId: string,
  subjectName: string,
  isArchived: boolean,
});

export const classGradebook = z.object({
  className: string,
  subjectName: string,
  columns: z.array(
    z.object({
      id: string,
      isExam: boolean,
      title: string,
      date: string,
      passMark: score,
      originalId: string.optional(),
      capped: boolean.optional(),
    }),
  ),
  rows: z.array(
    student.extend({
      // In the order of `columns`. Null is work that was not set for this student.
      cells: z.array(z.object({ status: string, score }).nullable()),
      average: score,
    }),
  ),
});

export const logEntry = z.object({
  id: string,
  at: timestamp,
  action: string,
  actorName: string.nullable(),
  studentName: string.nullable(),
  reason: string.nullable(),
  details: z.record(string, z.unknown()),
});
