import { sql } from "kysely";
import { z } from "zod";
import { CURHAT_ROLES } from "../../../rules/community.js";
import { timestamp } from "../../../rules/inputs/fields.js";
import { common, found } from "../../platform/refusals.js";
import { readProfile } from "../accounts/index.js";
import { refuse } from "./refusals.js";

/** The column that marks a thread unread for each side. */
export const UNREAD_FOR = { student: "unreadForStudent", counselor: "unreadForCounselor" };

export const threadReply = z.object({
  id: z.string(),
  studentId: z.string(),
  studentName: z.string(),
  className: z.string().nullable(),
  topic: z.string(),
  status: z.enum(["open", "closed"]),
  lastMessageAt: timestamp,
  unreadForCounselor: z.boolean(),
  unreadForStudent: z.boolean(),
  sealed: z.boolean(),
});

const latestReset = sql`coalesce("passcodeResetAt", 0)`;

export const selectThreads = (db) =>
  db
    .selectFrom("curhatThreads")
    .innerJoin("profiles", "profiles.id", "studentId")
    .leftJoin("accounts", "accounts.id", "authId")
    .leftJoin("classes", "classes.id", "classId")
    .selectAll("curhatThreads")
    .select(["profiles.name as studentName", "classes.name as className", "role as studentRole"])
    .select(latestReset.as("latestResetAt"));

/** A counselor has every thread. A student has their own, but for those that a passcode reset sealed. */
export const selectThreadsOf = (db, caller) =>
  caller.role === "counselor"
    ? selectThreads(db)
    : selectThreads(db)
        .where("studentId", "=", caller.id)
        .where("trustedResetAt", "=", latestReset);

export const describeThread = (thread) => ({
  ...thread,
  unreadForCounselor: Boolean(thread.unreadForCounselor),
  unreadForStudent: Boolean(thread.unreadForStudent),
  sealed: thread.trustedResetAt !== thread.latestResetAt,
});

/** Login cards pass through many hands, so a school-issued passcode opens nothing here. */
export async function requireOwnPasscode(db, caller) {
  const profile = await readProfile(db, caller.id);
  if (profile.passcodeIssued) throw refuse.ownPasscodeRequired();
  return profile;
}

/** To anyone but its parties, a thread is exactly like one that does not exist. */
export async function readThread(db, caller, id) {
  if (!CURHAT_ROLES.includes(caller.role)) throw common.notFound();
  const thread = found(
    await selectThreadsOf(db, caller).where("curhatThreads.id", "=", id).executeTakeFirst(),
  );
  await requireOwnPasscode(db, caller);
  return describeThread(thread);
}

export const changeThread = (db, id, changes) =>
  db.updateTable("curhatThreads").set(changes).where("id", "=", id).execute();

/** Runs `work(trx, thread)` with the request's thread locked. */
export const withLockedThread = (db, { caller, params }, work) =>
  db.transaction().execute(async (trx) => {
    await trx
      .selectFrom("curhatThreads")
      .select("id")
      .where("id", "=", params.id)
      .forUpdate()
      .execute();
    return work(trx, await readThread(trx, caller, params.id));
  });
