import { ROLES } from "../../../rules/roles.js";
import { DAY } from "../../../rules/schoolTime.js";
import { isUniqueViolation } from "../../platform/database/faults.js";
import { insertAll } from "../../platform/database/queries.js";
import { deleteMedia, requireOwnMedia } from "../../platform/media/store.js";
import { defineRefusals } from "../../platform/refusals.js";
import { maySee } from "./posts.js";

const UNPOSTED_KEPT_MS = 30 * DAY;

const refuse = defineRefusals({
  imageInUse: [
    409,
    "Gambar ini sudah dipakai di kiriman lain",
    "This image is already on another post",
    "imageKeys",
  ],
});

/** An image is seen by those who may see its post. */
export const postImagePurpose = (db) => ({
  uploaders: ROLES,
  mayRead: async (caller, media) =>
    maySee(
      caller,
      await db
        .selectFrom("postImages")
        .innerJoin("posts", "posts.id", "postId")
        .select(["hidden", "authorId"])
        .where("mediaId", "=", media.id)
        .executeTakeFirst(),
    ),
});

export async function attachImages(trx, { id: postId, authorId }, keys) {
  await requireOwnMedia(trx, { keys, purpose: "post", ownerId: authorId, field: "imageKeys" });
  await trx.deleteFrom("postImages").where("postId", "=", postId).execute();
  const rows = keys.map((mediaId) => ({ mediaId, postId }));
  await insertAll(trx, "postImages", rows).catch((error) => {
    throw isUniqueViolation(error) ? refuse.imageInUse() : error;
  });
}

export const selectPostUploads = (db) =>
  db.selectFrom("media").select("media.id").where("purpose", "=", "post");

/** Images that were uploaded for a post that was never sent. */
export async function dropUnpostedImages(platform, now) {
  const unposted = await selectPostUploads(platform.db)
    .leftJoin("postImages", "mediaId", "media.id")
    .where("postId", "is", null)
    .where("createdAt", "<", now - UNPOSTED_KEPT_MS)
    .limit(1000)
    .execute();
  await deleteMedia(
    platform,
    unposted.map(({ id }) => id),
  );
}
