import { say } from "../language.js";
import { CATEGORIES, COUNTED_CATEGORIES } from "./kinds.js";

const OTHER_TOTALS = {
  lateMin: ["Menit telat", "Late min."],
  noCheckOut: ["Tanpa pulang", "No check-out"],
  underReview: ["Ditinjau", "In review"],
};

const TOTALS = [...COUNTED_CATEGORIES, ...Object.keys(OTHER_TOTALS)];

/** The recap as cells, so that the spreadsheet and the printed page cannot differ. */
export function recapSheetOf({ dates, people }, language) {
  const sumOf = (total) => people.reduce((sum, { totals }) => sum + totals[total], 0);
  return {
    headings: [
      "No",
      say(["Nama", "Name"], language),
      "NIP",
      ...dates.map((date) => String(Number(date.slice(8)))),
      ...COUNTED_CATEGORIES.map((category) => CATEGORIES[category].mark),
      ...Object.values(OTHER_TOTALS).map((name) => say(name, language)),
    ],
    rows: people.map(({ name, employeeNumber, categories, totals }, index) => [
      index + 1,
      name,
      employeeNumber,
      ...categories.map((category) => CATEGORIES[category].mark),
      ...TOTALS.map((total) => totals[total]),
    ]),
    sums: [
      null,
      say(["Jumlah", "Total"], language),
      null,
      ...dates.map(() => null),
      ...TOTALS.map(sumOf),
    ],
    legend: Object.values(CATEGORIES)
      .map(({ mark, name }) => `${mark} = ${say(name, language)}`)
      .join(";  "),
  };
}
