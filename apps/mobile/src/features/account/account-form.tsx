import { signIn, signUp } from '@gym/domain/api/auth'
import { useEffect, useState, type ReactNode } from 'react'
import { useWatch } from 'react-hook-form'
import { z } from 'zod'
import { serverAddress } from '../../platform/server-address'
import { useAction } from '../../state/action'
import { useDevice, useDeviceState } from '../../state/device'
import { parseInvitation, useInvitation } from '../../state/invitation'
import { useOffers } from '../../state/offers'
import { Banner } from '../../ui/banner'
import { Button } from '../../ui/button'
import { Cover } from '../../ui/cover'
import { Form } from '../../ui/form/form'
import { TextField } from '../../ui/form/text-field'
import { useForm } from '../../ui/form/use-form'
import { Screen } from '../../ui/screen'
import { Stack } from '../../ui/stack'
import { radius } from '../../ui/theme'
import { useLayout } from '../../ui/use-layout'
import { readPasted } from '../join/pasted-link'
import { WaitingElsewhere } from '../waiting/waiting-elsewhere'
import { ForgotPasswordDialog } from './forgot-password-dialog'
import { useKnownServer } from './use-known-server'
import { useProviderSignIn } from './use-provider-sign-in'

const extras = { server: z.string().min(1), link: z.string() }
const SIGN_IN = z.object({ ...signIn.body.shape, ...extras, name: z.string() })
const SIGN_UP = signUp.body.extend(extras)

export function AccountForm({ isNew, children }: { isNew: boolean; children?: ReactNode }) {
  const device = useDevice()
  const { wasSignedOut } = useDeviceState()
  const { wide } = useLayout()
  const known = useKnownServer()
  const form = useForm(isNew ? SIGN_UP : SIGN_IN, {
    server: known,
    link: '',
    name: '',
    email: '',
    password: '',
  })
  const { control, setValue } = form
  useEffect(() => setValue('server', known), [known, setValue])
  const title = isNew ? 'Create account' : 'Sign in'
  const server = useWatch({ control, name: 'server' })
  const offers = useOffers(server)
  const byInvitation = offers?.signUp === 'invited'
  const { hold } = useInvitation()
  const pasted = parseInvitation(server)
  const [forgot, setForgot] = useState(false)
  const provider = useProviderSignIn()
  const viaProvider = useAction(async () => provider.start(server, pastedToken()))

  function pastedToken(): string | undefined {
    const link = form.getValues('link')
    return link ? readPasted(link, server).token : undefined
  }

  async function submit({ name, email, password }: z.output<typeof SIGN_IN>): Promise<void> {
    if (!isNew) return device.signIn(server, { email, password })
    await device.signUp(server, { name, email, password, invitation: pastedToken() })
  }

  return (
    <Screen title={title} width="narrow">
      {offers?.signUp === 'first' && (
        <Banner
          message="This server has no account yet."
          detail="Open the link that it printed when it was set up. To see the link again, run “gym-attendance first-account” on the server."
        />
      )}
      {wasSignedOut && <Banner tone="warn" message="You were signed out." />}
      <WaitingElsewhere />
      <Form form={form} guard={false} submitLabel={title} onSubmit={submit}>
        {!serverAddress && (
          <TextField
            control={control}
            name="server"
            label="Server address"
            hint="Or paste your invitation link."
            kind="url"
          />
        )}
        {pasted && <Button label="Open invitation" variant="primary" onPress={() => hold(pasted)} />}
        {isNew && byInvitation && (
          <TextField
            control={control}
            name="link"
            label="Invitation link"
            hint="New accounts here need one from the gym."
            kind="url"
          />
        )}
        {isNew && <TextField control={control} name="name" label="Name" kind="name" />}
        <TextField control={control} name="email" label="E-mail" kind="email" />
        <TextField
          control={control}
          name="password"
          label="Password"
          kind={isNew ? 'newPassword' : 'password'}
        />
      </Form>
      <Stack gap="sm">
        {offers?.provider ? <Button label={`Continue with ${offers.provider}`} {...viaProvider} /> : null}
        {!isNew && <Button label="Forgot your password?" variant="quiet" onPress={() => setForgot(true)} />}
        {children}
      </Stack>
      {!wide && <Cover style={{ marginTop: 'auto', borderRadius: radius }} />}
      {forgot && (
        <ForgotPasswordDialog
          server={server}
          email={form.getValues('email')}
          onClose={() => setForgot(false)}
        />
      )}
    </Screen>
  )
}
