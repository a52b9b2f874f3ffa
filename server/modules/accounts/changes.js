import { hasSignInName } from "../../../rules/inputs/accounts.js";
import { teaches } from "../../../rules/roles.js";
import { audit } from "../../platform/audit.js";
import { isAmong } from "../../platform/database/queries.js";
import { found } from "../../platform/refusals.js";
import { classHistoryOf, moveStudents } from "./enrolments.js";
import {
  explainTakenName,
  readProfile,
  requireCurrentClass,
  requireOwnNumber,
} from "./profiles.js";
import { refuse } from "./refusals.js";

const PROFILE_COLUMNS = ["name", "role", "studentNumber", "employeeNumber", "active", "canAudit"];
const FIELDS = [...PROFILE_COLUMNS, "email", "classId"];

const changedFields = ({ before, after }) => FIELDS.filter((name) => after[name] !== before[name]);
const isActiveAdmin = ({ role, active }) => role === "admin" && active;

export const endSessions = (db, profileIds) =>
  db.deleteFrom("sessions").where(isAmong("profileId", profileIds)).execute();

/** The log names fields and not their values, so that it holds nothing for an erasure to miss. */
function logEntriesOf({ before, after }) {
  const entry = (action, more) => ({
    action,
    personId: after.id,
    details: {
      role: after.role,
      ...(before.role !== after.role && { previousRole: before.role }),
      ...more,
    },
  });
  const fields = changedFields({ before, after }).filter((name) => name !== "canAudit");
  const state = before.active !== after.active && { active: after.active };
  return [
    fields.length && entry("profile.changed", { fields, ...state }),
    before.canAudit !== after.canAudit &&
      entry(after.canAudit ? "profile.audit_granted" : "profile.audit_revoked"),
  ].filter(Boolean);
}

/**
 * Stores checked `{ before, after }` pairs of profiles, inside `changeRegister`. After the commit,
 * the caller must `recheck` these people.
 */
export async function storeChanges(trx, request, changes) {
  const those = (test) => changes.filter(test).map(({ after }) => after);
  const idsOf = (test) => those(test).map(({ id }) => id);
  for (const change of changes) {
    const { id, authId, email } = change.after;
    const fields = changedFields(change);
    const values = PROFILE_COLUMNS.filter((name) => fields.includes(name)).map((name) => [
      name,
      change.after[name],
    ]);
    if (values.length)
      await trx
        .updateTable("profiles")
        .set(Object.fromEntries(values))
        .where("id", "=", id)
        .execute();
    if (fields.includes("email"))
      await trx.updateTable("accounts").set({ email }).where("id", "=", authId).execute();
  }
  await moveStudents(
    trx,
    those(({ before, after }) => before.classId !== after.classId),
    request.now,
  );
  await endSessions(
    trx,
    idsOf(({ before, after }) => !after.active || before.role !== after.role),
  );
  await trx
    .updateTable("classes")
    .set({ homeroomTeacherId: null })
    .where(
      isAmong(
        "homeroomTeacherId",
        idsOf(({ after }) => !after.active || !teaches(after.role)),
      ),
    )
    .where("archivedAt", "is", null)
    .execute();
  await audit(trx, request, ...changes.flatMap(logEntriesOf));
}

/** The change that takes a person out of the school. */
export const deactivate = (before) => ({
  before,
  after: { ...before, active: false, classId: null },
});

async function requireAnotherAdmin(trx, { id }) {
  const other = await trx
    .selectFrom("profiles")
    .innerJoin("accounts", "accounts.id", "authId")
    .select("profiles.id")
    .where("role", "=", "admin")
    .where("active", "=", true)
    .where("passcodeHash", "!=", "")
    .where("profiles.id", "!=", id)
    .executeTakeFirst();
  if (!other) throw refuse.lastAdmin();
}

/** Only active students have a class. One who is reactivated returns to theirs, if it still runs. */
async function classAfter(trx, before, after, wanted) {
  if (after.role !== "student" || !after.active) return null;
  if (before.active || wanted.classId) return after.classId;
  const [last] = await classHistoryOf(trx, before.id);
  return last && !last.archivedAt ? last.classId : null;
}

/** Checks and stores an admin's edit of one person, inside `changeRegister`. */
export async function changeProfile(trx, request, id, wanted) {
  const before = found(await readProfile(trx, id));
  if (before.erasedAt) throw refuse.erased();
  const after = { ...before, ...wanted };
  after.classId = await classAfter(trx, before, after, wanted);
  if (after.role !== "admin" && wanted.canAudit) throw refuse.auditNeedsAdmin();
  after.canAudit &&= isActiveAdmin(after);
  if (!hasSignInName(after)) throw refuse.noSignInName();
  if (isActiveAdmin(before) && !isActiveAdmin(after)) await requireAnotherAdmin(trx, before);
  await requireCurrentClass(trx, after.classId);
  await requireOwnNumber(trx, after);
  await storeChanges(trx, request, [{ before, after }]).catch(explainTakenName);
}
