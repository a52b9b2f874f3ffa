import { inSchoolTime } from "../../services/formats";

export const MARK_TONES = {
  present: "good",
  izin: "info",
  sakit: "info",
  alpa: "bad",
  late: "warn",
};

export const joined = (...parts) => parts.filter(Boolean).join(" · ");

export const timesOf = ({ start, end }) => `${start}–${end}`;

export const shortDay = (date) => inSchoolTime(date).format("ddd D MMM");

export const lessonName = (lesson) => joined(lesson.className, lesson.subjectName);

export const lessonTime = (lesson) => `${shortDay(lesson.date)}, ${timesOf(lesson)}`;

export const rollCallHref = (lesson) => `/portal/roll-calls/${lesson.id}`;
