import { z } from "zod";
import { infoInput } from "../../../rules/inputs/info.js";
import { ROLES } from "../../../rules/roles.js";
import { audit } from "../../platform/audit.js";
import { listOf, pageQuery } from "../../platform/http/paging.js";
import { insertOnce, repeatable, rowIdFor } from "../../platform/http/requestIds.js";
import { DONE } from "../../platform/http/routes.js";
import { rooms } from "../../platform/realtime.js";
import { columnsOf, itemInFull, itemReply, listItems, readItem } from "./items.js";

const listQuery = pageQuery.extend({
  kind: itemReply.shape.kind.optional(),
  // Agenda items by their dates: the soonest upcoming first, or the latest past first.
  period: z.enum(["upcoming", "past"]).optional(),
});

const markRead = (db, caller, itemId) =>
  insertOnce(db, "infoReads", { profileId: caller.id, itemId });

const logChange = (trx, request, verb, { title }) =>
  audit(trx, request, { action: `info.${verb}`, details: { title } });

function readingRoutes(route, { db }) {
  route(
    "GET /info",
    {
      summary: "News, announcements and the agenda, newest first",
      allow: ROLES,
      query: listQuery,
      reply: listOf(itemReply),
    },
    (request) => listItems(db, request),
  );

  route(
    "GET /info/:id",
    { summary: "One item", allow: ROLES, reply: itemInFull },
    ({ caller, params }) => readItem(db, caller, params.id),
  );

  route(
    "POST /info/:id/read",
    { summary: "Mark an announcement read", allow: ROLES, reply: DONE },
    async ({ caller, params }) => {
      if ((await readItem(db, caller, params.id)).unread) await markRead(db, caller, params.id);
    },
  );
}

function editingRoutes(route, { db, realtime }) {
  route(
    "POST /info",
    {
      summary: "Publish an item. `body` is Markdown or HTML",
      allow: ["admin"],
      body: repeatable(infoInput),
      reply: itemInFull,
    },
    async (request) => {
      const item = {
        id: rowIdFor(request),
        ...(await columnsOf(request.body)),
        publishedAt: request.now,
      };
      const isNew = await db.transaction().execute(async (trx) => {
        if (!(await insertOnce(trx, "infoItems", item))) return false;
        await markRead(trx, request.caller, item.id);
        await logChange(trx, request, "published", item);
        return true;
      });
      if (isNew && item.kind === "announcement")
        realtime.notify(rooms.everyone, {
          kind: "announcement",
          title: item.title,
          href: `/info/${item.id}`,
        });
      return readItem(db, request.caller, item.id);
    },
  );

  route(
    "PUT /info/:id",
    {
      summary: "Edit an item, with no new notice",
      allow: ["admin"],
      body: infoInput,
      reply: itemInFull,
    },
    async (request) => {
      const { caller, params, body } = request;
      const columns = await columnsOf(body);
      return db.transaction().execute(async (trx) => {
        await trx.updateTable("infoItems").set(columns).where("id", "=", params.id).execute();
        await logChange(trx, request, "changed", body);
        return readItem(trx, caller, params.id);
      });
    },
  );

  route(
    "DELETE /info/:id",
    { summary: "Delete an item", allow: ["admin"], reply: DONE },
    (request) =>
      db.transaction().execute(async (trx) => {
        const item = await readItem(trx, request.caller, request.params.id);
        await trx.deleteFrom("infoItems").where("id", "=", item.id).execute();
        await logChange(trx, request, "deleted", item);
      }),
  );
}

export function mount(route, platform) {
  readingRoutes(route, platform);
  editingRoutes(route, platform);
}
