import { personFields, type PersonFields } from '@gym/domain/api/people'
import type { Person } from '@gym/domain/api/records'
import { DateField } from '../../ui/form/date-field'
import { Form } from '../../ui/form/form'
import { SegmentedField } from '../../ui/form/segmented-field'
import { TextField } from '../../ui/form/text-field'
import { useForm } from '../../ui/form/use-form'
import { ROLE_OPTIONS, STATUS_OPTIONS } from './labels'

export function PersonForm({
  person,
  onSubmit,
}: {
  person?: Person
  onSubmit(fields: PersonFields): Promise<unknown>
}) {
  const form = useForm(personFields, {
    name: person?.name ?? '',
    role: person?.role ?? 'member',
    status: person?.status ?? 'active',
    membershipEndsOn: person?.membershipEndsOn ?? '',
    note: person?.note ?? '',
  })
  const { control } = form
  return (
    <Form
      form={form}
      submitLabel="Save"
      onSubmit={onSubmit}
      offlineMessage="Changing people needs the server. Could not reach the server, try again."
    >
      <TextField control={control} name="name" label="Name" kind="name" />
      <SegmentedField control={control} name="role" label="Role" options={ROLE_OPTIONS} />
      <SegmentedField control={control} name="status" label="Status" options={STATUS_OPTIONS} />
      <DateField
        control={control}
        name="membershipEndsOn"
        label="Membership ends"
        hint="Without a date, it never ends."
      />
      <TextField control={control} name="note" label="Note" kind="multiline" hint="Only owners see this." />
    </Form>
  )
}
