import { signUp } from '@gym/domain/api/auth'
import type { z } from 'zod'
import { useNavigate, useParams } from '../../navigation/routes'
import { useAction } from '../../state/action'
import { useDevice } from '../../state/device'
import { useOffers } from '../../state/offers'
import { Banner } from '../../ui/banner'
import { Button } from '../../ui/button'
import { Form } from '../../ui/form/form'
import { TextField } from '../../ui/form/text-field'
import { useForm } from '../../ui/form/use-form'
import { Screen } from '../../ui/screen'
import { Text } from '../../ui/text'
import { useKnownServer } from './use-known-server'
import { useProviderSignIn } from './use-provider-sign-in'

const DETAILS = signUp.body.pick({ name: true, email: true, password: true })

/** Opened from the link that a server prints while it has no account. */
export function FirstAccountScreen() {
  const device = useDevice()
  const server = useKnownServer()
  const { token } = useParams('FirstAccount')
  const navigation = useNavigate()
  const offers = useOffers(server)
  const form = useForm(DETAILS, { name: '', email: '', password: '' })
  const provider = useProviderSignIn()
  const viaProvider = useAction(() => provider.start(server, token))
  const create = (details: z.output<typeof DETAILS>) =>
    device.signUp(server, { ...details, invitation: token })

  return (
    <Screen title="First account" subtitle="Gym Attendance" width="narrow">
      {offers?.signUp === 'invited' ? (
        <>
          <Banner
            message="This link has been used."
            detail="Sign in with the account that it made, or ask the gym for an invitation."
          />
          <Button label="Go to sign in" variant="primary" onPress={() => navigation.popToTop()} />
        </>
      ) : (
        <>
          <Form form={form} guard={false} submitLabel="Create account" onSubmit={create}>
            <Text>Your server is ready. Create your account, and then your gym.</Text>
            <TextField control={form.control} name="name" label="Name" kind="name" />
            <TextField control={form.control} name="email" label="E-mail" kind="email" />
            <TextField control={form.control} name="password" label="Password" kind="newPassword" />
          </Form>
          {offers?.provider ? <Button label={`Continue with ${offers.provider}`} {...viaProvider} /> : null}
        </>
      )}
    </Screen>
  )
}
