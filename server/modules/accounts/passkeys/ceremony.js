import { z } from "zod";
import { refuse } from "../refusals.js";

/** The library is large, and many schools will never use a passkey. */
export const loadWebAuthn = () => import("@simplewebauthn/server");

const encoded = z.string().max(20_000);

/** What a device answers, in the standard's JSON form. `parts` are those of its `response`. */
export const credentialWith = (...parts) =>
  z.object({
    id: z.base64url().max(1400),
    rawId: encoded,
    type: z.string().max(20),
    response: z.object(
      Object.fromEntries(["clientDataJSON", ...parts].map((part) => [part, encoded])),
    ),
  });

export const optionsReply = z.looseObject({ challenge: z.string() });

const androidOriginOf = (fingerprint) =>
  `android:apk-key-hash:${Buffer.from(fingerprint.replaceAll(":", ""), "hex").toString("base64url")}`;

/** A passkey belongs to one host name. The Host header is the client's to choose, so only localhost counts. */
export function relyingPartyOf(config, request) {
  const isLocal = request.hostname === "localhost";
  if (!config.publicUrl && !isLocal) throw refuse.passkeysUnavailable();
  const origin = config.publicUrl ?? `http://${request.host}`;
  return {
    id: new URL(origin).hostname,
    origins: [origin, ...config.androidCertificates.map(androidOriginOf)],
  };
}

/**
 * Checks the request's `credential` with one of the library's two verifiers, against a challenge
 * that was issued for `purpose`, and spends that challenge.
 */
export async function verifyAnswer(
  { db, config },
  challenges,
  request,
  { verify, purpose, ...more },
) {
  const { id, origins } = relyingPartyOf(config, request);
  let answered;
  const outcome = await verify({
    response: { ...request.body.credential, clientExtensionResults: {} },
    expectedChallenge: (challenge) =>
      challenges.isGenuine((answered = challenge), purpose, request.now),
    expectedOrigin: origins,
    expectedRPID: id,
    requireUserVerification: true,
    ...more,
  }).catch(() => {
    // The library throws for every fault in an answer.
    throw refuse.passkeyRejected();
  });
  if (!outcome.verified || !(await challenges.spend(db, answered, request.now)))
    throw refuse.passkeyRejected();
  return outcome;
}
