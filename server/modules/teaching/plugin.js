import { activityRoutes } from "./activityRoutes.js";
import { calendarRoutes } from "./calendarRoutes.js";
import { copyRoutes } from "./copyRoutes.js";
import { lessonRoutes } from "./lessonRoutes.js";
import { recapRoutes } from "./recapRoutes.js";
import { slotRoutes } from "./slotRoutes.js";
import { toDoRoutes } from "./toDoRoutes.js";

export function mount(route, platform) {
  slotRoutes(route, platform);
  lessonRoutes(route, platform);
  recapRoutes(route, platform);
  calendarRoutes(route, platform);
  copyRoutes(route, platform);
  toDoRoutes(route, platform);
  activityRoutes(route, platform);
}
