import { randomBytes } from "node:crypto";

export async function readSetting(db, name) {
  const row = await db
    .selectFrom("settings")
    .select("value")
    .where("id", "=", name)
    .executeTakeFirst();
  return row && JSON.parse(row.value);
}

const insertSetting = (db, name, value) =>
  db.insertInto("settings").values({ id: name, value: JSON.stringify(value) });

export async function writeSetting(db, name, value) {
  await insertSetting(db, name, value)
    .onConflict((conflict) => conflict.column("id").doUpdateSet({ value: JSON.stringify(value) }))
    .execute();
}

/** Stores `value` unless the setting exists, and returns whichever stands. */
export async function settleSetting(db, name, value) {
  await insertSetting(db, name, value)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  return readSetting(db, name);
}

/** Secrets are made on first use and kept in the database, so every server of a school shares them. */
export const secretNamed = (db, name) =>
  settleSetting(db, `secret.${name}`, randomBytes(32).toString("base64url"));
