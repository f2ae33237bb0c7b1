import type { Receipt } from '@gym/domain/api/sync'
import { LIMITS } from '@gym/domain/limits'
import { awaitsAnotherSignIn, isRefused } from '../errors.ts'
import type { Outbox, Queued } from '../gym/outbox.ts'
import { awaitedLater, nextTask } from '../queue.ts'
import type { HttpStore } from './http-store.ts'

const isShiftScan = ({ event }: Queued): boolean => 'mode' in event && event.mode === 'shift'

/**
 * Uploads what is pending, oldest first and one batch at a time. While the server stores a batch, the device
 * settles the one before and prepares the one after. It ends, even by failing, only once none is under way.
 */
export async function uploadPending(
  outbox: Outbox,
  remote: HttpStore,
  isEnded: () => boolean,
): Promise<void> {
  let answered: Promise<unknown> | undefined
  let settled: Promise<void> | undefined
  try {
    for (let position = 0, isFull = true; isFull && !isEnded();) {
      let batch = await outbox.pending(LIMITS.recordsPerPush, position)
      if (batch.some(isShiftScan)) {
        // A clock that jumped must be found, and these shifts flagged, before they go.
        await remote.checkClock()
        batch = await outbox.pending(batch.length, position)
      }
      if (batch.length === 0) break
      position = batch.at(-1)!.position
      isFull = batch.length === LIMITS.recordsPerPush

      const receipts = (answered = send(remote, batch, answered))
      const settledBefore = settled
      settled = awaitedLater(
        receipts.then(async (answers) => {
          if (isFull) await nextTask()
          await outbox.settle(batch, answers)
        }),
      )
      await settledBefore
    }
    await settled
  } finally {
    await settled?.catch(() => {})
  }
}

/** Someone who may not hand scans in at all has each of them listed as rejected, not stuck. */
const send = (remote: HttpStore, batch: Queued[], after?: Promise<unknown>): Promise<Receipt[]> =>
  remote.push(batch, after).catch((error: unknown) => {
    if (!isRefused(error, 403) || awaitsAnotherSignIn(error)) throw error
    return batch.map(({ event }) => ({ id: event.id, status: 'rejected', problem: error.message }))
  })
