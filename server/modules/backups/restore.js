import { mkdir, rm } from "node:fs/promises";
import path from "node:path";
import { id } from "../../../rules/inputs/fields.js";
import { readConfig } from "../../platform/config.js";
import { migrate } from "../../platform/database/migrate.js";
import { insertAll } from "../../platform/database/queries.js";
import { mediaFileOf, writeDurably } from "../../platform/media/store.js";
import { OperatorError } from "../../platform/operatorError.js";
import { openStorage } from "../../platform/storage.js";
import { readArchive, VERSION } from "./archive.js";
import { mediaKeysIn, writeBackup } from "./backup.js";
import { JOB } from "./daily.js";
import { engineOf } from "./engines.js";
import { backupFolderOf } from "./folder.js";
import { appliedMigrations, MIGRATION_TABLE, runMigrations, tablesMadeBy } from "./schema.js";

/** Reads the whole file before anything is touched. */
async function inspect(file) {
  const seen = { mediaKeys: [] };
  for await (const record of readArchive(file)) {
    seen.header ??= record;
    seen.totals = record.end;
    if (seen.header.version !== VERSION)
      throw new OperatorError(`${file} comes from a newer school-portal. Update this one first.`);
    if (!record.media) continue;
    // A key becomes a file's name.
    if (!id.safeParse(record.media).success) throw new OperatorError(`${file} is damaged.`);
    seen.mediaKeys.push(record.media);
  }
  return { ...seen, tables: await tablesMadeBy(seen.header.migrations) };
}

function storable(value, { dataType, isNullable }) {
  if (value === null && isNullable) return null;
  if (dataType === "json") return JSON.stringify(value);
  return dataType === "bytea" ? Buffer.from(value) : value;
}

async function load(trx, config, file, tables) {
  const columnsOf = new Map(tables.map(({ name, columns }) => [name, columns]));
  // A migration may have put in rows of its own, which the backup also holds.
  for (const { name } of tables) await trx.deleteFrom(name).execute();
  for await (const { media, bytes, table, rows } of readArchive(file)) {
    if (media) await writeDurably(mediaFileOf(config, media), Buffer.from(bytes, "base64"));
    if (!table) continue;
    const rowOf = (row) =>
      Object.fromEntries(
        columnsOf.get(table).map((column) => [column.name, storable(row[column.name], column)]),
      );
    await insertAll(trx, table, rows.map(rowOf));
  }
}

/** In one transaction, rebuilds the tables as they were when the backup was made, and fills them. */
async function replaceTables(db, config, file, { header: { migrations }, tables }) {
  const engine = engineOf(config);
  const oldTables = await tablesMadeBy(await appliedMigrations(db));
  await db.transaction().execute(async (trx) => {
    for (const { name } of oldTables) await engine.dropTable(trx, name);
    await runMigrations(trx, migrations);
    await trx.deleteFrom(MIGRATION_TABLE).execute();
    const timestamp = new Date(0).toISOString();
    await insertAll(
      trx,
      MIGRATION_TABLE,
      migrations.map((name) => ({ name, timestamp })),
    );
    await engine.inAnyOrder(
      trx,
      tables.map(({ name }) => name),
      () => load(trx, config, file, tables),
    );
  });
}

/** Returns the file that now holds the school which is about to be replaced, if there is one. */
async function setAside(db, config, { replace, now }) {
  const holds = (table) => db.selectFrom(table).select("id").limit(1).executeTakeFirst();
  if (!(await holds("profiles")) && !(await holds("classes"))) return undefined;
  if (!replace)
    throw new OperatorError(
      "There is already a school here. Restore into an empty DATA_DIR (and database), or add --replace to back this one up and replace it.",
    );
  const file = path.join(backupFolderOf(config), `before-restore-${now}.backup`);
  await mkdir(path.dirname(file), { recursive: true, mode: 0o700 });
  await writeBackup(db, config, file, { now });
  return file;
}

/** Restores `file` to where the settings in `env` point, on either database. */
export async function restoreBackup(file, env, options) {
  const backup = await inspect(file);
  const config = readConfig(backup.header.mode, env);
  const { db } = await openStorage(config);
  try {
    // A running server would go on with the replaced school's secrets and papers in its memory.
    if (!(await engineOf(config).claimAlone(db)))
      throw new OperatorError(
        "The server, or another program, is using this data. Stop it, then restore. Nothing was changed.",
      );
    const replacedFile = await setAside(db, config, options);
    const oldKeys = await mediaKeysIn(db);
    await replaceTables(db, config, file, backup);
    const kept = new Set(await mediaKeysIn(db));
    for (const key of [...oldKeys, ...backup.mediaKeys])
      if (!kept.has(key)) await rm(mediaFileOf(config, key), { force: true });
    await migrate(db);
    // An automatic backup holds the job that was making it.
    await db.deleteFrom("jobs").where("kind", "=", JOB).where("tries", ">", 0).execute();
    return { ...backup.totals, madeAt: backup.header.madeAt, config, replacedFile };
  } finally {
    await db.destroy();
  }
}
