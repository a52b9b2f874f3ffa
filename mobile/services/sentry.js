import { captureException, init } from "@sentry/react-native";
import Constants from "expo-constants";
import { Platform } from "react-native";
import { crashReportOf } from "../../rules/crashReport.js";
import { useSession } from "../stores/session";

// The rest record taps, requests, console lines and sessions.
const INTEGRATIONS = ["ReactNativeErrorHandlers", "GlobalHandlers", "Dedupe"];

/** Starts reporting uncaught errors, and returns the function that reports a caught one. */
export function startSentry(dsn) {
  init({
    dsn,
    release: Constants.expoConfig?.version,
    // The native SDKs send reports of their own, which would not pass through `beforeSend`.
    enableNative: false,
    sendClientReports: false,
    integrations: (defaults) => defaults.filter(({ name }) => INTEGRATIONS.includes(name)),
    beforeSend: (event) =>
      crashReportOf(event, { role: useSession.getState().profile?.role, system: Platform.OS }),
  });
  return captureException;
}
