import { z } from "zod";
import { decisionInput } from "../../../rules/inputs/attendance.js";
import { audit } from "../../platform/audit.js";
import { listOf, pageQuery, readPage } from "../../platform/http/paging.js";
import { found } from "../../platform/refusals.js";
import { selectEvidence } from "./evidence.js";
import { NO_REFERENCE, readFace, writeFace } from "./faces/store.js";
import { announceChange, lockPerson, requireSomeoneElse } from "./people.js";
import { evidenceReply } from "./replies.js";

const allow = ["admin"];

async function decide(trx, request) {
  const { caller, params, body, now } = request;
  const evidence = found(
    await selectEvidence(trx).where("evidence.id", "=", params.id).executeTakeFirst(),
  );
  const { profileId, date, direction, selfieKey } = evidence;
  requireSomeoneElse(caller, profileId);
  await lockPerson(trx, profileId);
  const outcome = { review: body.decision, note: body.note, decidedBy: caller.id, decidedAt: now };
  await trx.updateTable("attendanceEvidence").set(outcome).where("id", "=", params.id).execute();
  // A rejected selfie may be someone else's face, so it cannot stay the reference.
  if (
    body.decision === "rejected" &&
    selfieKey &&
    (await readFace(trx, profileId)).referenceKey === selfieKey
  )
    await writeFace(trx, profileId, NO_REFERENCE);
  await audit(trx, request, {
    action: `selfie.${body.decision}`,
    personId: profileId,
    reason: body.note,
    details: { date, direction },
  });
  return { ...evidence, ...outcome };
}

async function countOf(query) {
  const { count } = await query.select((row) => row.fn.countAll().as("count")).executeTakeFirst();
  return Number(count);
}

export function reviewRoutes(route, { db, realtime }) {
  route(
    "GET /attendance/reviews",
    {
      summary: "Flagged check-ins and check-outs, oldest first",
      allow,
      query: pageQuery,
      reply: listOf(evidenceReply),
    },
    ({ query }) =>
      readPage(selectEvidence(db).where("review", "=", "flagged"), query, [
        "evidence.scannedAt",
        "evidence.id",
      ]),
  );

  route(
    "POST /attendance/reviews/:id",
    {
      summary: "Approve or reject one check-in or check-out",
      allow,
      body: decisionInput,
      reply: evidenceReply,
    },
    async (request) => {
      const evidence = await db.transaction().execute((trx) => decide(trx, request));
      announceChange(realtime, evidence.profileId);
      return evidence;
    },
  );

  route(
    "GET /attendance/waiting",
    {
      summary: "How much waits for an admin",
      allow,
      reply: z.object({
        reviews: z.number(),
        requests: z.number(),
        references: z.number(),
        locations: z.number(),
      }),
    },
    async () => ({
      reviews: await countOf(db.selectFrom("attendanceEvidence").where("review", "=", "flagged")),
      requests: await countOf(db.selectFrom("attendanceRequests").where("status", "=", "pending")),
      references: await countOf(
        db
          .selectFrom("attendanceFaces")
          .innerJoin("profiles", "id", "profileId")
          .where("active", "=", true)
          .where("referenceKey", "is not", null)
          .where("confirmedAt", "is", null),
      ),
      locations: await countOf(db.selectFrom("attendanceLocations").where("active", "=", true)),
    }),
  );
}
