import { afterAll, beforeAll, expect, test } from "vitest";
import { DAY, HOUR, MINUTE } from "../../../../rules/schoolTime.js";
import { publishExam, sitExam, startExam } from "../../../test/support/exams.js";
import { openSchool } from "../../../test/support/school.js";
import { sitting, WHY } from "./support.js";

let school;
beforeAll(async () => {
  school = await openSchool();
});
afterAll(() => school.close());

const change = (exam, signature, student, body) => {
  const [method, action] = signature.split(" ");
  return school.teacher.send(method, `/exams/${exam.id}/${action}`, {
    ...WHY,
    studentIds: [student.id],
    ...body,
  });
};

test("a proctor sees the token but no key or score, and stops hearing once removed", async () => {
  const exam = await publishExam(school);
  await sitExam(school.student, exam, ["4", "Bandung"]);
  const proctor = school.otherTeacher;
  const socket = await school.listen(proctor);
  const name = (proctorIds) =>
    school.admin.send("PUT", `/exams/${exam.id}/proctors`, { proctorIds });
  expect((await name([school.staff.id])).body.field).toBe("proctorIds");
  await name([proctor.id, school.teacher.id]);

  const board = await proctor.get(`/exams/${exam.id}/monitor`);
  expect(board.exam.accessToken).toBe(exam.accessToken);
  expect(board.staff.map(({ duty }) => duty)).toEqual(["author", "proctor"]);
  expect(JSON.stringify(board)).not.toMatch(/score|correctIndex|Jawa Barat/i);
  expect(await socket.emitWithAck("watch", `exam:${exam.id}`)).toBe(true);
  expect(socket.events[0]).toMatchObject(["notice", { href: `/portal/exams/${exam.id}/monitor` }]);

  await name([]);
  const room = school.platform.realtime.io.in(`exam:${exam.id}`);
  await expect.poll(async () => (await room.fetchSockets()).length).toBe(0);
  expect((await proctor.send("GET", `/exams/${exam.id}/monitor`)).status).toBe(404);
});

test("students are left out or added by name, but not out once they have started", async () => {
  const exam = await publishExam(school);
  await change(exam, "PUT listing", school.student, { listing: "left_out" });
  await change(exam, "PUT listing", school.otherStudent, { listing: "added" });
  expect(await school.teacher.get(`/exams/${exam.id}/monitor`)).toMatchObject({
    students: [{ studentId: school.otherStudent.id, className: "8B", listing: "added" }],
    leftOut: [{ studentId: school.student.id, className: "8A" }],
  });
  await expect(startExam(school.student, exam)).rejects.toThrow("404");
  await startExam(school.otherStudent, exam);
  const refused = await change(exam, "PUT listing", school.otherStudent, { listing: "left_out" });
  expect(refused.body.message).toBe("Bagas Pratama has already started this exam");
  expect((await change(exam, "PUT listing", school.staff, { listing: "added" })).status).toBe(400);
  await change(exam, "PUT listing", school.student, { listing: null });
  expect((await startExam(school.student, exam)).state).toBe("in_progress");
});

test("a make-up opens a closed exam for its absentee alone", async () => {
  const [absentee, truant] = [await school.add("student"), await school.add("student")];
  const { exam } = await sitting(school);
  await school.teacher.post(`/exams/${exam.id}/close`);
  school.clock.advance(DAY);
  const window = { opensAt: school.iso(HOUR), closesAt: school.iso(2 * HOUR) };
  const offer = (student, body = window) => change(exam, "POST make-ups", student, body);
  expect((await offer(school.student)).body.code).toBe("already_started");
  expect((await offer(school.otherStudent)).body.field).toBe("studentIds");
  const past = { opensAt: school.iso(-HOUR), closesAt: school.iso(-MINUTE) };
  expect((await offer(absentee, past)).body.field).toBe("closesAt");
  await offer(absentee);
  await offer(truant);
  await change(exam, "POST make-ups/cancel", truant);
  await expect(startExam(absentee, exam)).rejects.toThrow("exam_not_open");
  school.clock.advance(HOUR);
  expect((await startExam(absentee, exam)).deadline).toBe(school.iso(30 * MINUTE));
  await expect(startExam(truant, exam)).rejects.toThrow("exam_closed");
});

test("a make-up reaches a student who has since changed class", async () => {
  const mover = await school.add("student");
  const exam = await publishExam(school);
  school.clock.advance(DAY);
  const { id } = mover;
  await school.db
    .updateTable("profiles")
    .set({ classId: school.classB.id })
    .where("id", "=", id)
    .execute();
  await change(exam, "POST make-ups", mover, { opensAt: school.iso(), closesAt: school.iso(HOUR) });
  expect((await startExam(await school.signIn(mover), exam)).state).toBe("in_progress");
});
