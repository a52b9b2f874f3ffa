import { sql } from "kysely";
import { z } from "zod";
import { hasStarted, leaderOf, ROLL_REMINDER_DAYS } from "../../../rules/lessons.js";
import { TEACHING_ROLES } from "../../../rules/roles.js";
import { addDays, dateOf, DAY } from "../../../rules/schoolTime.js";
import { groupedBy, isAmong } from "../../platform/database/queries.js";
import { readSchool } from "../school/index.js";
import { describeLessons, readLessons } from "./lessons.js";
import { examHeading, lessonReply } from "./replies.js";

/** A semester. Work left for longer was left on purpose. */
const EXAM_REMINDER_DAYS = 180;

const task = examHeading.pick({ id: true, title: true, closesAt: true });
const counted = z.array(task.extend({ count: z.number() }));

const toDoReply = z.object({
  locked: z.array(task.extend({ studentNames: z.array(z.string()) })),
  running: z.array(task.extend({ working: z.number(), finished: z.number() })),
  toMark: counted,
  toPublish: counted,
  rollCalls: z.array(lessonReply),
});

const total = (condition, amount = sql`1`) =>
  sql`coalesce(sum(case when ${condition} then ${amount} else 0 end), 0)`;
const IS_FINISHED = sql`state in ('submitted', 'graded')`;

const readExamProgress = (db, caller, now) =>
  db
    .selectFrom("examStaff")
    .innerJoin("exams", "exams.id", "examStaff.examId")
    .leftJoin("attempts", "attempts.examId", "exams.id")
    .leftJoin("grades", (join) =>
      join
        .onRef("grades.examId", "=", "exams.id")
        .onRef("grades.studentId", "=", "attempts.studentId"),
    )
    .select(["exams.id", "title", "opensAt", "closesAt", "duty"])
    .select([
      total(sql`not ${IS_FINISHED}`).as("working"),
      total(IS_FINISHED).as("finished"),
      total(IS_FINISHED, sql`"unmarkedEssays"`).as("unmarked"),
      total(sql`${IS_FINISHED} and attempts.score is not null and grades.id is null`).as(
        "unpublished",
      ),
    ])
    .where("profileId", "=", caller.id)
    .where("status", "!=", "draft")
    .where("closesAt", ">", now - EXAM_REMINDER_DAYS * DAY)
    .groupBy(["exams.id", "duty"])
    .orderBy("closesAt")
    .execute();

async function withLockedStudents(db, exams) {
  const examIds = exams.map(({ id }) => id);
  const locked = await db
    .selectFrom("attempts")
    .innerJoin("profiles", "profiles.id", "studentId")
    .select(["examId", "name"])
    .where(isAmong("examId", examIds))
    .where("state", "=", "locked")
    .orderBy("lockedAt")
    .execute();
  const lockedIn = groupedBy(locked, "examId");
  return exams
    .filter(({ id }) => lockedIn.has(id))
    .map((exam) => ({ ...exam, studentNames: lockedIn.get(exam.id).map(({ name }) => name) }));
}

async function uncalledLessons(db, caller, now) {
  const { timeZone } = await readSchool(db);
  const to = dateOf(now, timeZone);
  const from = addDays(to, -ROLL_REMINDER_DAYS);
  const lessons = await readLessons(db, { from, to, teacherId: caller.id }, timeZone);
  const uncalled = lessons.filter(
    (lesson) =>
      !lesson.predatesSlot &&
      lesson.rosterAt === null &&
      !lesson.cancelled &&
      leaderOf(lesson) === caller.id &&
      hasStarted(lesson, now, timeZone),
  );
  return (await describeLessons(db, uncalled.reverse())).filter(({ holiday }) => !holiday);
}

export function toDoRoutes(route, { db }) {
  route(
    "GET /teaching/to-do",
    { summary: "What needs the teacher now", allow: TEACHING_ROLES, reply: toDoReply },
    async ({ caller, now }) => {
      const exams = await readExamProgress(db, caller, now);
      const running = exams.filter(
        ({ opensAt, closesAt, working }) => working || (opensAt <= now && now < closesAt),
      );
      const authored = exams.filter(({ duty }) => duty === "author");
      const withAny = (rows, column) =>
        rows.filter((exam) => exam[column]).map((exam) => ({ ...exam, count: exam[column] }));
      return {
        running,
        locked: await withLockedStudents(db, running),
        toMark: withAny(authored, "unmarked"),
        toPublish: withAny(
          authored.filter(({ working }) => !working),
          "unpublished",
        ),
        rollCalls: await uncalledLessons(db, caller, now),
      };
    },
  );
}
