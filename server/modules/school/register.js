import { randomUUID } from "node:crypto";
import { insertAll } from "../../platform/database/queries.js";
import { writeSetting } from "../../platform/settings.js";

/**
 * Runs `work(trx)` as the only change to the school's people, classes and calendar, on any server.
 * Rules that span rows, such as "one admin remains", can then be checked by reading.
 */
export const changeRegister = (db, work) =>
  db.transaction().execute(async (trx) => {
    await writeSetting(trx, "lock.register", true);
    return work(trx);
  });

export const selectCurrent = (db, table) =>
  db.selectFrom(table).selectAll().where("archivedAt", "is", null).orderBy("name");

/** Adds rows to "classes" or "subjects", and returns their ids by name. */
export async function addToCatalogue(db, table, entries) {
  const rows = entries.map((entry) => ({ ...entry, id: randomUUID() }));
  await insertAll(db, table, rows);
  return new Map(rows.map(({ id, name }) => [name, id]));
}
