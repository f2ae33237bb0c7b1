import { termsOf } from '@gym/client/gym/session-cache'
import { can } from '@gym/domain/permissions'
import { sessionStatus } from '@gym/domain/session'
import Pencil from 'lucide-react-native/icons/pencil'
import ScanLine from 'lucide-react-native/icons/scan-line'
import { View } from 'react-native'
import { useNavigate, useParams } from '../../navigation/routes'
import { useFormat } from '../../state/format'
import { useGymState } from '../../state/gym'
import { useLocalQuery } from '../../state/queries'
import { Banner } from '../../ui/banner'
import { Button } from '../../ui/button'
import { QueryState } from '../../ui/query-state'
import { Screen } from '../../ui/screen'
import { Inline } from '../../ui/stack'
import { Text } from '../../ui/text'
import { LesserButton } from '../../ui/title-buttons'
import { useNow } from '../../ui/use-now'
import { usePerson } from '../people/use-person'
import { arrivalsAt, doorsOpenAt, takesScans } from './arrivals'
import { CallingOff } from './calling-off'
import { MissingSession } from './missing-session'
import { Roster } from './roster'
import { SessionStatusChip } from './session-status-chip'
import { sessionTimes, TYPE_LABELS } from './session-words'

export function SessionScreen() {
  const { id } = useParams('Session')
  const navigation = useNavigate()
  const format = useFormat()
  const { me, role } = useGymState()
  const now = useNow()
  const found = useLocalQuery(['session with arrivals', id], async (gym) => ({
    session: await gym.sessions.byId(id),
    arrivals: await arrivalsAt(gym, id),
  }))
  const stored = found.data?.session
  const session = stored && { ...stored, status: sessionStatus(termsOf(stored), now) }
  const trainer = usePerson(session?.trainerId).data
  const mayChange = session && (session.trainerId === me.id || can(role, 'manage'))

  return (
    <Screen
      title={session?.title ?? 'Session'}
      width="narrow"
      actions={
        mayChange && (
          <LesserButton
            label="Edit"
            icon={Pencil}
            onPress={() => navigation.navigate('SessionForm', { id })}
          />
        )
      }
    >
      <QueryState query={found}>
        {({ arrivals }) =>
          session ? (
            <>
              <Inline align="flex-start">
                <View style={{ flex: 1 }}>
                  <Text strong>{`${format.date(session.startsAt)}, ${sessionTimes(session, format)}`}</Text>
                  <Text variant="small" color="muted">
                    {[TYPE_LABELS[session.type], session.repeatId && 'Weekly', trainer?.name]
                      .filter(Boolean)
                      .join(' · ')}
                  </Text>
                </View>
                <SessionStatusChip status={session.status} />
              </Inline>
              {['scheduled', 'live'].includes(session.status) && (
                <Button
                  label="Scan into this session"
                  icon={ScanLine}
                  variant={takesScans(session, now) ? 'primary' : 'secondary'}
                  onPress={() => navigation.popTo('Tabs', { screen: 'Scanner', params: { sessionId: id } })}
                />
              )}
              {session.status === 'scheduled' && now < doorsOpenAt(session) && (
                <Banner message={`Scans are taken from ${format.dateTime(doorsOpenAt(session))}.`} />
              )}
              <Roster session={session} arrivals={arrivals} now={now} />
              {mayChange && <CallingOff session={session} wasAttended={arrivals.length > 0} />}
            </>
          ) : (
            <MissingSession />
          )
        }
      </QueryState>
    </Screen>
  )
}
