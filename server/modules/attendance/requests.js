import { randomUUID } from "node:crypto";
import { isLeave, LEAVE_KINDS } from "../../../rules/attendance/kinds.js";
import { mediaKeyOf } from "../../../rules/media.js";
import { audit } from "../../platform/audit.js";
import { requireOwnMedia } from "../../platform/media/store.js";
import { found } from "../../platform/refusals.js";
import { touching } from "./calendar.js";
import { applyCorrection, planCorrection } from "./corrections.js";
import { lockPerson, requireEmployee, requireSomeoneElse, visibleProfileId } from "./people.js";
import { refuse } from "./refusals.js";

export const PHOTO_PURPOSE = "attendanceRequest";

export const selectRequests = (db) =>
  db
    .selectFrom("attendanceRequests as request")
    .innerJoin("profiles", "profiles.id", "request.profileId")
    .selectAll("request")
    .select("profiles.name");

const readRequest = async (db, id) =>
  found(await selectRequests(db).where("request.id", "=", id).executeTakeFirst());

/** Reads a request under its person's lock, so that a decision and a withdrawal cannot cross. */
async function holdRequest(trx, id) {
  await lockPerson(trx, (await readRequest(trx, id)).profileId);
  return readRequest(trx, id);
}

async function requireNoOverlap(trx, { profileId, kind, fromDate, toDate }) {
  const other = await trx
    .selectFrom("attendanceRequests")
    .select("id")
    .where("profileId", "=", profileId)
    .where("kind", "in", isLeave(kind) ? LEAVE_KINDS : [kind])
    // A day whose check-in was corrected may need its check-out corrected later.
    .where("status", "in", isLeave(kind) ? ["pending", "approved"] : ["pending"])
    .$call(touching(fromDate, toDate))
    .executeTakeFirst();
  if (other) throw refuse.requestOverlaps();
}

/** An admin may file one for somebody who cannot. */
export async function fileRequest(trx, { caller, body: { photoUrl, ...fields }, now }) {
  const profileId = visibleProfileId(caller, fields.profileId ?? undefined);
  const photoKey = photoUrl && mediaKeyOf(photoUrl);
  const row = {
    ...fields,
    id: randomUUID(),
    profileId,
    photoKey,
    status: "pending",
    createdAt: now,
  };
  await requireEmployee(trx, profileId);
  await lockPerson(trx, profileId);
  await requireOwnMedia(trx, {
    keys: [photoKey],
    purpose: PHOTO_PURPOSE,
    ownerId: caller.id,
    field: "photoUrl",
  });
  await requireNoOverlap(trx, row);
  if (row.kind === "correction") await planCorrection(trx, row, now);
  await trx.insertInto("attendanceRequests").values(row).execute();
  return readRequest(trx, row.id);
}

export async function withdrawRequest(trx, { caller, params }) {
  const request = await holdRequest(trx, params.id);
  found(request.profileId === caller.id);
  if (request.status !== "pending") throw refuse.requestDecided();
  await trx.deleteFrom("attendanceRequests").where("id", "=", params.id).execute();
  return request;
}

/** An approval can be taken back, except a correction's, which another correction mends. */
export async function decideRequest(trx, { caller, params, body: { decision, note }, now }) {
  const request = await holdRequest(trx, params.id);
  const { profileId, kind, fromDate, toDate, checkInTime, checkOutTime, status } = request;
  requireSomeoneElse(caller, profileId);
  const isTakenBack = status === "approved" && decision === "rejected" && kind !== "correction";
  if (status !== "pending" && !isTakenBack) throw refuse.requestDecided();
  if (kind === "correction" && decision === "approved") await applyCorrection(trx, request, now);
  const outcome = { status: decision, note, decidedBy: caller.id, decidedAt: now };
  await trx.updateTable("attendanceRequests").set(outcome).where("id", "=", params.id).execute();
  await audit(
    trx,
    { caller, now },
    {
      action: `request.${decision}`,
      personId: profileId,
      reason: note,
      details: { kind, fromDate, toDate, checkInTime, checkOutTime },
    },
  );
  return { ...request, ...outcome };
}
