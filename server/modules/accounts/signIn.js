import { createHash } from "node:crypto";
import { MINUTE } from "../../../rules/schoolTime.js";
import { addStrike, clearStrikes, strikesOf } from "../../platform/throttle.js";
import { passcodeMatches } from "./passcodes.js";
import { refuse } from "./refusals.js";

const MAX_WRONG_GUESSES = 10;
const THROTTLE_MS = 15 * MINUTE;

const throttlePrefix = (accountId) => `signIn:${accountId}:`;

export const clearSignInThrottle = (db, accountId) => clearStrikes(db, throttlePrefix(accountId));

const selectAccount = (db, deviceId) =>
  db
    .selectFrom("accounts")
    .leftJoin("profiles", "profiles.authId", "accounts.id")
    .leftJoin("knownDevices", (join) =>
      join.onRef("accountId", "=", "accounts.id").on("deviceId", "=", deviceId),
    )
    .select([
      "accounts.id",
      "passcodeHash",
      "passcodeIssued",
      "profiles.id as profileId",
      "deviceId as knownDevice",
    ]);

/**
 * Checks a guess against an account from `selectAccount`. Each device that the account has used has
 * its own allowance. All other devices share one, since a device id is the client's to choose.
 */
async function isRightPasscode(db, account, passcode, now) {
  const key =
    throttlePrefix(account.id) + (account.knownDevice ? `known:${account.knownDevice}` : "new");
  if ((await strikesOf(db, key, now)) >= MAX_WRONG_GUESSES) throw refuse.signInThrottled();
  const isRight = await passcodeMatches(account.passcodeHash, passcode);
  // Counted again after the hash, because guesses sent together all pass the first check.
  const earlier = isRight
    ? await strikesOf(db, key, now)
    : (await addStrike(db, key, now, THROTTLE_MS)) - 1;
  if (earlier >= MAX_WRONG_GUESSES) throw refuse.signInThrottled();
  return isRight;
}

/** For a signed-in person who must prove again that it is them. Returns their account. */
export async function confirmPasscode(db, { caller, now }, passcode) {
  const account = await selectAccount(db, caller.deviceId)
    .where("profiles.id", "=", caller.id)
    .executeTakeFirstOrThrow();
  if (!(await isRightPasscode(db, account, passcode, now))) throw refuse.wrongPasscode();
  return account;
}

/** The name is an email address, a student number or an employee number, whichever field it came in. */
export async function authenticate(db, { email, studentNumber, passcode, deviceId }, now) {
  const typed = email ?? studentNumber;
  const isEmail = typed.includes("@");
  const name = isEmail ? typed.toLowerCase() : typed.replace(/\s/g, "");
  const accountBy = (column) =>
    selectAccount(db, deviceId).where(column, "=", name).executeTakeFirst();
  const known = isEmail
    ? await accountBy("email")
    : ((await accountBy("studentNumber")) ?? (await accountBy("employeeNumber")));
  // An unknown name is throttled like a real one, so the reply does not tell them apart.
  const account = known ?? { id: createHash("sha256").update(name).digest("hex") };
  if (!(await isRightPasscode(db, account, passcode, now))) throw refuse.wrongCredentials();
  return account;
}
