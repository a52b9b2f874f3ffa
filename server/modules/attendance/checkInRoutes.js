import { z } from "zod";
import { DIRECTIONS } from "../../../rules/attendance/kinds.js";
import { scanInput, selfieInput } from "../../../rules/inputs/attendance.js";
import { timestamp } from "../../../rules/inputs/fields.js";
import { EMPLOYEE_ROLES } from "../../../rules/roles.js";
import { readFace } from "./faces/store.js";
import { announceChange } from "./people.js";
import { recordScan } from "./recording.js";
import { recordReply } from "./replies.js";
import { issueTicket } from "./scanning.js";

const ticketReply = z.object({
  ticket: z.string(),
  scannedAt: timestamp,
  locationName: z.string(),
  needsConsent: z.boolean(),
});

export function checkInRoutes(route, { db, realtime }) {
  route(
    "POST /attendance/scans",
    {
      summary: "Check a scanned code, the place and the time, for a ticket to send the selfie with",
      allow: EMPLOYEE_ROLES,
      body: scanInput,
      reply: ticketReply,
    },
    async (request) => ({
      ...(await issueTicket(db, request)),
      needsConsent: !(await readFace(db, request.caller.id)).consent,
    }),
  );

  for (const direction of DIRECTIONS) {
    route(
      `POST /attendance/check-${direction}`,
      {
        summary: `Record the check-${direction} of a ticket, with its selfie`,
        allow: EMPLOYEE_ROLES,
        body: selfieInput,
        reply: recordReply,
      },
      async (request) => {
        const { record, changed } = await db
          .transaction()
          .execute((trx) => recordScan(trx, direction, request));
        announceChange(realtime, ...changed);
        return record;
      },
    );
  }
}
