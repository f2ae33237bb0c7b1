import { LIMITS } from '@gym/domain/limits'

/** A scan waits for the page that is being written, and its verdict is due within a tenth of a second. */
const WRITE_MILLISECONDS = 30

export const SMALLEST_PAGE = 100

/** The size of page that this device writes in that time, going by the last one. It at most doubles. */
export function nextPageSize(last: number, tookMilliseconds: number): number {
  const fitting = Math.round(last * Math.min(2, WRITE_MILLISECONDS / Math.max(tookMilliseconds, 1)))
  return Math.min(Math.max(fitting, SMALLEST_PAGE), LIMITS.recordsPerPull)
}
