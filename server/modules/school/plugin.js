import { catalogueRoutes } from "./catalogueRoutes.js";
import { settingsRoutes } from "./settingsRoutes.js";

export function mount(route, platform) {
  settingsRoutes(route, platform);
  catalogueRoutes(route, platform);
}
