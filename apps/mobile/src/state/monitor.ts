import type { Mode } from '@gym/domain/scan'
import { createContext, use, useEffect } from 'react'

export interface Monitor {
  /** Tells Sentry of a handled error, unless it is only a refusal or a missing network. */
  report(error: unknown): void
  setMode(mode: Mode | undefined): void
}

export const MonitorContext = createContext<Monitor>({ report() {}, setMode() {} })

export const useMonitor = (): Monitor => use(MonitorContext)

/** Tags faults with the mode that the scanner is in. */
export function useMonitoredMode(mode: Mode | undefined): void {
  const monitor = useMonitor()
  useEffect(() => {
    if (!mode) return
    monitor.setMode(mode)
    return () => monitor.setMode(undefined)
  }, [monitor, mode])
}
