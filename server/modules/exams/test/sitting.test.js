import fc from "fast-check";
import { afterAll, beforeAll, describe, expect, test } from "vitest";
import { HOUR, MINUTE } from "../../../../rules/schoolTime.js";
import {
  answersFor,
  CAPITAL,
  CHOICE,
  ESSAY,
  publishExam,
  sitExam,
  startExam,
} from "../../../test/support/exams.js";
import { openSchool } from "../../../test/support/school.js";

let school;
let student;
beforeAll(async () => {
  school = await openSchool();
  ({ student } = school);
});
afterAll(() => school.close());

const tryToken = (exam, accessToken = exam.accessToken, person = student) =>
  person.send("POST", `/exams/${exam.id}/attempts`, { accessToken });
const save = (attempt, answers) => student.put(`/attempts/${attempt.id}/answers`, { answers });
const progressOf = async (exam) => (await school.teacher.get(`/exams/${exam.id}/attempts`)).items;

describe("starting", () => {
  test("needs the class, the window and the token", async () => {
    const exam = await publishExam(school, { opensAt: school.iso(MINUTE) });
    expect((await tryToken(exam)).body.code).toBe("exam_not_open");
    school.clock.advance(MINUTE);
    expect((await tryToken(exam, exam.accessToken, school.otherStudent)).status).toBe(404);
    expect((await tryToken(exam, "000000")).body.code).toBe("wrong_token");
    school.clock.set(Date.parse(exam.closesAt));
    expect((await tryToken(exam)).body.code).toBe("exam_closed");
    expect(await progressOf(exam)).toEqual([]);
  });

  test("a token cannot be found by guessing, and a renewed one replaces it", async () => {
    const exam = await publishExam(school);
    for (let guess = 0; guess < 10; guess += 1) await tryToken(exam, `00000${guess}`);
    expect((await tryToken(exam)).status).toBe(429);
    school.clock.advance(MINUTE);
    const { accessToken } = await school.teacher.post(`/exams/${exam.id}/token`);
    expect((await tryToken(exam)).status).toBe(403);
    expect((await tryToken(exam, accessToken.toLowerCase().replace(/(...)/, "$1 "))).status).toBe(
      200,
    );
  });

  test("gives one attempt and one order, however often it is asked, and no key", async () => {
    const exam = await publishExam(school, {
      shuffleQuestions: true,
      shuffleOptions: true,
      questions: [...Array(12).fill(CHOICE), { ...ESSAY, modelAnswer: "Klorofil" }],
    });
    const attempts = await Promise.all([1, 2, 3, 4].map(() => startExam(student, exam)));
    await school.restart();
    attempts.push(await student.get(`/attempts/${attempts[0].id}`));
    expect(new Set(attempts.map(({ id, questions }) => JSON.stringify([id, questions]))).size).toBe(
      1,
    );
    expect(attempts[0].questionOrder).not.toEqual(exam.questions.map(({ id }) => id));
    expect(JSON.stringify(attempts)).not.toMatch(
      new RegExp(`correctIndex|optionOrders|Klorofil|${exam.accessToken}`),
    );
  });

  test("ends at the duration or at the close, whichever is first", async () => {
    const long = await publishExam(school);
    const closing = await publishExam(school, { closesAt: school.iso(10 * MINUTE) });
    expect((await startExam(student, long)).deadline).toBe(school.iso(30 * MINUTE));
    expect((await startExam(student, closing)).deadline).toBe(closing.closesAt);
  });
});

