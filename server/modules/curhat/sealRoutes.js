import { sql } from "kysely";
import { z } from "zod";
import { CURHAT_ROLES } from "../../../rules/community.js";
import { ROLES } from "../../../rules/roles.js";
import { DONE } from "../../platform/http/routes.js";
import { common } from "../../platform/refusals.js";
import { readProfile } from "../accounts/index.js";
import { IDENTITY_CONFIRMED, writeLog } from "./log.js";
import { refuse } from "./refusals.js";
import { selectThreadsOf, UNREAD_FOR, withLockedThread } from "./threads.js";

const statusReply = z.object({
  awaitsConfirmation: z.boolean(),
  unreadCount: z.number(),
});

/** It does not depend on whether there are threads, so whoever reset the passcode learns nothing. */
async function awaitsConfirmation(db, { id, role, passcodeResetAt }) {
  if (role !== "student" || !passcodeResetAt) return false;
  const confirmation = await db
    .selectFrom("curhatLog")
    .select("id")
    .where("personId", "=", id)
    .where("action", "=", IDENTITY_CONFIRMED)
    .where("at", ">=", passcodeResetAt)
    .executeTakeFirst();
  return !confirmation;
}

async function countUnread(db, caller) {
  const { count } = await selectThreadsOf(db, caller)
    .clearSelect()
    .select(sql`count(*)`.as("count"))
    .$if(caller.role === "counselor", (threads) => threads.where("status", "=", "open"))
    .where(UNREAD_FOR[caller.role], "=", 1)
    .executeTakeFirstOrThrow();
  return count;
}

async function unsealThreads(trx, { studentId }, request) {
  if (request.caller.role !== "counselor") throw common.forbidden();
  const { passcodeIssued, passcodeResetAt } = await readProfile(trx, studentId);
  // Until then, whoever has seen the new card could still take the account.
  if (passcodeIssued) throw refuse.studentPasscodeIssued();
  await trx
    .updateTable("curhatThreads")
    .set({ trustedResetAt: passcodeResetAt ?? 0 })
    .where("studentId", "=", studentId)
    .execute();
  await writeLog(trx, request, { action: IDENTITY_CONFIRMED, personId: studentId });
}

export function sealRoutes(route, { db }, signals) {
  route(
    "GET /curhat/status",
    {
      summary:
        "How many threads are unread, and whether a passcode reset awaits a counselor's word",
      allow: CURHAT_ROLES,
      reply: statusReply,
    },
    async ({ caller }) => {
      const profile = await readProfile(db, caller.id);
      return {
        awaitsConfirmation: await awaitsConfirmation(db, profile),
        unreadCount: await countUnread(db, caller),
      };
    },
  );

  route(
    "POST /curhat/threads/:id/unseal",
    {
      summary:
        "As a counselor, confirm who the student is after a passcode reset, which unseals all their threads",
      allow: ROLES,
      reply: DONE,
    },
    async (request) => {
      const unsealed = await withLockedThread(db, request, async (trx, thread) => {
        await unsealThreads(trx, thread, request);
        return { ...thread, sealed: false };
      });
      signals.changed(unsealed);
    },
  );
}
