const UNKNOWN = { consent: null, referenceKey: null, template: null, confirmedAt: null };

export const NO_REFERENCE = { referenceKey: null, template: null, confirmedAt: null };

export const readFace = async (db, profileId) =>
  (await db
    .selectFrom("attendanceFaces")
    .selectAll()
    .where("profileId", "=", profileId)
    .executeTakeFirst()) ?? UNKNOWN;

export const writeFace = (db, profileId, changes) =>
  db
    .insertInto("attendanceFaces")
    .values({ profileId, ...changes })
    .onConflict((conflict) => conflict.column("profileId").doUpdateSet(changes))
    .execute();
