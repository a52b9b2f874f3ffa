import { assessmentRoutes } from "./assessmentRoutes.js";
import { examRoutes } from "./examRoutes.js";
import { gradeRoutes } from "./gradeRoutes.js";
import { markingRoutes } from "./markingRoutes.js";
import { reportRoutes } from "./reportRoutes.js";

export function mount(route, platform) {
  examRoutes(route, platform);
  markingRoutes(route, platform);
  gradeRoutes(route, platform);
  assessmentRoutes(route, platform);
  reportRoutes(route, platform);
}
