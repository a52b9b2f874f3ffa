import { sql } from "kysely";
import { prepared } from "./database/prepared.js";

const readLive = prepared((db, key, now) =>
  db.selectFrom("throttles").select("count").where("id", "=", key).where("expiresAt", ">", now),
);

/** Counts strikes under a key. The counts are rows, so they hold across restarts and servers. */
export const strikesOf = async (db, key, now) => (await readLive(db, key, now))[0]?.count ?? 0;

/** Adds a strike and returns the count within the window that the first strike opened. */
export async function addStrike(db, key, now, windowMs) {
  const isLive = sql`throttles."expiresAt" > ${now}`;
  const { count } = await db
    .insertInto("throttles")
    .values({ id: key, count: 1, expiresAt: now + windowMs })
    .onConflict((conflict) =>
      conflict.column("id").doUpdateSet({
        count: sql`case when ${isLive} then throttles.count + 1 else 1 end`,
        expiresAt: sql`case when ${isLive} then throttles."expiresAt" else excluded."expiresAt" end`,
      }),
    )
    .returning("count")
    .executeTakeFirstOrThrow();
  return count;
}

export const clearStrikes = (db, keyPrefix) =>
  db
    .deleteFrom("throttles")
    .where(sql`substr(id, 1, ${sql.lit(keyPrefix.length)})`, "=", keyPrefix)
    .execute();

export const dropExpiredStrikes = (db, now) =>
  db.deleteFrom("throttles").where("expiresAt", "<=", now).execute();
