import { z } from "zod";
import { POST_CATEGORIES } from "../../../rules/community.js";
import { timestamp } from "../../../rules/inputs/fields.js";
import { ROLES } from "../../../rules/roles.js";
import { found } from "../../platform/refusals.js";

/** What posts and comments share. */
export const writtenReply = z.object({
  id: z.string(),
  authorId: z.string(),
  authorName: z.string(),
  authorRole: z.enum(ROLES),
  authorAvatarUrl: z.string().nullable(),
  text: z.string(),
  createdAt: timestamp,
  editedAt: timestamp.nullable(),
});

export const postReply = writtenReply.extend({
  category: z.enum(POST_CATEGORIES),
  imageKeys: z.array(z.string()),
  likeCount: z.number(),
  commentCount: z.number(),
  hidden: z.boolean(),
  liked: z.boolean(),
  hasUnreadComments: z.boolean(),
});

export const selectWithAuthor = (db, table) =>
  db
    .selectFrom(table)
    .innerJoin("profiles", "profiles.id", `${table}.authorId`)
    .selectAll(table)
    .select(["name as authorName", "role as authorRole", "avatarUrl as authorAvatarUrl"]);

export const selectPosts = (db, caller) =>
  selectWithAuthor(db, "posts")
    .leftJoin("likes", (join) =>
      join.onRef("likes.postId", "=", "posts.id").on("likes.profileId", "=", caller.id),
    )
    .select("likes.profileId as likedBy");

export const describePost = (post, caller) => ({
  ...post,
  liked: Boolean(post.likedBy),
  hasUnreadComments: post.unreadForAuthor && post.authorId === caller.id,
});

export const isAuthorOrAdmin = (caller, { authorId }) =>
  authorId === caller.id || caller.role === "admin";

export const maySee = (caller, post) =>
  Boolean(post) && (!post.hidden || isAuthorOrAdmin(caller, post));

const visibleTo = (caller, post) => found(maySee(caller, post) && post);

export async function readPost(db, caller, id) {
  const post = await selectPosts(db, caller).where("posts.id", "=", id).executeTakeFirst();
  return describePost(visibleTo(caller, post), caller);
}

export const changePost = (db, id, changes) =>
  db.updateTable("posts").set(changes).where("id", "=", id).execute();

/** Runs `work(trx, post)` with the post locked. Every change to its counts goes through here. */
export const withLockedPost = (db, caller, id, work) =>
  db.transaction().execute(async (trx) => {
    const post = await trx
      .selectFrom("posts")
      .selectAll()
      .where("id", "=", id)
      .forUpdate()
      .executeTakeFirst();
    return work(trx, visibleTo(caller, post));
  });
