import { sendSpreadsheet } from "../../platform/http/downloads.js";

const NAME_WIDTH = 32;
const COLUMN_WIDTH = 18;

const inBold = (cells) => cells.map((cell) => ({ bold: cell }));

/** Sends one of rules/gradebookTables.js. */
export const sendTable = (reply, name, { headings, rows, footer }) =>
  sendSpreadsheet(reply, {
    fileName: `${name}.xlsx`,
    rows: [inBold(headings), ...rows, inBold(footer)],
    widths: headings.map((_, index) => (index ? COLUMN_WIDTH : NAME_WIDTH)),
  });
