import { once } from "node:events";
import { request } from "node:http";
import { connect, createServer } from "node:net";
import { sql } from "kysely";
import { expect, onTestFinished, test } from "vitest";
import { emptyStore } from "./support/database.js";
import { ESSAY, publishExam, startExam } from "./support/exams.js";
import { openSchool } from "./support/school.js";

const LONG_ESSAY = "Fotosintesis terjadi di daun. ".repeat(300);

/** A relay in front of the test's own PostgreSQL, which can be cut like a cable. */
async function cableTo(databaseUrl) {
  const target = new URL(databaseUrl);
  const links = new Set();
  let isCut = false;
  const relay = createServer((near) => {
    if (isCut) return near.destroy();
    const far = connect(Number(target.port), target.hostname);
    for (const end of [near, far]) links.add(end.on("error", () => end.destroy()));
    return near.pipe(far).pipe(near);
  });
  await once(relay.listen(0, "127.0.0.1").unref(), "listening");
  return {
    url: Object.assign(new URL(target), { port: relay.address().port }).href,
    breakStorage() {
      isCut = true;
      for (const link of links) link.destroy();
    },
    mendStorage: () => (isCut = false),
  };
}

/** On SQLite the file may grow no further, which is how a full disk shows. On PostgreSQL the link is lost. */
async function openFragileSchool() {
  const store = await emptyStore();
  const cable = store.env.DATABASE_URL && (await cableTo(store.env.DATABASE_URL));
  const school = await openSchool({
    store,
    logger: false,
    env: cable && { DATABASE_URL: cable.url },
  });
  onTestFinished(() => school.close().then(store.remove));
  const limitPages = (count) => sql.raw(`pragma max_page_count = ${count}`).execute(school.db);
  return {
    school,
    breakStorage: () => limitPages(1),
    mendStorage: () => limitPages(2 ** 30),
    ...cable,
  };
}

test("failing storage gives a 503 and no false acknowledgement, and the server recovers by itself", async () => {
  const { school, breakStorage, mendStorage } = await openFragileSchool();
  const attempt = await startExam(
    school.student,
    await publishExam(school, { questions: [ESSAY] }),
  );
  const answers = [{ questionId: attempt.questions[0].id, text: LONG_ESSAY, seq: 1 }];
  const save = () => school.student.send("PUT", `/attempts/${attempt.id}/answers`, { answers });
  const stored = async () => (await school.student.get(`/attempts/${attempt.id}`)).answers;

  await breakStorage();
  expect(await Promise.all([save(), save()])).toMatchObject(
    Array(2).fill({ status: 503, body: { code: "unavailable" } }),
  );
  expect(
    (await school.student.send("POST", `/attempts/${attempt.id}/submit`, { answers })).status,
  ).toBe(503);

  await mendStorage();
  expect(await stored()).toEqual([]);
  expect((await save()).status).toBe(200);
  expect(await stored()).toMatchObject(answers);
});

test("a shutdown finishes the request that is in flight", async () => {
  const { school } = await openFragileSchool();
  const attempt = await startExam(
    school.student,
    await publishExam(school, { questions: [ESSAY] }),
  );
  const body = JSON.stringify({
    answers: [{ questionId: attempt.questions[0].id, text: LONG_ESSAY, seq: 1 }],
  });
  await school.listen(school.teacher);
  const headers = {
    authorization: `Bearer ${school.student.token()}`,
    "content-type": "application/json",
    "content-length": body.length,
  };
  const slowSave = request(`${school.url}/api/attempts/${attempt.id}/answers`, {
    method: "PUT",
    headers,
  });
  slowSave.write(body.slice(0, 100));
  await once(school.app.server, "request");

  const stopped = school.stop();
  await expect.poll(() => school.app.server.listening).toBe(false);
  slowSave.end(body.slice(100));
  const [reply] = await once(slowSave, "response");
  expect(reply.resume().statusCode).toBe(200);
  await stopped;

  await school.start();
  expect((await school.student.get(`/attempts/${attempt.id}`)).answers).toHaveLength(1);
});
