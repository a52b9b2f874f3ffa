import {
  createTable,
  key,
  link,
  optional,
  partOf,
  required,
} from "../../../platform/database/columns.js";

// choiceIndex counts in the teacher's order, not in the order that the student saw.
const ANSWER = {
  attemptId: partOf("attempts"),
  questionId: required("text"),
  choiceIndex: optional("integer"),
  text: optional("text"),
  unsure: required("boolean", false),
  seq: required("bigint"),
  updatedAt: required("bigint"),
};

export async function up(db) {
  await createTable(
    db,
    "attempts",
    {
      id: key,
      examId: link("exams"),
      studentId: link("profiles"),
      classId: link("classes", { nullable: true }),
      // Null lets the next device that opens the attempt take it.
      deviceId: optional("text"),
      // The device that a teacher moved the attempt away from. It cannot take it back.
      releasedDeviceId: optional("text"),
      startedAt: required("bigint"),
      deadline: required("bigint"),
      submittedAt: optional("bigint"),
      // "student", "deadline" or "teacher".
      endedBy: optional("text"),
      state: required("text"),
      lockedAt: optional("bigint"),
      // The last unlock. What a device reports later, from before it, cannot lock again.
      unlockedAt: optional("bigint"),
      violations: required("integer", 0),
      // The violations that count towards the next lock.
      strikes: required("integer", 0),
      score: optional("double precision"),
      unmarkedEssays: required("integer", 0),
      questionOrder: required("json"),
      optionOrders: required("json"),
    },
    { unique: [["examId", "studentId"]], indexes: [["studentId"], ["state", "deadline"]] },
  );
  await createTable(
    db,
    "answers",
    // Only essays store their points. A choice is scored from the key, which may be corrected.
    { ...ANSWER, awardedPoints: optional("double precision"), comment: optional("text") },
    { primaryKey: ["attemptId", "questionId"], clustered: true },
  );
  await createTable(
    db,
    "lateAnswers",
    // Why it could not count: "locked", "finished" or "other_device".
    { ...ANSWER, deviceId: required("text"), reason: required("text") },
    { primaryKey: ["attemptId", "questionId", "deviceId"] },
  );
  await createTable(
    db,
    "violations",
    {
      id: required("text"),
      attemptId: partOf("attempts"),
      kind: required("text"),
      cause: optional("text"),
      durationMs: optional("bigint"),
      at: required("bigint"),
      // "strike" counts towards the lock, "recorded" only in the total, "logged" in neither.
      weight: required("text"),
      forgivenAt: optional("bigint"),
    },
    { primaryKey: ["attemptId", "id"] },
  );
}
