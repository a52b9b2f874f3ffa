import { randomUUID } from "node:crypto";
import { hoursOn, lateMinutesOf } from "../../../rules/attendance/hours.js";
import { dateOf, MINUTE } from "../../../rules/schoolTime.js";
import { enqueueJob } from "../../platform/jobs.js";
import { common } from "../../platform/refusals.js";
import { readCalendar, readTimeZone } from "./calendar.js";
import { readLocation } from "./codes.js";
import { flagSharedDevice } from "./evidence.js";
import { SELFIE_JOB } from "./faces/selfieJob.js";
import { lockPerson } from "./people.js";
import { readRecordOn } from "./records.js";
import { refuse } from "./refusals.js";
import { requireInRange, requireNextStep } from "./scanning.js";

const TICKET_MS = 3 * MINUTE;

/** The columns that a check-in at `checkInAt` gives a record, under that day's hours. */
export async function arrivalOf(db, { profileId, date, checkInAt, timeZone }) {
  const hours = hoursOn(await readCalendar(db, date), profileId, date);
  return { checkInAt, lateMin: lateMinutesOf(checkInAt, { date, hours, timeZone }) };
}

async function readOwnSelfie(trx, caller, selfieKey) {
  const selfie = await trx
    .selectFrom("media")
    .select("sha256")
    .where("id", "=", selfieKey)
    .where("purpose", "=", "selfie")
    .where("ownerId", "=", caller.id)
    .executeTakeFirst();
  if (!selfie) throw common.unknownReference({ field: "selfieKey" });
  const earlierUse = await trx
    .selectFrom("attendanceEvidence")
    .select("id")
    .where("selfieSha", "=", selfie.sha256)
    .limit(1)
    .executeTakeFirst();
  return { selfieSha: selfie.sha256, isReused: Boolean(earlierUse) };
}

async function writeTime(trx, record, { profileId, date, scannedAt }, timeZone) {
  if (record) {
    await trx
      .updateTable("attendanceRecords")
      .set({ checkOutAt: scannedAt })
      .where("id", "=", record.id)
      .execute();
    return record.id;
  }
  const id = randomUUID();
  const arrival = await arrivalOf(trx, { profileId, date, checkInAt: scannedAt, timeZone });
  await trx
    .insertInto("attendanceRecords")
    .values({ id, profileId, date, ...arrival })
    .execute();
  return id;
}

/**
 * Turns a ticket and a selfie into half of the day's record, at the time of the scan. A ticket works
 * once, because that half is then taken. Returns the record, and everyone whose record changed.
 */
export async function recordScan(trx, direction, { caller, body, now }) {
  await lockPerson(trx, caller.id);
  const timeZone = await readTimeZone(trx);
  const ticket = await trx
    .selectFrom("attendanceTickets")
    .selectAll()
    .where("id", "=", body.ticket)
    .where("profileId", "=", caller.id)
    .where("deviceId", "=", caller.deviceId)
    .where("direction", "=", direction)
    .executeTakeFirst();
  if (!ticket) throw refuse.invalidTicket();
  const record = await readRecordOn(trx, caller.id, ticket.date);
  requireNextStep(record, direction, timeZone);
  const isOverdue = now - ticket.scannedAt > TICKET_MS;
  if (isOverdue && dateOf(now, timeZone) !== ticket.date) throw refuse.invalidTicket();
  requireInRange(body, await readLocation(trx, ticket.locationId));

  const { selfieSha, isReused } = await readOwnSelfie(trx, caller, body.selfieKey);
  const reasons = [
    ...ticket.flags,
    body.mocked && "mocked_location",
    isOverdue && "late_selfie",
    isReused && "reused_photo",
  ];
  const flags = [...new Set(reasons.filter(Boolean))];
  await trx
    .insertInto("attendanceEvidence")
    .values({
      ...ticket,
      recordId: await writeTime(trx, record, ticket, timeZone),
      selfieKey: body.selfieKey,
      selfieSha,
      flags: JSON.stringify(flags),
      review: flags.length ? "flagged" : null,
    })
    .execute();
  const sharers = await flagSharedDevice(trx, ticket);
  await enqueueJob(trx, { kind: SELFIE_JOB, payload: { evidenceId: ticket.id }, runAt: now });
  return {
    record: await readRecordOn(trx, caller.id, ticket.date),
    changed: [caller.id, ...sharers],
  };
}
