import { classKeyOf } from "../../../rules/classNames.js";
import { RowProblem } from "./problems.js";

export const CLASS_HEADINGS = [
  "rombelsaatini",
  "rombel",
  "namarombel",
  "rombonganbelajar",
  "tingkatrombel",
  "kelas",
  "namakelas",
  "kelassaatini",
  "kelasrombel",
  "kls",
  "class",
  "classname",
];

// Excel reads "7-1" as a date, and "9 A" as nine in the morning.
const DATE_OR_TIME =
  /^\d{4}-\d\d-\d\d|^\d\d?:\d\d|^\d\d?\/\d\d?\/\d\d|^\d\d?-(jan|feb|mar|apr|may|mei|jun|jul|aug|agu|sep|oct|okt|nov|dec|des)$/i;

/** Makes `find(typed)`, which gives the one of `classes` that is meant, however it is written. */
export function classFinder(classes) {
  const byName = new Map(classes.map((known) => [known.name.toLowerCase(), known]));
  const byKey = new Map(classes.map((known) => [classKeyOf(known.name), known]));
  return (typed) => {
    if (DATE_OR_TIME.test(typed)) throw new RowProblem("classIsDate", { value: typed });
    return byName.get(typed.toLowerCase()) ?? byKey.get(classKeyOf(typed));
  };
}
