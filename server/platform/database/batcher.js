/**
 * Lets many requests share one commit. `flush(items)` stores a batch and returns one result an
 * item, where an Error refuses that item alone. No caller hears back before the flush has ended.
 */
export function createBatcher(flush, maxSize = 500) {
  const waiting = [];
  let isBusy = false;

  async function drain() {
    const batch = waiting.splice(0, maxSize);
    const results = await flush(batch.map(({ item }) => item)).catch((error) =>
      batch.map(() => error),
    );
    batch.forEach(({ resolve, reject }, index) =>
      results[index] instanceof Error ? reject(results[index]) : resolve(results[index]),
    );
    isBusy = waiting.length > 0;
    if (isBusy) setImmediate(drain);
  }

  return (item) =>
    new Promise((resolve, reject) => {
      waiting.push({ item, resolve, reject });
      if (isBusy) return;
      isBusy = true;
      setImmediate(drain);
    });
}
