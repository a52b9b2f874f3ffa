import { readFile } from "node:fs/promises";
import { z } from "zod";
import { IMAGE_MAX_BYTES, mediaUrlOf } from "../../../rules/media.js";
import { ROLES } from "../../../rules/roles.js";
import { checked, FILE } from "../http/routes.js";
import { readUpload } from "../http/uploads.js";
import { common, found } from "../refusals.js";
import { mediaFileOf, storeImage } from "./store.js";

/**
 * A module opens a purpose with `platform.mediaPurposes.set(name, { uploaders, mayRead })`:
 * the roles that may upload, and `mayRead(caller, mediaRow)` for anyone but the uploader.
 */
export function mediaRoutes(route, platform) {
  const { db, config, mediaPurposes } = platform;
  const uploadFields = z.object({ purpose: z.enum([...mediaPurposes.keys()]) });

  route(
    "POST /media",
    {
      summary: "Upload an image: multipart, with `purpose` and then `file`",
      allow: ROLES,
      reply: z.object({ key: z.string(), url: z.string() }),
    },
    async (request) => {
      const { bytes, fields } = await readUpload(request, IMAGE_MAX_BYTES);
      const { purpose } = checked(uploadFields, fields);
      if (!mediaPurposes.get(purpose).uploaders.includes(request.caller.role))
        throw common.forbidden();
      const key = await storeImage(platform, {
        bytes,
        purpose,
        ownerId: request.caller.id,
        now: request.now,
      });
      return { key, url: mediaUrlOf(key) };
    },
  );

  route(
    "GET /media/:key",
    { summary: "An image that the caller may see", allow: ROLES, reply: FILE },
    async ({ caller, params }, reply) => {
      const media = found(
        await db.selectFrom("media").selectAll().where("id", "=", params.key).executeTakeFirst(),
      );
      found(
        media.ownerId === caller.id ||
          (await mediaPurposes.get(media.purpose).mayRead(caller, media)),
      );
      return reply.type(media.contentType).send(await readFile(mediaFileOf(config, media.id)));
    },
  );
}
