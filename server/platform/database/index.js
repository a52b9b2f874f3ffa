import path from "node:path";
import { Kysely } from "kysely";

export const sqliteFileOf = (config) => path.join(config.dataDir, "school.sqlite");

/** Only the driver in use is loaded. `pool` exists on PostgreSQL alone. */
export async function openDatabase(config, log) {
  if (config.databaseUrl) {
    const { openPool, postgresDialect } = await import("./postgres.js");
    const pool = openPool(config.databaseUrl, log);
    return { db: new Kysely({ dialect: postgresDialect(pool) }), pool };
  }
  const { SchoolSqliteDialect } = await import("./sqlite.js");
  return { db: new Kysely({ dialect: new SchoolSqliteDialect(sqliteFileOf(config)) }) };
}
