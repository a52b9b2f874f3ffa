import { audit } from "../../platform/audit.js";
import { importFromModules } from "../../platform/discovery.js";
import { DONE } from "../../platform/http/routes.js";
import { deleteMedia } from "../../platform/media/store.js";
import { defineRefusals, found } from "../../platform/refusals.js";
import { readProfile } from "../accounts/index.js";
import { changeRegister } from "../school/index.js";

const refuse = defineRefusals({
  stillActive: [409, "Nonaktifkan orang ini dahulu", "Deactivate this person first"],
});

/** Reasons and details can say who was ill, and when. Grades and changes to the account stay traceable. */
async function blankLog(trx, personId) {
  const entries = trx.updateTable("auditLog").where("personId", "=", personId);
  await entries.set({ reason: null }).execute();
  await entries
    .set({ details: "{}" })
    .where("examId", "is", null)
    .where("action", "not like", "profile.%")
    .execute();
}

export function erasureRoute(route, platform) {
  route(
    "POST /profiles/:id/erasure",
    {
      summary: "Erase a deactivated person's data for good. A nameless profile remains",
      allow: ["admin"],
      reply: DONE,
    },
    async (request) => {
      const modules = await importFromModules("personalData.js");
      const mediaKeys = await changeRegister(platform.db, async (trx) => {
        const {
          id: personId,
          role,
          active,
          erasedAt,
        } = found(await readProfile(trx, request.params.id));
        if (active) throw refuse.stillActive();
        if (erasedAt) return [];
        const keys = [];
        for (const { erase } of modules) keys.push(await erase(trx, personId));
        await trx
          .updateTable("profiles")
          .set({ erasedAt: request.now })
          .where("id", "=", personId)
          .execute();
        await blankLog(trx, personId);
        await audit(trx, request, { action: "profile.erased", personId, details: { role } });
        return keys.flat();
      });
      await deleteMedia(platform, mediaKeys);
    },
  );
}
