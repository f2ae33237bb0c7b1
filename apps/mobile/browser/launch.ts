// Runs ahead of the app's bundle, so that SQLite starts on another thread while the bundle is parsed.
const storage = new Worker(STORAGE_WORKER_URL, { type: 'module' })
new Worker(DATES_WORKER_URL)

globalThis.launch = {
  storage,
  storageFailure: new Promise((_, reject) => {
    storage.onerror = () =>
      reject(new Error('Part of the app did not load. Check the connection and reload.'))
  }),
  decoderUrl: DECODER_WORKER_URL,
}

addEventListener('load', async () => {
  // Private windows may have no service workers. The app then needs a network to open.
  const registration = await navigator.serviceWorker?.register('/service-worker.js').catch(() => undefined)
  registration?.active?.postMessage(document.querySelector<HTMLMetaElement>('meta[name=build]')?.content)
})
