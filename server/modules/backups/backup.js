import { existsSync } from "node:fs";
import { readFile, stat } from "node:fs/promises";
import path from "node:path";
import { sql } from "kysely";
import { mediaFileOf } from "../../platform/media/store.js";
import { OperatorError } from "../../platform/operatorError.js";
import { readSetting } from "../../platform/settings.js";
import { FORMAT, readArchive, VERSION, writeArchive } from "./archive.js";
import { engineOf } from "./engines.js";
import { appliedMigrations, tablesMadeBy } from "./schema.js";

export const mediaKeysIn = async (db) =>
  (await db.selectFrom("media").select("id").execute()).map(({ id }) => id);

async function* mediaRecords(config, keys, copied) {
  for (const key of keys) {
    if (copied.has(key)) continue;
    const bytes = await readFile(mediaFileOf(config, key), "base64").catch((error) => {
      if (error.code !== "ENOENT") throw error;
    });
    if (bytes === undefined) continue;
    copied.add(key);
    yield { media: key, bytes };
  }
}

/**
 * Pictures never change, but they can be deleted. So they are copied before the snapshot of the
 * tables, and those that arrived meanwhile as it opens. The snapshot is then open only briefly.
 */
async function* recordsOf(db, config, now, totals) {
  const engine = engineOf(config);
  const migrations = await appliedMigrations(db);
  const tables = await tablesMadeBy(migrations);
  yield {
    format: FORMAT,
    version: VERSION,
    madeAt: now,
    mode: await readSetting(db, "mode"),
    migrations,
  };
  const copied = new Set();
  yield* mediaRecords(config, await mediaKeysIn(db), copied);

  await engine.beginSnapshot(db);
  try {
    const keys = await mediaKeysIn(db);
    yield* mediaRecords(config, keys, copied);
    totals.images = keys.filter((key) => copied.has(key)).length;
    totals.missingImages = keys.length - totals.images;
    for (const { name: table } of tables) {
      for await (const rows of engine.pagesOf(db, table)) {
        totals.rows += rows.length;
        yield { table, rows };
      }
    }
  } finally {
    await sql`rollback`.execute(db);
  }
  yield { end: totals };
}

/** A backup may replace an earlier one, and nothing else. */
async function requirePlace(file) {
  if (!existsSync(path.dirname(file)))
    throw new OperatorError(`The folder ${path.dirname(file)} does not exist.`);
  if (!existsSync(file)) return;
  const existing = await stat(file);
  if (existing.isDirectory()) throw new OperatorError(`${file} is a folder. Name a file in it.`);
  if (existing.isFile() && !existing.size) return;
  const records = readArchive(file);
  await records.next();
  await records.return();
}

/**
 * Writes the whole school to `file`, as of one instant. `db` is taken over meanwhile, so it must not
 * be the one that serves requests. Returns `{ rows, images, missingImages, bytes }`.
 */
export async function writeBackup(db, config, file, { now, signal }) {
  await requirePlace(file);
  const totals = { rows: 0 };
  await db
    .connection()
    .execute((own) => writeArchive(file, recordsOf(own, config, now, totals), signal));
  return { ...totals, bytes: (await stat(file)).size };
}
