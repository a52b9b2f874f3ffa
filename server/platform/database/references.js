import { common } from "../refusals.js";
import { isAmong } from "./queries.js";

/** Refuses, naming `field`, unless every id is a row of `table` that also passes `narrow`. */
export async function requireRows(db, { table, ids, field, narrow = (query) => query }) {
  const wanted = [...new Set(ids)].filter(Boolean);
  if (!wanted.length) return;
  const rows = await narrow(
    db.selectFrom(table).select("id").where(isAmong("id", wanted)),
  ).execute();
  if (rows.length < wanted.length) throw common.unknownReference({ field });
}
