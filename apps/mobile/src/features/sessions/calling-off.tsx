import type { Session } from '@gym/domain/api/records'
import { cancelSession, deleteSession } from '@gym/domain/api/sessions'
import CalendarOff from 'lucide-react-native/icons/calendar-off'
import CalendarX from 'lucide-react-native/icons/calendar-x'
import Trash from 'lucide-react-native/icons/trash'
import { useNavigate } from '../../navigation/routes'
import { useAction } from '../../state/action'
import { useGym } from '../../state/gym'
import { useConfirm } from '../../ui/confirm'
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
  const params = { sid: id }
  const cancel = (following: boolean) => () => gym.call(cancelSession, { params, body: { following } })
  const erase = () => gym.call(deleteSession, { params }).then(() => navigation.goBack())

  const isOn = status !== 'cancelled'
  if (!isOn && wasAttended) return null
  return (
    <Section title="Call it off" flush>
      {isOn && (
        <Way
          icon={CalendarX}
          label="Cancel session"
          message="It stays listed, and takes no more scans. This cannot be undone."
          work={cancel(false)}
        />
      )}
      {isOn && repeatId && (
        <Way
          icon={CalendarOff}
          label="Cancel this and following"
          message="This week’s and every later one take no more scans. Any that were already held stay as they are. This cannot be undone."
          work={cancel(true)}
        />
      )}
      {!wasAttended && (
        <Way
          icon={Trash}
          label="Delete"
          message="It leaves the list for good. No other session changes."
          work={erase}
        />
      )}
    </Section>
  )
}

interface WayProps {
  icon: Glyph
  label: string
  message: string
  work(): Promise<unknown>
}

function Way({ icon, label, message, work }: WayProps) {
  const confirm = useConfirm()
  const question = { title: `${label}?`, message, confirmLabel: label, cancelLabel: 'Keep', danger: true }
  const { onPress } = useAction(async () => (await confirm(question)) && work())
  return <Row icon={icon} title={label} danger onPress={onPress} />
}
