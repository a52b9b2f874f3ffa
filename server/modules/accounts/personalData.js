import { classHistoryOf } from "./enrolments.js";
import { readProfile } from "./profiles.js";

const ERASED_NAME = "(dihapus)";

export async function exportFor(db, personId) {
  const { name, role, email, studentNumber, employeeNumber, className, active, createdAt, authId } =
    await readProfile(db, personId);
  const history = await classHistoryOf(db, personId);
  return {
    profile: { name, role, email, studentNumber, employeeNumber, className, active, createdAt },
    classes: history.map(({ classId, archivedAt, ...enrolment }) => enrolment),
    passkeys: await db
      .selectFrom("passkeys")
      .select(["name", "createdAt", "lastUsedAt"])
      .where("accountId", "=", authId)
      .execute(),
  };
}

/** The profile row stays, with no name, so that class results and the log still add up. */
export async function erase(trx, personId) {
  const { authId } = await readProfile(trx, personId);
  await trx
    .updateTable("profiles")
    .set({
      name: ERASED_NAME,
      authId: null,
      studentNumber: null,
      employeeNumber: null,
      avatarUrl: null,
    })
    .where("id", "=", personId)
    .execute();
  await trx.deleteFrom("accounts").where("id", "=", authId).execute();
  const avatars = await trx
    .selectFrom("media")
    .select("id")
    .where("ownerId", "=", personId)
    .where("purpose", "=", "avatar")
    .execute();
  return avatars.map(({ id }) => id);
}
