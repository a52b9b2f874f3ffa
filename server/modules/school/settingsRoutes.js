import { z } from "zod";
import { schoolInput } from "../../../rules/inputs/school.js";
import { audit } from "../../platform/audit.js";
import { ANYONE } from "../../platform/http/routes.js";
import { readSchool, writeSchool } from "./settings.js";

const schoolReply = z.object({
  name: z.string(),
  timeZone: z.string(),
  logoUrl: z.string().nullable(),
  isDemo: z.boolean(),
});

export function settingsRoutes(route, { db, config }) {
  const describeSchool = async () => ({
    ...(await readSchool(db)),
    isDemo: config.mode === "demo",
  });

  route(
    "GET /school",
    { summary: "The school's name and time zone", allow: ANYONE, reply: schoolReply },
    describeSchool,
  );

  route(
    "PUT /school",
    {
      summary: "Change the school's settings",
      allow: ["admin"],
      body: schoolInput,
      reply: schoolReply,
    },
    async (request) => {
      await db.transaction().execute(async (trx) => {
        await writeSchool(trx, request.body);
        await audit(trx, request, { action: "school.changed", details: request.body });
      });
      return describeSchool();
    },
  );
}
