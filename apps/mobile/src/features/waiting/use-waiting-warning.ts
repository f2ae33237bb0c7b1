import { isEmpty, sumBacklogs } from '@gym/client/gym/backlog'
import { useWaiting } from '../../state/device'
import { describeBacklog } from './describe-backlog'

/** What the account has not uploaded, and what a step would mean for it. Null when there is nothing. */
export function useWaitingWarning(consequence: string): string | null {
  const backlog = sumBacklogs(Object.values(useWaiting().own))
  return isEmpty(backlog) ? null : `Not uploaded yet: ${describeBacklog(backlog)}. ${consequence}`
}
