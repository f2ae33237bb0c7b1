import { useController, type Control, type FieldValues, type Path } from 'react-hook-form'

/** What ties a field to a form: `control={form.control} name="email"`. */
export interface Binding<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>
  name: Path<Values>
}

export function useField<Values extends FieldValues, Output>({ control, name }: Binding<Values, Output>) {
  const { field, fieldState } = useController({ control, name })
  return { value: field.value, onChange: field.onChange, error: fieldState.error?.message, attach: field.ref }
}
