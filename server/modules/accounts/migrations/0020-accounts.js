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
    "accounts",
    {
      id: key,
      email: optional("text"),
      // Empty until the person is given a passcode.
      passcodeHash: required("text"),
      // True while the passcode is one that the school handed out.
      passcodeIssued: required("boolean"),
      // When an admin last replaced the passcode.
      passcodeResetAt: optional("bigint"),
    },
    { unique: [["email"]] },
  );
  await createTable(
    db,
    "profiles",
    {
      id: key,
      authId: link("accounts", { nullable: true }),
      name: required("text"),
      role: required("text"),
      studentNumber: optional("text"),
      employeeNumber: optional("text"),
      classId: link("classes", { nullable: true }),
      avatarUrl: optional("text"),
      active: required("boolean", true),
      canAudit: required("boolean", false),
      createdAt: required("bigint"),
      erasedAt: optional("bigint"),
    },
    {
      unique: [["authId"], ["studentNumber"], ["employeeNumber"]],
      indexes: [["classId"], ["role", "name", "id"], ["name", "id"]],
    },
  );
  await createTable(
    db,
    "enrolments",
    {
      classId: link("classes"),
      studentId: partOf("profiles"),
      joinedAt: required("bigint"),
      leftAt: optional("bigint"),
    },
    { indexes: [["classId"], ["studentId"]] },
  );
  await createTable(
    db,
    "sessions",
    {
      id: key,
      profileId: partOf("profiles"),
      deviceId: required("text"),
      generation: required("integer"),
      expiresAt: required("bigint"),
    },
    { indexes: [["profileId"]] },
  );
  await createTable(
    db,
    "knownDevices",
    { accountId: partOf("accounts"), deviceId: required("text") },
    { primaryKey: ["accountId", "deviceId"] },
  );
}
