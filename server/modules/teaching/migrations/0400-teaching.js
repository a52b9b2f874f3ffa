import {
  createTable,
  key,
  link,
  optional,
  partOf,
  required,
} from "../../../platform/database/columns.js";

const TAUGHT = {
  classId: link("classes"),
  subjectId: link("subjects"),
  teacherId: link("profiles"),
  start: required("text"),
  end: required("text"),
};

export async function up(db) {
  await createTable(
    db,
    "scheduleSlots",
    {
      id: key,
      ...TAUGHT,
      weekday: required("integer"),
      // The first date on which it gives a lesson.
      startsOn: required("text"),
      // When it was added or last edited.
      setAt: required("bigint"),
    },
    { indexes: [["classId"], ["teacherId"]] },
  );
  // A lesson gets a row once it is changed, has a roll call, or outlives its slot. The row is
  // complete in itself, so nothing done to the slot can rewrite it.
  await createTable(
    db,
    "lessons",
    {
      id: key,
      slotId: required("text"),
      ...TAUGHT,
      date: required("text"),
      plannedDate: required("text"),
      plannedStart: required("text"),
      plannedEnd: required("text"),
      cancelled: required("boolean"),
      substituteId: link("profiles", { nullable: true }),
      note: optional("text"),
      // Null until the roll is called. The roll is whoever was enrolled at this instant.
      rosterAt: optional("bigint"),
    },
    {
      indexes: [["date"], ["classId", "date"], ["teacherId", "classId"], ["slotId", "date"]],
    },
  );
  await createTable(
    db,
    "rollMarks",
    { lessonId: partOf("lessons"), studentId: partOf("profiles"), mark: required("text") },
    { primaryKey: ["lessonId", "studentId"], indexes: [["studentId"]] },
  );
}
