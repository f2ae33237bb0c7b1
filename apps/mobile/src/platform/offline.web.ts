const WORKERS = { member: '/service-worker.js?member', staff: '/service-worker.js' }

/** Has the browser keep the part of the app that this audience uses. After a failed download, call it again. */
export function keepOffline(audience: keyof typeof WORKERS): void {
  const build = document.querySelector<HTMLMetaElement>('meta[name=build]')?.content
  // Private windows may have no service workers. The app then needs a network to open.
  navigator.serviceWorker?.register(WORKERS[audience]).then(
    ({ active }) => active?.postMessage(build),
    () => {},
  )
}
