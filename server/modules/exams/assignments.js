import { sql } from "kysely";
import { listStateAt, phaseAt, statusAt, windowFor } from "../../../rules/examAccess.js";
import { prepared } from "../../platform/database/prepared.js";
import { found } from "../../platform/refusals.js";

/** Published exams, joined to one student's own exception, attempt and grade, if they are theirs to sit. */
export function selectAssigned(db, student) {
  const own = (table) => (join) =>
    join.onRef(`${table}.examId`, "=", "exams.id").on(`${table}.studentId`, "=", student.id);
  return db
    .selectFrom("exams")
    .innerJoin("subjects", "subjects.id", "exams.subjectId")
    .leftJoin("examExceptions", own("examExceptions"))
    .leftJoin("attempts", own("attempts"))
    .leftJoin("grades", own("grades"))
    .selectAll("exams")
    .select([
      "subjects.name as subjectName",
      "examExceptions.opensAt as makeUpOpensAt",
      "examExceptions.closesAt as makeUpClosesAt",
      "extraMin",
      "attempts.id as attemptId",
      "attempts.state as attemptState",
      "deadline",
      "grades.score as gradeScore",
    ])
    .where("status", "!=", "draft")
    .where(
      sql`(attempts.id is not null or listing = 'added' or (listing is null and exists (
        select 1 from "examClasses" c where c."examId" = exams.id and c."classId" = ${student.classId})))`,
    );
}

/** Narrows a list to the few exams that could be this student's, so that it starts from indexes. */
export const candidatesFor = (student) =>
  sql`exams.id in (
    select "examId" from "examClasses" where "classId" = ${student.classId}
    union select "examId" from "examExceptions" where "studentId" = ${student.id}
    union select "examId" from attempts where "studentId" = ${student.id})`;

export const windowOf = (row) =>
  windowFor(row, {
    opensAt: row.makeUpOpensAt,
    closesAt: row.makeUpClosesAt,
    extraMin: row.extraMin,
  });

const readAssigned = prepared((db, student, examId) =>
  selectAssigned(db, student).where("exams.id", "=", examId),
);

export const assignedExam = async (db, { id, classId }, examId) =>
  found((await readAssigned(db, { id, classId }, examId))[0]);

/** The `studentExam` reply. */
export function describeForStudent(row, now) {
  const window = windowOf(row);
  const attempt = row.attemptId && { state: row.attemptState, deadline: row.deadline };
  return {
    ...row,
    ...window,
    status: phaseAt(window, now) === "missed" ? statusAt(row, now) : "published",
    state: listStateAt({ window, attempt, hasGrade: row.gradeScore !== null }, now),
  };
}
