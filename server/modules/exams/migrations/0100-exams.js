import {
  createTable,
  key,
  link,
  optional,
  partOf,
  required,
} from "../../../platform/database/columns.js";

export async function up(db) {
  await createTable(
    db,
    "exams",
    {
      id: key,
      title: required("text"),
      subjectId: link("subjects"),
      type: required("text"),
      opensAt: required("bigint"),
      closesAt: required("bigint"),
      durationMin: required("integer"),
      accessToken: required("text"),
      shuffleQuestions: required("boolean"),
      shuffleOptions: required("boolean"),
      showResult: required("boolean"),
      maxViolations: required("integer"),
      passMark: optional("double precision"),
      status: required("text"),
      questionCount: required("integer"),
      // Rises with every change to the exam or its questions.
      revision: required("integer"),
      createdBy: link("profiles"),
      createdAt: required("bigint"),
    },
    { indexes: [["createdBy", "opensAt"], ["opensAt", "id"], ["closesAt"]] },
  );
  await createTable(
    db,
    "examClasses",
    { examId: partOf("exams"), classId: link("classes") },
    { primaryKey: ["examId", "classId"], indexes: [["classId"]] },
  );
  await createTable(
    db,
    "examStaff",
    // duty is "author" (the creator or a co-author) or "proctor".
    { examId: partOf("exams"), profileId: partOf("profiles"), duty: required("text") },
    { primaryKey: ["examId", "profileId"], indexes: [["profileId"]] },
  );
  await createTable(
    db,
    "examExceptions",
    {
      examId: partOf("exams"),
      studentId: partOf("profiles"),
      // "added" or "left_out" by name; null leaves it to the student's class.
      listing: optional("text"),
      // A make-up window of the student's own.
      opensAt: optional("bigint"),
      closesAt: optional("bigint"),
      extraMin: required("integer", 0),
    },
    { primaryKey: ["examId", "studentId"], indexes: [["studentId"]] },
  );
  await createTable(
    db,
    "questions",
    {
      id: key,
      examId: partOf("exams"),
      order: required("integer"),
      kind: required("text"),
      text: required("text"),
      imageUrl: optional("text"),
      passage: optional("text"),
      options: required("json"),
      optionImageUrls: required("json"),
      pinnedOptions: required("json"),
      correctIndex: optional("integer"),
      modelAnswer: optional("text"),
      points: required("integer"),
      voided: required("boolean", false),
    },
    { indexes: [["examId", "order"]] },
  );
  await createTable(
    db,
    "examImages",
    { examId: partOf("exams"), mediaId: partOf("media") },
    { primaryKey: ["mediaId", "examId"], indexes: [["examId"]] },
  );
}
