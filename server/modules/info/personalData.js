export const exportFor = async (db, personId) => ({
  announcementsRead: await db
    .selectFrom("infoReads")
    .innerJoin("infoItems", "id", "itemId")
    .select("title")
    .where("profileId", "=", personId)
    .execute(),
});

export async function erase(trx, personId) {
  await trx.deleteFrom("infoReads").where("profileId", "=", personId).execute();
  return [];
}
