import { sql } from "kysely";
import { listStateAt, windowFor } from "../../../rules/examAccess.js";
import { groupedBy, isAmong } from "../../platform/database/queries.js";
import { wasEnrolled } from "./rollHistory.js";

// Not a join, or SQLite would start from every exam of the school in that time.
const closesAfter = (instant) =>
  sql`(select e."closesAt" from exams e where e.id = "examId") > ${instant}`;

async function readOwnRows(db, studentIds, since) {
  const theirs = async (table, columns) => {
    const rows = await db
      .selectFrom(table)
      .select(["examId", "studentId", ...columns])
      .where(isAmong("studentId", studentIds))
      .where(closesAfter(since))
      .execute();
    const byStudent = groupedBy(rows, "studentId");
    return {
      examIds: [...groupedBy(rows, "examId").keys()],
      of: (studentId) => new Map(byStudent.get(studentId)?.map((row) => [row.examId, row])),
    };
  };
  return {
    attempts: await theirs("attempts", ["id", "state", "deadline", "violations", "score"]),
    exceptions: await theirs("examExceptions", ["listing", "opensAt", "closesAt", "extraMin"]),
    grades: await theirs("grades", ["score"]),
  };
}

const readExams = (db, caller, ids) =>
  db
    .selectFrom("exams")
    .innerJoin("subjects", "subjects.id", "subjectId")
    .leftJoin("examStaff", (join) =>
      join.onRef("examId", "=", "exams.id").on("profileId", "=", caller.id),
    )
    .select(["exams.id", "title", "type", "status", "opensAt", "closesAt", "durationMin", "duty"])
    .select("name as subjectName")
    .where(isAmong("exams.id", [...new Set(ids)]))
    .where("status", "!=", "draft")
    .orderBy("opensAt", "desc")
    .execute();

function recordOf(exam, { attempt, exception, grade }, now) {
  const window = windowFor(exam, exception);
  const listState = listStateAt({ window, attempt, hasGrade: Boolean(grade) }, now);
  return {
    exam,
    window,
    attemptId: attempt?.id,
    state: attempt && listState === "open" ? attempt.state : listState,
    violations: attempt?.violations ?? 0,
    // Until it is published, a score is its authors' alone.
    score: grade?.score ?? (exam.duty === "author" ? (attempt?.score ?? null) : null),
  };
}

/** Maps each student of some `enrolments` rows to the exams that were theirs to sit, latest first. */
export async function readExamHistory(db, { caller, now }, enrolments, since) {
  const enrolmentsOf = groupedBy(enrolments, "studentId");
  const { attempts, exceptions, grades } = await readOwnRows(db, [...enrolmentsOf.keys()], since);
  const settings = await db
    .selectFrom("examClasses")
    .select(["examId", "classId"])
    .where(isAmong("classId", [...groupedBy(enrolments, "classId").keys()]))
    .where(closesAfter(since))
    .execute();
  const classesOf = groupedBy(settings, "examId");
  const exams = await readExams(db, caller, [
    ...classesOf.keys(),
    ...attempts.examIds,
    ...exceptions.examIds,
  ]);

  const wasInClass = (exam, studentId) =>
    enrolmentsOf
      .get(studentId)
      .some(
        (enrolment) =>
          wasEnrolled(enrolment, Math.min(now, exam.closesAt)) &&
          classesOf.get(exam.id)?.some(({ classId }) => classId === enrolment.classId),
      );
  function recordsOf(studentId) {
    const ownRows = [attempts, exceptions, grades].map((rows) => rows.of(studentId));
    return exams.flatMap((exam) => {
      const [attempt, exception, grade] = ownRows.map((rows) => rows.get(exam.id));
      const isListed = exception?.listing
        ? exception.listing === "added"
        : wasInClass(exam, studentId);
      return attempt || isListed ? [recordOf(exam, { attempt, exception, grade }, now)] : [];
    });
  }
  return new Map([...enrolmentsOf.keys()].map((studentId) => [studentId, recordsOf(studentId)]));
}
