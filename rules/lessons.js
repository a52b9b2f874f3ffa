import { addDays, instantOf, weekdayOf } from "./schoolTime.js";

/** Everyone without one of these marks is present. */
export const ROLL_MARKS = ["izin", "sakit", "alpa", "late"];

/** How far back Home asks for roll calls. */
export const ROLL_REMINDER_DAYS = 7;

export const lessonIdOf = (slotId, plannedDate) => `${slotId}_${plannedDate}`;

export function readLessonId(id) {
  const [slotId, plannedDate] = id.split("_");
  return { slotId, plannedDate };
}

export function datesBetween(from, to) {
  const dates = [];
  for (let date = from; date <= to; date = addDays(date, 1)) dates.push(date);
  return dates;
}

/** The lessons that weekly slots give from one date to another, before any change. */
export const plannedLessons = (slots, from, to) =>
  datesBetween(from, to).flatMap((date) => {
    const weekday = weekdayOf(date);
    return slots
      .filter((slot) => slot.weekday === weekday && slot.startsOn <= date)
      .map((slot) => ({
        id: lessonIdOf(slot.id, date),
        slotId: slot.id,
        classId: slot.classId,
        subjectId: slot.subjectId,
        teacherId: slot.teacherId,
        plannedDate: date,
        plannedStart: slot.start,
        plannedEnd: slot.end,
        date,
        start: slot.start,
        end: slot.end,
        cancelled: false,
        substituteId: null,
        note: null,
        rosterAt: null,
        predatesSlot: date < slot.setOn,
      }));
  });

export const isMoved = (lesson) =>
  lesson.date !== lesson.plannedDate ||
  lesson.start !== lesson.plannedStart ||
  lesson.end !== lesson.plannedEnd;

/** Who stands in front of the class. */
export const leaderOf = (lesson) => lesson.substituteId ?? lesson.teacherId;

export const hasStarted = (lesson, now, timeZone) =>
  instantOf(lesson.date, lesson.start, timeZone) <= now;

/** What a date shows, in order. A moved lesson also leaves a trace, `movedAway`, where it was planned. */
export function agendaFor(lessons, date) {
  const held = lessons.filter((lesson) => lesson.date === date);
  const traces = lessons
    .filter((lesson) => lesson.plannedDate === date && lesson.date !== date)
    .map((lesson) => ({ ...lesson, movedAway: true }));
  const startOf = (lesson) => (lesson.movedAway ? lesson.plannedStart : lesson.start);
  return [...traces, ...held].sort((a, b) => startOf(a).localeCompare(startOf(b)));
}
