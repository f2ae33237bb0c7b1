import { can } from '@gym/domain/permissions'
import KeyRound from 'lucide-react-native/icons/key-round'
import LogOut from 'lucide-react-native/icons/log-out'
import Mail from 'lucide-react-native/icons/mail'
import UserX from 'lucide-react-native/icons/user-x'
import { useState } from 'react'
import { useAction } from '../../state/action'
import { useDevice, useDeviceState } from '../../state/device'
import { paragraphs, useConfirm } from '../../ui/confirm'
import { Facts } from '../../ui/facts'
import { Row } from '../../ui/row'
import { Screen } from '../../ui/screen'
import { Section } from '../../ui/section'
import { ChangeEmailDialog } from './change-email-dialog'
import { ChangePasswordDialog } from './change-password-dialog'
import { DeleteAccountDialog } from './delete-account-dialog'
import { useSignOutWarning } from './use-sign-out'

export function AccountScreen() {
  const device = useDevice()
  const { account, server } = useDeviceState()
  const confirm = useConfirm()
  const waiting = useSignOutWarning()
  const scansSomewhere = account?.gyms.some(({ person }) => can(person.role, 'scan'))
  const [dialog, setDialog] = useState<'email' | 'password' | 'delete' | null>(null)
  const close = (): void => setDialog(null)

  const signOutEverywhere = useAction(async () => {
    const sure = await confirm({
      title: 'Sign out everywhere?',
      message: paragraphs(
        'Every device is signed out, this one too, and you get a new pass. If yours was ever printed, ask the gym to reissue it.',
        waiting,
        scansSomewhere ? 'Scans that wait on your other devices upload when you sign in there again.' : null,
      ),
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
          <>
            <Row icon={Mail} title="Change e-mail" onPress={() => setDialog('email')} />
            <Row icon={KeyRound} title="Change password" onPress={() => setDialog('password')} />
          </>
        )}
        <Row
          icon={LogOut}
          title="Sign out everywhere"
          subtitle="For a lost or stolen phone"
          onPress={signOutEverywhere.onPress}
        />
        <Row icon={UserX} title="Delete my account" danger onPress={() => setDialog('delete')} />
      </Section>
      {dialog === 'email' && <ChangeEmailDialog onClose={close} />}
      {dialog === 'password' && <ChangePasswordDialog onClose={close} />}
      {dialog === 'delete' && <DeleteAccountDialog account={account} onClose={close} />}
    </Screen>
  )
}
