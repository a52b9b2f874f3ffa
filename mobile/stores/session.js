import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";
import { DEFAULT_LANGUAGE } from "../../rules/language.js";
import { DEFAULT_TIME_ZONE } from "../../rules/schoolTime.js";

/** Who is signed in, and where. All but the access token is kept, so the app opens with no connection. */
export const useSession = create(
  persist(
    () => ({
      profile: null,
      accessToken: null,
      deviceId: null,
      language: DEFAULT_LANGUAGE,
      school: { name: "", timeZone: DEFAULT_TIME_ZONE, logoUrl: null, isDemo: false },
      // A sign-out that the server has not heard of yet.
      owesSignOut: false,
    }),
    {
      name: "session",
      version: 1,
      storage: createJSONStorage(() => AsyncStorage),
      partialize: ({ accessToken, ...kept }) => kept,
      skipHydration: true,
    },
  ),
);

// Screens render once more while a sign-out unmounts them.
const NOBODY = { id: null, name: "", role: null };

export const useProfile = () => useSession((session) => session.profile ?? NOBODY);

export const useSchool = () => useSession((session) => session.school);
