import { found } from "../../platform/refusals.js";
import { AUTHORS, examForStaff } from "../exams/index.js";

export const ownExam = (db, { caller, params }, options) =>
  examForStaff(db, caller, params.id, AUTHORS, options);

/** Runs `change(trx, exam)` on the request's exam, under its lock. */
export const changeOwnExam = (db, request, change) =>
  db.transaction().execute(async (trx) => change(trx, await ownExam(trx, request, { lock: true })));

export async function ownAssessment(db, { caller, params }, { lock = false } = {}) {
  const query = db
    .selectFrom("assessments")
    .selectAll()
    .where("id", "=", params.id)
    .where("createdBy", "=", caller.id);
  return found(await (lock ? query.forUpdate() : query).executeTakeFirst());
}

/** The request's attempt and its exam, for one of the exam's authors. */
export async function attemptOfOwnExam(db, { caller, params }, options) {
  const attempt = found(
    await db.selectFrom("attempts").selectAll().where("id", "=", params.id).executeTakeFirst(),
  );
  return { attempt, exam: await examForStaff(db, caller, attempt.examId, AUTHORS, options) };
}
