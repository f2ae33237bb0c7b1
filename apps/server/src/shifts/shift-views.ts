import type { ShiftEntry } from '@gym/domain/api/shifts'
import type { FlaggedShift } from '@gym/domain/shift-flags'
import { minutesWorked, sideCut } from '@gym/domain/shifts'
import { toIso, toIsoOrNull, type Span } from '@gym/domain/time'
import type { Store } from '../db/engine.ts'
import { readPeople } from '../people/read-people.ts'
import { distinct } from '../scans/read-scans.ts'

export const isFlagged = ({ flags }: Pick<FlaggedShift, 'flags'>): boolean => flags.length > 0

export const totalsOf = (shifts: FlaggedShift[], span: Span) => ({
  minutes: minutesWorked(shifts, span),
  uncheckedMinutes: minutesWorked(shifts.filter(isFlagged), span),
})

/** `name` is null once the person is deleted, and then their id is kept back too. */
export const hoursSummary = (personId: string, name: string | null, shifts: FlaggedShift[], span: Span) => ({
  personId: name === null ? null : personId,
  name,
  ...totalsOf(shifts, span),
  openSince: toIsoOrNull(shifts.find(({ clockOut }) => clockOut === null)?.clockIn ?? null),
})

const timesView = ({ clockIn, clockOut }: { clockIn: number; clockOut: number | null }) => ({
  clockIn: toIso(clockIn),
  clockOut: toIsoOrNull(clockOut),
})

export async function shiftViews(
  store: Store,
  gymId: string,
  shifts: FlaggedShift[],
  span: Span,
): Promise<ShiftEntry[]> {
  const makerIds = distinct(shifts.flatMap(({ punches }) => punches.map(({ madeBy }) => madeBy)))
  const makers = await readPeople(store, gymId, makerIds)
  return shifts.map((shift) => {
    const { id, source, autoClosed, flags, checked, correction } = shift
    return {
      id,
      ...timesView(shift),
      source,
      autoClosed,
      flags,
      checked,
      minutes: minutesWorked([shift], span),
      cut: sideCut(shift, span),
      punches: shift.punches.map((punch) => ({
        id: punch.id,
        at: toIso(punch.at),
        kind: punch.kind,
        source: punch.source,
        startsShift: punch.startsShift,
        by: (punch.madeBy && makers.get(punch.madeBy)?.name) ?? null,
        receivedAt: toIso(punch.receivedAt),
        reason: punch.reason,
      })),
      correction: correction && {
        reason: correction.reason,
        removed: correction.removed,
        madeAt: toIso(correction.madeAt),
        original: correction.original && timesView(correction.original),
      },
    }
  })
}
