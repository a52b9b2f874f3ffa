import { readdirSync, readFileSync } from "node:fs";
import { fileURLToPath } from "node:url";
import { sql } from "kysely";
import { afterAll, beforeAll, expect, test } from "vitest";
import { runCommand } from "../../../test/support/commands.js";
import { emptyStore } from "../../../test/support/database.js";
import { openSchool } from "../../../test/support/school.js";
import { people, storeImport } from "../index.js";
import { confirmation, importFile, preview } from "./support.js";

const fixture = (name) => fileURLToPath(new URL(`fixtures/${name}`, import.meta.url));
const DAPODIK = readFileSync(fixture("pupils-dapodik.xlsx"));

let school, admin;
beforeAll(async () => {
  school = await openSchool();
  ({ admin } = school);
});
afterAll(() => school.close());

const find = async (search) => (await admin.get(`/profiles?search=${search}`)).items;

test("a preview stores nothing, and importing twice adds each pupil once", async () => {
  expect((await preview(admin, "people", DAPODIK)).counts).toMatchObject({ added: 3, refused: 0 });
  expect(await find("Ayu")).toEqual([]);
  await importFile(admin, "people", DAPODIK);
  expect((await importFile(admin, "people", DAPODIK)).counts).toMatchObject({
    added: 0,
    changed: 0,
    unchanged: 3,
  });
  expect(await find("Ayu")).toMatchObject([
    { studentNumber: "0123456701", classId: school.classA.id, signIn: "no_passcode" },
  ]);
});

test("the columns that are not needed are in no table", async () => {
  for (const { name } of await school.db.introspection.getTables()) {
    const { rows } = await sql`select * from ${sql.id(name)}`.execute(school.db);
    expect(JSON.stringify(rows)).not.toMatch(/0000000000000001|Ayah Satu|Rp\. 0|2013-02-01/);
  }
});

test("a pupil who has gained a NISN and changed class is updated, with their history", async () => {
  const file = "Nama,NIS,NISN,Kelas\nCitra Dewi,2239,0123456703,VIII C";
  expect(await preview(admin, "people", file)).toMatchObject({
    newNames: ["8C"],
    rows: [
      {
        status: "changed",
        changes: [
          { from: "2239", to: "0123456703" },
          { from: "8B", to: "8C" },
        ],
      },
    ],
  });
  await importFile(admin, "people", file);
  const [citra, ...twins] = await find("Citra");
  expect(twins).toEqual([]);
  expect(
    (await admin.get(`/profiles/${citra.id}`)).classHistory.map(({ className }) => className),
  ).toEqual(["8C", "8B"]);
});

test("an import neither doubles, revives nor takes over anyone", async () => {
  const gone = await school.add("student", { name: "Sudah Lulus" });
  await admin.patch(`/profiles/${gone.id}`, { active: false });
  const { rows } = await preview(
    admin,
    "people",
    `Nama,NIS,Kelas,Email,Peran
Ayu Lestari,2237,8A,,
Sudah Lulus,${gone.studentNumber},8A,,
Anak Guru,3001,8A,${school.teacher.email},
Teguh Wibisono,,,${admin.email},guru`,
  );
  expect(rows.map(({ status, messages }) => [status, messages[0]])).toEqual([
    ["refused", expect.stringContaining("already registered as 0123456701")],
    ["refused", expect.stringContaining("is deactivated")],
    ["added", expect.stringContaining("is left out")],
    ["unchanged", "An import does not change this person's role"],
  ]);
});

test("a confirmation stores only what was previewed, and all of it or none", async () => {
  const file = "Nama,NISN,Kelas\nGilang,0123456710,9D\nHana,0123456711,9D";
  const stale = await confirmation(admin, "people", file);
  await school.add("student", { studentNumber: "0123456711" });
  expect((await admin.send("POST", "/imports/people", stale)).body.code).toBe("preview_outdated");

  const failing = {
    ...people,
    store: (...call) => people.store(...call).then(() => Promise.reject(new Error("disk full"))),
  };
  const rows = await people.read(Buffer.from(file));
  await expect(storeImport(school.db, { now: 0 }, failing, rows, {})).rejects.toThrow("disk full");
  expect([await find("Gilang"), (await admin.get("/classes?search=9D")).items]).toEqual([[], []]);
});

test("the template can be imported as it comes", async () => {
  const { counts } = await preview(admin, "people", await admin.get("/imports/people/template"));
  expect(counts).toMatchObject({ added: 2, refused: 0 });
});

test("the command's dry run needs no school and leaves none, and its real run adds the pupils", async () => {
  const file = fixture("pupils-semicolon.csv");
  const store = await emptyStore();
  const { stdout } = await runCommand(store.env, "import", "people", file, "--dry-run", "--json");
  expect(JSON.parse(stdout)).toEqual({
    people: [
      { name: "Dimas Putra", role: "student", studentNumber: "0123456704", className: "7A" },
      { name: "Eka Sari, N.", role: "student", studentNumber: "0123456705", className: "7A" },
    ],
    problems: [{ row: 5, message: "0123456704 is already in row 2" }],
  });
  expect(readdirSync(store.env.DATA_DIR)).toEqual([]);
  await store.remove();

  expect((await runCommand(school.store.env, "import", "people", file)).stdout).toContain(
    "2 added, 0 changed, 0 unchanged, 1 refused",
  );
  expect(await find("Dimas")).toMatchObject([{ className: "7A" }]);
});
