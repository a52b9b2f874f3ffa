import { randomUUID } from "node:crypto";
import { judgeReading } from "../../../rules/attendance/geofence.js";
import { earliestCheckOut, hoursOn } from "../../../rules/attendance/hours.js";
import { dateOf, timeOf } from "../../../rules/schoolTime.js";
import { readCalendar, readTimeZone, touching } from "./calendar.js";
import { verifyCode } from "./codes.js";
import { readRecordOn } from "./records.js";
import { refuse } from "./refusals.js";

/** Returns the distance, or refuses. `details` lets the app say which half of the rule failed. */
export function requireInRange(reading, location) {
  const { distanceM, fault } = judgeReading(reading, location);
  if (!fault) return distanceM;
  const accuracyM = Math.ceil(reading.accuracyM);
  throw refuse.outOfRange({ details: { fault, distanceM, accuracyM, radiusM: location.radiusM } });
}

/** Refuses unless the day's record still lacks this half, and has the one before it. */
export function requireNextStep(record, direction, timeZone) {
  const doneAt = direction === "in" ? record?.checkInAt : record?.checkOutAt;
  if (doneAt) {
    const already = direction === "in" ? refuse.alreadyCheckedIn : refuse.alreadyCheckedOut;
    throw already({
      time: timeOf(doneAt, timeZone),
      details: { at: new Date(doneAt).toISOString() },
    });
  }
  if (direction === "out" && !record) throw refuse.notCheckedIn();
}

export async function readEarliestCheckOut(db, profileId, date) {
  const granted = await db
    .selectFrom("attendanceRequests")
    .select(["kind", "checkOutTime"])
    .where("profileId", "=", profileId)
    .where("status", "=", "approved")
    .where("kind", "!=", "correction")
    .$call(touching(date, date))
    .execute();
  return earliestCheckOut(hoursOn(await readCalendar(db, date), profileId, date), granted);
}

// A browser names the page's origin on every POST, and the phone app never does.
const isFromBrowser = ({ origin, "user-agent": agent }) =>
  Boolean(origin) || /^Mozilla\//.test(agent);

/** Checks the code, the timing and the place, and stores a ticket for the selfie that follows. */
export async function issueTicket(db, { caller, body, headers, now }) {
  const { direction, lat, lng } = body;
  const { location, isPrinted } = await verifyCode(db, body.code, now);
  const timeZone = await readTimeZone(db);
  const date = dateOf(now, timeZone);
  requireNextStep(await readRecordOn(db, caller.id, date), direction, timeZone);
  const earliest = direction === "out" && (await readEarliestCheckOut(db, caller.id, date));
  if (earliest && timeOf(now, timeZone) < earliest) throw refuse.tooEarly({ time: earliest });
  const flags = [
    body.mocked && "mocked_location",
    isPrinted && isFromBrowser(headers) && "printed_in_browser",
  ];
  const ticket = {
    id: randomUUID(),
    profileId: caller.id,
    deviceId: caller.deviceId,
    locationId: location.id,
    direction,
    date,
    scannedAt: now,
    lat,
    lng,
    distanceM: requireInRange(body, location),
    accuracyM: Math.ceil(body.accuracyM),
    flags: JSON.stringify(flags.filter(Boolean)),
  };
  await db.insertInto("attendanceTickets").values(ticket).execute();
  return { ticket: ticket.id, scannedAt: now, locationName: location.name };
}
