// Runs in a worker. Picks the readers that a file's content calls for.
import { openFile } from "../../../platform/files/open.js";
import { refuseFile } from "../../../platform/files/refusals.js";
import { splitIntoRows } from "../../../platform/files/sheets.js";
import { columnsByPosition, headingIn, lacksQuestionColumn } from "./columns.js";
import { finishDrafts } from "./finish.js";
import { isGift, readGift } from "./gift.js";
import { readGrid } from "./grid.js";
import { readList } from "./list.js";
import { cleaned, pictureShelf, unmarked } from "./marks.js";
import { blocksOfDocument } from "./office/word.js";
import { sheetsOfWorkbook } from "./office/workbook.js";
import { refuse } from "./problems.js";
import { newReading } from "./reading.js";
import { tableAsLines } from "./tables.js";

const MAX_LINES = 50_000;
const HEADING_SEARCH_LENGTH = 20_000;
const SKIPPED_SHOWN = 200;

const cellsOf = ({ rows }) => rows.map(({ cells }) => cells);
const hasHeading = (rows) => rows.some((cells, at) => headingIn(cells, rows[at + 1]));

function requireQuestionColumn(rows) {
  if (!hasHeading(rows) && rows.slice(0, 10).some(lacksQuestionColumn))
    throw refuse.noQuestionColumn();
}

function readProse(text, reading, shelf) {
  if (text.split("\n", MAX_LINES + 1).length > MAX_LINES) throw refuse.tooManyQuestions();
  if (isGift(text)) readGift(text, reading, shelf);
  else readList(text, reading);
}

function readText(text, reading, shelf) {
  const opening = cellsOf(splitIntoRows(text.slice(0, HEADING_SEARCH_LENGTH))).slice(0, 30);
  requireQuestionColumn(opening);
  const columns = hasHeading(opening) ? undefined : columnsByPosition(opening);
  if (!columns && !hasHeading(opening)) return readProse(text, reading, shelf);
  const table = splitIntoRows(text);
  if (table.openQuoteRow) throw refuseFile.fileOpenQuote({ row: table.openQuoteRow });
  readGrid(cellsOf(table), reading, columns);
}

/** Tables with a heading row are read as such. All between them is read as one list. */
function readBlocks(blocks, reading, shelf) {
  let lines = [];
  let columns;
  function readLines() {
    readProse(lines.join("\n"), reading, shelf);
    lines = [];
  }
  for (const { text, rows } of blocks) {
    const known = rows && !hasHeading(rows) && columnsByPosition(rows);
    if (!rows) lines.push(text);
    else if (known || hasHeading(rows)) {
      readLines();
      columns = readGrid(rows, reading, known);
    } else if (columns?.length === rows[0].length && columns.length > 2 && !lines.join("").trim()) {
      // A table that was split at a page break has no heading of its own.
      readGrid(rows, reading, columns);
    } else lines.push(tableAsLines(rows));
  }
  readLines();
}

/** Beside a sheet of questions, any other sheet is a guide or a list of keys. */
function readSheets(sheets, reading, shelf) {
  const hasTable = sheets.some(({ rows }) => hasHeading(rows));
  for (const { name, rows } of sheets.filter((sheet) => sheet.rows.length)) {
    const isKeys = /kunci|key/i.test(name) && reading.drafts.length > 0 && !hasHeading(rows);
    if (!hasTable && !isKeys) requireQuestionColumn(rows);
    if (isKeys) readList(`Kunci jawaban\n${tableAsLines(rows)}`, reading);
    else if (hasTable && !hasHeading(rows)) reading.skipped.push(name);
    else readBlocks([{ rows }], reading, shelf);
  }
}

export async function readQuestionFile(bytes) {
  const file = await openFile(bytes, ["docx", "xlsx", "text"]);
  const reading = newReading();
  const shelf = pictureShelf();
  if (file.kind === "text") readText(cleaned(file.text), reading, shelf);
  if (file.kind === "docx") readBlocks(await blocksOfDocument(file, shelf), reading, shelf);
  if (file.kind === "xlsx") readSheets(await sheetsOfWorkbook(file, shelf), reading, shelf);
  const items = finishDrafts(reading);
  const skipped = reading.skipped.map(unmarked);
  return {
    items,
    pictures: shelf.pictures,
    problems: reading.problems.slice(0, SKIPPED_SHOWN),
    skippedPictures: skipped.flatMap(({ pictures }) => pictures).length,
    skipped: skipped
      .map(({ text }) => text.slice(0, 300))
      .filter(Boolean)
      .slice(0, SKIPPED_SHOWN),
  };
}
