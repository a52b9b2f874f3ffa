import { randomUUID } from "node:crypto";
import { readSheet } from "read-excel-file/node";
import { afterEach, beforeEach, expect, test } from "vitest";
import { openSchool } from "../../../test/support/school.js";
import { erase, exportFor } from "../personalData.js";
import { addSlot, callRoll, lessonPath, lessonsFor, MONDAY, travelTo } from "./support.js";

let school;
let slot;
beforeEach(async () => {
  school = await openSchool();
  slot = await addSlot(school);
});
afterEach(() => school.close());

const recapOf = (client, query = "") =>
  client.get(`/classes/${school.classA.id}/roll-recap?month=2031-03${query}`);

test("everyone is present but the exceptions, and the recap and its spreadsheet count them", async () => {
  const { teacher, student, db } = school;
  const classmate = await school.add("student", { name: "=Zaki" });
  const second = await addSlot(school, { start: "09:00", end: "10:00" });
  await callRoll(teacher, slot, MONDAY, [[student, "alpa"]]);
  await callRoll(teacher, slot, MONDAY, [
    [student, "sakit"],
    [classmate, "izin"],
  ]);
  expect((await teacher.get(`${lessonPath(second)}/roll-call`)).students[1]).toMatchObject({
    name: "Alya Ramadhani",
    mark: null,
    earlierMark: "sakit",
  });
  await callRoll(teacher, second, MONDAY, [[student, "sakit"]]);
  travelTo(school, "2031-03-10");
  await callRoll(teacher, slot, "2031-03-10", [[student, "late"]]);

  expect(await recapOf(teacher)).toMatchObject({
    lessonCount: 3,
    students: [
      { name: "=Zaki", present: 2, izin: 1, rate: 66.7 },
      { name: "Alya Ramadhani", present: 0, sakit: 2, alpa: 0, late: 1, rate: 33.3 },
    ],
  });
  const file = await teacher.get(
    `/classes/${school.classA.id}/roll-recap/xlsx?month=2031-03&unit=day`,
  );
  expect((await readSheet(file)).slice(3)).toEqual([
    ["=Zaki", classmate.studentNumber, 2, 0, 0, 0, 0, 100],
    ["Alya Ramadhani", student.studentNumber, 0, 0, 1, 0, 1, 50],
  ]);
  expect((await recapOf(teacher, `&subjectId=${randomUUID()}`)).students).toEqual([]);
  const log = db.selectFrom("auditLog").selectAll().where("action", "=", "roll_call.corrected");
  expect(await log.execute()).toHaveLength(1);

  expect((await exportFor(db, student.id)).rollCallMarks).toHaveLength(3);
  expect((await exportFor(db, teacher.id)).lessons).toHaveLength(3);
  await erase(db, student.id);
  expect((await exportFor(db, student.id)).rollCallMarks).toEqual([]);
});

test("a roll keeps the class of its day after a transfer", async () => {
  const { teacher, student, classB, db } = school;
  await callRoll(teacher, slot, MONDAY, [[student, "izin"]]);
  travelTo(school, "2031-03-05");
  const now = school.clock.now();
  await db
    .updateTable("enrolments")
    .set({ leftAt: now })
    .where("studentId", "=", student.id)
    .execute();
  await db
    .insertInto("enrolments")
    .values({ classId: classB.id, studentId: student.id, joinedAt: now })
    .execute();
  await school.add("student", { name: "Citra Baru" });
  travelTo(school, "2031-03-10");
  await callRoll(teacher, slot, "2031-03-10");

  expect((await teacher.get(`${lessonPath(slot)}/roll-call`)).students).toMatchObject([
    { name: "Alya Ramadhani", mark: "izin" },
  ]);
  expect((await recapOf(teacher)).students).toMatchObject([
    { name: "Alya Ramadhani", total: 1, izin: 1 },
    { name: "Citra Baru", total: 1, present: 1 },
  ]);
});

test("a roll is refused early, for a cancelled lesson or a stranger, and a substitute may call it", async () => {
  const { teacher, otherTeacher, otherStudent } = school;
  await expect(callRoll(teacher, slot, "2031-03-10")).rejects.toThrow("lesson_not_yet");
  await expect(callRoll(teacher, slot, MONDAY, [[otherStudent, "alpa"]])).rejects.toThrow(
    "not_on_roll",
  );
  await teacher.put(lessonPath(slot), { cancelled: true });
  await expect(callRoll(teacher, slot, MONDAY)).rejects.toThrow("lesson_cancelled");

  await teacher.put(lessonPath(slot), { substituteId: otherTeacher.id });
  await expect(otherTeacher.put(lessonPath(slot), { cancelled: true })).rejects.toThrow("404");
  expect((await callRoll(otherTeacher, slot, MONDAY)).lesson.rollCalled).toBe(true);
  await expect(teacher.put(lessonPath(slot), { cancelled: true })).rejects.toThrow(
    "roll_already_called",
  );
  await expect(recapOf(otherTeacher)).rejects.toThrow("404");
});

test("Home asks for the rolls of lessons that have begun, but not on a holiday", async () => {
  const { teacher, otherTeacher, student, db } = school;
  const slots = [slot];
  for (const weekday of [2, 3, 4, 5, 6]) slots.push(await addSlot(school, { weekday }));
  await callRoll(teacher, slot, MONDAY);
  await teacher.put(lessonPath(slots[1], "2031-03-04"), { cancelled: true });
  await teacher.put(lessonPath(slots[2], "2031-03-05"), { substituteId: otherTeacher.id });
  const days = { fromDate: "2031-03-06", toDate: "2031-03-06" };
  await db
    .insertInto("attendanceHolidays")
    .values({ id: randomUUID(), name: "Nyepi", createdAt: 0, ...days })
    .execute();
  travelTo(school, "2031-03-08", "07:29");
  await addSlot(school, { weekday: 5, start: "10:00", end: "11:00" });

  const askedOf = async (client) =>
    (await client.get("/teaching/to-do")).rollCalls.map(({ date }) => date);
  expect(await askedOf(teacher)).toEqual(["2031-03-07"]);
  expect(await askedOf(otherTeacher)).toEqual(["2031-03-05"]);
  expect(await lessonsFor(student, "2031-03-06")).toMatchObject([{ holiday: "Nyepi" }]);
});
