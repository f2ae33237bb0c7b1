import type { Mode } from '@gym/domain/scan'
import { useEffect, useMemo, useRef, type ReactNode } from 'react'
import { startFaultReporter } from '../platform/fault-reporter'
import type { FaultReporter } from '../platform/fault-reporter-types'
import { serverAddress } from '../platform/server-address'
import { useDevice, useDeviceState } from '../state/device'
import { MonitorContext, type Monitor } from '../state/monitor'
import { isWorded } from '../ui/failure'

export function WithMonitor({ children }: { children: ReactNode }) {
  const device = useDevice()
  const server = useDeviceState().server ?? serverAddress
  const reporter = useRef<FaultReporter>(null)
  const mode = useRef<Mode>(undefined)
  const monitor = useMemo<Monitor>(
    () => ({
      // After the effects, so that a screen which fails as the app starts is reported too.
      report: (error) => void (isWorded(error) || setTimeout(() => reporter.current?.report(error))),
      setMode: (next) => void (mode.current = next),
    }),
    [],
  )

  useEffect(() => device.onFault(monitor.report), [device, monitor])
  useEffect(() => {
    if (!server) return
    const place = () => ({ role: device.state.get().gym?.state.get().role, mode: mode.current })
    reporter.current = startFaultReporter(device.publicApi(server), place)
    return reporter.current.stop
  }, [device, server])

  return <MonitorContext value={monitor}>{children}</MonitorContext>
}
