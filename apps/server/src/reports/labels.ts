import type { Store } from '../db/engine.ts'
import { readPeople } from '../people/read-people.ts'
import { readTitles } from '../sessions/read-sessions.ts'

type Id = string | null

/** Loads the labels of some ids, and gives the way to look each up. Null is for one that is gone. */
export type Labels = (ids: readonly Id[]) => Promise<(id: Id) => string | null>

/** A long report names the same people on every page, and each is unsealed once. */
function remembered(read: (ids: string[]) => Promise<Map<string, string>>): Labels {
  const known = new Map<Id, string | null>([[null, null]])
  return async (ids) => {
    const missing = [...new Set(ids)].filter((id): id is string => !known.has(id))
    const found = missing.length > 0 ? await read(missing) : null
    for (const id of missing) known.set(id, found?.get(id) ?? null)
    return (id) => known.get(id) ?? null
  }
}

export const personNames = (store: Store, gymId: string): Labels =>
  remembered(async (ids) => {
    const people = await readPeople(store, gymId, ids)
    return new Map(people.values().map(({ id, name }) => [id, name]))
  })

export const sessionTitles = (store: Store): Labels => remembered((ids) => readTitles(store, ids))
