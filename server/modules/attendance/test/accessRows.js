import { addDays, DAY } from "../../../../rules/schoolTime.js";
import { EMPLOYEES, EVERYONE } from "../../../test/support/actors.js";
import { addGate, attend, GATE, scanBody, selfieBody, setTime, todayOf } from "./support.js";

const admin = (prepare) => ({ may: ["admin"], prepare });
const month = () => ({ query: { month: "2031-03" } });
const gate = async (school) => ({ params: await addGate(school) });

/** Each call gets a day of its own, late enough to check out. */
function newDay(school) {
  school.clock.advance(DAY);
  setTime(school, "14:00");
  return addGate(school);
}

const staffRecord = async (school) => attend(school, await newDay(school), school.staff);

async function leaveBody(school) {
  await newDay(school);
  return { kind: "izin", fromDate: addDays(todayOf(school), 1), reason: "Urusan keluarga" };
}

const staffRequest = async (school) =>
  school.staff.post("/attendance/requests", await leaveBody(school));

function listRows(path, body) {
  const existing = async (school) => ({ params: await school.admin.post(path, body), body });
  return {
    [`GET ${path}`]: admin(),
    [`POST ${path}`]: admin(() => ({ body })),
    [`PUT ${path}/:id`]: admin(existing),
    [`DELETE ${path}/:id`]: admin(existing),
  };
}

export const rows = {
  ...listRows("/attendance/locations", GATE),
  ...listRows("/attendance/hours", { name: "Jumat", weekdays: [5], checkOutEarliest: "11:00" }),
  ...listRows("/attendance/holidays", {
    name: "HUT RI",
    fromDate: "2031-08-17",
    toDate: "2031-08-17",
  }),
  "GET /attendance/locations/:id": admin(gate),
  "GET /attendance/locations/:id/code": admin(gate),
  "POST /attendance/locations/:id/printed-code": admin(gate),
  "DELETE /attendance/locations/:id/printed-code": admin(gate),
  "POST /attendance/locations/:id/display": admin(gate),
  "DELETE /attendance/locations/:id/display": admin(gate),
  "GET /attendance/display/:key": {
    may: EVERYONE,
    async prepare(school) {
      const { id } = await addGate(school);
      const { displayUrl } = await school.admin.post(`/attendance/locations/${id}/display`);
      return { params: { key: new URL(displayUrl).searchParams.get("key") } };
    },
  },
  "GET /attendance/settings": admin(),
  "PUT /attendance/settings": admin(() => ({
    body: { workStart: "07:00", lateGraceMin: 10, checkOutEarliest: "13:00" },
  })),
  "POST /attendance/scans": {
    may: EMPLOYEES,
    prepare: async (school) => ({ body: await scanBody(school, await newDay(school)) }),
  },
  "POST /attendance/check-in": {
    may: EMPLOYEES,
    prepare: async (school, actor) => ({
      body: await selfieBody(school, await newDay(school), actor),
    }),
  },
  "POST /attendance/check-out": {
    may: EMPLOYEES,
    async prepare(school, actor) {
      const location = await newDay(school);
      await attend(school, location, actor);
      return { body: await selfieBody(school, location, actor, { direction: "out" }) };
    },
  },
  "GET /attendance/today": { may: EMPLOYEES },
  "GET /attendance/board": admin(),
  "GET /attendance/history": {
    may: ["staff", "admin"],
    prepare: ({ staff }) => ({ query: { month: "2031-03", profileId: staff.id } }),
  },
  "GET /attendance/records": {
    may: ["staff", "admin"],
    prepare: ({ staff }) => ({ query: { profileId: staff.id } }),
  },
  "GET /attendance/records/:id": {
    may: ["staff", "admin"],
    prepare: async (school) => ({ params: await staffRecord(school) }),
  },
  "GET /attendance/recap": admin(month),
  "GET /attendance/recap.xlsx": admin(month),
  "GET /attendance/waiting": admin(),
  "GET /attendance/reviews": admin(),
  "POST /attendance/reviews/:id": admin(async (school) => {
    const { evidence } = await school.admin.get(
      `/attendance/records/${(await staffRecord(school)).id}`,
    );
    return { params: evidence[0], body: { decision: "approved" } };
  }),
  "GET /attendance/face": { may: EMPLOYEES },
  "PUT /attendance/face": { may: EMPLOYEES, prepare: () => ({ body: { consent: "agreed" } }) },
  "GET /attendance/references": admin(),
  "GET /attendance/references/:id/selfies": admin(({ staff }) => ({ params: staff })),
  "PUT /attendance/references/:id": admin(async ({ staff }) => ({
    params: staff,
    body: { selfieKey: (await staff.upload("selfie")).key },
  })),
  "GET /attendance/requests": { may: EMPLOYEES },
  "POST /attendance/requests": {
    may: ["staff", "admin"],
    prepare: async (school) => ({
      body: { ...(await leaveBody(school)), profileId: school.staff.id },
    }),
  },
  "DELETE /attendance/requests/:id": {
    may: ["staff"],
    prepare: async (school) => ({ params: await staffRequest(school) }),
  },
  "POST /attendance/requests/:id/decision": admin(async (school) => ({
    params: await staffRequest(school),
    body: { decision: "approved" },
  })),
};
