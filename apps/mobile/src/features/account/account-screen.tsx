import KeyRound from 'lucide-react-native/icons/key-round'
import LogOut from 'lucide-react-native/icons/log-out'
import UserX from 'lucide-react-native/icons/user-x'
import { useState } from 'react'
import { useAction } from '../../state/action'
import { useDevice, useDeviceState } from '../../state/device'
import { useConfirm } from '../../ui/confirm'
import { Facts } from '../../ui/facts'
import { Row } from '../../ui/row'
import { Screen } from '../../ui/screen'
import { Section } from '../../ui/section'
import { ChangePasswordDialog } from './change-password-dialog'
import { DeleteAccountDialog } from './delete-account-dialog'

export function AccountScreen() {
  const device = useDevice()
  const { account, server } = useDeviceState()
  const confirm = useConfirm()
  const [dialog, setDialog] = useState<'password' | 'delete' | null>(null)
  const close = (): void => setDialog(null)

  const signOutEverywhere = useAction(async () => {
    const sure = await confirm({
      title: 'Sign out everywhere?',
      message:
        'Every device is signed out, this one too, and you get a new pass. If yours was ever printed, ask the gym to reissue it.',
      confirmLabel: 'Sign out',
      danger: true,
    })
    if (sure) await device.signOutEverywhere()
  })

  if (!account) return null
  return (
    <Screen title="Account" width="narrow">
      <Facts
        facts={{
          Name: account.name,
          'E-mail': account.email,
          'Signs in with': account.hasPassword ? 'A password' : 'Single sign-on',
          Server: server,
        }}
      />
      <Section title="Security" flush>
        {account.hasPassword && (
          <Row icon={KeyRound} title="Change password" onPress={() => setDialog('password')} />
        )}
        <Row
          icon={LogOut}
          title="Sign out everywhere"
          subtitle="For a lost or stolen phone"
          onPress={signOutEverywhere.onPress}
        />
        <Row icon={UserX} title="Delete my account" danger onPress={() => setDialog('delete')} />
      </Section>
      {dialog === 'password' && <ChangePasswordDialog onClose={close} />}
      {dialog === 'delete' && <DeleteAccountDialog account={account} onClose={close} />}
    </Screen>
  )
}
