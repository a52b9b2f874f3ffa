import {
  createTable,
  key,
  link,
  optional,
  partOf,
  required,
} from "../../../platform/database/columns.js";

export async function up(db) {
  // Paper or practical work, whose scores the teacher enters.
  await createTable(
    db,
    "assessments",
    {
      id: key,
      title: required("text"),
      kind: required("text"),
      subjectId: link("subjects"),
      classId: link("classes"),
      date: required("text"),
      passMark: optional("double precision"),
      createdBy: link("profiles"),
    },
    { indexes: [["createdBy", "classId"]] },
  );
  await createTable(
    db,
    "assessmentScores",
    {
      assessmentId: partOf("assessments"),
      studentId: link("profiles"),
      score: required("double precision"),
    },
    { primaryKey: ["assessmentId", "studentId"], indexes: [["studentId"]] },
  );
  // A row exists only while the grade is published. It is for an exam or for an assessment.
  await createTable(
    db,
    "grades",
    {
      id: key,
      studentId: link("profiles"),
      subjectId: link("subjects"),
      examId: link("exams", { nullable: true }),
      assessmentId: link("assessments", { nullable: true }),
      score: required("double precision"),
      publishedAt: required("bigint"),
    },
    {
      unique: [
        ["examId", "studentId"],
        ["assessmentId", "studentId"],
      ],
      indexes: [["studentId", "publishedAt"]],
    },
  );
  await createTable(
    db,
    "remedials",
    // A capped remedial counts for no more than the original's pass mark.
    { examId: partOf("exams"), originalId: partOf("exams"), capped: required("boolean") },
    { primaryKey: ["examId"], indexes: [["originalId"]] },
  );
  // A row exists while students may review their answers.
  await createTable(db, "releasedReviews", { examId: partOf("exams") }, { primaryKey: ["examId"] });
}
