import { averageOf, isBelow } from "./gradebook.js";
import { say } from "./language.js";

// The screen, the printed page and the spreadsheet all draw these tables, so they cannot differ.
// A table is { keys, headings, rows, footer }, and a cell is text, a number, or null for nothing.

const STATUS_TEXTS = {
  waiting: ["Belum mulai", "Not started"],
  running: ["Mengerjakan", "In progress"],
  absent: ["Tidak ikut", "Absent"],
  unmarked: ["Belum dinilai", "To mark"],
  scored: ["Belum terbit", "Not published"],
  published: ["Terbit", "Published"],
};

const TEXTS = {
  name: ["Nama", "Name"],
  number: ["Nomor siswa", "Student number"],
  className: ["Kelas", "Class"],
  score: ["Nilai", "Score"],
  status: ["Status", "Status"],
  result: ["Ketuntasan", "Result"],
  remedial: ["Remedial", "Remedial"],
  counted: ["Nilai akhir", "Counted"],
  average: ["Rata-rata", "Average"],
  noScore: ["Belum ada", "No score"],
  passed: ["Tuntas", "Passed"],
  below: ["Belum tuntas", "Below pass mark"],
};

/** `columns` are `{ key, heading, cell(row), averaged?(row) }`, of which the first holds the names. */
function tableOf(columns, rows, language) {
  const footer = columns.map(({ averaged }) => (averaged ? averageOf(rows.map(averaged)) : ""));
  return {
    keys: columns.map(({ key }) => key),
    headings: columns.map(({ key, heading = say(TEXTS[key], language) }) => heading),
    rows: rows.map((row) => columns.map(({ cell }) => cell(row))),
    footer: [say(TEXTS.average, language), ...footer.slice(1)],
  };
}

const NAME = { key: "name", cell: (row) => row.name };
const NUMBER = { key: "number", cell: (row) => row.studentNumber };
const scores = (key, cell) => ({ key, cell, averaged: cell });

/** The rows of one exam's gradebook. */
export function examTable({ passMark, remedials }, rows, language) {
  const resultOf = ({ counted }) =>
    counted === null
      ? null
      : say(isBelow(counted, passMark) ? TEXTS.below : TEXTS.passed, language);
  const columns = [
    NAME,
    scores("score", (row) => row.score),
    { key: "status", cell: (row) => say(STATUS_TEXTS[row.status], language) },
    remedials.length > 0 && scores("remedial", (row) => row.remedialScore),
    remedials.length > 0 && scores("counted", (row) => row.counted),
    passMark !== null && { key: "result", cell: resultOf },
    { key: "className", cell: (row) => row.className },
    NUMBER,
  ];
  return tableOf(columns.filter(Boolean), rows, language);
}

/** A class by its exams and assessments. */
export function classTable({ columns, rows }, language) {
  // An empty box in paper or practical work does not say whether the student was there.
  const shown = (cell, isExam) =>
    cell && (cell.score ?? say(isExam ? STATUS_TEXTS[cell.status] : TEXTS.noScore, language));
  const works = columns.map(({ title, isExam }, index) => ({
    key: "work",
    heading: title,
    cell: (row) => shown(row.cells[index], isExam),
    averaged: (row) => row.cells[index]?.score,
  }));
  return tableOf([NAME, scores("average", (row) => row.average), ...works, NUMBER], rows, language);
}
