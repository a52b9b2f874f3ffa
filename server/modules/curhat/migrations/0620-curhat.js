import {
  createTable,
  key,
  link,
  optional,
  partOf,
  required,
} from "../../../platform/database/columns.js";

// Nothing here blocks the deletion of a profile, since the refusal would show that a thread exists.
export async function up(db) {
  await createTable(
    db,
    "curhatThreads",
    {
      id: key,
      studentId: partOf("profiles"),
      topic: required("text"),
      status: required("text"),
      lastMessageAt: required("bigint"),
      // 0 or 1, because the inbox is sorted and paged by it.
      unreadForCounselor: required("integer"),
      unreadForStudent: required("integer"),
      // The student's latest passcode reset (or 0) when they were last known to hold their account.
      trustedResetAt: required("bigint"),
    },
    {
      indexes: [
        ["studentId", "lastMessageAt", "id"],
        ["status", "unreadForCounselor", "lastMessageAt", "id"],
      ],
    },
  );
  await createTable(
    db,
    "curhatMessages",
    {
      id: key,
      threadId: partOf("curhatThreads"),
      senderId: link("profiles", { nullable: true, onDelete: "set null" }),
      text: required("text"),
      createdAt: required("bigint"),
    },
    { indexes: [["threadId", "createdAt", "id"], ["senderId"]] },
  );
  // Apart from the school's audit log, which every admin reads.
  await createTable(
    db,
    "curhatLog",
    {
      id: key,
      at: required("bigint"),
      action: required("text"),
      actorId: required("text"),
      personId: required("text"),
      reason: optional("text"),
    },
    {
      indexes: [
        ["at", "id"],
        ["personId", "at"],
      ],
    },
  );
}
