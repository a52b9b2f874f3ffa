import { z } from "zod";
import { auditInput } from "../../../rules/inputs/curhat.js";
import { timestamp } from "../../../rules/inputs/fields.js";
import { groupedBy } from "../../platform/database/queries.js";
import { requireRows } from "../../platform/database/references.js";
import { listOf, pageQuery, readPage, wholeList } from "../../platform/http/paging.js";
import { common } from "../../platform/refusals.js";
import { AUDITED, selectLog, writeLog } from "./log.js";
import { messageReply, selectMessages } from "./messages.js";
import { describeThread, requireOwnPasscode, selectThreads, threadReply } from "./threads.js";

const logEntry = z.object({
  id: z.string(),
  at: timestamp,
  action: z.string(),
  actorName: z.string().nullable(),
  personName: z.string().nullable(),
  reason: z.string().nullable(),
});

/** The entry is written whether or not there is a thread, since that alone is worth hiding. */
async function auditStudent(trx, request) {
  const { studentId, reason } = request.body;
  await requireOwnPasscode(trx, request.caller);
  await requireRows(trx, { table: "profiles", ids: [studentId], field: "studentId" });
  await writeLog(trx, request, { action: AUDITED, personId: studentId, reason });
  const threads = await selectThreads(trx)
    .where("studentId", "=", studentId)
    .orderBy("lastMessageAt", "desc")
    .execute();
  const messages = await selectMessages(trx)
    .innerJoin("curhatThreads", "curhatThreads.id", "threadId")
    .where("studentId", "=", studentId)
    .orderBy("curhatMessages.createdAt")
    .execute();
  const byThread = groupedBy(messages, "threadId");
  return wholeList(
    threads.map((thread) => ({
      ...describeThread(thread),
      messages: byThread.get(thread.id) ?? [],
    })),
  );
}

export function auditRoutes(route, { db }) {
  route(
    "POST /curhat/audits",
    {
      summary: "With audit rights, read one student's threads. The counselors see who did, and why",
      allow: ["admin"],
      body: auditInput,
      reply: listOf(threadReply.extend({ messages: z.array(messageReply) })),
    },
    (request) => {
      if (!request.caller.canAudit) throw common.forbidden();
      return db.transaction().execute((trx) => auditStudent(trx, request));
    },
  );

  route(
    "GET /curhat/log",
    {
      summary: "Audited reads, grants of audit rights, and changes to counselors' accounts",
      allow: ["counselor"],
      query: pageQuery.omit({ search: true }),
      reply: listOf(logEntry),
    },
    async ({ caller, query }) => {
      await requireOwnPasscode(db, caller);
      return readPage(selectLog(db), query, ["entries.at", "entries.id"], "desc");
    },
  );
}
