import { randomUUID } from "node:crypto";
import { hasStarted, isMoved, plannedLessons } from "../../../rules/lessons.js";
import { addDays, dateOf, instantOf, weekdayOf } from "../../../rules/schoolTime.js";
import { findClashes, mondayOf, timesOverlap } from "../../../rules/timetable.js";
import { groupedBy, insertAll, isAmong } from "../../platform/database/queries.js";
import { requireRows } from "../../platform/database/references.js";
import { found } from "../../platform/refusals.js";
import { readSchool } from "../school/index.js";
import { activeTeachers, lockTimetable, requireNoClash } from "./clashes.js";
import { withNames } from "./names.js";

/** How far back a slot's lessons without a roll call outlive a change to the slot. */
const KEEP_DAYS = 60;

/** The timetable in force: an archived class books nobody. */
export const selectSlots = (db) =>
  db
    .selectFrom("scheduleSlots")
    .innerJoin("classes", "classes.id", "classId")
    .selectAll("scheduleSlots")
    .where("archivedAt", "is", null);

/** Every slot in force, with its names. */
export const readSlots = async (db) => withNames(db, await selectSlots(db).execute());

export const lessonsOfSlots = (slots, from, to, timeZone) =>
  plannedLessons(
    slots.map((slot) => ({ ...slot, setOn: dateOf(slot.setAt, timeZone) })),
    from,
    to,
  );

export const lessonRowOf = ({ predatesSlot, ...row }) => row;

async function requireBookable(trx, slots, replacedId) {
  const current = (query) => query.where("archivedAt", "is", null);
  for (const [table, field, narrow] of [
    ["classes", "classId", current],
    ["subjects", "subjectId", current],
    ["profiles", "teacherId", activeTeachers],
  ]) {
    await requireRows(trx, { table, field, narrow, ids: slots.map((slot) => slot[field]) });
  }
  const others = (await selectSlots(trx).execute()).filter(({ id }) => id !== replacedId);
  await requireNoClash(trx, findClashes(others, slots));
}

/** A new timetable fills its whole first week, but never on top of lessons that the class has had. */
function firstDateOf(slot, heldThisWeek, today) {
  const isOnTop = (lesson) => lesson.date === today && timesOverlap(lesson, slot);
  if (slot.weekday === weekdayOf(today) && heldThisWeek.some(isOnTop)) return addDays(today, 1);
  return heldThisWeek.some(({ date }) => date < today) ? today : mondayOf(today);
}

async function rowsFor(trx, slots, now) {
  const today = dateOf(now, (await readSchool(trx)).timeZone);
  const held = await trx
    .selectFrom("lessons")
    .select(["classId", "date", "start", "end"])
    .where((eb) => eb.between("date", mondayOf(today), today))
    .execute();
  const heldBy = groupedBy(held, "classId");
  return slots.map(({ classId, subjectId, teacherId, weekday, start, end }) => {
    const slot = { classId, subjectId, teacherId, weekday, start, end, setAt: now };
    return { ...slot, startsOn: firstDateOf(slot, heldBy.get(classId) ?? [], today) };
  });
}

/** Stores the lessons that these slots have given, and returns their changed lessons still to come. */
async function keepHistory(trx, slots, now) {
  const { timeZone } = await readSchool(trx);
  const today = dateOf(now, timeZone);
  const setAt = new Map(slots.map((slot) => [slot.id, slot.setAt]));
  const given = lessonsOfSlots(slots, addDays(today, -KEEP_DAYS), today, timeZone).filter(
    (lesson) =>
      hasStarted(lesson, now, timeZone) &&
      instantOf(lesson.date, lesson.start, timeZone) > setAt.get(lesson.slotId),
  );
  await insertAll(trx, "lessons", given.map(lessonRowOf), (insert) =>
    insert.onConflict((conflict) => conflict.doNothing()),
  );
  const changed = await trx
    .selectFrom("lessons")
    .selectAll()
    .where(isAmong("slotId", [...setAt.keys()]))
    .where("date", ">=", today)
    .where("rosterAt", "is", null)
    .execute();
  return changed.filter((lesson) => !hasStarted(lesson, now, timeZone));
}

const deleteRows = (trx, table, rows) =>
  trx
    .deleteFrom(table)
    .where(
      isAmong(
        "id",
        rows.map(({ id }) => id),
      ),
    )
    .execute();

/**
 * Adds parsed `slotInput`s, all or none, and returns their rows. A clash is refused by name, with
 * the offending slot's place in `details.index`.
 */
export async function addSlots(trx, { now }, slots) {
  await lockTimetable(trx);
  await requireBookable(trx, slots);
  const rows = (await rowsFor(trx, slots, now)).map((row) => ({ ...row, id: randomUUID() }));
  await insertAll(trx, "scheduleSlots", rows);
  return rows;
}

/** Removes the slots that match `{ ids?, classIds? }`, or all of them. Past lessons and roll calls stay. */
export async function removeSlots(trx, { now }, { ids, classIds } = {}) {
  await lockTimetable(trx);
  let query = trx.selectFrom("scheduleSlots").selectAll();
  if (ids) query = query.where(isAmong("id", ids));
  if (classIds) query = query.where(isAmong("classId", classIds));
  const slots = await query.execute();
  await deleteRows(trx, "lessons", await keepHistory(trx, slots, now));
  await deleteRows(trx, "scheduleSlots", slots);
  return slots;
}

/** Returns the slot as it was and as it is. */
export async function replaceSlot(trx, { now }, id, input) {
  await lockTimetable(trx);
  const old = found(await selectSlots(trx).where("scheduleSlots.id", "=", id).executeTakeFirst());
  await requireBookable(trx, [input], id);
  const coming = await keepHistory(trx, [old], now);
  const [row] = await rowsFor(trx, [input], now);
  await trx.updateTable("scheduleSlots").set(row).where("id", "=", id).execute();

  // A teacher's plans survive a new bell time or subject, but not a new day, class or teacher.
  if (["weekday", "classId", "teacherId"].some((field) => old[field] !== row[field])) {
    await deleteRows(trx, "lessons", coming);
  } else {
    const { subjectId, start, end } = row;
    const planned = { subjectId, plannedStart: start, plannedEnd: end };
    for (const lesson of coming) {
      await trx
        .updateTable("lessons")
        .set(isMoved(lesson) ? planned : { ...planned, start, end })
        .where("id", "=", lesson.id)
        .execute();
    }
  }
  return [old, { ...row, id }];
}
