import { defineConfig } from "vitest/config";

// The limits only catch hangs. No test measures time.
const patience = {
  testTimeout: 180_000,
  hookTimeout: 120_000,
  expect: { poll: { timeout: 20_000 } },
};
const setupFiles = ["rules/test/seed.js"];

export default defineConfig({
  test: {
    // Servers usually run in UTC, hours away from the school.
    env: { TZ: "UTC" },
    projects: [
      {
        extends: true,
        test: { name: "server", include: ["{rules,server}/**/*.test.js"], setupFiles, ...patience },
      },
      {
        extends: true,
        test: { name: "browser", include: ["e2e/**/*.test.js"], setupFiles, ...patience },
      },
    ],
  },
});
