import type { Hours, ShiftEntry } from '@gym/domain/api/shifts'
import type { Correction } from '@gym/domain/recorded-shifts'
import { minutesWorked, settleShifts, type Shift } from '@gym/domain/shifts'
import { DAY, toIso, toIsoOrNull, type Span } from '@gym/domain/time'
import type { Store } from '../db/engine.ts'
import { toCorrection } from './record-shifts.ts'

export type ExplainedShift = Shift<Correction & { reason: string }>

/** Covers a shift that reaches into the span, and whatever overlaps that shift. */
const MARGIN = 2 * DAY

/** The shifts that touch the span, by person. */
export async function readShifts(
  { db, vault }: Store,
  { gymId, personId, span, now }: { gymId: string; personId?: string; span: Span; now: number },
): Promise<Map<string, ExplainedShift[]>> {
  const [column, owner] = personId ? (['personId', personId] as const) : (['gymId', gymId] as const)
  const recorded = await db
    .selectFrom('shifts')
    .select(['id', 'personId', 'clockIn', 'clockOut', 'closesAt', 'source', 'otherDirection', 'clockJumped'])
    .where(column, '=', owner)
    .where('clockIn', '>', span.start - MARGIN)
    .where('clockIn', '<', span.end + MARGIN)
    .execute()
  // A correction is never for the future, but it may have moved a shift out of the span.
  const corrections = await db
    .selectFrom('shiftCorrections')
    .selectAll()
    .where(column, '=', owner)
    .where('madeAt', '>', span.start - MARGIN)
    .where(({ or, eb }) =>
      or([eb('clockIn', '<', span.end + MARGIN), eb('originalClockIn', '<', span.end + MARGIN)]),
    )
    .execute()

  const recordedBy = Map.groupBy(recorded, (row) => row.personId)
  const correctionsBy = Map.groupBy(corrections, (row) => row.personId)
  const shiftsBy = new Map<string, ExplainedShift[]>()
  for (const id of new Set([...recordedBy.keys(), ...correctionsBy.keys()])) {
    const shifts = settleShifts(
      (recordedBy.get(id) ?? []).map((row) => ({
        ...row,
        otherDirection: row.otherDirection === 1,
        clockJumped: row.clockJumped === 1,
      })),
      (correctionsBy.get(id) ?? []).map((row) => ({
        ...toCorrection(row),
        reason: vault.unseal<string>(row.reason, row.id),
      })),
      now,
    ).filter(({ clockIn, clockOut }) => clockIn < span.end && (clockOut ?? now) > span.start)
    if (shifts.length > 0) shiftsBy.set(id, shifts)
  }
  return shiftsBy
}

/** Everyone who may have a shift in the span. */
export async function whoWorkedAround({ db }: Store, gymId: string, span: Span): Promise<string[]> {
  const within = (table: 'shifts' | 'shiftCorrections') =>
    db
      .selectFrom(table)
      .select('personId')
      .where('gymId', '=', gymId)
      .where('clockIn', '>', span.start - MARGIN)
      .where('clockIn', '<', span.end)
  const rows = await within('shifts').union(within('shiftCorrections')).execute()
  return rows.map(({ personId }) => personId)
}

/** `name` is null once the person is deleted, and then their id is kept back too. */
export const hoursSummary = (
  personId: string,
  name: string | null,
  shifts: ExplainedShift[],
  span: Span,
) => ({
  personId: name === null ? null : personId,
  name,
  minutes: minutesWorked(shifts, span),
  openSince: toIsoOrNull(shifts.find(({ clockOut }) => clockOut === null)?.clockIn ?? null),
})

export const hoursView = (shifts: ExplainedShift[], span: Span): Hours => ({
  minutes: minutesWorked(shifts, span),
  shifts: shifts.map((shift) => shiftView(shift, span)),
})

const timesView = ({ clockIn, clockOut }: { clockIn: number; clockOut: number | null }) => ({
  clockIn: toIso(clockIn),
  clockOut: toIsoOrNull(clockOut),
})

function shiftView(shift: ExplainedShift, span: Span): ShiftEntry {
  const { id, source, flags, correction } = shift
  return {
    id,
    ...timesView(shift),
    source,
    autoClosed: flags.includes('auto_closed'),
    flags,
    minutes: minutesWorked([shift], span),
    correction: correction && {
      reason: correction.reason,
      removed: correction.removed,
      madeAt: toIso(correction.madeAt),
      original: correction.original && timesView(correction.original),
    },
  }
}
