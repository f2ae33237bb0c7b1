import { setImmediate } from 'node:timers/promises'
import type { Store } from '../db/engine.ts'
import { isInGym } from '../db/in-gym.ts'
import { notFound } from '../http/errors.ts'
import { unsealPerson, type StoredPerson } from './stored-person.ts'

/** Those of the ids that are people of this gym and not deleted, by id. */
export async function readPeople(
  { db, engine, vault }: Store,
  gymId: string,
  ids: readonly string[],
): Promise<Map<string, StoredPerson>> {
  const rows = await db
    .selectFrom('people')
    .selectAll()
    .where(engine.among('id', ids))
    .where(isInGym(gymId))
    .execute()
  const present = rows.filter((row) => row.deletedAt === null)
  return new Map(present.map((row) => [row.id, unsealPerson(vault, row)]))
}

export async function requirePerson(store: Store, gymId: string, id: string): Promise<StoredPerson> {
  const person = (await readPeople(store, gymId, [id])).get(id)
  if (!person) throw notFound('That person')
  return person
}

/** In the order of their last changes, deleted people too, in batches between which other requests get a turn. */
export async function* peopleChangedAfter(
  { db, vault }: Store,
  gymId: string,
  seq: number,
): AsyncGenerator<StoredPerson[]> {
  const people = db.selectFrom('people').selectAll().where('gymId', '=', gymId).orderBy('seq').limit(500)
  for (;;) {
    const rows = await people.where('seq', '>', seq).execute()
    const last = rows.at(-1)
    if (!last) return
    yield rows.map((row) => unsealPerson(vault, row))
    seq = last.seq
    await setImmediate()
  }
}

const byName = new Intl.Collator('en').compare

/** In name order. */
export async function requirePeople(
  store: Store,
  gymId: string,
  ids: readonly string[],
): Promise<StoredPerson[]> {
  const people = await readPeople(store, gymId, ids)
  if (!ids.every((id) => people.has(id))) throw notFound('One of those people')
  return [...people.values()].sort((a, b) => byName(a.name, b.name))
}
