import { averageOf } from "../../../rules/gradebook.js";
import { tallyOf } from "../../../rules/rollRecap.js";
import { addDays, dateOf, instantOf } from "../../../rules/schoolTime.js";
import { groupedBy, isAmong } from "../../platform/database/queries.js";
import { found } from "../../platform/refusals.js";
import { enrolledAt } from "../accounts/index.js";
import { readSchool } from "../school/index.js";
import { readExamHistory } from "./examHistory.js";
import { namesIn, readStudents } from "./names.js";
import { followedClass } from "./ownClasses.js";
import { readRollHistory } from "./rollHistory.js";

const readPaperGrades = (db, studentIds, from) =>
  db
    .selectFrom("grades")
    .innerJoin("assessments", "assessments.id", "assessmentId")
    .innerJoin("subjects", "subjects.id", "grades.subjectId")
    .select(["assessments.id", "studentId", "title", "date", "score", "name as subjectName"])
    .where(isAmong("studentId", studentIds))
    .where("date", ">=", from)
    .execute();

/** Returns a function from a student to their `exams`, `rolls` and `scores` of the last `query.days`. */
async function readActivity(db, request, studentIds, timeZone) {
  const to = dateOf(request.now, timeZone);
  const from = addDays(to, -request.query.days);
  const since = instantOf(from, "00:00", timeZone);
  const enrolments = await db
    .selectFrom("enrolments")
    .selectAll()
    .where(isAmong("studentId", studentIds))
    .where((eb) => eb.or([eb("leftAt", "is", null), eb("leftAt", ">", since)]))
    .execute();
  const examsOf = await readExamHistory(db, request, enrolments, since);
  const { entriesOf } = await readRollHistory(db, enrolments, { from, to });
  const paperOf = groupedBy(await readPaperGrades(db, studentIds, from), "studentId");

  return (studentId) => {
    const exams = examsOf.get(studentId) ?? [];
    const scores = [
      ...exams.map(({ exam, score }) => ({ id: exam.id, work: exam, score })),
      ...(paperOf.get(studentId) ?? []).map((work) => ({ id: work.id, work, score: work.score })),
    ].filter(({ score }) => score !== null);
    return { exams, rolls: entriesOf.get(studentId) ?? [], scores };
  };
}

/** One point for each piece of work, oldest first: the average of its `scores`. */
function plotOf(scores, timeZone) {
  const instantOfWork = ({ opensAt, date }) => opensAt ?? instantOf(date, "00:00", timeZone);
  return [...groupedBy(scores, "id").values()]
    .map((earned) => ({ ...earned[0].work, score: averageOf(earned.map(({ score }) => score)) }))
    .sort((a, b) => instantOfWork(a) - instantOfWork(b))
    .map((work) => ({ ...work, date: dateOf(instantOfWork(work), timeZone) }));
}

function summaryOf({ exams, rolls, scores }) {
  const inState = (...states) => exams.filter(({ state }) => states.includes(state));
  const [sitting] = [...inState("locked"), ...inState("in_progress")];
  return {
    sat: inState("submitted", "graded").length,
    missed: inState("missed").length,
    sitting: sitting ? { title: sitting.exam.title, state: sitting.state } : null,
    violations: exams.reduce((sum, { violations }) => sum + violations, 0),
    average: averageOf(scores.map(({ score }) => score)),
    roll: tallyOf(rolls),
  };
}

export async function readClassActivity(db, request) {
  const classGroup = await followedClass(db, request.caller, request.params.id);
  const enrolled = await enrolledAt(db, [classGroup.id], request.now).select("studentId").execute();
  const studentIds = enrolled.map(({ studentId }) => studentId);
  const { timeZone } = await readSchool(db);
  const activityOf = await readActivity(db, request, studentIds, timeZone);
  const students = (await readStudents(db, studentIds)).map((student) => ({
    ...student,
    ...activityOf(student.id),
  }));
  return {
    className: classGroup.name,
    scores: plotOf(
      students.flatMap(({ scores }) => scores),
      timeZone,
    ),
    students: students.map((student) => ({ ...student, ...summaryOf(student) })),
  };
}

async function describeExams(db, exams) {
  const attemptIds = exams.filter(({ violations }) => violations).map(({ attemptId }) => attemptId);
  const rows = await db
    .selectFrom("violations")
    .select(["attemptId", "kind", db.fn.countAll().as("count")])
    .where(isAmong("attemptId", attemptIds))
    .where("weight", "!=", "logged")
    .where("forgivenAt", "is", null)
    .groupBy(["attemptId", "kind"])
    .orderBy("kind")
    .execute();
  const kindsOf = groupedBy(rows, "attemptId");
  return exams.map(({ exam, window, ...record }) => ({
    ...exam,
    ...window,
    ...record,
    isOwn: exam.duty !== null,
    violationKinds: kindsOf.get(record.attemptId) ?? [],
  }));
}

export async function readStudentActivity(db, request) {
  const student = found(
    await db
      .selectFrom("profiles")
      .select(["id", "name", "studentNumber", "avatarUrl", "classId"])
      .where("id", "=", request.params.id)
      .executeTakeFirst(),
  );
  const classGroup = await followedClass(db, request.caller, student.classId);
  const { timeZone } = await readSchool(db);
  const activity = (await readActivity(db, request, [student.id], timeZone))(student.id);
  const marked = activity.rolls.filter(({ mark }) => mark !== "present").reverse();
  const subjectIds = marked.map(({ lesson }) => lesson.subjectId);
  const subjects = await namesIn(db, "subjects", subjectIds);
  return {
    ...student,
    ...summaryOf(activity),
    className: classGroup.name,
    scores: plotOf(activity.scores, timeZone),
    exams: await describeExams(db, activity.exams),
    rollMarks: marked.map(({ lesson, mark }) => ({
      ...lesson,
      mark,
      subjectName: subjects.get(lesson.subjectId),
    })),
  };
}
