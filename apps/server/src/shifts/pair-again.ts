import { LONGEST_SHIFT } from '@gym/domain/clock-state'
import { recordShifts } from '@gym/domain/recorded-shifts'
import type { Outcome } from '@gym/domain/scan'
import { basisOf } from '@gym/domain/shift-flags'
import { settleShifts } from '@gym/domain/shifts'
import { isDatedAhead, type Span } from '@gym/domain/time'
import { putRows } from '../db/put-rows.ts'
import type { GymWrite } from '../gyms/write-gym.ts'
import { readScans } from '../scans/read-scans.ts'
import { readTimesheet, type CheckedTimesheet } from './read-timesheets.ts'

const END_OF_TIME = Date.UTC(10_000, 0)

/**
 * Call it after a person's punches or corrections have changed, at `changedAt` or later. It brings their clock state
 * and their scans' outcomes up to date, and gives the outcome of each live punch from there on.
 */
export async function pairAgain(
  write: GymWrite,
  personId: string,
  changedAt: number,
): Promise<Map<string, Outcome>> {
  const { db, gym, now } = write
  // A punch can end a shift that began this much earlier.
  const span = { start: Math.min(changedAt, now) - LONGEST_SHIFT, end: END_OF_TIME }
  const sheet = await readTimesheet(write, { gymId: gym.id, personId }, span)
  const { effective } = recordShifts(sheet.punches, sheet.corrections)
  const untilNow = sheet.punches.filter(({ at }) => !isDatedAhead(at, now))
  const { clock } = recordShifts(untilNow, sheet.corrections)

  const counted = new Set(effective)
  const outcomes = new Map<string, Outcome>(
    sheet.punches
      .filter(({ at, state }) => at >= span.start && state === 'live')
      .map((punch) => [punch.id, counted.has(punch) ? 'counted' : 'duplicate']),
  )
  const scans = await readScans(write, gym.id, [...outcomes.keys()])
  const changed = [...scans.values()]
    .filter(({ id, outcome }) => outcome !== outcomes.get(id))
    .map((scan) => ({ ...scan, outcome: outcomes.get(scan.id)!, seq: write.nextSeq() }))
  await putRows(write, 'scans', changed, ['id', 'gymId'])

  await db
    .updateTable('people')
    .set({ openSince: clock.openSince, lastClockAt: clock.lastEventAt, seq: write.nextSeq() })
    .where('id', '=', personId)
    .where('deletedAt', 'is', null)
    .execute()
  await dropFalseNights(write, sheet, span)
  return outcomes
}

/** A night shift that has turned out to be something else no longer shows that the person works nights. */
async function dropFalseNights(
  { db, gym, now }: GymWrite,
  sheet: CheckedTimesheet,
  span: Span,
): Promise<void> {
  const nights = sheet.checks.filter(({ night, clockIn }) => night && clockIn >= span.start)
  if (nights.length === 0) return
  const bases = new Set(settleShifts(sheet, now).map(basisOf))
  for (const { shiftId } of nights.filter(({ basis }) => !bases.has(basis))) {
    await db.deleteFrom('shiftChecks').where('gymId', '=', gym.id).where('shiftId', '=', shiftId).execute()
  }
}
