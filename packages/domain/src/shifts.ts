import { DOUBLE_PUNCH, LONGEST_SHIFT, minutesBetween } from './clock-state.ts'
import { inScanOrder } from './counting.ts'
import {
  isMadeOn,
  recordShifts,
  supersedes,
  type Correction,
  type Punch,
  type PunchSource,
  type RecordedShift,
} from './recorded-shifts.ts'
import type { Direction } from './scan.ts'
import type { Span } from './time.ts'

/** All that one person's shifts follow from. */
export interface Timesheet {
  punches: readonly Punch[]
  corrections: readonly Correction[]
  /** When the person was deleted. A shift that has no clock-out ends there. */
  leftAt: number | null
}

export interface ShiftPunch extends Punch {
  kind: Direction | 'undone'
}

/** A shift as it is paid. */
export interface Shift {
  /** Its correction's, or else its first punch's. */
  id: string
  clockIn: number
  /** Null while the person is still at work. */
  clockOut: number | null
  autoClosed: boolean
  source: PunchSource
  punches: ShiftPunch[]
  correction: Correction | null
  /** The shifts that the punches give, where a correction lies over them. */
  covers: Shift[]
}

/** One person's punched shifts with the owner's corrections laid over them, earliest first. */
export function settleShifts({ punches, corrections, leftAt }: Timesheet, now: number): Shift[] {
  const { shifts: recorded, effective } = recordShifts(punches, corrections)
  const isMissed = ({ at }: Punch): boolean =>
    effective.every((other) => Math.abs(other.at - at) >= DOUBLE_PUNCH)
  const punched = withLateUndos(
    recorded.map((shift, index) => asPunched(shift, index < recorded.length - 1, leftAt, now)),
    punches.filter((punch) => punch.state === 'undone_late' && isMissed(punch)),
  )
  const corrected = corrections.map((correction) => asCorrected(correction, corrections, punched))
  const covered = new Set(corrected.flatMap(({ covers }) => covers))
  return [...punched.filter((shift) => !covered.has(shift)), ...corrected].sort(earliestFirst)
}

const earliestFirst = (a: Shift, b: Shift): number => a.clockIn - b.clockIn

const startedBy = (punch: ShiftPunch): Shift => ({
  id: punch.id,
  clockIn: punch.at,
  clockOut: null,
  autoClosed: false,
  source: punch.source,
  punches: [punch],
  correction: null,
  covers: [],
})

function asPunched(recorded: RecordedShift, isFollowed: boolean, leftAt: number | null, now: number): Shift {
  const { opening, closing, closesAt } = recorded
  const shift = startedBy({ ...opening, kind: 'in' })
  if (closing)
    return { ...shift, clockOut: closing.at, punches: [...shift.punches, { ...closing, kind: 'out' }] }
  if (!isFollowed && leftAt === null && now <= closesAt) return shift
  return {
    ...shift,
    clockOut: Math.max(opening.at, Math.min(closesAt, leftAt ?? closesAt)),
    autoClosed: true,
  }
}

/** Each joins the shift that it fell in. Where none is left, one of no length shows what was taken away. */
function withLateUndos(shifts: Shift[], undone: Punch[]): Shift[] {
  const all = [...shifts]
  for (const each of undone.sort(inScanOrder)) {
    const punch: ShiftPunch = { ...each, kind: 'undone' }
    const before = all.filter(({ clockIn }) => clockIn <= punch.at).at(-1)
    const isEmpty = before?.punches[0]?.kind === 'undone'
    const end = isEmpty ? before.clockIn + LONGEST_SHIFT : (before?.clockOut ?? Infinity)
    const index = before ? all.indexOf(before) : -1
    if (before && punch.at <= end)
      all[index] = { ...before, punches: [...before.punches, punch].sort(inScanOrder) }
    else all.splice(index + 1, 0, { ...startedBy(punch), clockOut: punch.at })
  }
  return all
}

function asCorrected(correction: Correction, all: readonly Correction[], punched: Shift[]): Shift {
  const { id, clockIn } = correction
  const own = punched.find((shift) => isMadeOn(correction, shift.clockIn))
  const clockOut = correction.clockOut ?? endAsPunched(clockIn, own, all)
  // A shift that has a correction of its own belongs to that one, wherever its punches reach.
  const covers = punched.filter(
    (shift) =>
      supersedes({ ...correction, clockOut }, shift.clockIn, shift.clockOut ?? Infinity) &&
      (isMadeOn(correction, shift.clockIn) || !all.some((other) => isMadeOn(other, shift.clockIn))),
  )
  const autoClosed = correction.clockOut === null && own?.autoClosed === true
  const punches = covers.flatMap((shift) => shift.punches)
  return { id, clockIn, clockOut, autoClosed, source: 'owner', punches, correction, covers }
}

/** For a shift whose start alone was corrected. It never runs into the next corrected one. */
function endAsPunched(start: number, own: Shift | undefined, all: readonly Correction[]): number | null {
  if (!own) return start
  if (own.clockOut === null) return null
  const later = all.filter(({ clockIn, removed }) => clockIn > start && !removed)
  return Math.max(start, Math.min(own.clockOut, ...later.map(({ clockIn }) => clockIn)))
}

export const touches = ({ clockIn, clockOut }: Shift, { start, end }: Span, now: number): boolean =>
  clockIn < end && (clockIn >= start || (clockOut ?? now) > start)

/** The elapsed minutes of a shift inside the span. One that is open or removed has none. */
const minutesOf = ({ clockIn, clockOut, correction }: Shift, { start, end }: Span): number =>
  clockOut === null || correction?.removed
    ? 0
    : minutesBetween(Math.max(clockIn, start), Math.min(clockOut, end))

export const minutesWorked = (shifts: readonly Shift[], span: Span): number =>
  shifts.reduce((sum, shift) => sum + minutesOf(shift, span), 0)

/** The side of a shift that is paid in another span than this. */
export function sideCut({ clockIn, clockOut, correction }: Shift, span: Span): 'start' | 'end' | null {
  if (clockOut === null || correction?.removed) return null
  if (clockIn < span.start) return 'start'
  return minutesBetween(span.end, clockOut) > 0 ? 'end' : null
}

export const formatMinutes = (minutes: number): string => `${Math.floor(minutes / 60)} h ${minutes % 60} m`
