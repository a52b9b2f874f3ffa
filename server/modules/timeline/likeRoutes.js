import { z } from "zod";
import { withLike } from "../../../rules/community.js";
import { ROLES } from "../../../rules/roles.js";
import { insertOnce } from "../../platform/http/requestIds.js";
import { rooms } from "../../platform/realtime.js";
import { changePost, withLockedPost } from "./posts.js";

const TIMELINE_ROOM = "timeline";

const likeReply = z.object({ postId: z.string(), likeCount: z.number(), liked: z.boolean() });

async function removeLike(trx, like) {
  const { numDeletedRows } = await trx
    .deleteFrom("likes")
    .where((eb) => eb.and(like))
    .executeTakeFirst();
  return numDeletedRows > 0;
}

export function likeRoutes(route, { db, realtime }) {
  realtime.allowWatching(TIMELINE_ROOM, () => true);

  const setLike =
    (liked) =>
    async ({ caller, params }) => {
      const like = { postId: params.id, profileId: caller.id };
      const post = await withLockedPost(db, caller, params.id, async (trx, before) => {
        const isChange = await (liked ? insertOnce(trx, "likes", like) : removeLike(trx, like));
        if (!isChange) return before;
        const { likeCount } = withLike(before, liked);
        await changePost(trx, before.id, { likeCount });
        return { ...before, likeCount, isChange };
      });
      const count = { postId: post.id, likeCount: post.likeCount };
      if (post.isChange && !post.hidden)
        realtime.emit([TIMELINE_ROOM, rooms.person(post.authorId)], "post.liked", count);
      return { ...count, liked };
    };

  route(
    "PUT /posts/:id/like",
    { summary: "Like a post. Repeating it changes nothing", allow: ROLES, reply: likeReply },
    setLike(true),
  );

  route(
    "DELETE /posts/:id/like",
    { summary: "Take back a like", allow: ROLES, reply: likeReply },
    setLike(false),
  );
}
