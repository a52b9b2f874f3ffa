import { randomUUID } from "node:crypto";
import { MINUTE, SECOND } from "../../rules/schoolTime.js";
import { describeError } from "./log.js";

const POLL_MS = SECOND;

/** Stores a job in the caller's transaction. A job whose `id` is already waiting is not added again. */
export const enqueueJob = (db, { id = randomUUID(), kind, payload = {}, runAt }) =>
  db
    .insertInto("jobs")
    .values({ id, kind, payload: JSON.stringify(payload), runAt })
    .onConflict((conflict) => conflict.doNothing())
    .execute();

/** Claiming moves `runAt` on by the lease, so a job that fails or whose server dies runs again. */
async function claimJob(db, kind, now, leaseMs) {
  const job = await db
    .selectFrom("jobs")
    .selectAll()
    .where("kind", "=", kind)
    .where("runAt", "<=", now)
    .orderBy("runAt")
    .limit(1)
    .executeTakeFirst();
  if (!job) return undefined;
  const claimed = await db
    .updateTable("jobs")
    .set({ runAt: now + leaseMs, tries: job.tries + 1 })
    .where("id", "=", job.id)
    .where("tries", "=", job.tries)
    .returningAll()
    .executeTakeFirst();
  return claimed ?? claimJob(db, kind, now, leaseMs);
}

/** Background work: sweeps, which must be safe to run on every server, and jobs, which run on one. */
export function createScheduler({ db, clock, log }) {
  const sweeps = [];
  let isStopped = false;

  const runOnce = (sweep) =>
    (sweep.running ??= sweep.run(clock.now()).finally(() => (sweep.running = undefined)));

  function runLogged(sweep) {
    if (sweep.running) return;
    runOnce(sweep).catch((error) => log.error(describeError(error), `${sweep.name} failed`));
  }

  const scheduler = {
    every(everyMs, name, run) {
      sweeps.push({ everyMs, name, run: async (now) => run(now) });
    },

    /** `run(payload, { tries })` may run again after a crash. It gives up by returning. */
    onJob(kind, run, { leaseMs = MINUTE } = {}) {
      scheduler.every(POLL_MS, kind, async () => {
        let job;
        while (!isStopped && (job = await claimJob(db, kind, clock.now(), leaseMs))) {
          await run(job.payload, { tries: job.tries });
          await db.deleteFrom("jobs").where("id", "=", job.id).execute();
        }
      });
    },

    start() {
      for (const sweep of sweeps) {
        sweep.timer = setInterval(runLogged, sweep.everyMs, sweep);
        runLogged(sweep);
      }
    },

    /** Runs everything that is due and waits for it. */
    async settle() {
      for (const sweep of sweeps) await runOnce(sweep);
    },

    async stop() {
      isStopped = true;
      for (const sweep of sweeps) clearInterval(sweep.timer);
      await Promise.allSettled(sweeps.map((sweep) => sweep.running));
    },
  };
  return scheduler;
}
