const WORKERS = { member: '/service-worker.js?member', staff: '/service-worker.js' }

/** Has the browser keep the part of the app that this audience uses. After a failed download, call it again. */
export function keepOffline(audience: keyof typeof WORKERS): void {
  const workers = navigator.serviceWorker as ServiceWorkerContainer | undefined
  // Private windows may have no service workers. The app then needs a network to open.
  workers?.register(WORKERS[audience]).then(
    ({ active }) => active?.postMessage(buildOf(document)),
    () => {},
  )
  if (audience === 'staff' && workers?.controller?.scriptURL.endsWith(WORKERS.member))
    workers.addEventListener('controllerchange', reloadIfOutdated, { once: true })
}

/** A member's page that has outlived its build finds that build's staff screens in no cache and on no server. */
async function reloadIfOutdated(): Promise<void> {
  const page = await (await fetch('/index.html')).text()
  if (buildOf(new DOMParser().parseFromString(page, 'text/html')) !== buildOf(document)) location.reload()
}

const buildOf = (page: Document): string | undefined =>
  page.querySelector<HTMLMetaElement>('meta[name=build]')?.content
