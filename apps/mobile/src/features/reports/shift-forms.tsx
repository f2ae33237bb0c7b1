import { addShift, correctShift, type ShiftEntry } from '@gym/domain/api/shifts'
import { formatMinutes } from '@gym/domain/shifts'
import { MINUTE, toIso } from '@gym/domain/time'
import { useWatch, type Control } from 'react-hook-form'
import { useGym, useGymState } from '../../state/gym'
import { useToday } from '../../state/today'
import { DateField, TimeField } from '../../ui/form/date-field'
import { Form } from '../../ui/form/form'
import { SelectField } from '../../ui/form/select-field'
import { SwitchField } from '../../ui/form/switch-field'
import { TextField } from '../../ui/form/text-field'
import { useForm } from '../../ui/form/use-form'
import type { Option } from '../../ui/option'
import { Text } from '../../ui/text'
import { useToast } from '../../ui/toast'
import { RepeatedHourField } from './repeated-hour-field'
import {
  blankFields,
  changedTimes,
  fieldsOf,
  shiftFields,
  typedTimes,
  type ShiftFields,
} from './shift-fields'

const SAVED = 'The hours are updated.'

interface CorrectionFormProps {
  name: string
  shift: ShiftEntry
  onSaved(): void
}

export function CorrectionForm({ name, shift, onSaved }: CorrectionFormProps) {
  const gym = useGym()
  const toast = useToast()
  const { calendar } = useGymState()
  const form = useForm(shiftFields(shift), fieldsOf(shift, calendar))
  const { control } = form

  async function save(values: ShiftFields, changes: Partial<ShiftFields>): Promise<void> {
    const { removed, reason } = values
    const body = { ...changedTimes(shift, typedTimes(values, calendar), changes), removed, reason }
    await gym.call(correctShift, { params: { shiftId: shift.id }, body })
    onSaved()
    toast(SAVED)
  }

  return (
    <Form form={form} onSubmit={save} submitLabel="Save">
      <Text strong>{name}</Text>
      <Times control={control} mayStayOpen={shift.clockOut === null} />
      <SwitchField control={control} name="removed" label="This shift did not happen" />
      <TextField control={control} name="reason" label="Reason" />
    </Form>
  )
}

interface AddShiftFormProps {
  staff: Option<string>[]
  /** Chosen at first, if they are among the staff. */
  suggested: string | undefined
  onSaved(): void
}

export function AddShiftForm({ staff, suggested, onSaved }: AddShiftFormProps) {
  const gym = useGym()
  const toast = useToast()
  const { calendar } = useGymState()
  const chosen = staff.find(({ value }) => value === suggested)?.value ?? ''
  const form = useForm(shiftFields(undefined), blankFields(chosen, useToday()))
  const { control } = form

  async function save(values: ShiftFields): Promise<void> {
    const [start, end] = typedTimes(values, calendar)
    const body = { clockIn: toIso(start!.at), clockOut: toIso(end!.at), reason: values.reason }
    await gym.call(addShift, { params: { pid: values.pid }, body })
    onSaved()
    toast(SAVED)
  }

  return (
    <Form form={form} onSubmit={save} submitLabel="Save">
      <SelectField control={control} name="pid" label="Person" options={staff} />
      <Times control={control} />
      <TextField control={control} name="reason" label="Reason" />
    </Form>
  )
}

function Times({
  control,
  mayStayOpen,
}: {
  control: Control<ShiftFields, unknown, ShiftFields>
  mayStayOpen?: boolean
}) {
  const { calendar } = useGymState()
  const [start, end] = typedTimes(useWatch({ control }), calendar)
  function outcome(): string {
    if (!start || !end)
      return mayStayOpen
        ? 'Leave it empty while they are still at work.'
        : 'A time before the clock-in is on the next day.'
    const nextDay = calendar.dayOf(end.at) > calendar.dayOf(start.at) ? ', ending the next day' : ''
    return `That makes ${formatMinutes((end.at - start.at) / MINUTE)}${nextDay}.`
  }
  return (
    <>
      <DateField control={control} name="day" label="Day" />
      <TimeField control={control} name="clockIn" label="Clock in" />
      <RepeatedHourField control={control} name="inIsSecond" of="In" readings={start?.readings} />
      <TimeField control={control} name="clockOut" label="Clock out" hint={outcome()} />
      <RepeatedHourField control={control} name="outIsSecond" of="Out" readings={end?.readings} />
    </>
  )
}
