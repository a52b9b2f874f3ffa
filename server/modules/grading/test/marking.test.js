import { afterAll, beforeAll, describe, expect, test } from "vitest";
import { SECOND } from "../../../../rules/schoolTime.js";
import {
  CAPITAL,
  CHOICE,
  ESSAY,
  publishExam,
  sitExam,
  startExam,
} from "../../../test/support/exams.js";
import { openSchool } from "../../../test/support/school.js";
import { gradesIn, markEssay, satWithEssay } from "./support.js";

let school, teacher, student, classmate;
beforeAll(async () => {
  school = await openSchool();
  ({ teacher, student } = school);
  classmate = await school.add("student", { name: "Citra Lestari" });
});
afterAll(() => school.close());

const progressOf = async (exam) => (await teacher.get(`/exams/${exam.id}/attempts`)).items;
const scoresIn = async (person, exam) => (await gradesIn(person, exam)).map(({ score }) => score);
const publish = (exam, studentIds) =>
  teacher.send("POST", "/grades", { examId: exam.id, studentIds });
const logOf = async (exam, query = "") =>
  (await teacher.get(`/exams/${exam.id}/grade-log${query}`)).items;

describe("essays", () => {
  test("the last mark grades the attempt, and the student sees it only once published", async () => {
    const { exam, attempt, essay } = await satWithEssay(school);
    expect((await publish(exam, [student.id])).body.code).toBe("no_score_yet");
    await markEssay(school, attempt, essay, 6.75);
    expect(await progressOf(exam)).toMatchObject([{ state: "graded", score: 87.5 }]);
    expect(await gradesIn(student, exam)).toEqual([]);

    const socket = await school.listen(student);
    expect((await publish(exam)).body).toEqual({ count: 1 });
    expect(await gradesIn(student, exam)).toMatchObject([
      { score: 87.5, subjectName: "Matematika", title: exam.title, date: "2031-03-03" },
    ]);
    expect(await gradesIn(classmate, exam)).toEqual([]);
    await expect
      .poll(() => socket.events)
      .toEqual([["notice", { kind: "grade", title: exam.title, href: "/grades" }]]);
  });

  test.each([[8.01], [-1], [1.234], ["7"], [undefined]])(
    "%j points of 8 are refused",
    async (points) => {
      const { exam, attempt, essay } = await satWithEssay(school);
      const { status, body } = await markEssay(school, attempt, essay, points);
      expect([status, body.field]).toEqual([400, "points"]);
      expect(await progressOf(exam)).toMatchObject([{ score: null, unmarkedEssays: 1 }]);
    },
  );

  test("a choice, another exam's essay and a running attempt cannot be marked", async () => {
    const { exam, attempt, choice, essay } = await satWithEssay(school);
    const other = await satWithEssay(school);
    const running = await startExam(classmate, exam);
    expect((await markEssay(school, attempt, choice, 1)).body.code).toBe("not_an_essay");
    expect((await markEssay(school, attempt, other.essay, 1)).status).toBe(404);
    expect((await markEssay(school, running, essay, 1)).body.code).toBe("still_running");
    expect((await teacher.get(`/exams/${exam.id}/essays`)).attempts).toHaveLength(1);
  });

  test("marks given at the same moment all count", async () => {
    const exam = await publishExam(school, { questions: Array(5).fill(ESSAY) });
    const attempt = await sitExam(student, exam, ["a", "b", "c", null, null]);
    await Promise.all(exam.questions.map((essay) => markEssay(school, attempt, essay, 4)));
    expect(await progressOf(exam)).toMatchObject([{ score: 50, answered: 3, unmarkedEssays: 0 }]);
  });

  test("one step gives 0 to blank essays, and leaves written or marked ones alone", async () => {
    const exam = await publishExam(school, { questions: Array(4).fill(ESSAY) });
    const attempt = await sitExam(student, exam, ["Jawaban", "  ", null, null]);
    await markEssay(school, attempt, exam.questions[3], 2);
    await startExam(classmate, exam);
    expect(await teacher.post(`/exams/${exam.id}/essays/zero-blanks`)).toEqual({ count: 2 });
    const { attempts } = await teacher.get(`/exams/${exam.id}/essays`);
    expect(attempts[0].answers.map(({ points }) => points)).toEqual([null, 0, 0, 2]);
  });

  test("a published grade follows its marks, and every change is logged once", async () => {
    const { exam, attempt, essay } = await satWithEssay(school);
    for (const step of [
      () => markEssay(school, attempt, essay, 4),
      () => Promise.all([publish(exam), publish(exam)]),
      () => markEssay(school, attempt, essay, 8),
      () => markEssay(school, attempt, essay, 8),
      async () => expect(await scoresIn(student, exam)).toEqual([100]),
      () => markEssay(school, attempt, essay, null),
    ]) {
      school.clock.advance(SECOND);
      await step();
    }
    expect(await gradesIn(student, exam)).toEqual([]);
    const log = (await logOf(exam, "?search=alya")).toReversed();
    const changes = (isMark) =>
      log
        .filter(({ action }) => (action === "grade.marked") === isMark)
        .map(({ action, details }) => [action, details.from, details.to]);
    expect(changes(false)).toEqual([
      ["grade.published", null, 60],
      ["grade.changed", 60, 100],
      ["grade.withdrawn", 100, null],
    ]);
    expect(changes(true).map(([, , to]) => to)).toEqual([4, 8, null]);
    expect(log[0]).toMatchObject({ actorName: teacher.name, studentName: student.name });
    expect(await logOf(exam, "?search=citra")).toEqual([]);
  });
});

