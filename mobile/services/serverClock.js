import { SECOND } from "../../rules/schoolTime.js";

// A reply that was slow on its way carries an old time, which must not turn the clock back.
const SLOW_REPLY_MS = 5 * SECOND;

let anchor;

function anchorAt(serverTime, isEstimate) {
  anchor = { serverTime, isEstimate, heardAt: performance.now(), deviceTime: Date.now() };
}

/** Falls back on the device's clock only until the server is first heard. */
export const serverNow = () =>
  anchor ? Math.round(anchor.serverTime + performance.now() - anchor.heardAt) : Date.now();

/** Every reply carries the server's time. From there the device only counts time passing. */
export function hearServerTime(serverTime) {
  const lag = anchor && !anchor.isEstimate ? serverNow() - serverTime : 0;
  if (lag <= 0 || lag > SLOW_REPLY_MS) anchorAt(serverTime, false);
}

export const clockCheckpoint = () => ({ serverTime: serverNow(), deviceTime: Date.now() });

const estimateFrom = ({ serverTime, deviceTime }, atLeastMs) =>
  serverTime + Math.max(atLeastMs, Date.now() - deviceTime);

/** After a launch with no connection. Setting the device's clock back never takes it below the checkpoint. */
export function restoreClock(checkpoint, atLeastMs) {
  if (!anchor) anchorAt(estimateFrom(checkpoint, atLeastMs), true);
}

/** `performance.now()` stops while a phone sleeps, so time out of sight is also read from its clock. */
export function followSleep(isAwake) {
  if (!anchor) return;
  const wasAsleep = isAwake && estimateFrom(anchor, 0) > serverNow() + SECOND;
  if (wasAsleep) anchorAt(estimateFrom(anchor, 0), true);
  else anchorAt(serverNow(), anchor.isEstimate);
}
