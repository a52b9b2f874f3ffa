import { useState } from "react";
import { RefreshControl } from "react-native";
import { color } from "../constants/tokens";

/** A scroll view's `refreshControl`. It spins for a pull, not for a read in the background. */
export function usePullToRefresh(refresh) {
  const [isPulled, setPulled] = useState(false);
  function onRefresh() {
    setPulled(true);
    refresh().finally(() => setPulled(false));
  }
  return (
    <RefreshControl
      refreshing={isPulled}
      onRefresh={onRefresh}
      colors={[color.navy]}
      tintColor={color.navy}
    />
  );
}
