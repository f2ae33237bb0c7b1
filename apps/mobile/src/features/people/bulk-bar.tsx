import type { PeopleFilter } from '@gym/client/gym/people-cache'
import { useLocalQuery } from '../../state/queries'
import { Button } from '../../ui/button'
import { Grid } from '../../ui/columns'
import { Inline, Stack } from '../../ui/stack'
import { Text } from '../../ui/text'
import { ExtendButton } from './extend-button'
import { InviteManyButton } from './invite-many'
import { PrintCardsButton } from './print-cards'
import { ReactivateManyButton, SuspendManyButton } from './suspend-many'

interface BulkBarProps {
  filter: PeopleFilter
  ticked: ReadonlySet<string>
  onTick(ids: ReadonlySet<string>): void
}

/** Acts only on those who are both ticked and listed. */
export function BulkBar({ filter, ticked, onTick }: BulkBarProps) {
  const { data } = useLocalQuery(
    ['selectable'],
    async ({ people }) => ({
      listed: await people.ids(filter),
      suspended: new Set(await people.ids({ status: 'suspended' })),
    }),
    { refinedBy: [filter] },
  )
  if (!data) return null
  const { listed, suspended } = data
  const personIds = listed.filter((id) => ticked.has(id))
  const hidden = ticked.size - personIds.length
  return (
    <Stack gap="xs">
      <Inline wrap gap="xs">
        <Text strong tabular aria-live="polite" style={{ flexGrow: 1 }}>
          {personIds.length.toLocaleString()} selected
        </Text>
        {ticked.size > 0 && <Button label="Clear" variant="quiet" onPress={() => onTick(new Set())} />}
        <Button
          label={`Select all ${listed.length.toLocaleString()}`}
          variant="quiet"
          onPress={() => onTick(new Set(listed))}
        />
      </Inline>
      {hidden > 0 && (
        <Text variant="small" color="muted">
          Left out: {hidden.toLocaleString()} ticked, but no longer in this list.
        </Text>
      )}
      {personIds.length > 0 && (
        <Grid>
          <PrintCardsButton label="Print cards" personIds={personIds} />
          <InviteManyButton personIds={personIds} />
          <ExtendButton personIds={personIds} />
          {personIds.some((id) => !suspended.has(id)) && <SuspendManyButton personIds={personIds} />}
          {personIds.some((id) => suspended.has(id)) && <ReactivateManyButton personIds={personIds} />}
        </Grid>
      )}
    </Stack>
  )
}
