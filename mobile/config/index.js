/** The school server's origin. The web app is served by it, so there it is empty. */
export const SERVER_URL = (process.env.EXPO_PUBLIC_API_URL ?? "").replace(/\/(api\/?)?$/, "");
