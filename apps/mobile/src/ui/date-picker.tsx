import X from 'lucide-react-native/icons/x'
import { useState } from 'react'
import { DateInput } from '../platform/date-input'
import { UNREADABLE, type DateInputProps } from '../platform/date-input-props'
import { Field, type FieldProps } from './field'
import { IconButton } from './icon-button'
import { Inline, Stack } from './stack'

export type DatePickerProps = Omit<DateInputProps, 'invalid' | 'mode' | 'onBlur'> &
  FieldProps & { mode?: DateInputProps['mode'] }

const COMPLAINTS = {
  date: 'Enter a date that exists, with its day, month and year',
  time: 'Enter the whole time',
}

/** A day as `YYYY-MM-DD` or, with `mode="time"`, a time as `HH:mm`. Typing can make it `UNREADABLE`. */
export function DateBox({ mode = 'date', value, onChange, min, max, ref, ...field }: DatePickerProps) {
  // Every date is unreadable on its way in, so the complaint waits until they leave the field or try to save.
  const [wasLeft, setWasLeft] = useState(false)
  const error = value === UNREADABLE && (wasLeft || field.error) ? COMPLAINTS[mode] : field.error
  function change(next: string | null): void {
    setWasLeft(false)
    onChange(next)
  }
  return (
    <Field {...field} error={error}>
      <Inline gap="xs">
        <Stack style={{ flexGrow: 1, flexShrink: 1 }}>
          <DateInput
            ref={ref}
            mode={mode}
            label={field.label}
            value={value}
            onChange={change}
            onBlur={() => setWasLeft(true)}
            min={min}
            max={max}
            invalid={!!error}
          />
        </Stack>
        {field.optional && value ? (
          <IconButton icon={X} label={`Clear ${field.label}`} onPress={() => change(null)} />
        ) : null}
      </Inline>
    </Field>
  )
}

/** For use outside a form. What is unreadable stays in the field with its complaint, and is not passed on. */
export function DatePicker({ value, onChange, ...props }: DatePickerProps) {
  const [typedOver, setTypedOver] = useState<string | null>()
  function change(next: string | null): void {
    setTypedOver(next === UNREADABLE ? value : undefined)
    if (next !== UNREADABLE) onChange(next)
  }
  return <DateBox {...props} value={typedOver === value ? UNREADABLE : value} onChange={change} />
}
