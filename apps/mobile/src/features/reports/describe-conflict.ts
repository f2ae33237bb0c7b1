import type { ListedScan } from '@gym/domain/api/reports'
import { LONGEST_SHIFT } from '@gym/domain/clock-state'
import { CONFLICT_MESSAGES } from '@gym/domain/messages'
import { formatMinutes } from '@gym/domain/shifts'
import { HOUR } from '@gym/domain/time'

export function kindOf({ mode, sessionTitle }: ListedScan): string {
  return { entry: 'Entry', session: `Session: ${sessionTitle}`, shift: 'Punch for wages' }[mode]
}

const DECISIONS = { approved: 'Approved', dismissed: 'Dismissed' }

export function causeOf({ conflict, mode, review }: ListedScan): string {
  const isPunch = conflict === 'inactive' && mode === 'shift'
  const cause = isPunch ? 'Made while not active as staff' : conflict && CONFLICT_MESSAGES[conflict]
  return [cause, review && DECISIONS[review]].filter(Boolean).join(' · ')
}

/** What each decision does. */
export function effectsOf({ mode, paidMinutes }: ListedScan): string[] {
  if (mode === 'entry') return ['Approve: counts as a check-in', 'Dismiss: no check-in']
  if (mode === 'session') return ['Approve: counts as attended', 'Dismiss: did not attend']
  if (!paidMinutes) return ['Approve: clocks them in or out', 'Dismiss: as if it was never made']
  if (paidMinutes.approved === 0 && paidMinutes.dismissed === 0) return ['The hours are the same either way']
  return [`Approve: ${pay(paidMinutes.approved)}`, `Dismiss: ${pay(paidMinutes.dismissed)}`]
}

const pay = (minutes: number | null): string =>
  minutes === null
    ? `still clocked in, and paid up to ${LONGEST_SHIFT / HOUR} h`
    : `paid ${formatMinutes(minutes)}`
