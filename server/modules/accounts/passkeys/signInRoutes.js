import { z } from "zod";
import { deviceId } from "../../../../rules/inputs/accounts.js";
import { ANYONE } from "../../../platform/http/routes.js";
import { readProfile } from "../profiles.js";
import { refuse } from "../refusals.js";
import { sessionReply, useCookie } from "../sessions.js";
import {
  credentialWith,
  loadWebAuthn,
  optionsReply,
  relyingPartyOf,
  verifyAnswer,
} from "./ceremony.js";
import { CHALLENGE_MS } from "./challenges.js";

const PURPOSE = "sign-in";

const findPasskey = (db, credentialId) =>
  db
    .selectFrom("passkeys")
    .innerJoin("accounts", "accounts.id", "accountId")
    .leftJoin("profiles", "authId", "accountId")
    .selectAll("passkeys")
    .select(["passcodeHash", "profiles.id as profileId"])
    .where("credentialId", "=", credentialId)
    .executeTakeFirst();

export function passkeySignInRoutes(route, platform, challenges, sessions) {
  const { db, config } = platform;

  route(
    "POST /auth/passkey/options",
    { summary: "Begin signing in with a passkey", allow: ANYONE, reply: optionsReply },
    (request) => ({
      rpId: relyingPartyOf(config, request).id,
      challenge: challenges.issue(PURPOSE, request.now).toString("base64url"),
      timeout: CHALLENGE_MS,
      userVerification: "required",
    }),
  );

  route(
    "POST /auth/passkey",
    {
      summary: "Sign in with a passkey's assertion",
      allow: ANYONE,
      body: z.object({
        credential: credentialWith("authenticatorData", "signature"),
        deviceId,
        useCookie,
      }),
      reply: sessionReply,
    },
    async (request, reply) => {
      const passkey = await findPasskey(db, request.body.credential.id);
      if (!passkey) throw refuse.passkeyRejected();
      const { authenticationInfo } = await verifyAnswer(platform, challenges, request, {
        verify: (await loadWebAuthn()).verifyAuthenticationResponse,
        purpose: PURPOSE,
        credential: {
          id: passkey.credentialId,
          publicKey: Buffer.from(passkey.publicKey, "base64url"),
          counter: passkey.counter,
        },
      });
      await db
        .updateTable("passkeys")
        .set({ counter: authenticationInfo.newCounter, lastUsedAt: request.now })
        .where("id", "=", passkey.id)
        .execute();
      const profile = passkey.profileId && (await readProfile(db, passkey.profileId));
      return sessions.open(request, reply, profile, passkey.passcodeHash);
    },
  );
}
