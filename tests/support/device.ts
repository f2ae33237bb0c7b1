import { randomBytes } from 'node:crypto'
import { join } from 'node:path'
import { openDevice } from '@gym/client/device'
import { v7 as uuid } from 'uuid'
import { defer, tempFolder } from './cleanup.ts'
import { databasesIn, openNodeDatabase } from './node-database.ts'

/** `up`; `down`, as in airplane mode; `silent`, as Wi-Fi without internet; or `deaf`, which loses every reply. */
function switchableNetwork() {
  let cut = new AbortController()
  const network = {
    state: 'up',
    set(state) {
      network.state = state
      cut.abort()
      cut = new AbortController()
    },
    async fetch(url, options) {
      const { state } = network
      const signal = AbortSignal.any([options.signal, cut.signal])
      if (state === 'silent' && !signal.aborted)
        await new Promise((resolve) => signal.addEventListener('abort', resolve))
      if (state === 'down' || state === 'silent') throw new TypeError('Network request failed')
      const response = await fetch(url, { ...options, signal })
      if (state !== 'deaf') return response
      await response.arrayBuffer()
      throw new TypeError('Network request failed')
    },
  }
  return network
}

/** The real client on real encrypted files, signed in as `account` and synced once. It syncs only when told to. */
export async function testDevice(t, server, account) {
  const folder = tempFolder(t)
  const key = randomBytes(32).toString('hex')
  const keychain = new Map()
  const network = switchableNetwork()
  const databases = new Map()
  const ports = {
    ...databasesIn(folder, key),
    openDatabase: async (name) =>
      databases.set(name, openNodeDatabase(join(folder, `${name}.db`), key)).get(name),
    storage: 'kept',
    secrets: {
      get: async (name) => keychain.get(name) ?? null,
      set: async (name, value) => void keychain.set(name, value),
      remove: async (name) => void keychain.delete(name),
    },
    fetch: network.fetch,
    now: () => (server.clock?.now() ?? Date.now()) + phone.clockError,
    newId: () => uuid(),
    deviceName: 'Test phone',
  }

  const phone = {
    folder,
    key,
    keychain,
    databases,
    network,
    ports,
    /** How far this device's clock is ahead, in milliseconds. */
    clockError: 0,
    device: await openDevice(ports),
    get gym() {
      return phone.device.state.get().gym
    },
    async signIn({ email, password }) {
      await phone.device.signIn(server.url, { email, password })
      await phone.gym?.sync.now()
    },
    async restart() {
      await phone.device.close()
      phone.device = await openDevice(ports)
    },
  }
  defer(t, () => phone.device.close())
  if (account) await phone.signIn(account)
  return phone
}
