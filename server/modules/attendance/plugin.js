import { EMPLOYEE_ROLES } from "../../../rules/roles.js";
import { HOUR } from "../../../rules/schoolTime.js";
import { calendarRoutes } from "./calendarRoutes.js";
import { checkInRoutes } from "./checkInRoutes.js";
import { createMatcher } from "./faces/matcher.js";
import { faceRoutes } from "./faces/routes.js";
import { runSelfieJobs } from "./faces/selfieJob.js";
import { historyRoutes } from "./historyRoutes.js";
import { locationRoutes } from "./locationRoutes.js";
import { BOARD_ROOM } from "./people.js";
import { recapRoutes } from "./recapRoutes.js";
import { requestRoutes } from "./requestRoutes.js";
import { PHOTO_PURPOSE, selectRequests } from "./requests.js";
import { dropExpired } from "./retention.js";
import { reviewRoutes } from "./reviewRoutes.js";

const isAdmin = (caller) => caller.role === "admin";

export function mount(route, platform, api) {
  const { db, mediaPurposes, realtime, scheduler } = platform;
  locationRoutes(route, platform);
  calendarRoutes(route, platform);
  checkInRoutes(route, platform);
  faceRoutes(route, platform);
  reviewRoutes(route, platform);
  requestRoutes(route, platform);
  historyRoutes(route, platform);
  recapRoutes(route, platform);

  mediaPurposes.set("selfie", { uploaders: EMPLOYEE_ROLES, mayRead: isAdmin });
  mediaPurposes.set(PHOTO_PURPOSE, {
    uploaders: EMPLOYEE_ROLES,
    mayRead: (caller, media) =>
      isAdmin(caller) ||
      selectRequests(db)
        .where("photoKey", "=", media.id)
        .where("profileId", "=", caller.id)
        .executeTakeFirst(),
  });
  realtime.allowWatching(BOARD_ROOM, isAdmin);

  const matcher = createMatcher();
  runSelfieJobs(platform, matcher);
  api.addHook("onClose", matcher.close);
  scheduler.every(HOUR, "Attendance clean-up", (now) => dropExpired(platform, now));
}
