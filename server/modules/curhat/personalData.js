/** An export is made by an ordinary admin, who may not even learn that a thread exists. */
export const exportFor = async () => ({});

/** The log stays, so that erasing a student cannot hide who read their threads. */
export async function erase(trx, personId) {
  await trx.deleteFrom("curhatThreads").where("studentId", "=", personId).execute();
  return [];
}
