import fc from "fast-check";
import Papa from "papaparse";
import { expect, test } from "vitest";
import { IMPORT_MAX_ROWS } from "../../../../rules/importLimits.js";
import { Refusal } from "../../../platform/refusals.js";
import { describePlan } from "../importing.js";
import { planPeople } from "../people/plan.js";
import { readPeople } from "../people/read.js";
import { readClock } from "../timetable/read.js";
import { workbookOf } from "./support.js";

/** Each row as "name|role|number|class", or as its row number and why it is refused. */
async function outcomeOf(file) {
  const plan = planPeople(await readPeople(Buffer.from(await file)), { profiles: [], classes: [] });
  return describePlan(plan, "en").rows.map(({ row, after, messages }) =>
    after
      ? [
          after.name,
          after.role,
          after.studentNumber ?? after.employeeNumber ?? after.email,
          after.className,
        ].join("|")
      : `${row}: ${messages[0]}`,
  );
}

const AYU = "Ayu|student|0123456701|8A";

test.each([
  ["dropped zeros", "Nama,NISN,Kelas\nAyu,123456701,8A"],
  ["a decimal point", "Nama,NISN,Kelas\nAyu,123456701.0,8A"],
  ["thousands", "Nama;NISN;Kelas\nAyu;123.456.701;8A"],
  ["exact scientific notation", "Nama,NISN,Kelas\nAyu,1.23456701E+08,8A"],
  ["Excel's marks of text", "Nama,NISN,Kelas\nAyu,'0123456701,8A"],
  ["other headings", "Rombel\tN I S N\tNama Peserta Didik *\nKelas VIII-A\t0123456701\tAyu"],
  ["both numbers in one cell", "Nama,NIS/NISN,Kelas\nAyu,2237 / 0123456701,8a"],
  ["the grade apart", "Nama,NISN,Kelas,Rombel\nAyu,0123456701,8,A"],
  [
    "the class in a title",
    "DAFTAR SISWA KELAS VIII A TAHUN 2031,,\nNo,Nama,NISN\n(1),(2),(3)\n1,Ayu,0123456701\n,Jumlah,1",
  ],
  ["the class after a label", "Kelas,: 8A,\nNo,Nama,NISN\n1,Ayu,0123456701"],
  [
    "the father first",
    "Data Ayah,,Data Siswa,,\nNama,Email,Nama,NISN,Kelas\nPak Ali,ali@contoh.example,Ayu,0123456701,8A",
  ],
  ["numbers under one heading", "Nama,Nomor Induk,,Kelas\n,NIS,NISN,\nAyu,2237,0123456701,8A"],
  ["headings repeated for printing", "Nama,NISN,Kelas\nAyu,0123456701,8A\nNama,NISN,Kelas"],
])("a list with %s gives the same pupil", async (_, file) => {
  expect(await outcomeOf(file)).toEqual([AYU]);
});

test("every sheet is read, and may be named after its class", async () => {
  const sheetOf = (...pupil) => [["Nama", "NISN"], pupil];
  const file = workbookOf({
    Petunjuk: [["Isi semua kolom"]],
    "8A": sheetOf("Ayu", 123456701),
    "IX B": sheetOf("Budi", 99876543),
  });
  expect(await outcomeOf(file)).toEqual([AYU, "Budi|student|0099876543|9B"]);
});

test("a staff list gives roles, and a NIP that Excel rounded is refused", async () => {
  const file = workbookOf({
    PTK: [
      ["Nama", "NUPTK", "NIP", "Jenis PTK", "Email", "Nama Ibu Kandung"],
      ["Ratna", null, "19850101 201001 2 001", "Guru Mapel", null, "Ibu A"],
      ["Wulan", null, "-", "Guru BK", "Wulan@Sekolah.example"],
      ["Joko", "1234567890123456", null, "Tenaga Administrasi Sekolah"],
      ["Hendra", null, 1.98501012010011e17, "Guru Mapel"],
      ["Teguh", null, null, "admin", "teguh@sekolah.example"],
      ["Endang", null, null, "Penjaga Sekolah"],
    ],
  });
  expect(await outcomeOf(file)).toEqual([
    "Ratna|teacher|198501012010012001|",
    "Wulan|counselor|wulan@sekolah.example|",
    "Joko|staff|1234567890123456|",
    expect.stringMatching(/^5: Excel has rounded/),
    expect.stringMatching(/^6: An import makes no admins/),
    "7: There is no email address, NIP or NUPTK to sign in with",
  ]);
});

test.each([
  ["Ayu,1.23457E+08,8A", /Excel has rounded/],
  ["Ayu,01234567012,8A", /not 10 digits/],
  [",0123456701,8A", /name is empty/],
  ["Ayu,,8A", /no NISN, NIS or email/],
  ["Ayu,0123456701,7-Jan", /turned the class into the date/],
  ["Ayu,0123456701,10A", /no class "10A"/],
  ["Ayu, N.,0123456701,8A", /more cells/],
])("the row %s is refused by its cause", async (row, cause) => {
  const [outcome] = await outcomeOf(`Nama,NISN,Kelas\n${row}`);
  expect(outcome).toMatch(/^2: /);
  expect(outcome).toMatch(cause);
});

test.each([
  ["Ayu,0123456701,8A", "no_people_table"],
  ["Nama,NISN,Kelas", "no_rows"],
  [`Nama,NISN\n${"Ayu,0123456701\n".repeat(IMPORT_MAX_ROWS + 1)}`, "too_many_rows"],
])("a file that cannot be imported says why (%#)", async (file, code) => {
  await expect(outcomeOf(file)).rejects.toMatchObject({ code });
});

test("any order of columns, separator and title rows gives the same pupils", () =>
  fc.assert(
    fc.asyncProperty(
      fc.uniqueArray(fc.integer({ min: 1e7, max: 4e9 }), { minLength: 1, maxLength: 5 }),
      fc.shuffledSubarray([0, 1, 2, 3], { minLength: 4 }),
      fc.constantFrom(",", ";", "\t"),
      fc.nat(3),
      async (numbers, order, delimiter, titles) => {
        const table = [
          ["Nama", "NISN", "Kelas", "NIK"],
          ...numbers.map((nisn) => ["Eka Sari, N.", nisn, "VII b", "3273"]),
        ];
        const rows = [
          ...Array(titles).fill(["Daftar siswa"]),
          ...table.map((row) => order.map((column) => row[column])),
        ];
        expect(await outcomeOf(Papa.unparse(rows, { delimiter }))).toEqual(
          numbers.map((nisn) => `Eka Sari, N.|student|${String(nisn).padStart(10, "0")}|7B`),
        );
      },
    ),
  ));

test("whatever the cells hold, the reader answers or refuses", () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(fc.array(fc.string({ unit: "binary", maxLength: 12 }), { maxLength: 6 })),
      async (rows) => {
        const file = Papa.unparse([["Nama", "NISN", "NIS", "Kelas", "Peran", "Email"], ...rows]);
        const outcome = await outcomeOf(file).catch((error) => error);
        expect(Array.isArray(outcome) || outcome instanceof Refusal).toBe(true);
      },
    ),
  ));

test("clock times are read as schools and Excel write them", () => {
  expect(
    ["07.40", "7.4", "7,05", "07:40:00", "1:20 PM", "8", "07.40 WIB", "2", "7.75", "pagi"].map(
      readClock,
    ),
  ).toEqual([
    "07:40",
    "07:40",
    "07:05",
    "07:40",
    "13:20",
    "08:00",
    "07:40",
    undefined,
    undefined,
    undefined,
  ]);
});
