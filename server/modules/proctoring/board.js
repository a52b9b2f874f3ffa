import { sql } from "kysely";
import { describeForStaff, rosterOf, selectProgress } from "../exams/index.js";
import { selectWaiting } from "./lateAnswers.js";
import { readPresence } from "./presence.js";

function readAttempts(db, examId) {
  const ofAttempt = (query) => query.whereRef("attemptId", "=", "attempts.id");
  const count = db.fn.countAll().as("count");
  const knocks = db
    .selectFrom("violations")
    .where("kind", "=", "multi_device")
    .where("weight", "!=", "logged")
    .where("forgivenAt", "is", null);
  return selectProgress(db)
    .select([
      "attempts.deviceId",
      "attempts.releasedDeviceId",
      ofAttempt(db.selectFrom("answers"))
        .select(sql`max("updatedAt")`.as("at"))
        .as("savedAt"),
      ofAttempt(selectWaiting(db)).select(count).as("lateAnswers"),
      ofAttempt(knocks).select(count).as("knocks"),
    ])
    .where("examId", "=", examId)
    .execute();
}

async function readStudents(db, exam, now) {
  const presence = await readPresence(db, exam.id, now);
  const attemptOf = new Map();
  for (const attempt of await readAttempts(db, exam.id)) {
    const { connected = false, seenAt = 0 } = presence.get(attempt.id) ?? {};
    const awaitsDevice = attempt.deviceId === null && attempt.releasedDeviceId !== null;
    attemptOf.set(attempt.studentId, {
      ...attempt,
      connected,
      // A network that blocks the socket may still let answers through.
      lastSeenAt: Math.max(seenAt, attempt.savedAt ?? 0, attempt.startedAt),
      triedOtherDevice: attempt.knocks > 0 && !awaitsDevice,
      awaitsDevice,
    });
  }
  return (await rosterOf(db, exam, now)).map(({ exception, ...student }) => ({
    ...student,
    listing: exception?.listing ?? null,
    extraMin: exception?.extraMin ?? 0,
    makeUp: exception?.opensAt == null ? null : exception,
    attempt: attemptOf.get(student.studentId) ?? null,
  }));
}

const readStaff = (db, examId) =>
  db
    .selectFrom("examStaff")
    .innerJoin("profiles", "profiles.id", "profileId")
    .select(["profiles.id", "name", "duty"])
    .where("examId", "=", examId)
    .orderBy("duty")
    .orderBy("name")
    .execute();

const readLeftOut = (db, examId) =>
  db
    .selectFrom("examExceptions")
    .innerJoin("profiles", "profiles.id", "studentId")
    .leftJoin("classes", "classes.id", "profiles.classId")
    .select(["studentId", "profiles.name", "classes.name as className"])
    .where("examId", "=", examId)
    .where("listing", "=", "left_out")
    .orderBy("profiles.name")
    .execute();

/** The `monitorReply`. */
export const readBoard = async (db, exam, now) => ({
  exam: (await describeForStaff(db, [exam], now))[0],
  staff: await readStaff(db, exam.id),
  students: await readStudents(db, exam, now),
  leftOut: await readLeftOut(db, exam.id),
});
