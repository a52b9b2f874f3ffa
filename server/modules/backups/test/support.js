import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { sql } from "kysely";
import { onTestFinished } from "vitest";
import { readConfig } from "../../../platform/config.js";
import { withExistingDatabase } from "../../../platform/storage.js";
import { emptyStore } from "../../../test/support/database.js";

// What a server or a command writes about itself, after the snapshot.
const BOOKKEEPING = /^(jobs|socket_io_attachments)$/;

/** A store on the database under test, which goes when the test ends. */
export async function scratchStore() {
  const store = await emptyStore();
  onTestFinished(store.remove);
  return store;
}

/** A store on SQLite, whatever the database under test. */
export async function scratchFolder() {
  const folder = await mkdtemp(path.join(tmpdir(), "backup-"));
  onTestFinished(() => rm(folder, { recursive: true }));
  return { env: { DATA_DIR: folder }, file: path.join(folder, "sekolah.backup") };
}

/** Every row of every table that the database itself lists, in an order of their own. */
export const contentsOf = ({ env }) =>
  withExistingDatabase(readConfig("school", env), async (db) => {
    const contents = {};
    for (const { name } of await db.introspection.getTables()) {
      if (BOOKKEEPING.test(name)) continue;
      const { rows } = await sql`select * from ${sql.id(name)}`.execute(db);
      contents[name] = rows
        .filter(({ id }) => !String(id).startsWith("backup."))
        .map((row) => JSON.stringify(row))
        .sort();
    }
    return contents;
  });
