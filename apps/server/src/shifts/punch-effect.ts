import { LONGEST_SHIFT } from '@gym/domain/clock-state'
import type { PunchState } from '@gym/domain/recorded-shifts'
import { minutesWorked, settleShifts, touches, type Shift } from '@gym/domain/shifts'
import { DAY } from '@gym/domain/time'
import type { Context } from '../context.ts'
import { readTimesheet } from './read-timesheets.ts'

/** Few people go this long without the break after which a punch changes nothing more. */
const REACH = 31 * DAY
const ALWAYS = { start: -Infinity, end: Infinity }

/** The paid minutes of the shifts that a scan's punch changes, if it counts and if not. Null if it has none. */
export async function punchEffect(
  context: Context,
  gym: { id: string },
  scanId: string,
): Promise<Record<'minutesWith' | 'minutesWithout', number | null> | null> {
  const found = await context.db
    .selectFrom('punches')
    .select(['personId', 'at'])
    .where('id', '=', scanId)
    .where('gymId', '=', gym.id)
    .executeTakeFirst()
  if (!found) return null
  const now = context.now()
  const span = { start: found.at - LONGEST_SHIFT, end: found.at + REACH }
  const sheet = await readTimesheet(context, { gymId: gym.id, personId: found.personId }, span)

  function shiftsIf(state: PunchState): Shift[] {
    const punches = sheet.punches.map((punch) => (punch.id === scanId ? { ...punch, state } : punch))
    return settleShifts({ ...sheet, punches }, now).filter((shift) => touches(shift, span, now))
  }
  const [counted, uncounted] = [shiftsIf('live'), shiftsIf('barred')]
  return { minutesWith: minutesOnlyIn(counted, uncounted), minutesWithout: minutesOnlyIn(uncounted, counted) }
}

/** Null while one of them is open, since its length is not known yet. */
function minutesOnlyIn(these: Shift[], those: Shift[]): number | null {
  const differing = these.filter(
    (a) => !those.some((b) => a.clockIn === b.clockIn && a.clockOut === b.clockOut),
  )
  return differing.some(({ clockOut }) => clockOut === null) ? null : minutesWorked(differing, ALWAYS)
}
