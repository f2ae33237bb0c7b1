import type { ScanResult } from '@gym/client/gym/desk'
import { useEffect, useState } from 'react'
import { announce } from '../../platform/announce'
import { useFeedback } from '../../platform/feedback'
import { useFormat } from '../../state/format'
import { describeFailure } from '../../ui/failure'
import { describeVerdict, type Shown } from './describe-verdict'

const SHOWN_FOR = 2000

/** Shows, sounds and speaks each scan's verdict. A scan that could not be stored is never green. */
export function useVerdicts(muted: boolean): { shown: Shown | null; show(scan: Promise<ScanResult>): void } {
  const format = useFormat()
  const feedback = useFeedback()
  const [shown, setShown] = useState<Shown | null>(null)

  useEffect(() => {
    if (!shown) return
    const timer = setTimeout(() => setShown(null), SHOWN_FOR)
    return () => clearTimeout(timer)
  }, [shown])

  function present(next: Shown): void {
    setShown(next)
    feedback(next.signal, { muted })
    announce(`${next.headline}. ${next.line}`)
  }

  return {
    shown,
    show: (scan) =>
      void scan.then(
        (result) => present(describeVerdict(result, format)),
        (error: unknown) =>
          present({ signal: 'refused', headline: 'Not recorded', line: describeFailure(error).message }),
      ),
  }
}
