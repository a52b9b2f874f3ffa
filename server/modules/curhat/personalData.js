/** An export is made by an ordinary admin, who may not even learn that a thread exists. */
export const exportFor = async () => ({});

/** Log entries stay, without their free text, so that erasing a student cannot hide who read. */
export async function erase(trx, personId) {
  await trx.deleteFrom("curhatThreads").where("studentId", "=", personId).execute();
  await trx
    .updateTable("curhatLog")
    .set({ reason: null })
    .where("personId", "=", personId)
    .execute();
  return [];
}
