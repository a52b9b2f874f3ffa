import { createTable, key, required } from "../../../platform/database/columns.js";

export const up = (db) =>
  createTable(db, "semesters", {
    id: key,
    name: required("text"),
    startsOn: required("text"),
    endsOn: required("text"),
  });
