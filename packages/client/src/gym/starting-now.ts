import type { Scan } from '@gym/domain/api/records'
import type { ScanUpload } from '@gym/domain/api/sync'
import type { ClockState } from '@gym/domain/clock-state'
import { MINUTE } from '@gym/domain/time'

type Punch = Scan & Pick<ScanUpload, 'direction'>

/** Later than this, a missed punch is the owner's to add. */
const START_INSTEAD_WITHIN = 5 * MINUTE

/** `later` is the scans made on the device since. */
export const mayStartInstead = (scan: Punch, later: readonly Punch[], now: number): boolean =>
  scan.direction === 'out' &&
  scan.outcome === 'counted' &&
  now - Date.parse(scan.scannedAt) < START_INSTEAD_WITHIN &&
  !later.some(
    ({ personId, direction, outcome }) => personId === scan.personId && direction && outcome !== 'undone',
  )

/** "I am starting now" is dated one millisecond after the clock-out that it answers. No other punch counts so soon. */
export const startTimeFor = (clockOutAt: number): number => clockOutAt + 1

export const isStartInstead = ({ lastEventAt }: ClockState, at: number): boolean =>
  lastEventAt !== null && at === startTimeFor(lastEventAt)
