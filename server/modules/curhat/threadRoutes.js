import { z } from "zod";
import { CURHAT_ROLES } from "../../../rules/community.js";
import { threadInput } from "../../../rules/inputs/curhat.js";
import { timestamp } from "../../../rules/inputs/fields.js";
import { ROLES } from "../../../rules/roles.js";
import { listOf, pageQuery, readPage } from "../../platform/http/paging.js";
import { insertOnce, repeatable, rowIdFor } from "../../platform/http/requestIds.js";
import { DONE } from "../../platform/http/routes.js";
import { common } from "../../platform/refusals.js";
import { addMessage } from "./messages.js";
import {
  changeThread,
  describeThread,
  readThread,
  requireOwnPasscode,
  selectThreadsOf,
  threadReply,
  UNREAD_FOR,
  withLockedThread,
} from "./threads.js";

const listQuery = pageQuery
  .omit({ search: true })
  .extend({ status: threadReply.shape.status.optional() });

async function listThreads(db, { caller, query }) {
  await requireOwnPasscode(db, caller);
  const isInbox = caller.role === "counselor";
  const status = query.status ?? (isInbox && "open");
  const threads = selectThreadsOf(db, caller).$if(Boolean(status), (all) =>
    all.where("status", "=", status),
  );
  const order = [...(isInbox ? ["unreadForCounselor"] : []), "lastMessageAt", "curhatThreads.id"];
  const page = await readPage(threads, query, order, "desc");
  return { ...page, items: page.items.map(describeThread) };
}

async function openThread(trx, request) {
  const { caller, body } = request;
  const { passcodeResetAt } = await requireOwnPasscode(trx, caller);
  const thread = {
    id: rowIdFor(request),
    studentId: caller.id,
    topic: body.topic,
    status: "open",
    lastMessageAt: 0,
    unreadForCounselor: 1,
    unreadForStudent: 0,
    trustedResetAt: passcodeResetAt ?? 0,
  };
  await insertOnce(trx, "curhatThreads", thread);
  // The first message shares its thread's id, so a repeat adds neither.
  const isNew = await addMessage(trx, thread, thread.id, request);
  return { isNew, thread: await readThread(trx, caller, thread.id) };
}

export function threadRoutes(route, { db }, signals) {
  route(
    "GET /curhat/threads",
    {
      summary: "A student's own threads, or the counselors' inbox: open threads, unread ones first",
      allow: CURHAT_ROLES,
      query: listQuery,
      reply: listOf(threadReply),
    },
    (request) => listThreads(db, request),
  );

  route(
    "POST /curhat/threads",
    {
      summary: "Start a consultation",
      allow: ["student"],
      body: repeatable(threadInput),
      reply: threadReply,
    },
    async (request) => {
      const { isNew, thread } = await db.transaction().execute((trx) => openThread(trx, request));
      if (isNew) signals.message(thread, thread.id, request.caller);
      return thread;
    },
  );

  route(
    "GET /curhat/threads/:id",
    {
      summary: "One thread. It is a 404 to all but its student and the counselors",
      allow: ROLES,
      reply: threadReply,
    },
    ({ caller, params }) => readThread(db, caller, params.id),
  );

  route(
    "POST /curhat/threads/:id/read",
    {
      summary: "Mark a thread read, unless a message later than `upTo` has come",
      allow: ROLES,
      body: z.object({ upTo: timestamp.optional() }),
      reply: DONE,
    },
    (request) =>
      withLockedThread(db, request, async (trx, thread) => {
        if (thread.lastMessageAt > (request.body.upTo ?? Infinity)) return;
        await changeThread(trx, thread.id, { [UNREAD_FOR[request.caller.role]]: 0 });
      }),
  );

  route(
    "POST /curhat/threads/:id/close",
    {
      summary: "As a counselor, close a thread. It can then only be read",
      allow: ROLES,
      reply: threadReply,
    },
    async (request) => {
      const closed = await withLockedThread(db, request, async (trx, thread) => {
        if (request.caller.role !== "counselor") throw common.forbidden();
        await changeThread(trx, thread.id, { status: "closed", unreadForCounselor: 0 });
        return readThread(trx, request.caller, thread.id);
      });
      signals.changed(closed);
      return closed;
    },
  );
}
