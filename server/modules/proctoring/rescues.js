import { deadlineFor, isRunning, windowFor } from "../../../rules/examAccess.js";
import { EXAM_LIMITS } from "../../../rules/examLimits.js";
import { REOPEN_MINUTES } from "../../../rules/monitoring.js";
import { MINUTE } from "../../../rules/schoolTime.js";
import { finishAttempts } from "../exams/index.js";
import { grantMinutes, requireOnRoster, setException } from "./exceptions.js";
import { hasPublishedGrade, touching, updateAttempt } from "./intervention.js";
import { clearStrikes, hasTimeLeft, selectViolations, withdrawViolation } from "./locks.js";
import { refuse } from "./refusals.js";

export async function forceSubmit(trx, exam, attempts, { now }) {
  const finished = await finishAttempts(trx, attempts, { now, endedBy: "teacher" });
  return finished.map((attempt) => touching(attempt));
}

/** For students who are working or have yet to start. */
export async function addTime(trx, exam, { body: { studentIds, minutes }, now }) {
  const students = await requireOnRoster(trx, exam, studentIds, now);
  const attempts = await trx
    .selectFrom("attempts")
    .select(["id", "examId", "studentId", "state", "deadline"])
    .where("examId", "=", exam.id)
    .execute();
  const attemptOf = new Map(attempts.map((attempt) => [attempt.studentId, attempt]));
  const touched = [];
  for (const { studentId, exception } of students) {
    const attempt = attemptOf.get(studentId);
    if (attempt && !hasTimeLeft(attempt, now)) continue;
    // A late reopening also counts as extra time, so only those yet to start can be held to a total.
    if (!attempt && (exception?.extraMin ?? 0) + minutes > EXAM_LIMITS.durationMin)
      throw refuse.tooMuchTime({ limit: EXAM_LIMITS.durationMin });
    touched.push({ studentId, attempt, minutes, details: { minutes } });
  }
  await grantMinutes(trx, exam, touched, now);
  return touched;
}

export async function moveToAnotherDevice(trx, exam, attempt, { body, now }) {
  if (!hasTimeLeft(attempt, now)) throw refuse.attemptEnded();
  if (body.undo) {
    if (attempt.deviceId !== null || attempt.releasedDeviceId === null) return [];
    await updateAttempt(trx, attempt, { releasedDeviceId: null });
    return [touching(attempt, { undo: true })];
  }
  if (attempt.deviceId === null) return [];
  await updateAttempt(trx, attempt, { deviceId: null, releasedDeviceId: attempt.deviceId });
  // The pupil usually tries the new device before asking, which must not be held against them.
  const knock = await selectViolations(trx, attempt.id)
    .where("kind", "=", "multi_device")
    .where("weight", "!=", "logged")
    .where("forgivenAt", "is", null)
    .orderBy("at", "desc")
    .executeTakeFirst();
  return [touching(attempt, knock && (await withdrawViolation(trx, exam, attempt, knock, now)))];
}

/** The student's exception, with a window of their own if closing by hand has shut the exam's. */
async function extendableException(trx, exam, studentId) {
  const exception = await trx
    .selectFrom("examExceptions")
    .selectAll()
    .where("examId", "=", exam.id)
    .where("studentId", "=", studentId)
    .executeTakeFirst();
  if (exam.status !== "closed" || exception?.opensAt != null) return exception;
  const window = { opensAt: exam.opensAt, closesAt: exam.closesAt };
  await setException(trx, exam.id, [studentId], window);
  return { ...exception, ...window };
}

export async function reopen(trx, exam, attempt, { now }) {
  if (isRunning(attempt)) return [];
  if (await hasPublishedGrade(trx, attempt)) throw refuse.gradePublished();
  const exception = await extendableException(trx, exam, attempt.studentId);
  const deadline = deadlineFor(windowFor(exam, exception), attempt.startedAt);
  const minutes = Math.max(0, Math.ceil((now - deadline) / MINUTE) + REOPEN_MINUTES);
  await updateAttempt(trx, attempt, {
    state: "in_progress",
    deadline: deadline + minutes * MINUTE,
    submittedAt: null,
    endedBy: null,
    lockedAt: null,
    score: null,
    unmarkedEssays: 0,
  });
  await grantMinutes(trx, exam, [{ studentId: attempt.studentId, minutes }], now);
  if (attempt.strikes >= exam.maxViolations) await clearStrikes(trx, [attempt.id], now);
  // The essays can change again, so their marks no longer hold.
  await trx
    .updateTable("answers")
    .set({ awardedPoints: null })
    .where("attemptId", "=", attempt.id)
    .execute();
  return [touching(attempt)];
}
