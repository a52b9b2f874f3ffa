import { createStore } from "zustand/vanilla";

const FIRST_RETRY_MS = 500;
const MAX_RETRY_MS = 8000;
// Twenty of the longest essays still fit in one request.
const MAX_BATCH = 20;

/** Answers that stand together at the head of the line share a request. */
function nextBatch(line) {
  if (line[0].type !== "answer") return [line[0]];
  const end = line.findIndex(({ type }, index) => type !== "answer" || index === MAX_BATCH);
  return end < 0 ? line : line.slice(0, end);
}

function requestFor(batch) {
  const [{ attemptId, type, body }] = batch;
  const path = `/attempts/${attemptId}`;
  if (type === "violation") return { method: "POST", path: `${path}/violations`, body };
  if (type === "submit") return { method: "POST", path: `${path}/submit`, body: {} };
  const answers = batch.map((item) => ({ ...item.body, seq: item.seq }));
  return { method: "PUT", path: `${path}/answers`, body: { answers } };
}

/** A 409 has kept the answers aside, and a 404 has no attempt to keep them in. All else is tried again. */
const isFinal = (error) => !error.isTemporary && [404, 409].includes(error.status);

const isSameQuestion = (a, b) =>
  a.type === "answer" && a.attemptId === b.attemptId && a.body.questionId === b.body?.questionId;

/**
 * One account's unsent exam work: items of `{ attemptId, seq, type, body }`, sent in order.
 * Each has a storage key of its own and never changes, so two tabs cannot overwrite each other's.
 * `onSettled(item, { reply | error })` hears how each request ended, and `makeRoom` frees storage.
 */
export function createQueue({ ownerId, storage, send, makeRoom, onSettled }) {
  const prefix = `unsent:${ownerId}:`;
  const keyOf = ({ attemptId, seq }) => `${prefix}${attemptId}:${seq}`;
  const store = createStore(() => ({ items: [], isOffline: false, isStorageFull: false }));
  const itemsOf = (attemptId) =>
    store.getState().items.filter((item) => item.attemptId === attemptId);
  let writes = Promise.resolve();
  let sending;
  let timer;
  let failures = 0;
  let isStopped = false;

  /** Storage is changed in the order asked. If it fails, the item is still sent from memory. */
  const inTurn = (change) =>
    (writes = writes.then(change).catch(() => store.setState({ isStorageFull: true })));

  function drop(gone) {
    const keys = gone.map(keyOf);
    const items = store.getState().items.filter((item) => !keys.includes(keyOf(item)));
    store.setState(items.length ? { items } : { items, isStorageFull: false });
    return keys;
  }

  async function sendLine(attemptId) {
    while (!isStopped && itemsOf(attemptId).length) {
      const batch = nextBatch(itemsOf(attemptId));
      await writes;
      if (isStopped) return;
      const outcome = await send(requestFor(batch)).then(
        (reply) => ({ reply }),
        (error) => ({ error }),
      );
      const isSettled = !outcome.error || isFinal(outcome.error);
      store.setState({ isOffline: !isSettled });
      if (!isSettled || isStopped) return;
      failures = 0;
      onSettled(batch[0], outcome);
      const keys = drop(batch);
      inTurn(() => storage.multiRemove(keys));
      // What was typed meanwhile has its own pause to wait out.
      if (timer) return;
    }
  }

  function flushIn(delayMs) {
    if (!isStopped) timer ??= setTimeout(flush, delayMs);
  }

  /** Sends now. It resolves when all is sent, or when a request has failed and a retry is set. */
  function flush() {
    clearTimeout(timer);
    timer = undefined;
    const attemptIds = new Set(store.getState().items.map(({ attemptId }) => attemptId));
    sending ??= Promise.all([...attemptIds].map(sendLine)).finally(() => {
      sending = undefined;
      if (!store.getState().items.length) return;
      flushIn(Math.min(FIRST_RETRY_MS * 2 ** failures++, MAX_RETRY_MS) * (0.5 + Math.random() / 2));
    });
    return sending;
  }

  return {
    store,
    itemsOf,
    flush,

    /** Takes in what an earlier launch, or another tab, left unsent. */
    load: () =>
      inTurn(async () => {
        const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
        const pairs = keys.length ? await storage.multiGet(keys) : [];
        const stored = pairs.flatMap(([, json]) => (json ? [JSON.parse(json)] : []));
        const byKey = new Map(
          [...stored, ...store.getState().items].map((item) => [keyOf(item), item]),
        );
        store.setState({ items: [...byKey.values()].sort((a, b) => a.seq - b.seq) });
      }),

    /** Resolves once the item is on the device. A newer answer replaces its question's unsent one. */
    add(item, delayMs = 0) {
      const replaced = drop(store.getState().items.filter((other) => isSameQuestion(other, item)));
      store.setState(({ items }) => ({ items: [...items, item] }));
      const write = () => storage.setItem(keyOf(item), JSON.stringify(item));
      inTurn(async () => {
        await write().catch(() => makeRoom().then(write));
        const outdated = replaced.filter((key) => key !== keyOf(item));
        if (outdated.length) await storage.multiRemove(outdated);
      });
      if (delayMs || store.getState().isOffline) flushIn(delayMs || FIRST_RETRY_MS);
      else flush();
      return writes;
    },

    stop() {
      isStopped = true;
      clearTimeout(timer);
    },
  };
}
