import { z } from "zod";
import { timestamp } from "../../../rules/inputs/fields.js";
import { classInput, subjectInput } from "../../../rules/inputs/school.js";
import { TEACHING_ROLES } from "../../../rules/roles.js";
import { requireRows } from "../../platform/database/references.js";
import { refuse } from "./refusals.js";

const subjectReply = z.object({
  id: z.string(),
  name: z.string(),
  archivedAt: timestamp.nullable(),
});

const classes = {
  table: "classes",
  noun: "class",
  input: classInput,
  reply: subjectReply.extend({
    year: z.number(),
    homeroomTeacherId: z.string().nullable(),
    homeroomTeacherName: z.string().nullable(),
    studentCount: z.number(),
  }),

  select: (db) =>
    db
      .selectFrom("classes")
      .selectAll()
      .select((eb) => [
        eb
          .selectFrom("profiles")
          .select("profiles.name")
          .whereRef("profiles.id", "=", "classes.homeroomTeacherId")
          .as("homeroomTeacherName"),
        eb
          .selectFrom("profiles")
          .select(eb.fn.countAll().as("n"))
          .whereRef("profiles.classId", "=", "classes.id")
          .as("studentCount"),
      ]),

  checkInput: (db, { homeroomTeacherId }) =>
    requireRows(db, {
      table: "profiles",
      ids: [homeroomTeacherId],
      field: "homeroomTeacherId",
      narrow: (query) => query.where("role", "in", TEACHING_ROLES).where("active", "=", true),
    }),

  checkRetiring(row) {
    if (row.studentCount) throw refuse.classHasPupils(row);
  },
};

const subjects = {
  table: "subjects",
  noun: "subject",
  input: subjectInput,
  reply: subjectReply,
  select: (db) => db.selectFrom("subjects").selectAll(),
};

/** Classes and subjects are both short lists of names that an admin keeps. */
export const CATALOGUES = [classes, subjects];
