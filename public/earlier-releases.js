// Part of the service worker. A page that stays open over a new release may yet ask for its own
// release's files, which the server and the precache have dropped. They are kept here.
const EARLIER = 'earlier-releases';

async function keepPrecachedFiles() {
  const earlier = await caches.open(EARLIER);
  for (const name of await caches.keys()) {
    if (!name.includes('precache')) continue;
    const precache = await caches.open(name);
    for (const request of await precache.keys()) {
      await earlier.put(request, await precache.match(request));
    }
  }
}

async function dropIfUnused() {
  const pages = await self.clients.matchAll({ type: 'window', includeUncontrolled: true });
  const isUpdating = self.registration.installing ?? self.registration.waiting;
  if (pages.length === 0 && !isUpdating) await caches.delete(EARLIER);
}

self.addEventListener('install', (event) => event.waitUntil(keepPrecachedFiles()));
self.addEventListener('fetch', (event) => {
  if (event.request.mode === 'navigate') event.waitUntil(dropIfUnused());
});
