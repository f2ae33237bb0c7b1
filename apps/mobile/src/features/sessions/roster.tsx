import type { Session } from '@gym/domain/api/records'
import { getRegulars } from '@gym/domain/api/sessions'
import { REASON_MESSAGES } from '@gym/domain/messages'
import { capacityOf } from '@gym/domain/session'
import { useMutation } from '@tanstack/react-query'
import UserPlus from 'lucide-react-native/icons/user-plus'
import { useState } from 'react'
import { useGym } from '../../state/gym'
import { useLocalQuery, useServerQuery } from '../../state/queries'
import { Button } from '../../ui/button'
import { Chip, type ChipProps } from '../../ui/chip'
import { describeFailure } from '../../ui/failure'
import { QueryState } from '../../ui/query-state'
import { Row } from '../../ui/row'
import { Section } from '../../ui/section'
import { Text } from '../../ui/text'
import { useToast } from '../../ui/toast'
import { PersonDialog } from '../people/person-dialog'
import { doorsOpenAt, takesScans } from './arrivals'
import { turnout } from './session-words'

interface RosterProps {
  session: Session
  arrivals: string[]
  now: number
}

/** Who came, and who was expected: a personal session's invitees, or a group's regulars while online. */
export function Roster({ session, arrivals, now }: RosterProps) {
  const gym = useGym()
  const toast = useToast()
  const { id, type, invitedIds, status } = session
  const [searching, setSearching] = useState(false)
  const isOpen = takesScans(session, now)
  const regulars = useServerQuery(['regulars', id], ({ call }) => call(getRegulars, { params: { sid: id } }))
  const expected = type === 'personal' ? invitedIds : (regulars.data?.personIds ?? [])
  const listed = status === 'cancelled' ? arrivals : [...arrivals, ...expected]
  const roster = useLocalQuery(['roster', id], ({ people }) => people.byIds(listed), { refinedBy: listed })
  const mark = useMutation({
    mutationFn: (personId: string) => gym.desk.choose(personId, { mode: 'session', sessionId: id }),
    onSuccess: ({ verdict }) => 'reason' in verdict && toast(REASON_MESSAGES[verdict.reason], 'bad'),
    onError: (error) => toast(describeFailure(error).message, 'bad'),
  })
  function markOf(personId: string): ChipProps {
    const place = arrivals.indexOf(personId)
    if (place < 0) return { label: now < doorsOpenAt(session) ? 'Expected' : 'Absent' }
    return place < capacityOf(session)
      ? { label: 'Attended', tone: 'good' }
      : { label: 'Over capacity', tone: 'warn' }
  }

  return (
    <QueryState query={roster}>
      {(people) => (
        <>
          <Section
            title={`${turnout(session, arrivals.length)} attended`}
            flush={people.length > 0}
            aside={isOpen && people.length > 0 ? 'Tap a name to mark it' : undefined}
          >
            {people.length === 0 && <Text color="muted">Nobody has been scanned into this session.</Text>}
            {people.map((person) => (
              <Row
                key={person.id}
                title={person.name}
                trailing={<Chip {...markOf(person.id)} />}
                onPress={isOpen && !arrivals.includes(person.id) ? () => mark.mutate(person.id) : undefined}
              />
            ))}
          </Section>
          {isOpen && type === 'group' && (
            <Button label="Mark someone else" icon={UserPlus} onPress={() => setSearching(true)} />
          )}
          {searching && (
            <PersonDialog
              title="Mark as attended"
              onChoose={mark.mutate}
              onClose={() => setSearching(false)}
            />
          )}
        </>
      )}
    </QueryState>
  )
}
