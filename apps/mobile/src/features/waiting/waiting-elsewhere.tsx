import { countPending, isEmpty, sumBacklogs, type Backlog } from '@gym/client/gym/backlog'
import { useAction } from '../../state/action'
import { useDevice, useDeviceState, useWaiting } from '../../state/device'
import { Banner } from '../../ui/banner'
import { Button } from '../../ui/button'
import { useConfirm } from '../../ui/confirm'
import { describeBacklog } from './describe-backlog'

/** Says where the uploads wait that are not the open gym's, and what will send them. */
export function WaitingElsewhere() {
  const device = useDevice()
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
          action={
            <DiscardButton
              backlog={outOfReach}
              onlyIf="that gym was deleted, or you will not return to it"
              discard={device.discardOutOfReach}
            />
          }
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
          action={
            account && (
              <DiscardButton
                backlog={others}
                onlyIf="that account will not sign in here again"
                discard={device.discardLeftBehind}
              />
            )
          }
        />
      )}
    </>
  )
}

interface DiscardProps {
  backlog: Backlog
  onlyIf: string
  discard(): Promise<void>
}

function DiscardButton({ backlog, onlyIf, discard }: DiscardProps) {
  const confirm = useConfirm()
  const { busy, onPress } = useAction(discard)
  async function ask(): Promise<void> {
    const confirmed = await confirm({
      title: 'Discard what was left here?',
      message: `This erases ${describeBacklog(backlog)} for good. Visits and working hours among them will never count. Discard only if ${onlyIf}.`,
      confirmLabel: 'Discard for good',
      danger: true,
    })
    if (confirmed) onPress()
  }
  return <Button label="Discard" busy={busy} onPress={ask} />
}
