import { afterAll, beforeAll, describe, expect, test } from "vitest";
import { DAY, MINUTE, SECOND } from "../../../../rules/schoolTime.js";
import { CHOICE, ESSAY, startExam } from "../../../test/support/exams.js";
import { openSchool } from "../../../test/support/school.js";
import { sitting, WHY } from "./support.js";

let school;
let classmate;
beforeAll(async () => {
  school = await openSchool();
  classmate = await school.add("student");
});
afterAll(() => school.close());

const minutesGained = (sat, { deadline }) =>
  (Date.parse(deadline) - Date.parse(sat.attempt.deadline)) / MINUTE;

const publishGrade = ({ exam }, score) =>
  school.db
    .insertInto("grades")
    .values({
      id: exam.id,
      examId: exam.id,
      subjectId: exam.subjectId,
      studentId: school.student.id,
      score,
      publishedAt: school.clock.now(),
    })
    .execute();

describe("unlocking", () => {
  test("keeps the history, gives a fresh allowance and the lost time, and is logged once", async () => {
    const sat = await sitting(school);
    const phone = await school.listen(school.student);
    await sat.leave(3);
    school.clock.advance(2 * MINUTE + SECOND);
    const replies = await Promise.all(
      [1, 2].map(() => sat.onExam("unlock", { giveTimeBack: true })),
    );
    expect(replies.map(({ changed }) => changed).sort()).toEqual([0, 1]);
    const seen = await sat.seen();
    expect(seen).toMatchObject({ state: "in_progress", violations: 3, strikes: 0 });
    expect(minutesGained(sat, seen)).toBe(3);
    expect((await sat.timeline()).actions).toMatchObject([
      { action: "unlocked", actorName: school.teacher.name, reason: WHY.reason, minutes: 3 },
    ]);
    await expect
      .poll(() => phone.events)
      .toContainEqual(["attempt.updated", { id: sat.attempt.id, examId: sat.exam.id }]);
    await sat.leave(2);
    expect((await sat.seen()).state).toBe("in_progress");
    await sat.leave();
    expect((await sat.seen()).state).toBe("locked");
  });

  test("takes many at once, but no attempt of another exam, and needs a reason", async () => {
    const sat = await sitting(school, { maxViolations: 1 });
    const elsewhere = await sitting(school);
    const second = await startExam(classmate, sat.exam);
    await sat.leave();
    await classmate.post(`/attempts/${second.id}/violations`, { id: second.id, kind: "left_app" });
    const attemptIds = [sat.attempt.id, second.id];
    const unlock = (body) => school.teacher.send("POST", `/exams/${sat.exam.id}/unlock`, body);
    expect(
      (await unlock({ ...WHY, attemptIds: [...attemptIds, elsewhere.attempt.id] })).status,
    ).toBe(404);
    expect((await unlock({ reason: " ", attemptIds })).body.field).toBe("reason");
    expect((await unlock({ ...WHY, attemptIds })).body).toEqual({ changed: 2 });
    expect(minutesGained(sat, await sat.seen())).toBe(0);
    expect((await school.teacher.get(`/exams/${sat.exam.id}/monitor/log`)).items).toMatchObject([
      { action: "unlocked", people: [{ id: school.student.id }, { id: classmate.id }] },
    ]);
  });
});

describe("forgiving", () => {
  test("lifts the lock that rested on the violation, and counts once", async () => {
    const sat = await sitting(school);
    const [first] = await sat.leave(3);
    await sat.onAttempt(`violations/${first}/forgive`);
    await sat.onAttempt(`violations/${first}/forgive`);
    const seen = await sat.seen();
    expect(seen).toMatchObject({ state: "in_progress", violations: 2, strikes: 2 });
    expect(minutesGained(sat, seen)).toBe(1);
    expect((await sat.timeline()).violations).toHaveLength(3);
  });

  test("one from before an unlock frees no new strike", async () => {
    const sat = await sitting(school);
    const [old] = await sat.leave(3);
    await sat.onExam("unlock");
    await sat.leave();
    await sat.onAttempt(`violations/${old}/forgive`);
    expect(await sat.seen()).toMatchObject({ violations: 3, strikes: 1 });
  });
});

test("force-submit scores what the server has, locked or not", async () => {
  const sat = await sitting(school, { showResult: true });
  await sat.answer(["4"]);
  await sat.leave(3);
  await sat.onExam("force-submit");
  expect(await school.student.get(sat.path)).toMatchObject({
    state: "submitted",
    endedBy: "teacher",
    score: 50,
  });
});

test("extra time adds up, outlasts the close, and waits for a late starter", async () => {
  const sat = await sitting(school, { closesAt: school.iso(10 * MINUTE) });
  const studentIds = [school.student.id, classmate.id];
  await Promise.all([5, 10].map((minutes) => sat.onExam("extra-time", { studentIds, minutes })));
  expect(minutesGained(sat, await sat.seen())).toBe(15);
  expect((await startExam(classmate, sat.exam)).deadline).toBe(school.iso(25 * MINUTE));
  await expect(
    sat.onExam("extra-time", { studentIds: [school.otherStudent.id], minutes: 5 }),
  ).rejects.toThrow(/400.*studentIds/);
  await sat.submit();
  expect(await sat.onExam("extra-time", { minutes: 5 })).toEqual({ changed: 0 });
});

