import type { Direction } from './scan.ts'
import { HOUR, SECOND } from './time.ts'

export const DOUBLE_PUNCH = 60 * SECOND
export const LONGEST_SHIFT = 16 * HOUR

/** All that a scanner needs to know of a colleague's shifts. */
export interface ClockState {
  openSince: number | null
  lastEventAt: number | null
}

export type ClockStep = { direction: Direction } | { repeats: number }

export const isClockedIn = ({ openSince }: ClockState, at: number): boolean =>
  openSince !== null && at - openSince <= LONGEST_SHIFT

/** What a shift scan or button press at that instant does. */
export function nextClockStep(state: ClockState, at: number): ClockStep {
  const { lastEventAt } = state
  if (lastEventAt !== null && Math.abs(at - lastEventAt) < DOUBLE_PUNCH) return { repeats: lastEventAt }
  return { direction: isClockedIn(state, at) ? 'out' : 'in' }
}

export function advanceClock(state: ClockState, at: number): ClockState {
  const step = nextClockStep(state, at)
  if ('repeats' in step) return state
  return { openSince: step.direction === 'in' ? at : null, lastEventAt: at }
}

/** Takes back the last event. `earlierAt` is the one before it, if that is known. */
export const rewindClock = (
  { openSince, lastEventAt }: ClockState,
  earlierAt: number | null,
): ClockState => ({
  openSince: openSince === null ? (earlierAt ?? lastEventAt) : null,
  lastEventAt: earlierAt,
})
