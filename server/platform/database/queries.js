import { sql } from "kysely";

// Both databases limit the parameters of one statement; SQLite's 32,766 is the lower.
const MAX_PARAMETERS = 30_000;

/** Runs `work(trx)` in a transaction, or in the caller's own if `db` already is one. */
export const inTransaction = (db, work) =>
  db.isTransaction ? work(db) : db.transaction().execute(work);

export function* chunksOf(items, size) {
  for (let start = 0; start < items.length; start += size) yield items.slice(start, start + size);
}

/** Inserts any number of rows, none included. `finish` may add an `onConflict` clause. */
export async function insertAll(db, table, rows, finish = (query) => query) {
  if (!rows.length) return;
  for (const chunk of chunksOf(rows, Math.floor(MAX_PARAMETERS / Object.keys(rows[0]).length))) {
    await finish(db.insertInto(table).values(chunk)).execute();
  }
}

/** `column in (…)`, which PostgreSQL refuses for an empty list. */
export const isAmong = (column, values) =>
  values.length ? sql`${sql.ref(column)} in (${sql.join(values)})` : sql`1 = 0`;

/** A case-blind search of a column or an expression, in which % and _ are plain characters. */
export function contains(column, typed) {
  const pattern = `%${typed.replace(/[!%_]/g, "!$&")}%`;
  return sql`lower(${typeof column === "string" ? sql.ref(column) : column}) like lower(${pattern}) escape '!'`;
}

/** Groups rows into a Map by one column. */
export function groupedBy(rows, column) {
  const groups = new Map();
  for (const row of rows) {
    if (groups.has(row[column])) groups.get(row[column]).push(row);
    else groups.set(row[column], [row]);
  }
  return groups;
}
