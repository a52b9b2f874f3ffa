/** A phone has the whole app installed, so it has nothing to keep. */
export function keepAppOnDevice() {}
