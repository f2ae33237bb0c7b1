import { updateGym } from '@gym/domain/api/gyms'
import { can } from '@gym/domain/permissions'
import ShieldCheck from 'lucide-react-native/icons/shield-check'
import Tablet from 'lucide-react-native/icons/tablet-smartphone'
import { View } from 'react-native'
import { useNavigate } from '../../navigation/routes'
import { useAction } from '../../state/action'
import { useDevice, useDeviceState } from '../../state/device'
import { useGym, useGymState, useSyncStatus } from '../../state/gym'
import { Button } from '../../ui/button'
import { useConfirm } from '../../ui/confirm'
import { Facts } from '../../ui/facts'
import { Row } from '../../ui/row'
import { Screen } from '../../ui/screen'
import { Section } from '../../ui/section'
import { Inline } from '../../ui/stack'
import { useToast } from '../../ui/toast'
import { GymForm } from '../gyms/gym-form'
import { ExportSection } from '../import/export-section'
import { ROLE_LABELS } from '../people/labels'
import { SyncSection } from './sync-section'

export function SettingsScreen() {
  const device = useDevice()
  const navigation = useNavigate()
  const { call } = useGym()
  const { account } = useDeviceState()
  const { gym, me, role } = useGymState()
  const { pending } = useSyncStatus()
  const confirm = useConfirm()
  const toast = useToast()

  const switchGym = useAction(() => device.selectGym(null))
  const signOut = useAction(async () => {
    const message =
      pending > 0
        ? 'Scans that cannot upload now stay here until you sign in again.'
        : 'Signing in again needs a connection.'
    if (await confirm({ title: 'Sign out?', message, confirmLabel: 'Sign out' })) await device.signOut()
  })
  const leave = useAction(async () => {
    const message = 'Your pass stops working. To come back you need a new invitation.'
    if (await confirm({ title: `Leave ${gym.name}?`, message, confirmLabel: 'Leave', danger: true }))
      await device.leaveGym()
  })

  return (
    <Screen title="Settings" width="narrow">
      <SyncSection />
      {can(role, 'manage') && (
        <Section title="Gym">
          <GymForm gym={gym} onSubmit={(body) => call(updateGym, { body }).then(() => toast('Saved.'))} />
          <Row
            icon={Tablet}
            title="Devices"
            subtitle="See the scanners, and revoke a lost one"
            onPress={() => navigation.navigate('Scanners')}
          />
        </Section>
      )}
      {can(role, 'manage') && <ExportSection />}
      <Section title="Account">
        <View>
          <Facts facts={{ 'E-mail': account?.email, Gym: gym.name, Role: ROLE_LABELS[me.role] }} />
          <Row
            icon={ShieldCheck}
            title="Account and security"
            onPress={() => navigation.navigate('Account')}
          />
        </View>
        <Inline wrap>
          <Button label="Switch gym" {...switchGym} />
          <Button label="Sign out" {...signOut} />
          <Button label="Leave gym" variant="quiet" {...leave} />
        </Inline>
      </Section>
    </Screen>
  )
}
