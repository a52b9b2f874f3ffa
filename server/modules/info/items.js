import { sql } from "kysely";
import { z } from "zod";
import { INFO_KINDS } from "../../../rules/community.js";
import { timestamp } from "../../../rules/inputs/fields.js";
import { dateOf, instantOf } from "../../../rules/schoolTime.js";
import { contains } from "../../platform/database/queries.js";
import { readPage } from "../../platform/http/paging.js";
import { found } from "../../platform/refusals.js";
import { readSchool } from "../school/index.js";
import { renderBody } from "./markup.js";

export const itemReply = z.object({
  id: z.string(),
  kind: z.enum(INFO_KINDS),
  title: z.string(),
  body: z.string(),
  summary: z.string(),
  startsAt: timestamp.nullable(),
  endsAt: timestamp.nullable(),
  publishedAt: timestamp,
  unread: z.boolean(),
});

export const itemInFull = itemReply.extend({ source: z.string().optional() });

export const columnsOf = async ({ kind, title, body, startsAt, endsAt }) => ({
  kind,
  title,
  ...(await renderBody(body)),
  startsAt: kind === "agenda" ? startsAt : null,
  endsAt: kind === "agenda" ? endsAt : null,
});

const selectItems = (db, caller) =>
  db
    .selectFrom("infoItems")
    .leftJoin("infoReads", (join) =>
      join.onRef("itemId", "=", "id").on("profileId", "=", caller.id),
    )
    .selectAll("infoItems")
    .select("profileId as readBy");

const describeItem = (item) => ({ ...item, unread: item.kind === "announcement" && !item.readBy });

/** The source has not been made safe, so only the admins who edit it get it. */
export async function readItem(db, caller, id) {
  const item = found(await selectItems(db, caller).where("id", "=", id).executeTakeFirst());
  return { ...describeItem(item), source: caller.role === "admin" ? item.source : undefined };
}

/** An agenda item stays upcoming until the end of its last day. */
async function readAgenda(db, items, query, now) {
  const { timeZone } = await readSchool(db);
  const dayStart = instantOf(dateOf(now, timeZone), "00:00", timeZone);
  const isUpcoming = query.period === "upcoming";
  const agenda = items
    .where("kind", "=", "agenda")
    .where(sql`coalesce("endsAt", "startsAt")`, isUpcoming ? ">=" : "<", dayStart);
  return readPage(agenda, query, ["startsAt", "id"], isUpcoming ? "asc" : "desc");
}

export async function listItems(db, { caller, query, now }) {
  let items = selectItems(db, caller);
  if (query.kind) items = items.where("kind", "=", query.kind);
  if (query.search) items = items.where(contains("title", query.search));
  const page = query.period
    ? await readAgenda(db, items, query, now)
    : await readPage(items, query, ["publishedAt", "id"], "desc");
  return { ...page, items: page.items.map(describeItem) };
}
