import type { PeopleFilter } from '@gym/client/gym/people-cache'
import { extendMemberships, setStatuses } from '@gym/domain/api/bulk'
import { useState } from 'react'
import { useAction } from '../../state/action'
import { useGym } from '../../state/gym'
import { useLocalQuery } from '../../state/queries'
import { Button } from '../../ui/button'
import { Grid } from '../../ui/columns'
import { useConfirm } from '../../ui/confirm'
import { Dialog } from '../../ui/dialog'
import { Select } from '../../ui/select'
import { Inline, Stack } from '../../ui/stack'
import { Text } from '../../ui/text'
import { useToast } from '../../ui/toast'
import { InviteManyButton } from './invite-many'
import { countPeople } from './labels'
import { PrintCardsButton } from './print-cards'

interface BulkBarProps {
  filter: PeopleFilter
  selected: ReadonlySet<string>
  onSelect(ids: ReadonlySet<string>): void
}

export function BulkBar({ filter, selected, onSelect }: BulkBarProps) {
  const gym = useGym()
  const matching = useLocalQuery(['count', filter], ({ people }) => people.count(filter)).data ?? 0
  const selectAll = useAction(async () => onSelect(new Set([...selected, ...(await gym.people.ids(filter))])))
  const personIds = [...selected]
  return (
    <Stack gap="xs">
      <Inline wrap gap="xs">
        <Text strong tabular aria-live="polite" style={{ flexGrow: 1 }}>
          {selected.size.toLocaleString()} selected
        </Text>
        {selected.size > 0 && <Button label="Clear" variant="quiet" onPress={() => onSelect(new Set())} />}
        <Button label={`Select all ${matching.toLocaleString()}`} variant="quiet" {...selectAll} />
      </Inline>
      {selected.size > 0 && (
        <Grid>
          <PrintCardsButton label="Print cards" personIds={personIds} />

          <InviteManyButton personIds={personIds} />

          <ExtendButton personIds={personIds} />

          <SuspendButton personIds={personIds} />
        </Grid>
      )}
    </Stack>
  )
}

const LENGTHS = [
  { label: '1 week', value: { days: 7 } },
  { label: '2 weeks', value: { days: 14 } },
  { label: '1 month', value: { months: 1 } },
  { label: '3 months', value: { months: 3 } },
  { label: '6 months', value: { months: 6 } },
  { label: '1 year', value: { months: 12 } },
]

function ExtendButton({ personIds }: { personIds: string[] }) {
  const gym = useGym()
  const toast = useToast()
  const [length, setLength] = useState<(typeof LENGTHS)[number]['value'] | null>(null)
  const extend = useAction(async () => {
    const { changed } = await gym.call(extendMemberships, { body: { personIds, ...length } })
    setLength(null)
    toast(`Extended for ${countPeople(changed)}.`)
  })
  return (
    <>
      <Button label="Extend" onPress={() => setLength(LENGTHS[2]!.value)} />
      {length && (
        <Dialog
          title={`Extend for ${countPeople(personIds.length)}`}
          onClose={() => setLength(null)}
          actions={<Button label="Extend" variant="primary" {...extend} />}
        >
          <Select
            label="By"
            hint="A membership that has run out starts again today. One without an end date stays so."
            options={LENGTHS}
            value={length}
            onChange={setLength}
          />
        </Dialog>
      )}
    </>
  )
}

function SuspendButton({ personIds: selected }: { personIds: string[] }) {
  const gym = useGym()
  const confirm = useConfirm()
  const toast = useToast()
  // "Select all" must not lock the owner out.
  const personIds = selected.filter((id) => id !== gym.state.get().me.id)
  const areSuspended = useLocalQuery(['suspended', personIds], async ({ people }) => {
    const suspended = new Set(await people.ids({ status: 'suspended' }))
    return personIds.every((id) => suspended.has(id))
  }).data
  const [verb, status, message] = areSuspended
    ? (['Reactivate', 'active', 'Their passes work again, up to their end dates.'] as const)
    : (['Suspend', 'suspended', 'They are refused at the door until you make them active again.'] as const)
  const change = useAction(async () => {
    const title = `${verb} ${countPeople(personIds.length)}?`
    if (!(await confirm({ title, message, confirmLabel: verb, danger: !areSuspended }))) return
    const { changed } = await gym.call(setStatuses, { body: { personIds, status } })
    toast(`${countPeople(changed)} now ${status}.`)
  })
  return personIds.length > 0 && <Button label={verb} {...change} />
}
