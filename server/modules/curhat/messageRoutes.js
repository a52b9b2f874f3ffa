import { messageInput } from "../../../rules/inputs/curhat.js";
import { ROLES } from "../../../rules/roles.js";
import { listOf, pageQuery, readPage } from "../../platform/http/paging.js";
import { repeatable, rowIdFor } from "../../platform/http/requestIds.js";
import { addMessage, MESSAGE_ORDER, messageReply, selectMessages } from "./messages.js";
import { readThread, withLockedThread } from "./threads.js";

export function messageRoutes(route, { db }, signals) {
  route(
    "GET /curhat/threads/:id/messages",
    {
      summary: "A thread's messages, oldest first",
      allow: ROLES,
      query: pageQuery.omit({ search: true }),
      reply: listOf(messageReply),
    },
    async ({ caller, params, query }) => {
      await readThread(db, caller, params.id);
      return readPage(selectMessages(db).where("threadId", "=", params.id), query, MESSAGE_ORDER);
    },
  );

  route(
    "POST /curhat/threads/:id/messages",
    {
      summary: "Write in an open thread",
      allow: ROLES,
      body: repeatable(messageInput),
      reply: messageReply,
    },
    async (request) => {
      const id = rowIdFor(request);
      const { thread, isNew } = await withLockedThread(db, request, async (trx, locked) => ({
        thread: locked,
        isNew: await addMessage(trx, locked, id, request),
      }));
      if (isNew) signals.message(thread, id, request.caller);
      return selectMessages(db).where("curhatMessages.id", "=", id).executeTakeFirstOrThrow();
    },
  );
}
