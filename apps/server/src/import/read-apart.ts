import { once } from 'node:events'
import { Worker } from 'node:worker_threads'
import type { Answers } from '@gym/domain/api/imports'
import { MINUTE } from '@gym/domain/time'
import { tooMuchWork, Unreadable } from './file/refusals.ts'
import type { List } from './list/read-list.ts'

/** Reads a file in a thread whose memory and time are limited, so that no file can stall or end the process. */
export async function readApart(bytes: Uint8Array, answers: Answers): Promise<List> {
  const worker = new Worker(new URL('./read-list.worker.ts', import.meta.url), {
    workerData: { bytes, answers },
    resourceLimits: { maxOldGenerationSizeMb: 220, maxYoungGenerationSizeMb: 24 },
  })
  try {
    const [read] = (await once(worker, 'message', { signal: AbortSignal.timeout(MINUTE) })) as [List | string]
    if (typeof read === 'string') throw new Unreadable(read)
    return read
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException
    throw code === 'ERR_WORKER_OUT_OF_MEMORY' || code === 'ABORT_ERR' ? tooMuchWork() : error
  } finally {
    await worker.terminate()
  }
}
