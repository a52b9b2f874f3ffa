import { EVERYONE, MEMBERS } from "../../../test/support/actors.js";

export const rows = {
  "GET /school": { may: EVERYONE },
  "PUT /school": {
    may: ["admin"],
    prepare: () => ({ body: { name: "SMP Baru", timeZone: "Asia/Makassar" } }),
  },
  "GET /classes": { may: MEMBERS },
  "POST /classes": { may: ["admin"], prepare: () => ({ body: { name: "7C", year: 7 } }) },
  "GET /subjects": { may: MEMBERS },
  "POST /subjects": { may: ["admin"], prepare: () => ({ body: { name: "IPA" } }) },
};
