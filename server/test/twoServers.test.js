import { randomUUID } from "node:crypto";
import { afterAll, beforeAll, describe, expect, test, vi } from "vitest";
import { clientOf } from "./support/client.js";
import { answersFor, publishExam, startExam } from "./support/exams.js";
import { openSchool, PASSCODE } from "./support/school.js";
import { startProcess } from "./support/serverProcess.js";

describe.runIf(process.env.TEST_DATABASE_URL)("two servers on one PostgreSQL", () => {
  let school;
  let other;
  const onOther = (person) => clientOf(other, { accessToken: person.token() });

  beforeAll(async () => {
    school = await openSchool({ live: true, now: Date.now() });
    other = await startProcess(school.store.env);
    const { adapter } = school.platform.realtime.io.of("/");
    await vi.waitUntil(async () => (await adapter.serverCount()) === 2, 60_000);
  });
  afterAll(() => other.stop("SIGKILL").then(school.close));

  test("a student on one shows on the other's monitor, and hears its unlock", async () => {
    const exam = await publishExam(school, { maxViolations: 1 });
    const monitor = await school.listen(school.teacher);
    await monitor.emitWithAck("watch", `exam:${exam.id}`);
    const phone = await school.listen(school.student, other);
    const student = onOther(school.student);
    const attempt = await startExam(student, exam);
    await student.post(`/attempts/${attempt.id}/violations`, {
      id: randomUUID(),
      kind: "left_app",
    });
    await expect
      .poll(() => monitor.events)
      .toContainEqual(["attempt.updated", expect.objectContaining({ state: "locked" })]);

    phone.events.length = 0;
    await school.teacher.post(`/exams/${exam.id}/unlock`, {
      attemptIds: [attempt.id],
      reason: "Salah tekan",
    });
    await expect
      .poll(() => phone.events)
      .toContainEqual(["attempt.updated", { id: attempt.id, examId: exam.id }]);
    expect((await student.get(`/attempts/${attempt.id}`)).state).toBe("in_progress");
  });

  test("a session that ends on one ends on the other", async () => {
    const person = await school.signIn(school.staff);
    const there = onOther(person);
    await there.get("/me");
    const socket = await school.listen(person, other);
    await school.anonymous.post("/auth/logout", { refreshToken: person.refreshToken });
    await expect.poll(() => socket.connected).toBe(false);
    expect((await there.send("GET", "/me")).status).toBe(401);
  });

  test("wrong guesses add up across both", async () => {
    const { email } = await school.add("staff");
    const servers = [school.anonymous, clientOf(other)];
    const guess = (turn, passcode) =>
      servers[turn % 2].send("POST", "/auth/login", { email, passcode, deviceId: "stranger" });
    for (let turn = 0; turn < 10; turn += 1) await guess(turn, "salah");
    expect([(await guess(0, PASSCODE)).status, (await guess(1, PASSCODE)).status]).toEqual([
      429, 429,
    ]);
  });

  test("an image sent to one is served by the other", async () => {
    const { key } = await school.teacher.upload("question");
    expect(await onOther(school.teacher).get(`/media/${key}`)).toEqual(
      await school.teacher.get(`/media/${key}`),
    );
  });

  test("killing one in the middle of an exam loses nothing", async () => {
    const exam = await publishExam(school, { showResult: true });
    const attempt = await startExam(onOther(school.student), exam);
    const [first, second] = answersFor(exam, attempt, ["4", "Bandung"]);
    await onOther(school.student).put(`/attempts/${attempt.id}/answers`, { answers: [first] });
    await other.stop("SIGKILL");
    expect(
      (await school.student.post(`/attempts/${attempt.id}/submit`, { answers: [second] })).score,
    ).toBe(100);
  });
});
