import type { Day, DayRange } from './days.ts'

export const ROLES = ['owner', 'staff', 'trainer', 'member'] as const
export type Role = (typeof ROLES)[number]

export const STATUSES = ['active', 'suspended', 'expired'] as const
export type Status = (typeof STATUSES)[number]

/** Everything that decides whether a person may come in on a given day. */
export interface Standing {
  role: Role
  status: Status
  membershipEndsOn: Day | null
  freezes: DayRange[]
}

/** A membership is ending soon from this many days before its last. */
export const ENDING_SOON_DAYS = 14

export type InactiveReason = 'suspended' | 'expired' | 'ended' | 'frozen'

export const hasEnded = ({ membershipEndsOn }: Standing, day: Day): boolean =>
  membershipEndsOn !== null && membershipEndsOn < day

export const freezeOn = ({ freezes }: Standing, day: Day): DayRange | undefined =>
  freezes.find(({ from, to }) => from <= day && day <= to)

/** Null for someone who is active on that day. */
export function inactiveReason(standing: Standing, day: Day): InactiveReason | null {
  if (standing.status !== 'active') return standing.status
  if (hasEnded(standing, day)) return 'ended'
  return freezeOn(standing, day) ? 'frozen' : null
}

/** The form in which key tags are compared. Leading zeros count; letter case does not. */
export const normaliseTag = (tag: string): string => tag.trim().toUpperCase()

/** Among many at once. A child's link would reach the parent, whose account would then become the child. */
export const canBeInvited = ({
  authUid,
  guardianId,
}: {
  authUid?: string | null
  guardianId?: string | null
}): boolean => !authUid && !guardianId

/** Imported lists often have "Smith, Anna", which is not "Anna Smith, Jr." */
const SURNAME_FIRST = /^[^,]*,\s*(?!(jr|sr|ii|iii|iv|md|phd)\.?$)(?=\S)/i

/** All that a kiosk knows of a name. */
export const firstName = (name: string): string => name.replace(SURNAME_FIRST, '').replace(/[\s,].*/s, '')
