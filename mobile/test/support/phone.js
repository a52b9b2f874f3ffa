import * as ScreenCapture from "expo-screen-capture";
import { AppState, BackHandler, Dimensions, Keyboard } from "react-native";

const SCREEN = { width: 360, height: 740, scale: 2, fontScale: 1 };
const BARS = 72;
const KEYBOARD = 300;

/** Stands in for a phone's events. The test file must mock expo-screen-capture with `jest.fn()`s. */
export function withPhone() {
  const listeners = new Map();
  function listen(name, listener) {
    listeners.set(name, (listeners.get(name) ?? new Set()).add(listener));
    return { remove: () => listeners.get(name).delete(listener) };
  }
  const emit = (name, value) => [...(listeners.get(name) ?? [])].map((listener) => listener(value));
  const resize = (width, height) =>
    Dimensions.set({ screen: SCREEN, window: { ...SCREEN, width, height } });
  const become = (state) => () => {
    AppState.currentState = state;
    emit("change", state);
  };
  let keyboard;

  const phone = {
    active: become("active"),
    inactive: become("inactive"),
    background: become("background"),
    blur: () => emit("blur"),
    focus: () => emit("focus"),
    screenshot: () => emit("screenshot"),
    back: () => emit("hardwareBackPress"),
    split: () => resize(SCREEN.width, SCREEN.height / 2),
    float: () => resize(240, 420),
    whole() {
      keyboard = undefined;
      resize(SCREEN.width, SCREEN.height - BARS);
    },
    keyboard() {
      keyboard = { height: KEYBOARD };
      resize(SCREEN.width, SCREEN.height - BARS - KEYBOARD);
    },
  };

  beforeEach(() => {
    jest.spyOn(AppState, "addEventListener").mockImplementation(listen);
    jest.spyOn(BackHandler, "addEventListener").mockImplementation(listen);
    jest.spyOn(Keyboard, "metrics").mockImplementation(() => keyboard);
    ScreenCapture.addScreenshotListener.mockImplementation((hear) => listen("screenshot", hear));
    phone.active();
    phone.whole();
  });
  return phone;
}
