import { useMutation } from "@tanstack/react-query";
import { withLike } from "../../rules/community.js";
import { keyOf } from "../services/api/client";
import { setLike } from "../services/api/timeline";
import { feelTap, tellFailure } from "../services/feedback";
import { queryClient } from "../services/queryCache";

/** Puts the server's word on a post's likes into every list and page that shows the post. */
export function showLikes({ postId, ...likes }) {
  const updated = (post) => (post.id === postId ? { ...post, ...likes } : post);
  const updatedPage = (page) => ({ ...page, items: page.items.map(updated) });
  queryClient.setQueriesData({ queryKey: keyOf("/posts") }, (data) => {
    if (data?.pages) return { ...data, pages: data.pages.map(updatedPage) };
    return data?.id === postId ? updated(data) : undefined;
  });
}

/** A tap shows at once and is only laid over the stored post, so a refusal rolls back by itself. */
export function useLike(post) {
  const { mutate, variables, isPending } = useMutation({
    mutationFn: ({ liked }) => setLike(post.id, liked),
    // Quick taps reach the server in the order they were made.
    scope: { id: `like:${post.id}` },
    onSuccess: showLikes,
    onError: tellFailure,
  });
  const shown = isPending ? variables : post;
  function toggle() {
    feelTap();
    mutate(withLike(shown, !shown.liked));
  }
  return { liked: shown.liked, likeCount: shown.likeCount, toggle };
}
