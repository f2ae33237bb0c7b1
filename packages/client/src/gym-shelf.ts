import type { Membership } from '@gym/domain/api/records'
import type { Connection } from './connection.ts'
import { awaitsAnotherSignIn } from './errors.ts'
import type { Backlog } from './gym/backlog.ts'
import type { GymState } from './gym/gym-state.ts'
import { gymDatabaseName } from './gym/gym-tables.ts'
import { openGym, type OpenGym } from './gym/open-gym.ts'
import type { Ports } from './ports.ts'

/** The gyms that one account has data for on this device. Each has a database of its own. */
export interface GymShelf {
  open(membership: Membership): Promise<OpenGym>
  /** Uploads a gym's scans and photos. Throws unless all that this sign-in may send has gone. */
  handIn(membership: Membership): Promise<void>
  /** Erases a gym's cache and pass keys, and keeps its outbox. */
  forget(membership: Membership): Promise<void>
  close(): Promise<void>
}

export interface ShelfEvents {
  onRemoved(): void
  /** A pull has changed what the device knows of a gym, or of the account's place in it. */
  onLearned(state: GymState): void
  onFault(error: unknown): void
}

interface ShelfOptions extends ShelfEvents {
  /** Names the server and the account. */
  owner: string
  onCounted(gymId: string, backlog: Backlog): void
}

export function createGymShelf(ports: Ports, connection: Connection, options: ShelfOptions): GymShelf {
  const opened = new Map<string, Promise<OpenGym>>()

  function watched(gym: OpenGym): OpenGym {
    const report = (): void => options.onCounted(gym.id, gym.status.get())
    report()
    gym.status.subscribe(report)
    gym.state.subscribe(() => options.onLearned(gym.state.get()))
    return gym
  }

  function open(membership: Membership): Promise<OpenGym> {
    const { id } = membership.gym
    let gym = opened.get(id)
    if (!gym) {
      const databaseName = gymDatabaseName(options.owner, id)
      gym = openGym(ports, connection, { ...options, databaseName, membership }).then(watched)
      gym.catch(() => opened.delete(id))
      opened.set(id, gym)
    }
    return gym
  }

  return {
    open,
    async handIn(membership) {
      const opening = open(membership)
      const { id, sync, photos } = await opening
      try {
        await sync.upload()
        await photos.upload()
      } catch (error) {
        const wasClosedMeanwhile = opened.get(id) !== opening
        if (!wasClosedMeanwhile && !awaitsAnotherSignIn(error)) throw error
      }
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
