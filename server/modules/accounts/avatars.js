import { z } from "zod";
import { mediaUrl } from "../../../rules/inputs/fields.js";
import { mediaKeyOf, mediaUrlOf } from "../../../rules/media.js";
import { ROLES } from "../../../rules/roles.js";
import { deleteMedia, requireOwnMedia } from "../../platform/media/store.js";
import { profileReply, readProfile } from "./profiles.js";

export function avatarRoute(route, platform) {
  const { db, mediaPurposes } = platform;
  mediaPurposes.set("avatar", {
    uploaders: ROLES,
    mayRead: async (caller, media) =>
      (await readProfile(db, media.ownerId))?.avatarUrl === mediaUrlOf(media.id),
  });

  route(
    "PUT /me/avatar",
    {
      summary: "Set or remove one's own avatar",
      allow: ROLES,
      body: z.object({ avatarUrl: mediaUrl.nullable() }),
      reply: profileReply,
    },
    async ({ caller, body: { avatarUrl } }) => {
      const keys = avatarUrl ? [mediaKeyOf(avatarUrl)] : [];
      await requireOwnMedia(db, {
        keys,
        purpose: "avatar",
        ownerId: caller.id,
        field: "avatarUrl",
      });
      const before = await readProfile(db, caller.id);
      await db.updateTable("profiles").set({ avatarUrl }).where("id", "=", caller.id).execute();
      if (before.avatarUrl && before.avatarUrl !== avatarUrl)
        await deleteMedia(platform, [mediaKeyOf(before.avatarUrl)]);
      return { ...before, avatarUrl };
    },
  );
}
