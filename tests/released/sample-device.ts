import { openDevice } from '@gym/client/device'
import { v7 as uuid } from 'uuid'
import { databasesIn } from '../support/node-database.ts'

/** A device names its files after its server, so a sample's address must not depend on the port of the day. */
export const ADDRESS = 'https://gym.example.com'

/** The real client on the files in `folder`. It is offline while `line.server` is null. */
export function openSampleDevice(folder, { key, keychain }, line, clock) {
  return openDevice({
    storage: 'kept',
    ...databasesIn(folder, key),
    secrets: {
      get: async (name) => keychain[name] ?? null,
      set: async (name, value) => void (keychain[name] = value),
      remove: async (name) => void delete keychain[name],
    },
    fetch: async (url, options) => {
      if (!line.server) throw new TypeError('Network request failed')
      return fetch(url.replace(ADDRESS, line.server.url), options)
    },
    now: clock.now,
    newId: () => uuid(),
    deviceName: 'Front desk',
  })
}
