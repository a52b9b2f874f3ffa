import { unzipSync, strFromU8 } from "fflate";
import { readSheet } from "read-excel-file/node";
import { afterAll, beforeAll, describe, expect, test } from "vitest";
import { openSchool, startServer } from "../../../test/support/school.js";
import { addGate, attend, scanBody, setTime } from "./support.js";

const march = (day) => `2031-03-${String(day).padStart(2, "0")}`;

describe.each(["Asia/Jakarta", "Asia/Jayapura"])("a fortnight in %s", (timeZone) => {
  let school, gate, admin, person;
  const ask = (body) => person.post("/attendance/requests", { reason: "Ada alasannya", ...body });
  const decide = ({ id }, decision = "approved") =>
    admin.post(`/attendance/requests/${id}/decision`, { decision });
  const dayOf = async (day) =>
    (await person.get("/attendance/history?month=2031-03")).days[day - 1];
  const stateNow = async () =>
    (await admin.get("/attendance/board")).people.find(({ id }) => id === person.id).state;

  function arrive(day, time, options) {
    setTime(school, time, march(day));
    return attend(school, gate, person, options);
  }

  async function review({ id }, decision) {
    const { evidence } = await admin.get(`/attendance/records/${id}`);
    await admin.post(`/attendance/reviews/${evidence[0].id}`, { decision });
  }

  beforeAll(async () => {
    school = await openSchool({ timeZone });
    ({ admin } = school);
    gate = await addGate(school);
    person = await school.add("staff", {
      name: "=SUM(A1) Budi",
      employeeNumber: "198703152010011004",
    });
  });
  afterAll(() => school.close());

  test("the board follows a day, and approved early leave opens the check-out", async () => {
    expect(await stateNow()).toBe("not_yet");
    await arrive(4, "06:55");
    expect(await stateNow()).toBe("in");
    const request = await ask({ kind: "early_leave", fromDate: march(4), checkOutTime: "10:00" });
    await expect(arrive(4, "10:00", { direction: "out" })).rejects.toThrow("opens at 13:00");
    await decide(request);
    await arrive(4, "10:00", { direction: "out" });
    expect(await stateNow()).toBe("out");
  });

  test("approving a late, flagged record leaves it late", async () => {
    await review(await arrive(5, "07:20", { mocked: true }), "approved");
    expect(await dayOf(5)).toMatchObject({
      category: "late",
      record: { status: "approved", lateMin: 20 },
    });
    expect(await stateNow()).toBe("late");
  });

  test("a rejected record is an absence until a correction is approved", async () => {
    await review(await arrive(6, "07:40", { mocked: true }), "rejected");
    expect(await dayOf(6)).toMatchObject({ category: "absent", record: { status: "rejected" } });
    const correction = { kind: "correction", fromDate: march(6) };
    await expect(ask({ ...correction, checkInTime: "09:00" })).rejects.toThrow(
      "correction_in_future",
    );
    await expect(ask({ ...correction, checkOutTime: "07:30" })).rejects.toThrow(
      "correction_needs_check_in",
    );
    const request = await ask({ ...correction, checkInTime: "07:05" });
    await decide(request);
    expect(await dayOf(6)).toMatchObject({
      category: "on_time",
      record: { status: "approved", inCorrected: true },
    });
    await expect(decide(request, "rejected")).rejects.toThrow("request_decided");
    await expect(ask({ ...correction, checkOutTime: "07:00" })).rejects.toThrow(
      "correction_out_of_order",
    );
  });

  test("a correction mends a dead phone and a forgotten check-out", async () => {
    setTime(school, "08:00", march(8));
    await decide(
      await ask({
        kind: "correction",
        fromDate: march(7),
        checkInTime: "07:30",
        checkOutTime: "14:00",
      }),
    );
    await decide(await ask({ kind: "correction", fromDate: march(5), checkOutTime: "14:00" }));
    expect(await dayOf(7)).toMatchObject({
      category: "late",
      record: { lateMin: 30, locationId: null },
    });
    expect((await dayOf(5)).record).toMatchObject({
      lateMin: 20,
      inCorrected: false,
      outCorrected: true,
    });
  });

  test("leave needs approval, cannot overlap, and shows its photo to its owner and admins alone", async () => {
    const { url, key } = await person.upload("attendanceRequest");
    const request = await ask({
      kind: "sakit",
      fromDate: march(8),
      toDate: march(11),
      photoUrl: url,
    });
    await expect(ask({ kind: "izin", fromDate: march(11) })).rejects.toThrow("request_overlaps");
    await expect(ask({ kind: "izin", fromDate: march(20), toDate: march(19) })).rejects.toThrow(
      "toDate",
    );
    expect(await stateNow()).toBe("not_yet");
    await decide(request);
    expect(await stateNow()).toBe("on_leave");
    await expect(person.delete(`/attendance/requests/${request.id}`)).rejects.toThrow(
      "request_decided",
    );
    expect((await admin.send("GET", `/media/${key}`)).status).toBe(200);
    expect((await school.teacher.send("GET", `/media/${key}`)).status).toBe(404);
    expect((await school.teacher.get("/attendance/requests?everyone=true")).items).toEqual([]);
    await expect(
      decide(
        await admin.post("/attendance/requests", {
          kind: "cuti",
          fromDate: march(20),
          reason: "Mudik",
        }),
      ),
    ).rejects.toThrow("own_record");
  });

  test("a person's own hours decide their lateness and their check-out", async () => {
    await admin.post("/attendance/holidays", {
      name: "Nyepi",
      fromDate: march(11),
      toDate: march(11),
    });
    await admin.post("/attendance/hours", {
      name: "Siang",
      profileId: person.id,
      weekdays: [4],
      workStart: "10:00",
      checkOutEarliest: "16:00",
    });
    expect((await arrive(13, "10:10")).status).toBe("on_time");
    setTime(school, "15:00");
    await expect(
      person.post("/attendance/scans", await scanBody(school, gate, { direction: "out" })),
    ).rejects.toThrow("opens at 16:00");
  });

  test("the spreadsheet has one mark a day, and keeps a NIP and a formula-like name as text", async () => {
    setTime(school, "06:00", march(14));
    const bytes = await admin.get("/attendance/recap.xlsx?month=2031-03&group=staff");
    const rows = await readSheet(bytes);
    expect(rows.map((row) => row[1])).not.toContain(school.teacher.name);
    const [, name, nip, ...cells] = rows.find((row) => row[1] === person.name);
    expect([name, nip]).toEqual(["=SUM(A1) Budi", "198703152010011004"]);
    expect(cells.slice(0, 14).join(" ")).toBe("– – – H T H T S – S L A H ·");
    expect(cells.slice(31)).toEqual([3, 2, 0, 2, 0, 0, 1, 50, 2, 0]);
    expect(strFromU8(unzipSync(bytes)["xl/worksheets/sheet1.xml"])).not.toContain("<f>");
  });

  test("someone deactivated stays in the months they worked, and is not absent afterwards", async () => {
    await school.db
      .updateTable("profiles")
      .set({ active: false })
      .where("id", "=", person.id)
      .execute();
    setTime(school, "08:00", march(20));
    const rowIn = async (month) =>
      (await admin.get(`/attendance/recap?month=${month}`)).people.find(
        ({ id }) => id === person.id,
      );
    expect((await rowIn("2031-03")).totals.absent).toBe(1);
    expect(await rowIn("2031-04")).toBeUndefined();
  });
});

test("the demo has history, work for the admin, and a check-in left for the visitor", async () => {
  const demo = await startServer({ mode: "demo" });
  const as = async (role) =>
    demo.clientFor(
      await demo.anonymous.post("/auth/demo", { role, deviceId: crypto.randomUUID() }),
    );
  const admin = await as("admin");
  expect(await admin.get("/attendance/waiting")).toEqual({
    reviews: 2,
    requests: 2,
    references: 1,
    locations: 1,
  });
  expect(
    (await admin.get("/attendance/recap?month=2031-02")).people.every(
      ({ totals }) => totals.on_time > 5,
    ),
  ).toBe(true);
  expect((await (await as("teacher")).get("/attendance/today")).record).toBeNull();
  await demo.close();
});
