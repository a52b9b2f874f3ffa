import Database from "better-sqlite3";
import { SqliteAdapter, SqliteDialect, SqliteQueryCompiler } from "kysely";
import { LRUCache } from "lru-cache";

const READERS = { boolean: Boolean, json: JSON.parse };

const bindable = (parameters) =>
  parameters.map((value) => (typeof value === "boolean" ? Number(value) : value));

/** Gives boolean and json columns the values that PostgreSQL would, by their declared type. */
function typedStatement(statement) {
  const columns = statement.reader ? statement.columns().filter(({ type }) => READERS[type]) : [];
  return {
    reader: statement.reader,
    run: (parameters) => statement.run(bindable(parameters)),
    all(parameters) {
      const rows = statement.all(bindable(parameters));
      for (const { name, type } of columns) {
        for (const row of rows) if (row[name] !== null) row[name] = READERS[type](row[name]);
      }
      return rows;
    },
  };
}

function openFile(file) {
  const database = new Database(file);
  database.pragma("journal_mode = WAL");
  database.pragma("synchronous = FULL");
  database.pragma("foreign_keys = ON");
  // An exam rewrites the same pages, and each checkpoint copies a page only once.
  database.pragma("wal_autocheckpoint = 4000");
  const statements = new LRUCache({
    max: 1000,
    // A statement's memory grows with its text, and a bulk insert's is long.
    maxSize: 500_000,
    sizeCalculation: (_, text) => text.length,
    // Taking the write lock at once makes a second process (a command) wait rather than fail.
    memoMethod: (text) =>
      typedStatement(database.prepare(text === "begin" ? "begin immediate" : text)),
  });
  return {
    prepare: (text) => statements.memo(text),
    close: () => database.close(),
    get inTransaction() {
      return database.inTransaction;
    },
  };
}

/** A SQLite transaction already excludes every other writer, so row locks compile to nothing. */
class LockFreeCompiler extends SqliteQueryCompiler {
  visitSelectModifier(node) {
    if (node.rawModifier || node.modifier === "Distinct") super.visitSelectModifier(node);
  }
}

/** SQLite can roll back schema changes, so an interrupted migration leaves nothing half done. */
class AtomicMigrationAdapter extends SqliteAdapter {
  get supportsTransactionalDdl() {
    return true;
  }
}

export class SchoolSqliteDialect extends SqliteDialect {
  constructor(file) {
    super({ database: () => openFile(file) });
  }

  createQueryCompiler() {
    return new LockFreeCompiler();
  }

  createAdapter() {
    return new AtomicMigrationAdapter();
  }
}
