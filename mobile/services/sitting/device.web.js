import { SECOND } from "../../../rules/schoolTime.js";
import { serverNow } from "../serverClock";

// A page is also hidden as it reloads, but then no timer of its own runs again.
const UNLOAD_MS = 300;
const STILL_OPEN_MS = 5 * SECOND;

let loadedBy = performance.getEntriesByType("navigation")[0];

/** Why a runner that was never closed is gone, when it recorded no crash. */
export function causeOfInterruption({ attemptId, isUnloaded, silentMs }) {
  const wasReloaded = loadedBy?.type === "reload" && loadedBy.name.includes(attemptId);
  loadedBy = undefined;
  if (wasReloaded) return "reload";
  return !isUnloaded && silentMs < STILL_OPEN_MS ? "second_tab" : "app_killed";
}

/** The newest tab runs the attempt, and any other hears `onLost`. Returns a function that stops listening. */
export function claimRunner(attemptId, onLost) {
  const channel = new BroadcastChannel(`runner:${attemptId}`);
  channel.onmessage = onLost;
  channel.postMessage("claimed");
  return () => channel.close();
}

/** The same as on a phone. `onUnload` hears that the page is closing or reloading. */
export function watchDevice({ signal, record, onUnload }) {
  const listening = new AbortController();
  const on = (target, names, listener) =>
    names.forEach((name) =>
      target.addEventListener(name, listener, { signal: listening.signal, capture: true }),
    );
  const isHidden = () => document.visibilityState === "hidden";
  let hiding;

  function confirmHidden() {
    if (!hiding) return;
    clearTimeout(hiding.timer);
    signal("tab_hidden", true, { since: hiding.since });
    hiding = undefined;
  }

  // A browser grants it only to a tap or a key. Where it refuses even those, the exam goes on without.
  function fillScreen() {
    if (!document.fullscreenEnabled || document.fullscreenElement) return;
    document.documentElement.requestFullscreen().catch(() => signal("left_fullscreen", false));
  }

  signal("tab_hidden", isHidden(), { isExcused: true });
  signal("lost_focus", !document.hasFocus(), { isExcused: true });
  if (navigator.userActivation?.isActive) fillScreen();

  on(document, ["visibilitychange"], () => {
    if (isHidden()) {
      hiding ??= { since: serverNow(), timer: setTimeout(confirmHidden, UNLOAD_MS) };
      return;
    }
    confirmHidden();
    signal("tab_hidden", false);
  });
  on(window, ["blur", "focus"], ({ type, target }) => {
    if (target === window) signal("lost_focus", type === "blur");
  });
  on(window, ["pagehide"], onUnload);
  on(document, ["fullscreenchange"], () => signal("left_fullscreen", !document.fullscreenElement));
  on(document, ["click"], fillScreen);
  on(document, ["keydown"], ({ key }) => /^(\w|Enter)$/.test(key) && fillScreen());
  on(document, ["copy", "cut", "contextmenu", "dragstart"], (event) => event.preventDefault());
  on(document, ["paste", "drop"], (event) => {
    event.preventDefault();
    record({ kind: "left_app", cause: "paste" });
  });
  document.body.classList.add("in-exam");

  return {
    comeBack: () => signal("lost_focus", false),

    stop() {
      listening.abort();
      clearTimeout(hiding?.timer);
      document.body.classList.remove("in-exam");
      if (document.fullscreenElement) document.exitFullscreen().catch(() => false);
    },
  };
}
