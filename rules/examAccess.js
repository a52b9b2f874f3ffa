import { MINUTE } from "./schoolTime.js";

/** An attempt that still takes the student's time: the clock runs during a lock. */
export const RUNNING_STATES = ["in_progress", "locked"];

export const isRunning = (attempt) => RUNNING_STATES.includes(attempt.state);

/** A published exam closes by itself at closesAt. */
export const statusAt = (exam, now) =>
  exam.status === "published" && now >= exam.closesAt ? "closed" : exam.status;

/**
 * When and for how long one student may sit an exam. `exception` is the teacher's, if any:
 * a make-up window of the student's own, or extra minutes that also move the closing time.
 */
export function windowFor(exam, exception) {
  const extraMin = exception?.extraMin ?? 0;
  const isMakeUp = exception?.opensAt != null;
  const { opensAt, closesAt } = isMakeUp ? exception : exam;
  const closedByHand = exam.status === "closed" && !isMakeUp;
  return {
    opensAt,
    closesAt: closedByHand ? closesAt : closesAt + extraMin * MINUTE,
    durationMin: exam.durationMin + extraMin,
  };
}

export function phaseAt(window, now) {
  if (now >= window.closesAt) return "missed";
  return now < window.opensAt ? "upcoming" : "open";
}

export const deadlineFor = (window, startedAt) =>
  Math.min(startedAt + window.durationMin * MINUTE, window.closesAt);

/** What the student's list says. It reads "graded" only once the grade is theirs to see. */
export function listStateAt({ window, attempt, hasGrade }, now) {
  if (hasGrade) return "graded";
  if (!attempt) return phaseAt(window, now);
  return isRunning(attempt) && now < attempt.deadline ? "open" : "submitted";
}
