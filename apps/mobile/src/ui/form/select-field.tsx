import type { FieldValues } from 'react-hook-form'
import { Select, type SelectProps } from '../select'
import { useField, type Binding } from './use-field'

type SelectFieldProps = Omit<SelectProps<unknown>, 'value' | 'onChange' | 'error'>

export function SelectField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: SelectFieldProps & Binding<Values, Output>) {
  const { value, onChange, error } = useField({ control, name })
  return <Select {...props} value={value} onChange={onChange} error={error} />
}
