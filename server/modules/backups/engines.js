// The few steps of a backup and a restore that each database spells its own way.
import { sql } from "kysely";
import { readPage } from "../../platform/http/paging.js";

const PAGE_ROWS = 500;

const sqlite = {
  // A plain "begin" would take the write lock, and hold up the server.
  beginSnapshot: (db) => sql`begin deferred`.execute(db),

  async *pagesOf(db, table) {
    // A clustered table has no rowid, and is stored in the order of its key.
    const { rows: keyColumns } = await sql`select name from pragma_table_info(${table})
      where pk and (select wr from pragma_table_list(${table})) order by pk`.execute(db);
    const order = keyColumns.length ? keyColumns.map(({ name }) => name) : ["rowid"];
    const query = db
      .selectFrom(table)
      .selectAll()
      .select(keyColumns.length ? [] : order);
    for (let after; ;) {
      const { items } = await readPage(query, { cursor: after, limit: PAGE_ROWS }, order);
      if (!items.length) return;
      after = order.map((column) => items.at(-1)[column]);
      yield items.map(({ rowid, ...row }) => row);
    }
  },

  /** The lock is refused while any other process has the file open, and then keeps them all out. */
  async claimAlone(db) {
    await sql`pragma busy_timeout = 500`.execute(db);
    await sql`pragma locking_mode = exclusive`.execute(db);
    // Only outside a transaction can this be set, and dropping a table in use needs it.
    await sql`pragma foreign_keys = off`.execute(db);
    try {
      await sql`begin exclusive`.execute(db);
    } catch (error) {
      if (error.code === "SQLITE_BUSY") return false;
      throw error;
    }
    await sql`commit`.execute(db);
    return true;
  },

  dropTable: (db, table) => db.schema.dropTable(table).execute(),

  async inAnyOrder(db, tables, load) {
    await load();
    const { rows } = await sql`pragma foreign_key_check`.execute(db);
    if (rows.length) throw new Error(`Rows of ${rows[0].table} refer to missing ${rows[0].parent}`);
  },
};

const postgres = {
  beginSnapshot: (db) => sql`begin isolation level repeatable read read only`.execute(db),

  async *pagesOf(db, table) {
    await sql`declare page no scroll cursor for select * from ${sql.id(table)}`.execute(db);
    for (;;) {
      const { rows } = await sql`fetch ${sql.lit(PAGE_ROWS)} from page`.execute(db);
      if (!rows.length) break;
      yield rows;
    }
    await sql`close page`.execute(db);
  },

  /** A running server always holds a connection, on which it listens to the others. */
  async claimAlone(db) {
    const { rows } = await sql`select 1 from pg_stat_activity where datname = current_database()
      and backend_type = 'client backend' and pid <> pg_backend_pid()`.execute(db);
    return !rows.length;
  },

  dropTable: (db, table) => db.schema.dropTable(table).cascade().execute(),

  /** Foreign keys are set aside, and adding them again checks every row. */
  async inAnyOrder(db, tables, load) {
    const { rows: keys } = await sql`select relname as "table", conname as name,
        pg_get_constraintdef(pg_constraint.oid) as definition
      from pg_constraint join pg_class on pg_class.oid = conrelid
      where contype = 'f' and pg_table_is_visible(conrelid) and relname = any(${tables})`.execute(
      db,
    );
    for (const { table, name } of keys)
      await db.schema.alterTable(table).dropConstraint(name).execute();
    await load();
    for (const { table, name, definition } of keys)
      await sql`alter table ${sql.id(table)} add constraint ${sql.id(name)} ${sql.raw(definition)}`.execute(
        db,
      );
  },
};

export const engineOf = (config) => (config.databaseUrl ? postgres : sqlite);
