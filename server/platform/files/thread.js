import { parentPort } from "node:worker_threads";
import { Refusal } from "../refusals.js";

parentPort.on("message", async ({ moduleUrl, name, inputs }) => {
  try {
    parentPort.postMessage({ result: await (await import(moduleUrl))[name](...inputs) });
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    parentPort.postMessage({ refusal: { ...error } });
  }
});
