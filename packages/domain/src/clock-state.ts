import { HOUR, isDatedAhead, MINUTE, SECOND } from './time.ts'

export const DOUBLE_PUNCH = 60 * SECOND
export const LONGEST_SHIFT = 16 * HOUR

/** All that a scanner needs to know of a colleague's shifts. */
export interface ClockState {
  openSince: number | null
  lastEventAt: number | null
}

export type ClockStep = { direction: 'in' } | { direction: 'out'; since: number } | { repeats: number }

export const isClockedIn = ({ openSince }: ClockState, at: number): boolean =>
  openSince !== null && !isDatedAhead(openSince, at) && at - openSince <= LONGEST_SHIFT

/** What a shift scan or button press at that instant does. */
export function nextClockStep(state: ClockState, at: number): ClockStep {
  const { openSince, lastEventAt } = state
  if (lastEventAt !== null && Math.abs(at - lastEventAt) < DOUBLE_PUNCH) return { repeats: lastEventAt }
  return openSince !== null && isClockedIn(state, at)
    ? { direction: 'out', since: openSince }
    : { direction: 'in' }
}

export function advanceClock(state: ClockState, at: number): ClockState {
  const step = nextClockStep(state, at)
  if ('repeats' in step) return state
  return { openSince: step.direction === 'in' ? at : null, lastEventAt: at }
}

/** After "I am starting now", whatever the state was. */
export const startClock = (at: number): ClockState => ({ openSince: at, lastEventAt: at })

/** Between two readings of a clock that shows no seconds, so 09:00 to 17:00 is always eight hours. */
export const minutesBetween = (start: number, end: number): number =>
  Math.max(0, Math.floor(end / MINUTE) - Math.floor(start / MINUTE))

/** Takes back the last event. `earlierAt` is the one before it, if that is known. */
export const rewindClock = (
  { openSince, lastEventAt }: ClockState,
  earlierAt: number | null,
): ClockState => ({
  openSince: openSince === null ? (earlierAt ?? lastEventAt) : null,
  lastEventAt: earlierAt,
})
