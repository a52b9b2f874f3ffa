import { PostgresDialect } from "kysely";
import pg from "pg";
import { describeError } from "../log.js";

// Timestamps are bigint milliseconds and counts are small, so both fit a JavaScript number.
const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.INT8, Number);
types.setTypeParser(pg.types.builtins.NUMERIC, Number);

export function openPool(connectionString, log) {
  const pool = new pg.Pool({ connectionString, types, max: 10, connectionTimeoutMillis: 10_000 });
  // Without listeners, a connection dropped by the database would end the process.
  const report = (error) => log.warn(describeError(error), "Database connection lost");
  pool.on("error", () => {});
  pool.on("connect", (client) => client.on("error", report));
  return pool;
}

export const postgresDialect = (pool) => new PostgresDialect({ pool });
