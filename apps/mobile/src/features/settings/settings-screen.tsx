import { logoUriOf } from '@gym/client/gym/logo-cache'
import { updateGym } from '@gym/domain/api/gyms'
import { can } from '@gym/domain/permissions'
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right'
import Building from 'lucide-react-native/icons/building'
import DoorOpen from 'lucide-react-native/icons/door-open'
import LogOut from 'lucide-react-native/icons/log-out'
import Palette from 'lucide-react-native/icons/palette'
import Tablet from 'lucide-react-native/icons/tablet-smartphone'
import { useState } from 'react'
import { useNavigate } from '../../navigation/routes'
import { useAction } from '../../state/action'
import { useDevice } from '../../state/device'
import { useFormat } from '../../state/format'
import { useGym, useGymState } from '../../state/gym'
import { paragraphs, useConfirm } from '../../ui/confirm'
import { Dialog } from '../../ui/dialog'
import { GymBand } from '../../ui/gym-band'
import { Row } from '../../ui/row'
import { Screen } from '../../ui/screen'
import { Section } from '../../ui/section'
import { radius } from '../../ui/theme'
import { useToast } from '../../ui/toast'
import { AccountRow } from '../account/account-row'
import { useSignOut } from '../account/use-sign-out'
import { DeleteGymRow } from '../gyms/delete-gym-row'
import { GymForm } from '../gyms/gym-form'
import { ExportSection } from '../import/export-section'
import { ROLE_LABELS } from '../people/labels'
import { useClockedInSince } from '../shifts/use-clocked-in-since'
import { useWaitingWarning } from '../waiting/use-waiting-warning'
import { MarkDialog } from './mark-dialog'
import { SyncSection } from './sync-section'

export function SettingsScreen() {
  const device = useDevice()
  const navigation = useNavigate()
  const state = useGymState()
  const { gym, me, role } = state
  const [editing, setEditing] = useState<'gym' | 'mark' | null>(null)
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
      {can(role, 'manage') && (
        <Section title="Gym" flush>
          <Row
            icon={Building}
            title={gym.name}
            subtitle="Name, time zone and first day of the week"
            onPress={() => setEditing('gym')}
          />
          <Row
            icon={Palette}
            title="Logo and colour"
            subtitle="On passes, cards, invitations and the kiosk"
            onPress={() => setEditing('mark')}
          />
          <Row
            icon={Tablet}
            title="Devices"
            subtitle="See the scanners, and revoke a lost one"
            onPress={() => navigation.navigate('Scanners')}
          />
        </Section>
      )}
      {can(role, 'manage') && <ExportSection />}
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
      {editing === 'gym' && <GymDialog onClose={() => setEditing(null)} />}
      {editing === 'mark' && <MarkDialog onClose={() => setEditing(null)} />}
    </Screen>
  )
}

function GymDialog({ onClose }: { onClose(): void }) {
  const { call } = useGym()
  const { gym } = useGymState()
  const toast = useToast()
  return (
    <Dialog title="Gym settings" onClose={onClose}>
      <GymForm
        gym={gym}
        onSubmit={(_, body) =>
          call(updateGym, { body })
            .then(onClose)
            .then(() => toast('Saved.'))
        }
      />
    </Dialog>
  )
}
