import { gymSettings } from '@gym/domain/api/gyms'
import type { Gym } from '@gym/domain/api/records'
// Hermes cannot list time zones itself.
import timeZones from '@vvo/tzdb/time-zones-names.json'
import type { z } from 'zod'
import { Form } from '../../ui/form/form'
import { SelectField } from '../../ui/form/select-field'
import { TextField } from '../../ui/form/text-field'
import { useForm } from '../../ui/form/use-form'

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
  const zones = [...new Set([timeZone, ...timeZones])].map((value) => ({
    value,
    label: value.replaceAll('_', ' '),
  }))
  return (
    <Form form={form} guard={false} submitLabel={gym ? 'Save' : 'Create gym'} onSubmit={onSubmit}>
      <TextField control={form.control} name="name" label="Gym name" kind="name" />
      <SelectField control={form.control} name="timeZone" label="Time zone" options={zones} />
      <SelectField
        control={form.control}
        name="weekStartsOn"
        label="First day of the week"
        options={WEEKDAYS}
      />
    </Form>
  )
}
