import { once } from "node:events";
import { request } from "node:http";
import sharp from "sharp";
import { afterAll, beforeAll, expect, test } from "vitest";
import { createLimits, REQUESTS_A_MINUTE, UPLOADS_A_MINUTE } from "../platform/http/limits.js";
import { formWith } from "./support/client.js";
import { openSchool } from "./support/school.js";

let school;
beforeAll(async () => {
  school = await openSchool();
});
afterAll(() => school.close());

/** Announces a body and never sends it. */
function announce(path, token, contentType, bytes) {
  const headers = {
    authorization: `Bearer ${token}`,
    "content-type": contentType,
    "content-length": bytes,
  };
  const call = request(`${school.url}/api${path}`, { method: "POST", headers, agent: false });
  call.on("error", () => "hung up by the test").flushHeaders();
  return Object.assign(call, {
    status: once(call, "response").then(
      ([reply]) => reply.statusCode,
      () => "none",
    ),
  });
}

test.each([
  ["/auth/login", 65 * 1024],
  ["/exams", 9 * 1024 * 1024],
])("an oversized body for %s is refused before it is sent", async (path, bytes) => {
  const call = announce(path, school.teacher.token(), "application/json", bytes);
  expect(await call.status).toBe(413);
  call.destroy();
});

test("one person's unfinished uploads are bounded, and hold up nobody else", async () => {
  const calls = [1, 2, 3, 4].map(() =>
    announce("/media", school.teacher.token(), "multipart/form-data; boundary=x", 20 * 1024 * 1024),
  );
  expect(await Promise.race(calls.map(({ status }) => status))).toBe(429);
  expect(await school.otherTeacher.upload("question")).toHaveProperty("key");
  for (const call of calls) call.destroy();
});

test("an image of too many pixels is refused, however small its file", async () => {
  const vast = await sharp({
    create: { width: 8000, height: 8000, channels: 3, background: "white" },
  })
    .png({ compressionLevel: 1 })
    .toBuffer();
  expect(
    (await school.counselor.send("POST", "/media", formWith({ purpose: "question" }, vast))).body
      .code,
  ).toBe("unreadable_image");
});

test.each([
  ["application/json", REQUESTS_A_MINUTE],
  ["multipart/form-data", UPLOADS_A_MINUTE],
])("a person may send %s %d times a minute, whatever others do", (contentType, allowance) => {
  const admit = createLimits();
  const send = (id) =>
    admit({
      caller: { id },
      headers: { "content-type": contentType },
      routeOptions: { bodyLimit: 1 },
    });
  for (let count = 0; count < allowance; count += 1) send("hasty");
  expect(() => send("hasty")).toThrow("too_many_requests");
  expect(() => send("classmate")).not.toThrow();
});
