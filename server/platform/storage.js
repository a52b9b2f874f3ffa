import { mkdir, readFile, writeFile } from "node:fs/promises";
import path from "node:path";
import { openDatabase } from "./database/index.js";
import { migrate } from "./database/migrate.js";
import { OperatorError } from "./operatorError.js";
import { settleSetting } from "./settings.js";

function requireMode(found, { mode }, place) {
  if (found === mode) return;
  const holder = found === "demo" ? "the demo" : "a real school";
  throw new OperatorError(`${place} holds the data of ${holder}. Choose another one.`);
}

async function claimFolder(config) {
  const marker = path.join(config.dataDir, "mode");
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
