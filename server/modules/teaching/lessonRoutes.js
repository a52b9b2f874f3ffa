import { z } from "zod";
import { id } from "../../../rules/inputs/fields.js";
import { lessonChangeInput, rollCallInput, schoolDate } from "../../../rules/inputs/teaching.js";
import { lessonIdOf, readLessonId } from "../../../rules/lessons.js";
import { TEACHING_ROLES } from "../../../rules/roles.js";
import { listOf, wholeList } from "../../platform/http/paging.js";
import { readSchool } from "../school/index.js";
import { announceTimetable } from "./announcing.js";
import { dateRange } from "./dateRange.js";
import { changeLesson } from "./lessonChanges.js";
import { describeLessons, readLessons } from "./lessons.js";
import { lessonReply, studentHeading } from "./replies.js";
import { readRollCall, saveRollCall } from "./rollCalls.js";

const lessonId = z.string().refine((value) => {
  const { slotId, plannedDate } = readLessonId(value);
  const partsHold = id.safeParse(slotId).success && schoolDate.safeParse(plannedDate).success;
  return partsHold && lessonIdOf(slotId, plannedDate) === value;
});

const oneLesson = { allow: [...TEACHING_ROLES, "admin"], params: z.object({ id: lessonId }) };

const rollCallReply = z.object({
  lesson: lessonReply,
  students: z.array(
    studentHeading.extend({ mark: z.string().nullable(), earlierMark: z.string().nullable() }),
  ),
});

function whoseLessons(caller, { classId, teacherId }) {
  if (caller.role === "student") return caller.classId && { classId: caller.classId };
  return classId ? { classId } : { teacherId: teacherId ?? caller.id };
}

export function lessonRoutes(route, { db, realtime }) {
  route(
    "GET /lessons",
    {
      summary: "Dated lessons with their changes: the caller's own, or a class's or a teacher's",
      allow: ["student", ...oneLesson.allow],
      query: dateRange({ classId: id.optional(), teacherId: id.optional() }),
      reply: listOf(lessonReply),
    },
    async ({ caller, query }) => {
      const whose = whoseLessons(caller, query);
      if (!whose) return wholeList([]);
      const { timeZone } = await readSchool(db);
      const lessons = await readLessons(db, { from: query.from, to: query.to, ...whose }, timeZone);
      return wholeList(await describeLessons(db, lessons));
    },
  );

  route(
    "PUT /lessons/:id",
    {
      summary: "Cancel or move one lesson, or name its substitute",
      ...oneLesson,
      body: lessonChangeInput,
      reply: lessonReply,
    },
    async (request) => {
      const states = await db.transaction().execute((trx) => changeLesson(trx, request));
      announceTimetable(realtime, states);
      return states.at(-1);
    },
  );

  route(
    "GET /lessons/:id/roll-call",
    { summary: "A lesson's class and its marks", ...oneLesson, reply: rollCallReply },
    (request) => readRollCall(db, request),
  );

  route(
    "PUT /lessons/:id/roll-call",
    {
      summary: "Call the roll, naming only the exceptions",
      ...oneLesson,
      body: rollCallInput,
      reply: rollCallReply,
    },
    (request) => db.transaction().execute((trx) => saveRollCall(trx, request)),
  );
}
