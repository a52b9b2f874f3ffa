import { createTable, key, optional, required } from "../database/columns.js";

export async function up(db) {
  await createTable(db, "settings", { id: key, value: required("text") });
  await createTable(
    db,
    "jobs",
    {
      id: key,
      kind: required("text"),
      payload: required("json"),
      runAt: required("bigint"),
      tries: required("integer", 0),
    },
    { indexes: [["kind", "runAt"]] },
  );
  await createTable(db, "throttles", {
    id: key,
    count: required("integer"),
    expiresAt: required("bigint"),
  });
  await createTable(
    db,
    "media",
    {
      id: key,
      purpose: required("text"),
      ownerId: optional("text"),
      contentType: required("text"),
      sha256: required("text"),
      width: required("integer"),
      height: required("integer"),
      createdAt: required("bigint"),
    },
    { indexes: [["ownerId"], ["sha256"], ["purpose", "createdAt"]] },
  );
  await createTable(
    db,
    "auditLog",
    {
      id: key,
      at: required("bigint"),
      actorId: optional("text"),
      action: required("text"),
      examId: optional("text"),
      personId: optional("text"),
      reason: optional("text"),
      details: required("json"),
    },
    {
      indexes: [
        ["at", "id"],
        ["examId", "at"],
        ["personId", "at"],
        ["action", "at"],
      ],
    },
  );
}
