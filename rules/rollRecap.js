import { ROLL_MARKS } from "./lessons.js";

export const ROLL_COLUMNS = ["present", ...ROLL_MARKS];

/** A recap counts lessons, or whole days as a report card does. */
export const RECAP_UNITS = ["lesson", "day"];

/** The recap's columns, the same on screen, on paper and in the spreadsheet. */
export const RECAP_HEADINGS = {
  name: ["Nama", "Name"],
  studentNumber: ["Nomor siswa", "Student number"],
  present: ["Hadir", "Present"],
  izin: ["Izin", "Excused"],
  sakit: ["Sakit", "Sick"],
  alpa: ["Alpa", "Absent"],
  late: ["Telat", "Late"],
  rate: ["Kehadiran (%)", "Attendance (%)"],
};

const ABSENCES = ["sakit", "izin", "alpa"];

const countOf = (marks, mark) => marks.filter((other) => other === mark).length;

/** A day is an absence only if every lesson was missed, and then of its commonest kind, the milder on a tie. */
function markOfDay(marks) {
  if (!marks.every((mark) => ABSENCES.includes(mark)))
    return marks.includes("late") ? "late" : "present";
  return ABSENCES.reduce((best, mark) =>
    countOf(marks, mark) > countOf(marks, best) ? mark : best,
  );
}

function dayMarksOf(entries) {
  const days = new Map(entries.map(({ date }) => [date, []]));
  for (const { date, mark } of entries) days.get(date).push(mark);
  return [...days.values()].map(markOfDay);
}

/** Counts one student's `{ date, mark }` entries. Late still attends, and with no roll calls there is no `rate`. */
export function tallyOf(entries, unit = "lesson") {
  const marks = unit === "day" ? dayMarksOf(entries) : entries.map(({ mark }) => mark);
  const counts = Object.fromEntries(ROLL_COLUMNS.map((mark) => [mark, countOf(marks, mark)]));
  const attended = counts.present + counts.late;
  return {
    ...counts,
    total: marks.length,
    rate: marks.length ? Math.round((attended * 1000) / marks.length) / 10 : null,
  };
}
