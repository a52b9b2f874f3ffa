import { sql } from "kysely";
import { createBatcher } from "./batcher.js";

const MAX_SHARERS = 25;

const [MARK, UNDO, KEEP] = ["savepoint", "rollback to", "release"].map((verb) =>
  sql.raw(`${verb} sharer`),
);

async function runEach(trx, works) {
  const results = [];
  for (const work of works) {
    await MARK.execute(trx);
    try {
      results.push(await work(trx));
    } catch (error) {
      // A full disk has rolled everything back, so there is no savepoint left, and all must fail.
      await UNDO.execute(trx).catch(() => Promise.reject(error));
      results.push(error);
    }
    await KEEP.execute(trx);
  }
  return results;
}

/**
 * Makes `commit(work)`, a transaction for the short writes that a whole school makes at once. On
 * SQLite those of one moment share a disk sync, and one that throws is undone alone. PostgreSQL
 * shares its syncs by itself.
 */
export function createSharedCommit({ db, pool }) {
  if (pool) return (work) => db.transaction().execute(work);
  return createBatcher(
    (works) => db.transaction().execute((trx) => runEach(trx, works)),
    MAX_SHARERS,
  );
}
