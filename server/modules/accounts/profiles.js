import { randomUUID } from "node:crypto";
import { z } from "zod";
import { ROLES } from "../../../rules/roles.js";
import { isUniqueViolation } from "../../platform/database/faults.js";
import { insertAll, inTransaction } from "../../platform/database/queries.js";
import { requireRows } from "../../platform/database/references.js";
import { enrol } from "./enrolments.js";
import { refuse } from "./refusals.js";

const NUMBERS = ["studentNumber", "employeeNumber"];

export const profileReply = z.object({
  id: z.string(),
  authId: z.string().nullable(),
  name: z.string(),
  role: z.enum(ROLES),
  email: z.string().nullable(),
  studentNumber: z.string().nullable(),
  employeeNumber: z.string().nullable(),
  classId: z.string().nullable(),
  className: z.string().nullable(),
  avatarUrl: z.string().nullable(),
  active: z.boolean(),
  canAudit: z.boolean(),
  passcodeIssued: z.boolean().nullable(),
});

export const selectProfiles = (db) =>
  db
    .selectFrom("profiles")
    .leftJoin("accounts", "accounts.id", "profiles.authId")
    .leftJoin("classes", "classes.id", "profiles.classId")
    .selectAll("profiles")
    .select(["email", "passcodeIssued", "passcodeResetAt", "classes.name as className"]);

export const readProfile = (db, id) =>
  selectProfiles(db).where("profiles.id", "=", id).executeTakeFirst();

/** For `.catch`: says which sign-in name a write collided on. */
export function explainTakenName(error) {
  if (!isUniqueViolation(error)) throw error;
  const column = ["email", ...NUMBERS].find((name) => error.message.includes(name));
  throw column ? refuse[`${column}Taken`]() : error;
}

/** Either number signs in, so one person's student number must not be another's employee number. */
export async function requireOwnNumber(db, person) {
  for (const [own, other] of [NUMBERS, NUMBERS.toReversed()]) {
    if (!person[own]) continue;
    const holder = await db
      .selectFrom("profiles")
      .select("id")
      .where(other, "=", person[own])
      .executeTakeFirst();
    if (holder && holder.id !== person.id) throw refuse[`${own}Taken`]();
  }
}

export const requireCurrentClass = (db, classId) =>
  requireRows(db, {
    table: "classes",
    ids: [classId],
    field: "classId",
    narrow: (query) => query.where("archivedAt", "is", null),
  });

/** Adds people with their accounts. Each needs a name and a role, and to sign in a `passcodeHash`. Returns the profile rows. */
export function addPeople(db, people, now) {
  const profiles = people.map((person) => ({
    id: randomUUID(),
    authId: randomUUID(),
    name: person.name,
    role: person.role,
    studentNumber: person.studentNumber ?? null,
    employeeNumber: person.employeeNumber ?? null,
    classId: (person.role === "student" && person.classId) || null,
    createdAt: now,
  }));
  const accounts = people.map(({ email, passcodeHash = "", passcodeIssued = true }, index) => ({
    id: profiles[index].authId,
    email: email ?? null,
    passcodeHash,
    passcodeIssued,
  }));
  return inTransaction(db, async (trx) => {
    await insertAll(trx, "accounts", accounts);
    await insertAll(trx, "profiles", profiles);
    await enrol(trx, profiles, now);
    return profiles;
  }).catch(explainTakenName);
}
