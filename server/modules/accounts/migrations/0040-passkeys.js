import {
  createTable,
  key,
  optional,
  partOf,
  required,
} from "../../../platform/database/columns.js";

export const up = (db) =>
  createTable(
    db,
    "passkeys",
    {
      id: key,
      accountId: partOf("accounts"),
      name: required("text"),
      // Both are base64url.
      credentialId: required("text"),
      publicKey: required("text"),
      counter: required("bigint"),
      createdAt: required("bigint"),
      lastUsedAt: optional("bigint"),
    },
    { unique: [["credentialId"]], indexes: [["accountId"]] },
  );
