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
function urgencyOf(attempt, standing) {
  if (standing === "locked") return 0;
  if (attempt?.triedOtherDevice && standing !== "submitted") return 1;
  if (attempt?.lateAnswers) return 2;
  if (standing === "online" && attempt.violations) return 4;
  return { offline: 3, online: 5, notStarted: 6, submitted: 7 }[standing];
}

/** The minutes that a lock has cost, rounded in the student's favour. */
export const minutesLost = (lockedAt, now) => Math.max(1, Math.ceil((now - lockedAt) / MINUTE));

const NEW_ATTEMPT = {
  connected: false,
  lateAnswers: 0,
  triedOtherDevice: false,
  awaitsDevice: false,
};

function changedAttempt(before, change, now) {
  const attempt = { ...(before ?? NEW_ATTEMPT), ...change };
  if (!before || attempt.answered !== before.answered)
    attempt.lastSeenAt = new Date(now).toISOString();
  return attempt;
}

/** Whether an event may stand for more than it says: answers kept aside, or a move that has completed. */
const hintsAtMore = (before, change) =>
  before?.awaitsDevice || (change.state === before?.state && change.state !== "in_progress");

/**
 * A monitor's students after `changes`, a Map from attempt id to the fields that events gave. Untouched
 * rows stay the same objects. Unless `isComplete`, the board should be read again.
 */
export function withChanges(students, changes, now) {
  const byStudent = new Map([...changes.values()].map((change) => [change.studentId, change]));
  byStudent.delete(undefined);
  let isComplete = true;
  const changed = students.map((student) => {
    const change = changes.get(student.attempt?.id) ?? byStudent.get(student.studentId);
    if (!change) return student;
    byStudent.delete(student.studentId);
    if (hintsAtMore(student.attempt, change)) isComplete = false;
    return { ...student, attempt: changedAttempt(student.attempt, change, now) };
  });
  return { students: changed, isComplete: isComplete && !byStudent.size };
}

/** Students as `{ student, standing }`, trouble first and otherwise in the order given. */
export const troubleFirst = (students, now) =>
  students
    .map((student) => {
      const standing = standingOf(student.attempt, now);
      return { student, standing, urgency: urgencyOf(student.attempt, standing) };
    })
    .sort((a, b) => a.urgency - b.urgency);
