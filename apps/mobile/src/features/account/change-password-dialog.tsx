import { changePassword } from '@gym/domain/api/account'
import type { z } from 'zod'
import { useDevice } from '../../state/device'
import { Dialog } from '../../ui/dialog'
import { Form } from '../../ui/form/form'
import { TextField } from '../../ui/form/text-field'
import { useForm } from '../../ui/form/use-form'
import { Text } from '../../ui/text'
import { useToast } from '../../ui/toast'

export function ChangePasswordDialog({ onClose }: { onClose(): void }) {
  const device = useDevice()
  const toast = useToast()
  const form = useForm(changePassword.body, { password: '', newPassword: '' })

  async function save(body: z.output<typeof changePassword.body>): Promise<void> {
    await device.call(changePassword, { body })
    onClose()
    toast('Your password is changed.')
  }

  return (
    <Dialog title="Change password" onClose={onClose}>
      <Form form={form} guard={false} submitLabel="Save password" onSubmit={save}>
        <Text>Your other devices will be signed out, including any kiosk that you set up.</Text>
        <TextField
          control={form.control}
          name="password"
          label="Current password"
          kind="password"
          autoFocus
        />
        <TextField control={form.control} name="newPassword" label="New password" kind="newPassword" />
      </Form>
    </Dialog>
  )
}
