import { randomUUID } from "node:crypto";
import { afterAll, beforeAll, expect, test } from "vitest";
import { MINUTE } from "../../../../rules/schoolTime.js";
import { openSchool, PASSCODE } from "../../../test/support/school.js";
import { erase } from "../personalData.js";
import { THREAD, withOwnPasscodes } from "./support.js";

let school;
beforeAll(async () => {
  school = await openSchool();
  await withOwnPasscodes(school, school.student, school.counselor);
});
afterAll(() => school.close());

const open = async (student, changes) =>
  `/curhat/threads/${(await student.post("/curhat/threads", { ...THREAD, ...changes })).id}`;
const topicsOf = async (person, query = "") =>
  (await person.get(`/curhat/threads?${query}`)).items.map(({ topic }) => topic);
const choosePasscode = (person, currentPasscode) =>
  person.put("/me/passcode", { currentPasscode, passcode: "pilihan-sendiri" });

test("the inbox has open threads, unread ones first, across pages", async () => {
  const { student, counselor } = school;
  const paths = {};
  for (const topic of ["unread, old", "read", "closed", "unread, new"]) {
    school.clock.advance(MINUTE);
    paths[topic] = await open(student, { topic });
  }
  await counselor.post(`${paths.read}/read`);
  await counselor.post(`${paths.closed}/close`);
  expect(await topicsOf(counselor)).toEqual(["unread, new", "unread, old", "read"]);
  const { nextCursor } = await counselor.get("/curhat/threads?limit=1");
  expect(await topicsOf(counselor, `cursor=${nextCursor}`)).toEqual(["unread, old", "read"]);
  expect(await topicsOf(counselor, "status=closed")).toEqual(["closed"]);
  expect(await topicsOf(student)).toHaveLength(4);
  expect((await counselor.get("/curhat/status")).unreadCount).toBe(2);
});

test("a reply signals ids alone, and stays unread until it has been seen", async () => {
  const { student, counselor } = school;
  const path = await open(student);
  const thread = await student.get(path);
  const socket = await school.listen(student);
  const reply = await counselor.post(`${path}/messages`, { text: "Silakan" });
  await expect
    .poll(() => socket.events)
    .toEqual([
      ["curhat.message", { threadId: thread.id, messageId: reply.id }],
      ["notice", { kind: "curhat", href: `/curhat/${thread.id}` }],
    ]);
  await student.post(`${path}/read`, { upTo: thread.lastMessageAt });
  expect(await student.get(path)).toMatchObject({
    unreadForStudent: true,
    unreadForCounselor: false,
  });
  await student.post(`${path}/read`, { upTo: reply.createdAt });
  expect((await student.get(path)).unreadForStudent).toBe(false);
});

test("a closed thread can be read but not written in, and repeats are stored once", async () => {
  const { student, counselor } = school;
  const requestId = randomUUID();
  const path = await open(student, { requestId });
  expect(await open(student, { requestId })).toBe(path);
  const last = { text: "Terima kasih", requestId: randomUUID() };
  await student.post(`${path}/messages`, last);
  await counselor.post(`${path}/close`);
  await student.post(`${path}/messages`, last);
  for (const person of [student, counselor])
    expect((await person.send("POST", `${path}/messages`, { text: "Lagi" })).body.code).toBe(
      "thread_closed",
    );
  const { items } = await student.get(`${path}/messages`);
  expect(items.map(({ text }) => text)).toEqual([THREAD.text, last.text]);
});

test("a school-issued passcode opens nothing, for a student or a counselor", async () => {
  const path = await open(school.student);
  const [student, counselor] = [await school.add("student"), await school.add("counselor")];
  const refused = await Promise.all([
    student.send("POST", "/curhat/threads", THREAD),
    student.send("GET", "/curhat/threads"),
    ...["/curhat/threads", `${path}/messages`, "/curhat/log"].map((url) =>
      counselor.send("GET", url),
    ),
  ]);
  expect(refused.map(({ body }) => body.code)).toEqual(Array(5).fill("own_passcode_required"));
  await choosePasscode(student, PASSCODE);
  expect(await topicsOf(student)).toEqual([]);
});

test("a passcode reset seals earlier threads until a counselor confirms who the student is", async () => {
  const { counselor } = school;
  const student = await school.add("student");
  await withOwnPasscodes(school, student);
  const path = await open(student, { topic: "before" });
  await school.db
    .updateTable("accounts")
    .set({ passcodeIssued: true, passcodeResetAt: school.clock.now() })
    .where("id", "=", student.authId)
    .execute();
  expect((await counselor.send("POST", `${path}/unseal`)).body.code).toBe(
    "student_passcode_issued",
  );

  await choosePasscode(student, PASSCODE);
  const socket = await school.listen(student);
  await counselor.post(`${path}/messages`, { text: "Apa kabar?" });
  expect((await student.send("GET", `${path}/messages`)).status).toBe(404);
  expect((await student.send("POST", `${path}/unseal`)).status).toBe(404);
  expect(await student.get("/curhat/status")).toMatchObject({
    awaitsConfirmation: true,
    unreadCount: 0,
  });
  school.clock.advance(MINUTE);
  const later = await open(student, { topic: "after" });
  expect(await topicsOf(student)).toEqual(["after"]);
  await expect.poll(() => socket.events.length).toBe(1);
  expect(later).toContain(socket.events[0][1].threadId);
  expect((await counselor.get(path)).sealed).toBe(true);

  await counselor.post(`${path}/unseal`);
  expect(await topicsOf(student)).toEqual(["after", "before"]);
  expect(await student.get("/curhat/status")).toMatchObject({
    awaitsConfirmation: false,
    unreadCount: 1,
  });
});

test("erasing a student deletes their threads", async () => {
  const path = await open(school.student);
  await school.db.transaction().execute((trx) => erase(trx, school.student.id));
  expect((await school.counselor.send("GET", `${path}/messages`)).status).toBe(404);
});
