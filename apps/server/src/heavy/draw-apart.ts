import { once } from 'node:events'
import { PassThrough, type Readable } from 'node:stream'
import { Worker } from 'node:worker_threads'

/**
 * Drawing takes a few tenths of a second without a pause, so it gets a thread of its own and scans go on. A thread
 * takes some 50 MB, so only a request that has its turn in a queue may start one.
 */
export async function drawApart<Result>(
  script: URL,
  workerData: unknown,
  signal: AbortSignal,
): Promise<Result> {
  const worker = new Worker(script, { workerData })
  try {
    const [result] = (await once(worker, 'message', { signal })) as [Result]
    return result
  } catch (error) {
    signal.throwIfAborted()
    throw error
  } finally {
    await worker.terminate()
  }
}

/** The same for a long file, which the thread writes to its standard output as fast as it is read. */
export function streamApart(script: URL, workerData: unknown, signal: AbortSignal): Readable {
  signal.throwIfAborted()
  const worker = new Worker(script, { workerData, stdout: true })
  const file = worker.stdout.pipe(new PassThrough(), { end: false })
  // The output of a thread that failed ends too, and half a file must not pass for a whole one.
  Promise.all([once(worker, 'exit'), once(worker.stdout, 'end')]).then(
    () => file.end(),
    (error: Error) => file.destroy(error),
  )
  signal.addEventListener('abort', () => void worker.terminate())
  return file
}
