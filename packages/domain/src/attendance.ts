import type { SessionTerms } from './session.ts'

export interface Turnout {
  attended: number
  places: number
}

export const placesIn = ({ type, capacity, invitedIds }: SessionTerms): number =>
  type === 'personal' ? invitedIds.length : capacity

/** Per cent, of the sums and not a mean of the rates, so that a small session cannot outweigh a large one. */
export function attendanceRate(sessions: readonly Turnout[]): number | null {
  const sum = (key: keyof Turnout): number => sessions.reduce((total, session) => total + session[key], 0)
  return sum('places') === 0 ? null : Math.round((100 * sum('attended')) / sum('places'))
}

/** Attendance is compared over two runs of this many days. */
export const DROP_PERIOD_DAYS = 28
const FEWEST_VISITS = 4

export const hasDropped = ({ before, lately }: { before: number; lately: number }): boolean =>
  before >= FEWEST_VISITS && lately <= before / 2
