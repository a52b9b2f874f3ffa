import { sql, SqliteAdapter } from "kysely";

/**
 * Column shorthands for migrations: `createTable(db, "things", { id: key, name: required("text") })`.
 * Instants are bigint milliseconds, dates are YYYY-MM-DD text, and json is written with
 * JSON.stringify, so that both databases give back the same values.
 */
export const key = ["text", (column) => column.primaryKey().notNull()];

export const optional = (type) => [type];

export const required = (type, fallback) => [
  type,
  (column) => (fallback === undefined ? column.notNull() : column.notNull().defaultTo(fallback)),
];

/** A foreign key to `table.id`. `onDelete` is "cascade" or "set null"; by default a delete is refused. */
export const link = (table, { nullable = false, onDelete = "no action" } = {}) => [
  "text",
  (column) => (nullable ? column : column.notNull()).references(`${table}.id`).onDelete(onDelete),
];

export const partOf = (table) => link(table, { onDelete: "cascade" });

export async function createTable(
  db,
  table,
  columns,
  { primaryKey, clustered, unique = [], indexes = [] } = {},
) {
  let builder = db.schema.createTable(table);
  for (const [name, definition] of Object.entries(columns)) {
    builder = builder.addColumn(name, ...definition);
  }
  if (primaryKey) builder = builder.addPrimaryKeyConstraint(`${table}_key`, primaryKey);
  // SQLite then keeps the rows in the key's own tree, so a write touches one page and not two.
  if (clustered && db.getExecutor().adapter instanceof SqliteAdapter)
    builder = builder.modifyEnd(sql`without rowid`);
  await builder.execute();
  const indexOn = (names) =>
    db.schema
      .createIndex([table, ...names].join("_"))
      .on(table)
      .columns(names);
  for (const names of unique) await indexOn(names).unique().execute();
  for (const names of indexes) await indexOn(names).execute();
}
