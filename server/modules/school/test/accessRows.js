import { mediaKeyOf } from "../../../../rules/media.js";
import { EVERYONE, MEMBERS } from "../../../test/support/actors.js";

let count = 0;
const BODIES = {
  classes: () => ({ name: `7.${(count += 1)}`, year: 7 }),
  subjects: () => ({ name: `IPA ${(count += 1)}` }),
  semesters() {
    const year = 2040 + (count += 1);
    return { name: `Ganjil ${year}`, startsOn: `${year}-07-01`, endsOn: `${year}-12-31` };
  },
};

const onOne = (table, may, withBody) => ({
  may,
  prepare: async ({ admin }) => ({
    params: await admin.post(`/${table}`, BODIES[table]()),
    body: withBody && BODIES[table](),
  }),
});

const listRows = (table) => ({
  [`GET /${table}`]: { may: MEMBERS },
  [`POST /${table}`]: { may: ["admin"], prepare: () => ({ body: BODIES[table]() }) },
  [`PUT /${table}/:id`]: onOne(table, ["admin"], true),
  [`DELETE /${table}/:id`]: onOne(table, ["admin"]),
});

const catalogueRows = (table) => ({
  ...listRows(table),
  [`GET /${table}/:id`]: onOne(table, MEMBERS),
  [`PUT /${table}/:id/archive`]: onOne(table, ["admin"]),
  [`DELETE /${table}/:id/archive`]: onOne(table, ["admin"]),
});

const SCHOOL = { name: "SMP Baru", timeZone: "Asia/Makassar" };

export const rows = {
  "GET /school": { may: EVERYONE },
  "PUT /school": { may: ["admin"], prepare: () => ({ body: SCHOOL }) },
  "GET /school/checklist": { may: ["admin"] },
  "PUT /school/checklist": { may: ["admin"], prepare: () => ({ body: { isHidden: true } }) },
  "GET /school/logo/:key": {
    may: EVERYONE,
    async prepare({ admin }) {
      const { url } = await admin.upload("logo");
      await admin.put("/school", { ...SCHOOL, logoUrl: url });
      return { params: { key: mediaKeyOf(url) } };
    },
  },
  ...catalogueRows("classes"),
  ...catalogueRows("subjects"),
  ...listRows("semesters"),
};
