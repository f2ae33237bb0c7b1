import { day, reason } from '@gym/domain/api/fields'
import { correctShift, type ShiftEntry } from '@gym/domain/api/shifts'
import { toIso } from '@gym/domain/time'
import { z } from 'zod'
import { useGym, useGymState } from '../../state/gym'
import { useLocalQuery } from '../../state/queries'
import { Dialog } from '../../ui/dialog'
import { DateField, TimeField } from '../../ui/form/date-field'
import { Form } from '../../ui/form/form'
import { SelectField } from '../../ui/form/select-field'
import { SwitchField } from '../../ui/form/switch-field'
import { TextField } from '../../ui/form/text-field'
import { useForm } from '../../ui/form/use-form'

const filled = z.string().min(1)
const fields = z.object({ pid: filled, day, start: filled, end: filled, removed: z.boolean(), reason })

export interface Correcting {
  personId: string
  /** Left out to add a shift. */
  shift?: ShiftEntry
}

const PAID_ROLES = ['staff', 'trainer', 'owner'] as const

export function CorrectionDialog({ personId, shift, onClose }: Correcting & { onClose(): void }) {
  const { data: staff = [] } = useLocalQuery(['staff'], async ({ people }) => {
    const found = await Promise.all(PAID_ROLES.map((role) => people.search({ role }, { limit: 1000 })))
    return found.flat().map(({ id, name }) => ({ value: id, label: name }))
  })
  const gym = useGym()
  const { calendar } = useGymState()
  const startsAt = shift ? Date.parse(shift.clockIn) : gym.now()
  const form = useForm(fields, {
    pid: personId,
    day: calendar.dayOf(startsAt),
    start: shift ? calendar.timeOf(startsAt) : '',
    end: shift?.clockOut && !shift.autoClosed ? calendar.timeOf(Date.parse(shift.clockOut)) : '',
    removed: shift?.correction?.removed ?? false,
    reason: '',
  })
  const { control } = form

  async function save({ pid, day: on, start, end, ...rest }: z.output<typeof fields>): Promise<void> {
    const span = calendar.between(on, start, end)
    const body = { ...rest, shiftId: shift?.id, clockIn: toIso(span.start), clockOut: toIso(span.end) }
    await gym.call(correctShift, { params: { pid }, body })
    onClose()
  }

  return (
    <Dialog title={shift ? 'Correct shift' : 'Add shift'} onClose={onClose}>
      <Form form={form} onSubmit={save} submitLabel="Save">
        {!shift && <SelectField control={control} name="pid" label="Person" options={staff} />}
        <DateField control={control} name="day" label="Day" />
        <TimeField control={control} name="start" label="Clock in" />
        <TimeField
          control={control}
          name="end"
          label="Clock out"
          hint="A time before the clock-in is on the next day."
        />
        {shift && <SwitchField control={control} name="removed" label="This shift did not happen" />}
        <TextField control={control} name="reason" label="Reason" />
      </Form>
    </Dialog>
  )
}
