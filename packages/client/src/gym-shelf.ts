import type { Membership } from '@gym/domain/api/records'
import { sha256 } from '@noble/hashes/sha2.js'
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js'
import type { Connection } from './connection.ts'
import { ignoreServerFailure } from './errors.ts'
import { openGym, type OpenGym } from './gym/open-gym.ts'
import type { Ports } from './ports.ts'

/** The gyms that one account has data for on this device. Each has a database of its own. */
export interface GymShelf {
  open(membership: Membership): Promise<OpenGym>
  /** Uploads what a gym has pending, as far as the server can be reached. True once nothing is left. */
  handIn(membership: Membership): Promise<boolean>
  /** Erases a gym's cache and pass keys, and keeps its outbox. */
  forget(membership: Membership): Promise<void>
  close(): Promise<void>
}

export interface ShelfOptions {
  /** Names the server and the account. */
  owner: string
  onRemoved(): void
  onFault(error: unknown): void
}

export function createGymShelf(ports: Ports, connection: Connection, options: ShelfOptions): GymShelf {
  const opened = new Map<string, Promise<OpenGym>>()

  function open(membership: Membership): Promise<OpenGym> {
    const { id } = membership.gym
    let gym = opened.get(id)
    if (!gym) {
      const databaseName = `gym-${bytesToHex(sha256(utf8ToBytes(`${options.owner} ${id}`))).slice(0, 32)}`
      gym = openGym(ports, connection, { ...options, databaseName, membership })
      gym.catch(() => opened.delete(id))
      opened.set(id, gym)
    }
    return gym
  }

  return {
    open,
    async handIn(membership) {
      const gym = await open(membership)
      await gym.sync.upload().catch(ignoreServerFailure)
      return gym.status.get().pending === 0
    },
    async forget(membership) {
      const gym = await open(membership)
      await gym.close({ forget: true }).finally(() => opened.delete(gym.id))
    },
    async close() {
      for (const gym of opened.values()) await (await gym).close()
      opened.clear()
    },
  }
}
