import { TEACHING_ROLES } from "../../../rules/roles.js";
import { audit } from "../../platform/audit.js";
import { insertAll, isAmong } from "../../platform/database/queries.js";
import { requireRows } from "../../platform/database/references.js";
import { markExamRevised } from "../exams/index.js";
import { requireOnRoster, setException } from "./exceptions.js";
import { LOG_PREFIX } from "./intervention.js";
import { refuse } from "./refusals.js";

async function requireNotStarted(trx, exam, studentIds) {
  const started = await trx
    .selectFrom("attempts")
    .innerJoin("profiles", "profiles.id", "studentId")
    .select("name")
    .where("examId", "=", exam.id)
    .where(isAmong("studentId", studentIds))
    .executeTakeFirst();
  if (started) throw refuse.alreadyStarted(started);
}

/** The roster keeps a past exam's classes, but a student who has since moved sees it only if added. */
async function addThoseWhoMoved(trx, exam, studentIds) {
  const classes = trx.selectFrom("examClasses").select("classId").where("examId", "=", exam.id);
  const moved = await trx
    .selectFrom("profiles")
    .select("id")
    .where(isAmong("id", studentIds))
    .where((eb) => eb.or([eb("classId", "is", null), eb("classId", "not in", classes)]))
    .execute();
  const movedIds = moved.map(({ id }) => id);
  await setException(trx, exam.id, movedIds, { listing: "added" });
}

export async function openMakeUp(trx, exam, { body: { studentIds, opensAt, closesAt }, now }) {
  if (closesAt <= now) throw refuse.makeUpInPast();
  await requireOnRoster(trx, exam, studentIds, now);
  await requireNotStarted(trx, exam, studentIds);
  await setException(trx, exam.id, studentIds, { opensAt, closesAt });
  await addThoseWhoMoved(trx, exam, studentIds);
  const [from, to] = [opensAt, closesAt].map((instant) => new Date(instant).toISOString());
  return studentIds.map((studentId) => ({ studentId, details: { opensAt: from, closesAt: to } }));
}

export async function cancelMakeUp(trx, exam, { body: { studentIds } }) {
  await requireNotStarted(trx, exam, studentIds);
  return trx
    .updateTable("examExceptions")
    .set({ opensAt: null, closesAt: null })
    .where("examId", "=", exam.id)
    .where(isAmong("studentId", studentIds))
    .where("opensAt", "is not", null)
    .returning("studentId")
    .execute();
}

export async function setListing(trx, exam, { body: { studentIds, listing } }) {
  await requireRows(trx, {
    table: "profiles",
    ids: studentIds,
    field: "studentIds",
    narrow: (query) => query.where("role", "=", "student"),
  });
  if (listing !== "added") await requireNotStarted(trx, exam, studentIds);
  await setException(trx, exam.id, studentIds, { listing });
  // A builder that is still open holds the old list, and must not save it back.
  await markExamRevised(trx, exam.id);
  return studentIds.map((studentId) => ({ studentId }));
}

/** Replaces a locked exam's proctors. An author who is named stays an author. */
export async function nameProctors(trx, exam, request) {
  const { proctorIds } = request.body;
  const staff = await trx
    .selectFrom("examStaff")
    .selectAll()
    .where("examId", "=", exam.id)
    .execute();
  const named = proctorIds.filter((id) => !staff.some(({ profileId }) => profileId === id));
  const removed = staff
    .filter(({ duty, profileId }) => duty === "proctor" && !proctorIds.includes(profileId))
    .map(({ profileId }) => profileId);
  await requireRows(trx, {
    table: "profiles",
    ids: named,
    field: "proctorIds",
    narrow: (query) => query.where("role", "in", TEACHING_ROLES).where("active", "=", true),
  });
  await trx
    .deleteFrom("examStaff")
    .where("examId", "=", exam.id)
    .where(isAmong("profileId", removed))
    .execute();
  await insertAll(
    trx,
    "examStaff",
    named.map((profileId) => ({ examId: exam.id, profileId, duty: "proctor" })),
  );
  const entry = (action) => (personId) => ({
    action: LOG_PREFIX + action,
    examId: exam.id,
    personId,
    details: { title: exam.title },
  });
  const entries = [...named.map(entry("proctor_named")), ...removed.map(entry("proctor_removed"))];
  await audit(trx, request, ...entries);
  return { named, removed };
}
