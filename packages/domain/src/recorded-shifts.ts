import { DOUBLE_PUNCH, LONGEST_SHIFT, nextClockStep, type ClockState } from './clock-state.ts'
import { inScanOrder, type Timed } from './counting.ts'
import type { Direction } from './scan.ts'

/** An accepted shift scan or a button press. */
export interface ClockEvent extends Timed {
  source: 'scan' | 'button'
  /** What the device told the person, if the upload said. */
  shown: Direction | null
  clockJumped: boolean
}

/** A shift as the events alone tell it. Its id is its clock-in's. */
export interface RecordedShift {
  id: string
  clockIn: number
  clockOut: number | null
  /** Without a clock-out it ends here: after 16 hours, or when the owner corrected it. */
  closesAt: number
  source: ClockEvent['source']
  otherDirection: boolean
  clockJumped: boolean
}

/** The owner's word on a shift. It lies over the recorded shifts and leaves them as they were. */
export interface Correction {
  id: string
  clockIn: number
  clockOut: number
  /** The shift did not happen at all. */
  removed: boolean
  /** The shift as the owner saw it; null for one that the owner added. */
  original: { clockIn: number; clockOut: number | null } | null
  madeAt: number
}

/** A correction replaces the shift it was made on, and any that later uploads put in the same hours. */
export function supersedes(correction: Correction, clockIn: number, end: number): boolean {
  const { original, removed } = correction
  if (original && Math.abs(original.clockIn - clockIn) < DOUBLE_PUNCH) return true
  return !removed && clockIn < correction.clockOut && correction.clockIn < end
}

export interface Recording {
  shifts: RecordedShift[]
  /** The events that opened or closed a shift. The rest are duplicates. */
  effective: Set<string>
  clock: ClockState
}

/** Pairs one person's events in time order, starting clocked out. */
export function recordShifts(events: readonly ClockEvent[], corrections: readonly Correction[]): Recording {
  const shifts: RecordedShift[] = []
  const effective = new Set<string>()
  let open: RecordedShift | null = null
  let lastEventAt: number | null = null

  for (const event of [...events].sort(inScanOrder)) {
    if (open && event.at > open.closesAt) open = null
    const step = nextClockStep({ openSince: open?.clockIn ?? null, lastEventAt }, event.at)
    if ('repeats' in step) continue
    effective.add(event.id)
    lastEventAt = event.at

    const shift: RecordedShift = open ?? startShift(event, corrections)
    shift.otherDirection ||= event.shown !== null && event.shown !== step.direction
    shift.clockJumped ||= event.clockJumped
    if (open) shift.clockOut = event.at
    else shifts.push(shift)
    open = open ? null : shift
  }

  const running = open && open.closesAt === open.clockIn + LONGEST_SHIFT ? open : null
  return { shifts, effective, clock: { openSince: running?.clockIn ?? null, lastEventAt } }
}

function startShift({ id, at, source }: ClockEvent, corrections: readonly Correction[]): RecordedShift {
  const latest = at + LONGEST_SHIFT
  // Once the owner has settled a shift, the person's next scan must start a new one.
  const settledAt = corrections.filter((each) => supersedes(each, at, latest)).map((each) => each.madeAt)
  const closesAt = Math.min(latest, ...settledAt)
  return { id, clockIn: at, clockOut: null, closesAt, source, otherDirection: false, clockJumped: false }
}
