import type { Session } from '@gym/domain/api/records'
import { getRegulars } from '@gym/domain/api/sessions'
import { REASON_MESSAGES } from '@gym/domain/messages'
import { useMutation } from '@tanstack/react-query'
import { useGym } from '../../state/gym'
import { useLocalQuery, useServerQuery } from '../../state/queries'
import { Chip } from '../../ui/chip'
import { describeFailure } from '../../ui/failure'
import { QueryState } from '../../ui/query-state'
import { Row } from '../../ui/row'
import { Section } from '../../ui/section'
import { Text } from '../../ui/text'
import { useToast } from '../../ui/toast'

/** Who came, and who was expected: a personal session's invitees, or a group's regulars while online. */
export function Roster({ session }: { session: Session }) {
  const gym = useGym()
  const toast = useToast()
  const { id, type, invitedIds, capacity, status } = session
  const isOver = status === 'done' || status === 'cancelled'
  const regulars = useServerQuery(['regulars', id], ({ call }) => call(getRegulars, { params: { sid: id } }))
  const expected = type === 'personal' ? invitedIds : (regulars.data?.personIds ?? [])
  const roster = useLocalQuery(['roster', id, expected], async ({ scans, people }) => {
    const arrivals = [...new Set((await scans.attendance(id)).map((scan) => scan.personId ?? scan.id))]
    return { arrivals, people: await people.byIds([...arrivals, ...expected]) }
  })
  const mark = useMutation({
    mutationFn: (personId: string) => gym.desk.choose(personId, { mode: 'session', sessionId: id }),
    onSuccess: ({ verdict }) => 'reason' in verdict && toast(REASON_MESSAGES[verdict.reason]),
    onError: (error) => toast(describeFailure(error).message),
  })

  return (
    <QueryState query={roster}>
      {({ arrivals, people }) => (
        <Section
          title={`${arrivals.length} of ${type === 'personal' ? invitedIds.length : capacity} attended`}
          flush={people.length > 0}
        >
          {people.length === 0 && <Text color="muted">Nobody has been scanned into this session yet.</Text>}
          {people.map((person) => {
            const place = arrivals.indexOf(person.id)
            if (place < 0) {
              return (
                <Row
                  key={person.id}
                  title={person.name}
                  subtitle={isOver ? undefined : 'Tap to mark as attended'}
                  trailing={<Chip label="Absent" />}
                  onPress={isOver ? undefined : () => mark.mutate(person.id)}
                />
              )
            }
            const chip =
              place < capacity ? (
                <Chip label="Attended" tone="good" />
              ) : (
                <Chip label="Over capacity" tone="warn" />
              )
            return <Row key={person.id} title={person.name} trailing={chip} />
          })}
        </Section>
      )}
    </QueryState>
  )
}
