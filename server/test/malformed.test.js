import fc from "fast-check";
import { afterAll, beforeAll, describe, expect, test } from "vitest";
import { callRoute, openCastSchool, tables } from "./support/accessTables.js";

const CALLS_A_ROUTE = Number(process.env.MALFORMED_CALLS ?? 25);
const cursorOf = (position) => Buffer.from(JSON.stringify(position)).toString("base64url");

const junk = fc.oneof(
  fc.constantFrom(
    ...[null, true, 0, -1, 0.5, 2 ** 31, 2 ** 53 - 1, 1e308, [], {}, [null], [[]], { toString: 1 }],
    ...["", " ", "\0", "\ud800", "%", "'; --", "constructor", "__proto__", "x".repeat(3000)],
    ...[
      "0000-01-01",
      "9999-12-31",
      "2031-02-30",
      "9999-12",
      "24:00",
      "0000-01-01T00:00:00+14:00",
      "9999-12-31T23:59:59-12:00",
    ],
    ...["00000000-0000-4000-8000-000000000000", "/api/media/00000000-0000-4000-8000-000000000000"],
    ...[["a", "b"], [0.5, 1], [1e300, "a"], ["a"], [1, 2, 3]].map(cursorOf),
  ),
  fc.jsonValue({ maxDepth: 2 }),
);

/** The path of every value within a schema or a sample, so that fields left out of the sample are tried too. */
function pathsIn(sample, schema, path) {
  const isNested = typeof sample === "object" && sample !== null && !(sample instanceof FormData);
  const keys = new Set([
    ...(isNested ? Object.keys(sample) : []),
    ...Object.keys(schema?.properties ?? {}),
  ]);
  return [
    path,
    ...[...keys].flatMap((key) =>
      pathsIn(sample?.[key], schema?.properties?.[key] ?? schema?.items, [...path, key]),
    ),
  ];
}

function withValue(sample, [key, ...rest], value) {
  if (key === undefined) return value;
  return Object.assign(Array.isArray(sample) ? [...sample] : { ...sample }, {
    [key]: withValue(sample?.[key], rest, value),
  });
}

function spoilablePaths(signature, prepared, description) {
  const [method, pattern] = signature.split(" ");
  const { parameters = [], requestBody } =
    description.paths[pattern.replace(/:(\w+)/g, "{$1}")][method.toLowerCase()];
  return [
    ...parameters.map((parameter) => [
      parameter.in === "path" ? "params" : "query",
      parameter.name,
    ]),
    ...(method === "GET"
      ? []
      : pathsIn(prepared.body, requestBody?.content["application/json"].schema, ["body"])),
  ];
}

const asText = (value) => (typeof value === "string" ? value : JSON.stringify(value));

describe.each(tables)("malformed input, table %#", (rows) => {
  let school;
  let description;
  beforeAll(async () => {
    school = await openCastSchool();
    description = await school.anonymous.get("/openapi.json");
  });
  afterAll(() => school.close());

  test.each(Object.entries(rows))(
    "%s never gives a 500",
    async (signature, { may, prepare = () => ({}) }) => {
      const actor = school[may[0]];
      const prepared = await prepare(school, actor);
      const paths = spoilablePaths(signature, prepared, description);
      const spoilings = paths.length
        ? fc.sample(fc.tuple(fc.constantFrom(...paths), junk), CALLS_A_ROUTE)
        : [];
      for (const [path, value] of [...spoilings, [["query", "unasked"], "1"]]) {
        const { status } = await callRoute(
          actor,
          signature,
          withValue(prepared, path, path[0] === "body" ? value : asText(value)),
        );
        expect(
          status,
          `with ${path.join(".")} = ${JSON.stringify(value).slice(0, 80)}`,
        ).toBeLessThan(500);
      }
    },
  );
});

test("malformed socket events are refused, and the socket lives on", async () => {
  const school = await openCastSchool();
  const socket = await school.listen(school.teacher);
  const room = fc
    .oneof(
      junk,
      junk.map((value) => `exam:${asText(value)}`),
    )
    .filter((value) => asText(value).length < 1000);
  for (const value of fc.sample(room, 100)) {
    socket.emit("unwatch", value);
    socket.emit("callers.changed", value, value);
    socket.emit("watch", value, value);
    expect(await socket.emitWithAck("watch", value)).toBe(false);
  }
  await expect(school.listen({ token: () => ({ not: "text" }) })).rejects.toThrow(
    "sign_in_required",
  );
  await school.close();
});
