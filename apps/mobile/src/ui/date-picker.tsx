import X from 'lucide-react-native/icons/x'
import { DateInput } from '../platform/date-input'
import type { DateInputProps } from '../platform/date-input-props'
import { Field, type FieldProps } from './field'
import { IconButton } from './icon-button'
import { Inline, Stack } from './stack'

export type DatePickerProps = Omit<DateInputProps, 'invalid' | 'mode'> &
  FieldProps & { mode?: DateInputProps['mode'] }

/** A day as `YYYY-MM-DD` or, with `mode="time"`, a time as `HH:mm`. */
export function DatePicker({ mode = 'date', value, onChange, min, max, ...field }: DatePickerProps) {
  return (
    <Field {...field}>
      <Inline gap="xs">
        <Stack style={{ flexGrow: 1, flexShrink: 1 }}>
          <DateInput
            mode={mode}
            label={field.label}
            value={value}
            onChange={onChange}
            min={min}
            max={max}
            invalid={!!field.error}
          />
        </Stack>
        {field.optional && value ? (
          <IconButton icon={X} label={`Clear ${field.label}`} onPress={() => onChange(null)} />
        ) : null}
      </Inline>
    </Field>
  )
}
