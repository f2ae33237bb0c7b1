import type { Ports } from '@gym/client/ports'
import { v7 } from 'uuid'
import { deviceName } from './device-name'
import { openStorage } from './storage'

/** In a browser this waits for as long as another tab has the app open: see `useTabLock`. */
export async function createPorts(): Promise<Ports> {
  return {
    ...(await openStorage()),
    // Expo's global fetch takes bytes and abort signals. Browsers refuse fetch as another object's method.
    fetch: (input, init) => fetch(input, init),
    now: () => Date.now(),
    newId: () => v7(),
    deviceName: deviceName(),
  }
}
