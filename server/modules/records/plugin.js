import { auditLogRoute } from "./auditLog.js";
import { erasureRoute } from "./erasure.js";
import { exportRoute } from "./export.js";

export function mount(route, platform) {
  auditLogRoute(route, platform);
  exportRoute(route, platform);
  erasureRoute(route, platform);
}
