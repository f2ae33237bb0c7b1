import type { ListedScan } from '@gym/domain/api/reports'
import { CONFLICT_MESSAGES } from '@gym/domain/messages'
import { formatMinutes } from '@gym/domain/shifts'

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
export function effectsOf({ mode, paidMinutes }: ListedScan): [approve: string, dismiss: string] {
  if (mode === 'entry') return ['Approve: counts as a check-in', 'Dismiss: no check-in']
  if (mode === 'session') return ['Approve: counts as attended', 'Dismiss: did not attend']
  if (!paidMinutes || paidMinutes.approved === paidMinutes.dismissed)
    return ['Approve: clocks them in or out', 'Dismiss: as if it was never made']
  return [
    `Approve: paid ${formatMinutes(paidMinutes.approved)}`,
    `Dismiss: paid ${formatMinutes(paidMinutes.dismissed)}`,
  ]
}
