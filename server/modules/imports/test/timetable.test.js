import { afterAll, beforeAll, expect, test } from "vitest";
import { openSchool } from "../../../test/support/school.js";
import { readSlots } from "../../teaching/index.js";
import { importFile, preview } from "./support.js";

let school;
beforeAll(async () => {
  school = await openSchool();
});
afterAll(() => school.close());

const fileOf = (...rows) =>
  ["Jadwal Pelajaran;;;;", "Hari;Waktu;Kelas;Mata Pelajaran;Guru", ...rows].join("\n");

const stored = async () =>
  (await readSlots(school.db))
    .map(
      (slot) =>
        `${slot.weekday} ${slot.start}-${slot.end} ${slot.className} ${slot.subjectName} ${slot.teacherName}`,
    )
    .sort();

const WEEK = fileOf(
  "Senin;07.00 - 07.40;VIII A;matematika;Dra. Ratna Kusumawati, S.Pd.",
  ";07.40 - 08.00;;Istirahat;",
  ";08.00 s.d. 09.20;;IPA;Hendra Gunawan",
  "Jum'at;07:00–07:40;8b;ipa;teacher1@sekolah.example",
);

test("merged days and classes, titles and breaks are understood, and a second import adds nothing", async () => {
  expect(await importFile(school.admin, "timetable", WEEK)).toMatchObject({
    counts: { added: 3, refused: 0 },
    newNames: ["IPA"],
  });
  expect((await importFile(school.admin, "timetable", WEEK)).counts).toMatchObject({
    added: 0,
    unchanged: 3,
  });
  expect(await stored()).toEqual([
    "1 07:00-07:40 8A Matematika Ratna Kusumawati",
    "1 08:00-09:20 8A IPA Hendra Gunawan",
    "5 07:00-07:40 8B IPA Ratna Kusumawati",
  ]);
});

test("each refused row names its cause", async () => {
  const { rows, newNames } = await preview(
    school.admin,
    "timetable",
    fileOf(
      "Senin;07.20-08.00;8B;IPS;Ratna Kusumawati",
      "Minggu;07.00-08.00;8B;IPS;Ratna Kusumawati",
      "Rabu;1-2;8B;IPS;Ratna Kusumawati",
      "Rabu;07.00-08.00;9Z;IPS;Ratna Kusumawati",
      "Rabu;07.00-08.00;8B;IPS;Joko Sutrisno",
    ),
  );
  expect(newNames).toEqual([]);
  expect(rows.map(({ row, messages }) => `${row} ${messages}`)).toEqual(
    [
      /^3 .*Ratna Kusumawati.*07:00/,
      /^4 "Minggu"/,
      /^5 "1–2"/,
      /^6 .*no class "9Z"/,
      /^7 No teacher/,
    ].map((cause) => expect.stringMatching(cause)),
  );
});

test("a change that is refused leaves its old lesson, which still books its teacher", async () => {
  const file = fileOf(
    "Senin;07.00-08.30;8A;Matematika;Wulan Anggraini",
    "Senin;07.00-07.40;8B;Matematika;Ratna Kusumawati",
  );
  const before = await stored();
  expect((await importFile(school.admin, "timetable", file)).counts).toMatchObject({ refused: 2 });
  expect(await stored()).toEqual(before);
});

test("replacing takes out what the file's classes no longer have, and leaves other classes", async () => {
  const file = fileOf("Senin;07.00-08.30;8A;Matematika;Hendra Gunawan");
  const { counts } = await importFile(school.admin, "timetable", file, { replace: "true" });
  expect(counts).toMatchObject({ changed: 1, removed: 1, refused: 0 });
  expect(await stored()).toEqual([
    "1 07:00-08:30 8A Matematika Hendra Gunawan",
    "5 07:00-07:40 8B IPA Ratna Kusumawati",
  ]);
});
