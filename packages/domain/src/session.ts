import { MINUTE } from './time.ts'

export const SESSION_TYPES = ['group', 'personal'] as const
export type SessionType = (typeof SESSION_TYPES)[number]

export const SESSION_STATUSES = ['scheduled', 'live', 'done', 'cancelled'] as const
export type SessionStatus = (typeof SESSION_STATUSES)[number]

export const DOORS_OPEN_BEFORE = 30 * MINUTE

export interface SessionTerms {
  type: SessionType
  startsAt: number
  endsAt: number
  capacity: number
  invitedIds: readonly string[]
  cancelled: boolean
}

/** How many it admits. Whoever is invited has a place, also in a stored session that was given too few. */
export const capacityOf = ({ capacity, invitedIds }: Pick<SessionTerms, 'capacity' | 'invitedIds'>): number =>
  Math.max(capacity, invitedIds.length)

export function sessionStatus(session: SessionTerms, now: number): SessionStatus {
  if (session.cancelled) return 'cancelled'
  if (now < session.startsAt) return 'scheduled'
  return now < session.endsAt ? 'live' : 'done'
}

/** From 30 minutes before the start until the moment the session is done. */
export const isOpenForScans = ({ startsAt, endsAt }: SessionTerms, at: number): boolean =>
  startsAt - DOORS_OPEN_BEFORE <= at && at < endsAt

/** Sessions with one trainer, type and title are a series, whatever the title's case. */
export const seriesOf = ({
  trainerId,
  type,
  title,
}: {
  trainerId: string
  type: SessionType
  title: string
}): string => `${trainerId} ${type} ${title.toLowerCase()}`
