import { zipSync } from "fflate";
import { expect, test } from "vitest";
import writeExcelFile from "write-excel-file/node";
import { IMPORT_MAX_BYTES } from "../../../../rules/importLimits.js";
import { readSheetsInWorker } from "../index.js";
import { readSheets } from "../sheets.js";

const TABLE = [
  { number: 3, cells: ["Nama", "Catatan"] },
  { number: 5, cells: ["René", "satu, dua"] },
];

test.each([
  ["commas", Buffer.from('Daftar\n\nNama,Catatan\n,\nRené,"satu, dua"')],
  [
    "semicolons in ANSI",
    Buffer.from("Daftar\r\n\r\nNama;Catatan\r\n;\r\nRené;satu, dua", "latin1"),
  ],
  ["tabs in UTF-16", Buffer.from("\ufeffDaftar\r\rNama\tCatatan\r\rRené \tsatu, dua", "utf16le")],
])("reads a table saved with %s, keeping its row numbers", async (_, bytes) => {
  const [{ rows }] = await readSheets(bytes);
  expect(rows).toEqual([{ number: 1, cells: ["Daftar"] }, ...TABLE]);
});

test("reads a workbook in a worker, with numbers, dates and times as text", async () => {
  const date = { value: new Date("2031-03-03"), format: "dd/mm/yyyy" };
  const time = { value: 7.5 / 24, format: "hh:mm" };
  const bytes = await writeExcelFile([[null], [" a ", 0.1 + 0.2, date, time]]).toBuffer();
  const [{ rows }] = await readSheetsInWorker(bytes);
  expect(rows).toEqual([{ number: 2, cells: ["a", "0.3", "2031-03-03", "07:30"] }]);
});

test("a worker's refusal keeps its message", async () => {
  const refusal = await readSheetsInWorker(Buffer.from('a,b\n1,"2\n3,4')).catch((error) => error);
  expect(refusal.replyIn("en")).toMatchObject({
    field: "file",
    message: expect.stringMatching(/^Row 2 /),
  });
});

test.each([
  ["file_old_format", Buffer.from("d0cf11e0a1b11ae1", "hex")],
  ["file_empty", Buffer.from(" \n")],
  ["file_unsupported", Buffer.from("%PDF-1.7")],
  ["file_unsupported", zipSync({ "word/document.xml": new Uint8Array(1) })],
  ["file_damaged", Buffer.from("PK\x03\x04 cut short")],
  ["file_damaged", zipSync({ "xl/workbook.xml": Buffer.from("<") })],
  ["file_too_large", zipSync({ "xl/workbook.xml": new Uint8Array(IMPORT_MAX_BYTES + 1) })],
])("refuses with %s", async (code, bytes) => {
  await expect(readSheets(bytes)).rejects.toMatchObject({ code });
});
