import { randomBytes } from "node:crypto";
import { deviceId, firstAdminInput } from "../../../rules/inputs/accounts.js";
import { text } from "../../../rules/inputs/fields.js";
import { ANYONE } from "../../platform/http/routes.js";
import { readSetting, settleSetting } from "../../platform/settings.js";
import { writeSchool } from "../school/index.js";
import { hashPasscode } from "./passcodes.js";
import { addPeople, readProfile } from "./profiles.js";
import { refuse } from "./refusals.js";
import { sessionReply, useCookie } from "./sessions.js";

const SETTING = "setupCode";

/** The code for the one-time link, or nothing once the school has an admin. */
export async function issueSetupCode(db) {
  const admin = await db
    .selectFrom("profiles")
    .select("id")
    .where("role", "=", "admin")
    .limit(1)
    .executeTakeFirst();
  return admin ? undefined : settleSetting(db, SETTING, randomBytes(18).toString("base64url"));
}

export function firstAdminRoute(route, { db }, sessions) {
  route(
    "POST /auth/setup",
    {
      summary: "Name the school and create its first admin, with the one-time link's code",
      allow: ANYONE,
      body: firstAdminInput.extend({ code: text(100), deviceId, useCookie }),
      reply: sessionReply,
    },
    async (request, reply) => {
      const { code, schoolName, timeZone, name, email, passcode } = request.body;
      if (code !== (await readSetting(db, SETTING))) throw refuse.setupLinkSpent();
      const passcodeHash = await hashPasscode(passcode);
      const [admin] = await db.transaction().execute(async (trx) => {
        const spent = await trx
          .deleteFrom("settings")
          .where("id", "=", SETTING)
          .returning("id")
          .executeTakeFirst();
        if (!spent) throw refuse.setupLinkSpent();
        await writeSchool(trx, { name: schoolName, timeZone, logoUrl: null });
        return addPeople(
          trx,
          [{ name, role: "admin", email, passcodeHash, passcodeIssued: false }],
          request.now,
        );
      });
      return sessions.open(request, reply, await readProfile(db, admin.id));
    },
  );
}
