import { Kysely } from "kysely";
import { getMigrations } from "../../platform/database/migrate.js";
import { OperatorError } from "../../platform/operatorError.js";

export const MIGRATION_TABLE = "kysely_migration";

export async function appliedMigrations(db) {
  const rows = await db.selectFrom(MIGRATION_TABLE).select("name").orderBy("name").execute();
  return rows.map(({ name }) => name);
}

export async function runMigrations(db, names) {
  const known = await getMigrations();
  if (!names.every((name) => Object.hasOwn(known, name)))
    throw new OperatorError("This data comes from a newer school-portal. Update this one first.");
  for (const name of names) await known[name].up(db);
}

/**
 * The tables that these migrations make, as `[{ name, columns }]`. They are found by running the
 * migrations in memory, so no list can fall behind, and others' tables in a shared database are left alone.
 */
export async function tablesMadeBy(migrations) {
  const { SchoolSqliteDialect } = await import("../../platform/database/sqlite.js");
  const scratch = new Kysely({ dialect: new SchoolSqliteDialect(":memory:") });
  try {
    await runMigrations(scratch, migrations);
    return await scratch.introspection.getTables();
  } finally {
    await scratch.destroy();
  }
}
