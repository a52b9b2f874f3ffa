export const XLSX_TYPE = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet";

/** Sends bytes as a download. The name may hold users' text, so it is percent-encoded. */
export function sendDownload(reply, { fileName, contentType, bytes }) {
  const encoded = encodeURIComponent(fileName.toWellFormed()).replace(/['()*]/g, escape);
  return reply
    .type(contentType)
    .header("content-disposition", `attachment; filename*=UTF-8''${encoded}`)
    .send(bytes);
}

/**
 * Sends rows of plain values as an XLSX file. Strings are typed as text, so a long number keeps
 * its digits and a name that starts with = is no formula. `{ bold: value }` makes a heading cell.
 */
export async function sendSpreadsheet(reply, { fileName, rows, widths = [] }) {
  const { default: writeExcelFile } = await import("write-excel-file/node");
  const cellOf = (cell) => {
    // Every string has a `bold` method, so a heading is told by its type.
    const isHeading = typeof cell === "object";
    const value = isHeading ? cell?.bold : cell;
    if (value === null || value === undefined) return null;
    const style = isHeading ? { fontWeight: "bold" } : {};
    return typeof value === "number"
      ? { value, type: Number, ...style }
      : { value, type: String, format: "@", ...style };
  };
  const sheet = writeExcelFile(
    rows.map((row) => row.map(cellOf)),
    { columns: widths.map((width) => ({ width })) },
  );
  return sendDownload(reply, {
    fileName,
    contentType: XLSX_TYPE,
    bytes: await sheet.toBuffer(),
  });
}
