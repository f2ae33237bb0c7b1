import type { PeopleFilter } from '@gym/client/gym/people-cache'
import { setStatuses } from '@gym/domain/api/bulk'
import { useAction } from '../../state/action'
import { useGym } from '../../state/gym'
import { useLocalQuery } from '../../state/queries'
import { Button } from '../../ui/button'
import { Grid } from '../../ui/columns'
import { useConfirm } from '../../ui/confirm'
import { Inline, Stack } from '../../ui/stack'
import { Text } from '../../ui/text'
import { useToast } from '../../ui/toast'
import { ExtendButton } from './extend-button'
import { InviteManyButton } from './invite-many'
import { countPeople } from './labels'
import { PrintCardsButton } from './print-cards'

interface BulkBarProps {
  filter: PeopleFilter
  /** How many the filter lets through. */
  matching: number
  selected: ReadonlySet<string>
  onSelect(ids: ReadonlySet<string>): void
}

export function BulkBar({ filter, matching, selected, onSelect }: BulkBarProps) {
  const gym = useGym()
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
