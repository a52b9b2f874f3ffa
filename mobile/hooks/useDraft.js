import AsyncStorage from "@react-native-async-storage/async-storage";
import { useEffect, useMemo, useState } from "react";
import { tellFailure } from "../services/feedback";
import { useProfile } from "../stores/session";

/**
 * Unsaved typing, kept on the device under the signed-in account. With no `name` nothing is kept.
 * `restored` is undefined while it is being read, and null if there is none.
 */
export function useDraft(name) {
  const key = `draft:${useProfile().id}:${name}`;
  const [restored, setRestored] = useState(name ? undefined : null);
  useEffect(() => {
    if (name)
      AsyncStorage.getItem(key)
        .then(JSON.parse)
        .then(setRestored, () => setRestored(null));
  }, [key, name]);
  return useMemo(
    () => ({
      restored,
      keep: async (values) =>
        name && AsyncStorage.setItem(key, JSON.stringify(values)).catch(tellFailure),
      async discard() {
        if (name) await AsyncStorage.removeItem(key);
        setRestored(null);
      },
    }),
    [key, name, restored],
  );
}
