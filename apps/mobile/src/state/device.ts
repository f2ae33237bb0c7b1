import type { Device, DeviceState } from '@gym/client/device'
import { countPending } from '@gym/client/gym/backlog'
import { totalWaiting, type Waiting } from '@gym/client/waiting'
import { createContext } from 'react'
import { useObserved, useProvided } from './provided'

export const DeviceContext = createContext<Device | null>(null)

export const useDevice = (): Device => useProvided(DeviceContext)

export const useDeviceState = (): DeviceState => useObserved(useDevice().state)

export const useWaiting = (): Waiting => useObserved(useDevice().waiting)

/** Scans and photos on the whole device, whichever gym or account they wait for. */
export const usePendingCount = (): number => countPending(totalWaiting(useWaiting()))
