import { NotPossible } from '@gym/client/errors'
import type { Target } from '@gym/client/gym/desk'
import { createCameraReader } from '@gym/client/gym/held-codes'
import { createKeyReader } from '@gym/client/keyboard/key-reader'
import { useEffect, useState } from 'react'
import { useKeepAwake } from '../../platform/keep-awake'
import { useKeystrokes, type Listening } from '../../platform/keystrokes'
import { useGym } from '../../state/gym'
import { useMonitoredMode } from '../../state/monitor'
import { useVerdicts, type Verdicts } from './use-verdicts'

export interface Scanning extends Pick<Verdicts, 'show' | 'overlay'> {
  /** For the camera. */
  onCode(code: string): void
}

/** Judges what the camera and any hardware scanner read. The target is null until a session is chosen. */
export function useScanning(target: Target | null, listening: Listening): Scanning {
  const { desk } = useGym()
  const { show, isShowingWelcome, overlay } = useVerdicts()
  const [readCamera] = useState(createCameraReader)
  const [keys] = useState(createKeyReader)
  useKeystrokes(keys.press, listening)
  useKeepAwake(listening.active && target !== null)
  useMonitoredMode(listening.active ? target?.mode : undefined)

  async function scanTyped(readings: string[]) {
    // The scanner has beeped, so silence would pass for a welcome.
    if (!target) throw new NotPossible('Choose a session first.')
    return desk.scanTyped(readings, target)
  }
  useEffect(() => keys.onScan((readings) => show(scanTyped(readings))))

  function onCode(seen: string): void {
    if (!target) return
    void readCamera(seen, {
      now: Date.now,
      isShowingWelcome,
      // If the device's tables cannot be read, the scan says so.
      isStray: (code) => desk.isStray(code).catch(() => false),
      scan(code) {
        const scan = desk.scan(code, target)
        show(scan)
        return scan.then(
          ({ verdict }) => !('reason' in verdict),
          () => false,
        )
      },
    })
  }
  return { onCode, show, overlay }
}
