import { NotPossible } from '@gym/client/errors'
import type { Membership } from '@gym/domain/api/records'
import Plus from 'lucide-react-native/icons/plus'
import { View } from 'react-native'
import { z } from 'zod'
import { useNavigate } from '../../navigation/routes'
import { useAction } from '../../state/action'
import { useDevice, useDeviceState } from '../../state/device'
import { parseInvitation } from '../../state/invitation'
import { Button } from '../../ui/button'
import { Form } from '../../ui/form/form'
import { TextField } from '../../ui/form/text-field'
import { useForm } from '../../ui/form/use-form'
import { Row } from '../../ui/row'
import { Screen } from '../../ui/screen'
import { Section } from '../../ui/section'
import { Text } from '../../ui/text'
import { ROLE_LABELS } from '../people/labels'
import { accept } from './invitation'

const pasted = z.object({ link: z.string().min(1) })

export function GymPickerScreen() {
  const device = useDevice()
  const navigation = useNavigate()
  const { account } = useDeviceState()
  const gyms = account?.gyms ?? []
  const form = useForm(pasted, { link: '' })
  const signOut = useAction(device.signOut)

  async function join({ link }: { link: string }): Promise<void> {
    const invitation = parseInvitation(link)
    if (!invitation) throw new NotPossible('That is not an invitation link. Paste the whole link.')
    await accept(device, invitation)
  }

  return (
    <Screen
      title="Your gyms"
      subtitle={account?.email ?? undefined}
      width="narrow"
      actions={<Button label="Sign out" variant="quiet" {...signOut} />}
    >
      <View>
        {gyms.length === 0 && (
          <Text color="muted">You do not belong to a gym yet. Create one, or use an invitation.</Text>
        )}
        {gyms.map((membership) => (
          <GymRow key={membership.gym.id} {...membership} />
        ))}
      </View>
      <Button label="Create gym" icon={Plus} onPress={() => navigation.navigate('CreateGym')} />
      <Section title="Join a gym">
        <Form form={form} guard={false} submitLabel="Join" onSubmit={join}>
          <TextField control={form.control} name="link" label="Invitation link" kind="url" />
        </Form>
      </Section>
    </Screen>
  )
}

function GymRow({ gym, person }: Membership) {
  const device = useDevice()
  const { onPress } = useAction(() => device.selectGym(gym.id))
  return <Row title={gym.name} subtitle={ROLE_LABELS[person.role]} onPress={onPress} />
}
