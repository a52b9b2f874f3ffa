import { readFile } from "node:fs/promises";
import { z } from "zod";
import { schoolInput } from "../../../rules/inputs/school.js";
import { mediaKeyOf } from "../../../rules/media.js";
import { audit } from "../../platform/audit.js";
import { ANYONE, FILE } from "../../platform/http/routes.js";
import { deleteMedia, mediaFileOf, requireOwnMedia } from "../../platform/media/store.js";
import { found } from "../../platform/refusals.js";
import { changeRegister } from "./register.js";
import { readSchool, writeSchool } from "./settings.js";

const schoolReply = z.object({
  name: z.string(),
  timeZone: z.string(),
  logoUrl: z.string().nullable(),
  isDemo: z.boolean(),
});

export function settingsRoutes(route, platform) {
  const { db, config, mediaPurposes } = platform;
  mediaPurposes.set("logo", { uploaders: ["admin"], mayRead: () => true });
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
      const { body, caller } = request;
      const replacedLogo = await changeRegister(db, async (trx) => {
        const { logoUrl } = await readSchool(trx);
        const isNewLogo = body.logoUrl !== logoUrl;
        const keys = isNewLogo && body.logoUrl ? [mediaKeyOf(body.logoUrl)] : [];
        await requireOwnMedia(trx, { keys, purpose: "logo", ownerId: caller.id, field: "logoUrl" });
        await writeSchool(trx, body);
        const details = { name: body.name, timeZone: body.timeZone };
        await audit(trx, request, { action: "school.changed", details });
        return isNewLogo && logoUrl;
      });
      if (replacedLogo) await deleteMedia(platform, [mediaKeyOf(replacedLogo)]);
      return describeSchool();
    },
  );

  route(
    "GET /school/logo/:key",
    { summary: "The school's logo, which the sign-in page shows", allow: ANYONE, reply: FILE },
    async ({ params }, reply) => {
      found((await readSchool(db)).logoUrl?.endsWith(params.key));
      const bytes = await readFile(mediaFileOf(config, params.key));
      return reply.type("image/jpeg").header("cache-control", "max-age=31536000").send(bytes);
    },
  );
}
