import type { Changes } from '@gym/domain/api/sync'
import { LIMITS } from '@gym/domain/limits'
import { MINUTE } from '@gym/domain/time'
import { pause } from '../queue.ts'

/** A scan waits for the page that is being written, and its verdict is due within a tenth of a second. */
const WRITE_MILLISECONDS = 15
const DRAW_MILLISECONDS = 100
const SMALLEST = 100
/** Slow, since a quick page says little: now and then a commit also empties the database's log. */
const GROWTH = 1.2
const DESK_IDLE_AFTER = 10 * MINUTE

/**
 * Full pages, back to back, fill a cache soonest. While the desk is in use, they are cut to what this device
 * writes quickly, and each gives way to a scan.
 */
export interface PullPace {
  limit(): number
  /** Resolves once the latest scan has had time to show its verdict. Later scans do not prolong the wait. */
  giveWay(): Promise<void>
  noteScan(recorded: Promise<unknown>): void
  noteWrite(page: Changes, milliseconds: number): void
}

const timeToDraw = (): Promise<void> => pause(DRAW_MILLISECONDS)

export function createPullPace(now: () => number): PullPace {
  let quickSize = SMALLEST
  let lastScanAt = -Infinity
  let drawn = Promise.resolve()
  const isDeskInUse = (): boolean => now() - lastScanAt < DESK_IDLE_AFTER
  return {
    limit: () => (isDeskInUse() ? quickSize : LIMITS.recordsPerPull),
    giveWay: () => drawn,
    noteScan(recorded) {
      lastScanAt = now()
      drawn = recorded.then(timeToDraw, timeToDraw)
    },
    noteWrite({ more, people, sessions, scans }, milliseconds) {
      const size = Math.max(people.length, sessions.length, scans.length)
      const fitting = (size * WRITE_MILLISECONDS) / Math.max(milliseconds, 1)
      // A record costs less in a large page than in a small one, so each pull starts small and feels its way up.
      const largest = more && isDeskInUse() ? Math.min(GROWTH * quickSize, LIMITS.recordsPerPull) : SMALLEST
      quickSize = Math.max(Math.round(Math.min(fitting, largest)), SMALLEST)
    },
  }
}
