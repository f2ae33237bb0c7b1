import { once } from 'node:events'
import { locks, Worker } from 'node:worker_threads'

/**
 * Drawing takes a few tenths of a second without a pause, so it gets a thread of its own and scans go on. A thread
 * takes some 50 MB, so images are drawn one at a time.
 */
export const drawApart = <Result>(script: URL, workerData: unknown): Promise<Result> =>
  locks.request('drawing', async () => {
    const worker = new Worker(script, { workerData })
    const [result] = (await once(worker, 'message')) as [Result]
    await worker.terminate()
    return result
  })
