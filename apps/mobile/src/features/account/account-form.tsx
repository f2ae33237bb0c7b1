import { signIn, signUp } from '@gym/domain/api/auth'
import { useEffect, type ReactNode } from 'react'
import { z } from 'zod'
import { serverAddress } from '../../platform/server-address'
import { useDevice, useDeviceState } from '../../state/device'
import { useInvitation } from '../../state/invitation'
import { Banner } from '../../ui/banner'
import { Form } from '../../ui/form/form'
import { TextField } from '../../ui/form/text-field'
import { useForm } from '../../ui/form/use-form'
import { Screen } from '../../ui/screen'

const server = z.string().min(1)
const SIGN_IN = signIn.body.extend({ server, name: z.string() })
const SIGN_UP = signUp.body.extend({ server })

export function AccountForm({ isNew, children }: { isNew: boolean; children?: ReactNode }) {
  const device = useDevice()
  const { server: lastServer, wasSignedOut } = useDeviceState()
  const { invitation } = useInvitation()
  const known = serverAddress ?? invitation?.server ?? lastServer ?? ''
  const form = useForm(isNew ? SIGN_UP : SIGN_IN, { server: known, name: '', email: '', password: '' })
  const { control, setValue } = form
  useEffect(() => setValue('server', known), [known, setValue])
  const title = isNew ? 'Create account' : 'Sign in'

  return (
    <Screen title={title} subtitle="Gym Attendance" width="narrow">
      {invitation && (
        <Banner message="You have been invited to a gym. Sign in or create an account to accept." />
      )}
      {wasSignedOut && (
        <Banner
          tone="warn"
          message="You were signed out."
          detail="Scans waiting on this device upload when you sign in again."
        />
      )}
      <Form
        form={form}
        guard={false}
        submitLabel={title}
        onSubmit={({ server: origin, ...body }) =>
          isNew ? device.signUp(origin, body) : device.signIn(origin, body)
        }
      >
        {!serverAddress && <TextField control={control} name="server" label="Server address" kind="url" />}
        {isNew && <TextField control={control} name="name" label="Name" kind="name" />}
        <TextField control={control} name="email" label="E-mail" kind="email" />
        <TextField
          control={control}
          name="password"
          label="Password"
          kind={isNew ? 'newPassword' : 'password'}
        />
      </Form>
      {children}
    </Screen>
  )
}
