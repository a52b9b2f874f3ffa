import { z } from "zod";
import { nextInOrder } from "../../../rules/community.js";
import { commentInput } from "../../../rules/inputs/timeline.js";
import { ROLES } from "../../../rules/roles.js";
import { audit } from "../../platform/audit.js";
import { listOf, pageQuery, readPage } from "../../platform/http/paging.js";
import { insertOnce, repeatable, rowIdFor } from "../../platform/http/requestIds.js";
import { DONE } from "../../platform/http/routes.js";
import { rooms } from "../../platform/realtime.js";
import { common, found } from "../../platform/refusals.js";
import {
  changePost,
  isAuthorOrAdmin,
  readPost,
  selectWithAuthor,
  withLockedPost,
  writtenReply,
} from "./posts.js";

const commentReply = writtenReply.extend({ postId: z.string() });

const readComment = async (db, id) =>
  found(await selectWithAuthor(db, "comments").where("comments.id", "=", id).executeTakeFirst());

/** Returns the comment, and whom to tell of it. */
async function addComment(trx, post, request) {
  const { caller, body, now } = request;
  const id = rowIdFor(request);
  const createdAt = nextInOrder(now, post.lastCommentAt);
  const row = { id, postId: post.id, authorId: caller.id, text: body.text, createdAt };
  const isNew = await insertOnce(trx, "comments", row);
  const isNewsToAuthor = isNew && post.authorId !== caller.id;
  if (isNew) {
    await changePost(trx, post.id, {
      commentCount: post.commentCount + 1,
      lastCommentAt: createdAt,
      unreadForAuthor: isNewsToAuthor,
    });
  }
  return {
    comment: await readComment(trx, id),
    audience: isNewsToAuthor ? [rooms.person(post.authorId)] : [],
  };
}

async function editComment(trx, comment, { caller, body, now }) {
  if (comment.authorId !== caller.id) throw common.forbidden();
  const changes = { text: body.text, editedAt: now };
  await trx.updateTable("comments").set(changes).where("id", "=", comment.id).execute();
  return { ...comment, ...changes };
}

async function deleteComment(trx, comment, request, post) {
  if (!isAuthorOrAdmin(request.caller, comment)) throw common.forbidden();
  await trx.deleteFrom("comments").where("id", "=", comment.id).execute();
  await changePost(trx, post.id, { commentCount: post.commentCount - 1 });
  if (comment.authorId !== request.caller.id)
    await audit(trx, request, { action: "comment.removed", personId: comment.authorId });
}

export function commentRoutes(route, { db, realtime }) {
  const onComment = (change) => async (request) => {
    const { postId, id } = await readComment(db, request.params.id);
    // Read again under the lock, since it may have just been deleted.
    return withLockedPost(db, request.caller, postId, async (trx, post) =>
      change(trx, await readComment(trx, id), request, post),
    );
  };

  route(
    "GET /posts/:id/comments",
    {
      summary: "A post's comments, oldest first",
      allow: ROLES,
      query: pageQuery.omit({ search: true }),
      reply: listOf(commentReply),
    },
    async ({ caller, params, query }) => {
      await readPost(db, caller, params.id);
      const comments = selectWithAuthor(db, "comments").where("postId", "=", params.id);
      return readPage(comments, query, ["comments.createdAt", "comments.id"]);
    },
  );

  route(
    "POST /posts/:id/comments",
    {
      summary: "Comment on a post",
      allow: ROLES,
      body: repeatable(commentInput),
      reply: commentReply,
    },
    async (request) => {
      const { caller, params } = request;
      const { comment, audience } = await withLockedPost(db, caller, params.id, (trx, post) =>
        addComment(trx, post, request),
      );
      realtime.notify(audience, {
        kind: "comment",
        title: caller.name,
        href: `/posts/${params.id}`,
      });
      return comment;
    },
  );

  route(
    "POST /posts/:id/read",
    { summary: "Mark the comments on one's own post as read", allow: ROLES, reply: DONE },
    ({ caller, params }) =>
      withLockedPost(db, caller, params.id, (trx, post) => {
        if (post.authorId !== caller.id) throw common.forbidden();
        return changePost(trx, post.id, { unreadForAuthor: false });
      }),
  );

  route(
    "PUT /comments/:id",
    { summary: "Edit one's own comment", allow: ROLES, body: commentInput, reply: commentReply },
    onComment(editComment),
  );

  route(
    "DELETE /comments/:id",
    { summary: "Delete one's own comment or, as an admin, remove any", allow: ROLES, reply: DONE },
    onComment(deleteComment),
  );
}
