import { z } from "zod";
import { idList } from "../../../rules/inputs/fields.js";
import { CARDS_A_REQUEST, signInNameOf } from "../../../rules/loginCards.js";
import { audit } from "../../platform/audit.js";
import { requireRows } from "../../platform/database/references.js";
import { listOf, wholeList } from "../../platform/http/paging.js";
import { changeRegister } from "../school/index.js";
import { endSessions } from "./changes.js";
import { inventPasscode } from "./passcodes.js";
import { profileReply, readProfile } from "./profiles.js";
import { refuse } from "./refusals.js";
import { clearSignInThrottle } from "./signIn.js";

const cardReply = profileReply
  .pick({ id: true, name: true, role: true, className: true })
  .extend({ signInName: z.string(), passcode: z.string(), address: z.string().nullable() });

/** Where the card's holder should go. An admin sitting at the server itself tells nothing of that. */
const addressOf = (config, { protocol, host, hostname }) =>
  config.publicUrl ??
  (["localhost", "127.0.0.1"].includes(hostname) ? null : `${protocol}://${host}`);

/** Gives a person a school-issued passcode, and closes every other way into their account. */
export async function issuePasscode(trx, request, { id, authId, role }, passcodeHash) {
  const account = await trx
    .selectFrom("accounts")
    .select("passcodeHash")
    .where("id", "=", authId)
    .executeTakeFirstOrThrow();
  const isReset = Boolean(account.passcodeHash);
  await trx
    .updateTable("accounts")
    .set({ passcodeHash, passcodeIssued: true, passcodeResetAt: isReset ? request.now : null })
    .where("id", "=", authId)
    .execute();
  await trx.deleteFrom("passkeys").where("accountId", "=", authId).execute();
  await endSessions(trx, [id]);
  await clearSignInThrottle(trx, authId);
  const action = isReset ? "profile.passcode_reset" : "profile.passcode_issued";
  await audit(trx, request, { action, personId: id, details: { role } });
}

const requireActive = (db, ids) =>
  requireRows(db, {
    table: "profiles",
    ids,
    field: "profileIds",
    narrow: (query) => query.where("active", "=", true).where("authId", "is not", null),
  });

export function loginCardRoute(route, { db, config, realtime }) {
  route(
    "POST /login-cards",
    {
      summary: "Make or reset people's passcodes. This reply is the only place they are ever shown",
      allow: ["admin"],
      body: z.object({ profileIds: idList(CARDS_A_REQUEST).min(1) }),
      reply: listOf(cardReply),
    },
    async (request) => {
      const { profileIds } = request.body;
      // The reset would sign the admin out before they could read their card.
      if (profileIds.includes(request.caller.id)) throw refuse.ownCard();
      const secrets = await Promise.all(profileIds.map(inventPasscode));
      const cards = await changeRegister(db, async (trx) => {
        await requireActive(trx, profileIds);
        const made = [];
        for (const [index, { passcode, passcodeHash }] of secrets.entries()) {
          const person = await readProfile(trx, profileIds[index]);
          await issuePasscode(trx, request, person, passcodeHash);
          made.push({ ...person, signInName: signInNameOf(person), passcode });
        }
        return made;
      });
      realtime.recheck(profileIds);
      return wholeList(cards.map((card) => ({ ...card, address: addressOf(config, request) })));
    },
  );
}
