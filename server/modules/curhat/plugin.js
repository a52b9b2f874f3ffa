import { auditRoutes } from "./auditRoutes.js";
import { messageRoutes } from "./messageRoutes.js";
import { sealRoutes } from "./sealRoutes.js";
import { signalsOf } from "./signals.js";
import { threadRoutes } from "./threadRoutes.js";

export function mount(route, platform) {
  const signals = signalsOf(platform.realtime);
  threadRoutes(route, platform, signals);
  messageRoutes(route, platform, signals);
  sealRoutes(route, platform, signals);
  auditRoutes(route, platform);
}
