import { afterAll, beforeAll, expect, test } from "vitest";
import { CHOICE, ESSAY, publishExam, sitExam, startExam } from "../../../test/support/exams.js";
import { openSchool } from "../../../test/support/school.js";
import { simulatedExam } from "./support.js";

let school;
beforeAll(async () => {
  school = await openSchool();
});
afterAll(() => school.close());

const analysisOf = (exam, query = "") => school.teacher.get(`/exams/${exam.id}/analysis${query}`);

test("a shuffled exam shows its wrong key and its copier, and agrees with the stored scores", async () => {
  const exam = await simulatedExam(school, { students: 32, questions: 30 });
  const scores = async () =>
    (await school.teacher.get(`/exams/${exam.id}/attempts`)).items.map(({ score }) => score);
  const before = await scores();
  const analysis = await analysisOf(exam);
  expect(analysis.items[0].hints).toEqual([{ kind: "key", options: [exam.trueKey] }]);
  expect(analysis.similarity).toMatchObject({
    status: "checked",
    pairCount: 496,
    pairs: [{ students: [{ name: "Siswa 0" }, { name: "Siswa 1" }] }],
  });
  expect(analysis.scores.mean).toBeCloseTo(before.reduce((a, b) => a + b) / 32, 9);
  expect(analysis.scores.passed).toBe(before.filter((score) => score >= 70).length);
  expect(await scores()).toEqual(before);
});

test("nobody, someone still working, an unmarked essay and another class are each left out", async () => {
  const classIds = [school.classA.id, school.classB.id];
  const exam = await publishExam(school, { classIds, questions: [CHOICE, ESSAY] });
  await startExam(school.student, exam);
  expect(await analysisOf(exam)).toMatchObject({
    papers: 0,
    stillWorking: 1,
    items: [],
    scores: { mean: null },
  });
  await sitExam(school.student, exam, ["4", "Cahaya"]);
  await sitExam(school.otherStudent, exam, ["3", "Air"]);
  expect(await analysisOf(exam)).toMatchObject({
    papers: 2,
    unmarkedEssays: 1,
    reliability: null,
    items: [{ difficulty: 0.5, hints: [] }],
    similarity: { status: "tooFew" },
  });
  expect(await analysisOf(exam, `?classId=${school.classB.id}`)).toMatchObject({
    papers: 1,
    classes: [{ name: "8A" }, { name: "8B" }],
    scores: { mean: 0, deviation: null },
  });
});
