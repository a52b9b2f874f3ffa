import { dropSelfie, keepSelfie } from "../../stores/unsentSelfies";
import { recordSelfie } from "../api/attendance";
import { uploadImage } from "../api/media";

const ALREADY_RECORDED = ["already_checked_in", "already_checked_out"];

/** The same selfie may get through later, after a wait or after signing in again. */
export const isWorthRetrying = ({ isTemporary = true, status }) =>
  isTemporary || [401, 429].includes(status);

/** Uploads and records a kept selfie, and gives `{ at, record? }`. It stays kept while that may still work. */
export async function sendSelfie(selfie) {
  const { profileId, direction, ticket, reading, uri } = selfie;
  try {
    const selfieKey = selfie.selfieKey ?? (await uploadImage("selfie", uri)).key;
    keepSelfie({ ...selfie, selfieKey });
    const record = await recordSelfie(direction, { ticket, selfieKey, ...reading });
    dropSelfie(profileId);
    return { record, at: direction === "in" ? record.checkInAt : record.checkOutAt };
  } catch (error) {
    if (!isWorthRetrying(error)) dropSelfie(profileId);
    // An earlier try was stored, and only its reply was lost.
    if (ALREADY_RECORDED.includes(error.code)) return { at: error.details.at };
    throw error;
  }
}
