import { LIMITS } from '@gym/domain/limits'
import { MINUTE } from '@gym/domain/time'

/** A scan waits for the page that is being written, and its verdict is due within a tenth of a second. */
const WRITE_MILLISECONDS = 30
const SMALLEST = 100
const DESK_IDLE_AFTER = 10 * MINUTE

/** Full pages fill a cache soonest. While the desk is in use, they are cut to what this device writes quickly. */
export interface PageSizer {
  limit(): number
  noteScan(): void
  noteWrite(size: number, milliseconds: number): void
}

export function createPageSizer(now: () => number): PageSizer {
  let quickSize = SMALLEST
  let lastScanAt = -Infinity
  return {
    limit: () => (now() - lastScanAt < DESK_IDLE_AFTER ? quickSize : LIMITS.recordsPerPull),
    noteScan: () => void (lastScanAt = now()),
    noteWrite(size, milliseconds) {
      if (size < SMALLEST) return
      const fitting = Math.round(size * Math.min(2, WRITE_MILLISECONDS / Math.max(milliseconds, 1)))
      quickSize = Math.min(Math.max(fitting, SMALLEST), LIMITS.recordsPerPull)
    },
  }
}
