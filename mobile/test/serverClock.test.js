import { HOUR, MINUTE, SECOND } from "../../rules/schoolTime.js";

const NOON = Date.parse("2031-03-03T12:00:00Z");
let clock;

const moveDeviceClock = (ms) => jest.setSystemTime(Date.now() + ms);

function launch() {
  jest.isolateModules(() => (clock = require("../services/serverClock")));
}

beforeEach(() => {
  jest.useFakeTimers();
  launch();
  clock.hearServerTime(NOON);
});
afterEach(() => jest.useRealTimers());

test.each([HOUR, -HOUR])("moving the device's clock by %i ms changes nothing", (ms) => {
  moveDeviceClock(ms);
  jest.advanceTimersByTime(SECOND);
  expect(clock.serverNow()).toBe(NOON + SECOND);
});

test("a slow reply does not turn the clock back", () => {
  jest.advanceTimersByTime(3 * SECOND);
  clock.hearServerTime(NOON + SECOND);
  expect(clock.serverNow()).toBe(NOON + 3 * SECOND);
});

test("time asleep is counted, until the server says otherwise", () => {
  clock.followSleep(false);
  moveDeviceClock(MINUTE);
  clock.followSleep(true);
  expect(clock.serverNow()).toBe(NOON + MINUTE);
  clock.hearServerTime(NOON + MINUTE - SECOND);
  expect(clock.serverNow()).toBe(NOON + MINUTE - SECOND);
});

test.each([
  [MINUTE, MINUTE],
  [-HOUR, SECOND],
])("after a launch offline, with the device's clock %i ms on, %i ms have passed", (ms, passed) => {
  const checkpoint = clock.clockCheckpoint();
  moveDeviceClock(ms);
  launch();
  clock.restoreClock(checkpoint, SECOND);
  expect(clock.serverNow()).toBe(NOON + passed);
});
