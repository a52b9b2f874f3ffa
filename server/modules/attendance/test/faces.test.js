import { rm } from "node:fs/promises";
import { afterAll, beforeAll, expect, test } from "vitest";
import { addDays, DAY } from "../../../../rules/schoolTime.js";
import { mediaFileOf } from "../../../platform/media/store.js";
import { openSchool } from "../../../test/support/school.js";
import { createMatcher } from "../faces/matcher.js";
import { readFace } from "../faces/store.js";
import { erase, exportFor } from "../personalData.js";
import { addGate, attend, PHOTOS, setTime, todayOf } from "./support.js";

let school, gate, admin;
const logged = [];
beforeAll(async () => {
  school = await openSchool({
    logger: { level: "error", stream: { write: (line) => logged.push(line) } },
  });
  ({ admin } = school);
  gate = await addGate(school);
});
afterAll(() => school.close());

let variant = 0;
/** A photo whose bytes are new each time, so that it is not flagged as reused. */
async function fresh(photo) {
  const { default: sharp } = await import("sharp");
  return sharp(await photo())
    .extend({ top: (variant += 1) })
    .toBuffer();
}

/** Checks in on a new morning, runs `beforeJob` and the face job, and gives the record after them. */
async function checkedRecord(person, photo, beforeJob) {
  setTime(school, "06:55", addDays(todayOf(school), 1));
  const record = await attend(school, gate, person, { photo: photo && (await fresh(photo)) });
  expect(record.status).toBe("on_time");
  await beforeJob?.(record);
  await school.settle();
  return admin.get(`/attendance/records/${record.id}`);
}

const decide = (record, decision) =>
  admin.post(`/attendance/reviews/${record.evidence[0].id}`, { decision });

test("a first selfie is the reference, the same person matches it, and another is flagged", async () => {
  const { staff } = school;
  const first = await checkedRecord(staff, PHOTOS.reference, school.restart);
  expect(first.status).toBe("on_time");
  expect((await admin.get("/attendance/references?unconfirmed=true")).items).toMatchObject([
    { id: staff.id, referenceKey: first.inSelfieKey },
  ]);

  const same = await checkedRecord(staff, PHOTOS.samePerson);
  expect(same.status).toBe("on_time");
  expect(same.evidence[0].faceDistance).toBeGreaterThan(0);

  const other = await checkedRecord(staff, PHOTOS.otherPerson);
  expect(other).toMatchObject({ status: "flagged", flags: ["face_mismatch"] });
  expect((await admin.get("/attendance/reviews")).items).toMatchObject([
    {
      name: staff.name,
      selfieKey: other.inSelfieKey,
      referenceKey: first.inSelfieKey,
      distanceM: 10,
    },
  ]);

  await admin.put(`/attendance/references/${staff.id}`, { selfieKey: other.inSelfieKey });
  expect((await checkedRecord(staff, PHOTOS.otherPerson)).status).toBe("on_time");
  expect((await checkedRecord(staff, PHOTOS.samePerson)).flags).toEqual(["face_mismatch"]);
  await decide(other, "rejected");
  expect(await readFace(school.db, staff.id)).toMatchObject({ referenceKey: null, template: null });
});

test("no face, or two, is flagged and makes no reference", async () => {
  for (const photo of [undefined, PHOTOS.twoPeople])
    expect((await checkedRecord(school.teacher, photo)).flags).toEqual(["no_single_face"]);
  expect((await school.teacher.get("/attendance/face")).referenceKey).toBeNull();
});

test("a check that cannot run flags the record with that reason", async () => {
  const loseFile = (record) => rm(mediaFileOf(school.platform.config, record.inSelfieKey));
  expect((await checkedRecord(school.teacher, PHOTOS.reference, loseFile)).flags).toEqual([
    "check_failed",
  ]);
  expect(logged.join()).toContain("A selfie could not be checked");
});

test("declining deletes the template, and leaves the comparing to an admin", async () => {
  const { counselor } = school;
  await checkedRecord(counselor, PHOTOS.reference);
  expect((await readFace(school.db, counselor.id)).template).toHaveLength(128);
  await counselor.put("/attendance/face", { consent: "declined" });
  expect((await checkedRecord(counselor, PHOTOS.samePerson)).flags).toEqual(["compare_by_eye"]);
  expect((await readFace(school.db, counselor.id)).template).toBeNull();
});

test("nobody reviews their own record or reference", async () => {
  const record = await checkedRecord(admin);
  await expect(decide(record, "approved")).rejects.toThrow("own_record");
  await expect(
    admin.put(`/attendance/references/${admin.id}`, { selfieKey: record.inSelfieKey }),
  ).rejects.toThrow("own_record");
});

test("old selfies go, but for references and those under review, and erasure takes the rest", async () => {
  const person = school.otherTeacher;
  const records = [];
  for (const photo of [PHOTOS.reference, PHOTOS.samePerson, PHOTOS.otherPerson])
    records.push(await checkedRecord(person, photo));
  const statuses = async (days) => {
    school.clock.advance(days * DAY);
    await school.settle();
    // Sessions would have lapsed by now.
    const reader = await school.signIn(person);
    return Promise.all(
      records.map(
        async ({ inSelfieKey }) => (await reader.send("GET", `/media/${inSelfieKey}`)).status,
      ),
    );
  };
  expect(await statuses(88)).toEqual([200, 200, 200]);
  expect(await statuses(3)).toEqual([200, 404, 200]);

  expect((await exportFor(school.db, person.id)).attendanceEvidence).toHaveLength(3);
  const keys = await school.db.transaction().execute((trx) => erase(trx, person.id));
  expect(keys.sort()).toEqual([records[0].inSelfieKey, records[2].inSelfieKey].sort());
  expect(await exportFor(school.db, person.id)).toMatchObject({
    attendanceRecords: [],
    attendanceEvidence: [],
    attendanceFace: { template: null },
  });
});

test("the models load on demand and unload when idle", async () => {
  const matcher = createMatcher({ idleMs: 1 });
  expect(matcher.isLoaded()).toBe(false);
  expect(await matcher.templateOf(await PHOTOS.reference())).toHaveLength(128);
  expect(matcher.isLoaded()).toBe(true);
  await expect.poll(matcher.isLoaded).toBe(false);
});
