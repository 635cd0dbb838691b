// Lets the app open with no network. The build puts its version and files in the next line.
const BUILD = {version: 'development', files: []};

const CACHE = `app-${BUILD.version}`;
/** On a network that carries nothing, the stored page is used after this long. */
const PATIENCE = 4000;

self.addEventListener('install', event => {
  const requests = BUILD.files.map(
    file => new Request(file, {cache: file === '/' ? 'reload' : 'default'}),
  );
  event.waitUntil(
    caches
      .open(CACHE)
      .then(cache => cache.addAll(requests))
      .then(() => self.skipWaiting()),
  );
});

self.addEventListener('activate', event => {
  event.waitUntil(
    caches
      .keys()
      .then(names => names.filter(name => name !== CACHE))
      .then(old => Promise.all(old.map(name => caches.delete(name))))
      .then(() => self.clients.claim()),
  );
});

const stored = path => caches.match(path, {cacheName: CACHE, ignoreVary: true});

/** The page comes from the server whenever it answers, so an upgrade shows at the next load. */
async function page(request) {
  const live = fetch(request);
  const answer = await Promise.race([
    live.catch(() => undefined),
    new Promise(resolve => setTimeout(resolve, PATIENCE)),
  ]);
  if (answer && answer.status < 500) return answer;
  return (await stored('/')) ?? live;
}

self.addEventListener('fetch', event => {
  const {request} = event;
  const {origin, pathname} = new URL(request.url);
  if (origin !== self.location.origin || request.method !== 'GET') return;
  if (pathname === '/') {
    if (request.mode === 'navigate') event.respondWith(page(request));
  } else if (BUILD.files.includes(pathname)) {
    event.respondWith(stored(pathname).then(file => file ?? fetch(request)));
  }
});
