import type { Device, DeviceState } from '@gym/client/device'
import { createContext } from 'react'
import { useObserved, useProvided } from './provided'

export const DeviceContext = createContext<Device | null>(null)

export const useDevice = (): Device => useProvided(DeviceContext)

export const useDeviceState = (): DeviceState => useObserved(useDevice().state)
