const attemptsOf = (db, personId) =>
  db.selectFrom("attempts").select("id").where("studentId", "=", personId);

export const exportFor = async (db, personId) => ({
  examConnections: await db
    .selectFrom("presences")
    .select(["attemptId", "leftAt"])
    .where("attemptId", "in", attemptsOf(db, personId))
    .execute(),
});

export async function erase(trx, personId) {
  await trx.deleteFrom("presences").where("attemptId", "in", attemptsOf(trx, personId)).execute();
  return [];
}
