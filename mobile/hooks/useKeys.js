/** A phone has no keys to listen to. */
export function useKeys() {}
