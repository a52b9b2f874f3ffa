/** The one source of time in a running product. Tests pass another object of this shape. */
export const systemClock = { now: () => Date.now() };
