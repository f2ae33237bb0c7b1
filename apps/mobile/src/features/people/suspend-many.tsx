import { findSuspensions, setStatuses } from '@gym/domain/api/bulk'
import type { Person } from '@gym/domain/api/records'
import { hasEnded } from '@gym/domain/person'
import { useState } from 'react'
import { useAction } from '../../state/action'
import { useFormat } from '../../state/format'
import { useGym } from '../../state/gym'
import { useToday } from '../../state/today'
import { Banner } from '../../ui/banner'
import { Button } from '../../ui/button'
import { useConfirm } from '../../ui/confirm'
import { Dialog } from '../../ui/dialog'
import { Switch } from '../../ui/switch'
import { Text } from '../../ui/text'
import { useToast } from '../../ui/toast'
import { countPeople, nameSome } from './labels'

export function SuspendManyButton({ personIds: selected }: { personIds: string[] }) {
  const gym = useGym()
  const confirm = useConfirm()
  const toast = useToast()
  const suspend = useAction(async () => {
    // "Select all" must not lock the owner out.
    const personIds = (await gym.people.byIds(selected))
      .filter(({ id, status }) => status === 'active' && id !== gym.state.get().me.id)
      .map(({ id }) => id)
    const leftOut = 'You, and anyone who is already suspended or expired, are left out.'
    if (personIds.length === 0) return toast(leftOut)
    const title = `Suspend ${countPeople(personIds.length)}?`
    const message = `They are refused at the door until you reactivate them. ${leftOut}`
    if (!(await confirm({ title, message, confirmLabel: 'Suspend', danger: true }))) return
    const { changed } = await gym.call(setStatuses, { body: { personIds, status: 'suspended' } })
    toast(`${countPeople(changed)} now suspended.`)
  })
  return <Button label="Suspend" {...suspend} />
}

interface Suspended {
  /** When the latest suspension began. */
  since: string
  latest: Person[]
  earlier: Person[]
}

/** Lifts the latest suspension. Those who were suspended before it had reasons of their own. */
export function ReactivateManyButton({ personIds }: { personIds: string[] }) {
  const gym = useGym()
  const toast = useToast()
  const [suspended, setSuspended] = useState<Suspended | null>(null)
  const open = useAction(async () => {
    const [latest, ...earlier] = (await gym.call(findSuspensions, { body: { personIds } })).suspensions
    if (!latest) return toast('None of them is suspended.')
    setSuspended({
      since: latest.since,
      latest: await gym.people.byIds(latest.personIds),
      earlier: await gym.people.byIds(earlier.flatMap((suspension) => suspension.personIds)),
    })
  })
  return (
    <>
      <Button label="Reactivate" {...open} />
      {suspended && <ReactivateDialog {...suspended} onClose={() => setSuspended(null)} />}
    </>
  )
}

function ReactivateDialog({ since, latest, earlier, onClose }: Suspended & { onClose(): void }) {
  const gym = useGym()
  const format = useFormat()
  const toast = useToast()
  const today = useToday()
  const [withEarlier, setWithEarlier] = useState(false)
  const people = withEarlier ? [...latest, ...earlier] : latest
  const ended = people.filter((person) => hasEnded(person, today))
  const reactivate = useAction(async () => {
    const personIds = people.map(({ id }) => id)
    const { changed } = await gym.call(setStatuses, { body: { personIds, status: 'active' } })
    onClose()
    toast(`${countPeople(changed)} no longer suspended.`)
  })
  return (
    <Dialog
      title={`Reactivate ${countPeople(people.length)}?`}
      onClose={onClose}
      actions={<Button label="Reactivate" variant="primary" {...reactivate} />}
    >
      <Text>
        This is for {nameSome(latest)}, suspended on {format.dateTime(since)}.
      </Text>
      {earlier.length > 0 && (
        <Switch
          label={`Also those suspended before that: ${nameSome(earlier)}`}
          value={withEarlier}
          onChange={setWithEarlier}
        />
      )}
      {ended.length > 0 && (
        <Banner
          tone="warn"
          message={`Past their end date: ${nameSome(ended)}`}
          detail="They are still refused until they have a new one."
        />
      )}
    </Dialog>
  )
}
