import { common } from "../../platform/refusals.js";

async function nameOf(db, table, id, field) {
  const row = await db.selectFrom(table).select("name").where("id", "=", id).executeTakeFirst();
  if (!row) throw common.unknownReference({ field });
  return row.name;
}

/** Refuses, naming the field, if either does not exist. */
export const classAndSubject = async (db, { classId, subjectId }) => ({
  className: await nameOf(db, "classes", classId, "classId"),
  subjectName: await nameOf(db, "subjects", subjectId, "subjectId"),
});
