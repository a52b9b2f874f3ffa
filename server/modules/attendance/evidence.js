/** Evidence with all that a reviewer needs beside it. */
export const selectEvidence = (db) =>
  db
    .selectFrom("attendanceEvidence as evidence")
    .innerJoin("profiles", "profiles.id", "evidence.profileId")
    .innerJoin("attendanceLocations as location", "location.id", "evidence.locationId")
    .leftJoin("attendanceFaces as face", "face.profileId", "evidence.profileId")
    .selectAll("evidence")
    .select(["profiles.name", "location.name as locationName", "face.referenceKey"]);

/** A new reason sends approved evidence back for review. Rejected evidence stays rejected. */
export async function addFlag(trx, evidenceId, flag) {
  const evidence = await trx
    .selectFrom("attendanceEvidence")
    .select(["flags", "review"])
    .where("id", "=", evidenceId)
    .forUpdate()
    .executeTakeFirst();
  if (!evidence || evidence.flags.includes(flag)) return;
  await trx
    .updateTable("attendanceEvidence")
    .set({
      flags: JSON.stringify([...evidence.flags, flag]),
      review: evidence.review === "rejected" ? "rejected" : "flagged",
    })
    .where("id", "=", evidenceId)
    .execute();
}

/** Flags everyone who used a device on a day that more than one did. Returns who they are. */
export async function flagSharedDevice(trx, { date, deviceId }) {
  const uses = await trx
    .selectFrom("attendanceEvidence")
    .select(["id", "profileId"])
    .where("date", "=", date)
    .where("deviceId", "=", deviceId)
    .orderBy("id")
    .execute();
  const people = [...new Set(uses.map(({ profileId }) => profileId))];
  if (people.length < 2) return [];
  for (const { id } of uses) await addFlag(trx, id, "shared_device");
  return people;
}
