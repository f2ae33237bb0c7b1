import { logoUriOf } from '@gym/client/gym/logo-cache'
import { can } from '@gym/domain/permissions'
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right'
import DoorOpen from 'lucide-react-native/icons/door-open'
import LogOut from 'lucide-react-native/icons/log-out'
import { forStaff } from '../../navigation/for-staff'
import { useAction } from '../../state/action'
import { useDevice } from '../../state/device'
import { useFormat } from '../../state/format'
import { useGymState } from '../../state/gym'
import { paragraphs, useConfirm } from '../../ui/confirm'
import { GymBand } from '../../ui/gym-band'
import { Row } from '../../ui/row'
import { Screen } from '../../ui/screen'
import { Section } from '../../ui/section'
import { radius } from '../../ui/theme'
import { AccountRow } from '../account/account-row'
import { useSignOut } from '../account/use-sign-out'
import { ROLE_LABELS } from '../people/labels'
import { useClockedInSince } from '../shifts/use-clocked-in-since'
import { useWaitingWarning } from '../waiting/use-waiting-warning'
import { SyncSection } from './sync-section'

const OwnerSections = forStaff('OwnerSections')
const DeleteGymRow = forStaff('DeleteGymRow')

export function SettingsScreen() {
  const device = useDevice()
  const state = useGymState()
  const { gym, me, role } = state
  // Uploads are a scanner's concern.
  const leadsWithSync = can(role, 'scan')
  const confirm = useConfirm()
  const format = useFormat()
  const clockedInSince = useClockedInSince().data

  const switchGym = useAction(() => device.selectGym(null))
  const signOut = useSignOut()
  const waiting = useWaitingWarning('You leave only once what is pending has uploaded.')
  const leave = useAction(async () => {
    const message = paragraphs(
      clockedInSince
        ? `You are still clocked in, since ${format.time(clockedInSince)}. Clock out first: once you have left, you cannot.`
        : null,
      waiting,
      'Your pass stops working. To come back you need a new invitation.',
    )
    if (await confirm({ title: `Leave ${gym.name}?`, message, confirmLabel: 'Leave', danger: true }))
      await device.leaveGym()
  })

  return (
    <Screen title="Settings" width="narrow">
      {leadsWithSync ? (
        <SyncSection />
      ) : (
        <GymBand gym={gym} logoUri={logoUriOf(state)} style={{ borderRadius: radius }} />
      )}
      {can(role, 'manage') && <OwnerSections />}
      <Section title="Account" flush>
        <AccountRow />
        <Row
          icon={ArrowLeftRight}
          title="Switch gym"
          subtitle={`${ROLE_LABELS[me.role]} at ${gym.name}`}
          onPress={switchGym.onPress}
        />
        <Row icon={LogOut} title="Sign out" onPress={signOut.onPress} />
        <Row icon={DoorOpen} title="Leave gym" danger onPress={leave.onPress} />
        {can(role, 'manage') && <DeleteGymRow />}
      </Section>
      {!leadsWithSync && <SyncSection />}
    </Screen>
  )
}
