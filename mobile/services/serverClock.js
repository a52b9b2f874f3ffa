let anchor;

/** Every reply carries the server's time. From there the device only counts time passing. */
export function hearServerTime(serverTime) {
  anchor = { serverTime, heardAt: performance.now() };
}

/** Falls back on the device's clock only until the server is first heard. */
export const serverNow = () =>
  anchor ? Math.round(anchor.serverTime + performance.now() - anchor.heardAt) : Date.now();
