import { useSyncExternalStore } from "react";
import { serverNow } from "../services/serverClock";

const TICK_MS = 250;

function subscribe(onTick) {
  const timer = setInterval(onTick, TICK_MS);
  return () => clearInterval(timer);
}

/** Gives `derive(now)`, a plain value such as whole seconds, and renders again only when that changes. */
export const useServerTime = (derive) => useSyncExternalStore(subscribe, () => derive(serverNow()));
