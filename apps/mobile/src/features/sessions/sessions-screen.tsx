import type { Session } from '@gym/domain/api/records'
import { addDays } from '@gym/domain/days'
import CalendarDays from 'lucide-react-native/icons/calendar-days'
import Plus from 'lucide-react-native/icons/plus'
import { useState } from 'react'
import { useNavigate } from '../../navigation/routes'
import { useFormat } from '../../state/format'
import { useGymState } from '../../state/gym'
import { useLocalQuery } from '../../state/queries'
import { Button } from '../../ui/button'
import { DataList } from '../../ui/data-list'
import { EmptyState } from '../../ui/empty-state'
import { QueryState } from '../../ui/query-state'
import { Screen } from '../../ui/screen'
import { Segmented } from '../../ui/segmented'
import { SessionStatusChip } from './session-status-chip'

const PERIODS = [
  { value: false, label: 'Today and upcoming' },
  { value: true, label: 'Last 7 days' },
]

export function SessionsScreen() {
  const navigation = useNavigate()
  const format = useFormat()
  const { calendar } = useGymState()
  const [past, setPast] = useState(false)
  const sessions = useLocalQuery(['sessions', past], async (gym) => {
    const today = calendar.dayOf(gym.now())
    if (past)
      return (
        await gym.sessions.during(calendar.spanOf({ from: addDays(today, -7), to: addDays(today, -1) }))
      ).reverse()
    return gym.sessions.during({ start: calendar.instantOf(today), end: Number.MAX_SAFE_INTEGER })
  })
  const row = (session: Session) => ({
    title: session.title,
    subtitle: `${format.dateTime(session.startsAt)} – ${format.time(session.endsAt)}`,
    trailing: <SessionStatusChip status={session.status} />,
  })

  return (
    <Screen
      title="Sessions"
      filled
      actions={
        <Button
          label="New session"
          icon={Plus}
          variant="primary"
          onPress={() => navigation.navigate('SessionForm', {})}
        />
      }
    >
      <Segmented label="Period" options={PERIODS} value={past} onChange={setPast} />
      <QueryState query={sessions}>
        {(items) => (
          <DataList
            label="Sessions"
            items={items}
            keyOf={({ id }) => id}
            row={row}
            onPress={({ id }) => navigation.navigate('Session', { id })}
            empty={
              <EmptyState
                icon={CalendarDays}
                title="No sessions"
                message="Create one, then scan people into it."
              />
            }
          />
        )}
      </QueryState>
    </Screen>
  )
}
