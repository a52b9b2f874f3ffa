import { DAY, dateOf, HOUR, instantOf } from "../../../rules/schoolTime.js";
import { enqueueJob } from "../../platform/jobs.js";
import { describeError } from "../../platform/log.js";
import { writeSetting } from "../../platform/settings.js";
import { withExistingDatabase } from "../../platform/storage.js";
import { readSchool } from "../school/index.js";
import { writeBackup } from "./backup.js";
import { newBackupFile, pruneBackups } from "./folder.js";

export const JOB = "backup";
export const LAST_SUCCESS = "backup.lastSuccess";
export const LAST_FAILURE = "backup.lastFailure";

const NIGHTLY_AT = "02:00";
// Longer than any backup, or a second server would begin the same one.
const LEASE_MS = 3 * HOUR;

export async function nextNightlyAt(db, now) {
  const { timeZone } = await readSchool(db);
  const tonight = instantOf(dateOf(now, timeZone), NIGHTLY_AT, timeZone);
  return tonight > now ? tonight : tonight + DAY;
}

export const recordSuccess = (db, at, file, totals) =>
  writeSetting(db, LAST_SUCCESS, { at, file, ...totals });

async function backUp({ db, config, clock }, signal) {
  const now = clock.now();
  const file = await newBackupFile(config, now, (await readSchool(db)).timeZone);
  const totals = await withExistingDatabase(config, (own) =>
    writeBackup(own, config, file, { now, signal }),
  );
  await pruneBackups(config);
  await recordSuccess(db, now, file, totals);
  await writeSetting(db, LAST_FAILURE, null);
}

/**
 * The next night's backup always waits as a job, under an id that every server agrees on. So one
 * server makes it, and a computer that was off for the night makes it when it starts.
 */
export function scheduleBackups(platform, api) {
  const { db, clock, log, scheduler } = platform;
  const closing = new AbortController();
  api.addHook("preClose", async () => closing.abort());

  async function run() {
    try {
      await backUp(platform, closing.signal);
    } catch (error) {
      // The job stays, and runs again when its lease is over.
      if (closing.signal.aborted) throw error;
      log.error(describeError(error), "Backup failed");
      await writeSetting(db, LAST_FAILURE, { at: clock.now(), cause: error.message });
    }
  }
  scheduler.onJob(JOB, run, { leaseMs: LEASE_MS });

  scheduler.every(HOUR, "Backup planning", async (now) => {
    const runAt = await nextNightlyAt(db, now);
    await enqueueJob(db, { id: `${JOB}:${runAt}`, kind: JOB, runAt });
  });
}
