import type { GymState, SyncStatus } from '@gym/client/gym/gym-state'
import type { KioskMode } from '@gym/client/gym/kiosk'
import type { OpenGym } from '@gym/client/gym/open-gym'
import { createContext } from 'react'
import { useObserved, useProvided } from './provided'

export const GymContext = createContext<OpenGym | null>(null)

export const useGym = (): OpenGym => useProvided(GymContext)

export const useGymState = (): GymState => useObserved(useGym().state)

export const useSyncStatus = (): SyncStatus => useObserved(useGym().status)

export const useKioskMode = (): KioskMode => useObserved(useGym().kiosk.state).mode

/** Calls the listener each time the server is reached after it was not. Returns the way to stop. */
export function onReconnect({ status }: OpenGym, listener: () => void): () => void {
  let before = status.get().outage
  return status.subscribe(() => {
    const { outage } = status.get()
    if (before && !outage) listener()
    before = outage
  })
}
