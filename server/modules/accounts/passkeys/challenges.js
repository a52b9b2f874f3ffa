import { createHmac, randomBytes, timingSafeEqual } from "node:crypto";
import { MINUTE } from "../../../../rules/schoolTime.js";
import { addStrike } from "../../../platform/throttle.js";

export const CHALLENGE_MS = 5 * MINUTE;

const SIGNATURE_BYTES = 32;

/**
 * A challenge is its own record: an expiry and a nonce, signed together with its `purpose`. So
 * strangers who ask for challenges store nothing, and only one that was answered takes a row.
 */
export function createChallenges(secret) {
  const sign = (body, purpose) =>
    createHmac("sha256", secret).update(body).update(purpose).digest();

  return {
    issue(purpose, now) {
      const body = Buffer.from(`${now + CHALLENGE_MS}.${randomBytes(16).toString("hex")}`);
      return Buffer.concat([sign(body, purpose), body]);
    },

    /** Checks the challenge that a device signed, which comes as base64url. */
    isGenuine(challenge, purpose, now) {
      const bytes = Buffer.from(challenge, "base64url");
      const body = bytes.subarray(SIGNATURE_BYTES);
      return (
        body.length > 0 &&
        timingSafeEqual(bytes.subarray(0, SIGNATURE_BYTES), sign(body, purpose)) &&
        now < parseInt(body, 10)
      );
    },

    /** True the first time alone. */
    spend: async (db, challenge, now) =>
      (await addStrike(db, `passkey:${challenge}`, now, CHALLENGE_MS)) === 1,
  };
}
