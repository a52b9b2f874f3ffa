import { translator } from "../../locales";
import {
  formatDateTime,
  formatDay,
  formatPeriod,
  formatTime,
  zoneLabel,
} from "../../services/formats";
import { html, printReport, signaturesOf, tableOf } from "../../services/reports";
import { classOptionsOf, deedOf, joined, namesOf } from "./wording";

const { t } = translator;
const text = (name, values) => t(`monitor.print.${name}`, values);

const STYLE = `
  dl { display: grid; grid-template-columns: 11em 1fr; gap: 3pt; }
  dd { margin: 0; }
  .list td { height: 17pt; }
  .list th:last-child { width: 24%; }
  .notes { white-space: pre-wrap; min-height: 48pt; border: 1px solid gray; padding: 5pt; }`;

const BLANK = "……………………";

const factsOf = (facts) =>
  html`<dl>${facts.map(([label, value]) => html`<dt>${label}</dt><dd>: ${value}</dd>`)}</dl>`;

const headingFacts = ({ exam, students, room }) => [
  [t("common.subject"), exam.subjectName],
  [
    t("common.class"),
    classOptionsOf(students)
      .map(({ label }) => label)
      .join(", "),
  ],
  [text("room"), room || BLANK],
  [text("window"), `${formatPeriod(exam.opensAt, exam.closesAt)} ${zoneLabel()}`],
  [text("duration"), t("common.minutes", { count: exam.durationMin })],
];

/** With several proctors, nothing says who kept which room, so they write their own names. */
function signatures({ exam, staff }) {
  const proctors = staff.filter(({ duty }) => duty === "proctor");
  return signaturesOf([
    { title: text("proctor"), name: proctors.length === 1 && proctors[0].name },
    { title: text("teacher"), name: staff.find(({ id }) => id === exam.createdBy)?.name },
  ]);
}

const print = (title, { exam }, body) =>
  printReport({ title, subtitle: exam.title, body, style: STYLE });

export function printAttendanceList(sitting) {
  const headings = ["number", "studentNumber", "name", "class", "started", "finished", "signature"];
  const rows = sitting.students.map(({ studentNumber, name, className, attempt }, index) => [
    index + 1,
    studentNumber,
    name,
    className,
    attempt && formatTime(attempt.startedAt),
    attempt?.submittedAt && formatTime(attempt.submittedAt),
    "",
  ]);
  const table = tableOf(
    headings.map((name) => text(name)),
    rows,
  );
  return print(
    text("attendance"),
    sitting,
    html`${factsOf(headingFacts(sitting))}<div class="list">${table}</div>${signatures(sitting)}`,
  );
}

const sectionOf = (title, headings, rows) =>
  html`<h2>${text(title)}</h2>
    ${
      rows.length
        ? tableOf(
            headings.map((name) => text(name)),
            rows,
          )
        : text("none")
    }`;

function actionRows(log, students) {
  const inRoom = new Set(students.map(({ studentId }) => studentId));
  return log.flatMap((entry) => {
    const people = entry.people.filter(({ id }) => inRoom.has(id));
    if (!people.length) return [];
    const by = joined(entry.actorName, entry.reason);
    return [[formatDateTime(entry.at), deedOf(entry), namesOf(people), by]];
  });
}

/** The berita acara: who sat, who did not, and what happened. */
export function printExamReport(sitting, log) {
  const { exam, students, notes } = sitting;
  const present = students.filter(({ attempt }) => attempt);
  const absent = students.filter(({ attempt }) => !attempt);
  // ISO strings in UTC sort as their instants do.
  const [firstStart = exam.opensAt] = present.map(({ attempt }) => attempt.startedAt).sort();
  const facts = [
    ...headingFacts(sitting),
    [text("assigned"), students.length],
    [text("present"), present.length],
    [text("absent"), absent.length],
  ];
  const absentRows = absent.map(({ name, className, makeUp }) => [
    name,
    className,
    makeUp && t("monitor.makeUp", { at: formatDateTime(makeUp.opensAt) }),
  ]);
  const violationRows = present
    .filter(({ attempt }) => attempt.violations)
    .map(({ name, className, attempt }) => [name, className, attempt.violations]);
  return print(
    text("report"),
    sitting,
    html`<p>${text("opening", { day: formatDay(firstStart), title: exam.title })}</p>
      ${factsOf(facts)}
      ${sectionOf("absent", ["name", "class", "remark"], absentRows)}
      ${sectionOf("violations", ["name", "class", "count"], violationRows)}
      ${sectionOf("actions", ["window", "action", "name", "by"], actionRows(log, students))}
      <h2>${text("notes")}</h2>
      <div class="notes">${notes}</div>
      <p>${text("closing")}</p>
      ${signatures(sitting)}`,
  );
}
