import { once } from 'node:events'
import { locks, Worker } from 'node:worker_threads'
import type { Card } from './render-cards.ts'

/**
 * Drawing takes a few tenths of a second without a pause, so it gets a thread of its own and scans go on. A thread
 * takes some 50 MB, so images are drawn one at a time.
 */
export const passImage = (card: Card & { gymName: string }): Promise<Buffer> =>
  locks.request('pass image', async () => {
    const worker = new Worker(new URL('./pass-image.worker.ts', import.meta.url), { workerData: card })
    const [png] = (await once(worker, 'message')) as [Uint8Array]
    await worker.terminate()
    return Buffer.from(png)
  })
