import * as SecureStore from "expo-secure-store";

const KEY = "refreshToken";

/** Keeps the refresh token. `proof()` is what the sign-in routes need in their body. */
export const tokenVault = {
  proof: async () => ({ refreshToken: (await SecureStore.getItemAsync(KEY)) ?? undefined }),
  keep: (refreshToken) => SecureStore.setItemAsync(KEY, refreshToken),
  clear: () => SecureStore.deleteItemAsync(KEY),
};
