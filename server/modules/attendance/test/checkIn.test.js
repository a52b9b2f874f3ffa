import { createHmac } from "node:crypto";
import { afterAll, beforeAll, beforeEach, expect, test } from "vitest";
import { DAY, MINUTE, weekdayOf } from "../../../../rules/schoolTime.js";
import { openSchool } from "../../../test/support/school.js";
import {
  addGate,
  attend,
  blankPhoto,
  currentCode,
  GATE,
  readingAt,
  scanBody,
  selfieBody,
  setTime,
  todayOf,
} from "./support.js";

let school, gate, staff, admin;
beforeAll(async () => {
  school = await openSchool();
  ({ staff, admin } = school);
  gate = await addGate(school);
});
beforeEach(() => {
  school.clock.advance(weekdayOf(todayOf(school)) === 6 ? 2 * DAY : DAY);
  setTime(school, "06:55");
});
afterAll(() => school.close());

const scan = async (changes, headers) =>
  staff.send("POST", "/attendance/scans", await scanBody(school, gate, changes), headers);
const refusalOf = async (changes) => (await scan(changes)).body.code;
const checkIn = (body, person = staff) => person.send("POST", "/attendance/check-in", body);
const ownRecord = async (person = staff) => (await person.get("/attendance/today")).record;

test("Acceptance 6: Check-in on time", async () => {
  expect(await attend(school, gate, staff)).toMatchObject({
    status: "on_time",
    date: todayOf(school),
    checkInAt: school.iso(),
    checkOutAt: null,
    locationId: gate.id,
    distanceM: 10,
    inLng: GATE.lng,
  });
});

test("Acceptance 7: Out of range", async () => {
  expect((await scan(readingAt(300))).body).toMatchObject({
    message: "Move closer to the location",
    details: { fault: "too_far", distanceM: 300 },
  });
  expect((await scan({ accuracyM: 51 })).body).toMatchObject({
    message: "Move closer to the location",
    details: { fault: "weak_signal" },
  });
  expect(
    (await checkIn({ ...(await selfieBody(school, gate, staff)), ...readingAt(300) })).body.code,
  ).toBe("out_of_range");
  expect(await ownRecord()).toBeNull();
});

test("Acceptance 8: Double check-in", async () => {
  setTime(school, "07:02");
  await attend(school, gate, staff);
  setTime(school, "07:30");
  expect(await scan()).toMatchObject({
    status: 409,
    body: { message: "Already checked in 07:02" },
  });
});

test("check-ins sent at once make one record", async () => {
  const bodies = [await selfieBody(school, gate, staff), await selfieBody(school, gate, staff)];
  const replies = await Promise.all([...bodies, ...bodies].map((body) => checkIn(body)));
  expect(replies.map(({ body }) => body.code).sort()).toEqual([
    ...Array(3).fill("already_checked_in"),
    undefined,
  ]);
});

test("a code is good for a minute either side, and cannot be altered", async () => {
  const code = await currentCode(school, gate);
  const outcomes = [];
  for (const time of ["06:53", "06:54", "06:56", "06:57"]) {
    setTime(school, time);
    outcomes.push(await refusalOf({ code }));
  }
  expect(outcomes).toEqual(["expired_code", undefined, undefined, "expired_code"]);
  const [, id, slot, hmac] = code.split(":");
  for (const altered of [
    `attn:${id}:${Number(slot) + 2}:${hmac}`,
    `attn:${id}:0:${hmac}`,
    `attn:${staff.id}:${slot}:${hmac}`,
    "halo",
  ])
    expect(await refusalOf({ code: altered })).toBe("invalid_code");
});

test("a printed code signs the location alone, is flagged in a browser, and can be revoked", async () => {
  const path = `/attendance/locations/${gate.id}/printed-code`;
  const { code } = await admin.post(path);
  const { printSecret } = await school.db
    .selectFrom("attendanceLocations")
    .selectAll()
    .where("id", "=", gate.id)
    .executeTakeFirst();
  expect(code).toBe(
    `attn:${gate.id}:0:${createHmac("sha256", printSecret).update(gate.id).digest("hex").slice(0, 32)}`,
  );
  expect(await admin.post(path)).toEqual({ code });
  expect((await attend(school, gate, school.teacher, { code })).status).toBe("on_time");

  const { ticket } = (await scan({ code }, { origin: school.url })).body;
  await admin.delete(path);
  expect(await refusalOf({ code })).toBe("invalid_code");
  expect((await admin.post(path)).code).not.toBe(code);
  const { body } = await checkIn({
    ticket,
    selfieKey: (await staff.upload("selfie", await blankPhoto())).key,
    ...readingAt(),
  });
  expect(body).toMatchObject({ status: "flagged", flags: ["printed_in_browser"] });
});

