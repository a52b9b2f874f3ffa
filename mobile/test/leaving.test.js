import AsyncStorage from "@react-native-async-storage/async-storage";
import { allowScreenCaptureAsync, preventScreenCaptureAsync } from "expo-screen-capture";
import { Platform } from "react-native";
import { countsAsViolation } from "../../rules/violations.js";
import { reportInterruption, startGuard } from "../services/sitting/guard";
import { withPhone } from "./support/phone";

jest.mock("expo-screen-capture", () => ({
  preventScreenCaptureAsync: jest.fn(),
  allowScreenCaptureAsync: jest.fn(),
  addScreenshotListener: jest.fn(),
}));

const phone = withPhone();
let reports;
let guard;
let hiddenBy;

const sitting = { attemptId: "one", report: (violation) => reports.set(violation.id, violation) };

function watch() {
  hiddenBy = undefined;
  guard = startGuard(sitting, (cause) => (hiddenBy = cause));
}

/** Plays events, and numbers as seconds that pass. "kill" ends the app, and "launch" reopens the runner. */
async function play(script) {
  const own = {
    kill: () => guard.abandon(),
    launch: () => reportInterruption(sitting).then(watch),
    crash: () => guard.crash(),
  };
  for (const word of script.split(" ")) {
    if (Number(word)) jest.advanceTimersByTime(word * 1000);
    else await (own[word] ?? phone[word])();
  }
}

const outcome = () =>
  [...reports.values()].map((violation) => {
    const { kind, cause = kind, durationMs = 0 } = violation;
    return `${countsAsViolation(violation) ? "counts" : "logged"} ${cause} ${durationMs / 1000}`;
  });

beforeEach(async () => {
  await AsyncStorage.clear();
  jest.useFakeTimers();
  reports = new Map();
});
afterEach(() => {
  guard.finish();
  jest.useRealTimers();
});

const ON_BOTH = [
  ["split screen", "split 10 whole", ["counts split_screen 10"]],
  ["the app in a floating window", "float 4 whole", ["counts split_screen 4"]],
  ["a split screen closed at once", "split 1 whole", ["logged split_screen 1"]],
  ["the keyboard", "keyboard 60 whole", []],
  ["a screenshot", "screenshot", ["counts screenshot 0"]],
  ["a kill with no warning", "4 kill 20 launch", ["counts app_killed 20"]],
  ["a crash that the app recorded", "crash kill 20 launch", ["logged crash 20"]],
];

const SEQUENCES = {
  android: [
    ["the home button", "blur background 8 active focus", ["counts background 8"]],
    [
      "the same, with its signals reversed",
      "background blur 1 focus active",
      ["counts background 1"],
    ],
    ["the shade, held open", "blur 3 focus", ["counts lost_focus 3"]],
    ["the shade, brushed", "blur 2 focus", ["logged lost_focus 2"]],
    ["an app opened from the shade", "blur 4 background 9 active focus", ["counts lost_focus 13"]],
    ["another app's floating window", "blur 30 focus", ["counts lost_focus 30"]],
    [
      "typing in the other half",
      "blur split 5 focus 5 blur 5 whole focus",
      ["counts lost_focus 15"],
    ],
    ["a swipe from recents", "blur background 2 kill active 9 launch", ["counts background 11"]],
    [
      "leaving twice",
      "blur background 1 active focus 5 blur background 2 active focus",
      ["counts background 1", "counts background 2"],
    ],
  ],
  ios: [
    ["the home gesture", "inactive background 8 active", ["counts background 8"]],
    [
      "the same, inactive both ways",
      "inactive background 8 inactive 1 active",
      ["counts background 9"],
    ],
    ["Notification Centre, held open", "inactive 3 active", ["counts lost_focus 3"]],
    ["Control Centre, brushed", "inactive 2 active", ["logged lost_focus 2"]],
    ["the switcher, then another app", "inactive 4 background 9 active", ["counts lost_focus 13"]],
    [
      "a swipe from the switcher",
      "inactive background 2 kill active 9 launch",
      ["counts background 11"],
    ],
    [
      "leaving twice",
      "inactive background 1 active 5 inactive background 2 active",
      ["counts background 1", "counts background 2"],
    ],
  ],
};

test.each([...SEQUENCES[Platform.OS], ...ON_BOTH])("%s", async (_, script, expected) => {
  watch();
  await play(script);
  expect(outcome()).toEqual(expected);
  expect(hiddenBy).toBeUndefined();
});

test("questions hide at once, and a long absence is reported before it ends", async () => {
  watch();
  await play(Platform.OS === "ios" ? "inactive 2" : "blur 2");
  expect([hiddenBy, outcome()]).toEqual(["lost_focus", []]);
  await play("1");
  expect(outcome()).toEqual(["counts lost_focus 3"]);
});

test("a phone that was asleep when the teacher unlocked is not leaving", async () => {
  phone.background();
  watch();
  await play("60 active");
  expect(outcome()).toEqual([]);
});

test("capture is blocked while questions are open, and nothing counts once they close", async () => {
  jest.clearAllMocks();
  watch();
  expect(preventScreenCaptureAsync).toHaveBeenCalled();
  expect(allowScreenCaptureAsync).not.toHaveBeenCalled();
  guard.finish();
  expect(allowScreenCaptureAsync).toHaveBeenCalled();
  await play("background screenshot 9 active launch");
  expect(outcome()).toEqual([]);
});
