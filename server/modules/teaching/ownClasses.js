import { found } from "../../platform/refusals.js";
import { byName } from "./names.js";

/**
 * The classes that someone has to do with. A class `isFollowed` by its homeroom teacher and by whoever
 * is on its timetable. The others are where they once called a roll. An admin has them all.
 */
export async function ownClasses(db, caller) {
  const classIdsIn = async (query) =>
    new Set((await query.select("classId").distinct().execute()).map(({ classId }) => classId));
  const theirs = (table) => db.selectFrom(table).where("teacherId", "=", caller.id);
  const taught = await classIdsIn(theirs("scheduleSlots"));
  const onceTaught = await classIdsIn(theirs("lessons"));
  const classes = await db.selectFrom("classes").selectAll().execute();
  return classes
    .map((classGroup) => {
      const isHomeroom = classGroup.homeroomTeacherId === caller.id;
      const isFollowed = caller.role === "admin" || isHomeroom || taught.has(classGroup.id);
      return { ...classGroup, isHomeroom, isFollowed };
    })
    .filter(({ id, isFollowed }) => isFollowed || onceTaught.has(id))
    .sort(
      (a, b) =>
        (b.archivedAt ?? Number.MAX_SAFE_INTEGER) - (a.archivedAt ?? Number.MAX_SAFE_INTEGER) ||
        b.isHomeroom - a.isHomeroom ||
        byName(a, b),
    );
}

export const ownClass = async (db, caller, classId) =>
  found((await ownClasses(db, caller)).find(({ id }) => id === classId));

/** A class whose students the caller may look into today. */
export async function followedClass(db, caller, classId) {
  const classGroup = await ownClass(db, caller, classId);
  return found(classGroup.isFollowed && classGroup.archivedAt === null && classGroup);
}
