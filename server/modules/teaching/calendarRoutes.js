import { z } from "zod";
import { clashesOf, dueDateOf } from "../../../rules/examCalendar.js";
import { id, idList, timestamp } from "../../../rules/inputs/fields.js";
import { TEACHING_ROLES } from "../../../rules/roles.js";
import { addDays, DAY, instantOf } from "../../../rules/schoolTime.js";
import { groupedBy } from "../../platform/database/queries.js";
import { listOf, wholeList } from "../../platform/http/paging.js";
import { readSchool } from "../school/index.js";
import { dateRange } from "./dateRange.js";
import { examHeading } from "./replies.js";

const allow = [...TEACHING_ROLES, "admin"];
const names = z.array(z.string());

const clashReply = z.object({
  overlaps: z.array(z.object({ other: examHeading, classNames: names, isTight: z.boolean() })),
  crowded: z.array(z.object({ className: z.string(), date: z.string(), count: z.number() })),
});

const calendarEntry = examHeading.extend({
  ...clashReply.shape,
  dueDate: z.string(),
  classNames: names,
  teacherName: z.string(),
  isDraft: z.boolean(),
  isOwn: z.boolean(),
  isAuthor: z.boolean(),
});

const plannedExam = z.object({
  classIds: z
    .string()
    .transform((list) => list.split(","))
    .pipe(idList(500)),
  opensAt: timestamp,
  closesAt: timestamp,
  examId: id.optional(),
});

/** Everyone's published exams and the caller's own drafts that are open at some time in a period. */
async function readCalendar(db, caller, from, to) {
  const inPeriod = db.selectFrom("exams").where("closesAt", ">", from).where("opensAt", "<", to);
  const exams = await inPeriod
    .innerJoin("subjects", "subjects.id", "subjectId")
    .innerJoin("profiles", "profiles.id", "createdBy")
    .leftJoin("examStaff", (join) =>
      join.onRef("examId", "=", "exams.id").on("profileId", "=", caller.id),
    )
    .select(["exams.id", "title", "type", "status", "opensAt", "closesAt", "duty"])
    .select(["subjects.name as subjectName", "profiles.name as teacherName"])
    .where((eb) => eb.or([eb("status", "!=", "draft"), eb("duty", "is not", null)]))
    .orderBy("opensAt")
    .orderBy("exams.id")
    .execute();
  const classRows = await inPeriod
    .innerJoin("examClasses", "examId", "exams.id")
    .innerJoin("classes", "classes.id", "classId")
    .select(["examId", "classId", "name"])
    .orderBy("name")
    .execute();
  const classesOf = groupedBy(classRows, "examId");
  const classNames = new Map(classRows.map(({ classId, name }) => [classId, name]));
  return {
    nameOf: (classId) => classNames.get(classId),
    exams: exams.map((exam) => ({
      ...exam,
      classIds: classesOf.get(exam.id)?.map(({ classId }) => classId) ?? [],
    })),
  };
}

function namedClashes(exam, others, nameOf, timeZone) {
  const { overlaps, crowded } = clashesOf(exam, others, timeZone);
  return {
    overlaps: overlaps.map((overlap) => ({ ...overlap, classNames: overlap.classIds.map(nameOf) })),
    crowded: crowded.map((day) => ({ ...day, className: nameOf(day.classId) })),
  };
}

/** Maps a class to its exams, so that each exam meets only those it could clash with. */
function examsByClass(exams) {
  const seats = exams.flatMap((exam) => exam.classIds.map((classId) => ({ classId, exam })));
  const byClass = groupedBy(seats, "classId");
  return (classIds) => [
    ...new Set(classIds.flatMap((classId) => byClass.get(classId).map(({ exam }) => exam))),
  ];
}

async function listCalendar(db, { caller, query }) {
  const { timeZone } = await readSchool(db);
  const [from, to] = [query.from, addDays(query.to, 1)].map((date) =>
    instantOf(date, "00:00", timeZone),
  );
  const { exams, nameOf } = await readCalendar(db, caller, from, to);
  const examsOf = examsByClass(exams);
  return exams
    .filter(({ classIds }) => !query.classId || classIds.includes(query.classId))
    .map((exam) => {
      const classIds = query.classId ? [query.classId] : exam.classIds;
      const clashes = namedClashes({ ...exam, classIds }, examsOf(classIds), nameOf, timeZone);
      return {
        ...exam,
        crowded: clashes.crowded,
        overlaps: clashes.overlaps.filter(({ isTight }) => isTight),
        dueDate: dueDateOf(exam, timeZone),
        classNames: exam.classIds.map(nameOf),
        isDraft: exam.status === "draft",
        isAuthor: exam.duty === "author",
        isOwn: exam.duty !== null || caller.role === "admin",
      };
    });
}

export function calendarRoutes(route, { db }) {
  route(
    "GET /exam-calendar",
    {
      summary: "Headings of the exams in a period, with their clashes",
      allow,
      query: dateRange({ classId: id.optional() }),
      reply: listOf(calendarEntry),
    },
    async (request) => wholeList(await listCalendar(db, request)),
  );

  route(
    "GET /exam-calendar/clashes",
    {
      summary: "What a planned exam would clash with. `classIds` is separated by commas",
      allow,
      query: plannedExam,
      reply: clashReply,
    },
    async ({ caller, query }) => {
      const { timeZone } = await readSchool(db);
      // A day to each side takes in every test that is due on the same date.
      const { exams, nameOf } = await readCalendar(
        db,
        caller,
        query.opensAt - DAY,
        query.closesAt + DAY,
      );
      return namedClashes({ ...query, id: query.examId }, exams, nameOf, timeZone);
    },
  );
}