describe("moving to another device", () => {
  test("hands over the answers, forgives the knock and shuts out the old device", async () => {
    const sat = await sitting(school);
    await sat.answer(["4"]);
    const borrowed = await school.signIn(school.student);
    expect((await borrowed.send("GET", sat.path)).status).toBe(409);
    expect(await sat.seen()).toMatchObject({ triedOtherDevice: true, violations: 1 });
    await sat.onAttempt("move");
    await sat.onAttempt("move");
    expect(await sat.seen()).toMatchObject({ awaitsDevice: true, violations: 0, strikes: 0 });
    expect((await school.student.send("GET", sat.path)).status).toBe(409);
    expect((await borrowed.get(sat.path)).answers).toHaveLength(1);
    expect(await sat.seen()).toMatchObject({ awaitsDevice: false, triedOtherDevice: false });
  });

  test("can be undone", async () => {
    const sat = await sitting(school);
    await sat.onAttempt("move");
    await sat.onAttempt("move", { undo: true });
    expect((await school.student.get(sat.path)).state).toBe("in_progress");
  });
});

describe("reopening", () => {
  test("keeps the answers and the deadline", async () => {
    const sat = await sitting(school);
    await sat.answer(["4"]);
    await sat.submit();
    await sat.onAttempt("reopen");
    expect(await school.student.get(sat.path)).toMatchObject({
      state: "in_progress",
      deadline: sat.attempt.deadline,
      submittedAt: null,
      answers: [{ seq: 1 }],
    });
  });

  test("days after a close by hand gives five minutes, which extra time then adds to", async () => {
    const sat = await sitting(school);
    await school.teacher.post(`/exams/${sat.exam.id}/close`);
    school.clock.advance(3 * DAY);
    await sat.onAttempt("reopen");
    await school.settle();
    expect(await sat.seen()).toMatchObject({
      state: "in_progress",
      deadline: school.iso(5 * MINUTE),
    });
    await sat.onExam("extra-time", { minutes: 10 });
    expect((await sat.seen()).deadline).toBe(school.iso(15 * MINUTE));
    expect((await school.student.get("/exams?period=current")).items).toMatchObject([
      { id: sat.exam.id, state: "open" },
    ]);
  });

  test("is refused once the grade is published", async () => {
    const sat = await sitting(school);
    await sat.submit();
    await publishGrade(sat, 0);
    const { status, body } = await sat.onAttempt("reopen");
    expect([status, body.code]).toEqual([409, "grade_published"]);
  });
});

describe("late answers", () => {
  const accept = async (sat, as) =>
    sat.onAttempt("late-answers/accept", { answers: (await sat.timeline()).lateAnswers }, as);

  test("count once accepted, and a published grade follows, at its author's word only", async () => {
    const sat = await sitting(school);
    const proctor = school.otherTeacher;
    await school.teacher.put(`/exams/${sat.exam.id}/proctors`, { proctorIds: [proctor.id] });
    await sat.answer(["3"]);
    await sat.onExam("force-submit");
    await publishGrade(sat, 0);
    await sat.answer(["4", "Bandung"], 5);
    expect((await sat.seen()).lateAnswers).toBe(2);
    expect((await sat.timeline()).lateAnswers).toMatchObject([
      { number: 1, given: "B", counted: "A", replacesAnswer: true, reason: "finished" },
      { number: 2, given: "A", counted: null, replacesAnswer: false },
    ]);
    expect(JSON.stringify(await sat.timeline(proctor))).not.toMatch(/given|counted|choiceIndex/);
    expect((await accept(sat, proctor)).body.code).toBe("author_must_accept");
    await accept(sat);
    expect((await sat.seen()).lateAnswers).toBe(0);
    expect((await school.student.get(`/exams/${sat.exam.id}`)).gradeScore).toBe(100);
  });

  test("one that has changed since it was shown is refused, and one since replaced is not offered", async () => {
    const sat = await sitting(school, { maxViolations: 1 });
    await sat.leave();
    await sat.answer(["3"], 1);
    const { lateAnswers: answers } = await sat.timeline();
    await sat.answer(["5"], 2);
    expect((await sat.onAttempt("late-answers/accept", { answers })).status).toBe(409);
    await sat.onExam("unlock");
    await sat.answer(["4"], 3);
    expect((await sat.timeline()).lateAnswers).toEqual([]);
  });

  test("one from the old device never outranks what the student answers next", async () => {
    const sat = await sitting(school, { questions: [ESSAY, CHOICE] });
    const borrowed = await school.signIn(school.student);
    await sat.onAttempt("move");
    await borrowed.get(sat.path);
    await sat.answer(["Dari ponsel lama"], 90);
    await accept(sat);
    expect((await borrowed.get(sat.path)).answers).toMatchObject([{ text: "Dari ponsel lama" }]);
    await sat.answer(["Dari ponsel baru"], 1, borrowed);
    expect((await borrowed.get(sat.path)).answers).toMatchObject([{ text: "Dari ponsel baru" }]);
  });
});
