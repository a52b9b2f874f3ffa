/** In a browser the server keeps the refresh token in an httpOnly cookie, out of scripts' reach. */
export const tokenVault = {
  proof: async () => ({ useCookie: true }),
  keep: async () => {},
  clear: async () => {},
};
