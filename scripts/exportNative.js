// Bundles the app for Android and iOS, which catches imports that only a browser accepts.
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { expo } from "./expo.js";

const output = mkdtempSync(path.join(tmpdir(), "school-bundles-"));
// Hermes ships no bytecode compiler for Linux on Arm.
const bytecode = process.platform === "linux" && process.arch === "arm64" ? ["--no-bytecode"] : [];
expo(["export", "--platform", "android", "--platform", "ios", "--output-dir", output, ...bytecode]);
rmSync(output, { recursive: true });
console.log("The Android and iOS bundles export.");
