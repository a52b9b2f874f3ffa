import {
  createTable,
  key,
  link,
  optional,
  partOf,
  required,
} from "../../../platform/database/columns.js";

export async function up(db) {
  await createTable(
    db,
    "posts",
    {
      id: key,
      authorId: link("profiles"),
      category: required("text"),
      text: required("text"),
      imageKeys: required("json"),
      likeCount: required("integer", 0),
      commentCount: required("integer", 0),
      // Reports that no admin has answered yet.
      reportCount: required("integer", 0),
      hidden: required("boolean", false),
      unreadForAuthor: required("boolean", false),
      lastCommentAt: required("bigint", 0),
      createdAt: required("bigint"),
      editedAt: optional("bigint"),
    },
    {
      indexes: [
        ["createdAt", "id"],
        ["authorId", "createdAt", "id"],
        ["authorId", "unreadForAuthor", "createdAt", "id"],
        ["reportCount", "createdAt", "id"],
      ],
    },
  );
  await createTable(
    db,
    "postImages",
    { mediaId: partOf("media"), postId: partOf("posts") },
    { primaryKey: ["mediaId"], indexes: [["postId"]] },
  );
  await createTable(
    db,
    "likes",
    { postId: partOf("posts"), profileId: link("profiles") },
    { primaryKey: ["postId", "profileId"], indexes: [["profileId"]] },
  );
  await createTable(
    db,
    "comments",
    {
      id: key,
      postId: partOf("posts"),
      authorId: link("profiles"),
      text: required("text"),
      createdAt: required("bigint"),
      editedAt: optional("bigint"),
    },
    { indexes: [["postId", "createdAt", "id"], ["authorId"]] },
  );
  await createTable(
    db,
    "reports",
    {
      id: key,
      postId: partOf("posts"),
      reporterId: link("profiles"),
      reason: required("text"),
      // True once an admin has restored the post.
      dismissed: required("boolean", false),
      createdAt: required("bigint"),
    },
    { unique: [["postId", "reporterId"]], indexes: [["reporterId"]] },
  );
}