test("grades are published and withdrawn for some or all, and the state follows", async () => {
  const exam = await publishExam(school);
  await sitExam(student, exam, ["4", "Bandung"]);
  await sitExam(classmate, exam, ["3", "Serang"]);
  const states = async () =>
    Object.fromEntries((await progressOf(exam)).map(({ score, state }) => [score, state]));
  await publish(exam, [classmate.id]);
  expect(await scoresIn(teacher, exam)).toEqual([0]);
  expect(await states()).toEqual({ 0: "graded", 100: "submitted" });
  expect((await publish(exam)).body.count).toBe(1);
  await teacher.delete(`/grades/${(await gradesIn(classmate, exam))[0].id}`);
  expect(await scoresIn(teacher, exam)).toEqual([100]);
  expect(await gradesIn(school.otherTeacher, exam)).toEqual([]);
  await teacher.post("/grades/withdraw", { examId: exam.id });
  expect(await scoresIn(teacher, exam)).toEqual([]);
  expect(await states()).toEqual({ 0: "submitted", 100: "submitted" });
});

describe("keys", () => {
  const keyPath = (exam, index) => `/exams/${exam.id}/keys/${exam.questions[index].id}`;

  test("a preview stores nothing, and the regrade does what it showed", async () => {
    const exam = await publishExam(school, { shuffleOptions: true });
    await sitExam(student, exam, ["4", "Bandung"]);
    await sitExam(classmate, exam, ["5", "Bandung"]);
    await publish(exam, [student.id]);
    const preview = await teacher.post(`${keyPath(exam, 0)}/preview`, { correctIndex: 2 });
    expect(preview.changes).toMatchObject([
      { name: student.name, from: 100, to: 50, isPublished: true },
      { name: classmate.name, from: 50, to: 100, isPublished: false },
    ]);
    expect(await scoresIn(student, exam)).toEqual([100]);

    expect(await teacher.put(keyPath(exam, 0), { correctIndex: 2, reason: "Salah ketik" })).toEqual(
      preview,
    );
    expect(await scoresIn(teacher, exam)).toEqual([50]);
    expect(await logOf(exam)).toContainEqual(
      expect.objectContaining({
        action: "grade.key_corrected",
        reason: "Salah ketik",
        details: { title: exam.title, question: 1, from: "B", to: "C" },
      }),
    );
  });

  test("students who finish during or after a correction are scored by the new key", async () => {
    const exam = await publishExam(school, { questions: [CHOICE] });
    const people = [student, classmate];
    const attempts = await Promise.all(people.map((person) => startExam(person, exam)));
    const answers = [{ questionId: exam.questions[0].id, choiceIndex: 0, seq: 1 }];
    const submit = (seat) =>
      people[seat].post(`/attempts/${attempts[seat].id}/submit`, { answers });
    await Promise.all([teacher.put(keyPath(exam, 0), { correctIndex: 0 }), submit(0)]);
    await submit(1);
    expect(await progressOf(exam)).toMatchObject([{ score: 100 }, { score: 100 }]);
  });

  test("a voided question leaves the total, and restoring an unmarked essay withdraws the grade", async () => {
    const exam = await publishExam(school, { questions: [CHOICE, CAPITAL, ESSAY] });
    await sitExam(student, exam, ["4", "Serang", "Jawaban"]);
    expect(await teacher.put(keyPath(exam, 1), { voided: true })).toEqual({
      changes: [],
      unscored: 1,
    });
    await teacher.put(keyPath(exam, 2), { voided: true });
    await publish(exam);
    expect(await scoresIn(student, exam)).toEqual([100]);
    expect((await teacher.send("PUT", keyPath(exam, 0), { voided: true })).body.code).toBe(
      "last_question",
    );
    await teacher.put(keyPath(exam, 2), { voided: false });
    expect(await scoresIn(student, exam)).toEqual([]);
    expect(await progressOf(exam)).toMatchObject([{ state: "submitted", unmarkedEssays: 1 }]);
  });

  test.each([
    [0, { correctIndex: 3 }],
    [1, { correctIndex: 0 }],
    [0, {}],
  ])("question %d refuses %j", async (index, change) => {
    const { exam } = await satWithEssay(school);
    const { status, body } = await teacher.send("PUT", keyPath(exam, index), change);
    expect([status, body.field]).toEqual([400, "correctIndex"]);
  });
});

