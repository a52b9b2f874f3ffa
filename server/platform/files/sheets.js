import { zipSync } from "fflate";
import Papa from "papaparse";
import readExcelFile from "read-excel-file/node";
import { openFile } from "./open.js";
import { refuseFile, unlessDamaged } from "./refusals.js";

const SEPARATORS = [",", ";", "\t", "|"];

/** A date is 2031-03-03, and a time of day, which Excel counts from 1899, is 07:30. */
function dateText(date) {
  const [day, time] = new Date(Math.round(date / 60_000) * 60_000).toISOString().split("T");
  const clock = time.slice(0, 5);
  if (day < "1900-01-02") return clock;
  return clock === "00:00" ? day : `${day} ${clock}`;
}

function cellText(value) {
  if (value instanceof Date) return dateText(value);
  // Excel keeps 15 digits, so 0.1 + 0.2 is 0.3 there.
  if (typeof value === "number") return String(Number(value.toPrecision(15)));
  return String(value ?? "").trim();
}

const filledRows = (rows) =>
  rows
    .map((cells, index) => ({ number: index + 1, cells: cells.map(cellText) }))
    .filter(({ cells }) => cells.some(Boolean));

/**
 * The separator that gives the most filled cells to the first rows that it splits alike. Papa's
 * own guess takes title rows, and commas within sentences, for the table.
 */
function separatorOf(text) {
  const scoreOf = (delimiter) => {
    const rows = Papa.parse(text, { delimiter, preview: 30, skipEmptyLines: "greedy" }).data;
    const cellsByWidth = [0];
    for (const { length } of rows) cellsByWidth[length] = (cellsByWidth[length] ?? 0) + length - 1;
    return Math.max(...Object.values(cellsByWidth));
  };
  return SEPARATORS.toSorted((a, b) => scoreOf(b) - scoreOf(a))[0];
}

/** `openQuoteRow` is set when a quotation mark swallowed the rest of the text. */
export function splitIntoRows(text) {
  const { data, errors } = Papa.parse(text, { delimiter: separatorOf(text), newline: "\n" });
  const openQuote = errors.find(({ type }) => type === "Quotes");
  return { rows: filledRows(data), openQuoteRow: openQuote && openQuote.row + 1 };
}

/** The sheets of a text or XLSX file from `openFile`. */
export async function sheetsOf(file) {
  if (file.kind === "text") {
    const { rows, openQuoteRow } = splitIntoRows(file.text);
    if (openQuoteRow) throw refuseFile.fileOpenQuote({ row: openQuoteRow });
    return [{ name: "", rows }];
  }
  return unlessDamaged(async () => {
    // Packed again from the measured parts, since a zip may understate its own size.
    const sheets = await readExcelFile(Buffer.from(zipSync(file.parts, { level: 0 })));
    return sheets.map(({ sheet, data }) => ({ name: sheet, rows: filledRows(data) }));
  });
}

/**
 * Reads a CSV or XLSX file as `[{ name, rows: [{ number, cells }] }]`. Cells are trimmed strings,
 * empty rows are left out, and `number` is the one that a spreadsheet shows beside the row.
 */
export const readSheets = async (bytes) => sheetsOf(await openFile(bytes, ["xlsx", "text"]));
