import { supersedes, type Correction, type RecordedShift } from './recorded-shifts.ts'
import { HOUR, MINUTE, overlap, type Span } from './time.ts'

const LONG_SHIFT = 12 * HOUR

export const SHIFT_FLAGS = [
  'auto_closed',
  'long',
  'other_direction',
  'clock_jumped',
  'scanned_since',
] as const
export type ShiftFlag = (typeof SHIFT_FLAGS)[number]

/** A shift as it is paid. */
export interface Shift<Fix extends Correction = Correction> {
  id: string
  clockIn: number
  /** Null while the person is still at work. */
  clockOut: number | null
  source: RecordedShift['source'] | 'owner'
  flags: ShiftFlag[]
  correction: Fix | null
}

/** One person's recorded shifts with the owner's corrections laid over them, earliest first. */
export function settleShifts<Fix extends Correction>(
  recorded: readonly RecordedShift[],
  corrections: readonly Fix[],
  now: number,
): Shift<Fix>[] {
  const replaces = (correction: Fix, shift: RecordedShift): boolean =>
    supersedes(correction, shift.clockIn, shift.clockOut ?? shift.closesAt)
  const untouched = recorded.filter((shift) => !corrections.some((correction) => replaces(correction, shift)))
  return [
    ...untouched.map((shift) => asRecorded<Fix>(shift, now)),
    ...corrections.map((correction) =>
      asCorrected(
        correction,
        recorded.filter((shift) => replaces(correction, shift)),
      ),
    ),
  ].sort((a, b) => a.clockIn - b.clockIn)
}

const flagsOf = (tests: Partial<Record<ShiftFlag, boolean>>): ShiftFlag[] =>
  SHIFT_FLAGS.filter((flag) => tests[flag])

function asRecorded<Fix extends Correction>(shift: RecordedShift, now: number): Shift<Fix> {
  const { id, clockIn, source } = shift
  const autoClosed = shift.clockOut === null && now > shift.closesAt
  const clockOut = autoClosed ? shift.closesAt : shift.clockOut
  const flags = flagsOf({
    auto_closed: autoClosed,
    long: (clockOut ?? now) - clockIn > LONG_SHIFT,
    other_direction: shift.otherDirection,
    clock_jumped: shift.clockJumped,
  })
  return { id, clockIn, clockOut, source, flags, correction: null }
}

function asCorrected<Fix extends Correction>(correction: Fix, replaced: RecordedShift[]): Shift<Fix> {
  const { id, clockIn, clockOut, original, removed } = correction
  const wasSeen = (shift: RecordedShift): boolean =>
    shift.clockIn === original?.clockIn && (shift.clockOut === null || shift.clockOut === original.clockOut)
  const flags = flagsOf({
    long: !removed && clockOut - clockIn > LONG_SHIFT,
    scanned_since: !replaced.every(wasSeen),
  })
  return { id, clockIn, clockOut, source: 'owner', flags, correction }
}

/** The elapsed time of a shift inside the span. One that is open or removed has none. */
const timeWorked = ({ clockIn, clockOut, correction }: Shift, span: Span): number =>
  clockOut === null || correction?.removed ? 0 : overlap({ start: clockIn, end: clockOut }, span)

/** Rounded once, over the sum, so that seconds do not pile up into a wrong wage. */
export const minutesWorked = (shifts: readonly Shift[], span: Span): number =>
  Math.round(shifts.reduce((sum, shift) => sum + timeWorked(shift, span), 0) / MINUTE)

export const formatMinutes = (minutes: number): string => `${Math.floor(minutes / 60)} h ${minutes % 60} m`
