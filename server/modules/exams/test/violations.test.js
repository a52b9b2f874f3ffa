import { randomUUID } from "node:crypto";
import { afterAll, beforeAll, expect, test, vi } from "vitest";
import { HOUR, MINUTE } from "../../../../rules/schoolTime.js";
import { publishExam, startExam } from "../../../test/support/exams.js";
import { openSchool } from "../../../test/support/school.js";

let school;
beforeAll(async () => {
  school = await openSchool();
});
afterAll(() => school.close());

async function sit(changes) {
  const exam = await publishExam(school, changes);
  const { id } = await startExam(school.student, exam);
  const path = `/attempts/${id}`;
  return {
    exam,
    path,
    report: (fields, device = school.student) =>
      device.post(`${path}/violations`, { id: randomUUID(), kind: "left_app", ...fields }),
    stored: () =>
      school.db.selectFrom("violations").selectAll().where("attemptId", "=", id).execute(),
    change: (fields) =>
      school.db.updateTable("attempts").set(fields).where("id", "=", id).execute(),
  };
}

const anotherDevice = () => school.signIn(school.student);

test("the third violation locks, and the monitor hears of each", async () => {
  const { exam, path, report } = await sit();
  const socket = await school.listen(school.teacher);
  await socket.emitWithAck("watch", `exam:${exam.id}`);
  await report();
  expect(await report({ kind: "screenshot" })).toMatchObject({ state: "in_progress", strikes: 2 });
  expect(await report({ cause: "background" })).toMatchObject({ state: "locked", violations: 3 });
  expect(await report()).toMatchObject({ state: "locked", violations: 3 });
  expect((await school.student.send("POST", `${path}/submit`, {})).body.code).toBe(
    "attempt_locked",
  );
  expect((await school.student.get(path)).countedViolations).toHaveLength(3);
  await vi.waitFor(() => {
    const heard = socket.events.filter(([name]) => name === "violation.added");
    expect(heard.map(([, { weight }]) => weight)).toEqual(["strike", "strike", "strike", "logged"]);
    expect(heard[2][1]).toMatchObject({ examId: exam.id, cause: "background", at: school.iso() });
  });
});

test("a repeated report counts once, and keeps the longest length", async () => {
  const { report, stored } = await sit();
  const id = randomUUID();
  await Promise.all([report({ id }), report({ id }), report({ id, durationMs: 9000 })]);
  expect(await report({ id, durationMs: 4000 })).toMatchObject({ violations: 1, strikes: 1 });
  expect(await stored()).toMatchObject([{ durationMs: 9000 }]);
});

test.each([
  [{ cause: "lost_focus", durationMs: 2999 }, 0],
  [{ cause: "lost_focus", durationMs: 3000 }, 1],
  [{ cause: "background", durationMs: 1 }, 1],
  [{ cause: "reload", durationMs: MINUTE }, 0],
  [{ cause: "crash" }, 0],
])("%j is stored, and counts as %i", async (fields, violations) => {
  const { report, stored } = await sit();
  expect(await report(fields)).toMatchObject({ violations });
  expect(await stored()).toMatchObject([fields]);
});

test("what happened offline before an unlock shows, but does not lock again", async () => {
  const { report, change } = await sit({ maxViolations: 1 });
  const at = school.iso();
  school.clock.advance(MINUTE);
  await change({ unlockedAt: school.clock.now() });
  expect(await report({ at })).toMatchObject({ state: "in_progress", violations: 1, strikes: 0 });
  expect(await report()).toMatchObject({ state: "locked" });
});

test("a report that arrives after the end counts only if it happened before it", async () => {
  const { report } = await sit({ maxViolations: 1 });
  const at = school.iso(MINUTE);
  school.clock.advance(HOUR);
  await school.settle();
  await report();
  expect(await report({ at })).toMatchObject({ state: "submitted", violations: 1 });
});

test("other devices are blocked, each is recorded once, and only the first is a strike", async () => {
  const { exam, path, report } = await sit();
  for (const device of [await anotherDevice(), await anotherDevice(), await anotherDevice()]) {
    const start = await device.send("POST", `/exams/${exam.id}/attempts`, { accessToken: "" });
    expect(start.body.code).toBe("other_device");
    expect((await device.send("GET", path)).status).toBe(409);
    await report({}, device);
  }
  expect(await school.student.get(path)).toMatchObject({
    state: "in_progress",
    violations: 3,
    strikes: 1,
  });
});

test("a freed attempt goes to the next device, never back to the one it left", async () => {
  const { path, change, stored } = await sit();
  await change({ deviceId: null, releasedDeviceId: school.student.deviceId });
  const oldDeviceHears = async () => (await school.student.send("GET", path)).body.code;
  expect(await oldDeviceHears()).toBe("attempt_moved");
  expect((await (await anotherDevice()).get(path)).questions).toHaveLength(2);
  expect(await oldDeviceHears()).toBe("attempt_moved");
  expect(await stored()).toEqual([]);
});

test("an unknown cause is refused by name", async () => {
  const { path, stored } = await sit();
  const body = { id: randomUUID(), kind: "left_app", cause: "sneezed" };
  const reply = await school.student.send("POST", `${path}/violations`, body);
  expect([reply.status, reply.body.field, await stored()]).toEqual([400, "cause", []]);
});
