/** How far a liked heart swells, and for how long. */
export const BEAT = { scale: 1.4, ms: 240 };
