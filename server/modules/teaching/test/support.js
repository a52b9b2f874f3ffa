import { lessonIdOf } from "../../../../rules/lessons.js";
import { instantOf } from "../../../../rules/schoolTime.js";

/** The day on which a test school's clock starts. */
export const MONDAY = "2031-03-03";

/** The teacher's Monday morning with 8A. */
export const slotBody = (school, changes) => ({
  classId: school.classA.id,
  subjectId: school.subject.id,
  teacherId: school.teacher.id,
  weekday: 1,
  start: "07:30",
  end: "09:00",
  ...changes,
});

export const addSlot = (school, changes) =>
  school.admin.post("/schedule-slots", slotBody(school, changes));

export const lessonPath = (slot, date = MONDAY) => `/lessons/${lessonIdOf(slot.id, date)}`;

export const lessonsFor = async (client, from, to = from, filters) =>
  (await client.get(`/lessons?${new URLSearchParams({ from, to, ...filters })}`)).items;

/** `marks` are `[student, mark]` pairs. */
export const callRoll = (teacher, slot, date, marks = []) =>
  teacher.put(`${lessonPath(slot, date)}/roll-call`, {
    marks: marks.map(([{ id }, mark]) => ({ studentId: id, mark })),
  });

export const travelTo = (school, date, time = "08:00") =>
  school.clock.set(instantOf(date, time, school.timeZone));

export const isoAt = (school, date, time) =>
  new Date(instantOf(date, time, school.timeZone)).toISOString();
