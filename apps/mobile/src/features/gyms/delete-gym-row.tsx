import { isEmpty } from '@gym/client/gym/backlog'
import { deleteGym } from '@gym/domain/api/gyms'
import Trash from 'lucide-react-native/icons/trash-2'
import { useState } from 'react'
import { useDevice, useDeviceState } from '../../state/device'
import { useGymState, useSyncStatus } from '../../state/gym'
import { Banner } from '../../ui/banner'
import { Dialog } from '../../ui/dialog'
import { Form } from '../../ui/form/form'
import { TextField } from '../../ui/form/text-field'
import { useForm } from '../../ui/form/use-form'
import { Row } from '../../ui/row'
import { Text } from '../../ui/text'
import { useToast } from '../../ui/toast'
import { ExportButton } from '../import/export-section'
import { describeBacklog } from '../waiting/describe-backlog'

export function DeleteGymRow() {
  const [open, setOpen] = useState(false)
  return (
    <>
      <Row icon={Trash} title="Delete gym" danger onPress={() => setOpen(true)} />
      {open && <DeleteGymDialog onClose={() => setOpen(false)} />}
    </>
  )
}

function DeleteGymDialog({ onClose }: { onClose(): void }) {
  const device = useDevice()
  const hasPassword = useDeviceState().account?.hasPassword
  const { gym } = useGymState()
  const backlog = useSyncStatus()
  const toast = useToast()
  const form = useForm(deleteGym.body, { name: '', ...(hasPassword && { password: '' }) })

  return (
    <Dialog title={`Delete ${gym.name}?`} onClose={onClose}>
      <Text>
        Its people, passes, visits, sessions and working hours are erased for everyone, and its scanners stop.
        This cannot be undone.
      </Text>
      <Text strong>Save a copy first. Scans that still wait on a device are not in it, so sync those.</Text>
      {!isEmpty(backlog) && (
        <Banner tone="warn" message={`Not uploaded from this device: ${describeBacklog(backlog)}.`} />
      )}
      <ExportButton />
      <Form
        form={form}
        guard={false}
        variant="danger"
        submitLabel="Delete for good"
        onSubmit={(body) => device.deleteGym(body).then(() => toast(`${gym.name} is deleted.`))}
      >
        <TextField control={form.control} name="name" label="Type the gym’s name" />
        {hasPassword && <TextField control={form.control} name="password" label="Password" kind="password" />}
      </Form>
    </Dialog>
  )
}
