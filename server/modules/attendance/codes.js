import { createHmac, randomBytes, timingSafeEqual } from "node:crypto";
import {
  isSlotCurrent,
  PRINTED_SLOT,
  readCode,
  writeCode,
} from "../../../rules/attendance/codes.js";
import { refuse } from "./refusals.js";

// 128 bits cannot be guessed, and keep the QR coarse enough for a cheap camera.
const HMAC_DIGITS = 32;

export const newSecret = () => randomBytes(32).toString("base64url");

export function codeFor({ id, qrSecret, printSecret }, timeslot) {
  const [secret, signed] =
    timeslot === PRINTED_SLOT ? [printSecret, id] : [qrSecret, `${id}:${timeslot}`];
  const hmac = createHmac("sha256", secret).update(signed).digest("hex").slice(0, HMAC_DIGITS);
  return writeCode({ locationId: id, timeslot, hmac });
}

export const readLocation = (db, id) =>
  db.selectFrom("attendanceLocations").selectAll().where("id", "=", id).executeTakeFirst();

/** The location of a genuine, current code. */
export async function verifyCode(db, code, now) {
  const { locationId, timeslot } = readCode(code) ?? {};
  const location = locationId && (await readLocation(db, locationId));
  const isPrinted = timeslot === PRINTED_SLOT;
  if (!location?.active || (isPrinted && !location.printSecret)) throw refuse.invalidCode();
  if (!timingSafeEqual(Buffer.from(code), Buffer.from(codeFor(location, timeslot))))
    throw refuse.invalidCode();
  if (!isPrinted && !isSlotCurrent(timeslot, now)) throw refuse.expiredCode();
  return { location, isPrinted };
}
