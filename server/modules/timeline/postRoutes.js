import { z } from "zod";
import { id } from "../../../rules/inputs/fields.js";
import { postInput } from "../../../rules/inputs/timeline.js";
import { ROLES } from "../../../rules/roles.js";
import { audit } from "../../platform/audit.js";
import { listOf, pageQuery, readPage } from "../../platform/http/paging.js";
import { insertOnce, repeatable, rowIdFor } from "../../platform/http/requestIds.js";
import { DONE } from "../../platform/http/routes.js";
import { deleteMedia } from "../../platform/media/store.js";
import { common } from "../../platform/refusals.js";
import { attachImages } from "./images.js";
import {
  changePost,
  describePost,
  isAuthorOrAdmin,
  postReply,
  readPost,
  selectPosts,
  withLockedPost,
} from "./posts.js";

const feedQuery = pageQuery.omit({ search: true }).extend({
  authorId: id.optional(),
  // The caller's own posts with comments that they have not read.
  unread: z.stringbool().optional(),
});

const contentOf = ({ category, text, imageKeys }) => ({
  category,
  text,
  imageKeys: JSON.stringify(imageKeys),
});

async function readFeed(db, { caller, query }) {
  let posts = selectPosts(db, caller).where((eb) =>
    eb.or([eb("hidden", "=", false), eb("authorId", "=", caller.id)]),
  );
  if (query.authorId) posts = posts.where("authorId", "=", query.authorId);
  if (query.unread)
    posts = posts.where("authorId", "=", caller.id).where("unreadForAuthor", "=", true);
  const page = await readPage(posts, query, ["posts.createdAt", "posts.id"], "desc");
  return { ...page, items: page.items.map((post) => describePost(post, caller)) };
}

async function addPost(trx, request) {
  const { caller, body, now } = request;
  const post = { id: rowIdFor(request), authorId: caller.id, ...contentOf(body), createdAt: now };
  if (await insertOnce(trx, "posts", post)) await attachImages(trx, post, body.imageKeys);
  return readPost(trx, caller, post.id);
}

/** Returns the keys of the images that the post no longer has. */
async function editPost(trx, post, { caller, body, now }) {
  if (post.authorId !== caller.id) throw common.forbidden();
  if (JSON.stringify(contentOf(body)) === JSON.stringify(contentOf(post))) return [];
  await attachImages(trx, post, body.imageKeys);
  await changePost(trx, post.id, { ...contentOf(body), editedAt: now });
  // An admin cleared what it said before, so the same people may report what it says now.
  await trx
    .deleteFrom("reports")
    .where("postId", "=", post.id)
    .where("dismissed", "=", true)
    .execute();
  return post.imageKeys.filter((key) => !body.imageKeys.includes(key));
}

async function deletePost(trx, post, request) {
  if (!isAuthorOrAdmin(request.caller, post)) throw common.forbidden();
  await trx.deleteFrom("posts").where("id", "=", post.id).execute();
  if (post.authorId !== request.caller.id)
    await audit(trx, request, { action: "post.removed", personId: post.authorId });
  return post.imageKeys;
}

export function postRoutes(route, platform) {
  const { db } = platform;

  async function changeAndDropImages(request, change) {
    const dropped = await withLockedPost(db, request.caller, request.params.id, (trx, post) =>
      change(trx, post, request),
    );
    await deleteMedia(platform, dropped);
  }

  route(
    "GET /posts",
    {
      summary: "The timeline, newest first",
      allow: ROLES,
      query: feedQuery,
      reply: listOf(postReply),
    },
    (request) => readFeed(db, request),
  );

  route(
    "POST /posts",
    {
      summary: "Post to the timeline",
      allow: ROLES,
      body: repeatable(postInput),
      reply: postReply,
    },
    (request) => db.transaction().execute((trx) => addPost(trx, request)),
  );

  route(
    "GET /posts/:id",
    {
      summary: "One post. A hidden one is for its author and admins",
      allow: ROLES,
      reply: postReply,
    },
    ({ caller, params }) => readPost(db, caller, params.id),
  );

  route(
    "PUT /posts/:id",
    { summary: "Edit one's own post", allow: ROLES, body: postInput, reply: postReply },
    async (request) => {
      await changeAndDropImages(request, editPost);
      return readPost(db, request.caller, request.params.id);
    },
  );

  route(
    "DELETE /posts/:id",
    { summary: "Delete one's own post or, as an admin, remove any", allow: ROLES, reply: DONE },
    (request) => changeAndDropImages(request, deletePost),
  );
}
