import { sql } from "kysely";
import { prepared } from "../../../platform/database/prepared.js";
import { chunksOf, isAmong } from "../../../platform/database/queries.js";
import { describeError } from "../../../platform/log.js";
import { rooms } from "../../../platform/realtime.js";
import { attemptProgress } from "../replies.js";

const GATHER_MS = 300;

export const monitorRoom = (examId) => `exam:${examId}`;

const ANSWERED = sql`(select count(*) from answers
  where "attemptId" = attempts.id and ("choiceIndex" is not null or text is not null))`.as(
  "answered",
);

/** Attempts as `attemptProgress` rows. */
export const selectProgress = (db) =>
  db
    .selectFrom("attempts")
    .select(
      Object.keys(attemptProgress.shape).map((name) =>
        name === "answered" ? ANSWERED : `attempts.${name}`,
      ),
    );

const readProgress = prepared((db, ids) => selectProgress(db).where(isAmong("id", ids)));

function createAnnouncer({ db, realtime, log }) {
  const changedIds = new Set();
  let timer;

  async function tellMonitors() {
    const ids = [...changedIds];
    changedIds.clear();
    timer = undefined;
    for (const chunk of chunksOf(ids, 50)) {
      for (const row of await readProgress(db, chunk)) {
        const { score, ...progress } = attemptProgress.encode(row);
        realtime.emit(monitorRoom(row.examId), "attempt.updated", progress);
      }
    }
  }

  /** A burst of saves becomes one read and one event an attempt. */
  function toMonitors(attempts) {
    for (const { id } of attempts) changedIds.add(id);
    if (!changedIds.size) return;
    timer ??= setTimeout(
      () =>
        tellMonitors().catch((error) => log.warn(describeError(error), "Monitor update failed")),
      GATHER_MS,
    );
  }

  return {
    toMonitors,

    /** For a change that the students did not make: each also hears of it, and reads their attempt again. */
    toEveryone(attempts) {
      toMonitors(attempts);
      for (const { id, examId, studentId } of attempts)
        realtime.emit(rooms.person(studentId), "attempt.updated", { id, examId });
    },

    stop: () => clearTimeout(timer),
  };
}

const announcers = new WeakMap();

/** Sends `attempt.updated` after a commit. Events hold no score, since proctors and students get them. */
export function announcerOf(platform) {
  if (!announcers.has(platform)) announcers.set(platform, createAnnouncer(platform));
  return announcers.get(platform);
}
