import { DAY } from "../../../rules/schoolTime.js";
import { commentRoutes } from "./commentRoutes.js";
import { dropUnpostedImages, postImagePurpose } from "./images.js";
import { likeRoutes } from "./likeRoutes.js";
import { postRoutes } from "./postRoutes.js";
import { reportRoutes } from "./reportRoutes.js";

export function mount(route, platform) {
  postRoutes(route, platform);
  likeRoutes(route, platform);
  commentRoutes(route, platform);
  reportRoutes(route, platform);
  platform.mediaPurposes.set("post", postImagePurpose(platform.db));
  platform.scheduler.every(DAY, "Unposted image clean-up", (now) =>
    dropUnpostedImages(platform, now),
  );
}
