import { actionRoutes } from "./actionRoutes.js";
import { monitorRoutes } from "./monitorRoutes.js";
import { peopleRoutes } from "./peopleRoutes.js";
import { trackPresence } from "./presence.js";

export function mount(route, platform) {
  monitorRoutes(route, platform);
  actionRoutes(route, platform);
  peopleRoutes(route, platform);
  trackPresence(platform);
}
