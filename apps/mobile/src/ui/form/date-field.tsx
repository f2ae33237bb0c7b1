import type { FieldValues } from 'react-hook-form'
import { DateBox, type DatePickerProps } from '../date-picker'
import { useField, type Binding } from './use-field'

type DateFieldProps = Omit<DatePickerProps, 'value' | 'onChange' | 'error' | 'ref'>

/** A day as `YYYY-MM-DD`. The form's schema must check its form, since typing can leave it `UNREADABLE`. */
export function DateField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: DateFieldProps & Binding<Values, Output>) {
  const { value, onChange, error, attach } = useField({ control, name })
  return <DateBox {...props} ref={attach} value={value || null} onChange={onChange} error={error} />
}

/** A time of day as `HH:mm`. */
export function TimeField<Values extends FieldValues, Output>(
  props: Omit<DateFieldProps, 'mode' | 'min' | 'max'> & Binding<Values, Output>,
) {
  return <DateField {...props} mode="time" />
}