describe("answering", () => {
  test("the highest seq stands, in whatever order and however often saves arrive", async () => {
    const sends = fc.array(fc.integer({ min: 1, max: 9 }), { minLength: 1, maxLength: 8 });
    await fc.assert(
      fc.asyncProperty(sends, async (seqs) => {
        const attempt = await startExam(student, await publishExam(school, { questions: [ESSAY] }));
        await Promise.all(
          seqs.map((seq) =>
            save(attempt, [{ questionId: attempt.questions[0].id, text: `versi ${seq}`, seq }]),
          ),
        );
        const highest = Math.max(...seqs);
        expect(await student.get(`/attempts/${attempt.id}`)).toMatchObject({
          lastSeq: highest,
          answers: [{ text: `versi ${highest}` }],
        });
      }),
      { numRuns: 15 },
    );
  });

  test("one answer that does not fit refuses its request whole, and spoils no other", async () => {
    const exam = await publishExam(school);
    const attempt = await startExam(student, exam);
    const [first, second] = answersFor(exam, attempt, ["4", "Bandung"]);
    const [refused] = await Promise.all([
      student.send("PUT", `/attempts/${attempt.id}/answers`, {
        answers: [first, { ...second, choiceIndex: 2 }],
      }),
      save(attempt, [second]),
    ]);
    expect([refused.status, refused.body.field]).toEqual([400, "answers.1.choiceIndex"]);
    expect((await student.get(`/attempts/${attempt.id}`)).answers).toMatchObject([second]);
  });

  test("the monitor hears of progress", async () => {
    const exam = await publishExam(school);
    const monitor = await school.listen(school.teacher);
    await monitor.emitWithAck("watch", `exam:${exam.id}`);
    const attempt = await startExam(student, exam);
    await save(attempt, answersFor(exam, attempt, ["4"]));
    await expect
      .poll(() => monitor.events.at(-1))
      .toMatchObject(["attempt.updated", { id: attempt.id, answered: 1 }]);
  });
});

describe("finishing", () => {
  test("a shuffled paper is scored exactly, and submitting again changes nothing", async () => {
    const questions = [
      { ...CHOICE, points: 23 },
      { ...CAPITAL, points: 57 },
    ];
    const exam = await publishExam(school, {
      questions,
      shuffleOptions: true,
      shuffleQuestions: true,
      showResult: true,
    });
    const result = await sitExam(student, exam, ["4", "Serang"]);
    expect(result).toMatchObject({ state: "submitted", score: 28.8, questions: [] });
    school.clock.advance(MINUTE);
    expect(await student.post(`/attempts/${result.id}/submit`)).toMatchObject({
      score: 28.8,
      submittedAt: result.submittedAt,
    });
    expect((await startExam(student, exam)).state).toBe("submitted");
  });

  test("the score is withheld unless the exam shows it, and while an essay is unmarked", async () => {
    const hidden = await publishExam(school);
    expect((await sitExam(student, hidden, ["4", "Bandung"])).score).toBeNull();
    expect(await progressOf(hidden)).toMatchObject([{ score: 100, answered: 2 }]);
    const withEssay = await publishExam(school, { showResult: true, questions: [CHOICE, ESSAY] });
    expect(await sitExam(student, withEssay, ["4", "Cahaya"])).toMatchObject({
      score: null,
      unmarkedEssays: 1,
    });
  });

  test("a deadline that passed while the server was down is swept", async () => {
    const exam = await publishExam(school, { durationMin: 1 });
    const attempt = await startExam(student, exam);
    await save(attempt, answersFor(exam, attempt, ["4"]));
    await school.stop();
    school.clock.advance(HOUR);
    await school.start();
    await school.settle();
    expect(await progressOf(exam)).toMatchObject([
      { state: "submitted", score: 50, submittedAt: attempt.deadline, endedBy: "deadline" },
    ]);
  });

  test("an answer after the deadline is kept aside, and a retry of one in time is not", async () => {
    const exam = await publishExam(school, { durationMin: 1, showResult: true });
    const attempt = await startExam(student, exam);
    const [inTime, late] = answersFor(exam, attempt, ["4", "Bandung"]);
    await save(attempt, [inTime]);
    school.clock.advance(MINUTE);
    expect((await save(attempt, [inTime, late])).keptAside).toBe(1);
    expect(await student.get(`/attempts/${attempt.id}`)).toMatchObject({
      state: "submitted",
      score: 50,
      keptAside: 1,
    });
  });
});
