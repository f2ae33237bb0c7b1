import type { ScanResult, Target } from '@gym/client/gym/desk'
import { createSightingFilter } from '@gym/client/gym/held-codes'
import { createKeyReader } from '@gym/client/keyboard/key-reader'
import { createStore, type Store } from '@gym/client/observable'
import { useEffect, useState, type ReactNode } from 'react'
import { announce } from '../../platform/announce'
import { useFeedback } from '../../platform/feedback'
import { useKeepAwake } from '../../platform/keep-awake'
import { useKeystrokes } from '../../platform/keystrokes'
import { useDeviceState } from '../../state/device'
import { useFormat } from '../../state/format'
import { useGym, useGymState, useKioskMode } from '../../state/gym'
import { useMonitor, useMonitoredMode } from '../../state/monitor'
import { useObserved } from '../../state/provided'
import { describeFailure } from '../../ui/failure'
import { Overlay } from '../../ui/overlay'
import { describeVerdict, type Shown } from './describe-verdict'
import { VerdictOverlay } from './verdict-overlay'

const SHOWN_FOR = 2000

interface Showing {
  shown: Shown | null
}

export interface Scanning {
  /** For the camera. */
  onCode(code: string): void
  /** Shows, sounds and speaks a verdict. A scan that could not be stored is never green. */
  show(scan: Promise<ScanResult | ScanResult[]>): void
  overlay: ReactNode
}

/** Judges what the camera and any hardware scanner read. Without a target, nothing is read. */
export function useScanning(target: Target | null, { typing }: { typing: boolean }): Scanning {
  const { desk } = useGym()
  const { show, overlay } = useVerdicts()
  const [isNewSighting] = useState(() => createSightingFilter(Date.now))
  const [keys] = useState(createKeyReader)
  useEffect(() => keys.onScan((readings) => target && show(desk.scanTyped(readings, target))))
  useKeystrokes(keys.press, { active: target !== null, typing })
  useKeepAwake(target !== null)
  useMonitoredMode(target?.mode)

  function onCode(code: string): void {
    if (target && isNewSighting(code)) show(desk.scan(code, target))
  }
  return { onCode, show, overlay }
}

function useVerdicts(): Omit<Scanning, 'onCode'> {
  const format = useFormat()
  const feedback = useFeedback()
  const monitor = useMonitor()
  const { calendar } = useGymState()
  const unattended = useKioskMode() === 'locked'
  const muted = useDeviceState().preferences.muted === true
  // A store, so that a verdict draws only itself and not the screen behind it.
  const [screen] = useState(() => createStore<Showing>({ shown: null }))

  function present(next: Shown): void {
    screen.set({ shown: next })
    feedback(next.signal, { muted })
    announce([next.headline, next.line, ...next.notes].join('. '))
  }
  const presentResult = (result: ScanResult): void =>
    present(describeVerdict(result, { format, unattended, today: calendar.dayOf(result.at) }))
  function presentFailure(error: unknown): void {
    monitor.report(error)
    const line = describeFailure(error).message
    present({ signal: 'refused', headline: 'Not recorded', line, notes: [], person: null })
  }

  return {
    show: (scan) => void scan.then((results) => [results].flat().forEach(presentResult), presentFailure),
    overlay: <CurrentVerdict screen={screen} />,
  }
}

function CurrentVerdict({ screen }: { screen: Store<Showing> }) {
  const { shown } = useObserved(screen)
  useEffect(() => {
    if (!shown) return
    const timer = setTimeout(() => screen.set({ shown: null }), SHOWN_FOR)
    return () => clearTimeout(timer)
  }, [screen, shown])
  return (
    shown && (
      <Overlay>
        <VerdictOverlay {...shown} onDismiss={() => screen.set({ shown: null })} />
      </Overlay>
    )
  )
}
