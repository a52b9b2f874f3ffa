import { IMPORT_MAX_ROWS } from "../../../rules/importLimits.js";
import { say } from "../../../rules/language.js";
import { defineRefusals } from "../../platform/refusals.js";

export const refuse = defineRefusals({
  noPeopleTable: [
    400,
    "Baris judul kolom tidak ditemukan. Diperlukan kolom Nama, dan kolom NISN, NIS, NIP atau Email",
    "No row of column headings was found. It needs a Nama (Name) column, and one of NISN, NIS, NIP or Email",
    "file",
  ],
  noTimetableTable: [
    400,
    "Baris judul kolom tidak ditemukan. Tulis satu pelajaran per baris, dengan kolom Hari, Mulai, Selesai, Kelas, Mata Pelajaran dan Guru",
    "No row of column headings was found. Give one lesson a row, with the columns Day, Start, End, Class, Subject and Teacher",
    "file",
  ],
  noRows: [
    400,
    "Tidak ada baris di bawah judul kolom",
    "There are no rows under the column headings",
    "file",
  ],
  tooManyRows: [
    413,
    `Berkas berisi lebih dari ${IMPORT_MAX_ROWS} baris. Pecah menjadi beberapa berkas`,
    `The file has more than ${IMPORT_MAX_ROWS} rows. Split it into several files`,
    "file",
  ],
  previewOutdated: [
    409,
    "Berkas atau data sekolah berubah sejak pratinjau, jadi tidak ada yang disimpan. Pilih berkasnya lagi",
    "The file or the school's data has changed since the preview, so nothing was stored. Choose the file again",
  ],
});

const TEXTS = {
  sheetUnread: [
    "Lembar ini tidak dibaca, karena judul kolomnya tidak ditemukan",
    "This sheet was not read, because its column headings were not found",
  ],
  extraCells: [
    "Baris ini punya lebih banyak kolom daripada judulnya. Apit nama yang memuat koma dengan tanda kutip",
    "This row has more cells than there are headings. Put quotation marks around a name that has a comma",
  ],
  noName: ["Nama kosong", "The name is empty"],
  badName: [
    '"{{value}}" bukan nama, atau lebih dari 120 karakter',
    '"{{value}}" is not a name, or is over 120 characters',
  ],
  badNisn: ['NISN "{{value}}" bukan 10 angka', 'The NISN "{{value}}" is not 10 digits'],
  badNumber: [
    'Nomor "{{value}}" hanya boleh berisi sampai 30 huruf, angka, titik, / atau -',
    'The number "{{value}}" may only hold up to 30 letters, digits, dots, / or -',
  ],
  roundedNumber: [
    'Excel telah membulatkan nomor "{{value}}". Format kolomnya sebagai Teks, lalu isi ulang',
    'Excel has rounded the number "{{value}}". Format the column as Text and fill it in again',
  ],
  noStudentNumber: [
    "Tidak ada NISN, NIS atau email untuk masuk",
    "There is no NISN, NIS or email address to sign in with",
  ],
  noEmployeeNumber: [
    "Tidak ada email, NIP atau NUPTK untuk masuk",
    "There is no email address, NIP or NUPTK to sign in with",
  ],
  badEmail: ['"{{value}}" bukan alamat email', '"{{value}}" is not an email address'],
  emailTaken: [
    "Email {{value}} sudah dipakai orang lain",
    "The email address {{value}} is already someone else's",
  ],
  emailLeftOut: [
    "Email {{value}} tidak disimpan, karena tidak sah atau dipakai orang lain",
    "The email address {{value}} is left out, because it is not valid or is someone else's",
  ],
  noRole: [
    "Tambahkan kolom Peran berisi siswa, guru, guru BK atau staf",
    "Add a Role column that says student, teacher, counselor or staff",
  ],
  badRole: [
    'Peran "{{value}}" tidak dikenal. Tulis siswa, guru, guru BK atau staf',
    'The role "{{value}}" is not known. Write student, teacher, counselor or staff',
  ],
  adminRole: [
    "Admin tidak dibuat lewat impor. Tambahkan di halaman Pengguna",
    "An import makes no admins. Add them under People",
  ],
  roleKept: ["Perannya tidak diubah oleh impor", "An import does not change this person's role"],
  repeated: ["{{value}} sudah ada di baris {{row}}", "{{value}} is already in row {{row}}"],
  someoneElse: ["{{value}} sudah dipakai oleh {{name}}", "{{value}} already belongs to {{name}}"],
  deactivated: [
    "{{name}} sudah dinonaktifkan. Aktifkan dahulu jika ia kembali",
    "{{name}} is deactivated. Reactivate them first if they are back",
  ],
  namesake: [
    "{{name}} sudah terdaftar sebagai {{value}}. Samakan nomornya, atau tambahkan di halaman Pengguna jika ini orang lain",
    "{{name}} is already registered as {{value}}. Make the numbers agree or, if this is someone else, add them under People",
  ],
  noClass: ["Belum punya kelas", "Has no class yet"],
  classIsDate: [
    'Excel telah mengubah kelas menjadi tanggal atau jam "{{value}}". Format kolomnya sebagai Teks, lalu isi ulang',
    'Excel has turned the class into the date or time "{{value}}". Format the column as Text and fill it in again',
  ],
  classWithoutGrade: [
    'Kelas "{{value}}" belum ada. Awali namanya dengan tingkat 7, 8 atau 9 (maksimal 30 karakter), atau buat dahulu di halaman Kelas',
    'There is no class "{{value}}". Begin its name with the grade 7, 8 or 9 (30 characters at most), or first add it under Classes',
  ],
  unknownClass: [
    'Kelas "{{value}}" belum ada. Impor siswanya atau buat kelasnya dahulu',
    'There is no class "{{value}}". Import its pupils or add the class first',
  ],
  badDay: [
    '"{{value}}" bukan hari Senin sampai Sabtu',
    '"{{value}}" is not a day from Monday to Saturday',
  ],
  badTime: [
    '"{{value}}" bukan jam mulai dan selesai, seperti 07:00–07:40',
    '"{{value}}" is not a start and an end, such as 07:00–07:40',
  ],
  badSubject: [
    "Mata pelajaran kosong, atau lebih dari 80 karakter",
    "The subject is empty, or over 80 characters",
  ],
  unknownTeacher: [
    'Guru "{{value}}" tidak ditemukan. Tulis nama lengkap, email atau NIP guru yang terdaftar',
    'No teacher "{{value}}" was found. Give a registered teacher\'s full name, email address or NIP',
  ],
  ambiguousTeacher: [
    'Ada beberapa guru bernama "{{value}}". Tulis email atau NIP-nya',
    'Several teachers are called "{{value}}". Give the email address or NIP',
  ],
};

/** Something to say about a row, as plain data that can leave a worker. */
export const remark = (name, values = {}) => ({ text: TEXTS[name], values });

export const inLanguage = ({ text, values }, language) => say(text, language, values);

/** Thrown to refuse one row. The rest of the file goes on. */
export class RowProblem {
  constructor(name, values) {
    this.remark = remark(name, values);
  }
}

/** Adds `step(row)`'s fields to each row that is not yet refused, or else its `problem`. */
export const eachRow = (rows, step) =>
  rows.map((row) => {
    try {
      return row.problem ? row : { ...row, ...step(row) };
    } catch (error) {
      if (error instanceof RowProblem) return { ...row, problem: error.remark };
      throw error;
    }
  });
