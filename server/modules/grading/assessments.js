import { randomUUID } from "node:crypto";
import { sql } from "kysely";
import { instantOf } from "../../../rules/schoolTime.js";
import { insertAll, isAmong } from "../../platform/database/queries.js";
import { common } from "../../platform/refusals.js";
import { assessmentWork, logGrading, readGrades, setGrades } from "./grades.js";
import { classAndSubject } from "./names.js";
import { byStudent, scoreStatus } from "./standings.js";

export async function createAssessment(trx, request, input) {
  await classAndSubject(trx, input);
  const assessment = { ...input, id: randomUUID(), createdBy: request.caller.id };
  await trx.insertInto("assessments").values(assessment).execute();
  await logGrading(trx, request, assessment, [{ action: "assessment.created" }]);
  return assessment;
}

export const assessmentScoresOf = (db, assessmentId) =>
  db
    .selectFrom("assessmentScores")
    .select(["studentId", "score"])
    .where("assessmentId", "=", assessmentId)
    .execute();

/** Everyone who has been in a class since an instant, and `alsoIds`, by name. */
export async function classListOf(db, classId, since, alsoIds) {
  const enrolled = await db
    .selectFrom("enrolments")
    .select("studentId")
    .where("classId", "=", classId)
    .where((eb) => eb.or([eb("leftAt", "is", null), eb("leftAt", ">", since)]))
    .execute();
  const ids = new Set([...enrolled.map(({ studentId }) => studentId), ...alsoIds]);
  const students = await db
    .selectFrom("profiles")
    .select(["id as studentId", "name", "studentNumber"])
    .where(isAmong("id", [...ids]))
    .execute();
  const { compare } = new Intl.Collator("id");
  return students.sort((a, b) => compare(a.name, b.name) || compare(a.studentId, b.studentId));
}

/** Those who joined the class later are listed too, since marks are often entered for work done before the app knew them. */
export async function assessmentStandings(db, assessment, timeZone) {
  const scores = byStudent(await assessmentScoresOf(db, assessment.id));
  const grades = await readGrades(db, assessmentWork(assessment));
  const since = instantOf(assessment.date, "00:00", timeZone);
  return (await classListOf(db, assessment.classId, since, scores.keys())).map((student) => {
    const score = scores.get(student.studentId)?.score ?? null;
    return { ...student, score, status: scoreStatus(score, grades.has(student.studentId)) };
  });
}

/** Stores and logs `scoresInput`'s scores for a locked assessment. A published grade follows its score. */
export async function enterScores(trx, request, assessment, scores, timeZone) {
  const standings = byStudent(await assessmentStandings(trx, assessment, timeZone));
  const entered = Object.entries(scores).map(([studentId, to]) => {
    if (!standings.has(studentId)) throw common.unknownReference({ field: `scores.${studentId}` });
    return { ...standings.get(studentId), to };
  });
  const changed = entered.filter(({ score, to }) => score !== to);
  const removed = changed.filter(({ to }) => to === null).map(({ studentId }) => studentId);
  await trx
    .deleteFrom("assessmentScores")
    .where("assessmentId", "=", assessment.id)
    .where(isAmong("studentId", removed))
    .execute();
  await insertAll(
    trx,
    "assessmentScores",
    changed
      .filter(({ to }) => to !== null)
      .map(({ studentId, to }) => ({ assessmentId: assessment.id, studentId, score: to })),
    (insert) =>
      insert.onConflict((conflict) =>
        conflict
          .columns(["assessmentId", "studentId"])
          .doUpdateSet({ score: sql.ref("excluded.score") }),
      ),
  );
  await logGrading(
    trx,
    request,
    assessment,
    changed.map(({ studentId, score, to }) => ({
      action: "grade.entered",
      personId: studentId,
      details: { from: score, to },
    })),
  );
  const shown = changed
    .filter(({ status }) => status === "published")
    .map(({ studentId, to }) => [studentId, to]);
  return setGrades(trx, request, assessmentWork(assessment), shown);
}
