import { gymSettings } from '@gym/domain/api/gyms'
import type { Gym } from '@gym/domain/api/records'
import { useWatch } from 'react-hook-form'
import type { z } from 'zod'
import { Form } from '../../ui/form/form'
import { SelectField } from '../../ui/form/select-field'
import { TextField } from '../../ui/form/text-field'
import { useForm } from '../../ui/form/use-form'
import { timeZoneOptions, typedTimeZone } from './time-zones'

type Settings = z.output<typeof gymSettings>

const WEEKDAYS = ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday', 'Sunday'].map(
  (label, index) => ({ value: index + 1, label }),
)

export function GymForm({
  gym,
  onSubmit,
}: {
  gym?: Gym
  onSubmit(settings: Settings, changes: Partial<Settings>): Promise<unknown>
}) {
  const {
    name = '',
    timeZone = Intl.DateTimeFormat().resolvedOptions().timeZone,
    weekStartsOn = 1,
  } = gym ?? {}
  const form = useForm(gymSettings, { name, timeZone, weekStartsOn })
  const zones = timeZoneOptions(useWatch({ control: form.control, name: 'timeZone' }))
  return (
    <Form form={form} guard={false} submitLabel={gym ? 'Save' : 'Create gym'} onSubmit={onSubmit}>
      <TextField control={form.control} name="name" label="Gym name" kind="name" />
      <SelectField
        control={form.control}
        name="timeZone"
        label="Time zone"
        options={zones}
        unlisted={typedTimeZone}
      />
      <SelectField
        control={form.control}
        name="weekStartsOn"
        label="First day of the week"
        options={WEEKDAYS}
      />
    </Form>
  )
}
