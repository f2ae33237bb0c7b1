import { changeEmail } from '@gym/domain/api/account'
import { email } from '@gym/domain/api/fields'
import type { z } from 'zod'
import { useDevice } from '../../state/device'
import { Dialog } from '../../ui/dialog'
import { Form } from '../../ui/form/form'
import { TextField } from '../../ui/form/text-field'
import { useForm } from '../../ui/form/use-form'
import { Text } from '../../ui/text'
import { useToast } from '../../ui/toast'

/** Twice, since links for a new password would go to whoever has a mistyped address. */
const TYPED_TWICE = changeEmail.body
  .extend({ again: email })
  .refine((typed) => typed.email === typed.again, { path: ['again'], error: 'The two addresses differ' })

export function ChangeEmailDialog({ onClose }: { onClose(): void }) {
  const device = useDevice()
  const toast = useToast()
  const form = useForm(TYPED_TWICE, { email: '', again: '', password: '' })

  async function save({ email, password }: z.output<typeof TYPED_TWICE>): Promise<void> {
    await device.changeEmail({ email, password })
    onClose()
    toast(`You now sign in with ${email}.`)
  }

  return (
    <Dialog title="Change e-mail" onClose={onClose}>
      <Form form={form} guard={false} submitLabel="Save e-mail" onSubmit={save}>
        <Text>
          This is the address that you sign in with. Your gym keeps its own contact details for you.
        </Text>
        <TextField control={form.control} name="email" label="New e-mail" kind="email" autoFocus />
        <TextField control={form.control} name="again" label="New e-mail again" kind="email" />
        <TextField control={form.control} name="password" label="Password" kind="password" />
      </Form>
    </Dialog>
  )
}
