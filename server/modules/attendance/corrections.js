import { randomUUID } from "node:crypto";
import { instantOf } from "../../../rules/schoolTime.js";
import { readTimeZone } from "./calendar.js";
import { arrivalOf } from "./recording.js";
import { readRecordOn } from "./records.js";
import { refuse } from "./refusals.js";

/** The day's record and what a correction would change in it. Refuses one that makes no sense. */
export async function planCorrection(
  trx,
  { profileId, fromDate: date, checkInTime, checkOutTime },
  now,
) {
  const timeZone = await readTimeZone(trx);
  const record = await readRecordOn(trx, profileId, date);
  const [checkInAt, checkOutAt] = [checkInTime, checkOutTime].map(
    (time) => time && instantOf(date, time, timeZone),
  );
  if ((checkOutAt ?? checkInAt) > now) throw refuse.correctionInFuture();
  if (!checkInAt && (!record || record.inReview === "rejected"))
    throw refuse.correctionNeedsCheckIn();
  if ((checkOutAt ?? record?.checkOutAt ?? Infinity) <= (checkInAt ?? record.checkInAt))
    throw refuse.correctionOutOfOrder();
  const changes = {
    ...(checkInAt && {
      ...(await arrivalOf(trx, { profileId, date, checkInAt, timeZone })),
      inCorrected: true,
    }),
    ...(checkOutAt && { checkOutAt, outCorrected: true }),
  };
  return { record, changes };
}

/** The evidence stays as it was, beside the corrected times. */
export async function applyCorrection(trx, correction, now) {
  const { record, changes } = await planCorrection(trx, correction, now);
  const { profileId, fromDate: date } = correction;
  const write = record
    ? trx.updateTable("attendanceRecords").set(changes).where("id", "=", record.id)
    : trx.insertInto("attendanceRecords").values({ id: randomUUID(), profileId, date, ...changes });
  await write.execute();
}
