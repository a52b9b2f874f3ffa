import { sql } from "kysely";
import { selectPostUploads } from "./images.js";

const withIsoTimes = (rows) =>
  rows.map((row) => ({ ...row, createdAt: new Date(row.createdAt).toISOString() }));

export async function exportFor(db, personId) {
  const rowsOf = (table, owner, columns) =>
    db.selectFrom(table).select(columns).where(owner, "=", personId).execute();
  const dated = async (table, owner, columns) =>
    withIsoTimes(await rowsOf(table, owner, [...columns, "createdAt"]));
  return {
    posts: await dated("posts", "authorId", ["id", "category", "text", "imageKeys", "hidden"]),
    comments: await dated("comments", "authorId", ["postId", "text"]),
    likes: await rowsOf("likes", "profileId", ["postId"]),
    postReports: await dated("reports", "reporterId", ["postId", "reason"]),
  };
}

/** Their reports stay without the words, so that a hidden post still comes before an admin. */
export async function erase(trx, personId) {
  await trx.deleteFrom("posts").where("authorId", "=", personId).execute();
  for (const [table, owner, count] of [
    ["likes", "profileId", "likeCount"],
    ["comments", "authorId", "commentCount"],
  ]) {
    const theirs = trx.selectFrom(table).where(owner, "=", personId);
    const onThisPost = theirs.select(sql`count(*)`.as("count")).whereRef("postId", "=", "posts.id");
    await trx
      .updateTable("posts")
      .set((eb) => ({ [count]: eb(count, "-", onThisPost) }))
      .where("id", "in", theirs.select("postId"))
      .execute();
    await trx.deleteFrom(table).where(owner, "=", personId).execute();
  }
  await trx.updateTable("reports").set({ reason: "" }).where("reporterId", "=", personId).execute();
  const uploads = await selectPostUploads(trx).where("ownerId", "=", personId).execute();
  return uploads.map(({ id }) => id);
}
