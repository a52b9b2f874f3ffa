import { useEffect } from "react";
import { useLatest } from "./useLatest";

/** Calls `onKey(key)` for a plain key pressed outside a text box. */
export function useKeys(onKey) {
  const hear = useLatest(({ key, target, ctrlKey, metaKey, altKey }) => {
    if (!ctrlKey && !metaKey && !altKey && !target.matches?.("input, textarea")) onKey(key);
  });
  useEffect(() => {
    document.addEventListener("keydown", hear, true);
    return () => document.removeEventListener("keydown", hear, true);
  }, [hear]);
}
