import type { ScanResult } from '@gym/client/gym/desk'
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react'
import { announce } from '../../platform/announce'
import { useFeedback } from '../../platform/feedback'
import { useDeviceState } from '../../state/device'
import { useFormat } from '../../state/format'
import { useGym, useGymState, useKioskMode } from '../../state/gym'
import { useMonitor } from '../../state/monitor'
import { useObserved } from '../../state/provided'
import { describeFailure } from '../../ui/failure'
import { Overlay } from '../../ui/overlay'
import { describeVerdict, notRecorded, type Shown } from './describe-verdict'
import { VerdictOverlay } from './verdict-overlay'
import { createVerdictQueue, type VerdictQueue } from './verdict-queue'

export interface Verdicts {
  /** Shows, sounds and speaks a verdict. A scan that could not be stored is never green. */
  show(scan: Promise<ScanResult | ScanResult[]>): void
  isShowingWelcome(): boolean
  overlay: ReactNode
}

export function useVerdicts(): Verdicts {
  const format = useFormat()
  const feedback = useFeedback()
  const monitor = useMonitor()
  const { calendar } = useGymState()
  const unattended = useKioskMode() === 'locked'
  const muted = useDeviceState().preferences.muted === true
  // Outside React's state, so that a verdict draws only itself and not the screen behind it.
  const [queue] = useState(createVerdictQueue)

  const sound = useEffectEvent(({ signal, headline, lead, line, notes }: Shown) => {
    feedback(signal, { muted })
    announce([headline, lead, line, ...notes].filter(Boolean).join('. '))
  })
  useEffect(() => queue.onShown((shown) => sound(shown)), [queue])
  useEffect(() => queue.clear, [queue])

  const addResult = (result: ScanResult): void =>
    queue.add(describeVerdict(result, { format, unattended, today: calendar.dayOf(result.at) }))
  function addFailure(error: unknown): void {
    monitor.report(error)
    queue.add(notRecorded(describeFailure(error).message))
  }
  const show: Verdicts['show'] = (scan) =>
    void scan.then((results) => [results].flat().forEach(addResult), addFailure)

  return {
    show,
    isShowingWelcome: () => (queue.screen.get().shown?.signal ?? 'refused') !== 'refused',
    overlay: <CurrentVerdict queue={queue} show={show} />,
  }
}

function CurrentVerdict({ queue, show }: { queue: VerdictQueue; show: Verdicts['show'] }) {
  const { desk } = useGym()
  const { shown } = useObserved(queue.screen)
  if (!shown) return null
  const { clockOutId } = shown
  return (
    <Overlay>
      <VerdictOverlay
        {...shown}
        onDismiss={queue.dismiss}
        onStartInstead={clockOutId ? () => show(desk.startInstead(clockOutId)) : undefined}
      />
    </Overlay>
  )
}
