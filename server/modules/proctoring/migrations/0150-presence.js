import {
  createTable,
  key,
  optional,
  partOf,
  required,
} from "../../../platform/database/columns.js";

export async function up(db) {
  // A server vouches for its sockets by renewing one row, so a crash cannot leave anyone "online".
  await createTable(db, "presenceLeases", { id: key, renewedAt: required("bigint") });
  await createTable(
    db,
    "presences",
    {
      attemptId: partOf("attempts"),
      leaseId: partOf("presenceLeases"),
      // Null while the attempt's device is connected to that server.
      leftAt: optional("bigint"),
    },
    { primaryKey: ["attemptId", "leaseId"], indexes: [["leaseId"]] },
  );
}
