import { once } from 'node:events'
import { Worker } from 'node:worker_threads'
import type { Card } from './render-cards.ts'

/** Drawing takes a few tenths of a second without a pause, so it gets a thread of its own and scans go on. */
export async function passImage(card: Card & { gymName: string }): Promise<Buffer> {
  const worker = new Worker(new URL('./pass-image.worker.ts', import.meta.url), { workerData: card })
  const [png] = (await once(worker, 'message')) as [Uint8Array]
  return Buffer.from(png)
}
