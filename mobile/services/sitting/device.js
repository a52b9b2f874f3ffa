import {
  addScreenshotListener,
  allowScreenCaptureAsync,
  preventScreenCaptureAsync,
} from "expo-screen-capture";
import { AppState, Dimensions, Keyboard, Platform } from "react-native";

// System bars take up to about a seventh of a small screen. The largest split leaves two thirds.
const WHOLE_SCREEN_SHARE = 0.75;

function sharesScreen() {
  const [window, screen] = ["window", "screen"].map((name) => Dimensions.get(name));
  // Some phones take the keyboard's height off the window.
  const keyboardHeight = Keyboard.metrics()?.height ?? 0;
  const area = window.width * (window.height + keyboardHeight);
  return area < screen.width * screen.height * WHOLE_SCREEN_SHARE;
}

/** Why a runner that was never closed is gone, when it recorded no crash. */
export const causeOfInterruption = () => "app_killed";

/** A phone has one runner. */
export const claimRunner = () => () => {};

/**
 * Tells `signal(cause, isAway)` of each way of leaving, and `record(violation)` of what takes no
 * time. `onCrash` is awaited before a fatal error ends the app. Returns `{ comeBack, stop }`.
 */
export function watchDevice({ signal, record, onCrash }) {
  function followState(state, options) {
    // iOS passes through "inactive" both ways, so leaving is signalled before the other cause ends.
    if (state === "inactive") signal("lost_focus", true, options);
    signal("background", state === "background", options);
    if (state === "active" && Platform.OS === "ios") signal("lost_focus", false);
  }
  const followSize = () => signal("split_screen", sharesScreen());

  followState(AppState.currentState, { isExcused: true });
  signal("split_screen", sharesScreen(), { isExcused: true });
  preventScreenCaptureAsync();
  const subscriptions = [
    AppState.addEventListener("change", (state) => followState(state)),
    Dimensions.addEventListener("change", followSize),
    Keyboard.addListener("keyboardDidShow", followSize),
    addScreenshotListener(() => record({ kind: "screenshot" })),
  ];
  if (Platform.OS === "android") {
    subscriptions.push(
      AppState.addEventListener("blur", () => signal("lost_focus", true)),
      AppState.addEventListener("focus", () => signal("lost_focus", false)),
    );
  }

  const { ErrorUtils } = globalThis;
  const handleError = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler(async (error, isFatal) => {
    if (isFatal) await onCrash();
    handleError(error, isFatal);
  });

  return {
    /** For a tap on the cover, which shows that the app has the focus whatever it was told. */
    comeBack() {
      signal("lost_focus", false);
      followSize();
    },

    stop() {
      for (const subscription of subscriptions) subscription.remove();
      ErrorUtils.setGlobalHandler(handleError);
      allowScreenCaptureAsync();
    },
  };
}
