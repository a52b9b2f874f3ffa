import { IMPORT_MAX_MEGABYTES as MB } from "../../../rules/importLimits.js";
import { defineRefusals } from "../refusals.js";

export const refuseFile = defineRefusals({
  fileTooLarge: [
    413,
    `Berkas lebih dari ${MB} MB, sebelum atau sesudah dibuka. Perkecil gambarnya atau pecah berkasnya`,
    `The file is over ${MB} MB, packed or unpacked. Shrink its pictures or split it`,
    "file",
  ],
  fileTooComplex: [
    413,
    "Isi berkas terlalu banyak untuk dibaca. Salin bagian yang diperlukan ke berkas baru",
    "The file holds too much to read. Copy the part you need into a new file",
    "file",
  ],
  fileEmpty: [400, "Berkas ini kosong", "The file is empty", "file"],
  fileOldFormat: [
    400,
    "Berkas ini berformat lama (.doc, .xls) atau dikunci kata sandi. Simpan sebagai .docx atau .xlsx tanpa kata sandi",
    "This is an old .doc or .xls file, or it has a password. Save it as .docx or .xlsx, without a password",
    "file",
  ],
  fileUnsupported: [
    400,
    "Jenis berkas ini tidak dapat dibaca. Simpan sebagai {{formats}}",
    "This kind of file cannot be read. Save it as {{formats}}",
    "file",
  ],
  fileDamaged: [
    400,
    "Berkas ini rusak. Buka, lalu simpan ulang",
    "The file is damaged. Open it and save it again",
    "file",
  ],
  fileOpenQuote: [
    400,
    'Baris {{row}} memuat tanda kutip (") yang tidak ditutup',
    'Row {{row}} has a quotation mark (") that is not closed',
    "file",
  ],
});

/** Runs a library's reader, whose every failure means that the file is not what it claims to be. */
export async function unlessDamaged(read) {
  try {
    return await read();
  } catch (error) {
    throw error.text ? error : refuseFile.fileDamaged();
  }
}
