export const POST_CATEGORIES = ["achievement", "activity", "creativity"];
export const POST_MAX_IMAGES = 4;
export const REPORTS_TO_HIDE = 3;

/** The two sides of a consultation. */
export const CURHAT_ROLES = ["student", "counselor"];

export const INFO_KINDS = ["news", "announcement", "agenda"];

/** A post after its viewer's like is set. Setting what already stands changes nothing. */
export const withLike = (post, liked) =>
  post.liked === liked ? post : { ...post, liked, likeCount: post.likeCount + (liked ? 1 : -1) };

/** The time to give the next line of a conversation, so that no two lines share one or swap places. */
export const nextInOrder = (now, latest) => Math.max(now, latest + 1);
