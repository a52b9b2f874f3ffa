import { mkdtempSync, readdirSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { fileURLToPath } from "node:url";
import Database from "better-sqlite3";
import { extract } from "tar";
import { expect, onTestFinished, test } from "vitest";
import { mediaFileOf } from "../platform/media/store.js";
import { runCommand } from "./support/commands.js";
import { emptyStore } from "./support/database.js";
import { startServer } from "./support/school.js";

// Each is the demo's DATA_DIR as a release left it, with a backup inside. They are never remade.
const FIXTURES = fileURLToPath(new URL("fixtures/", import.meta.url));
// Opening adds to these.
const BOOKKEEPING = /^(kysely_|sqlite_|settings$|jobs$)/;

function unpack(name) {
  const folder = mkdtempSync(path.join(tmpdir(), "release-"));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  extract({ file: path.join(FIXTURES, name), cwd: folder, sync: true });
  const database = new Database(path.join(folder, "school.sqlite"));
  const tables = database
    .prepare("select name from sqlite_schema where type = 'table'")
    .pluck()
    .all()
    .filter((table) => !BOOKKEEPING.test(table));
  const stored = tables.map((table) => [table, database.prepare(`select * from "${table}"`).all()]);
  database.close();
  return { folder, stored };
}

/** As SQLite's own driver gives a value. */
function raw(value) {
  if (typeof value === "boolean") return Number(value);
  return typeof value === "object" && value !== null ? JSON.stringify(value) : value;
}

/** A migration that renames or reshapes stored data must teach this its mapping. */
async function expectWhole(store, stored) {
  const server = await startServer({ mode: "demo", store });
  try {
    for (const [table, rows] of stored.filter(([, { length }]) => length)) {
      const columns = Object.keys(rows[0]);
      const lines = (list) =>
        list.map((row) => JSON.stringify(columns.map((column) => raw(row[column])))).sort();
      expect(lines(await server.db.selectFrom(table).select(columns).execute()), table).toEqual(
        lines(rows),
      );
    }
    for (const { id } of new Map(stored).get("media")) {
      expect(readdirSync(path.dirname(mediaFileOf(server.platform.config, id)))).toContain(id);
    }
    const pupil = await server.signIn({ studentNumber: "0120200001", passcode: "sekolah123" });
    expect((await pupil.get("/grades")).items.length).toBeGreaterThan(0);
  } finally {
    await server.close();
  }
}

test.each(readdirSync(FIXTURES))("the data folder %s opens whole", async (name) => {
  const { folder, stored } = unpack(name);
  await expectWhole({ env: { DATA_DIR: folder } }, stored);
});

test.each(readdirSync(FIXTURES))("the backup in %s restores whole", async (name) => {
  const { folder, stored } = unpack(name);
  const store = await emptyStore();
  onTestFinished(store.remove);
  expect(await runCommand(store.env, "restore", path.join(folder, "school.backup"))).toMatchObject({
    code: 0,
  });
  await expectWhole(store, stored);
});
