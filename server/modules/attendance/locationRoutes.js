import { randomUUID } from "node:crypto";
import { sql } from "kysely";
import { z } from "zod";
import { PRINTED_SLOT, timeslotOf } from "../../../rules/attendance/codes.js";
import { locationInput } from "../../../rules/inputs/attendance.js";
import { audit } from "../../platform/audit.js";
import { isForeignKeyViolation } from "../../platform/database/faults.js";
import { listOf, pageQuery, readPage } from "../../platform/http/paging.js";
import { ANYONE, DONE } from "../../platform/http/routes.js";
import { found } from "../../platform/refusals.js";
import { codeFor, newSecret, readLocation } from "./codes.js";
import { refuse } from "./refusals.js";
import { locationReply } from "./replies.js";

/** A display holds this many minutes of codes, to show through a network drop. */
const MINUTES_AHEAD = 60;

const TABLE = "attendanceLocations";
const PATH = "/attendance/locations";
const allow = ["admin"];
const codeReply = z.object({ code: z.string() });

export function locationRoutes(route, { db, config }) {
  function describe(location, { protocol, host }) {
    const origin = config.publicUrl ?? `${protocol}://${host}`;
    const displayUrl = location.displayKey && `${origin}/display?key=${location.displayKey}`;
    return { ...location, isPrinted: Boolean(location.printSecret), displayUrl };
  }

  /** Runs one logged write, which `queryOf(trx)` builds, and gives the row. */
  const write = (request, action, queryOf) =>
    db.transaction().execute(async (trx) => {
      const location = found(await queryOf(trx).returningAll().executeTakeFirst());
      const { name, lat, lng, radiusM, active } = location;
      await audit(trx, request, { action, details: { name, lat, lng, radiusM, active } });
      return describe(location, request);
    });

  const change = (request, action, changes) =>
    write(request, action, (trx) =>
      trx.updateTable(TABLE).set(changes).where("id", "=", request.params.id),
    );

  route(
    `GET ${PATH}`,
    { summary: "The attendance locations", allow, query: pageQuery, reply: listOf(locationReply) },
    async (request) => {
      const page = await readPage(db.selectFrom(TABLE).selectAll(), request.query, ["name", "id"]);
      return { ...page, items: page.items.map((location) => describe(location, request)) };
    },
  );

  route(
    `GET ${PATH}/:id`,
    { summary: "One location", allow, reply: locationReply },
    async (request) => describe(found(await readLocation(db, request.params.id)), request),
  );

  route(
    `POST ${PATH}`,
    { summary: "Add a location", allow, body: locationInput, reply: locationReply },
    (request) =>
      write(request, "location.saved", (trx) =>
        trx.insertInto(TABLE).values({
          ...request.body,
          id: randomUUID(),
          qrSecret: newSecret(),
          createdAt: request.now,
        }),
      ),
  );

  route(
    `PUT ${PATH}/:id`,
    { summary: "Change a location", allow, body: locationInput, reply: locationReply },
    (request) => change(request, "location.saved", request.body),
  );

  route(
    `DELETE ${PATH}/:id`,
    { summary: "Delete a location that was never used", allow, reply: DONE },
    (request) =>
      write(request, "location.deleted", (trx) =>
        trx.deleteFrom(TABLE).where("id", "=", request.params.id),
      ).catch((error) => {
        throw isForeignKeyViolation(error) ? refuse.locationInUse() : error;
      }),
  );

  route(
    `GET ${PATH}/:id/code`,
    { summary: "The current QR text", allow, reply: codeReply },
    async ({ params, now }) => ({
      code: codeFor(found(await readLocation(db, params.id)), timeslotOf(now)),
    }),
  );

  route(
    `POST ${PATH}/:id/printed-code`,
    {
      summary: "The code to print, which is valid from now until revoked",
      allow,
      reply: codeReply,
    },
    async (request) => {
      const printSecret = sql`coalesce("printSecret", ${newSecret()})`;
      return {
        code: codeFor(await change(request, "location.printed", { printSecret }), PRINTED_SLOT),
      };
    },
  );

  route(
    `DELETE ${PATH}/:id/printed-code`,
    { summary: "Revoke every printed sheet", allow, reply: locationReply },
    (request) => change(request, "location.print_revoked", { printSecret: null }),
  );

  // Both change the secret too, or an old link's codes in hand would stay good for an hour.
  route(
    `POST ${PATH}/:id/display`,
    { summary: "Make a display link, in place of any earlier one", allow, reply: locationReply },
    (request) =>
      change(request, "location.display_linked", {
        displayKey: randomUUID(),
        qrSecret: newSecret(),
      }),
  );

  route(
    `DELETE ${PATH}/:id/display`,
    { summary: "Revoke the display link", allow, reply: locationReply },
    (request) =>
      change(request, "location.display_revoked", { displayKey: null, qrSecret: newSecret() }),
  );

  route(
    "GET /attendance/display/:key",
    {
      summary: "For a display link: the codes of the coming hour, from `firstSlot` on",
      allow: ANYONE,
      reply: z.object({ name: z.string(), firstSlot: z.number(), codes: z.array(z.string()) }),
    },
    async ({ params, now }) => {
      const location = found(
        await db
          .selectFrom(TABLE)
          .selectAll()
          .where("displayKey", "=", params.key)
          .where("active", "=", true)
          .executeTakeFirst(),
      );
      const firstSlot = timeslotOf(now);
      const codes = Array.from({ length: MINUTES_AHEAD + 1 }, (_, ahead) =>
        codeFor(location, firstSlot + ahead),
      );
      return { name: location.name, firstSlot, codes };
    },
  );
}
