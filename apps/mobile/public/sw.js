// Keeps the app's own files, so that it opens offline. Members' data is cached by the app, not here.
self.importScripts('/build.js', '/push-worker.js');

const CACHE = `app-${self.build.version}`;
const PAGE = '/';
const HASHED = /^\/(_expo|assets)\//;
const SERVER = /^\/(auth|functions|realtime|storage|media|public)\/|^\/build\.json$/;
const NETWORK_PATIENCE_MS = 3000;

self.addEventListener('install', (event) => {
  const filled = caches.open(CACHE).then((cache) => cache.addAll([PAGE, ...self.build.precached]));
  event.waitUntil(filled.then(() => self.skipWaiting()));
});

async function dropOldBuilds() {
  const builds = (await caches.keys()).filter((name) => name.startsWith('app-') && name !== CACHE);
  // The build before this one stays, since a tab that is still open loads its screens from it.
  await Promise.all(builds.slice(0, -1).map((name) => caches.delete(name)));
}

self.addEventListener('activate', (event) =>
  event.waitUntil(dropOldBuilds().then(() => self.clients.claim())),
);

/** One at a time, and only what is missing, so that a later visit goes on where a poor signal stopped this one. */
async function keepLibraries() {
  const cache = await caches.open(CACHE);
  for (const path of self.build.libraries) {
    if (!(await cache.match(path, { ignoreVary: true }))) await cache.add(path);
  }
}

self.addEventListener('message', (event) => {
  if (event.data === 'keep-libraries') event.waitUntil(keepLibraries().catch(() => {}));
});

async function fetchAndKeep(request) {
  const response = await fetch(request);
  if (response.status === 200) {
    const copy = response.clone();
    // A full disk must not fail the request.
    caches
      .open(CACHE)
      .then((cache) => cache.put(request, copy))
      .catch(() => {});
  }
  return response;
}

/** At the fence a connection is more often slow than gone, so the kept copy also answers after a short wait. */
async function freshOrKept(fresh, key) {
  const answer = fresh.catch(() => Response.error());
  const kept = await caches.match(key, { cacheName: CACHE, ignoreVary: true });
  if (!kept) return answer;
  const patience = new Promise((resolve) => setTimeout(resolve, NETWORK_PATIENCE_MS));
  const response = await Promise.race([answer, patience]);
  return response && response.type !== 'error' && response.status < 500 ? response : kept;
}

/** For its headers, which follow the server's settings. Another build's page comes with that build's worker. */
async function renewPage() {
  const response = await fetch(PAGE);
  const isThisBuild = (await response.clone().text()).includes(self.build.version);
  if (isThisBuild) await (await caches.open(CACHE)).put(PAGE, response);
}

/** Opening the app does not wait for the signal. If the server has a newer build, the app moves to it by itself. */
async function keptPage(event) {
  const kept = await caches.match(PAGE, { cacheName: CACHE, ignoreVary: true });
  event.waitUntil(renewPage().catch(() => {}));
  return kept ?? fetch(event.request);
}

self.addEventListener('fetch', (event) => {
  const { request } = event;
  const { origin, pathname } = new URL(request.url);
  if (request.method !== 'GET' || origin !== self.location.origin || SERVER.test(pathname)) return;
  // A reload asks for another cache mode, and gets the server's page.
  if (request.mode === 'navigate' && pathname === PAGE && request.cache === 'default')
    event.respondWith(keptPage(event));
  else if (request.mode === 'navigate') event.respondWith(freshOrKept(fetch(request), PAGE));
  else if (HASHED.test(pathname))
    event.respondWith(
      caches.match(request, { ignoreVary: true }).then((kept) => kept ?? fetchAndKeep(request)),
    );
  else event.respondWith(freshOrKept(fetchAndKeep(request), request));
});
