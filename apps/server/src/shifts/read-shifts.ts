import type { Calendar } from '@gym/domain/calendar'
import { flagShifts, type FlaggedShift } from '@gym/domain/shift-flags'
import { settleShifts, touches } from '@gym/domain/shifts'
import type { Span } from '@gym/domain/time'
import type { Store } from '../db/engine.ts'
import type { GymWrite } from '../gyms/write-gym.ts'
import { notFound } from '../http/errors.ts'
import { MARGIN, readTimesheets, type Whose } from './read-timesheets.ts'

/** The shifts that touch the span, by person. They are worked out from the punches each time, and never stored. */
export async function readShifts(
  store: Store,
  { span, calendar, now, ...whose }: Whose & { span: Span; calendar: Calendar; now: number },
): Promise<Map<string, FlaggedShift[]>> {
  const shiftsBy = new Map<string, FlaggedShift[]>()
  for (const [personId, sheet] of await readTimesheets(store, whose, span)) {
    const all = flagShifts(settleShifts(sheet, now), sheet.checks, calendar, now)
    const shifts = all.filter((shift) => touches(shift, span, now))
    if (shifts.length > 0) shiftsBy.set(personId, shifts)
  }
  return shiftsBy
}

export async function shiftsDuring(write: GymWrite, personId: string, span: Span): Promise<FlaggedShift[]> {
  const { gym, calendar, now } = write
  return (await readShifts(write, { gymId: gym.id, personId, span, calendar, now })).get(personId) ?? []
}

export interface OwnedShift {
  personId: string
  shift: FlaggedShift
}

export async function requireShift(write: GymWrite, id: string): Promise<OwnedShift> {
  const { db, gym } = write
  const found = await db
    .selectFrom('shiftCorrections')
    .select(['personId', 'clockIn'])
    .where('gymId', '=', gym.id)
    .where('id', '=', id)
    .unionAll(
      db
        .selectFrom('punches')
        .select(['personId', 'at as clockIn'])
        .where('gymId', '=', gym.id)
        .where('id', '=', id),
    )
    .executeTakeFirst()
  if (!found) throw notFound('That shift')
  const { personId, clockIn } = found
  const shifts = await shiftsDuring(write, personId, { start: clockIn, end: clockIn + 1 })
  const shift = shifts.find((each) => each.id === id)
  if (!shift) throw notFound('That shift')
  return { personId, shift }
}

/** Everyone who may have a shift in the span. */
export async function whoWorkedAround({ db }: Store, gymId: string, span: Span): Promise<string[]> {
  const rows = await db
    .selectFrom('punches')
    .select('personId')
    .where('gymId', '=', gymId)
    .where('at', '>', span.start - MARGIN)
    .where('at', '<', span.end)
    .union(
      db
        .selectFrom('shiftCorrections')
        .select('personId')
        .where('gymId', '=', gymId)
        .where('clockIn', '>', span.start - MARGIN)
        .where('clockIn', '<', span.end),
    )
    .execute()
  return rows.map(({ personId }) => personId)
}
