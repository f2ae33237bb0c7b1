import type { Ports } from '@gym/client/ports'
import { v7 } from 'uuid'
import { deviceName } from './device-name'
import { takeEarlyResponse } from './early-response'
import { openStorage } from './storage'
import { hasLetGo } from './tab-lock'

export const networkPorts: Pick<Ports, 'fetch' | 'now' | 'newId'> = {
  // Expo's global fetch takes bytes and abort signals. A page that comes back from the browser's history runs on
  // until it has reloaded, and must stay silent: a refresh token that another tab has since replaced signs both out.
  fetch: (input, init) =>
    hasLetGo() ? new Promise(() => {}) : (takeEarlyResponse(input, init) ?? fetch(input, init)),
  now: () => Date.now(),
  newId: () => v7(),
}

/** In a browser this waits for as long as another tab has the app open: see `useTabLock`. */
export async function createPorts(): Promise<Ports> {
  return { ...(await openStorage()), ...networkPorts, deviceName: deviceName() }
}
