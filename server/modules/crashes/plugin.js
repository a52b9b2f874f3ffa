import { z } from "zod";
import { ANYONE } from "../../platform/http/routes.js";

export function mount(route, { config }) {
  route(
    "GET /crash-reporting",
    {
      summary: "Where the app sends crash reports. With no `dsn` it sends none",
      allow: ANYONE,
      reply: z.object({ dsn: z.string().nullable() }),
    },
    () => ({ dsn: config.sentryDsn ?? null }),
  );
}
