import { countPending, isEmpty, sumBacklogs } from '@gym/client/gym/backlog'
import { useDeviceState, useWaiting } from '../../state/device'
import { Banner } from '../../ui/banner'
import { describeBacklog } from './describe-backlog'

/** Says where the uploads wait that are not the open gym's, and what will send them. */
export function WaitingElsewhere() {
  const { account, gym: open } = useDeviceState()
  const { own, others } = useWaiting()
  const gyms = account?.gyms.map(({ gym }) => gym) ?? []
  const outOfReach = sumBacklogs(
    Object.entries(own).flatMap(([id, backlog]) => (gyms.some((gym) => gym.id === id) ? [] : backlog)),
  )
  return (
    <>
      {gyms.map(({ id, name }) => {
        const backlog = own[id]
        if (id === open?.id || !backlog || isEmpty(backlog)) return null
        return <Banner key={id} message={`Waiting for ${name}: ${describeBacklog(backlog)}.`} />
      })}
      {!isEmpty(outOfReach) && (
        <Banner
          tone="warn"
          message={`Waiting for a gym that you cannot open here: ${describeBacklog(outOfReach)}.`}
          detail="If you still belong to it, sign out and in again to upload."
        />
      )}
      {countPending(others) > 0 && (
        <Banner
          tone="warn"
          message={`Waiting on this device: ${describeBacklog({ ...others, rejected: 0 })}.`}
          detail={
            account
              ? 'Left by another account, which has to sign in here to upload.'
              : 'To upload, sign in with the account that was in use. No other account can.'
          }
        />
      )}
    </>
  )
}
