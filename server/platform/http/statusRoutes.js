import { z } from "zod";
import { ANYONE } from "./routes.js";

export function statusRoutes(route, { db }) {
  route(
    "GET /health",
    {
      summary: "200 once the server and its database answer",
      allow: ANYONE,
      reply: z.object({ status: z.string() }),
    },
    async () => {
      await db.selectFrom("settings").select("id").limit(1).execute();
      return { status: "ok" };
    },
  );

  route(
    "GET /openapi.json",
    { summary: "This API, described from its schemas", allow: ANYONE, reply: z.looseObject({}) },
    (request) => request.server.swagger(),
  );
}
