import { existsSync, readdirSync } from "node:fs";
import { Migrator } from "kysely";
import { moduleFolders } from "../discovery.js";

export async function getMigrations() {
  const migrations = {};
  for (const owner of [new URL("../", import.meta.url), ...moduleFolders()]) {
    const folder = new URL("migrations/", owner);
    for (const file of existsSync(folder) ? readdirSync(folder) : []) {
      migrations[file.replace(/\.js$/, "")] = await import(new URL(file, folder));
    }
  }
  return migrations;
}

/** Runs the platform's and every module's migrations, in the order of their file names. */
export async function migrate(db) {
  const migrator = new Migrator({
    db,
    provider: { getMigrations },
    allowUnorderedMigrations: true,
  });
  const { error } = await migrator.migrateToLatest();
  if (error) throw error;
}
