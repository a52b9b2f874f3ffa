import { sql } from "kysely";

const ofWork = (examColumn, assessmentColumn = examColumn) =>
  sql`coalesce(${sql.ref(`exams.${examColumn}`)}, ${sql.ref(`assessments.${assessmentColumn}`)})`;

/** Grades with the facts of their exam or assessment. The subject is the work's, which may have been corrected. */
export const selectGrades = (db) =>
  db
    .selectFrom("grades")
    .leftJoin("exams", "exams.id", "grades.examId")
    .leftJoin("assessments", "assessments.id", "assessmentId")
    .leftJoin("attempts", (join) =>
      join
        .onRef("attempts.examId", "=", "grades.examId")
        .onRef("attempts.studentId", "=", "grades.studentId"),
    )
    .leftJoin("remedials", "remedials.examId", "grades.examId")
    .leftJoin("releasedReviews", "releasedReviews.examId", "grades.examId")
    .innerJoin("subjects", (join) => join.on("subjects.id", "=", ofWork("subjectId")))
    .select([
      "grades.id",
      "grades.studentId",
      "grades.examId",
      "grades.score",
      "assessmentId",
      "publishedAt",
      "date",
      "startedAt",
      "originalId",
      "releasedReviews.examId as releasedId",
      "subjects.id as subjectId",
      "subjects.name as subjectName",
      ofWork("title").as("title"),
      ofWork("type", "kind").as("type"),
      ofWork("passMark").as("passMark"),
    ]);
