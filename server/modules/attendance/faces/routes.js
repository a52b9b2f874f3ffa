import { z } from "zod";
import { id, timestamp } from "../../../../rules/inputs/fields.js";
import { EMPLOYEE_ROLES } from "../../../../rules/roles.js";
import { audit } from "../../../platform/audit.js";
import { contains } from "../../../platform/database/queries.js";
import { listOf, pageQuery, readPage, wholeList } from "../../../platform/http/paging.js";
import { requireOwnMedia } from "../../../platform/media/store.js";
import { readAttendanceSettings } from "../calendar.js";
import { lockPerson, requireEmployee, requireSomeoneElse } from "../people.js";
import { faceReply } from "../replies.js";
import { NO_REFERENCE, readFace, writeFace } from "./store.js";

const RECENT_SELFIES = 12;

export function faceRoutes(route, { db }) {
  const change = (request, profileId, action, changesOf) =>
    db.transaction().execute(async (trx) => {
      await requireEmployee(trx, profileId);
      await lockPerson(trx, profileId);
      await writeFace(trx, profileId, await changesOf(trx));
      await audit(trx, request, { action, personId: profileId });
      return readFace(trx, profileId);
    });

  route(
    "GET /attendance/face",
    {
      summary: "One's own reference photo and consent",
      allow: EMPLOYEE_ROLES,
      reply: faceReply.extend({ selfieKeepDays: z.number() }),
    },
    async ({ caller }) => ({
      ...(await readAttendanceSettings(db)),
      ...(await readFace(db, caller.id)),
    }),
  );

  route(
    "PUT /attendance/face",
    {
      summary: "Agree to face matching, or decline it, which deletes one's template",
      allow: EMPLOYEE_ROLES,
      body: z.object({ consent: z.enum(["agreed", "declined"]) }),
      reply: faceReply,
    },
    (request) => {
      const { consent } = request.body;
      return change(request, request.caller.id, `face.${consent}`, () => ({
        consent,
        template: null,
      }));
    },
  );

  route(
    "GET /attendance/references",
    {
      summary: "Each employee's reference photo",
      allow: ["admin"],
      query: pageQuery.extend({ unconfirmed: z.stringbool().default(false) }),
      reply: listOf(faceReply.extend({ id: z.string(), name: z.string() })),
    },
    ({ query }) => {
      const people = db
        .selectFrom("profiles")
        .leftJoin("attendanceFaces", "profileId", "id")
        .select(["id", "name", "consent", "referenceKey", "confirmedAt"])
        .where("role", "in", EMPLOYEE_ROLES)
        .where("active", "=", true)
        .$if(query.unconfirmed, (all) =>
          all.where("referenceKey", "is not", null).where("confirmedAt", "is", null),
        )
        .$if(Boolean(query.search), (all) => all.where(contains("name", query.search)));
      return readPage(people, query, ["name", "id"]);
    },
  );

  route(
    "GET /attendance/references/:id/selfies",
    {
      summary: "A person's latest selfies, to choose a reference from",
      allow: ["admin"],
      reply: listOf(z.object({ id: z.string(), selfieKey: z.string(), scannedAt: timestamp })),
    },
    async ({ params }) =>
      wholeList(
        await db
          .selectFrom("attendanceEvidence")
          .select(["id", "selfieKey", "scannedAt"])
          .where("profileId", "=", params.id)
          .where("selfieKey", "is not", null)
          .where((row) => row("review", "is", null).or("review", "!=", "rejected"))
          .orderBy("scannedAt", "desc")
          .limit(RECENT_SELFIES)
          .execute(),
      ),
  );

  route(
    "PUT /attendance/references/:id",
    {
      summary:
        "Confirm one of a person's selfies as their reference. With null, their next one is offered",
      allow: ["admin"],
      body: z.object({ selfieKey: id.nullable() }),
      reply: faceReply,
    },
    (request) => {
      const [ownerId, { selfieKey }] = [request.params.id, request.body];
      requireSomeoneElse(request.caller, ownerId);
      return change(
        request,
        ownerId,
        selfieKey ? "reference.confirmed" : "reference.cleared",
        async (trx) => {
          await requireOwnMedia(trx, {
            keys: [selfieKey],
            purpose: "selfie",
            ownerId,
            field: "selfieKey",
          });
          return {
            ...NO_REFERENCE,
            referenceKey: selfieKey,
            confirmedAt: selfieKey && request.now,
          };
        },
      );
    },
  );
}
