// The main thread's side of reading files. It loads no parser: those run in a worker.
import { once } from "node:events";
import { readFile, stat } from "node:fs/promises";
import { Worker } from "node:worker_threads";
import pLimit from "p-limit";
import { IMPORT_MAX_BYTES } from "../../../rules/importLimits.js";
import { readUpload } from "../http/uploads.js";
import { OperatorError } from "../operatorError.js";
import { Refusal } from "../refusals.js";
import { refuseFile } from "./refusals.js";

const TIME_LIMIT_MS = 60_000;
const resourceLimits = { maxOldGenerationSizeMb: 512 };
const oneAtATime = pLimit(1);

async function runWorker(workerData) {
  const thread = new URL("thread.js", import.meta.url);
  const worker = new Worker(thread, { workerData, resourceLimits, execArgv: [] });
  try {
    const signal = AbortSignal.timeout(TIME_LIMIT_MS);
    const [{ result, refusal }] = await once(worker, "message", { signal });
    if (refusal) throw new Refusal(refusal, refusal.values);
    return result;
  } catch (error) {
    const isOverLimit = ["ABORT_ERR", "ERR_WORKER_OUT_OF_MEMORY"].includes(error.code);
    throw isOverLimit ? refuseFile.fileTooComplex() : error;
  } finally {
    await worker.terminate();
  }
}

/**
 * Calls a module's export `name` in a thread of its own, with limited time and memory, so that no
 * file stalls an exam. Refusals pass through. Inputs and the result must be plain data.
 */
export const inWorker = (moduleUrl, name, ...inputs) =>
  oneAtATime(runWorker, { moduleUrl: String(moduleUrl), name, inputs });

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
