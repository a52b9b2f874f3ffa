import { z } from "zod";
import { timestamp } from "../../../rules/inputs/fields.js";
import { formulaSheet } from "../questions/index.js";

const string = z.string();
const number = z.number();
const boolean = z.boolean();

/** A question as a student may see it. It never has a key. */
const shownQuestion = z.object({
  id: string,
  kind: string,
  text: string,
  imageUrl: string.nullable(),
  passage: string.nullable(),
  options: z.array(string),
  optionImageUrls: z.array(string.nullable()),
  points: number,
});

export const authoredQuestion = shownQuestion.extend({
  examId: string,
  order: number,
  pinnedOptions: z.array(number),
  correctIndex: number.nullable(),
  modelAnswer: string.nullable(),
  voided: boolean,
});

const examHeading = z.object({
  id: string,
  title: string,
  subjectId: string,
  subjectName: string,
  type: string,
  status: string,
  opensAt: timestamp,
  closesAt: timestamp,
  durationMin: number,
  questionCount: number,
  maxViolations: number,
  showResult: boolean,
});

/** The times and the duration are this student's own. */
export const studentExam = examHeading.extend({
  state: z.enum(["upcoming", "open", "missed", "submitted", "graded"]),
  attemptId: string.nullable(),
  gradeScore: number.nullable(),
});

export const staffExam = examHeading.extend({
  duty: z.enum(["author", "proctor", "admin"]),
  classIds: z.array(string),
  classNames: z.array(string),
  createdBy: string,
  accessToken: string.optional(),
  shuffleQuestions: boolean,
  shuffleOptions: boolean,
  passMark: number.nullable(),
  revision: number,
  attemptCount: number,
});

/** Only authors get `questions`. */
export const staffExamInFull = staffExam.extend({
  coAuthorIds: z.array(string),
  proctorIds: z.array(string),
  addedStudentIds: z.array(string),
  questions: z.array(authoredQuestion).optional(),
});

export const attemptStatus = z.object({
  id: string,
  state: string,
  deadline: timestamp,
  violations: number,
  strikes: number,
  serverTime: timestamp,
});

const violation = z.object({
  id: string,
  kind: string,
  cause: string.nullable(),
  durationMs: number.nullable(),
  at: timestamp,
  weight: string,
});

export const violationEvent = violation.extend({
  attemptId: string,
  examId: string,
  studentId: string,
});

export const attemptReply = attemptStatus.extend({
  examId: string,
  studentId: string,
  title: string,
  maxViolations: number,
  showResult: boolean,
  startedAt: timestamp,
  submittedAt: timestamp.nullable(),
  endedBy: string.nullable(),
  score: number.nullable(),
  unmarkedEssays: number,
  questionOrder: z.array(string),
  questions: z.array(shownQuestion),
  formulas: formulaSheet.optional(),
  answers: z.array(
    z.object({
      questionId: string,
      choiceIndex: number.nullable(),
      text: string.nullable(),
      unsure: boolean,
      seq: number,
    }),
  ),
  // Those that count and were not forgiven, oldest first.
  countedViolations: z.array(violation),
  lastSeq: number,
  keptAside: number,
});

export const attemptResult = attemptReply
  .pick({
    id: true,
    examId: true,
    title: true,
    state: true,
    showResult: true,
    submittedAt: true,
    endedBy: true,
    score: true,
    unmarkedEssays: true,
    violations: true,
    keptAside: true,
  })
  .extend({ answered: number, questionCount: number, isOnThisDevice: boolean });

export const attemptProgress = z.object({
  id: string,
  examId: string,
  studentId: string,
  state: string,
  answered: number,
  violations: number,
  strikes: number,
  startedAt: timestamp,
  deadline: timestamp,
  submittedAt: timestamp.nullable(),
  lockedAt: timestamp.nullable(),
  endedBy: string.nullable(),
  score: number.nullable(),
  unmarkedEssays: number,
});
