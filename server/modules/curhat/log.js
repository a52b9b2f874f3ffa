import { randomUUID } from "node:crypto";
import { sql } from "kysely";

export const AUDITED = "curhat.audited";
export const IDENTITY_CONFIRMED = "curhat.identity_confirmed";

const FLAG_ACTIONS = ["profile.audit_granted", "profile.audit_revoked"];
const ACCOUNT_ACTIONS = [
  "profile.created",
  "profile.changed",
  "profile.passcode_issued",
  "profile.passcode_reset",
];
const COLUMNS = ["id", "at", "action", "actorId", "personId", "reason"];

export const writeLog = (db, { caller, now }, entry) =>
  db
    .insertInto("curhatLog")
    .values({ id: randomUUID(), at: now, actorId: caller.id, ...entry })
    .execute();

/** Every way to a thread that does not go through its student: reads, audit rights and counselors' accounts. */
export function selectLog(db) {
  const concernsCounselor = sql`'counselor' in (details ->> 'role', details ->> 'previousRole')`;
  const fromSchoolLog = (actions) =>
    db.selectFrom("auditLog").select(COLUMNS).where("action", "in", actions);
  const entries = db
    .selectFrom("curhatLog")
    .select(COLUMNS)
    .unionAll(fromSchoolLog(FLAG_ACTIONS))
    .unionAll(fromSchoolLog(ACCOUNT_ACTIONS).where(concernsCounselor));
  return db
    .selectFrom(entries.as("entries"))
    .leftJoin("profiles as actors", "actors.id", "actorId")
    .leftJoin("profiles as people", "people.id", "personId")
    .selectAll("entries")
    .select(["actors.name as actorName", "people.name as personName"]);
}
