import writeExcelFile from "write-excel-file/node";
import { formWith } from "../../../test/support/client.js";

/** A workbook of `{ sheetName: rows }`, in which a number is a number cell. */
export const workbookOf = (sheets) =>
  writeExcelFile(Object.entries(sheets).map(([sheet, data]) => ({ sheet, data }))).toBuffer();

export const preview = (admin, kind, file, fields = {}) =>
  admin.post(`/imports/${kind}/preview`, formWith(fields, file, "daftar.csv"));

export async function confirmation(admin, kind, file, fields = {}) {
  const { fingerprint } = await preview(admin, kind, file, fields);
  return formWith({ ...fields, fingerprint }, file, "daftar.csv");
}

export const importFile = async (admin, kind, ...file) =>
  admin.post(`/imports/${kind}`, await confirmation(admin, kind, ...file));

/** An export in Dapodik's shape, with thirty pupils a class and each NISN as Excel's number. */
export function dapodikOf(count) {
  const pupils = Array.from({ length: count }, (_, index) => {
    const group = Math.floor(index / 30);
    const className = `Kelas ${7 + (group % 3)}.${1 + Math.floor(group / 3)}`;
    return [
      index + 1,
      `Siswa ${index + 1}`,
      2000 + index,
      130_000_001 + index,
      `32730101${index}`,
      `Ayah ${index}`,
      "Rp. 0",
      className,
    ];
  });
  return workbookOf({
    "Daftar Peserta Didik": [
      ["Daftar Peserta Didik"],
      ["No", "Nama", "NIPD", "NISN", "NIK", "Data Ayah", null, "Rombel Saat Ini"],
      [null, null, null, null, null, "Nama", "Penghasilan"],
      ...pupils,
    ],
  });
}
