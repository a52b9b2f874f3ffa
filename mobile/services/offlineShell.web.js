const BUILT_FILE = /^\/(_expo|assets)\//;

const loadedFiles = new Set();
let opening;

// With no room the exam still runs. Only a reload then needs the connection.
const keep = (url) =>
  opening?.then(async (cache) => (await cache.match(url)) ?? cache.add(url)).catch(() => false);

new PerformanceObserver((entries) => {
  for (const { name } of entries.getEntries()) {
    if (!name.startsWith(location.origin) || !BUILT_FILE.test(new URL(name).pathname)) continue;
    loadedFiles.add(name);
    keep(name);
  }
}).observe({ type: "resource", buffered: true });

/** The entry script's name holds a hash of the build, so each build has a cache of its own. */
async function openCache() {
  const build = document.querySelector('script[src*="/entry-"]')?.src ?? "development";
  await navigator.serviceWorker.register("/service-worker.js");
  for (const name of await caches.keys()) if (name !== build) await caches.delete(name);
  return caches.open(build);
}

/**
 * Copies the page, and each script and font that it has loaded or will, to where the service worker
 * finds them. They come from the browser's own cache, so nothing more is downloaded. Needs HTTPS.
 */
export function keepAppOnDevice() {
  if (opening || !navigator.serviceWorker) return;
  opening = openCache();
  Promise.all([...loadedFiles].map(keep)).then(() => keep("/"));
}
