import { readSheet } from "read-excel-file/node";
import { afterAll, beforeAll, describe, expect, test } from "vitest";
import { DAY, HOUR } from "../../../../rules/schoolTime.js";
import { CAPITAL, CHOICE, ESSAY, publishExam, sitExam } from "../../../test/support/exams.js";
import { openSchool } from "../../../test/support/school.js";
import { erase, exportFor } from "../personalData.js";
import { assessmentBody, gradesIn, markEssay } from "./support.js";

const RIGHT = ["4", "Bandung"];
const HALF = ["4", "Serang"];
const WRONG = ["3", "Serang"];

let school, teacher, alya, citra, dimas;
beforeAll(async () => {
  school = await openSchool();
  ({ teacher, student: alya } = school);
  citra = await school.add("student", { name: "Citra Lestari" });
  dimas = await school.add("student", { name: "Dimas =1+1" });
});
afterAll(() => school.close());

const bookOf = (exam) => teacher.get(`/exams/${exam.id}/gradebook`);
const makeRemedial = (exam, changes) =>
  teacher.send("POST", `/exams/${exam.id}/remedials`, {
    title: "Remedial",
    opensAt: school.iso(),
    closesAt: school.iso(HOUR),
    ...changes,
  });
const addAssessment = (changes) => teacher.post("/assessments", assessmentBody(school, changes));
const enter = ({ id }, scores) => teacher.send("PUT", `/assessments/${id}/scores`, { scores });

describe("a remedial", () => {
  test("is set once, for those below the pass mark, and both scores are kept", async () => {
    const exam = await publishExam(school, {
      questions: [CHOICE, CAPITAL, ESSAY],
      coAuthorIds: [school.counselor.id],
    });
    await sitExam(alya, exam, HALF);
    await sitExam(citra, exam, WRONG);
    await teacher.put(`/exams/${exam.id}/keys/${exam.questions[2].id}`, { voided: true });
    expect((await makeRemedial(exam)).body.code).toBe("no_pass_mark");
    await teacher.put(`/exams/${exam.id}/pass-mark`, { passMark: 50 });
    expect(
      (await makeRemedial(exam, { opensAt: school.iso(-HOUR), closesAt: school.iso() })).body.field,
    ).toBe("closesAt");

    const replies = await Promise.all([makeRemedial(exam), makeRemedial(exam)]);
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 409]);
    const remedial = replies.find(({ status }) => status === 200).body;
    expect(remedial).toMatchObject({
      addedStudentIds: [citra.id],
      classIds: [],
      coAuthorIds: [school.counselor.id],
      questionCount: 2,
    });
    expect((await alya.send("GET", `/exams/${remedial.id}`)).status).toBe(404);

    await sitExam(citra, remedial, RIGHT);
    expect((await makeRemedial(remedial)).body.code).toBe("already_remedial");
    expect((await bookOf(exam)).rows[1]).toMatchObject({
      score: 0,
      remedialScore: 100,
      counted: 50,
    });
    for (const { id } of [exam, remedial]) await teacher.post("/grades", { examId: id });
    expect(await gradesIn(citra, exam)).toMatchObject([{ score: 0, isRemedial: false }]);
    expect(await gradesIn(citra, remedial)).toMatchObject([{ score: 100, isRemedial: true }]);
  });

  test("can be set again for someone who failed it, and deleted while unsat", async () => {
    const exam = await publishExam(school, { passMark: 70 });
    await sitExam(alya, exam, WRONG);
    await sitExam(alya, (await makeRemedial(exam)).body, HALF);
    const second = (await makeRemedial(exam, { capped: false, status: "draft" })).body;
    expect((await bookOf(exam)).rows[0]).toMatchObject({ counted: 50, needsRemedial: false });
    await teacher.delete(`/exams/${second.id}`);
    expect((await bookOf(exam)).rows[0].needsRemedial).toBe(true);
  });
});

describe("paper and practical work", () => {
  const gradesFor = async (person, { id }) =>
    (await person.get(`/grades?assessmentId=${id}`)).items;

  test("is hidden until published, then follows its score, and goes with a delete", async () => {
    const work = await addAssessment();
    await enter(work, { [alya.id]: 87.5, [citra.id]: 60 });
    expect(await gradesFor(alya, work)).toEqual([]);
    expect(await teacher.post("/grades", { assessmentId: work.id })).toEqual({ count: 2 });
    const { body } = await enter(work, { [alya.id]: 90, [citra.id]: null, [dimas.id]: 0 });
    expect(body.rows.map(({ status }) => status)).toEqual(["published", "unmarked", "scored"]);
    await teacher.put(`/assessments/${work.id}`, { ...work, title: "Praktik Menimbang" });
    expect(await gradesFor(teacher, work)).toMatchObject([
      { studentId: alya.id, score: 90, type: "practical", title: "Praktik Menimbang" },
    ]);
    expect((await teacher.get(`/assessments/${work.id}/grade-log`)).items).toHaveLength(9);
    await teacher.delete(`/assessments/${work.id}`);
    expect(await gradesFor(alya, work)).toEqual([]);
  });

  test("a bad score, or a student of another class, is named and nothing is stored", async () => {
    const work = await addAssessment();
    for (const [{ id }, score] of [
      [citra, 100.5],
      [citra, 70.25],
      [school.otherStudent, 70],
    ]) {
      const { status, body } = await enter(work, { [alya.id]: 80, [id]: score });
      expect([status, body.field]).toEqual([400, `scores.${id}`]);
    }
    expect((await teacher.get(`/assessments/${work.id}`)).rows[0].score).toBeNull();
  });
});

