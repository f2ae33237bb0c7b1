import { useRef } from 'react'
import type { FieldValues, UseFormReturn } from 'react-hook-form'

/** An emptied field holds `null` or `''`, whichever it opened with. */
const comparable = (value: unknown): string => JSON.stringify(value ?? '')

/** Picks what was changed since the form opened. Someone else may have changed the rest meanwhile. */
export function useChanges<Input extends FieldValues, Output>(
  form: UseFormReturn<Input, unknown, Output>,
): (values: Output) => Partial<Output> {
  // A save whose answer was lost may have been stored, so a field that is put back after it is still a change.
  const changed = useRef(new Set<string>()).current
  return (values) => {
    const opened: FieldValues = form.formState.defaultValues ?? {}
    for (const [name, value] of Object.entries(form.getValues()))
      if (comparable(value) !== comparable(opened[name])) changed.add(name)
    return Object.fromEntries(
      Object.entries(values as FieldValues).filter(([name]) => changed.has(name)),
    ) as Partial<Output>
  }
}
