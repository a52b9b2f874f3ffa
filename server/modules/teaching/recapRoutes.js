import { z } from "zod";
import { id, timestamp } from "../../../rules/inputs/fields.js";
import { say } from "../../../rules/language.js";
import { TEACHING_ROLES } from "../../../rules/roles.js";
import { RECAP_HEADINGS, RECAP_UNITS, tallyOf } from "../../../rules/rollRecap.js";
import { sendSpreadsheet } from "../../platform/http/downloads.js";
import { listOf, wholeList } from "../../platform/http/paging.js";
import { FILE } from "../../platform/http/routes.js";
import { readStudents } from "./names.js";
import { ownClass, ownClasses } from "./ownClasses.js";
import { rollTally, studentHeading } from "./replies.js";
import { readRollHistory } from "./rollHistory.js";

const allow = [...TEACHING_ROLES, "admin"];

const recapQuery = z.object({
  month: z.string().regex(/^20\d\d-(0[1-9]|1[0-2])$/),
  subjectId: id.optional(),
  unit: z.enum(RECAP_UNITS).default("lesson"),
});

const TEXTS = {
  title: ["Rekap absensi {{name}} {{month}}", "Roll call recap {{name}} {{month}}"],
  lesson: ["Dihitung per pelajaran", "Counted in lessons"],
  day: ["Dihitung per hari", "Counted in days"],
};

async function readRecap(db, { caller, params, query: { month, subjectId, unit } }) {
  const classGroup = await ownClass(db, caller, params.id);
  const enrolments = await db
    .selectFrom("enrolments")
    .selectAll()
    .where("classId", "=", classGroup.id)
    .execute();
  const { lessons, entriesOf } = await readRollHistory(db, enrolments, {
    from: `${month}-01`,
    to: `${month}-31`,
    subjectId,
    teacherId: classGroup.isFollowed ? undefined : caller.id,
  });
  const calledIds = [...entriesOf.keys()].filter((studentId) => entriesOf.get(studentId).length);
  return {
    className: classGroup.name,
    lessonCount: lessons.length,
    students: (await readStudents(db, calledIds)).map((student) => ({
      ...student,
      ...tallyOf(entriesOf.get(student.id), unit),
    })),
  };
}

export function recapRoutes(route, { db }) {
  route(
    "GET /teaching/classes",
    {
      summary: "The classes that the caller teaches, once taught, or is homeroom teacher of",
      allow,
      reply: listOf(
        z.object({
          id: z.string(),
          name: z.string(),
          isHomeroom: z.boolean(),
          isFollowed: z.boolean(),
          archivedAt: timestamp.nullable(),
        }),
      ),
    },
    async ({ caller }) => wholeList(await ownClasses(db, caller)),
  );

  route(
    "GET /classes/:id/roll-recap",
    {
      summary: "A month's roll calls, counted for each student",
      allow,
      query: recapQuery,
      reply: z.object({
        className: z.string(),
        lessonCount: z.number(),
        students: z.array(studentHeading.extend(rollTally.shape)),
      }),
    },
    (request) => readRecap(db, request),
  );

  route(
    "GET /classes/:id/roll-recap/xlsx",
    { summary: "The same as a spreadsheet", allow, query: recapQuery, reply: FILE },
    async (request, reply) => {
      const { language, query } = request;
      const { className, students } = await readRecap(db, request);
      const subject =
        query.subjectId &&
        (await db
          .selectFrom("subjects")
          .select("name")
          .where("id", "=", query.subjectId)
          .executeTakeFirst());
      const title = say(TEXTS.title, language, { name: className, month: query.month });
      const columns = Object.keys(RECAP_HEADINGS);
      return sendSpreadsheet(reply, {
        fileName: `${title}.xlsx`,
        widths: [32, 14],
        rows: [
          [{ bold: title }],
          [say(TEXTS[query.unit], language), subject?.name],
          columns.map((column) => ({ bold: say(RECAP_HEADINGS[column], language) })),
          ...students.map((student) => columns.map((column) => student[column])),
        ],
      });
    },
  );
}
