import { execFile } from "node:child_process";
import { COMMAND } from "./serverProcess.js";

/** Runs `school-portal` with these settings, and gives `{ code, stdout, stderr }`. */
export const runCommand = (env, ...args) =>
  new Promise((resolve) => {
    execFile(
      process.execPath,
      [COMMAND, ...args],
      { env: { ...process.env, ...env } },
      (error, stdout, stderr) => resolve({ code: error?.code ?? 0, stdout, stderr }),
    );
  });
