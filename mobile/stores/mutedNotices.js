import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

/** `{ [profileId]: { [kind]: isMuted } }`. It is kept by account, because phones are shared. */
export const useMutedNotices = create(
  persist(() => ({}), {
    name: "mutedNotices",
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

export const setNoticeMuted = (profileId, kind, isMuted) =>
  useMutedNotices.setState((byAccount) => ({
    [profileId]: { ...byAccount[profileId], [kind]: isMuted },
  }));

export const isNoticeMuted = (profileId, kind) =>
  Boolean(useMutedNotices.getState()[profileId]?.[kind]);
