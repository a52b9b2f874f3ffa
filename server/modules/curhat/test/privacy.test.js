import { randomUUID } from "node:crypto";
import { afterAll, beforeAll, expect, test } from "vitest";
import { MINUTE } from "../../../../rules/schoolTime.js";
import { importFromModules } from "../../../platform/discovery.js";
import { openSchool } from "../../../test/support/school.js";
import { grantAudit, withOwnPasscodes } from "./support.js";

const MARKER = "rahasia-7f3a91";
const REASON = "Laporan wali kelas tentang keselamatan";
const logLines = [];
const sockets = {};
let school, thread, outsiders, auditor;

beforeAll(async () => {
  school = await openSchool({
    logger: { level: "trace", stream: { write: (line) => logLines.push(line) } },
  });
  const { student, counselor, teacher, staff, admin } = school;
  outsiders = { teacher, staff, admin, classmate: await school.add("student") };
  auditor = await school.add("admin", { name: "Sri Handayani" });
  await grantAudit(school, auditor);
  await withOwnPasscodes(school, student, counselor, auditor, ...Object.values(outsiders));
  for (const [name, person] of Object.entries({ ...outsiders, student, counselor }))
    sockets[name] = await school.listen(person);

  thread = await student.post("/curhat/threads", { topic: MARKER, text: MARKER });
  await counselor.post(`/curhat/threads/${thread.id}/messages`, { text: MARKER });
  await student.send("POST", `/curhat/threads/${thread.id}/messages`, { text: MARKER.repeat(500) });
  await counselor.post(`/curhat/threads/${thread.id}/close`);
  school.clock.advance(MINUTE);
  await auditor.post("/curhat/audits", { studentId: student.id, reason: REASON });
});
afterAll(() => school.close());

test("no read of the whole API shows a thread to a teacher, staff, a classmate or an ordinary admin", async () => {
  const reads = school.platform.declaredRoutes
    .map(({ signature }) => signature.split(" "))
    .filter(([method, path]) => method === "GET" && path !== "/openapi.json")
    .flatMap(([, path]) => [thread.id, thread.studentId].map((id) => path.replace(/:\w+/g, id)))
    .flatMap((path) => [
      path,
      `${path}?search=${MARKER.slice(0, 7)}&studentId=${thread.studentId}`,
    ]);
  expect(reads).toContain(`/curhat/threads/${thread.id}/messages`);
  for (const person of Object.values(outsiders)) {
    const replies = await Promise.all([...new Set(reads)].map((path) => person.send("GET", path)));
    const seen = replies
      .map(({ body }) => (Buffer.isBuffer(body) ? body : JSON.stringify(body)))
      .join();
    for (const secret of [MARKER, thread.id, REASON]) expect(seen).not.toContain(secret);
  }
});

test("to them, and to an auditor who gives no reason, it is just like a thread that does not exist", async () => {
  for (const person of [...Object.values(outsiders), auditor]) {
    const [real, madeUp] = await Promise.all(
      [thread.id, randomUUID()].map((id) => person.send("GET", `/curhat/threads/${id}/messages`)),
    );
    expect([real.status, real.body]).toEqual([404, madeUp.body]);
  }
});

test("only its parties hear of it on the socket, and nobody hears its text", async () => {
  // Events keep their order, so once this one is in, so is everything before it.
  school.platform.realtime.emit("everyone", "last");
  for (const { events } of Object.values(sockets))
    await expect.poll(() => events.at(-1)[0]).toBe("last");
  for (const name of Object.keys(outsiders)) expect(sockets[name].events).toHaveLength(1);
  for (const name of ["student", "counselor"]) {
    expect(JSON.stringify(sockets[name].events)).toContain(thread.id);
    expect(JSON.stringify(sockets[name].events)).not.toContain(MARKER);
  }
});

test("it is in no server log, audit log or personal-data export", async () => {
  expect(logLines.length).toBeGreaterThan(0);
  expect(logLines.join()).not.toContain(MARKER);
  const exporters = await importFromModules("personalData.js");
  const exported = await Promise.all(
    [school.student, school.counselor, auditor].flatMap(({ id }) =>
      exporters.map(({ exportFor }) => exportFor(school.db, id)),
    ),
  );
  const auditLog = await school.db.selectFrom("auditLog").selectAll().execute();
  expect(JSON.stringify([exported, auditLog])).not.toMatch(
    new RegExp(`curhat|${MARKER}|${thread.id}`, "i"),
  );
});

test("an audited read needs the flag and a reason, and the counselors see it", async () => {
  const body = { studentId: school.student.id, reason: REASON };
  expect((await school.admin.send("POST", "/curhat/audits", body)).status).toBe(403);
  expect((await auditor.send("POST", "/curhat/audits", { ...body, reason: " " })).body.field).toBe(
    "reason",
  );
  expect((await school.counselor.get("/curhat/log")).items).toMatchObject([
    {
      action: "curhat.audited",
      actorName: auditor.name,
      personName: school.student.name,
      reason: REASON,
    },
    { action: "profile.created", actorName: school.admin.name, personName: school.counselor.name },
  ]);
  const [read] = (await auditor.post("/curhat/audits", body)).items;
  expect(read.messages.map(({ text }) => text)).toEqual([MARKER, MARKER]);
});
