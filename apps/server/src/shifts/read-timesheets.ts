import { DOUBLE_PUNCH, LONGEST_SHIFT } from '@gym/domain/clock-state'
import type { Correction, Punch } from '@gym/domain/recorded-shifts'
import type { Check } from '@gym/domain/shift-flags'
import type { Timesheet } from '@gym/domain/shifts'
import { DAY, type Span } from '@gym/domain/time'
import type { Store } from '../db/engine.ts'
import type { PunchRow, ShiftCorrectionRow } from '../db/schema.ts'

/** Covers a shift that reaches into a span, and whatever overlaps that shift. */
export const MARGIN = 2 * DAY

export interface CheckedTimesheet extends Timesheet {
  checks: (Check & { clockIn: number })[]
}

/** One person, or else the whole gym. */
export interface Whose {
  gymId: string
  personId?: string
}

// With both, SQLite would be tempted to walk all of the gym's rows.
const filterOf = ({ gymId, personId }: Whose): ['personId' | 'gymId', '=', string] =>
  personId ? ['personId', '=', personId] : ['gymId', '=', gymId]

/** All that decides the shifts in the span, by person. Shifts outside it may come out wrong. */
export async function readTimesheets(
  store: Store,
  whose: Whose,
  span: Span,
): Promise<Map<string, CheckedTimesheet>> {
  const { db, engine } = store
  const { start, end } = await withOriginals(store, whose, span)
  const { punches, after } = await readFromABreak(store, whose, { start, end })
  // A correction is never for the future, but it may have moved a shift out of the span.
  const corrections = await db
    .selectFrom('shiftCorrections')
    .selectAll()
    .where(...filterOf(whose))
    .where('madeAt', '>', after)
    .where(({ or, eb }) => or([eb('clockIn', '<', end + MARGIN), eb('originalClockIn', '<', end + MARGIN)]))
    .execute()
  const checks = await db
    .selectFrom('shiftChecks')
    .selectAll()
    .where(...filterOf(whose))
    .where(({ or, eb }) => or([eb('night', '=', 1), eb('clockIn', '>', after)]))
    .execute()
  const ids = [...new Set([...punches, ...corrections].map((row) => row.personId))]
  const people = await db
    .selectFrom('people')
    .select(['id', 'deletedAt'])
    .where(engine.among('id', ids))
    .execute()

  const [punchesBy, correctionsBy, checksBy] = [byPerson(punches), byPerson(corrections), byPerson(checks)]
  return new Map(
    people.map(({ id, deletedAt }) => [
      id,
      {
        punches: (punchesBy.get(id) ?? []).map((row) => toPunch(store, row)),
        corrections: (correctionsBy.get(id) ?? []).map((row) => toCorrection(store, row)),
        checks: (checksBy.get(id) ?? []).map((row) => ({ ...row, night: row.night === 1 })),
        leftAt: deletedAt,
      },
    ]),
  )
}

export async function readTimesheet(
  store: Store,
  whose: Required<Whose>,
  span: Span,
): Promise<CheckedTimesheet> {
  const found = (await readTimesheets(store, whose, span)).get(whose.personId)
  return found ?? { punches: [], corrections: [], checks: [], leftAt: null }
}

const byPerson = <Row extends { personId: string }>(rows: Row[]): Map<string, Row[]> =>
  Map.groupBy(rows, (row) => row.personId)

/** Widens the span to the punches of the shifts that were moved into it. */
async function withOriginals({ db }: Store, whose: Whose, { start, end }: Span): Promise<Span> {
  const moved = await db
    .selectFrom('shiftCorrections')
    .select(['clockIn', 'originalClockIn'])
    .where(...filterOf(whose))
    .where('clockIn', '>', start - DAY)
    .where('clockIn', '<', end)
    .execute()
  const times = moved.flatMap(({ clockIn, originalClockIn }) => [clockIn, originalClockIn ?? clockIn])
  return { start: Math.min(start, ...times) - DOUBLE_PUNCH, end: Math.max(end, ...times) }
}

/** Nothing carries over a break that is longer than a shift can be, so punches are read back until each has one. */
async function readFromABreak(
  { db }: Store,
  whose: Whose,
  { start, end }: Span,
): Promise<{ punches: PunchRow[]; after: number }> {
  for (let reach = 2 * MARGIN; ; reach *= 4) {
    const after = start - reach
    const punches = await db
      .selectFrom('punches')
      .selectAll()
      .where(...filterOf(whose))
      .where('at', '>', after)
      .where('at', '<', end + MARGIN)
      .orderBy('at')
      .execute()
    const hasBreak = (own: PunchRow[]): boolean =>
      [after, ...own.map(({ at }) => at).filter((at) => at < start), start].some(
        (at, index, times) => index > 0 && at - times[index - 1]! > LONGEST_SHIFT,
      )
    if (byPerson(punches).values().every(hasBreak)) return { punches, after }
  }
}

const toPunch = ({ vault }: Store, row: PunchRow): Punch => ({
  ...row,
  startsShift: row.startsShift === 1,
  clockJumped: row.clockJumped === 1,
  reason: row.reason && vault.unseal<string>(row.reason, row.id),
})

const toCorrection = ({ vault }: Store, row: ShiftCorrectionRow): Correction => ({
  id: row.id,
  clockIn: row.clockIn,
  clockOut: row.clockOut,
  removed: row.removed === 1,
  original:
    row.originalClockIn === null ? null : { clockIn: row.originalClockIn, clockOut: row.originalClockOut },
  madeAt: row.madeAt,
  reason: vault.unseal<string>(row.reason, row.id),
})
