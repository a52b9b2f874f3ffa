import { router } from "expo-router";

/** Goes back or, on a page that was opened by its link, to `fallback`. */
export const goBack = (fallback = "/") =>
  router.canGoBack() ? router.back() : router.replace(fallback);
