import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";
import { useProfile } from "./session";

/** A selfie that the server has not recorded yet, with its ticket: at most one an account. */
const useUnsentSelfies = create(
  persist(() => ({}), { name: "unsentSelfies", storage: createJSONStorage(() => AsyncStorage) }),
);

export const keepSelfie = (selfie) => useUnsentSelfies.setState({ [selfie.profileId]: selfie });

export const dropSelfie = (profileId) => useUnsentSelfies.setState({ [profileId]: undefined });

export function useUnsentSelfie() {
  const { id } = useProfile();
  return useUnsentSelfies((selfies) => selfies[id]);
}
