import { randomUUID } from "node:crypto";
import { insertAll } from "../../../platform/database/queries.js";

export const POST = { category: "achievement", text: "Juara 1 lomba pidato" };

/** Stores `count` posts, a second apart, that end at `until`. */
export const addManyPosts = (db, authors, count, until) =>
  insertAll(
    db,
    "posts",
    Array.from({ length: count }, (_, index) => ({
      ...POST,
      id: randomUUID(),
      authorId: authors[index % authors.length].id,
      imageKeys: "[]",
      createdAt: until - index * 1000,
    })),
  );
