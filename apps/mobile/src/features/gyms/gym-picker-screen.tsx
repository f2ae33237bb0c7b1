import type { Membership } from '@gym/domain/api/records'
import LogOut from 'lucide-react-native/icons/log-out'
import Plus from 'lucide-react-native/icons/plus'
import { View } from 'react-native'
import { z } from 'zod'
import { useNavigate } from '../../navigation/routes'
import { useAction } from '../../state/action'
import { useDevice, useDeviceState } from '../../state/device'
import { useInvitation } from '../../state/invitation'
import { Banner } from '../../ui/banner'
import { Button } from '../../ui/button'
import { Form } from '../../ui/form/form'
import { TextField } from '../../ui/form/text-field'
import { useForm } from '../../ui/form/use-form'
import { Row } from '../../ui/row'
import { Screen } from '../../ui/screen'
import { Section } from '../../ui/section'
import { Text } from '../../ui/text'
import { AccountRow } from '../account/account-row'
import { useSignOut } from '../account/use-sign-out'
import { readPasted } from '../join/pasted-link'
import { ROLE_LABELS } from '../people/labels'
import { WaitingElsewhere } from '../waiting/waiting-elsewhere'

const pasted = z.object({ link: z.string().min(1) })

export function GymPickerScreen() {
  const { hold } = useInvitation()
  const navigation = useNavigate()
  const { server, account, lostGym } = useDeviceState()
  const gyms = account?.gyms ?? []
  const form = useForm(pasted, { link: '' })
  const signOut = useSignOut()

  return (
    <Screen title="Your gyms" width="narrow">
      {account?.revokedBy.map((name) => (
        <Banner
          key={name}
          tone="warn"
          message={`${name} has revoked this device.`}
          detail="Nothing more is recorded there. To use it there again, sign out and sign in."
        />
      ))}
      {lostGym !== null && !account?.revokedBy.includes(lostGym) && (
        <Banner
          tone="warn"
          message={`You no longer have access to ${lostGym}.`}
          detail="It was deleted, or you no longer belong to it. Nothing more is recorded there."
        />
      )}
      <WaitingElsewhere />
      <View>
        {gyms.length === 0 && (
          <Text color="muted">You do not belong to a gym yet. Create one, or use an invitation.</Text>
        )}
        {gyms.map((membership) => (
          <GymRow key={membership.gym.id} {...membership} />
        ))}
      </View>
      <Button
        label="Create gym"
        icon={Plus}
        variant={gyms.length === 0 ? 'primary' : 'secondary'}
        onPress={() => navigation.navigate('CreateGym')}
      />
      <Section title="Join a gym">
        <Form
          form={form}
          guard={false}
          variant="secondary"
          submitLabel="Open invitation"
          onSubmit={({ link }) => hold(readPasted(link, server ?? ''))}
        >
          <TextField control={form.control} name="link" label="Invitation link" kind="url" />
        </Form>
      </Section>
      <Section title="Account" flush>
        <AccountRow />
        <Row icon={LogOut} title="Sign out" onPress={signOut.onPress} />
      </Section>
    </Screen>
  )
}

function GymRow({ gym, person }: Membership) {
  const device = useDevice()
  const { onPress } = useAction(() => device.selectGym(gym.id))
  return <Row title={gym.name} subtitle={ROLE_LABELS[person.role]} onPress={onPress} />
}
