import { isRefused } from '@gym/client/errors'
import { checkResetLink, resetPassword } from '@gym/domain/api/account'
import { useQuery } from '@tanstack/react-query'
import Unlink from 'lucide-react-native/icons/unlink'
import { useState } from 'react'
import { useNavigate, useParams } from '../../navigation/routes'
import { useDevice } from '../../state/device'
import { Button } from '../../ui/button'
import { EmptyState } from '../../ui/empty-state'
import { Form } from '../../ui/form/form'
import { TextField } from '../../ui/form/text-field'
import { useForm } from '../../ui/form/use-form'
import { QueryState } from '../../ui/query-state'
import { Screen } from '../../ui/screen'
import { Text } from '../../ui/text'
import { useToast } from '../../ui/toast'
import { ForgotPasswordDialog } from './forgot-password-dialog'
import { useKnownServer } from './use-known-server'

const CHOICE = resetPassword.body.omit({ token: true })

/** Opened from a link, whether or not someone is signed in here. */
export function NewPasswordScreen() {
  const device = useDevice()
  const server = useKnownServer()
  const { token } = useParams('NewPassword')
  const link = useQuery({
    queryKey: ['reset link', token],
    queryFn: () => device.publicApi(server)(checkResetLink, { body: { token } }),
    // Asked once: after a lost reply the link is used up, and only the form can repeat its request.
    staleTime: Infinity,
  })
  return (
    <Screen title="Choose a password" subtitle="Gym Attendance" width="narrow">
      {isRefused(link.error, 404) ? (
        <DeadLink server={server} />
      ) : (
        <QueryState query={link}>
          {({ email }) => <PasswordForm server={server} token={token} email={email} />}
        </QueryState>
      )}
    </Screen>
  )
}

function PasswordForm({ server, token, email }: { server: string; token: string; email: string | null }) {
  const device = useDevice()
  const navigation = useNavigate()
  const toast = useToast()
  const form = useForm(CHOICE, { newPassword: '' })

  async function save(choice: { newPassword: string }): Promise<void> {
    await device.publicApi(server)(resetPassword, { body: { ...choice, token } })
    navigation.popToTop()
    toast('Your password is changed. Sign in with the new one.')
  }

  return (
    <Form form={form} guard={false} submitLabel="Save password" onSubmit={save}>
      <Text>Every device that is signed in as {email} will be signed out.</Text>
      <TextField
        control={form.control}
        name="newPassword"
        label="New password"
        kind="newPassword"
        autoFocus
      />
    </Form>
  )
}

function DeadLink({ server }: { server: string }) {
  const [asking, setAsking] = useState(false)
  return (
    <>
      <EmptyState
        icon={Unlink}
        title="This link no longer works"
        message="It has been used, is over an hour old, or a newer one has replaced it."
        action={<Button label="Get a new link" variant="primary" onPress={() => setAsking(true)} />}
      />
      {asking && <ForgotPasswordDialog server={server} email="" onClose={() => setAsking(false)} />}
    </>
  )
}
