import { forgotPassword } from '@gym/domain/api/account'
import { useState } from 'react'
import { useDevice } from '../../state/device'
import { useOffers } from '../../state/offers'
import { Banner } from '../../ui/banner'
import { Dialog } from '../../ui/dialog'
import { Form } from '../../ui/form/form'
import { TextField } from '../../ui/form/text-field'
import { useForm } from '../../ui/form/use-form'
import { Text } from '../../ui/text'

interface ForgotPasswordProps {
  server: string
  email: string
  onClose(): void
}

export function ForgotPasswordDialog({ server, email, onClose }: ForgotPasswordProps) {
  const device = useDevice()
  const offers = useOffers(server)
  const form = useForm(forgotPassword.body, { email })
  const [sentTo, setSentTo] = useState<string | null>(null)

  async function send(body: { email: string }): Promise<void> {
    await device.publicApi(server)(forgotPassword, { body })
    setSentTo(body.email)
  }

  return (
    <Dialog title="Forgot your password?" onClose={onClose}>
      {offers?.mail === false ? (
        <Text>
          This server sends no e-mail. Ask your gym: whoever runs the server can give you a link to choose a
          new password.
        </Text>
      ) : sentTo ? (
        <Banner
          tone="good"
          message="Check your e-mail."
          detail={`If ${sentTo} has a password here, a link is on its way. It works for an hour.`}
        />
      ) : (
        <Form form={form} guard={false} submitLabel="Send link" onSubmit={send}>
          <Text>You get a link to choose a new one.</Text>
          <TextField control={form.control} name="email" label="E-mail" kind="email" autoFocus />
        </Form>
      )}
    </Dialog>
  )
}
