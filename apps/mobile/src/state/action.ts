import { useMutation } from '@tanstack/react-query'
import { describeFailure } from '../ui/failure'
import { useToast, useWithdrawToast } from '../ui/toast'
import { useMonitor } from './monitor'

/** The props of a button that does some work: it is busy meanwhile, and a failure is shown until the next try. */
export function useAction(work: () => Promise<unknown>): { busy: boolean; onPress(): void } {
  const toast = useToast()
  const withdraw = useWithdrawToast()
  const monitor = useMonitor()
  const {
    isPending,
    mutate,
    error: lastError,
  } = useMutation({
    mutationFn: work,
    onError(error) {
      monitor.report(error)
      toast(describeFailure(error).message, 'bad')
    },
  })
  function onPress(): void {
    if (lastError) withdraw(describeFailure(lastError).message)
    mutate()
  }
  return { busy: isPending, onPress }
}
