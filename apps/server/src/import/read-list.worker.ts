import { parentPort, workerData } from 'node:worker_threads'
import { Unreadable } from './file/refusals.ts'
import { readList } from './list/read-list.ts'

try {
  parentPort?.postMessage(await readList(workerData.bytes, workerData.answers))
} catch (error) {
  if (!(error instanceof Unreadable)) throw error
  // An error's class does not survive the way between threads.
  parentPort?.postMessage(error.message)
}
