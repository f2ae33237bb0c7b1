import { getConflicts, reviewConflict } from '@gym/domain/api/conflicts'
import { CONFLICT_MESSAGES, DELETED_PERSON } from '@gym/domain/messages'
import { useMutation } from '@tanstack/react-query'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import { View } from 'react-native'
import { useFormat } from '../../state/format'
import { useGym } from '../../state/gym'
import { useServerQuery } from '../../state/queries'
import { Banner } from '../../ui/banner'
import { Button } from '../../ui/button'
import { EmptyState } from '../../ui/empty-state'
import { describeFailure } from '../../ui/failure'
import { QueryState } from '../../ui/query-state'
import { Row } from '../../ui/row'
import { Inline } from '../../ui/stack'

export function ConflictsReport() {
  const gym = useGym()
  const format = useFormat()
  const waiting = useServerQuery(['conflicts'], ({ call }) => call(getConflicts))
  const decide = useMutation({
    mutationFn: ([scanId, review]: [string, 'approved' | 'dismissed']) =>
      gym.call(reviewConflict, { params: { scanId }, body: { review } }),
  })

  return (
    <QueryState query={waiting}>
      {({ rows, next }) => (
        <View>
          {decide.error && <Banner tone="bad" message={describeFailure(decide.error).message} />}
          {rows.length === 0 && (
            <EmptyState
              icon={CircleCheck}
              title="No conflicts"
              message="If an offline scanner lets in someone who was inactive, the scan waits here and counts once you approve it."
            />
          )}
          {rows.map(({ id, name, scannedAt, conflict }) => (
            <Row
              key={id}
              title={name ?? DELETED_PERSON}
              subtitle={`${CONFLICT_MESSAGES[conflict]} · ${format.dateTime(scannedAt)}`}
              trailing={
                <Inline gap="xs">
                  <Button label="Dismiss" variant="quiet" onPress={() => decide.mutate([id, 'dismissed'])} />
                  <Button label="Approve" onPress={() => decide.mutate([id, 'approved'])} />
                </Inline>
              }
            />
          ))}
          {next && <Banner message="Older conflicts appear as you decide these." />}
        </View>
      )}
    </QueryState>
  )
}
