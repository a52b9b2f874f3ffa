import { importFromModules } from "../../platform/discovery.js";
import { rows as platformRows } from "../accessRows.js";
import { openSchool } from "./school.js";

/**
 * Each module's test/accessRows.js exports `rows`: `{ "METHOD /path": { may, prepare } }`. `may` names
 * the actors who get 200; every other one must be refused. `prepare(school, actor)` sets up a call that
 * would work, and returns its `{ params, query, body }`. It runs afresh for each actor who may.
 */
export const tables = [
  platformRows,
  ...(await importFromModules("test/accessRows.js")).map(({ rows }) => rows),
];

/** A school with every actor in it. */
export async function openCastSchool(options) {
  const school = await openSchool(options);
  school.classmate = await school.add("student");
  return school;
}

export function callRoute(client, signature, { params, query, body }) {
  const [method, pattern] = signature.split(" ");
  const path = pattern.replace(/:(\w+)/g, (_, name) =>
    encodeURIComponent(String(params[name]).toWellFormed()),
  );
  return client.send(method, `${path}?${new URLSearchParams(query)}`, body);
}
