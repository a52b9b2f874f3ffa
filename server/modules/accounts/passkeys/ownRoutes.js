import { randomUUID } from "node:crypto";
import { z } from "zod";
import { passkeyInput } from "../../../../rules/inputs/accounts.js";
import { timestamp } from "../../../../rules/inputs/fields.js";
import { signInNameOf } from "../../../../rules/loginCards.js";
import { ROLES } from "../../../../rules/roles.js";
import { listOf, wholeList } from "../../../platform/http/paging.js";
import { DONE } from "../../../platform/http/routes.js";
import { found } from "../../../platform/refusals.js";
import { readSchool } from "../../school/index.js";
import { readProfile } from "../profiles.js";
import { refuse } from "../refusals.js";
import { confirmPasscode } from "../signIn.js";
import {
  credentialWith,
  loadWebAuthn,
  optionsReply,
  relyingPartyOf,
  verifyAnswer,
} from "./ceremony.js";
import { CHALLENGE_MS } from "./challenges.js";

const MAX_PASSKEYS = 10;

const passkeyReply = z.object({
  id: z.string(),
  name: z.string(),
  createdAt: timestamp,
  lastUsedAt: timestamp.nullable(),
});

const accountIdOf = (db, caller) =>
  db.selectFrom("profiles").select("authId").where("id", "=", caller.id);

const selectOwnAccount = (db, caller) =>
  db
    .selectFrom("accounts")
    .select(["id", "passcodeHash"])
    .where("id", "=", accountIdOf(db, caller));

const ownPasskeys = (db, caller) =>
  db
    .selectFrom("passkeys")
    .selectAll()
    .where("accountId", "=", accountIdOf(db, caller))
    .orderBy("createdAt")
    .execute();

async function requireRoom(db, caller) {
  const passkeys = await ownPasskeys(db, caller);
  if (passkeys.length >= MAX_PASSKEYS) throw refuse.tooManyPasskeys({ limit: MAX_PASSKEYS });
  return passkeys;
}

/** With the passcode in it, a challenge dies when the passcode is changed or reset. */
const purposeFor = (account) => `add:${account.id}:${account.passcodeHash}`;

export function passkeyRoutes(route, platform, challenges) {
  const { db, config } = platform;

  route(
    "GET /me/passkeys",
    { summary: "The caller's passkeys", allow: ROLES, reply: listOf(passkeyReply) },
    async ({ caller }) => wholeList(await ownPasskeys(db, caller)),
  );

  route(
    "POST /me/passkeys/options",
    {
      summary: "Begin adding a passkey. It takes the passcode, because phones are shared",
      allow: ROLES,
      body: passkeyInput.pick({ currentPasscode: true }),
      reply: optionsReply,
    },
    async (request) => {
      const rpID = relyingPartyOf(config, request).id;
      const account = await confirmPasscode(db, request, request.body.currentPasscode);
      const passkeys = await requireRoom(db, request.caller);
      const profile = await readProfile(db, request.caller.id);
      const { extensions, ...options } = await (
        await loadWebAuthn()
      ).generateRegistrationOptions({
        rpID,
        rpName: (await readSchool(db)).name,
        userID: Buffer.from(account.id),
        userName: signInNameOf(profile),
        userDisplayName: profile.name,
        challenge: challenges.issue(purposeFor(account), request.now),
        timeout: CHALLENGE_MS,
        excludeCredentials: passkeys.map(({ credentialId }) => ({ id: credentialId })),
        authenticatorSelection: { residentKey: "required", userVerification: "required" },
      });
      return options;
    },
  );

  route(
    "POST /me/passkeys",
    {
      summary: "Finish adding a passkey",
      allow: ROLES,
      body: passkeyInput
        .pick({ name: true })
        .extend({ credential: credentialWith("attestationObject") }),
      reply: passkeyReply,
    },
    async (request) => {
      const { caller, body, now } = request;
      const account = await selectOwnAccount(db, caller).executeTakeFirstOrThrow();
      const { registrationInfo } = await verifyAnswer(platform, challenges, request, {
        verify: (await loadWebAuthn()).verifyRegistrationResponse,
        purpose: purposeFor(account),
      });
      const { id: credentialId, publicKey, counter } = registrationInfo.credential;
      return db.transaction().execute(async (trx) => {
        const latest = await selectOwnAccount(trx, caller).forUpdate().executeTakeFirst();
        if (latest?.passcodeHash !== account.passcodeHash) throw refuse.passkeyRejected();
        await requireRoom(trx, caller);
        return trx
          .insertInto("passkeys")
          .values({
            id: randomUUID(),
            accountId: account.id,
            name: body.name,
            credentialId,
            publicKey: Buffer.from(publicKey).toString("base64url"),
            counter,
            createdAt: now,
          })
          .returningAll()
          .executeTakeFirst();
      });
    },
  );

  route(
    "DELETE /me/passkeys/:id",
    { summary: "Remove one of the caller's passkeys", allow: ROLES, reply: DONE },
    async ({ caller, params }) =>
      found(
        await db
          .deleteFrom("passkeys")
          .where("id", "=", params.id)
          .where("accountId", "=", accountIdOf(db, caller))
          .returning("id")
          .executeTakeFirst(),
      ),
  );
}
