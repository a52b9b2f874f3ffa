import { setImmediate as yieldToRequests } from "node:timers/promises";
import { isRunning, RUNNING_STATES } from "../../../../rules/examAccess.js";
import { scorePaper } from "../../../../rules/scoring.js";
import { prepared } from "../../../platform/database/prepared.js";
import { isAmong } from "../../../platform/database/queries.js";
import { paperOf } from "../papers.js";
import { lockAttempts, readAnswers } from "./rows.js";

const SWEEP_BATCH = 50;

const readRevisions = prepared((trx, ids) =>
  trx.selectFrom("exams").select(["id", "revision"]).where(isAmong("id", ids)),
);

const storeEnding = prepared((trx, id, changes) =>
  trx.updateTable("attempts").set(changes).where("id", "=", id),
);

/** A key may have been corrected while the attempts' lock was awaited, so the revision read with them can be old. */
async function currentRevisions(trx, attempts) {
  const exams = await readRevisions(trx, [...new Set(attempts.map(({ examId }) => examId))]);
  return new Map(exams.map(({ id, revision }) => [id, revision]));
}

/** Submits and scores those of the locked `attempts` that still run, and returns them as they now are. */
export async function finishAttempts(trx, attempts, { now, endedBy }) {
  const running = attempts.filter(isRunning);
  const answersOf = await readAnswers(
    trx,
    running.map(({ id }) => id),
    ["choiceIndex", "awardedPoints"],
  );
  const revisions = await currentRevisions(trx, running);
  const finished = [];
  for (const attempt of running) {
    const { questions } = await paperOf(trx, attempt.examId, revisions.get(attempt.examId));
    const { score, unmarkedEssays } = scorePaper(questions, answersOf(attempt.id));
    const ending =
      now >= attempt.deadline
        ? { submittedAt: attempt.deadline, endedBy: "deadline" }
        : { submittedAt: now, endedBy };
    const changes = { state: "submitted", score, unmarkedEssays, ...ending };
    await storeEnding(trx, attempt.id, changes);
    finished.push({ ...attempt, ...changes });
  }
  return finished;
}

/** The sweep: scores every attempt whose deadline has passed, locked ones too, however long ago. */
export async function finishOverdue(db, announcer, now) {
  const overdue = db
    .selectFrom("attempts")
    .select("id")
    .where("state", "in", RUNNING_STATES)
    .where("deadline", "<=", now)
    .limit(SWEEP_BATCH);
  let due;
  while ((due = await overdue.execute()).length) {
    const finished = await db.transaction().execute(async (trx) => {
      const locked = await lockAttempts(
        trx,
        due.map(({ id }) => id),
      );
      // A teacher may have given extra time since the first read.
      return finishAttempts(
        trx,
        locked.filter(({ deadline }) => deadline <= now),
        { now },
      );
    });
    announcer.toEveryone(finished);
    await yieldToRequests();
  }
}
