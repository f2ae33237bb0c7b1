import type { Standing } from '@gym/domain/person'
import { outcomeAsShown } from '@gym/domain/scan'
import { isDatedAhead } from '@gym/domain/time'
import { checkHolder } from '@gym/domain/verdict'
import { prepared } from '../db/prepared.ts'
import type { ScanRow } from '../db/schema.ts'
import type { GymWrite } from '../gyms/write-gym.ts'
import { standingOf } from '../people/stored-person.ts'

export interface History {
  deleted: boolean
  standingAt(instant: number): Standing
}

const readStandings = prepared(
  ({ db, engine }, { gymId, personIds }: { gymId: string; personIds: string[] }) =>
    db
      .selectFrom('standings')
      .select(['personId', 'since', 'role', 'status', 'membershipEndsOn', 'freezes', 'deleted'])
      .where(engine.among('personId', personIds))
      .where('gymId', '=', gymId)
      .orderBy('personId')
      .orderBy('seq'),
)

/** The history of each of these people who is, or was, in the gym. */
export async function readHistories(write: GymWrite, personIds: string[]): Promise<Map<string, History>> {
  const rows = await readStandings(write, { gymId: write.gym.id, personIds })
  const histories = new Map<string, History>()
  for (const [personId, own] of Map.groupBy(rows, (row) => row.personId)) {
    const dated = withSoundTimes(own, write.now)
    histories.set(personId, {
      deleted: own.some(({ deleted }) => deleted),
      // Before a person's first row, the first applies.
      standingAt: (instant) => standingOf(dated.reduce((found, row) => (row.since <= instant ? row : found))),
    })
  }
  return histories
}

/**
 * The gym's counter orders the rows. One dated after the present, or after a later row, was written by a clock that ran
 * ahead. All that is known of it is that it followed the row before, so it applies from there.
 */
function withSoundTimes<Row extends { since: number }>(rows: Row[], now: number): Row[] {
  let latestPossible = now
  const misdated = new Set<Row>()
  for (const row of rows.toReversed()) {
    if (isDatedAhead(row.since, latestPossible)) misdated.add(row)
    else latestPossible = row.since
  }
  if (misdated.size === 0) return rows
  let since = -Infinity
  return rows.map((row) => {
    if (!misdated.has(row)) since = row.since
    return { ...row, since }
  })
}

type Finding = Pick<ScanRow, 'outcome' | 'conflict'>

/** Checks what a device showed against what the server knows of that moment. */
export function recheck(
  { calendar, now }: GymWrite,
  {
    result,
    method,
    mode,
    scannedAt,
    clockJumped,
  }: Pick<ScanRow, 'result' | 'method' | 'mode' | 'scannedAt' | 'clockJumped'>,
  history: History | undefined,
  byRemovedStaff: boolean,
): Finding {
  if (result !== 'accepted' || !history) return { outcome: outcomeAsShown(result), conflict: null }
  const refusal = checkHolder(history.standingAt(scannedAt), method, mode, calendar.dayOf(scannedAt))
  if (refusal?.reason === 'pass_required') return { outcome: 'refused', conflict: null }
  if (byRemovedStaff) return { outcome: 'conflict', conflict: 'removed_staff' }
  if (isDatedAhead(scannedAt, now)) return { outcome: 'conflict', conflict: 'future' }
  // Its time is the scanner's best guess. The true one lies between that and now, so only today's is sure of its day.
  if (clockJumped && mode !== 'shift' && calendar.dayOf(scannedAt) !== calendar.dayOf(now)) {
    return { outcome: 'conflict', conflict: 'clock' }
  }
  // Someone who was made a member while the scanner was offline is no longer active as staff.
  return refusal ? { outcome: 'conflict', conflict: 'inactive' } : { outcome: 'counted', conflict: null }
}
