import { isAmong } from "../../platform/database/queries.js";

export async function namesIn(db, table, ids) {
  const rows = await db
    .selectFrom(table)
    .select(["id", "name"])
    .where(isAmong("id", [...new Set(ids)].filter(Boolean)))
    .execute();
  return new Map(rows.map(({ id, name }) => [id, name]));
}

/** Gives slots or lessons the names of their class, subject, teacher and substitute. */
export async function withNames(db, rows) {
  const idsOf = (...columns) => rows.flatMap((row) => columns.map((column) => row[column]));
  const classes = await namesIn(db, "classes", idsOf("classId"));
  const subjects = await namesIn(db, "subjects", idsOf("subjectId"));
  const people = await namesIn(db, "profiles", idsOf("teacherId", "substituteId"));
  return rows.map((row) => ({
    ...row,
    className: classes.get(row.classId),
    subjectName: subjects.get(row.subjectId),
    teacherName: people.get(row.teacherId),
    substituteName: people.get(row.substituteId) ?? null,
  }));
}

const { compare } = new Intl.Collator("id", { numeric: true });

export const byName = (a, b) => compare(a.name, b.name);

/** In the order of a class list. */
export async function readStudents(db, ids) {
  const students = await db
    .selectFrom("profiles")
    .select(["id", "name", "studentNumber"])
    .where(isAmong("id", ids))
    .execute();
  return students.sort(byName);
}
