import { describeError } from "../../../platform/log.js";
import { mediaFileOf } from "../../../platform/media/store.js";
import { addFlag, flagSharedDevice } from "../evidence.js";
import { announceChange, lockPerson } from "../people.js";
import { distanceBetween, MATCH_DISTANCE, TIME_LIMIT_MS } from "./matcher.js";
import { NO_REFERENCE, readFace, writeFace } from "./store.js";

export const SELFIE_JOB = "selfieCheck";

// A job comes round again only if its server died, which this photo may be the cause of.
const MAX_TRIES = 3;

/** Gives `{ flag?, faceDistance?, template? }`. The template is the reference's, for keeping. */
async function examine(templateOf, selfieKey, face) {
  if (face.consent === "declined") return face.referenceKey ? { flag: "compare_by_eye" } : {};
  const selfie = await templateOf(selfieKey);
  if (!selfie) return { flag: "no_single_face" };
  if (!face.referenceKey) return { template: selfie };
  const template = face.template ?? (await templateOf(face.referenceKey));
  if (!template) return { flag: "unusable_reference" };
  const faceDistance = distanceBetween(selfie, template);
  return {
    faceDistance,
    template,
    flag: faceDistance > MATCH_DISTANCE ? "face_mismatch" : undefined,
  };
}

/** Stores an outcome. Returns false if the consent or reference it rests on has changed meanwhile. */
async function store(trx, evidence, face, { flag, faceDistance = null, template }, now) {
  const { id, profileId, selfieKey } = evidence;
  await lockPerson(trx, profileId);
  const current = await readFace(trx, profileId);
  if (current.consent !== face.consent || current.referenceKey !== face.referenceKey) return false;
  const stored = await trx
    .updateTable("attendanceEvidence")
    .set({ faceCheckedAt: now, faceDistance })
    .where("id", "=", id)
    .returning(["review", "flags"])
    .executeTakeFirst();
  if (!stored) return true;
  if (flag) await addFlag(trx, id, flag);
  const kept = { template: template ? JSON.stringify(template) : null };
  const isTrusted = !flag && stored.review !== "rejected" && !stored.flags.includes("reused_photo");
  if (!face.referenceKey && isTrusted)
    await writeFace(trx, profileId, { ...NO_REFERENCE, ...kept, referenceKey: selfieKey });
  if (face.referenceKey && template && !face.template) await writeFace(trx, profileId, kept);
  return true;
}

/** Compares each stored selfie with its owner's reference. A first selfie becomes that reference. */
export function runSelfieJobs({ db, config, clock, log, realtime, scheduler }, matcher) {
  const templateOf = (key) => matcher.templateOf(mediaFileOf(config, key));

  async function check({ evidenceId }, { tries }) {
    const evidence = await db
      .selectFrom("attendanceEvidence")
      .selectAll()
      .where("id", "=", evidenceId)
      .executeTakeFirst();
    if (!evidence || evidence.faceCheckedAt) return;
    // Two servers may each have recorded one of the device's users without seeing the other.
    const sharers = await db.transaction().execute((trx) => flagSharedDevice(trx, evidence));
    const face = await readFace(db, evidence.profileId);
    const failed = { flag: "check_failed" };
    const outcome =
      tries > MAX_TRIES
        ? failed
        : await examine(templateOf, evidence.selfieKey, face).catch((error) => {
            log.error(describeError(error), "A selfie could not be checked");
            return failed;
          });
    const isStored = await db
      .transaction()
      .execute((trx) => store(trx, evidence, face, outcome, clock.now()));
    if (!isStored) return check({ evidenceId }, { tries });
    if (outcome.flag || sharers.length) announceChange(realtime, evidence.profileId, ...sharers);
  }

  scheduler.onJob(SELFIE_JOB, check, { leaseMs: 2 * TIME_LIMIT_MS });
}
