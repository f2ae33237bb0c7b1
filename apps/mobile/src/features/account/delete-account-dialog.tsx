import { deleteAccount } from '@gym/domain/api/account'
import type { Account } from '@gym/domain/api/auth'
import { can } from '@gym/domain/permissions'
import { useDevice } from '../../state/device'
import { Banner } from '../../ui/banner'
import { Dialog } from '../../ui/dialog'
import { Form } from '../../ui/form/form'
import { TextField } from '../../ui/form/text-field'
import { useForm } from '../../ui/form/use-form'
import { Text } from '../../ui/text'
import { useToast } from '../../ui/toast'
import { useWaitingWarning } from '../waiting/use-waiting-warning'

export function DeleteAccountDialog({ account, onClose }: { account: Account; onClose(): void }) {
  const device = useDevice()
  const toast = useToast()
  const form = useForm(deleteAccount.body, account.hasPassword ? { password: '' } : {})
  const ownsAGym = account.gyms.some(({ person }) => person.role === 'owner')
  const scansSomewhere = account.gyms.some(({ person }) => can(person.role, 'scan'))
  const waiting = useWaitingWarning('The upload is tried first. Whatever a gym refuses is lost for good.')

  return (
    <Dialog title="Delete your account?" onClose={onClose}>
      <Form
        form={form}
        guard={false}
        variant="danger"
        submitLabel="Delete for good"
        onSubmit={(body) => device.deleteAccount(body).then(() => toast('Your account is deleted.'))}
      >
        <Text>
          You leave every gym and your passes stop working. Each gym keeps its record of you until you ask it
          to delete that too.
        </Text>
        {ownsAGym && <Text strong>A gym with nobody else in it is erased, with all its history.</Text>}
        {scansSomewhere && <Text>Sync your other devices first: scans that wait there would be lost.</Text>}
        {waiting && <Banner tone="warn" message={waiting} />}
        {account.hasPassword && (
          <TextField control={form.control} name="password" label="Password" kind="password" />
        )}
      </Form>
    </Dialog>
  )
}
