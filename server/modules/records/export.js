import { readFile } from "node:fs/promises";
import { Readable } from "node:stream";
import { audit } from "../../platform/audit.js";
import { importFromModules } from "../../platform/discovery.js";
import { sendDownload } from "../../platform/http/downloads.js";
import { FILE } from "../../platform/http/routes.js";
import { mediaFileOf } from "../../platform/media/store.js";
import { found } from "../../platform/refusals.js";
import { readProfile } from "../accounts/index.js";

/** Instants are stored as milliseconds, under names such as `at` and `createdAt`. */
const readableInstants = (name, value) =>
  typeof value === "number" && /^at$|At$/.test(name) ? new Date(value).toISOString() : value;

async function gatherData(db, personId) {
  const data = {};
  for (const { exportFor } of await importFromModules("personalData.js"))
    Object.assign(data, await exportFor(db, personId));
  data.log = await db
    .selectFrom("auditLog")
    .select(["at", "action", "reason"])
    .where("personId", "=", personId)
    .orderBy("at")
    .execute();
  return data;
}

/** An export shows the admin no picture that they could not open anyway. */
async function* filesOf({ db, config, mediaPurposes }, caller, personId, data) {
  yield ["data.json", Buffer.from(JSON.stringify(data, readableInstants, 2))];
  const uploads = await db
    .selectFrom("media")
    .selectAll()
    .where("ownerId", "=", personId)
    .execute();
  for (const media of uploads) {
    if (await mediaPurposes.get(media.purpose).mayRead(caller, media))
      yield [`${media.purpose}/${media.id}.jpg`, await readFile(mediaFileOf(config, media.id))];
  }
}

/** Holds one file in memory at a time. */
async function* zipped(files) {
  const { Zip, ZipPassThrough } = await import("fflate");
  const chunks = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    chunks.push(chunk);
  });
  for await (const [name, bytes] of files) {
    const entry = new ZipPassThrough(name);
    zip.add(entry);
    entry.push(bytes, true);
    yield* chunks.splice(0);
  }
  zip.end();
  yield* chunks;
}

export function exportRoute(route, platform) {
  const { db } = platform;
  route(
    "GET /profiles/:id/export",
    {
      summary: "A ZIP of what the school holds about one person, Curhat aside",
      allow: ["admin"],
      reply: FILE,
    },
    async (request, reply) => {
      const { id: personId, name, role } = found(await readProfile(db, request.params.id));
      const data = await gatherData(db, personId);
      await audit(db, request, { action: "profile.exported", personId, details: { role } });
      const chunks = zipped(filesOf(platform, request.caller, personId, data));
      return sendDownload(reply, {
        fileName: `${name}.zip`,
        contentType: "application/zip",
        bytes: Readable.from(chunks, { objectMode: false }),
      });
    },
  );
}
