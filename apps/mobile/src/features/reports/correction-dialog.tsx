import { day, reason } from '@gym/domain/api/fields'
import { correctShift, type ShiftEntry } from '@gym/domain/api/shifts'
import { LONGEST_SHIFT } from '@gym/domain/clock-state'
import { HOUR, MINUTE, toIso } from '@gym/domain/time'
import { z } from 'zod'
import { useGym, useGymState } from '../../state/gym'
import { useLocalQuery } from '../../state/queries'
import { Banner } from '../../ui/banner'
import { Dialog } from '../../ui/dialog'
import { DateField, TimeField } from '../../ui/form/date-field'
import { Form } from '../../ui/form/form'
import { SelectField } from '../../ui/form/select-field'
import { SwitchField } from '../../ui/form/switch-field'
import { TextField } from '../../ui/form/text-field'
import { useForm } from '../../ui/form/use-form'
import { Text } from '../../ui/text'
import { useToast } from '../../ui/toast'
import { usePerson } from '../people/use-person'

const filled = z.string().min(1)
const fields = z
  .object({
    pid: filled,
    day,
    clockIn: filled,
    clockOut: z.string().nullable(),
    removed: z.boolean(),
    reason,
  })
  .refine(({ clockOut, removed }) => removed || clockOut, { path: ['clockOut'], error: 'Choose a time' })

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
  const toast = useToast()
  const name = usePerson(personId).data?.name
  const { calendar } = useGymState()
  const startsAt = shift ? Date.parse(shift.clockIn) : gym.now()
  const form = useForm(fields, {
    pid: personId,
    day: calendar.dayOf(startsAt),
    clockIn: shift ? calendar.timeOf(startsAt) : '',
    clockOut: shift?.clockOut && !shift.autoClosed ? calendar.timeOf(Date.parse(shift.clockOut)) : '',
    removed: shift?.correction?.removed ?? false,
    reason: '',
  })
  const { control } = form

  async function save({ pid, day: on, clockIn, clockOut, ...rest }: z.output<typeof fields>): Promise<void> {
    // The server wants an end even for a shift that did not happen, where it counts for nothing.
    const span = clockOut
      ? calendar.between(on, clockIn, clockOut)
      : { start: startsAt, end: startsAt + MINUTE }
    const body = { ...rest, shiftId: shift?.id, clockIn: toIso(span.start), clockOut: toIso(span.end) }
    await gym.call(correctShift, { params: { pid }, body })
    onClose()
    toast('The hours are updated.')
  }

  return (
    <Dialog title={shift ? 'Correct shift' : 'Add shift'} onClose={onClose}>
      <Form form={form} onSubmit={save} submitLabel="Save">
        {shift ? (
          <Text strong>{name}</Text>
        ) : (
          <SelectField control={control} name="pid" label="Person" options={staff} />
        )}
        {shift?.autoClosed && (
          <Banner
            tone="warn"
            message={`They did not clock out, so it counts as ${LONGEST_SHIFT / HOUR} hours.`}
          />
        )}

        <DateField control={control} name="day" label="Day" />
        <TimeField control={control} name="clockIn" label="Clock in" />
        <TimeField
          control={control}
          name="clockOut"
          label="Clock out"
          hint="A time before the clock-in is on the next day."
        />
        {shift && <SwitchField control={control} name="removed" label="This shift did not happen" />}
        <TextField control={control} name="reason" label="Reason" />
      </Form>
    </Dialog>
  )
}
