import type { Membership } from '@gym/domain/api/records'
import type { Connection } from './connection.ts'
import { BeingMended, watchForDamage } from './damage.ts'
import { awaitsAnotherSignIn } from './errors.ts'
import type { Backlog } from './gym/backlog.ts'
import { GYM_LAYOUT } from './gym/gym-layout.ts'
import type { GymState } from './gym/gym-state.ts'
import { gymDatabaseName } from './gym/gym-tables.ts'
import { openGym, type OpenGym } from './gym/open-gym.ts'
import { mend, openMended } from './mend.ts'
import type { Database, Ports } from './ports.ts'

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
  /** A gym that was open has been replaced, after damage. */
  onMended(): void
  onFault(error: unknown): void
}

interface ShelfOptions extends ShelfEvents {
  /** Names the server and the account. */
  owner: string
  /** The account's latest word on a gym. */
  detailed(membership: Membership): Membership
  onCounted(gymId: string, backlog: Backlog): void
}

/** By the second try, the mended gym has taken the damaged one's place. */
const despiteDamage =
  (work: (membership: Membership) => Promise<void>) =>
  (membership: Membership): Promise<void> =>
    work(membership).catch((error: unknown) => {
      if (!(error instanceof BeingMended)) throw error
      return work(membership)
    })

export function createGymShelf(ports: Ports, connection: Connection, options: ShelfOptions): GymShelf {
  const opened = new Map<string, Promise<OpenGym>>()

  function watched(gym: OpenGym): OpenGym {
    const report = (): void => options.onCounted(gym.id, gym.status.get())
    report()
    gym.status.subscribe(report)
    gym.state.subscribe(() => options.onLearned(gym.state.get()))
    return gym
  }

  function load(membership: Membership, ready?: Promise<void>): Promise<OpenGym> {
    const { id } = membership.gym
    const databaseName = gymDatabaseName(options.owner, id)
    const loading: Promise<OpenGym> = Promise.resolve(ready)
      .then(() => openMended(ports, databaseName, GYM_LAYOUT, start))
      .then(watched)

    async function start(file: Database): Promise<OpenGym> {
      // Damage that is met while the gym opens is for `openMended`.
      let gym: OpenGym | undefined = undefined
      const database = watchForDamage(file, () => gym && replace(gym))
      return (gym = await openGym(ports, connection, { ...options, database, membership }))
    }

    function replace(damaged: OpenGym): void {
      if (opened.get(id) !== loading) return
      const mended = damaged.close().then(() => mend(ports, databaseName, GYM_LAYOUT))
      load(options.detailed(membership), mended).then(options.onMended, options.onFault)
    }

    loading.catch(() => opened.delete(id))
    opened.set(id, loading)
    return loading
  }

  const open = (membership: Membership): Promise<OpenGym> => opened.get(membership.gym.id) ?? load(membership)

  return {
    open,
    handIn: despiteDamage(async (membership) => {
      const opening = open(membership)
      const { id, sync, photos } = await opening
      try {
        await sync.upload()
        await photos.upload()
      } catch (error) {
        const wasClosedMeanwhile = opened.get(id) !== opening
        if (!wasClosedMeanwhile && !awaitsAnotherSignIn(error)) throw error
      }
      if (opened.has(id) && opened.get(id) !== opening) throw new BeingMended()
    }),
    forget: despiteDamage(async (membership) => {
      const opening = open(membership)
      const gym = await opening
      await gym.close({ forget: true }).finally(() => opened.get(gym.id) === opening && opened.delete(gym.id))
    }),
    async close() {
      for (const gym of opened.values()) await (await gym).close()
      opened.clear()
    },
  }
}
