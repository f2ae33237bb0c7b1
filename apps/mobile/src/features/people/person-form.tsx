import { personFields, type PersonFields } from '@gym/domain/api/people'
import type { Person } from '@gym/domain/api/records'
import { DateField } from '../../ui/form/date-field'
import { Form } from '../../ui/form/form'
import { SegmentedField } from '../../ui/form/segmented-field'
import { TextField } from '../../ui/form/text-field'
import { useField } from '../../ui/form/use-field'
import { useForm } from '../../ui/form/use-form'
import { ROLE_OPTIONS, STATUS_OPTIONS } from './labels'
import { PersonPicker } from './person-picker'

export function PersonForm({
  person,
  onSubmit,
}: {
  person?: Person
  onSubmit(fields: PersonFields, changes: Partial<PersonFields>): Promise<unknown>
}) {
  const form = useForm(personFields, {
    name: person?.name ?? '',
    role: person?.role ?? 'member',
    status: person?.status ?? 'active',
    membershipEndsOn: person?.membershipEndsOn ?? '',
    note: person?.note ?? '',
    email: person?.email ?? '',
    phone: person?.phone ?? '',
    tag: person?.tag ?? '',
    memberId: person?.memberId ?? '',
    guardianId: person?.guardianId ?? null,
  })
  const { control } = form
  const guardian = useField({ control, name: 'guardianId' })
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
        hint="After this day they are refused, even if Active. Without a date, it never ends."
        optional
      />
      <TextField control={control} name="email" label="E-mail" kind="email" autoComplete="off" optional />
      <TextField control={control} name="phone" label="Phone" kind="phone" optional />
      <TextField control={control} name="memberId" label="Member id" kind="code" optional />
      <TextField
        control={control}
        name="tag"
        label="Key tag"
        kind="code"
        hint="The number or barcode on a tag that they already have."
        optional
      />
      <PersonPicker
        label="Guardian"
        nobody="No guardian"
        hint="The guardian’s account also shows this pass and its history."
        value={guardian.value as string | null}
        error={guardian.error}
        onChange={guardian.onChange}
      />
      <TextField control={control} name="note" label="Note" kind="multiline" hint="Only owners see this." />
    </Form>
  )
}
