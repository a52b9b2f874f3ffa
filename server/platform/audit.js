import { randomUUID } from "node:crypto";
import { insertAll } from "./database/queries.js";

/**
 * Logs who did what, in the transaction that does it. Each entry is
 * `{ action: "area.verb", examId?, personId?, reason?, details? }`; `personId` is whom it concerns.
 */
export function audit(db, { caller, now }, ...entries) {
  const rows = entries.map(({ action, examId, personId, reason, details = {} }) => ({
    id: randomUUID(),
    at: now,
    actorId: caller?.id ?? null,
    action,
    examId: examId ?? null,
    personId: personId ?? null,
    reason: reason ?? null,
    details: JSON.stringify(details),
  }));
  return insertAll(db, "auditLog", rows);
}
