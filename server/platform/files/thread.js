import { parentPort, workerData } from "node:worker_threads";
import { Refusal } from "../refusals.js";

const { moduleUrl, name, inputs } = workerData;
try {
  parentPort.postMessage({ result: await (await import(moduleUrl))[name](...inputs) });
} catch (error) {
  if (!(error instanceof Refusal)) throw error;
  parentPort.postMessage({ refusal: { ...error } });
}
