import { afterAll, beforeAll, describe, expect, test } from "vitest";
import { callRoute, openCastSchool, tables } from "./support/accessTables.js";
import { EVERYONE } from "./support/actors.js";
import { startServer } from "./support/school.js";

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
    school = await openCastSchool();
  });
  afterAll(() => school.close());

  test.each(Object.entries(rows))(
    "%s",
    async (signature, { may, prepare = () => ({}), success = 200 }) => {
      const call = (actor, prepared) => callRoute(school[actor], signature, prepared);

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
