import { DOUBLE_PUNCH, LONGEST_SHIFT, type ClockState } from './clock-state.ts'
import { inScanOrder, type Timed } from './counting.ts'
import type { Direction } from './scan.ts'

export const PUNCH_SOURCES = ['scan', 'button', 'owner'] as const
export type PunchSource = (typeof PUNCH_SOURCES)[number]

/** Only a live punch is paired. `barred` is one that is refused, undone in good time, or held as a conflict. */
export type PunchState = 'live' | 'barred' | 'undone_late'

export type Arrival = 'prompt' | 'late' | 'backdated'

/** An accepted shift scan, a button press, or a time that the owner added. */
export interface Punch extends Timed {
  source: PunchSource
  state: PunchState
  /** What the device told the person, if the upload said. */
  shown: Direction | null
  startsShift: boolean
  clockJumped: boolean
  receivedAt: number
  arrival: Arrival
  /** Who scanned, pressed or added it. */
  madeBy: string | null
  reason: string | null
}

/** A shift as the punches alone tell it. */
export interface RecordedShift {
  opening: Punch
  closing: Punch | null
  /** Without a closing punch it ends here: after 16 hours, at the next start, or when the owner corrected it. */
  closesAt: number
}

/** The owner's word on a shift. It lies over the recorded shifts and leaves them as they were. */
export interface Correction {
  id: string
  clockIn: number
  /** Null where only the start was corrected, and the punches still give the end. */
  clockOut: number | null
  /** The shift did not happen at all. */
  removed: boolean
  /** The shift as the owner saw it; null for one that the owner added. */
  original: { clockIn: number; clockOut: number | null } | null
  madeAt: number
  reason: string
}

export const isMadeOn = ({ original }: Correction, clockIn: number): boolean =>
  original !== null && Math.abs(original.clockIn - clockIn) < DOUBLE_PUNCH

/** A correction replaces the shift it was made on, and any that later uploads put in the same hours. */
export const supersedes = (correction: Correction, clockIn: number, end: number): boolean =>
  isMadeOn(correction, clockIn) ||
  (!correction.removed && clockIn < (correction.clockOut ?? Infinity) && correction.clockIn < end)

export interface Recording {
  shifts: RecordedShift[]
  /** The punches that opened or closed a shift. The other live ones are duplicates. */
  effective: Punch[]
  clock: ClockState
}

/** Pairs one person's punches in time order, starting clocked out. */
export function recordShifts(punches: readonly Punch[], corrections: readonly Correction[]): Recording {
  const effective = withoutDoubles(punches.filter(({ state }) => state === 'live'))
  const shifts: RecordedShift[] = []
  let openSince: number | null = null

  for (const punch of effective) {
    const last = shifts.at(-1)
    if (last && !last.closing && punch.at <= last.closesAt) {
      if (!punch.startsShift) {
        last.closing = punch
        openSince = null
        continue
      }
      last.closesAt = punch.at
    }
    const { since, closesAt } = limitsOf(punch.at, corrections)
    shifts.push({ opening: punch, closing: null, closesAt })
    openSince = since
  }
  return { shifts, effective, clock: { openSince, lastEventAt: effective.at(-1)?.at ?? null } }
}

function withoutDoubles(punches: Punch[]): Punch[] {
  const effective: Punch[] = []
  for (const punch of punches.sort(inScanOrder)) {
    const last = effective.at(-1)
    if (!last || punch.at - last.at >= DOUBLE_PUNCH) effective.push(punch)
    else if (punch.startsShift) effective[effective.length - 1] = punch
  }
  return effective
}

/** Of a shift punched in at that time. `since` is null if the owner has ended it. */
function limitsOf(
  at: number,
  corrections: readonly Correction[],
): { since: number | null; closesAt: number } {
  const since = corrections.find((each) => each.clockOut === null && isMadeOn(each, at))?.clockIn ?? at
  const latest = Math.min(at, since) + LONGEST_SHIFT
  // Once the owner has settled a shift, the person's next punch must start a new one.
  const settledAt = corrections
    .filter((each) => each.clockOut !== null && supersedes(each, at, latest))
    .map((each) => each.madeAt)
  const closesAt = Math.min(latest, ...settledAt)
  return { since: closesAt === latest ? since : null, closesAt }
}
