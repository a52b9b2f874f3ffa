import { z } from "zod";
import { deviceId, passcode } from "../../../rules/inputs/accounts.js";
import { text, verbatim } from "../../../rules/inputs/fields.js";
import { problem } from "../../../rules/inputs/problems.js";
import { ROLES } from "../../../rules/roles.js";
import { ANYONE, DONE } from "../../platform/http/routes.js";
import { readSetting } from "../../platform/settings.js";
import { hashPasscode } from "./passcodes.js";
import { readProfile } from "./profiles.js";
import { refuse } from "./refusals.js";
import { sessionReply, useCookie } from "./sessions.js";
import { authenticate, confirmPasscode } from "./signIn.js";

const loginInput = z
  .object({
    email: text(200).optional(),
    studentNumber: text(200).optional(),
    passcode: verbatim(128).min(1),
    deviceId,
    useCookie,
  })
  .refine(
    (body) => body.email ?? body.studentNumber,
    problem(["Wajib diisi", "Required"], "email"),
  );

const refreshInput = z.object({ refreshToken: z.string().max(200).optional(), useCookie });

export function signInRoutes(route, { db, config, realtime }, sessions) {
  route(
    "POST /auth/login",
    {
      summary: "Sign in with an email address, or a student or employee number",
      allow: ANYONE,
      body: loginInput,
      reply: sessionReply,
    },
    async (request, reply) => {
      const account = await authenticate(db, request.body, request.now);
      const profile = account.profileId && (await readProfile(db, account.profileId));
      return sessions.open(request, reply, profile, account.passcodeHash);
    },
  );

  route(
    "POST /auth/refresh",
    {
      summary: "Trade a refresh token for new tokens",
      allow: ANYONE,
      body: refreshInput,
      reply: sessionReply,
    },
    sessions.refresh,
  );

  route(
    "POST /auth/logout",
    {
      summary: "End the session of a refresh token",
      allow: ANYONE,
      body: refreshInput,
      reply: DONE,
    },
    sessions.close,
  );

  route(
    "PUT /me/passcode",
    {
      summary: "Choose a new passcode, which ends one's other sessions",
      allow: ROLES,
      body: z.object({ currentPasscode: verbatim(128).min(1), passcode }),
      reply: DONE,
    },
    async (request) => {
      const { caller, body } = request;
      const account = await confirmPasscode(db, request, body.currentPasscode);
      if (body.passcode === body.currentPasscode) throw refuse.samePasscode();
      const passcodeHash = await hashPasscode(body.passcode);
      await db.transaction().execute(async (trx) => {
        const changed = await trx
          .updateTable("accounts")
          .set({ passcodeHash, passcodeIssued: false })
          .where("id", "=", account.id)
          .where("passcodeHash", "=", account.passcodeHash)
          .returning("id")
          .executeTakeFirst();
        if (!changed) throw refuse.wrongPasscode();
        // Anyone who saw the login card could have added one.
        if (account.passcodeIssued)
          await trx.deleteFrom("passkeys").where("accountId", "=", account.id).execute();
        await trx
          .deleteFrom("sessions")
          .where("profileId", "=", caller.id)
          .where("id", "!=", caller.sessionId)
          .execute();
      });
      realtime.recheck([caller.id]);
    },
  );

  if (config.mode !== "demo") return;
  route(
    "POST /auth/demo",
    {
      summary: "Sign in as the demo's person for a role",
      allow: ANYONE,
      body: z.object({ role: z.enum(ROLES), deviceId, useCookie }),
      reply: sessionReply,
    },
    async (request, reply) => {
      const profileIds = await readSetting(db, "demoProfileIds");
      return sessions.open(request, reply, await readProfile(db, profileIds[request.body.role]));
    },
  );
}
