import { HOUR } from "../../../rules/schoolTime.js";
import { secretNamed } from "../../platform/settings.js";
import { avatarRoute } from "./avatars.js";
import { firstAdminRoute } from "./firstAdmin.js";
import { profileRoutes } from "./profileRoutes.js";
import { createSessions, dropExpiredSessions } from "./sessions.js";
import { signInRoutes } from "./signInRoutes.js";

export async function mount(route, platform) {
  const sessions = createSessions(platform, await secretNamed(platform.db, "refreshToken"));
  signInRoutes(route, platform, sessions);
  firstAdminRoute(route, platform, sessions);
  profileRoutes(route, platform);
  avatarRoute(route, platform);
  platform.scheduler.every(HOUR, "Session clean-up", (now) =>
    dropExpiredSessions(platform.db, now),
  );
}
