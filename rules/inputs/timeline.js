import { z } from "zod";
import { POST_CATEGORIES, POST_MAX_IMAGES } from "../community.js";
import { idList, text } from "./fields.js";
import { problem } from "./problems.js";

export const postInput = z
  .object({
    category: z.enum(POST_CATEGORIES),
    text: text(2000, 0).default(""),
    imageKeys: idList(POST_MAX_IMAGES).default([]),
  })
  .refine(
    (post) => post.text || post.imageKeys.length,
    problem(["Tulis sesuatu atau tambahkan gambar", "Write something or add an image"], "text"),
  );

export const commentInput = z.object({ text: text(500) });

export const reportInput = z.object({ reason: text(300) });
