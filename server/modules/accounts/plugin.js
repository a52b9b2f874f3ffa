import { HOUR } from "../../../rules/schoolTime.js";
import { secretNamed } from "../../platform/settings.js";
import { avatarRoute } from "./avatars.js";
import { firstAdminRoute } from "./firstAdmin.js";
import { loginCardRoute } from "./loginCards.js";
import { managementRoutes } from "./managementRoutes.js";
import { createChallenges } from "./passkeys/challenges.js";
import { passkeyRoutes } from "./passkeys/ownRoutes.js";
import { passkeySignInRoutes } from "./passkeys/signInRoutes.js";
import { profileRoutes } from "./profileRoutes.js";
import { createSessions, dropExpiredSessions } from "./sessions.js";
import { signInRoutes } from "./signInRoutes.js";

export async function mount(route, platform) {
  const sessions = createSessions(platform, await secretNamed(platform.db, "refreshToken"));
  signInRoutes(route, platform, sessions);
  firstAdminRoute(route, platform, sessions);
  profileRoutes(route, platform);
  managementRoutes(route, platform);
  loginCardRoute(route, platform);
  avatarRoute(route, platform);
  const challenges = createChallenges(await secretNamed(platform.db, "passkeyChallenge"));
  passkeyRoutes(route, platform, challenges);
  passkeySignInRoutes(route, platform, challenges, sessions);
  platform.scheduler.every(HOUR, "Session clean-up", (now) =>
    dropExpiredSessions(platform.db, now),
  );
}
