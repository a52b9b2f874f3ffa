import { createHash, randomUUID } from "node:crypto";
import { id } from "../../../rules/inputs/fields.js";

/** Lets a write be sent again after a lost reply: the device makes up a `requestId` and repeats it. */
export const repeatable = (input) => input.safeExtend({ requestId: id.optional() });

/** The new row's id. The same person repeating the same request gets the same one. */
export function rowIdFor({ caller, params, body }) {
  if (!body.requestId) return randomUUID();
  return createHash("sha256")
    .update(JSON.stringify([caller.id, params, body]))
    .digest("hex")
    .replace(/^(.{8})(.{4})(.{3})(.{3})(.{12}).*/, "$1-$2-8$3-8$4-$5");
}

/** Inserts a row, and says whether it is new. */
export const insertOnce = async (db, table, row) =>
  Boolean(
    await db
      .insertInto(table)
      .values(row)
      .onConflict((conflict) => conflict.doNothing())
      .returningAll()
      .executeTakeFirst(),
  );
