import { Refused } from '@gym/client/errors'
import { signIn, signUp } from '@gym/domain/api/auth'
import type { InvitePreview } from '@gym/domain/api/invites'
import { useState } from 'react'
import { z } from 'zod'
import { useAction } from '../../state/action'
import { useDevice } from '../../state/device'
import { useInvitation, type Invitation } from '../../state/invitation'
import { Button } from '../../ui/button'
import { Form } from '../../ui/form/form'
import { TextField } from '../../ui/form/text-field'
import { useForm } from '../../ui/form/use-form'
import { Stack } from '../../ui/stack'
import { ForgotPasswordDialog } from '../account/forgot-password-dialog'
import { useProviderSignIn } from '../account/use-provider-sign-in'
import { isDeadLink } from './use-preview'

const KNOWN = z.object({ email: signIn.body.shape.email, password: signIn.body.shape.password })
const NEW = z.object({ email: signUp.body.shape.email, password: signUp.body.shape.password })

interface JoinFormProps {
  invitation: Invitation
  /** Null for a dead link, whose reader can only sign in. */
  preview: InvitePreview | null
  provider: string | null | undefined
  onDead(): Promise<unknown>
}

export function JoinForm({ invitation, preview, provider, onDead }: JoinFormProps) {
  const { server, token } = invitation
  const device = useDevice()
  const { hold } = useInvitation()
  const [isNew, setIsNew] = useState(preview?.hasAccount === false)
  const [forgot, setForgot] = useState(false)
  const form = useForm(isNew ? NEW : KNOWN, { email: preview?.person.email ?? '', password: '' })
  const { start } = useProviderSignIn()
  const viaProvider = useAction(() => start(server, preview ? token : undefined))

  async function submit(credentials: z.output<typeof NEW>): Promise<void> {
    hold({ ...invitation, agreed: true })
    if (!isNew || !preview) return device.signIn(server, credentials)
    try {
      await device.signUp(server, { ...credentials, name: preview.person.name, invitation: token })
    } catch (error) {
      if (isDeadLink(error)) return void (await onDead())
      if (!(error instanceof Refused && error.code === 'email_taken')) throw error
      // They may well have typed that account's password.
      setIsNew(false)
      await device.signIn(server, credentials)
    }
  }

  return (
    <>
      <Form form={form} guard={false} submitLabel={preview ? 'Join' : 'Sign in'} onSubmit={submit}>
        <TextField control={form.control} name="email" label="E-mail" kind="email" />
        <TextField
          control={form.control}
          name="password"
          label="Password"
          hint={isNew ? 'Choose one of at least 8 characters.' : 'The one that your account already has.'}
          kind={isNew ? 'newPassword' : 'password'}
        />
      </Form>
      <Stack gap="sm">
        {provider ? <Button label={`Continue with ${provider}`} {...viaProvider} /> : null}
        {!isNew && <Button label="Forgot your password?" variant="quiet" onPress={() => setForgot(true)} />}
        {preview && (
          <Button
            label={isNew ? 'I already have an account' : 'I need a new account'}
            variant="quiet"
            onPress={() => setIsNew(!isNew)}
          />
        )}
      </Stack>
      {forgot && (
        <ForgotPasswordDialog
          server={server}
          email={form.getValues('email')}
          onClose={() => setForgot(false)}
        />
      )}
    </>
  )
}
