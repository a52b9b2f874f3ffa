import { existsSync } from "node:fs";
import { mkdir, readFile, writeFile } from "node:fs/promises";
import path from "node:path";
import { readConfig } from "./config.js";
import { openDatabase, sqliteFileOf } from "./database/index.js";
import { migrate } from "./database/migrate.js";
import { OperatorError } from "./operatorError.js";
import { settleSetting } from "./settings.js";

function requireMode(found, { mode }, place) {
  if (found === mode) return;
  const holder = found === "demo" ? "the demo" : "a real school";
  throw new OperatorError(`${place} holds the data of ${holder}. Choose another one.`);
}

const markerOf = (config) => path.join(config.dataDir, "mode");

async function claimFolder(config) {
  const marker = markerOf(config);
  await mkdir(config.dataDir, { recursive: true, mode: 0o700 });
  await writeFile(marker, config.mode, { flag: "wx", flush: true }).catch((error) => {
    if (error.code !== "EEXIST") throw error;
  });
  requireMode(await readFile(marker, "utf8"), config, `DATA_DIR (${config.dataDir})`);
}

/** Opens and migrates the school's data. A demo and a real school never open each other's. */
export async function openStorage(config, log = console) {
  await claimFolder(config);
  const storage = await openDatabase(config, log);
  try {
    await migrate(storage.db);
    requireMode(await settleSetting(storage.db, "mode", config.mode), config, "The database");
    return storage;
  } catch (error) {
    await storage.db.destroy();
    throw error;
  }
}

/** The settings of a command that works on whichever DATA_DIR holds: a real school or the demo. */
export async function readStoredConfig() {
  const marker = markerOf(readConfig("school"));
  return readConfig(existsSync(marker) ? await readFile(marker, "utf8") : "school");
}

/** Runs `work(db)` on the database as it stands, or `work()` if there is none. It creates nothing. */
export async function withExistingDatabase(config, work) {
  if (!config.databaseUrl && !existsSync(sqliteFileOf(config))) return work();
  const { db } = await openDatabase(config, console);
  try {
    const tables = await db.introspection.getTables();
    return await work(tables.some(({ name }) => name === "settings") ? db : undefined);
  } finally {
    await db.destroy();
  }
}

/** Runs a command's `work(db, config)` on the school that the settings point to, which must exist. */
export async function withSchool(work) {
  const config = await readStoredConfig();
  return withExistingDatabase(config, (db) => {
    if (db) return work(db, config);
    const place = config.databaseUrl ? "at DATABASE_URL" : `in ${config.dataDir}`;
    throw new OperatorError(
      `There is no school ${place}. Use the same DATA_DIR and DATABASE_URL as the server.`,
    );
  });
}
