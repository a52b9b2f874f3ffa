import { statusOf } from "../../../rules/attendance/days.js";

/** Records, each with the evidence of its check-in and of its check-out. */
export const selectRecords = (db) =>
  db
    .selectFrom("attendanceRecords as record")
    .leftJoin("attendanceEvidence as arrival", (join) =>
      join.onRef("arrival.recordId", "=", "record.id").on("arrival.direction", "=", "in"),
    )
    .leftJoin("attendanceEvidence as departure", (join) =>
      join.onRef("departure.recordId", "=", "record.id").on("departure.direction", "=", "out"),
    )
    .selectAll("record")
    .select([
      "arrival.locationId",
      "arrival.distanceM",
      "arrival.selfieKey as inSelfieKey",
      "arrival.lat as inLat",
      "arrival.lng as inLng",
      "arrival.flags as inFlags",
      "arrival.review as inReview",
      "departure.selfieKey as outSelfieKey",
      "departure.lat as outLat",
      "departure.lng as outLng",
      "departure.flags as outFlags",
      "departure.review as outReview",
    ]);

/** An approved correction stands in for whatever became of the evidence. */
export function recordOf(row) {
  const record = {
    ...row,
    inReview: row.inCorrected ? "approved" : row.inReview,
    outReview: row.outCorrected ? "approved" : row.outReview,
    flags: [...new Set([...(row.inFlags ?? []), ...(row.outFlags ?? [])])],
  };
  return { ...record, status: statusOf(record) };
}

export async function readRecordOn(db, profileId, date) {
  const row = await selectRecords(db)
    .where("record.profileId", "=", profileId)
    .where("record.date", "=", date)
    .executeTakeFirst();
  return row && recordOf(row);
}
