import { createAdapter } from "@socket.io/postgres-adapter";
import pg from "pg";
import { describeError } from "../log.js";

/** A Socket.IO adapter that carries events between the servers of one PostgreSQL database. */
export async function relayBetweenServers(pool, log) {
  // While the server stops, the adapter's farewell may find the pool already closed.
  const errorHandler = (error) =>
    pool.ending || log.warn(describeError(error), "Socket relay failed");

  // The adapter's own table, for events too large for NOTIFY. The lock is for servers that start together.
  await pool.query(`select pg_advisory_xact_lock(1);
    create table if not exists socket_io_attachments
      (id bigserial unique, created_at timestamptz default now(), payload bytea)`);

  // The adapter never gives a lost connection back, so it listens on one that is not the pool's.
  async function connect() {
    const client = new pg.Client({
      connectionString: pool.options.connectionString,
      keepAlive: true,
    });
    await client.on("error", errorHandler).connect();
    client.unref();
    return Object.assign(client, { release: () => client.end() });
  }

  return createAdapter({ connect, query: (...query) => pool.query(...query) }, { errorHandler });
}
