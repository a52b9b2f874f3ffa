import { sql } from "kysely";
import { createTable, key, optional, required } from "../../../platform/database/columns.js";

export async function up(db) {
  await createTable(db, "classes", {
    id: key,
    name: required("text"),
    year: required("integer"),
    // Classes and profiles refer to each other, and SQLite cannot add the second key later.
    homeroomTeacherId: optional("text"),
    archivedAt: optional("bigint"),
  });
  await createTable(db, "subjects", {
    id: key,
    name: required("text"),
    archivedAt: optional("bigint"),
  });
  for (const table of ["classes", "subjects"]) {
    await sql`create unique index ${sql.id(`${table}_current_name`)} on ${sql.id(table)} (lower(name))
      where "archivedAt" is null`.execute(db);
  }
}
