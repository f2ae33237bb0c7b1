import { addDays, type Day, type DayRange } from './days.ts'

export const ROLES = ['owner', 'staff', 'trainer', 'member'] as const
export type Role = (typeof ROLES)[number]

export const STATUSES = ['active', 'suspended', 'expired'] as const
export type Status = (typeof STATUSES)[number]

/** Everything that decides whether a person may come in on a given day. */
export interface Cover {
  status: Status
  membershipEndsOn: Day | null
  freezes: DayRange[]
}

export interface Standing extends Cover {
  role: Role
}

/** A membership is ending soon from this many days before its last. */
export const ENDING_SOON_DAYS = 14

export const INACTIVE_REASONS = ['suspended', 'expired', 'ended', 'frozen'] as const
export type InactiveReason = (typeof INACTIVE_REASONS)[number]

export const hasEnded = ({ membershipEndsOn }: Cover, day: Day): boolean =>
  membershipEndsOn !== null && membershipEndsOn < day

export const isEndingSoon = (cover: Cover, day: Day): boolean =>
  cover.status === 'active' && !hasEnded(cover, day) && hasEnded(cover, addDays(day, ENDING_SOON_DAYS + 1))

/** The freeze on that day, running on through those that follow it without a day between. */
export function freezeOn(cover: Cover, day: Day): DayRange | undefined {
  const freeze = cover.freezes.find(({ from, to }) => from <= day && day <= to)
  return freeze && { from: freeze.from, to: freezeOn(cover, addDays(freeze.to, 1))?.to ?? freeze.to }
}

/** Null for someone who is active on that day. */
export function inactiveReason(cover: Cover, day: Day): InactiveReason | null {
  if (cover.status !== 'active') return cover.status
  if (hasEnded(cover, day)) return 'ended'
  return freezeOn(cover, day) ? 'frozen' : null
}

export type DayStatus = Status | 'frozen'

/** What lists show and filter by. An end date or a freeze can make it differ from the stored status. */
export function statusOn(cover: Cover, day: Day): DayStatus {
  const reason = inactiveReason(cover, day)
  return reason === 'ended' ? 'expired' : (reason ?? 'active')
}

/** The form in which key tags are compared. Leading zeros count; letter case does not. */
export const normaliseTag = (tag: string): string => tag.trim().toUpperCase()

/**
 * Among many at once. A child's link would reach the parent, whose account would then become the child. Someone who
 * has left is asked back singly, since joining makes them active again.
 */
export const canBeInvited = ({
  status,
  authUid,
  guardianId,
}: {
  status: Status
  authUid?: string | null
  guardianId?: string | null
}): boolean => status !== 'expired' && !authUid && !guardianId

/** Imported lists often have "Smith, Anna", which is not "Anna Smith, Jr." */
const SURNAME_FIRST = /^[^,]*,\s*(?!(jr|sr|ii|iii|iv|md|phd)\.?$)(?=\S)/i

/** All that a kiosk knows of a name. */
export const firstName = (name: string): string => name.replace(SURNAME_FIRST, '').replace(/[\s,].*/s, '')
