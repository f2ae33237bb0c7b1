import type { FactStore } from './device-facts.ts'
import { countBacklog, isEmpty, NO_BACKLOG, sumBacklogs, type Backlog } from './gym/backlog.ts'
import { GYM_LAYOUT } from './gym/gym-layout.ts'
import { CLEAR_OUTBOX, gymDatabaseName } from './gym/gym-tables.ts'
import { openMended } from './mend.ts'
import { createStore, type Observable } from './observable.ts'
import type { Database, Ports } from './ports.ts'
import { commit } from './tables.ts'

/** Everything on a device that the server has not taken yet. */
export interface Waiting {
  /** The signed-in account's, by gym id. It may include gyms that this sign-in cannot reach. */
  own: Record<string, Backlog>
  /** What signed-out accounts left, without a word of who or where. Only they can upload it. */
  others: Backlog
}

export const totalWaiting = ({ own, others }: Waiting): Backlog =>
  sumBacklogs([...Object.values(own), others])

/** Keeps count across the device's databases. An `owner` names a server and an account. */
export interface Tally {
  waiting: Observable<Waiting>
  /** Whose point of view `waiting` takes. Null while signed out. */
  showTo(owner: string | null): void
  /** An open gym reports its own count, and its last one holds after it closes. */
  note(owner: string, gymId: string, backlog: Backlog): void
  /** Counts the gyms that have not reported, and stops tracking signed-out accounts that left nothing. */
  countTheRest(): Promise<void>
  /** Erases what an account will never upload: for the gyms given, or else for all. None of them may be open. */
  discard(owner: string, gymIds?: string[]): Promise<void>
}

export function createTally(ports: Ports, facts: FactStore): Tally {
  const waiting = createStore<Waiting>({ own: {}, others: NO_BACKLOG })
  const counted: Record<string, Record<string, Backlog>> = {}
  let viewer: string | null = null

  function publish(): void {
    const others = Object.entries(counted).filter(([owner]) => owner !== viewer)
    waiting.set({
      own: (viewer && counted[viewer]) || {},
      others: sumBacklogs(others.flatMap(([, gyms]) => Object.values(gyms))),
    })
  }

  function note(owner: string, gymId: string, { pending, unsentPhotos, rejected }: Backlog): void {
    counted[owner] = { ...counted[owner], [gymId]: { pending, unsentPhotos, rejected } }
    publish()
  }

  const visit = (owner: string, gymId: string, work?: (database: Database) => Promise<void>): Promise<void> =>
    openMended(ports, gymDatabaseName(owner, gymId), GYM_LAYOUT, async (database) => {
      await work?.(database)
      note(owner, gymId, await countBacklog(database))
      await database.close()
    })

  async function countTheRest(): Promise<void> {
    const shelves = Object.entries(facts.get().shelves)
    for (const [owner, memberships] of shelves) {
      for (const { gym } of memberships) if (!counted[owner]?.[gym.id]) await visit(owner, gym.id)
    }
    const kept = shelves.filter(
      ([owner]) => owner === viewer || !Object.values(counted[owner] ?? {}).every(isEmpty),
    )
    if (kept.length < shelves.length) await facts.save({ shelves: Object.fromEntries(kept) })
  }

  return {
    waiting,
    note,
    countTheRest,
    showTo(owner) {
      viewer = owner
      publish()
    },
    async discard(owner, gymIds = facts.get().shelves[owner]?.map(({ gym }) => gym.id) ?? []) {
      for (const gymId of gymIds) await visit(owner, gymId, (database) => commit(database, CLEAR_OUTBOX))
    },
  }
}
