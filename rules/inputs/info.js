import { z } from "zod";
import { INFO_KINDS } from "../community.js";
import { blankable, text, timestamp } from "./fields.js";
import { problem } from "./problems.js";

/** `body` is Markdown or HTML. Only an agenda item keeps its times. */
export const infoInput = z
  .object({
    kind: z.enum(INFO_KINDS),
    title: text(150),
    body: text(20_000, 0).default(""),
    startsAt: blankable(timestamp),
    endsAt: blankable(timestamp),
  })
  .refine(
    (item) => item.kind === "agenda" || item.body,
    problem(["Wajib diisi", "Required"], "body"),
  )
  .refine(
    (item) => item.kind !== "agenda" || item.startsAt !== null,
    problem(["Wajib diisi", "Required"], "startsAt"),
  )
  .refine(
    (item) => item.kind !== "agenda" || item.endsAt === null || item.endsAt >= item.startsAt,
    problem(["Tidak boleh sebelum waktu mulai", "Cannot be before the start"], "endsAt"),
  );
