import { LRUCache } from "lru-cache";
import { MINUTE, SECOND } from "../../rules/schoolTime.js";
import { prepared } from "./database/prepared.js";
import { common } from "./refusals.js";

const ACCESS_TOKEN_MS = 15 * MINUTE;
// Servers tell each other of changes at once. This bounds a change made by a command.
const REMEMBER_MS = MINUTE;

const readCaller = prepared((db, sessionId) =>
  db
    .selectFrom("sessions")
    .innerJoin("profiles", "profiles.id", "sessions.profileId")
    .select([
      "profiles.id",
      "name",
      "role",
      "classId",
      "canAudit",
      "sessions.id as sessionId",
      "deviceId",
    ])
    .where("sessions.id", "=", sessionId)
    .where("active", "=", true),
);

/** Knows who holds an access token. A token is only as good as its session row and active profile. */
export function createCallers({ db, jwt }) {
  const known = new LRUCache({ max: 30_000, ttl: REMEMBER_MS });
  let changes = 0;

  function claimsOf(token) {
    try {
      return jwt.verify(token);
    } catch {
      throw common.signInRequired();
    }
  }

  async function load(token) {
    const { sid, exp } = claimsOf(token);
    const changesBefore = changes;
    const [caller] = await readCaller(db, sid);
    if (!caller) throw common.signInRequired();
    const entry = { caller, expiresAt: exp * SECOND };
    // A row read just before a revocation must not outlive it in memory.
    if (changes === changesBefore) known.set(token, entry);
    return entry;
  }

  return {
    issueToken: (sessionId, now) =>
      jwt.sign({ sid: sessionId, exp: Math.floor((now + ACCESS_TOKEN_MS) / SECOND) }),

    async identify(token, now) {
      if (typeof token !== "string") throw common.signInRequired();
      const { caller, expiresAt } = known.get(token) ?? (await load(token));
      if (now >= expiresAt) throw common.signInRequired();
      return caller;
    },

    forget(profileIds) {
      changes += 1;
      const changed = new Set(profileIds);
      for (const [token, { caller }] of [...known.entries()]) {
        if (changed.has(caller.id)) known.delete(token);
      }
    },
  };
}
