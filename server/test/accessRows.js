import { EVERYONE, TEACHERS } from "./support/actors.js";
import { formWith, plainImage } from "./support/client.js";

export const rows = {
  "GET /health": { may: EVERYONE },
  "GET /openapi.json": { may: EVERYONE },
  "POST /media": {
    may: TEACHERS,
    prepare: async () => ({ body: formWith({ purpose: "question" }, await plainImage()) }),
  },
  "GET /media/:key": {
    may: ["teacher"],
    prepare: async ({ teacher }) => ({ params: await teacher.upload("question") }),
  },
};
