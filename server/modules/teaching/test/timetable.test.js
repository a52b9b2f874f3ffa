import { afterEach, beforeEach, expect, test } from "vitest";
import { openSchool } from "../../../test/support/school.js";
import { addSlots } from "../index.js";
import {
  addSlot,
  callRoll,
  lessonPath,
  lessonsFor,
  MONDAY,
  slotBody,
  travelTo,
} from "./support.js";

const NEXT_MONDAY = "2031-03-10";

let school;
let slot;
beforeEach(async () => {
  school = await openSchool();
  slot = await addSlot(school);
});
afterEach(() => school.close());

const tryAdding = (changes) =>
  school.admin.send("POST", "/schedule-slots", slotBody(school, changes));

test("a double booking is refused by name, also in a race or in bulk, and back to back is fine", async () => {
  const { otherTeacher, classB, staff, admin, db } = school;
  expect(
    await tryAdding({ teacherId: otherTeacher.id, start: "08:59", end: "10:00" }),
  ).toMatchObject({
    status: 409,
    body: { message: "Clash: class 8A already has Matematika on Monday at 07:30–09:00" },
  });
  expect((await tryAdding({ classId: classB.id })).body.message).toBe(
    "Clash: Ratna Kusumawati already teaches Matematika to 8A on Monday at 07:30–09:00",
  );
  expect((await tryAdding({ weekday: 2, teacherId: staff.id })).body.field).toBe("teacherId");
  expect((await tryAdding({ weekday: 2, end: "07:30" })).body.field).toBe("end");

  const race = await Promise.all(
    [1, 2, 3, 4].map(() => tryAdding({ start: "09:00", end: "10:00" })),
  );
  expect(race.map(({ status }) => status).sort()).toEqual([200, 409, 409, 409]);

  const batch = [2, 3, 2].map((weekday) => slotBody(school, { weekday }));
  await expect(
    db.transaction().execute((trx) => addSlots(trx, { now: school.clock.now() }, batch)),
  ).rejects.toMatchObject({ code: "class_clash", values: { details: { index: 2 } } });
  expect((await admin.get("/schedule-slots")).items).toHaveLength(2);
  expect((await school.otherStudent.get("/schedule-slots")).items).toEqual([]);
});

test("a class hears of a cancellation, a move and a substitute, each for one date alone", async () => {
  const { teacher, otherTeacher, student, otherStudent, classA } = school;
  const socket = await school.listen(student);
  const change = (body) => teacher.put(lessonPath(slot, NEXT_MONDAY), body);

  await change({ cancelled: true, note: "Rapat dinas" });
  await expect.poll(() => socket.events).toEqual([["timetable.changed", {}]]);
  expect(await lessonsFor(student, MONDAY, "2031-03-17")).toMatchObject([
    { cancelled: false },
    { date: NEXT_MONDAY, cancelled: true, note: "Rapat dinas" },
    { cancelled: false },
  ]);
  expect(await lessonsFor(otherStudent, MONDAY, MONDAY, { classId: classA.id })).toEqual([]);

  const movedTo = { date: "2031-03-20", start: "10:00", end: "11:30" };
  await change({ movedTo, substituteId: otherTeacher.id });
  const moved = { ...movedTo, plannedDate: NEXT_MONDAY, substituteName: "Hendra Gunawan" };
  for (const client of [student, teacher])
    expect(await lessonsFor(client, NEXT_MONDAY)).toMatchObject([moved]);
  for (const client of [student, teacher, otherTeacher])
    expect(await lessonsFor(client, movedTo.date)).toMatchObject([moved]);

  await change({});
  expect(await lessonsFor(student, movedTo.date)).toEqual([]);
  expect(await lessonsFor(otherTeacher, NEXT_MONDAY, movedTo.date)).toEqual([]);
});

test("a move, a substitute or a restored lesson cannot double-book anyone", async () => {
  const { teacher, otherTeacher, classB } = school;
  await addSlot(school, { classId: classB.id, teacherId: otherTeacher.id });
  const tuesday = await addSlot(school, { weekday: 2 });
  const refusalOf = async (path, body) => (await teacher.send("PUT", path, body)).body;
  const movedTo = { date: "2031-03-04", start: "08:00", end: "09:30" };

  expect((await refusalOf(lessonPath(slot), { substituteId: otherTeacher.id })).message).toMatch(
    "Hendra Gunawan already teaches Matematika to 8B",
  );
  expect((await refusalOf(lessonPath(slot), { movedTo })).code).toBe("class_clash");
  expect(
    (await refusalOf(lessonPath(slot), { movedTo: { ...movedTo, date: "2031-03-01" } })).code,
  ).toBe("moved_to_past");
  expect((await refusalOf(lessonPath(slot, "2031-03-05"), {})).code).toBe("not_found");

  await teacher.put(lessonPath(tuesday, movedTo.date), { cancelled: true });
  await teacher.put(lessonPath(slot), { movedTo });
  expect((await refusalOf(lessonPath(tuesday, movedTo.date), {})).code).toBe("class_clash");
});

test("editing or deleting a slot leaves its past lessons and roll calls as they were", async () => {
  const { admin, teacher, otherTeacher, student, classA, classB } = school;
  await callRoll(teacher, slot, MONDAY, [[student, "sakit"]]);
  travelTo(school, NEXT_MONDAY, "12:00");
  await teacher.put(lessonPath(slot, "2031-03-17"), { cancelled: true });
  const past = () =>
    Promise.all([
      lessonsFor(student, MONDAY, NEXT_MONDAY),
      teacher.get(`${lessonPath(slot)}/roll-call`),
      teacher.get(`/classes/${classA.id}/roll-recap?month=2031-03`),
    ]);
  const before = await past();
  expect(before[0]).toHaveLength(2);

  const edit = (changes) => admin.put(`/schedule-slots/${slot.id}`, slotBody(school, changes));
  await edit({ start: "07:40" });
  expect(await lessonsFor(student, "2031-03-17")).toMatchObject([
    { cancelled: true, start: "07:40" },
  ]);

  await edit({ classId: classB.id, teacherId: otherTeacher.id });
  expect(await past()).toEqual(before);
  expect(await lessonsFor(student, "2031-03-17")).toEqual([]);
  expect(await lessonsFor(otherTeacher, MONDAY, "2031-03-17")).toMatchObject([
    { date: "2031-03-17", className: "8B", cancelled: false },
  ]);

  await admin.delete(`/schedule-slots/${slot.id}`);
  expect(await past()).toEqual(before);
  expect(await lessonsFor(otherTeacher, "2031-03-17")).toEqual([]);
});

test("a timetable replaced at noon does not give the morning's lesson twice", async () => {
  const { admin, otherTeacher, student } = school;
  travelTo(school, NEXT_MONDAY, "12:00");
  await admin.delete(`/schedule-slots/${slot.id}`);
  await addSlot(school, { teacherId: otherTeacher.id });
  await addSlot(school, { start: "13:00", end: "14:00" });
  expect(await lessonsFor(student, NEXT_MONDAY, "2031-03-17")).toMatchObject([
    { date: NEXT_MONDAY, teacherName: "Ratna Kusumawati" },
    { date: NEXT_MONDAY, start: "13:00" },
    { date: "2031-03-17", teacherName: "Hendra Gunawan" },
    { date: "2031-03-17", start: "13:00" },
  ]);
});
