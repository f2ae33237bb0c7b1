import { use, useEffect } from 'react'
import { useWatch, type FieldValues, type Path, type UseFormReturn } from 'react-hook-form'
import { GymContext, onReconnect } from '../../state/gym'
import { useMonitor } from '../../state/monitor'
import { describeFailure } from '../failure'

const RECONNECTED = { type: 'reconnected', message: 'The connection is back. Try again.' }

/** Gives the way to show a failed save, and takes each error away with its cause. */
export function useFailure<Input extends FieldValues, Output>(
  form: UseFormReturn<Input, unknown, Output>,
  offlineMessage?: string,
): (error: unknown) => void {
  const monitor = useMonitor()
  const gym = use(GymContext)

  // One field can mend another's error, or what the server refused, so a change has the whole form checked again.
  const values = JSON.stringify(useWatch({ control: form.control }))
  useEffect(() => {
    if (Object.keys(form.formState.errors).length > 0) void form.trigger()
  }, [form, values])

  useEffect(() => {
    if (!gym) return
    return onReconnect(gym, () => {
      if (form.formState.errors.root?.type === 'offline') form.setError('root', RECONNECTED)
    })
  }, [form, gym])

  return (error) => {
    monitor.report(error)
    const { fields, outage, message } = describeFailure(error)
    const ours = Object.entries(fields).filter(([name]) => name in form.getValues())
    for (const [name, text] of ours)
      form.setError(name as Path<Input>, { message: text }, { shouldFocus: true })
    if (outage) form.setError('root', { type: outage, message: offlineMessage ?? message })
    else if (ours.length === 0) form.setError('root', { message })
  }
}
