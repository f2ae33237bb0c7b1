import { resetPassword } from '@gym/domain/api/account'
import { useNavigate, useParams } from '../../navigation/routes'
import { serverAddress } from '../../platform/server-address'
import { useDevice, useDeviceState } from '../../state/device'
import { Form } from '../../ui/form/form'
import { TextField } from '../../ui/form/text-field'
import { useForm } from '../../ui/form/use-form'
import { Screen } from '../../ui/screen'
import { Text } from '../../ui/text'
import { useToast } from '../../ui/toast'

const CHOICE = resetPassword.body.omit({ token: true })

/** Opened from a link, whether or not someone is signed in here. */
export function NewPasswordScreen() {
  const device = useDevice()
  const { server } = useDeviceState()
  const { token } = useParams('NewPassword')
  const navigation = useNavigate()
  const toast = useToast()
  const form = useForm(CHOICE, { newPassword: '' })

  async function save(choice: { newPassword: string }): Promise<void> {
    await device.publicApi(serverAddress ?? server ?? '')(resetPassword, { body: { ...choice, token } })
    navigation.popToTop()
    toast('Your password is changed. Sign in with the new one.')
  }

  return (
    <Screen title="Choose a password" subtitle="Gym Attendance" width="narrow">
      <Form form={form} guard={false} submitLabel="Save password" onSubmit={save}>
        <Text>Every device that is signed in to your account will be signed out.</Text>
        <TextField
          control={form.control}
          name="newPassword"
          label="New password"
          kind="newPassword"
          autoFocus
        />
      </Form>
    </Screen>
  )
}
