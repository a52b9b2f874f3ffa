import { afterAll, beforeAll, describe, expect, test } from "vitest";
import { importFromModules } from "../platform/discovery.js";
import { rows as platformRows } from "./accessRows.js";
import { EVERYONE } from "./support/actors.js";
import { openSchool, startServer } from "./support/school.js";

/**
 * Each module's test/accessRows.js exports `rows`: `{ "METHOD /path": { may, prepare } }`. `may` names
 * the actors who get 200; every other one must be refused. `prepare(school, actor)` sets up a call that
 * would work, and returns its `{ params, query, body }`. It runs afresh for each actor who may.
 */
const tables = [
  platformRows,
  ...(await importFromModules("test/accessRows.js")).map(({ rows }) => rows),
];

test("every route has a row", async () => {
  const demo = await startServer({ mode: "demo" });
  const declared = demo.platform.declaredRoutes.map(({ signature }) => signature);
  await demo.close();
  // The one route of the demo alone has a test of its own.
  expect([...tables.flatMap(Object.keys), "POST /auth/demo"].sort()).toEqual(declared.sort());
});

describe.each(tables)("access table %#", (rows) => {
  let school;
  beforeAll(async () => {
    school = await openSchool();
    school.classmate = await school.add("student");
  });
  afterAll(() => school.close());

  test.each(Object.entries(rows))(
    "%s",
    async (signature, { may, prepare = () => ({}), success = 200 }) => {
      const [method, pattern] = signature.split(" ");
      async function call(actor, { params, query, body }) {
        const path = pattern.replace(/:(\w+)/g, (_, name) => params[name]);
        return school[actor].send(method, `${path}?${new URLSearchParams(query)}`, body);
      }

      // One call serves the refused and then the first who may, which shows that it was a good call.
      let prepared = await prepare(school, school[may[0]]);
      for (const actor of EVERYONE.filter((name) => !may.includes(name))) {
        const { status } = await call(actor, prepared);
        expect(actor === "anonymous" ? [401] : [403, 404], `as ${actor}`).toContain(status);
      }
      for (const actor of may) {
        const { status, body } = await call(
          actor,
          prepared ?? (await prepare(school, school[actor])),
        );
        expect(status, `as ${actor}: ${body.message}`).toBe(success);
        prepared = undefined;
      }
    },
  );
});
