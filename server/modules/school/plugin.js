import { catalogueRoutes } from "./catalogueRoutes.js";
import { CATALOGUES } from "./catalogues.js";
import { checklistRoutes } from "./checklistRoutes.js";
import { semesterRoutes } from "./semesterRoutes.js";
import { settingsRoutes } from "./settingsRoutes.js";

export function mount(route, platform) {
  settingsRoutes(route, platform);
  checklistRoutes(route, platform);
  semesterRoutes(route, platform);
  for (const catalogue of CATALOGUES) catalogueRoutes(route, platform, catalogue);
}
