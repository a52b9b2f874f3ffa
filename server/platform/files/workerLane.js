import { once } from "node:events";
import { Worker } from "node:worker_threads";
import pLimit from "p-limit";
import { SECOND } from "../../../rules/schoolTime.js";
import { Refusal } from "../refusals.js";

const THREAD = new URL("thread.js", import.meta.url);
const IDLE_MS = 20 * SECOND;
const resourceLimits = { maxOldGenerationSizeMb: 512 };

/**
 * Makes `run(moduleUrl, name, ...inputs)`, which calls a module's export in the lane's own thread,
 * one call at a time. Inputs and results are plain data, and refusals pass through. A call that runs
 * out of time or memory throws `overLimit()`. An idle lane ends its thread, to give the memory back.
 */
export function workerLane({ seconds, overLimit }) {
  const oneAtATime = pLimit(1);
  let worker;
  let idleTimer;

  function endWorker() {
    worker.terminate();
    worker = undefined;
  }

  async function ask(call) {
    clearTimeout(idleTimer);
    worker ??= new Worker(THREAD, { resourceLimits, execArgv: [] });
    worker.ref();
    worker.postMessage(call);
    try {
      const [reply] = await once(worker, "message", {
        signal: AbortSignal.timeout(seconds * SECOND),
      });
      worker.unref();
      idleTimer = setTimeout(endWorker, IDLE_MS).unref();
      return reply;
    } catch (error) {
      endWorker();
      throw ["ABORT_ERR", "ERR_WORKER_OUT_OF_MEMORY"].includes(error.code) ? overLimit() : error;
    }
  }

  return async (moduleUrl, name, ...inputs) => {
    const call = { moduleUrl: String(moduleUrl), name, inputs };
    const { result, refusal } = await oneAtATime(ask, call);
    if (refusal) throw new Refusal(refusal, refusal.values);
    return result;
  };
}
