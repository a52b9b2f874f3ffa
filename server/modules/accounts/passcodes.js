import { randomInt } from "node:crypto";
import { hash, verify } from "@node-rs/argon2";
import pLimit from "p-limit";
import { common } from "../../platform/refusals.js";

const ARGON2ID = { algorithm: 2, memoryCost: 19 * 1024, timeCost: 2, parallelism: 1 };
const MAX_WAITING = 5000;
// Hashes share Node's four worker threads with file reads, which must not wait behind them.
const twoAtATime = pLimit(2);

async function queued(work) {
  if (twoAtATime.pendingCount >= MAX_WAITING) throw common.tooManyRequests();
  return twoAtATime(work);
}

export const hashPasscode = (passcode) => queued(() => hash(passcode, ARGON2ID));

/** With no account it still hashes, so the time taken does not tell who has one. */
export async function passcodeMatches(passcodeHash, passcode) {
  if (passcodeHash) return queued(() => verify(passcodeHash, passcode));
  await hashPasscode(passcode);
  return false;
}

// Nothing that reads as something else on a printed card: no 0, o, 1, l or i.
const CARD_ALPHABET = "abcdefghjkmnpqrstuvwxyz23456789";
const CARD_LENGTH = 8;
const oneCardAtATime = pLimit(1);

/** A passcode for a login card. Cards take one of the two hashing places, and sign-ins keep the other. */
export async function inventPasscode() {
  const passcode = Array.from(
    { length: CARD_LENGTH },
    () => CARD_ALPHABET[randomInt(CARD_ALPHABET.length)],
  ).join("");
  return { passcode, passcodeHash: await oneCardAtATime(hashPasscode, passcode) };
}
