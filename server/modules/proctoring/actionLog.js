import { LOG_PREFIX } from "./intervention.js";

/** What was done in an exam, or to one student in it, oldest first. One act on many people is one entry. */
export async function readActionLog(db, examId, studentId) {
  const rows = await db
    .selectFrom("auditLog")
    .leftJoin("profiles as actor", "actor.id", "actorId")
    .innerJoin("profiles as person", "person.id", "personId")
    .select(["auditLog.id", "at", "action", "reason", "details", "personId"])
    .select(["actor.name as actorName", "person.name as personName"])
    .where("examId", "=", examId)
    .where("action", "like", `${LOG_PREFIX}%`)
    .$if(Boolean(studentId), (query) => query.where("personId", "=", studentId))
    .orderBy("at")
    .orderBy("person.name")
    .execute();
  const entries = new Map();
  for (const { id, details, personId, personName, ...row } of rows) {
    const deed = {
      ...row,
      action: row.action.slice(LOG_PREFIX.length),
      minutes: details.minutes || null,
    };
    const key = JSON.stringify(deed);
    if (!entries.has(key)) entries.set(key, { ...deed, id, people: [] });
    entries.get(key).people.push({ id: personId, name: personName });
  }
  return [...entries.values()];
}
