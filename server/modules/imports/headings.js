const PARENT =
  /^(data)?(ayah|ibu|wali|orangtua|orangtuawali|father|mother|guardian|parents?)(kandung)?$/;
const LOOKS_LIKE_DATA = /\d{3}|\d[:.]\d|@/;

/** "E-Mail *", "N I S N" and "Nama (sesuai akta)" are "email", "nisn" and "nama". */
export const wordOf = (cell = "") =>
  cell
    .toLowerCase()
    .replace(/\([^()]*\)/g, "")
    .replace(/[^\p{L}\p{N}]/gu, "");

/** Gives each field the column of its best heading. `fields` are `{ field: [headings, best first] }`. */
function columnsOf(words, fields) {
  const columns = {};
  const free = [...words];
  for (const [field, headings] of Object.entries(fields)) {
    const heading = headings.find((word) => free.includes(word));
    if (!heading) continue;
    columns[field] = free.indexOf(heading);
    free[columns[field]] = "";
  }
  return columns;
}

/** Two rows of headings as one. What stands under "Data Ayah" is the father's, and is not read. */
function joined(upper, lower) {
  let group = "";
  return Array.from({ length: Math.max(upper.length, lower.length) }, (_, column) => {
    group = wordOf(upper[column]) || group;
    return PARENT.test(group) ? "" : wordOf(lower[column]) || wordOf(upper[column]);
  });
}

/**
 * The headings that begin at the row `upper`, as `{ columns, words, height }`, if it holds any.
 * `layout` has the `fields`, the `anchor` field that every record fills, and `isEnough(columns)`.
 */
export function headingsAt(upper, lower, { fields, anchor, isEnough }) {
  if (lower && ![...upper, ...lower].some((cell) => LOOKS_LIKE_DATA.test(cell))) {
    const words = joined(upper, lower);
    const columns = columnsOf(words, fields);
    const isSecondRow =
      !lower[columns[anchor]] || wordOf(lower[columns[anchor]]) === words[columns[anchor]];
    if (isEnough(columns) && isSecondRow) return { columns, words, height: 2 };
  }
  const words = upper.map(wordOf);
  const columns = columnsOf(words, fields);
  return isEnough(columns) ? { columns, words, height: 1 } : undefined;
}
