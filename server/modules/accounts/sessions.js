import { createHmac, randomUUID, timingSafeEqual } from "node:crypto";
import { z } from "zod";
import { DAY } from "../../../rules/schoolTime.js";
import { common } from "../../platform/refusals.js";
import { profileReply, readProfile } from "./profiles.js";
import { refuse } from "./refusals.js";

const SESSION_MS = 30 * DAY;
const COOKIE = "refreshToken";
const COOKIE_PATH = "/api/auth";

export const sessionReply = z.object({
  accessToken: z.string(),
  refreshToken: z.string().optional(),
  profile: profileReply,
});

/** A browser asks for the refresh token as an httpOnly cookie, and never sees it in a body. */
export const useCookie = z.boolean().default(false);

/**
 * A refresh token is "<session>.<generation>.<signature>". It can be made again from the session
 * row, so a refresh whose reply was lost is answered with the very same token.
 */
export function createSessions({ db, sharedCommit, callers, realtime, config }, secret) {
  function tokenFor({ id, generation }) {
    const name = `${id}.${generation}`;
    return `${name}.${createHmac("sha256", secret).update(name).digest("base64url")}`;
  }

  function readToken(request) {
    const token =
      request.body.refreshToken ??
      request.server.parseCookie(request.headers.cookie ?? "")[COOKIE] ??
      "";
    const [id, generation] = token.split(".");
    const [given, expected] = [token, tokenFor({ id, generation })].map((value) =>
      Buffer.from(value),
    );
    const isGenuine = given.length === expected.length && timingSafeEqual(given, expected);
    return isGenuine ? { id, generation: Number(generation) } : undefined;
  }

  function answer(request, reply, session, profile) {
    const accessToken = callers.issueToken(session.id, request.now);
    if (!request.body.useCookie) return { accessToken, refreshToken: tokenFor(session), profile };
    const cookie = request.server.serializeCookie(COOKIE, tokenFor(session), {
      httpOnly: true,
      sameSite: "strict",
      path: COOKIE_PATH,
      maxAge: SESSION_MS / 1000,
      // A school with HTTPS outside may still reach the server by plain HTTP in its lab.
      secure: (request.headers.origin ?? config.publicUrl ?? "").startsWith("https:"),
    });
    reply.header("set-cookie", cookie);
    return { accessToken, profile };
  }

  async function end(sessionId) {
    const ended = await db
      .deleteFrom("sessions")
      .where("id", "=", sessionId)
      .returning("profileId")
      .executeTakeFirst();
    if (ended) realtime.recheck([ended.profileId], sessionId);
  }

  return {
    /**
     * Signs in someone who has proved who they are. The request's body gives `deviceId` and
     * `useCookie`. With `passcodeHash`, the proof only counts if that is still their passcode.
     */
    async open(request, reply, profile, passcodeHash) {
      if (!profile) throw refuse.notRegistered();
      if (!profile.active) throw refuse.deactivated();
      const { deviceId } = request.body;
      const session = {
        id: randomUUID(),
        profileId: profile.id,
        deviceId,
        generation: 0,
        expiresAt: request.now + SESSION_MS,
      };
      await sharedCommit(async (trx) => {
        const account = await trx
          .selectFrom("accounts")
          .select("passcodeHash")
          .where("id", "=", profile.authId)
          .forShare()
          .executeTakeFirst();
        if (passcodeHash && account?.passcodeHash !== passcodeHash) throw refuse.wrongCredentials();
        await trx.insertInto("sessions").values(session).execute();
        await trx
          .insertInto("knownDevices")
          .values({ accountId: profile.authId, deviceId })
          .onConflict((conflict) => conflict.doNothing())
          .execute();
      });
      return answer(request, reply, session, profile);
    },

    async refresh(request, reply) {
      const presented = readToken(request);
      if (!presented) throw common.signInRequired();
      const session = await db
        .updateTable("sessions")
        .set({ generation: presented.generation + 1, expiresAt: request.now + SESSION_MS })
        .where("id", "=", presented.id)
        .where("generation", "in", [presented.generation, presented.generation + 1])
        .where("expiresAt", ">", request.now)
        .returningAll()
        .executeTakeFirst();
      const profile = session && (await readProfile(db, session.profileId));
      if (profile?.active) return answer(request, reply, session, profile);
      // A token older than the last two has been copied, so the whole session ends.
      await end(presented.id);
      throw common.signInRequired();
    },

    async close(request, reply) {
      const presented = readToken(request);
      if (presented) await end(presented.id);
      reply.header(
        "set-cookie",
        request.server.serializeCookie(COOKIE, "", { path: COOKIE_PATH, maxAge: 0 }),
      );
    },
  };
}

export const dropExpiredSessions = (db, now) =>
  db.deleteFrom("sessions").where("expiresAt", "<=", now).execute();
