/** A phone has no browser for the focus to stray into. */
export function useTabLoop() {}
