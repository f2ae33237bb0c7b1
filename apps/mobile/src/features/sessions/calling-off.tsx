import type { Session } from '@gym/domain/api/records'
import { cancelSession, deleteSession } from '@gym/domain/api/sessions'
import { useMutation } from '@tanstack/react-query'
import CalendarOff from 'lucide-react-native/icons/calendar-off'
import CalendarX from 'lucide-react-native/icons/calendar-x'
import Trash from 'lucide-react-native/icons/trash'
import type { ReactNode } from 'react'
import { useNavigate } from '../../navigation/routes'
import { useGym } from '../../state/gym'
import { Banner } from '../../ui/banner'
import { useConfirm } from '../../ui/confirm'
import { describeFailure } from '../../ui/failure'
import type { Glyph } from '../../ui/icon'
import { Row } from '../../ui/row'
import { Section } from '../../ui/section'

/** Cancelling a session, or deleting one that nobody came to. */
export function CallingOff({
  session: { id, status, repeatId },
  wasAttended,
}: {
  session: Session
  wasAttended: boolean
}) {
  const gym = useGym()
  const navigation = useNavigate()
  const confirm = useConfirm()
  const params = { sid: id }
  const change = useMutation({ mutationFn: (work: () => Promise<unknown>) => work() })
  function row(icon: Glyph, label: string, message: string, work: () => Promise<unknown>): ReactNode {
    const question = { title: `${label}?`, message, confirmLabel: label, cancelLabel: 'Keep', danger: true }
    return (
      <Row
        icon={icon}
        title={label}
        danger
        onPress={() => change.mutate(async () => (await confirm(question)) && work())}
      />
    )
  }
  const cancel = (following: boolean) => () => gym.call(cancelSession, { params, body: { following } })
  const erase = () => gym.call(deleteSession, { params }).then(() => navigation.goBack())

  const isOn = status !== 'cancelled'
  if (!isOn && wasAttended) return null
  return (
    <>
      <Section title="Call it off" flush>
        {isOn &&
          row(
            CalendarX,
            'Cancel session',
            'It stays listed, and takes no more scans. This cannot be undone.',
            cancel(false),
          )}
        {isOn &&
          repeatId &&
          row(
            CalendarOff,
            'Cancel this and following',
            'This week’s and every later one take no more scans. This cannot be undone.',
            cancel(true),
          )}
        {!wasAttended &&
          row(Trash, 'Delete', 'It leaves the list for good. No other session changes.', erase)}
      </Section>
      {change.error && <Banner tone="bad" message={describeFailure(change.error).message} />}
    </>
  )
}
