import { useMutation } from '@tanstack/react-query'
import { describeFailure } from '../ui/failure'
import { useToast } from '../ui/toast'
import { useMonitor } from './monitor'

/** The props of a button that does some work: it is busy meanwhile, and a failure is shown. */
export function useAction(work: () => Promise<unknown>): { busy: boolean; onPress(): void } {
  const toast = useToast()
  const monitor = useMonitor()
  const { isPending, mutate } = useMutation({
    mutationFn: work,
    onError(error) {
      monitor.report(error)
      toast(describeFailure(error).message, 'bad')
    },
  })
  return { busy: isPending, onPress: () => mutate() }
}