test("a student reviews their paper as they saw it, only while it is released", async () => {
  const questions = [...Array(6).fill(CHOICE), { ...ESSAY, modelAnswer: "Klorofil" }];
  const exam = await publishExam(school, {
    questions,
    shuffleOptions: true,
    shuffleQuestions: true,
  });
  const seen = await startExam(student, exam);
  await sitExam(student, exam, ["4", "4", "3", "5", "4", null, "Cahaya"]);
  await markEssay(school, seen, exam.questions[6], 3, "Sebutkan klorofil");
  await publish(exam);
  const [grade] = await gradesIn(student, exam);
  const review = () => student.send("GET", `/grades/${grade.id}/review`);
  expect([grade.canReview, (await review()).body.code]).toEqual([false, "review_not_released"]);

  await teacher.put(`/exams/${exam.id}/review`, { released: true });
  const paper = (await review()).body;
  expect(paper.questions).toMatchObject(seen.questions);
  const inTeachersOrder = exam.questions.map(({ id }) =>
    paper.questions.find((one) => one.id === id),
  );
  expect(
    inTeachersOrder
      .slice(0, 6)
      .map(({ options, correctIndex, answer }) =>
        [options[correctIndex], options[answer.choiceIndex], answer.points].join(),
      ),
  ).toEqual(["4,4,1", "4,4,1", "4,3,0", "4,5,0", "4,4,1", "4,,0"]);
  expect(inTeachersOrder[6]).toMatchObject({
    modelAnswer: "Klorofil",
    answer: { text: "Cahaya", points: 3, comment: "Sebutkan klorofil" },
  });
  await teacher.put(`/exams/${exam.id}/review`, { released: false });
  expect((await review()).status).toBe(403);
});
