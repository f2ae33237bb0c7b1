import { setImmediate } from 'node:timers/promises'
import pLimit from 'p-limit'
import type { Pool } from 'pg'

export type PollLane = <Page>(read: () => Promise<Page>) => Promise<Page>

/**
 * One scan wakes every device of its gym. Their reads queue here and give way to other requests, so under load
 * the polls get fewer and fuller answers while pushes stay quick. They hold at most a third of a pool.
 */
export function createPollLane(pool?: Pool): PollLane {
  const limit = pLimit(pool ? Math.ceil(pool.options.max / 3) : 1)
  return (read) => limit(() => setImmediate().then(read))
}
