// Runs ahead of the app's bundle.
import { askForInvitation } from './early-request.ts'
import { showPicture } from './pass-picture.ts'

new Worker(DATES_WORKER_URL)

globalThis.launch = {
  storageUrl: STORAGE_WORKER_URL,
  decoderUrl: DECODER_WORKER_URL,
  request: askForInvitation(),
}

// The app reports storage that cannot be read.
const pictured = showPicture().catch(() => {})

// Once the bundle runs, nothing is painted until it has finished.
addEventListener('DOMContentLoaded', async () => {
  await pictured
  for (const { href } of document.querySelectorAll<HTMLLinkElement>('link[data-app]')) {
    document.body.append(Object.assign(document.createElement('script'), { src: href, async: false }))
  }
})
