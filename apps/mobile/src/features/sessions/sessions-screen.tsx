import type { OpenGym } from '@gym/client/gym/open-gym'
import type { Session } from '@gym/domain/api/records'
import { addDays, daysBetween, type Day } from '@gym/domain/days'
import { DELETED_PERSON } from '@gym/domain/messages'
import { MINUTE } from '@gym/domain/time'
import CalendarDays from 'lucide-react-native/icons/calendar-days'
import Plus from 'lucide-react-native/icons/plus'
import { useState } from 'react'
import { useNavigate } from '../../navigation/routes'
import { useFormat } from '../../state/format'
import { useGymState } from '../../state/gym'
import { useLocalQuery } from '../../state/queries'
import { useToday } from '../../state/today'
import { DataList } from '../../ui/data-list'
import { EmptyState } from '../../ui/empty-state'
import { QueryState } from '../../ui/query-state'
import { Screen } from '../../ui/screen'
import { Segmented } from '../../ui/segmented'
import { Stack } from '../../ui/stack'
import { Text } from '../../ui/text'
import { MainButton } from '../../ui/title-buttons'
import { useLayout } from '../../ui/use-layout'
import { useNow } from '../../ui/use-now'
import { arrivalsAt, doorsOpenAt } from './arrivals'
import { SessionStatusChip } from './session-status-chip'
import { sessionTimes, turnout } from './session-words'

const PERIODS = [
  { value: false, label: 'Today and upcoming' },
  { value: true, label: 'Last 7 days' },
]

interface Listed {
  session: Session
  trainer: string
  /** Null until its doors open. */
  attended: number | null
}

async function readSessions(gym: OpenGym, today: Day, past: boolean): Promise<Listed[]> {
  const { calendar } = gym.state.get()
  const sessions = past
    ? (
        await gym.sessions.during(calendar.spanOf({ from: addDays(today, -7), to: addDays(today, -1) }))
      ).reverse()
    : await gym.sessions.during({ start: calendar.instantOf(today), end: Number.MAX_SAFE_INTEGER })
  const trainers = await gym.people.byIds([...new Set(sessions.map(({ trainerId }) => trainerId))])
  return Promise.all(
    sessions.map(async (session) => ({
      session,
      trainer: trainers.find(({ id }) => id === session.trainerId)?.name ?? DELETED_PERSON,
      attended: gym.now() < doorsOpenAt(session) ? null : (await arrivalsAt(gym, session.id)).length,
    })),
  )
}

export function SessionsScreen() {
  const navigation = useNavigate()
  const { wide } = useLayout()
  const [past, setPast] = useState(false)
  const today = useToday()
  const minute = Math.floor(useNow() / MINUTE)
  const sessions = useLocalQuery(['sessions', past, today], (gym) => readSessions(gym, today, past), {
    refinedBy: [minute],
  })
  return (
    <Screen
      title="Sessions"
      filled
      actions={
        <MainButton label="New session" icon={Plus} onPress={() => navigation.navigate('SessionForm', {})} />
      }
    >
      <Stack align={wide ? 'flex-start' : undefined}>
        <Segmented label="Period" options={PERIODS} value={past} onChange={setPast} />
      </Stack>
      <QueryState query={sessions}>{(items) => <Timetable items={items} />}</QueryState>
    </Screen>
  )
}

function Timetable({ items }: { items: Listed[] }) {
  const navigation = useNavigate()
  const format = useFormat()
  const { calendar } = useGymState()
  const today = useToday()
  const dayOf = ({ session: { startsAt } }: Listed): string =>
    ['Today', 'Tomorrow'][daysBetween(today, calendar.dayOf(Date.parse(startsAt)))] ?? format.date(startsAt)
  const turnoutOf = ({ session, attended }: Listed) =>
    attended === null ? undefined : turnout(session, attended)
  return (
    <DataList
      label="Sessions"
      items={items}
      keyOf={({ session }) => session.id}
      onPress={({ session: { id } }) => navigation.navigate('Session', { id })}
      headingOf={dayOf}
      row={(listed) => ({
        title: listed.session.title,
        subtitle: `${sessionTimes(listed.session, format)} · ${listed.trainer}`,
        trailing: (
          <Stack gap="xs" align="flex-end">
            {listed.session.status !== 'scheduled' && <SessionStatusChip status={listed.session.status} />}
            {listed.attended !== null && (
              <Text variant="small" tabular>
                {turnoutOf(listed)}
              </Text>
            )}
          </Stack>
        ),
      })}
      columns={[
        { title: 'Day', width: 144, cell: dayOf },
        { title: 'Time', cell: ({ session }) => sessionTimes(session, format) },
        { title: 'Session', flex: 1.3, cell: ({ session }) => session.title },
        { title: 'Trainer', cell: ({ trainer }) => trainer },
        { title: 'Attended', width: 100, numeric: true, cell: (listed) => turnoutOf(listed) ?? '–' },
        { title: 'Status', width: 110, cell: ({ session }) => <SessionStatusChip status={session.status} /> },
      ]}
      empty={
        <EmptyState icon={CalendarDays} title="No sessions" message="Create one, then scan people into it." />
      }
    />
  )
}
