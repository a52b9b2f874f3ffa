import { z } from "zod";
import { timestamp } from "../../../rules/inputs/fields.js";
import { audit } from "../../platform/audit.js";
import { DONE } from "../../platform/http/routes.js";
import { enqueueJob } from "../../platform/jobs.js";
import { readSetting } from "../../platform/settings.js";
import { JOB, LAST_FAILURE, LAST_SUCCESS, nextNightlyAt, scheduleBackups } from "./daily.js";
import { backupFolderOf } from "./folder.js";

const statusReply = z.object({
  lastSuccess: z
    .object({ at: timestamp, file: z.string(), bytes: z.number(), missingImages: z.number() })
    .nullable(),
  lastFailure: z.object({ at: timestamp, cause: z.string() }).nullable(),
  isRunning: z.boolean(),
  nextAt: timestamp,
  folder: z.string(),
  keptDays: z.number(),
});

const ASKED_FOR = `${JOB}:asked`;

/** A backup holds Curhat, so no route ever sends one. */
export function mount(route, platform, api) {
  const { db, config } = platform;
  scheduleBackups(platform, api);

  route(
    "GET /backups",
    { summary: "How the backups are doing", allow: ["admin"], reply: statusReply },
    async ({ now }) => ({
      isRunning: Boolean(
        await db.selectFrom("jobs").select("id").where("id", "=", ASKED_FOR).executeTakeFirst(),
      ),
      lastSuccess: (await readSetting(db, LAST_SUCCESS)) ?? null,
      lastFailure: (await readSetting(db, LAST_FAILURE)) ?? null,
      nextAt: await nextNightlyAt(db, now),
      folder: backupFolderOf(config),
      keptDays: config.backupDays,
    }),
  );

  route(
    "POST /backups",
    { summary: "Make a backup now, in the server's backup folder", allow: ["admin"], reply: DONE },
    (request) =>
      db.transaction().execute(async (trx) => {
        await enqueueJob(trx, { id: ASKED_FOR, kind: JOB, runAt: request.now });
        await audit(trx, request, { action: "backup.requested" });
      }),
  );
}
