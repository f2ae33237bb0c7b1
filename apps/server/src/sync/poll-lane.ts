import { setImmediate, setTimeout as sleep } from 'node:timers/promises'
import { LIMITS } from '@gym/domain/limits'
import pLimit from 'p-limit'
import type { Pool } from 'pg'

/** A few milliseconds' work. */
const CROWDED_PAGE_SIZE = 250
/** Shorter rests are not worth a timer. */
const SHORTEST_REST = 2

export type PollLane = <Page>(read: (largestPage: number) => Promise<Page>) => Promise<Page>

/**
 * One scan wakes every device of its gym. Their reads queue here and give way to other requests, so under load
 * the polls get fewer and fuller answers while pushes stay quick. They hold at most a third of a pool, and in a
 * crowd each read is short, and followed by a rest as long as it took.
 */
export function createPollLane(pool?: Pool): PollLane {
  const limit = pLimit(pool ? Math.ceil(pool.options.max / 3) : 1)
  return (read) =>
    new Promise((resolve, reject) => {
      void limit(async () => {
        await setImmediate()
        const start = performance.now()
        await read(limit.pendingCount > 0 ? CROWDED_PAGE_SIZE : LIMITS.recordsPerPull).then(resolve, reject)
        const took = performance.now() - start
        if (limit.pendingCount > 0 && took > SHORTEST_REST) await sleep(took)
      })
    })
}