test("a display link holds an hour of codes, which die with it", async () => {
  const path = `/attendance/locations/${gate.id}/display`;
  const feed = `/attendance/display/${new URL((await admin.post(path)).displayUrl).searchParams.get("key")}`;
  const { codes } = await school.anonymous.get(feed);
  school.clock.advance(45 * MINUTE);
  expect(await refusalOf({ code: codes[45] })).toBeUndefined();
  await admin.delete(path);
  expect(await refusalOf({ code: codes[45] })).toBe("invalid_code");
  expect((await school.anonymous.send("GET", feed)).status).toBe(404);
});

test("a location that is off takes no scan, and a used one cannot be deleted", async () => {
  const side = await addGate(school);
  const path = `/attendance/locations/${side.id}`;
  await attend(school, side, school.teacher);
  await admin.put(path, { ...GATE, active: false });
  expect(await refusalOf({ code: await currentCode(school, side) })).toBe("invalid_code");
  expect((await admin.send("DELETE", path)).body.code).toBe("location_in_use");
});

test.each([
  [3 * MINUTE, { status: "on_time", flags: [] }],
  [3 * MINUTE + 1, { status: "flagged", flags: ["late_selfie"], lateMin: 0 }],
  [DAY, { code: "invalid_ticket" }],
])("a selfie %i ms after a 07:15 scan gives %j", async (delay, outcome) => {
  setTime(school, "07:15");
  const scannedAt = school.iso();
  const body = await selfieBody(school, gate, staff);
  school.clock.advance(delay);
  expect((await checkIn(body)).body).toMatchObject(
    outcome.code ? outcome : { ...outcome, checkInAt: scannedAt },
  );
});

test("a ticket and a selfie are their owner's, on the device that scanned", async () => {
  const [own, theirs] = [
    await selfieBody(school, gate, staff),
    await selfieBody(school, gate, school.teacher),
  ];
  expect((await checkIn({ ...own, ticket: theirs.ticket })).body.field).toBe("ticket");
  expect((await checkIn({ ...own, selfieKey: theirs.selfieKey })).body.field).toBe("selfieKey");
  expect((await checkIn(own, await school.signIn(staff))).body.field).toBe("ticket");
  expect((await staff.send("POST", "/attendance/check-out", own)).body.field).toBe("ticket");
  const statusAs = async (reader) => (await reader.send("GET", `/media/${own.selfieKey}`)).status;
  expect(await Promise.all([staff, admin, school.teacher, school.student].map(statusAs))).toEqual([
    200, 200, 404, 404,
  ]);
});

test("check-out follows check-in, from 13:00, once", async () => {
  const direction = "out";
  expect(await refusalOf({ direction })).toBe("not_checked_in");
  setTime(school, "07:16");
  expect(await attend(school, gate, staff)).toMatchObject({ status: "late", lateMin: 16 });
  setTime(school, "12:59");
  expect((await scan({ direction })).body.message).toBe("Check-out opens at 13:00");
  setTime(school, "13:00");
  const record = await attend(school, gate, staff, { direction });
  expect(record).toMatchObject({ status: "late", checkOutAt: school.iso() });
  expect(record.outSelfieKey).not.toBe(record.inSelfieKey);
  expect((await scan({ direction })).body.message).toBe("Already checked out 13:00");
});

test("a mocked location, a reused photo and a shared device are each flagged by name", async () => {
  const photo = await blankPhoto();
  expect((await attend(school, gate, school.counselor, { mocked: true, photo })).flags).toEqual([
    "mocked_location",
  ]);
  expect((await attend(school, gate, school.otherTeacher, { photo })).flags).toEqual([
    "reused_photo",
  ]);
  await attend(school, gate, staff);
  await attend(school, gate, await school.signIn(school.teacher, staff.deviceId));
  for (const person of [staff, school.teacher])
    expect(await ownRecord(person)).toMatchObject({ status: "flagged", flags: ["shared_device"] });
});

test("the board hears of a check-in, and only an admin may watch it", async () => {
  const [watcher, outsider] = await Promise.all(
    [admin, school.teacher].map((person) => school.listen(person)),
  );
  expect(
    await Promise.all(
      [watcher, outsider].map((socket) => socket.emitWithAck("watch", "attendance")),
    ),
  ).toEqual([true, false]);
  await attend(school, gate, staff);
  await expect.poll(() => watcher.events).toEqual([["attendance.updated", {}]]);
  expect(outsider.events).toEqual([]);
});

test.each([
  [{ lat: 91 }, "lat"],
  [{ accuracyM: -1 }, "accuracyM"],
  [{ accuracyM: null }, "accuracyM"],
  [{ direction: "up" }, "direction"],
  [{ code: "x".repeat(201) }, "code"],
])("a scan with %j names the field", async (changes, field) => {
  expect(await scan(changes)).toMatchObject({ status: 400, body: { field } });
});
