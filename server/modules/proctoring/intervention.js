import { audit } from "../../platform/audit.js";
import { found } from "../../platform/refusals.js";
import { announcerOf, examForStaff, lockAttempts, monitorRoom } from "../exams/index.js";

export const LOG_PREFIX = "proctoring.";

/**
 * Runs a teacher's `change(trx, exam)`, which returns `{ studentId, attempt?, details? }` for each
 * student that it touched. Each is logged with who and why, and after the commit everyone is told.
 */
export async function intervene(platform, request, { action, examId, duties }, change) {
  const touched = await platform.db.transaction().execute(async (trx) => {
    const exam = await examForStaff(trx, request.caller, examId, duties, { lock: true });
    // All at once and in order: taking a few now and the rest to move deadlines could deadlock with saves.
    await trx
      .selectFrom("attempts")
      .select("id")
      .where("examId", "=", examId)
      .orderBy("id")
      .forUpdate()
      .execute();
    const students = await change(trx, exam);
    const entries = students.map(({ studentId, details }) => ({
      action: LOG_PREFIX + action,
      examId,
      personId: studentId,
      reason: request.body.reason,
      details: { title: exam.title, ...details },
    }));
    await audit(trx, request, ...entries);
    return students;
  });
  announcerOf(platform).toEveryone(touched.flatMap(({ attempt }) => attempt ?? []));
  if (touched.length) platform.realtime.emit(monitorRoom(examId), "monitor.changed", { examId });
  return touched;
}

export const findAttempt = async (db, id) =>
  found(
    await db
      .selectFrom("attempts")
      .select(["examId", "studentId"])
      .where("id", "=", id)
      .executeTakeFirst(),
  );

/** The attempts with these ids, which must all belong to the exam. */
export async function attemptsIn(trx, exam, ids) {
  const attempts = await lockAttempts(trx, ids);
  found(attempts.length === ids.length && attempts.every(({ examId }) => examId === exam.id));
  return attempts;
}

export const touching = (attempt, details) => ({ studentId: attempt.studentId, attempt, details });

export const updateAttempt = (trx, { id }, changes) =>
  trx.updateTable("attempts").set(changes).where("id", "=", id).execute();

export const hasPublishedGrade = async (trx, { examId, studentId }) =>
  Boolean(
    await trx
      .selectFrom("grades")
      .select("id")
      .where("examId", "=", examId)
      .where("studentId", "=", studentId)
      .executeTakeFirst(),
  );
