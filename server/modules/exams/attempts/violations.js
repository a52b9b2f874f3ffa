import { weightOf } from "../../../../rules/violations.js";
import { violationEvent } from "../replies.js";
import { announcerOf, monitorRoom } from "./announcer.js";

/** Past this many entries in one attempt, only those that move it towards the lock are stored. */
const MAX_ENTRIES = 500;

async function weigh(trx, attempt, violation, now) {
  const earlier = await trx
    .selectFrom("violations")
    .select("kind")
    .where("attemptId", "=", attempt.id)
    .execute();
  let weight = weightOf(violation, attempt, now);
  // Otherwise a classmate with someone's login card could lock them out.
  const isRepeatedDevice = [[violation], earlier].every((entries) =>
    entries.some(({ kind }) => kind === "multi_device"),
  );
  if (weight === "strike" && isRepeatedDevice) weight = "recorded";
  return { weight, hasRoom: earlier.length < MAX_ENTRIES };
}

/** An absence is reported when it begins, and again with its length when it ends. */
async function lengthen(trx, stored, durationMs) {
  if (durationMs === null || durationMs <= (stored.durationMs ?? -1)) return undefined;
  await trx
    .updateTable("violations")
    .set({ durationMs })
    .where("attemptId", "=", stored.attemptId)
    .where("id", "=", stored.id)
    .execute();
  return { ...stored, durationMs };
}

async function count(trx, attempt, weight, now) {
  if (weight === "logged") return attempt;
  const strikes = attempt.strikes + (weight === "strike" ? 1 : 0);
  const locks = weight === "strike" && strikes >= attempt.maxViolations;
  const changes = {
    violations: attempt.violations + 1,
    strikes,
    ...(locks && { state: "locked", lockedAt: now }),
  };
  await trx.updateTable("attempts").set(changes).where("id", "=", attempt.id).execute();
  return { ...attempt, ...changes };
}

/**
 * Stores a violation of the locked `attempt` once, however often it is reported, and locks the
 * attempt at its limit. Returns the attempt as it now is, and the `violation` if it is news.
 */
export async function recordViolation(trx, attempt, report, now) {
  const at = Math.min(Math.max(report.at ?? now, attempt.startedAt), now);
  const durationMs = report.durationMs ?? null;
  const stored = await trx
    .selectFrom("violations")
    .selectAll()
    .where("attemptId", "=", attempt.id)
    .where("id", "=", report.id)
    .executeTakeFirst();
  if (stored) return { attempt, violation: await lengthen(trx, stored, durationMs) };

  const { id, kind, cause = null, isFromOtherDevice } = report;
  const facts = { id, attemptId: attempt.id, kind, cause, durationMs, at };
  const { weight, hasRoom } = await weigh(trx, attempt, facts, now);
  const violation = { ...facts, weight: isFromOtherDevice ? "logged" : weight };
  if (!hasRoom && violation.weight !== "strike") return { attempt };
  await trx.insertInto("violations").values(violation).execute();
  return { attempt: await count(trx, attempt, violation.weight, now), violation };
}

/** Call after the commit, with what `recordViolation` returned. A longer absence repeats its `id`. */
export function announceViolation(platform, { attempt, violation }) {
  if (!violation) return;
  const { examId, studentId } = attempt;
  platform.realtime.emit(
    monitorRoom(examId),
    "violation.added",
    violationEvent.encode({ ...violation, examId, studentId }),
  );
  const { toEveryone, toMonitors } = announcerOf(platform);
  (violation.kind === "multi_device" ? toEveryone : toMonitors)([attempt]);
}
