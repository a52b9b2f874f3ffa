import { z } from "zod";
import { timestamp } from "../../../rules/inputs/fields.js";
import { ROLL_COLUMNS } from "../../../rules/rollRecap.js";

const string = z.string();
const number = z.number();
const boolean = z.boolean();

const taught = z.object({
  id: string,
  classId: string,
  className: string,
  subjectId: string,
  subjectName: string,
  teacherId: string,
  teacherName: string,
  start: string,
  end: string,
});

export const slotReply = taught.extend({ weekday: number });

export const lessonReply = taught.extend({
  date: string,
  plannedDate: string,
  plannedStart: string,
  plannedEnd: string,
  cancelled: boolean,
  substituteId: string.nullable(),
  substituteName: string.nullable(),
  note: string.nullable(),
  rollCalled: boolean,
  holiday: string.nullable(),
});

export const studentHeading = z.object({
  id: string,
  name: string,
  studentNumber: string.nullable(),
});

export const rollTally = z.object({
  ...Object.fromEntries(ROLL_COLUMNS.map((column) => [column, number])),
  total: number,
  rate: number.nullable(),
});

/** All that one teacher learns of another's exam: never its token or questions. */
export const examHeading = z.object({
  id: string,
  title: string,
  type: string,
  subjectName: string,
  opensAt: timestamp,
  closesAt: timestamp,
});
