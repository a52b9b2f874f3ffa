import { SCHOOL_WEEKDAYS, WEEKDAY_NAMES } from "../../../../rules/timetable.js";
import { readSheets } from "../../../platform/files/sheets.js";
import { CLASS_HEADINGS } from "../classFinder.js";
import { wordOf } from "../headings.js";
import { eachRow, refuse, RowProblem } from "../problems.js";
import { readRecords } from "../tables.js";

const LAYOUT = {
  anchor: "subject",
  fields: {
    day: ["hari", "day", "weekday"],
    subject: [
      "matapelajaran",
      "mapel",
      "namamatapelajaran",
      "namamapel",
      "pelajaran",
      "bidangstudi",
      "subject",
    ],
    teacher: [
      "guru",
      "namaguru",
      "gurupengampu",
      "gurumapel",
      "gurupengajar",
      "pengampu",
      "pengajar",
      "teacher",
      "teachername",
      "emailguru",
      "nip",
    ],
    className: CLASS_HEADINGS,
    start: ["mulai", "jammulai", "waktumulai", "dari", "start", "starttime", "from"],
    end: ["selesai", "jamselesai", "waktuselesai", "sampai", "akhir", "end", "endtime", "to"],
    span: ["waktu", "pukul", "time", "jam", "jampelajaran"],
  },
  isEnough: (columns) =>
    [["day"], ["subject"], ["teacher"], ["start", "span"]].every((any) =>
      any.some((field) => field in columns),
    ),
  noTable: refuse.noTimetableTable,
};

const NO_LESSON = /istirahat|upacara|ishoma|sh?[ao]lat|senam|literasi|pembiasaan|break|recess/i;
const CLOCK = /^(\d\d?)(?:[:.,](\d\d?))?(?::00)? ?(am|pm|wita?|wib)?$/i;
const FIRST_HOUR = 5;

export function readWeekday(cell = "") {
  const word = wordOf(cell);
  const isMeant = (day) =>
    word === String(day) ||
    (word.length > 2 && WEEKDAY_NAMES[day].some((name) => name.toLowerCase().startsWith(word)));
  const weekday = SCHOOL_WEEKDAYS.find(isMeant);
  if (!weekday) throw new RowProblem("badDay", { value: cell });
  return weekday;
}

/** Excel keeps a typed 07.40 as the number 7.4. An early hour is more likely a period's number. */
export function readClock(cell = "") {
  const [, typedHour, minutes = "", half = ""] = CLOCK.exec(cell.trim()) ?? [];
  const hour = /pm/i.test(half) ? (typedHour % 12) + 12 : Number(typedHour);
  const time = `${String(hour).padStart(2, "0")}:${minutes.padEnd(2, "0")}`;
  return hour >= FIRST_HOUR && hour < 24 && time.slice(3) < "60" ? time : undefined;
}

function lessonOf({ values, titleClass }) {
  const typed = values.start
    ? [values.start, values.end]
    : (values.span ?? "").split(/[-–—]|s\.?\/?d\.?|sampai/i);
  const [start, end] = typed.map((cell) => readClock(cell));
  const weekday = readWeekday(values.day);
  if (!(start < end)) throw new RowProblem("badTime", { value: typed.filter(Boolean).join("–") });
  const { className = titleClass ?? "", subject = "", teacher = "" } = values;
  if (!wordOf(subject) || subject.length > 80) throw new RowProblem("badSubject");
  return { lesson: { weekday, start, end, className, subject, teacher } };
}

/** A day or a class is often written once, in a merged cell over all its rows. */
function filledDown(records) {
  let above = {};
  return records.map((record) => {
    const { day, className } = above.sheet === record.sheet ? above.values : {};
    above = { ...record, values: { day, className, ...record.values } };
    return above;
  });
}

/** Reads a timetable as `[{ sheet, row, label, lesson | problem }]`. Runs in a worker. */
export async function readTimetable(bytes) {
  const isPause = ({ teacher, subject }) => !teacher && (!subject || NO_LESSON.test(subject));
  const records = filledDown(readRecords(await readSheets(bytes), LAYOUT)).filter(
    ({ values, problem }) => problem || !isPause(values),
  );
  return eachRow(records, lessonOf).map(({ sheet, row, values, lesson, problem }) => ({
    sheet,
    row,
    label: values.subject ?? "",
    lesson,
    problem,
  }));
}
