import { kioskPin } from '@gym/domain/api/kiosk'
import { z } from 'zod'
import { useDevice } from '../../state/device'
import { Dialog } from '../../ui/dialog'
import { Form } from '../../ui/form/form'
import { TextField } from '../../ui/form/text-field'
import { useForm } from '../../ui/form/use-form'
import { Text } from '../../ui/text'

const fields = z
  .object({ pin: kioskPin, again: z.string() })
  .refine(({ pin, again }) => pin === again, { path: ['again'], error: 'The two PINs differ' })

export function StartKioskDialog({ onClose }: { onClose(): void }) {
  const device = useDevice()
  const form = useForm(fields, { pin: '', again: '' })
  return (
    <Dialog title="Kiosk mode" onClose={onClose}>
      <Text>
        Members scan themselves in. The screen shows first names only, and nobody can leave it without the
        PIN.
      </Text>
      <Text>From then on this device can only scan. To do more on it, you will have to sign in again.</Text>
      <Form
        form={form}
        onSubmit={({ pin }) => device.startKiosk(pin)}
        submitLabel="Start kiosk"
        guard={false}
        offlineMessage="Connect once to start the kiosk. After that it works offline."
      >
        <TextField control={form.control} name="pin" kind="pin" label="Staff PIN" hint="4 to 8 digits" />
        <TextField control={form.control} name="again" kind="pin" label="Staff PIN again" />
      </Form>
    </Dialog>
  )
}
