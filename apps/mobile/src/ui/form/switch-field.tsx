import type { FieldValues } from 'react-hook-form'
import { Switch, type SwitchProps } from '../switch'
import { useField, type Binding } from './use-field'

export function SwitchField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: Omit<SwitchProps, 'value' | 'onChange'> & Binding<Values, Output>) {
  const { value, onChange } = useField({ control, name })
  return <Switch {...props} value={!!value} onChange={onChange} />
}
