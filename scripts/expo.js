import { execFileSync } from "node:child_process";
import { createRequire } from "node:module";

const CLI = createRequire(import.meta.url).resolve("expo/bin/cli");

/** Runs Expo's command in the app's folder, with no network and no telemetry. Its output shows only on failure. */
export function expo(args, env) {
  try {
    execFileSync(process.execPath, [CLI, ...args], {
      cwd: new URL("../mobile", import.meta.url),
      env: {
        ...process.env,
        EXPO_OFFLINE: "1",
        EXPO_NO_TELEMETRY: "1",
        EXPO_NO_TYPESCRIPT_SETUP: "1",
        CI: "1",
        ...env,
      },
      stdio: "pipe",
    });
  } catch (error) {
    console.error(`${error.stdout}${error.stderr}`);
    process.exit(1);
  }
}
