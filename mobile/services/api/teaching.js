import { post, put, read, readAll, remove } from "./client";

export const allSlots = () => readAll("/schedule-slots");
export const saveSlot = (id, slot) =>
  id ? put(`/schedule-slots/${id}`, slot) : post("/schedule-slots", slot);
export const deleteSlot = (id) => remove(`/schedule-slots/${id}`);

export const lessonsBetween = (from, to, whose) => read("/lessons", { from, to, ...whose });
export const changeLesson = (id, change) => put(`/lessons/${id}`, change);

export const rollCallOf = (lessonId) => read(`/lessons/${lessonId}/roll-call`);
export const saveRollCall = (lessonId, marks) => put(`/lessons/${lessonId}/roll-call`, { marks });
export const recapPath = (classId) => `/classes/${classId}/roll-recap`;
export const rollRecap = (classId, filters) => read(recapPath(classId), filters);

export const examCalendar = (filters) => read("/exam-calendar", filters);
export const examClashes = (planned) => read("/exam-calendar/clashes", planned, { secret: true });
export const copyExam = (id, copy) => post(`/exams/${id}/copies`, copy);

export const ownClasses = () => readAll("/teaching/classes");
export const teacherToDo = () => read("/teaching/to-do");
export const classActivity = (id, days) =>
  read(`/classes/${id}/activity`, { days }, { secret: true });
export const studentActivity = (id, days) =>
  read(`/students/${id}/activity`, { days }, { secret: true });
