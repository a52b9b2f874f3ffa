import { MEMBERS } from "../../../test/support/actors.js";

const ITEM = { kind: "announcement", title: "Libur", body: "Sekolah libur besok." };

const published =
  (body) =>
  async ({ admin }) => ({ params: await admin.post("/info", ITEM), body });

export const rows = {
  "GET /info": { may: MEMBERS },
  "GET /info/:id": { may: MEMBERS, prepare: published() },
  "POST /info/:id/read": { may: MEMBERS, prepare: published() },
  "POST /info": { may: ["admin"], prepare: () => ({ body: ITEM }) },
  "PUT /info/:id": { may: ["admin"], prepare: published(ITEM) },
  "DELETE /info/:id": { may: ["admin"], prepare: published() },
};
