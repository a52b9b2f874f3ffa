import { deadlineFor, RUNNING_STATES, windowFor } from "../../../../rules/examAccess.js";

/**
 * Works running attempts' deadlines out again, after a change to the exam or to an exception, and
 * returns those attempts. A deadline never moves into the past, and one that has passed stands.
 */
export async function refreshDeadlines(trx, exam, now) {
  const exceptions = await trx
    .selectFrom("examExceptions")
    .selectAll()
    .where("examId", "=", exam.id)
    .execute();
  const exceptionOf = new Map(exceptions.map((exception) => [exception.studentId, exception]));
  const attempts = await trx
    .selectFrom("attempts")
    .select(["id", "examId", "studentId", "startedAt", "deadline"])
    .where("examId", "=", exam.id)
    .where("state", "in", RUNNING_STATES)
    .where("deadline", ">", now)
    .orderBy("id")
    .forUpdate()
    .execute();
  for (const attempt of attempts) {
    const deadline = Math.max(
      now,
      deadlineFor(windowFor(exam, exceptionOf.get(attempt.studentId)), attempt.startedAt),
    );
    if (deadline !== attempt.deadline)
      await trx.updateTable("attempts").set({ deadline }).where("id", "=", attempt.id).execute();
  }
  return attempts;
}
