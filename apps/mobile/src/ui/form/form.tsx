import { createContext, type ReactNode } from 'react'
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form'
import { Banner } from '../banner'
import { Button, type ButtonProps } from '../button'
import { Stack } from '../stack'
import { useChanges } from './changes'
import { DiscardGuard } from './discard-guard'
import { useFailure } from './use-failure'

/** Lets Enter in a text field submit the form around it. */
export const SubmitContext = createContext<(() => void) | undefined>(undefined)

interface FormProps<Input extends FieldValues, Output> {
  form: UseFormReturn<Input, unknown, Output>
  /**
   * A form that edits something sends `changes`, so that it overwrites nothing that was not touched. If this throws,
   * the form stays as typed, with the server's objections beside their fields.
   */
  onSubmit(values: Output, changes: Partial<Output>): unknown
  submitLabel: string
  variant?: ButtonProps['variant']
  /** Asks before closing on unsaved changes. Turn off where little is typed. */
  guard?: boolean
  /** Replaces the usual words for a server that cannot be reached. */
  offlineMessage?: string
  children: ReactNode
}

export function Form<Input extends FieldValues, Output>(props: FormProps<Input, Output>) {
  const { form, onSubmit, submitLabel, variant = 'primary', guard = true, offlineMessage, children } = props
  const { errors, isDirty, isSubmitting, isSubmitSuccessful } = useFormState({ control: form.control })
  const changesIn = useChanges(form)
  const showFailure = useFailure(form, offlineMessage)

  const save = form.handleSubmit(async (values) => {
    try {
      await onSubmit(values, changesIn(values))
    } catch (error) {
      showFailure(error)
    }
  })
  const submit = () => void (isSubmitting || save())

  return (
    <Stack role="form">
      {guard && <DiscardGuard unsaved={isDirty && !isSubmitSuccessful} saving={isSubmitting} />}
      <SubmitContext value={submit}>{children}</SubmitContext>
      {errors.root?.message ? (
        <Banner tone={errors.root.type === 'reconnected' ? 'warn' : 'bad'} message={errors.root.message} />
      ) : null}
      <Button label={submitLabel} variant={variant} busy={isSubmitting} onPress={submit} />
    </Stack>
  )
}
