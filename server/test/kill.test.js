import { setTimeout as sleep } from "node:timers/promises";
import fc from "fast-check";
import { expect, onTestFinished, test } from "vitest";
import { addGate, attend } from "../modules/attendance/test/support.js";
import { emptyStore } from "./support/database.js";
import { ESSAY, publishExam, sitExam, startExam } from "./support/exams.js";
import { openSchool } from "./support/school.js";
import { startProcess } from "./support/serverProcess.js";

const KILLS = 20;
const A_ROUND = 3;

async function many(count, make) {
  const made = [];
  while (made.length < count) made.push(await make());
  return made;
}

/** A request that the kill cut off has no reply. Any other failure is the test's. */
function unlessCutOff(error) {
  if (!(error instanceof TypeError)) throw error;
}

test("after 20 kills under load, every acknowledged answer, check-in and grade is there", async () => {
  const store = await emptyStore();
  const school = await openSchool({ store, live: true, now: Date.now() });
  const gate = await addGate(school);
  const exam = await publishExam(school, { questions: [ESSAY], durationMin: 60 });
  const writers = await many(8, async () => {
    const pupil = await school.add("student");
    return { pupil, attempt: await startExam(pupil, exam), sent: 0, acknowledged: 0 };
  });
  const staff = await many(KILLS * A_ROUND, () => school.add("staff"));
  const satExams = await many(KILLS * A_ROUND, async () => {
    const quiz = await publishExam(school);
    await sitExam(school.student, quiz, ["4", "Serang"]);
    return quiz;
  });
  await school.stop();

  async function keepAnswering(writer) {
    for (;;) {
      const seq = (writer.sent += 1);
      const answers = [{ questionId: exam.questions[0].id, text: `versi ${seq}`, seq }];
      await writer.pupil.put(`/attempts/${writer.attempt.id}/answers`, { answers });
      writer.acknowledged = seq;
    }
  }
  const checkedIn = [];
  const graded = [];
  async function checkInAndGrade() {
    const [person, { id: examId }] = [staff.pop(), satExams.pop()];
    await Promise.all([
      attend(school, gate, person).then(() => checkedIn.push(person.id)),
      school.teacher.post("/grades", { examId }).then(() => graded.push(examId)),
    ]);
  }

  for (const delayMs of fc.sample(fc.noBias(fc.nat(120)), KILLS)) {
    const server = await startProcess(store.env);
    onTestFinished(() => server.stop("SIGKILL"));
    school.url = server.url;
    const load = writers.map((writer) => keepAnswering(writer).catch(unlessCutOff));
    await checkInAndGrade();
    load.push(many(A_ROUND - 1, checkInAndGrade).catch(unlessCutOff));
    await sleep(delayMs);
    await server.stop("SIGKILL");
    await Promise.all(load);
  }

  await school.start();
  onTestFinished(() => school.close().then(store.remove));
  for (const { pupil, attempt, acknowledged } of writers) {
    const [{ seq, text }] = (await pupil.get(`/attempts/${attempt.id}`)).answers;
    expect(seq).toBeGreaterThanOrEqual(acknowledged);
    expect(text).toBe(`versi ${seq}`);
  }
  const stored = async (table, column) =>
    (await school.db.selectFrom(table).select(column).execute()).map((row) => row[column]);
  expect(Math.min(checkedIn.length, graded.length)).toBeGreaterThanOrEqual(KILLS);
  expect(await stored("attendanceRecords", "profileId")).toEqual(expect.arrayContaining(checkedIn));
  expect(await stored("grades", "examId")).toEqual(expect.arrayContaining(graded));
}, 600_000);
