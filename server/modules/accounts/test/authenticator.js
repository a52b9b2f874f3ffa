// A passkey device in software. It signs for real, so the server's checks are the real ones.
import { createHash, generateKeyPairSync, randomBytes, sign } from "node:crypto";

const PRESENT_AND_VERIFIED = 0x05;
const HAS_CREDENTIAL = 0x40;

const sha256 = (data) => createHash("sha256").update(data).digest();
const hex = (digits) => Buffer.from(digits, "hex");
const encoded = (...parts) => Buffer.concat(parts).toString("base64url");

/** The CBOR map of an ES256 key. */
function coseKeyOf(publicKey) {
  const { x, y } = publicKey.export({ format: "jwk" });
  return Buffer.concat([
    hex("a5010203262001215820"),
    Buffer.from(x, "base64url"),
    hex("225820"),
    Buffer.from(y, "base64url"),
  ]);
}

/** The CBOR map `{ fmt: "none", attStmt: {}, authData }`. */
const attestationOf = (authData) =>
  encoded(
    hex("a363666d74646e6f6e656761747453746d74a068617574684461746158"),
    Buffer.of(authData.length),
    authData,
  );

export function softAuthenticator(origin) {
  const { publicKey, privateKey } = generateKeyPairSync("ec", { namedCurve: "P-256" });
  const rawId = randomBytes(16);
  const credential = { id: encoded(rawId), rawId: encoded(rawId), type: "public-key" };
  const clientData = (type, { challenge }) =>
    Buffer.from(JSON.stringify({ type, challenge, origin: device.origin }));
  const authData = (rpId, flags) =>
    Buffer.concat([sha256(rpId), Buffer.of(flags), Buffer.alloc(4)]);

  const device = {
    origin,
    create(options) {
      const head = authData(options.rp.id, PRESENT_AND_VERIFIED | HAS_CREDENTIAL);
      const data = Buffer.concat([
        head,
        Buffer.alloc(16),
        Buffer.of(0, rawId.length),
        rawId,
        coseKeyOf(publicKey),
      ]);
      const clientDataJSON = encoded(clientData("webauthn.create", options));
      return {
        ...credential,
        response: { clientDataJSON, attestationObject: attestationOf(data) },
      };
    },
    get(options) {
      const [data, client] = [
        authData(options.rpId, PRESENT_AND_VERIFIED),
        clientData("webauthn.get", options),
      ];
      const signature = encoded(sign("sha256", Buffer.concat([data, sha256(client)]), privateKey));
      return {
        ...credential,
        response: { clientDataJSON: encoded(client), authenticatorData: encoded(data), signature },
      };
    },
  };
  return device;
}
