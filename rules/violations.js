import { SECOND } from "./schoolTime.js";

/** How long the exam may be out of focus before that counts. */
export const FOCUS_GRACE_MS = 3 * SECOND;

/** Each cause of a `left_app`, and how long it must last to count. The last three are only logged. */
const COUNTS_AFTER_MS = {
  background: 0,
  app_killed: 0,
  tab_hidden: 0,
  left_runner: 0,
  second_tab: 0,
  lost_focus: FOCUS_GRACE_MS,
  split_screen: FOCUS_GRACE_MS,
  left_fullscreen: FOCUS_GRACE_MS,
  reload: Infinity,
  crash: Infinity,
  paste: Infinity,
};

export const VIOLATION_CAUSES = Object.keys(COUNTS_AFTER_MS);

export const countsAfterMs = (cause) => COUNTS_AFTER_MS[cause];

/** One with no cause, or of no stated length, is taken at its word. */
export const countsAsViolation = ({ kind, cause, durationMs }) =>
  kind !== "left_app" || !cause || (durationMs ?? FOCUS_GRACE_MS) >= countsAfterMs(cause);

/**
 * "strike" counts towards the lock, "recorded" only in the total, and "logged" in neither.
 * What a device reports late is judged by when it happened, so an unlock also covers that.
 */
export function weightOf(violation, attempt, now) {
  const { at } = violation;
  const endedAt = attempt.submittedAt ?? attempt.deadline;
  const isLocked = attempt.state === "locked";
  if (!countsAsViolation(violation) || at >= endedAt || (isLocked && at >= attempt.lockedAt))
    return "logged";
  const canLock = attempt.state === "in_progress" && now < attempt.deadline;
  return canLock && at >= (attempt.unlockedAt ?? 0) ? "strike" : "recorded";
}
