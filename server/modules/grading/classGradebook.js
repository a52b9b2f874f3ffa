import { sql } from "kysely";
import { studentAverage } from "../../../rules/gradebook.js";
import { dateOf } from "../../../rules/schoolTime.js";
import { groupedBy } from "../../platform/database/queries.js";
import { readSchool } from "../school/index.js";
import { assessmentStandings, classListOf } from "./assessments.js";
import { classAndSubject } from "./names.js";
import { idsOf } from "./rescoring.js";
import { byStudent, remedialsOf, standingsIn } from "./standings.js";

const selectIssuedExams = (db, teacherId) =>
  db
    .selectFrom("examStaff")
    .innerJoin("exams", "exams.id", "examStaff.examId")
    .where("profileId", "=", teacherId)
    .where("duty", "=", "author")
    .where("status", "!=", "draft");

const selectAssessments = (db, teacherId) =>
  db.selectFrom("assessments").where("createdBy", "=", teacherId);

/** The classes and subjects in which a teacher has set work, current classes first. */
export async function gradebookChoices(db, teacherId) {
  const pairs = selectIssuedExams(db, teacherId)
    .innerJoin("examClasses", "examClasses.examId", "exams.id")
    .select(["classId", "subjectId"])
    .union(selectAssessments(db, teacherId).select(["classId", "subjectId"]));
  const rows = await db
    .selectFrom(pairs.as("pairs"))
    .innerJoin("classes", "classes.id", "classId")
    .innerJoin("subjects", "subjects.id", "subjectId")
    .select(["classId", "subjectId", "classes.archivedAt"])
    .select(["classes.name as className", "subjects.name as subjectName"])
    .orderBy(sql`coalesce(classes."archivedAt", ${sql.lit(Number.MAX_SAFE_INTEGER)})`, "desc")
    .orderBy("className")
    .orderBy("subjectName")
    .execute();
  return rows.map((row) => ({ ...row, isArchived: row.archivedAt !== null }));
}

/** The teacher's work for a class and subject by date, each remedial straight after its original. */
async function columnsOf(db, { caller, query, now }, timeZone) {
  const { classId, subjectId, from = "", to = "9999" } = query;
  const dated = (exam) => ({ ...exam, isExam: true, date: dateOf(exam.opensAt, timeZone) });
  const exams = await selectIssuedExams(db, caller.id)
    .selectAll("exams")
    .where("subjectId", "=", subjectId)
    .where("opensAt", "<=", now)
    .where(sql`not exists (select 1 from remedials r where r."examId" = exams.id)`)
    .where(
      sql`(exists (select 1 from "examClasses" c where c."examId" = exams.id and c."classId" = ${classId})
        or exists (select 1 from attempts a where a."examId" = exams.id and a."classId" = ${classId}))`,
    )
    .orderBy("opensAt")
    .orderBy("exams.id")
    .execute();
  const assessments = await selectAssessments(db, caller.id)
    .selectAll()
    .where("classId", "=", classId)
    .where("subjectId", "=", subjectId)
    .orderBy("title")
    .orderBy("id")
    .execute();
  const works = [...exams.map(dated), ...assessments.map((work) => ({ ...work, isExam: false }))]
    .filter(({ date }) => date >= from && date <= to)
    .sort((a, b) => a.date.localeCompare(b.date));
  const issued = (await remedialsOf(db, idsOf(works))).filter(({ status }) => status !== "draft");
  const remedials = groupedBy(issued.map(dated), "originalId");
  return works.flatMap((work) => [work, ...(remedials.get(work.id) ?? [])]);
}

/** The `classGradebook` reply. It lists the class as it is now, and whoever had work in it and left. */
export async function readClassGradebook(db, request) {
  const { query, now } = request;
  const names = await classAndSubject(db, query);
  const { timeZone } = await readSchool(db);
  const works = await columnsOf(db, request, timeZone);
  const memberIds = new Set();
  for (const work of works) {
    const standings = work.isExam
      ? await standingsIn(db, work, now)
      : await assessmentStandings(db, work, timeZone);
    work.standings = byStudent(standings);
    for (const { studentId, classId = query.classId } of work.originalId ? [] : standings)
      if (classId === query.classId) memberIds.add(studentId);
  }
  const students = await classListOf(db, query.classId, now, memberIds);
  const concernsClass = ({ standings }) =>
    students.some(({ studentId }) => standings.has(studentId));
  const columns = works.filter((work) => !work.originalId || concernsClass(work));
  const rows = students.map((student) => {
    const cells = columns.map(({ standings }) => standings.get(student.studentId) ?? null);
    const scores = cells.map((cell) => cell?.score);
    return { ...student, cells, average: studentAverage(columns, scores) };
  });
  return { ...names, columns, rows };
}
