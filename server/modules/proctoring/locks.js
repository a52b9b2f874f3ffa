import { isRunning } from "../../../rules/examAccess.js";
import { minutesLost } from "../../../rules/monitoring.js";
import { isAmong } from "../../platform/database/queries.js";
import { found } from "../../platform/refusals.js";
import { grantMinutes } from "./exceptions.js";
import { touching, updateAttempt } from "./intervention.js";

export const hasTimeLeft = (attempt, now) => isRunning(attempt) && now < attempt.deadline;

const isStillLocked = (attempt, now) => attempt.state === "locked" && now < attempt.deadline;

const UNLOCKED = { state: "in_progress", lockedAt: null };

/** A fresh allowance. Past strikes stay in the total, but forgiving one now frees no new strike. */
export async function clearStrikes(trx, attemptIds, now) {
  await trx
    .updateTable("attempts")
    .set({ ...UNLOCKED, strikes: 0, unlockedAt: now })
    .where(isAmong("id", attemptIds))
    .execute();
  await trx
    .updateTable("violations")
    .set({ weight: "recorded" })
    .where(isAmong("attemptId", attemptIds))
    .where("weight", "=", "strike")
    .execute();
}

export async function unlock(trx, exam, attempts, { body, now }) {
  const locked = attempts.filter((attempt) => isStillLocked(attempt, now));
  const grants = locked.map(({ studentId, lockedAt }) => ({
    studentId,
    minutes: body.giveTimeBack ? minutesLost(lockedAt, now) : 0,
  }));
  await clearStrikes(
    trx,
    locked.map(({ id }) => id),
    now,
  );
  await grantMinutes(trx, exam, grants, now);
  return locked.map((attempt, index) => touching(attempt, { minutes: grants[index].minutes }));
}

/** Takes a violation out of the counts. If the lock rested on it, the lock goes and its time comes back. */
export async function withdrawViolation(trx, exam, attempt, violation, now) {
  await trx
    .updateTable("violations")
    .set({ forgivenAt: now })
    .where("attemptId", "=", attempt.id)
    .where("id", "=", violation.id)
    .execute();
  const strikes = Math.max(0, attempt.strikes - Number(violation.weight === "strike"));
  const frees = isStillLocked(attempt, now) && strikes < exam.maxViolations;
  await updateAttempt(trx, attempt, {
    violations: attempt.violations - 1,
    strikes,
    ...(frees && UNLOCKED),
  });
  const minutes = frees ? minutesLost(attempt.lockedAt, now) : 0;
  await grantMinutes(trx, exam, [{ studentId: attempt.studentId, minutes }], now);
  return { kind: violation.kind, minutes };
}

export const selectViolations = (db, attemptId) =>
  db.selectFrom("violations").selectAll().where("attemptId", "=", attemptId);

export async function forgive(trx, exam, attempt, { params, now }) {
  const violation = found(
    await selectViolations(trx, attempt.id).where("id", "=", params.violationId).executeTakeFirst(),
  );
  if (violation.forgivenAt !== null || violation.weight === "logged") return [];
  return [touching(attempt, await withdrawViolation(trx, exam, attempt, violation, now))];
}
