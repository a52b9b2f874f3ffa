import { readClassName } from "../../../rules/classNames.js";
import { IMPORT_MAX_ROWS } from "../../../rules/importLimits.js";
import { headingsAt } from "./headings.js";
import { refuse, remark } from "./problems.js";

const LONGEST_CELL = 200;
const TITLE_ROWS = 100;
const NOTHING = /^([-–—?.\s]*|n\/?a|#n\/a|null|tidak ada|belum ada)$/i;
const RECORD_CELL = /^\d{9,}$|@|^\d\d?[:.]\d\d/;
const LABELLED_CLASS = /(?:^|\t)(?:kelas|rombel|class)\s*[:\t][\s:]*([^\t]+)/i;
const CLASS_IN_TITLE =
  /\b(?:kelas|rombel|class)[\s:]*((?:VIII|VII|IX|[789])[ .-]?(?:(?!I)[A-Z]|\d\d?))\b/i;

/** Takes out what cannot be seen, and the apostrophe or ="…" that keeps a number as text. */
const cleaned = (cell) =>
  cell
    .slice(0, LONGEST_CELL)
    .normalize("NFC")
    .replace(/\s+/g, " ")
    .replace(/[\p{Cc}\p{Cf}]/gu, "")
    .replace(/^="(.*)"$|^['’`](?=\d)/, "$1")
    .trim();

/** A list for one class often names it above the table. */
function classInTitle(cells) {
  const line = cells.filter(Boolean).join("\t");
  return (LABELLED_CLASS.exec(line) ?? CLASS_IN_TITLE.exec(line))?.[1];
}

/** Official forms number their columns (1), (2), (3) under the headings. */
function numbersTheColumns(cells) {
  const filled = cells.filter(Boolean);
  return (
    filled.length > 1 &&
    filled.every((cell, index) => cell.replace(/[()[\]-]/g, "") === String(index + 1))
  );
}

function valuesIn(cells, columns) {
  const pairs = Object.entries(columns).map(([field, column]) => [field, cells[column] ?? ""]);
  return Object.fromEntries(pairs.filter(([, value]) => !NOTHING.test(value)));
}

/** Yields the sheet's records, and returns whether it has headings. It may hold several tables. */
function* recordsOf({ name: sheet, rows }, layout) {
  const cellsAt = (index) => rows[index]?.cells.map(cleaned);
  let titleClass = readClassName(sheet)?.name.length > 1 ? sheet : undefined;
  let table;
  for (let index = 0; index < rows.length && (table || index < TITLE_ROWS); index += 1) {
    const cells = cellsAt(index);
    const isHeadings = Boolean(headingsAt(cells, undefined, layout));
    const isRecord = !isHeadings && table && cells[table.columns[layout.anchor]];
    const headings = !isRecord && headingsAt(cells, cellsAt(index + 1), layout);
    if (headings) {
      // A title directly above the headings counts as their upper row.
      if (!isHeadings) titleClass = classInTitle(cells) ?? titleClass;
      table = headings;
      index += headings.height - 1;
      continue;
    }
    const title = table?.columns.className === undefined && classInTitle(cells);
    if (title) titleClass = title;
    if (title || !table || numbersTheColumns(cells)) continue;
    const values = valuesIn(cells, table.columns);
    if (!Object.keys(values).length) continue;
    const overflows = cells.slice(table.words.length).some(Boolean);
    const heading = table.words[table.columns[layout.anchor]];
    yield {
      sheet,
      row: rows[index].number,
      values,
      titleClass,
      heading,
      ...(overflows && !sheet && { problem: remark("extraCells") }),
    };
  }
  return Boolean(table);
}

/**
 * The records of every sheet, as `{ sheet, row, values, titleClass, heading }`. `values` holds only
 * the fields of `layout`, so no other column of the file goes any further.
 */
export function readRecords(sheets, layout) {
  const records = [];
  let hasTable = false;
  function* ofEverySheet() {
    for (const sheet of sheets) {
      if (yield* recordsOf(sheet, layout)) hasTable = true;
      else {
        const unread = sheet.rows.find(({ cells }) => cells.some((cell) => RECORD_CELL.test(cell)));
        if (unread)
          yield {
            sheet: sheet.name,
            row: unread.number,
            values: {},
            problem: remark("sheetUnread"),
          };
      }
    }
  }
  for (const record of ofEverySheet())
    if (records.push(record) > IMPORT_MAX_ROWS) throw refuse.tooManyRows();
  if (!hasTable) throw layout.noTable();
  if (!records.length) throw refuse.noRows();
  // A sheet is named only where there are several to tell apart.
  const isOneSheet = records.every(({ sheet }) => sheet === records[0].sheet);
  return records.map((record) => ({ ...record, sheet: isOneSheet ? null : record.sheet }));
}
