// Builds the web app and runs the browser tests. Arguments go to Vitest.
import { spawnSync } from "node:child_process";
import { findChromium } from "../e2e/support/chromium.js";

if (findChromium()) {
  await import("./buildWeb.js");
  const vitest = [
    "node_modules/vitest/vitest.mjs",
    "run",
    "--project",
    "browser",
    ...process.argv.slice(2),
  ];
  process.exitCode = spawnSync(process.execPath, vitest, { stdio: "inherit" }).status ?? 1;
} else {
  console.log(
    "SKIPPED: every browser test in e2e/, because no Chromium or Chrome is on PATH (or named by CHROMIUM).",
  );
  process.exitCode = process.env.CI ? 1 : 0;
}
