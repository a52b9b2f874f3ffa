import { useIsFocused } from "@react-navigation/native";
import { focusManager, useMutation } from "@tanstack/react-query";
import { useEffect, useSyncExternalStore } from "react";
import { refreshReads } from "../services/queryCache";

const isAppInFront = () => focusManager.isFocused();

/**
 * Calls `mark()` while something `unread` is really in view, and again if that value changes.
 * A failure is not shown: the mark simply stays.
 */
export function useMarkRead(unread, mark, refreshes) {
  const isPageInFront = useIsFocused();
  const isSeen = useSyncExternalStore(focusManager.subscribe, isAppInFront) && isPageInFront;
  const { mutate } = useMutation({
    mutationFn: () => mark(),
    onSuccess: () => refreshReads(refreshes),
  });
  useEffect(() => {
    if (unread && isSeen) mutate();
  }, [unread, isSeen, mutate]);
}
