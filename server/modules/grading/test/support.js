import { randomUUID } from "node:crypto";
import { DAY } from "../../../../rules/schoolTime.js";
import { insertAll } from "../../../platform/database/queries.js";
import { CHOICE, ESSAY, publishExam, sitExam } from "../../../test/support/exams.js";
import { addPeople } from "../../accounts/index.js";

export const assessmentBody = (school, changes) => ({
  title: "Praktik Mengukur",
  kind: "practical",
  classId: school.classA.id,
  subjectId: school.subject.id,
  date: "2031-03-03",
  ...changes,
});

export const markEssay = (school, attempt, question, points, comment) =>
  school.teacher.send("PUT", `/attempts/${attempt.id}/marks/${question.id}`, { points, comment });

/** An exam of a 2-point choice and an 8-point essay, which the school's student has sat. */
export async function satWithEssay(school, changes) {
  const questions = [{ ...CHOICE, points: 2 }, ESSAY];
  const exam = await publishExam(school, { questions, ...changes });
  const attempt = await sitExam(school.student, exam, ["4", "Daun mengolah cahaya"]);
  return { exam, attempt, choice: exam.questions[0], essay: exam.questions[1] };
}

export const gradesIn = async (person, exam) =>
  (await person.get(`/grades?examId=${exam.id}`)).items;

/** Signed-in pupils, in the order of their names, without the cost of hashing their passcodes. */
export async function seatClass(school, classId, count) {
  const now = school.clock.now();
  const people = Array.from({ length: count }, (_, seat) => ({
    name: `Murid ${String(seat + 1).padStart(4, "0")}`,
    role: "student",
    studentNumber: randomUUID().slice(0, 13),
    passcodeHash: "unusable",
    classId,
  }));
  const profiles = await addPeople(school.db, people, now - DAY);
  const sessions = profiles.map(({ id }) => ({
    id,
    profileId: id,
    deviceId: id,
    generation: 0,
    expiresAt: now + DAY,
  }));
  await insertAll(school.db, "sessions", sessions);
  return profiles.map((profile) =>
    school.clientFor({ profile, accessToken: school.platform.callers.issueToken(profile.id, now) }),
  );
}
