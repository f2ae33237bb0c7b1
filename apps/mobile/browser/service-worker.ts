// Keeps the build in a cache of its own, so that the app opens with no network.
export type {}
declare const self: ServiceWorkerGlobalScope

const SERVER_PAGES = /^\/(openapi\.json$|health$|auth\/)/
/** Files here have their content's hash in their name, so any build's cache may answer for them. */
const HASHED_FILES = /^\/(_expo\/static|assets)\//
/** The address is kept through updates, and a new one installs this worker again: see platform/offline.web.ts. */
const FILES = self.location.search === '?member' ? MEMBER_FILES : [...MEMBER_FILES, ...STAFF_FILES]

self.addEventListener('install', (event) => event.waitUntil(install()))
self.addEventListener('activate', (event) => event.waitUntil(self.clients.claim()))
self.addEventListener('message', (event) => event.waitUntil(dropOlderBuilds(event.data)))

self.addEventListener('fetch', (event) => {
  const { request } = event
  const { origin, pathname } = new URL(request.url)
  if (request.method !== 'GET' || origin !== self.location.origin) return

  const answer = (cached: Promise<Response | undefined>) =>
    event.respondWith(cached.then((response) => response ?? fetch(request)))

  if (HASHED_FILES.test(pathname)) answer(caches.match(pathname, { ignoreVary: true }))
  else if (FILES.includes(pathname)) answer(fromThisBuild(pathname))
  else if (request.mode === 'navigate' && !SERVER_PAGES.test(pathname)) answer(fromThisBuild('/index.html'))
})

function fromThisBuild(path: string): Promise<Response | undefined> {
  return caches.match(path, { cacheName: BUILD_ID, ignoreVary: true })
}

async function install(): Promise<void> {
  const cache = await caches.open(BUILD_ID)
  await Promise.all(FILES.map((path) => keep(cache, path)))
  // The next page load gets this build. Open tabs still find their lazy chunks in the older cache.
  await self.skipWaiting()
}

/** An update, a new role or a second try downloads only what no cache has yet. */
async function keep(cache: Cache, path: string): Promise<void> {
  if (!HASHED_FILES.test(path)) return cache.add(new Request(path, { cache: 'no-cache' }))
  const kept = await caches.match(path, { ignoreVary: true })
  return kept ? cache.put(path, kept) : cache.add(path)
}

/** Each page reports its build. Once the only open tab runs this one, nothing needs the builds before it. */
async function dropOlderBuilds(pageBuild: unknown): Promise<void> {
  const tabs = await self.clients.matchAll({ includeUncontrolled: true })
  if (pageBuild !== BUILD_ID || tabs.length > 1) return
  const oldestFirst = await caches.keys()
  const older = oldestFirst.slice(0, Math.max(0, oldestFirst.indexOf(BUILD_ID)))
  await Promise.all(older.map((name) => caches.delete(name)))
}
