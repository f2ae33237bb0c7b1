import type { Session } from '@gym/domain/api/records'
import { cancelSession, deleteSession } from '@gym/domain/api/sessions'
import { can } from '@gym/domain/permissions'
import { useMutation } from '@tanstack/react-query'
import ScanLine from 'lucide-react-native/icons/scan-line'
import { useNavigate, useParams } from '../../navigation/routes'
import { useFormat } from '../../state/format'
import { useGym, useGymState } from '../../state/gym'
import { useLocalQuery } from '../../state/queries'
import { Banner } from '../../ui/banner'
import { Button } from '../../ui/button'
import { useConfirm } from '../../ui/confirm'
import { EmptyState } from '../../ui/empty-state'
import { describeFailure } from '../../ui/failure'
import { QueryState } from '../../ui/query-state'
import { Screen } from '../../ui/screen'
import { Inline } from '../../ui/stack'
import { Roster } from './roster'
import { SessionStatusChip } from './session-status-chip'

export function SessionScreen() {
  const { id } = useParams('Session')
  const navigation = useNavigate()
  const format = useFormat()
  const { me, role } = useGymState()
  const found = useLocalQuery(['session', id], ({ sessions }) => sessions.byId(id))
  const when = found.data && `${format.dateTime(found.data.startsAt)} – ${format.time(found.data.endsAt)}`

  return (
    <Screen
      title={found.data?.title ?? 'Session'}
      subtitle={when ?? undefined}
      width="narrow"
      actions={found.data && <SessionStatusChip status={found.data.status} />}
    >
      <QueryState query={found}>
        {(session) =>
          session ? (
            <>
              {['scheduled', 'live'].includes(session.status) && (
                <Button
                  label="Scan into this session"
                  icon={ScanLine}
                  variant="primary"
                  onPress={() => navigation.popTo('Tabs', { screen: 'Scanner', params: { sessionId: id } })}
                />
              )}
              <Roster session={session} />
              {(session.trainerId === me.id || can(role, 'manage')) && <Changes session={session} />}
            </>
          ) : (
            <EmptyState title="This session is not here" message="It was deleted, or is over a week old." />
          )
        }
      </QueryState>
    </Screen>
  )
}

function Changes({ session: { id, status, repeatId } }: { session: Session }) {
  const gym = useGym()
  const navigation = useNavigate()
  const confirm = useConfirm()
  const params = { sid: id }
  const change = useMutation({
    async mutationFn({ label, work }: { label: string; work(): Promise<unknown> }) {
      const question = {
        title: `${label}?`,
        message: 'This cannot be undone.',
        confirmLabel: label,
        cancelLabel: 'Keep',
        danger: true,
      }
      if (await confirm(question)) await work()
    },
  })
  const button = (label: string, work: () => Promise<unknown>) => (
    <Button label={label} variant="quiet" onPress={() => change.mutate({ label, work })} />
  )
  const cancel = (following: boolean) => () => gym.call(cancelSession, { params, body: { following } })

  return (
    <>
      <Inline wrap>
        <Button label="Edit" onPress={() => navigation.navigate('SessionForm', { id })} />
        {status !== 'cancelled' && button('Cancel session', cancel(false))}
        {status !== 'cancelled' && repeatId && button('Cancel this and following', cancel(true))}
        {button('Delete', () => gym.call(deleteSession, { params }).then(() => navigation.goBack()))}
      </Inline>
      {change.error && <Banner tone="bad" message={describeFailure(change.error).message} />}
    </>
  )
}