describe("the class gradebook", () => {
  let query, first;
  beforeAll(async () => {
    const { id: subjectId } = await school.admin.post("/subjects", { name: "IPA" });
    query = `?classId=${school.classA.id}&subjectId=${subjectId}`;
    const classIds = [school.classA.id, school.classB.id];
    first = await publishExam(school, { title: "UH 1", subjectId, classIds, passMark: 70 });
    await sitExam(alya, first, RIGHT);
    await sitExam(citra, first, WRONG);
    await sitExam(school.otherStudent, first, RIGHT);
    await publishExam(school, { title: "Milik guru lain", subjectId }, school.otherTeacher);
    school.clock.advance(2 * DAY);
    await sitExam(citra, (await makeRemedial(first)).body, RIGHT);
    const work = await addAssessment({ title: "Praktik", subjectId, date: "2031-03-04" });
    await enter(work, { [alya.id]: 75.5, [citra.id]: 80, [dimas.id]: 90 });
  });

  test("leaves an absentee out of every average, and the spreadsheet says the same", async () => {
    const book = await teacher.get(`/gradebook${query}`);
    expect(book.rows.map(({ average }) => average)).toEqual([87.8, 75, 90]);
    expect(await readSheet(await teacher.get(`/gradebook/xlsx${query}`))).toEqual([
      ["Name", "Average", "UH 1", "Remedial", "Praktik", "Student number"],
      ["Alya Ramadhani", 87.8, 100, null, 75.5, alya.studentNumber],
      ["Citra Lestari", 75, 0, 100, 80, citra.studentNumber],
      ["Dimas =1+1", 90, "Absent", null, 90, dimas.studentNumber],
      ["Average", 84.3, 50, 100, 81.8, null],
    ]);
  });

  test("takes dates, and a remedial stays with its original", async () => {
    const titles = async (dates) =>
      (await teacher.get(`/gradebook${query}&${dates}`)).columns.map(({ title }) => title);
    expect(await titles("to=2031-03-03")).toEqual(["UH 1", "Remedial"]);
    expect(await titles("from=2031-03-04")).toEqual(["Praktik"]);
    const backwards = await teacher.send("GET", `/gradebook${query}&from=2031-03-04&to=2031-03-03`);
    expect([backwards.status, backwards.body.field]).toEqual([400, "to"]);
  });

  test("is offered for each class with work, and an exam's sheet can be one class's", async () => {
    const { items } = await teacher.get("/gradebook/choices");
    const science = items.filter(({ subjectName }) => subjectName === "IPA");
    expect(science.map(({ className }) => className)).toEqual(["8A", "8B"]);
    const path = `/exams/${first.id}/gradebook/xlsx?classId=${school.classB.id}`;
    const sheet = await readSheet(await teacher.get(path));
    expect(sheet.map(([name, score]) => [name, score]).slice(1)).toEqual([
      ["Bagas Pratama", 100],
      ["Average", 100],
    ]);
  });
});

test("a student's marks are exported, and erasure takes the comments on them", async () => {
  const leaver = await school.add("student");
  const work = await addAssessment();
  await enter(work, { [leaver.id]: 77 });
  await teacher.post("/grades", { assessmentId: work.id });
  const exam = await publishExam(school, { questions: [ESSAY] });
  await markEssay(
    school,
    await sitExam(leaver, exam, ["Cahaya"]),
    exam.questions[0],
    6,
    "Bagus, Eka",
  );
  const exported = (comment) => ({
    grades: [{ score: 77, title: work.title }],
    enteredScores: [{ score: 77 }],
    essayMarks: [{ awardedPoints: 6, comment }],
  });
  expect(await exportFor(school.db, leaver.id)).toMatchObject(exported("Bagus, Eka"));
  await school.db.transaction().execute((trx) => erase(trx, leaver.id));
  expect(await exportFor(school.db, leaver.id)).toMatchObject(exported(null));
});
