import { groupedBy } from "../../../platform/database/queries.js";
import { clashRefusal, findClashes } from "../../teaching/index.js";
import { classFinder } from "../classFinder.js";
import { personKeyOf } from "../names.js";
import { eachRow, RowProblem } from "../problems.js";

const COMPARED = { subjectName: "subjectId", teacherName: "teacherId", end: "end" };

const placeOf = ({ classId, weekday, start }) => `${classId} ${weekday} ${start}`;

const describe = (slot) => ({
  label: `${slot.className} · ${slot.subjectName}`,
  detail: `${slot.start}–${slot.end} · ${slot.teacherName}`,
  weekday: slot.weekday,
});

function teacherFinder(teachers) {
  const keyed = teachers.flatMap((teacher) =>
    [teacher.email, teacher.employeeNumber, personKeyOf(teacher.name)].map((key) => ({
      key,
      teacher,
    })),
  );
  const byKey = groupedBy(
    keyed.filter(({ key }) => key),
    "key",
  );
  return (typed) => {
    const found = byKey.get(typed.toLowerCase()) ?? byKey.get(personKeyOf(typed)) ?? [];
    if (found.length === 1) return found[0].teacher;
    throw new RowProblem(found.length ? "ambiguousTeacher" : "unknownTeacher", { value: typed });
  };
}

/** Makes `settle(row)`. A subject that the school lacks has its name for an id, until it is stored. */
function settler({ classes, subjects, teachers, slots }) {
  const [findClass, findTeacher] = [classFinder(classes), teacherFinder(teachers)];
  const subjectsByName = new Map(subjects.map((subject) => [subject.name.toLowerCase(), subject]));
  const slotAt = new Map(slots.map((slot) => [placeOf(slot), slot]));
  return ({ lesson: { className, subject: typedSubject, teacher: typedTeacher, ...times } }) => {
    const classGroup = findClass(className);
    if (!classGroup) throw new RowProblem("unknownClass", { value: className });
    const teacher = findTeacher(typedTeacher);
    const key = typedSubject.toLowerCase();
    if (!subjectsByName.has(key)) subjectsByName.set(key, { id: typedSubject, name: typedSubject });
    const subject = subjectsByName.get(key);
    const after = {
      ...times,
      classId: classGroup.id,
      className: classGroup.name,
      subjectId: subject.id,
      subjectName: subject.name,
      teacherId: teacher.id,
      teacherName: teacher.name,
    };
    const before = slotAt.get(placeOf(after));
    const changes = Object.entries(COMPARED)
      .filter(([, column]) => before && before[column] !== after[column])
      .map(([field]) => ({ field, from: before[field], to: after[field] }));
    return {
      before,
      after,
      changes,
      ...describe(after),
      status: before ? (changes.length ? "changed" : "unchanged") : "added",
    };
  };
}

/** Refuses the rows that double-book. A slot that its row then fails to replace is back, and may clash in turn. */
function withoutClashes(rows, slots, isDropped) {
  for (;;) {
    const standing = rows.filter(({ problem }) => !problem);
    const replacedIds = new Set(standing.map(({ before }) => before?.id));
    const kept = slots.filter((slot) => !replacedIds.has(slot.id) && !isDropped(slot));
    // What is already in the timetable comes first, so that the newcomer is the one refused.
    standing.sort((a, b) => (b.status === "unchanged") - (a.status === "unchanged"));
    const clashes = findClashes(
      kept,
      standing.map(({ after }) => after),
    );
    if (!clashes.length) return;
    for (const clash of clashes) {
      const { text, values } = clashRefusal(clash);
      Object.assign(standing[clash.index], { status: undefined, problem: { text, values } });
    }
  }
}

/**
 * Decides what each row of `readTimetable` does. A lesson at a class's same day and start is changed.
 * With `replace`, the file's classes also lose the lessons that it does not list.
 */
export function planTimetable(fileRows, school, { replace }) {
  const rows = eachRow(fileRows, settler(school));
  const classIds = new Set(rows.map(({ after }) => after?.classId));
  const listedIds = new Set(rows.map(({ before }) => before?.id));
  const isDropped = (slot) => replace && classIds.has(slot.classId) && !listedIds.has(slot.id);
  withoutClashes(rows, school.slots, isDropped);
  const removed = school.slots
    .filter(isDropped)
    .sort((a, b) => placeOf(a).localeCompare(placeOf(b)))
    .map((before) => ({ sheet: null, row: null, status: "removed", before, ...describe(before) }));
  const ofNewSubjects = rows.filter(
    ({ status, after }) => status && after.subjectId === after.subjectName,
  );
  return {
    rows: [...rows, ...removed],
    newNames: [...new Set(ofNewSubjects.map(({ after }) => after.subjectName))],
  };
}
