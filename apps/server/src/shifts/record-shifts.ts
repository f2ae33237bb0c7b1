import { recordShifts, type ClockEvent, type Correction } from '@gym/domain/recorded-shifts'
import { putRows } from '../db/put-rows.ts'
import { flag, type ScanRow, type ShiftCorrectionRow } from '../db/schema.ts'
import type { GymWrite } from '../gyms/write-gym.ts'
import { selectContenders } from '../scans/read-scans.ts'

const toEvent = (scan: ScanRow): ClockEvent => ({
  id: scan.id,
  at: scan.scannedAt,
  source: scan.method === 'button' ? 'button' : 'scan',
  shown: scan.direction,
  clockJumped: scan.clockJumped === 1,
})

export const toCorrection = (row: ShiftCorrectionRow): Correction => ({
  id: row.id,
  clockIn: row.clockIn,
  clockOut: row.clockOut,
  removed: row.removed === 1,
  original:
    row.originalClockIn === null ? null : { clockIn: row.originalClockIn, clockOut: row.originalClockOut },
  madeAt: row.madeAt,
})

/**
 * Derives a person's shifts and clock state again, after their events or corrections changed at or after
 * `changedAt`. It gives the ids of the events that count.
 */
export async function recordShiftsFrom(
  write: GymWrite,
  personId: string,
  changedAt: number,
): Promise<Set<string>> {
  const { db, gym } = write
  // Nothing before an earlier clock-in can have changed, and just before it the person was clocked out.
  const earlier = await db
    .selectFrom('shifts')
    .select('clockIn')
    .where('personId', '=', personId)
    .where('clockIn', '<', changedAt)
    .orderBy('clockIn', 'desc')
    .limit(1)
    .executeTakeFirst()
  const from = earlier?.clockIn ?? changedAt

  const scans = await selectContenders(write)
    .where('personId', '=', personId)
    .where('scannedAt', '>=', from)
    .where('mode', '=', 'shift')
    .execute()
  const corrections = await db
    .selectFrom('shiftCorrections')
    .selectAll()
    .where('personId', '=', personId)
    .where('madeAt', '>=', from)
    .execute()
  const { shifts, effective, clock } = recordShifts(scans.map(toEvent), corrections.map(toCorrection))

  await db.deleteFrom('shifts').where('personId', '=', personId).where('clockIn', '>=', from).execute()
  await putRows(
    write,
    'shifts',
    shifts.map((shift) => ({
      ...shift,
      gymId: gym.id,
      personId,
      otherDirection: flag(shift.otherDirection),
      clockJumped: flag(shift.clockJumped),
    })),
  )

  const changed = scans.flatMap((scan): ScanRow[] => {
    const outcome = effective.has(scan.id) ? 'counted' : 'duplicate'
    return outcome === scan.outcome ? [] : [{ ...scan, outcome, seq: write.nextSeq() }]
  })
  await putRows(write, 'scans', changed, ['id', 'gymId'])
  await db
    .updateTable('people')
    .set({ openSince: clock.openSince, lastClockAt: clock.lastEventAt, seq: write.nextSeq() })
    .where('id', '=', personId)
    .execute()
  return effective
}
