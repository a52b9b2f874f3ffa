import { readFace } from "./faces/store.js";
import { lockPerson } from "./people.js";

const rowsOf = (db, table, personId) =>
  db.selectFrom(table).selectAll().where("profileId", "=", personId).execute();

export const exportFor = async (db, personId) => ({
  attendanceRecords: await rowsOf(db, "attendanceRecords", personId),
  attendanceEvidence: await rowsOf(db, "attendanceEvidence", personId),
  attendanceRequests: await rowsOf(db, "attendanceRequests", personId),
  attendanceHours: await rowsOf(db, "attendanceHours", personId),
  attendanceFace: await readFace(db, personId),
});

export async function erase(trx, personId) {
  await lockPerson(trx, personId);
  const selfies = await trx
    .selectFrom("media")
    .select("id")
    .where("ownerId", "=", personId)
    .where("purpose", "=", "selfie")
    .execute();
  // A request's photo may have been uploaded by the admin who filed it.
  const photos = await trx
    .selectFrom("attendanceRequests")
    .innerJoin("media", "media.id", "photoKey")
    .select("media.id")
    .where("profileId", "=", personId)
    .execute();
  // Evidence goes with its records.
  for (const table of ["Tickets", "Records", "Requests", "Hours", "Faces"])
    await trx.deleteFrom(`attendance${table}`).where("profileId", "=", personId).execute();
  return [...selfies, ...photos].map(({ id }) => id);
}
