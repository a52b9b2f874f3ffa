import { createTable, key, link, required } from "../../../platform/database/columns.js";

export async function up(db) {
  // A row exists only while the grade is published.
  await createTable(
    db,
    "grades",
    {
      id: key,
      studentId: link("profiles"),
      subjectId: link("subjects"),
      examId: link("exams"),
      score: required("double precision"),
      publishedAt: required("bigint"),
    },
    { unique: [["examId", "studentId"]], indexes: [["studentId", "publishedAt"]] },
  );
}
