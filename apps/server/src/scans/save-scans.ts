import type { Outcome } from '@gym/domain/scan'
import { adjustCheckInCounts } from '../check-ins/counts.ts'
import { putRows } from '../db/put-rows.ts'
import type { ScanRow } from '../db/schema.ts'
import type { GymWrite } from '../gyms/write-gym.ts'
import { countAttendees } from '../sessions/turnout.ts'
import { followScans, isPunch } from '../shifts/save-punches.ts'
import { distinct } from './read-scans.ts'
import { recountAttendance, recountEntries } from './recount.ts'

export interface ScanChange {
  /** Give an accepted scan that nothing bars the outcome `counted`; it is set to `duplicate` if it is one. */
  scan: ScanRow
  /** The outcome stored so far; null for a new scan. */
  was: Outcome | null
}

/**
 * The one way that scans are stored or change their outcome. Every scan that these affect is counted again in
 * time order, so the figures depend on which scans exist and never on when they arrived.
 */
export async function saveScans(write: GymWrite, changes: readonly ScanChange[]): Promise<void> {
  // A changed neighbour may in turn change the scans up to ten minutes after it.
  for (let due = changes; due.length > 0;) {
    const scans = due.map(({ scan }) => scan).filter(({ personId }) => personId !== null)
    const neighbours = [...(await recountEntries(write, scans)), ...(await recountAttendance(write, scans))]
    for (const { scan } of due) scan.seq = write.nextSeq()
    await putRows(
      write,
      'scans',
      due.map(({ scan }) => scan),
      ['id', 'gymId'],
    )
    await adjustCheckInCounts(write, due)
    due = neighbours
  }
  await countAttendees(write, distinct(changes.map(({ scan }) => scan.sessionId)))

  await followScans(write, changes.map(({ scan }) => scan).filter(isPunch))
}
