import { mkdirSync, readdirSync, rmSync, writeFileSync } from "node:fs";
import path from "node:path";
import { afterAll, beforeAll, expect, test } from "vitest";
import { DAY, HOUR, MINUTE } from "../../../../rules/schoolTime.js";
import { openSchool, startServer } from "../../../test/support/school.js";

const options = { env: { BACKUP_DAYS: "2" }, logger: false };
let school, second, folder;
beforeAll(async () => {
  school = await openSchool(options);
  second = await startServer({ ...options, store: school.store });
  ({ folder } = await school.admin.get("/backups"));
});
afterAll(async () => {
  await second.close();
  await school.close();
});

/** The second server's clock is a minute ahead, so a backup of its own would have another name. */
async function wait(ms) {
  school.clock.advance(ms);
  second.clock.set(school.clock.now() + MINUTE);
  await Promise.all([school.settle(), second.settle()]);
  return readdirSync(folder)
    .map((name) => name.replace(/-\d{4}\.backup$/, ""))
    .sort();
}

test("two servers make one backup a night, and keep the latest days and everyone else's files", async () => {
  mkdirSync(folder);
  writeFileSync(path.join(folder, "catatan.txt"), "");
  expect(await wait(17 * HOUR)).toEqual(["catatan.txt"]);
  expect(await wait(HOUR)).toEqual(["catatan.txt", "school-2031-03-04"]);
  expect(await wait(HOUR)).toHaveLength(2);
  await wait(DAY);
  // A computer that was off for some nights makes one backup when it starts.
  expect(await wait(5 * DAY)).toEqual(["catatan.txt", "school-2031-03-05", "school-2031-03-10"]);
  expect(await school.admin.get("/backups")).toMatchObject({
    lastSuccess: { missingImages: 0 },
    lastFailure: null,
    nextAt: school.iso(23 * HOUR),
  });
});

test("a failure is shown beside the last success, until a backup works", async () => {
  const { admin } = school;
  async function backUpNow() {
    await admin.post("/backups");
    expect((await admin.get("/backups")).isRunning).toBe(true);
    await school.settle();
    return admin.get("/backups");
  }
  const { lastSuccess } = await admin.get("/backups");
  rmSync(folder, { recursive: true });
  writeFileSync(folder, "not a folder");
  expect(await backUpNow()).toMatchObject({
    lastSuccess,
    lastFailure: { cause: expect.stringContaining(folder) },
    isRunning: false,
  });
  rmSync(folder);
  expect(await backUpNow()).toMatchObject({ lastSuccess: { at: school.iso() }, lastFailure: null });
});
