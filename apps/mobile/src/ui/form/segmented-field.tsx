import type { FieldValues } from 'react-hook-form'
import { Field } from '../field'
import type { Option } from '../option'
import { Segmented } from '../segmented'
import { useField, type Binding } from './use-field'

interface SegmentedFieldProps {
  label: string
  hint?: string
  options: readonly Option<unknown>[]
}

export function SegmentedField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  options,
}: SegmentedFieldProps & Binding<Values, Output>) {
  const { value, onChange, error } = useField({ control, name })
  return (
    <Field label={label} hint={hint} error={error}>
      <Segmented label={label} options={options} value={value} onChange={onChange} />
    </Field>
  )
}
