import {
  createTable,
  key,
  optional,
  partOf,
  required,
} from "../../../platform/database/columns.js";

export async function up(db) {
  await createTable(
    db,
    "infoItems",
    {
      id: key,
      kind: required("text"),
      title: required("text"),
      // What the admin typed, the safe HTML made from it, and its first words as plain text.
      source: required("text"),
      body: required("text"),
      summary: required("text"),
      startsAt: optional("bigint"),
      endsAt: optional("bigint"),
      publishedAt: required("bigint"),
    },
    {
      indexes: [
        ["publishedAt", "id"],
        ["kind", "publishedAt", "id"],
        ["kind", "startsAt", "id"],
      ],
    },
  );
  await createTable(
    db,
    "infoReads",
    { profileId: partOf("profiles"), itemId: partOf("infoItems") },
    { primaryKey: ["profileId", "itemId"], indexes: [["itemId"]] },
  );
}
