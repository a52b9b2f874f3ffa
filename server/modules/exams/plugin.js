import { SECOND } from "../../../rules/schoolTime.js";
import { announcerOf } from "./attempts/announcer.js";
import { finishOverdue } from "./attempts/finishing.js";
import { attemptRoutes } from "./attempts/routes.js";
import { authoringRoutes } from "./authoringRoutes.js";
import { questionImagePurpose } from "./images.js";
import { readingRoutes } from "./readingRoutes.js";
import { examForStaff, SUPERVISORS } from "./staff.js";

export function mount(route, platform, api) {
  const { db, mediaPurposes, realtime, scheduler } = platform;
  const announcer = announcerOf(platform);
  authoringRoutes(route, platform, announcer);
  readingRoutes(route, platform);
  attemptRoutes(route, platform, announcer);
  mediaPurposes.set("question", questionImagePurpose(db));
  realtime.allowWatching(
    "exam",
    (caller, examId) => examId && examForStaff(db, caller, examId, SUPERVISORS),
  );
  scheduler.every(SECOND, "Deadline sweep", (now) => finishOverdue(db, announcer, now));
  api.addHook("onClose", async () => announcer.stop());
}
