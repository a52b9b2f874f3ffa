import { readClassName } from "../../../../rules/classNames.js";
import { email as emailInput } from "../../../../rules/inputs/accounts.js";
import { readSheets } from "../../../platform/files/sheets.js";
import { CLASS_HEADINGS } from "../classFinder.js";
import { eachRow, refuse, RowProblem } from "../problems.js";
import { readRecords } from "../tables.js";
import { readNisn, readNumber, splitNumbers } from "./numbers.js";

const NAME_HEADINGS_BY_ROLE = {
  student: [
    "namapesertadidik",
    "namasiswa",
    "namalengkapsiswa",
    "namalengkappesertadidik",
    "namamurid",
    "namapd",
    "studentname",
    "pupilname",
  ],
  teacher: ["namaguru", "namalengkapguru", "namaptk", "namagtk", "teachername"],
  staff: ["namapegawai", "namastaf", "namakaryawan", "staffname"],
};

const IDENTIFIERS = {
  nisn: [
    "nisn",
    "nonisn",
    "nomornisn",
    "nisnsiswa",
    "nomorinduksiswanasional",
    "noinduksiswanasional",
  ],
  bothNumbers: ["nisnisn", "nisnnis", "nipdnisn", "nisnnipd"],
  nis: [
    "nipd",
    "nis",
    "nonis",
    "nislokal",
    "noinduk",
    "nomorinduk",
    "nomorinduksiswa",
    "noinduksiswa",
    "nomorindukpesertadidik",
    "nomorsiswa",
    "studentnumber",
    "studentno",
    "studentid",
  ],
  nip: [
    "nip",
    "nipnuptk",
    "nipnipppk",
    "nipppk",
    "nomorindukpegawai",
    "nomorpegawai",
    "employeenumber",
    "niy",
  ],
  nuptk: ["nuptk"],
  email: ["email", "alamatemail", "surel", "emailaddress", "emailsiswa"],
};

const LAYOUT = {
  anchor: "name",
  fields: {
    name: [
      ...NAME_HEADINGS_BY_ROLE.student,
      "namalengkap",
      "nama",
      "fullname",
      "name",
      ...NAME_HEADINGS_BY_ROLE.teacher,
      ...NAME_HEADINGS_BY_ROLE.staff,
    ],
    ...IDENTIFIERS,
    className: CLASS_HEADINGS,
    grade: ["tingkat", "tingkatkelas", "tingkatpendidikan", "grade", "kelas"],
    role: ["peran", "role", "jenisptk", "jenisgtk", "jabatan"],
  },
  isEnough: (columns) =>
    "name" in columns && Object.keys(IDENTIFIERS).some((field) => field in columns),
  noTable: refuse.noPeopleTable,
};

// The first that matches stands: "Guru BK" is a counselor, and "Tenaga Administrasi" is no admin.
const ROLE_WORDS = [
  ["admin", /^admin(istrator)?$/i],
  ["counselor", /\bb[kp]\b|konsel|counsel/i],
  ["teacher", /guru|teacher|kepala (sekolah|madrasah)|kepsek|wa(ka|kil)|wali kelas|^pendidik/i],
  ["student", /siswa|murid|peserta didik|student|pupil/i],
  [
    "staff",
    /staf|tenaga|tendik|\btu\b|tata usaha|administrasi|operator|penjaga|pesuruh|petugas|tukang|satpam|pustaka|laboran|bendahara|karyawan|pegawai/i,
  ],
];

const TOTAL = /^(jumlah|total)\b/i;

function roleOf({ values, heading, titleClass }) {
  if (values.role) {
    const [role] = ROLE_WORDS.find(([, words]) => words.test(values.role)) ?? [];
    if (!role) throw new RowProblem("badRole", { value: values.role });
    return role;
  }
  if (values.nisn || values.nis || values.bothNumbers) return "student";
  const [byHeading] =
    Object.entries(NAME_HEADINGS_BY_ROLE).find(([, words]) => words.includes(heading)) ?? [];
  if (byHeading) return byHeading;
  if (values.nip || values.nuptk) return "teacher";
  if (values.className || titleClass || !values.email) return "student";
  throw new RowProblem("noRole");
}

function pupilFields({ values, titleClass }) {
  const both = splitNumbers(values.bothNumbers);
  const nisn = readNisn(values.nisn ?? both.nisn);
  const nis = values.nis ?? both.nis;
  const { className = titleClass, grade } = values;
  const needsGrade = className && grade && !readClassName(className);
  return {
    number: nisn ?? readNumber(nis),
    // A pupil who has since been given a NISN is still found by this.
    earlierNumber: nisn && nis?.replace(/\s/g, ""),
    className: needsGrade ? `${grade} ${className}` : (className ?? grade),
  };
}

function employeeFields({ values }) {
  const nip = readNumber(values.nip);
  return { number: nip ?? readNumber(values.nuptk), earlierNumber: nip && values.nuptk };
}

function personOf(record) {
  const { name, email: typedEmail } = record.values;
  if (!name) throw new RowProblem("noName");
  if (name.length > 120 || !/\p{L}/u.test(name)) throw new RowProblem("badName", { value: name });
  const role = roleOf(record);
  const fields = role === "student" ? pupilFields(record) : employeeFields(record);
  const email = emailInput.safeParse(typedEmail).data;
  if (!fields.number && !email) {
    if (typedEmail) throw new RowProblem("badEmail", { value: typedEmail });
    throw new RowProblem(role === "student" ? "noStudentNumber" : "noEmployeeNumber");
  }
  return { person: { name, role, email, typedEmail, ...fields } };
}

/** Reads a list of pupils or staff as `[{ sheet, row, label, person | problem }]`. Runs in a worker. */
export async function readPeople(bytes) {
  const records = readRecords(await readSheets(bytes), LAYOUT).filter(
    ({ values }) => !TOTAL.test(values.name),
  );
  return eachRow(records, personOf).map(({ sheet, row, values, person, problem }) => ({
    sheet,
    row,
    label: values.name ?? "",
    person,
    problem,
  }));
}
