import { createHash } from "node:crypto";
import { existsSync, readFileSync, writeFileSync } from "node:fs";

/** A stamp is a digest of a step's inputs, kept beside its output, so that the step is not run twice. */
export function digestOf(files, extra = "") {
  const hash = createHash("sha256").update(extra);
  for (const file of files) hash.update(file).update(readFileSync(file));
  return hash.digest("hex");
}

export const isStamped = (file, digest) =>
  existsSync(file) && readFileSync(file, "utf8") === digest;

export const stamp = (file, digest) => writeFileSync(file, digest);
