import { isRunning, phaseAt, windowFor } from "../../../rules/examAccess.js";
import { countedScore, isBelow } from "../../../rules/gradebook.js";
import { isAmong } from "../../platform/database/queries.js";
import { rosterOf } from "../exams/index.js";
import { examWork, readGrades } from "./grades.js";
import { attemptsOf } from "./rescoring.js";

const UNDECIDED = ["waiting", "running", "unmarked"];

export function scoreStatus(score, isPublished) {
  if (score === null) return "unmarked";
  return isPublished ? "published" : "scored";
}

/** The exam's roster, each with a `status` and a `score`, which is null for anyone who has none. */
export async function standingsIn(db, exam, now) {
  const roster = await rosterOf(db, exam, now);
  const grades = await readGrades(db, examWork(exam));
  const attempts = await attemptsOf(db, exam.id)
    .select(["id", "studentId", "state", "score", "unmarkedEssays"])
    .execute();
  const attemptOf = new Map(attempts.map((attempt) => [attempt.studentId, attempt]));

  function statusOf({ studentId, exception }, attempt) {
    if (!attempt)
      return phaseAt(windowFor(exam, exception), now) === "missed" ? "absent" : "waiting";
    return isRunning(attempt) ? "running" : scoreStatus(attempt.score, grades.has(studentId));
  }
  return roster.map((student) => {
    const attempt = attemptOf.get(student.studentId);
    return {
      ...student,
      status: statusOf(student, attempt),
      attemptId: attempt?.id ?? null,
      score: attempt?.score ?? null,
      unmarkedEssays: attempt?.unmarkedEssays ?? 0,
    };
  });
}

export const byStudent = (rows) => new Map(rows.map((row) => [row.studentId, row]));

/** The exam rows of these exams' remedials, oldest first, each with `originalId` and `capped`. */
export const remedialsOf = (db, examIds) =>
  db
    .selectFrom("remedials")
    .innerJoin("exams", "exams.id", "examId")
    .selectAll("exams")
    .select(["originalId", "capped"])
    .where(isAmong("originalId", examIds))
    .orderBy("opensAt")
    .orderBy("exams.id")
    .execute();

/** An exam's standings, with what its remedials make of them. */
export async function standingsWithRemedials(db, exam, now) {
  const remedials = await remedialsOf(db, [exam.id]);
  for (const remedial of remedials)
    remedial.standings = byStudent(await standingsIn(db, remedial, now));
  const rows = (await standingsIn(db, exam, now)).map((row) => {
    const retakes = remedials
      .filter(({ standings }) => standings.has(row.studentId))
      .map(({ standings, capped }) => ({ ...standings.get(row.studentId), capped }));
    const retakeScores = retakes.map(({ score }) => score).filter((score) => score !== null);
    const counted = countedScore(row.score, retakes, exam.passMark);
    return {
      ...row,
      counted,
      remedialScore: retakeScores.length ? Math.max(...retakeScores) : null,
      needsRemedial:
        isBelow(counted, exam.passMark) &&
        !retakes.some(({ status }) => UNDECIDED.includes(status)),
    };
  });
  return { rows, remedials };
}

export async function originalIdOf(db, examId) {
  const row = await db
    .selectFrom("remedials")
    .select("originalId")
    .where("examId", "=", examId)
    .executeTakeFirst();
  return row?.originalId ?? null;
}
