import { day, reason } from '@gym/domain/api/fields'
import { addPunch, getHours } from '@gym/domain/api/shifts'
import type { Day } from '@gym/domain/days'
import { toIso } from '@gym/domain/time'
import { readingsOf } from '@gym/domain/typed-times'
import { useWatch } from 'react-hook-form'
import { z } from 'zod'
import { useFormat } from '../../state/format'
import { useGym, useGymState } from '../../state/gym'
import { useServerQuery } from '../../state/queries'
import { DateField, TimeField } from '../../ui/form/date-field'
import { Form } from '../../ui/form/form'
import { TextField } from '../../ui/form/text-field'
import { useForm } from '../../ui/form/use-form'
import { Text } from '../../ui/text'
import { useToast } from '../../ui/toast'
import { chosenReading, RepeatedHourField } from './repeated-hour-field'
import { timeOfDay } from './shift-fields'

const fields = z.object({ day, at: timeOfDay, isSecond: z.boolean(), reason })

interface PunchFormProps {
  personId: string
  name: string
  /** The day to start on. */
  around: Day
  onSaved(): void
}

export function PunchForm({ personId, name, around, onSaved }: PunchFormProps) {
  const gym = useGym()
  const toast = useToast()
  const { calendar } = useGymState()
  const form = useForm(fields, { day: around, at: '', isSecond: false, reason: 'Missed punch' })
  const { control } = form
  const typed = useWatch({ control })
  const [on, time] = [day.safeParse(typed.day).data, timeOfDay.safeParse(typed.at).data]

  async function save(values: z.output<typeof fields>): Promise<void> {
    const at = toIso(chosenReading(readingsOf(calendar, values.day, values.at), values.isSecond))
    await gym.call(addPunch, { params: { pid: personId }, body: { at, reason: values.reason } })
    onSaved()
    toast('The punch is added, and those after it are paired again.')
  }

  return (
    <Form form={form} onSubmit={save} submitLabel="Add punch">
      <Text strong>{name}</Text>
      <DateField control={control} name="day" label="Day" />
      {on && <PunchesOn day={on} personId={personId} />}
      <TimeField control={control} name="at" label="Time" hint="When they came or left without scanning." />
      <RepeatedHourField
        control={control}
        name="isSecond"
        of="Was that"
        readings={on && time ? readingsOf(calendar, on, time) : undefined}
      />
      <TextField control={control} name="reason" label="Reason" />
    </Form>
  )
}

/** The gap is often in the shift before the flagged one, so the whole day is shown. */
function PunchesOn({ day: on, personId }: { day: Day; personId: string }) {
  const format = useFormat()
  const { calendar } = useGymState()
  const query = { from: on, to: on, personId }
  const { data } = useServerQuery(['punches', query], ({ call }) => call(getHours, { query }))
  const times = data?.people
    .flatMap(({ shifts }) => shifts.flatMap(({ punches }) => punches))
    .filter(({ kind, at }) => kind !== 'undone' && calendar.dayOf(Date.parse(at)) === on)
    .map(({ at }) => format.time(at))
  return <Text tabular>Punches that day: {times ? times.join(' · ') || 'none' : '…'}</Text>
}
