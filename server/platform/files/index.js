// The main thread's side of reading files. It loads no parser: those run in a worker.
import { readFile, stat } from "node:fs/promises";
import { IMPORT_MAX_BYTES } from "../../../rules/importLimits.js";
import { readUpload } from "../http/uploads.js";
import { OperatorError } from "../operatorError.js";
import { Refusal } from "../refusals.js";
import { refuseFile } from "./refusals.js";
import { workerLane } from "./workerLane.js";

/** Runs a reader away from the main thread, so that no file stalls an exam. See `workerLane`. */
export const inWorker = workerLane({ seconds: 60, overLimit: refuseFile.fileTooComplex });

/** `readSheets` of sheets.js, in a worker. */
export const readSheetsInWorker = (bytes) =>
  inWorker(new URL("sheets.js", import.meta.url), "readSheets", bytes);

/** A multipart request's file to import, as `{ bytes, fileName, fields }`. */
export const readImportUpload = (request) =>
  readUpload(request, IMPORT_MAX_BYTES).catch((error) => {
    throw error.status === 413 ? refuseFile.fileTooLarge() : error;
  });

/** For a command: gives a file's bytes to `read`, and turns a refusal into one printed line. */
export async function readImportFile(path, read) {
  try {
    if ((await stat(path)).size > IMPORT_MAX_BYTES) throw refuseFile.fileTooLarge();
    return await read(await readFile(path));
  } catch (error) {
    throw error instanceof Refusal ? new OperatorError(error.replyIn("en").message) : error;
  }
}
