import Fastify from "fastify";
import sharp from "sharp";
import { afterAll, beforeAll, expect, test } from "vitest";
import { IMAGE_MAX_BYTES } from "../../rules/media.js";
import { MINUTE } from "../../rules/schoolTime.js";
import { guardRoutes } from "../platform/http/guard.js";
import { DONE, routeDeclarer } from "../platform/http/routes.js";
import { createScheduler, enqueueJob } from "../platform/jobs.js";
import { readSetting, writeSetting } from "../platform/settings.js";
import { formWith, plainImage } from "./support/client.js";
import { openSchool } from "./support/school.js";

let school;
beforeAll(async () => {
  school = await openSchool();
});
afterAll(() => school.close());

test.each([{ reply: DONE }, { allow: ["admin"] }])(
  "a route that declares only %j cannot be mounted",
  (declared) => {
    const api = Fastify();
    guardRoutes(api, {});
    expect(() => routeDeclarer(api)("GET /careless", declared, () => {})).toThrow(/must declare/);
  },
);

test("the OpenAPI page describes every route", async () => {
  const { paths } = await school.anonymous.get("/openapi.json");
  const described = Object.entries(paths).flatMap(([path, methods]) =>
    Object.keys(methods).map(
      (method) => `${method.toUpperCase()} ${path.replace(/\{(\w+)\}/g, ":$1")}`,
    ),
  );
  expect(described.sort()).toEqual(
    school.platform.declaredRoutes.map(({ signature }) => signature).sort(),
  );
  expect(
    paths["/exams"].post.requestBody.content["application/json"].schema.properties.opensAt.format,
  ).toBe("date-time");
});

test("broken JSON, a bad id and an unknown path are refused in the API's own form", async () => {
  const broken = await fetch(`${school.url}/api/auth/login`, {
    method: "POST",
    headers: { "content-type": "application/json" },
    body: "{",
  });
  expect([broken.status, (await broken.json()).code]).toEqual([400, "bad_request"]);
  expect(await school.teacher.send("GET", "/exams/8A")).toMatchObject({
    status: 400,
    body: { field: "id" },
  });
  expect(await school.teacher.send("GET", "/nothing")).toMatchObject({
    status: 404,
    body: { code: "not_found" },
  });
});

test("a stored image is upright, at most 1,600 px, and has lost its location", async () => {
  const photo = await sharp(await plainImage(3200, 1600))
    .withExif({ IFD3: { GPSLatitudeRef: "S", GPSLatitude: "6/1 12/1 0/1" } })
    .withMetadata({ orientation: 6 })
    .toBuffer();
  expect((await sharp(photo).metadata()).exif).toBeDefined();
  const { key } = await school.teacher.upload("question", photo);
  const { width, height, exif } = await sharp(await school.teacher.get(`/media/${key}`)).metadata();
  expect({ width, height, exif }).toEqual({ width: 800, height: 1600, exif: undefined });
});

test.each([
  ["text", "question", Buffer.from("bukan gambar"), 400],
  [
    "SVG",
    "question",
    Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
    400,
  ],
  ["an unknown purpose", "wallpaper", Buffer.from("x"), 400],
  ["an oversized file", "question", Buffer.alloc(IMAGE_MAX_BYTES + 1), 413],
])("an upload of %s is refused", async (_, purpose, bytes, status) => {
  expect((await school.teacher.send("POST", "/media", formWith({ purpose }, bytes))).status).toBe(
    status,
  );
});

test("a job runs on one server, and again only if it failed", async () => {
  const runs = [];
  const schedulers = [createScheduler(school.platform), createScheduler(school.platform)];
  for (const scheduler of schedulers) {
    scheduler.onJob("trial", (payload, { tries }) => {
      runs.push([payload.word, tries]);
      if (tries === 1) throw new Error("first try fails");
    });
  }
  const settleBoth = () => Promise.allSettled(schedulers.map((scheduler) => scheduler.settle()));
  await enqueueJob(school.db, {
    kind: "trial",
    payload: { word: "halo" },
    runAt: school.clock.now(),
  });
  for (let round = 0; round < 3; round += 1) {
    await settleBoth();
    school.clock.advance(MINUTE);
  }
  expect(runs).toEqual([
    ["halo", 1],
    ["halo", 2],
  ]);
});

test("of the writes that share a commit, one that fails is undone alone", async () => {
  const write = (name) =>
    school.platform.sharedCommit(async (trx) => {
      await writeSetting(trx, name, true);
      if (name === "second") throw new Error("refused");
    });
  const names = ["first", "second", "third"];
  const outcomes = await Promise.allSettled(names.map(write));
  expect(outcomes.map(({ status }) => status)).toEqual(["fulfilled", "rejected", "fulfilled"]);
  expect(await Promise.all(names.map((name) => readSetting(school.db, name)))).toEqual([
    true,
    undefined,
    true,
  ]);
});
