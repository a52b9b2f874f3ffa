import { isRunning } from "./examAccess.js";
import { MINUTE, SECOND } from "./schoolTime.js";

/** A student heard from this recently is online, so that a short reconnect raises no alarm. */
export const ONLINE_GRACE_MS = 15 * SECOND;

/** A reopened attempt has at least this long left. */
export const REOPEN_MINUTES = 5;

/** Where a student can stand, most urgent first. */
export const STANDINGS = ["locked", "offline", "online", "notStarted", "submitted"];

export function standingOf(attempt, now) {
  if (!attempt) return "notStarted";
  if (!isRunning(attempt)) return "submitted";
  if (attempt.state === "locked") return "locked";
  return isOnline(attempt, now) ? "online" : "offline";
}

export const isOnline = (attempt, now) =>
  attempt.connected || now - Date.parse(attempt.lastSeenAt) < ONLINE_GRACE_MS;

/** Lower comes first: those who cannot go on without the teacher, then those worth watching. */
export function urgencyOf(attempt, standing) {
  if (standing === "locked") return 0;
  if (attempt?.triedOtherDevice && standing !== "submitted") return 1;
  if (attempt?.lateAnswers) return 2;
  if (standing === "online" && attempt.violations) return 4;
  return { offline: 3, online: 5, notStarted: 6, submitted: 7 }[standing];
}

/** The minutes that a lock has cost, rounded in the student's favour. */
export const minutesLost = (lockedAt, now) => Math.max(1, Math.ceil((now - lockedAt) / MINUTE));
