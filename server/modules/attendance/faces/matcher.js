import { once } from "node:events";
import { Worker } from "node:worker_threads";
import pLimit from "p-limit";
import { MINUTE } from "../../../../rules/schoolTime.js";

/** Templates this close or closer are taken for one person. docs/attendance.md has the measurements. */
export const MATCH_DISTANCE = 0.45;

export const TIME_LIMIT_MS = 2 * MINUTE;

const IDLE_MS = 2 * MINUTE;
const SIDE = 512;

export const distanceBetween = (a, b) => Math.hypot(...a.map((value, index) => value - b[index]));

async function pixelsOf(photo) {
  const { default: sharp } = await import("sharp");
  return sharp(photo)
    .resize(SIDE, SIDE, { fit: "contain" })
    .toColourspace("srgb")
    .removeAlpha()
    .raw()
    .toBuffer();
}

function startThread(onExit) {
  const thread = new Worker(new URL("thread.js", import.meta.url), { execArgv: [] });
  // Whoever waits for an answer hears the error. With nobody waiting it must not end the server.
  return thread.on("error", onExit);
}

/** Makes face templates in a thread that starts on demand and ends when idle, since it holds about 300 MB. */
export function createMatcher({ idleMs = IDLE_MS } = {}) {
  const inTurn = pLimit(1);
  let thread;
  let idleTimer;
  let isClosed = false;

  async function unload() {
    clearTimeout(idleTimer);
    const ending = thread?.terminate();
    thread = undefined;
    await ending;
  }

  async function describe(photo) {
    const pixels = await pixelsOf(photo);
    clearTimeout(idleTimer);
    try {
      thread ??= startThread(unload);
      thread.postMessage({ pixels, side: SIDE });
      const [template] = await once(thread, "message", {
        signal: AbortSignal.timeout(TIME_LIMIT_MS),
      });
      return template;
    } catch (error) {
      await unload();
      throw error;
    } finally {
      idleTimer = setTimeout(unload, isClosed ? 0 : idleMs);
    }
  }

  return {
    /** The template of a photo (a path or bytes), or null unless it shows a single face. */
    templateOf: (photo) => inTurn(describe, photo),
    isLoaded: () => Boolean(thread),
    /** Lets the photo in hand finish, so that stopping the server flags nobody. */
    close() {
      isClosed = true;
      return inTurn(unload);
    },
  };
}
