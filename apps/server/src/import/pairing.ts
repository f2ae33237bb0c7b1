import type { StoredPerson } from '../people/stored-person.ts'
import { inTurns } from './in-turns.ts'
import { identityOf, type Identity } from './list/identity.ts'
import type { Listed } from './list/listed.ts'

export interface Side<Person> {
  person: Person
  identity: Identity
}
export type Pair = [row: Side<Listed>, record: Side<StoredPerson>]

/** A way to find a row's person in the gym. */
export interface Sign {
  /** Is the same for both. Empty for someone who lacks it. */
  key(identity: Identity): string
  fits?(...pair: Pair): boolean
  /** Counts only where no other row and no other person has that key. */
  mustBeUnique?: boolean
}

/** Keeps the time linear when thousands share a key. */
const MOST_TRIED = 20

/** Pairs rows with the gym's people. Nobody is in two pairs, and those who look alike pair off in order. */
export async function startPairing(listed: readonly Listed[], inGym: Iterable<StoredPerson>) {
  const [rows, records] = [new Set<Side<Listed>>(), new Set<Side<StoredPerson>>()]
  await inTurns(inGym, (person) => records.add({ person, identity: identityOf(person, person.id) }))
  await inTurns(listed, (person) => rows.add({ person, identity: identityOf(person, person.personId) }))
  const matches = new Map<Listed, StoredPerson>()
  const strangers = new Map<Listed, StoredPerson[]>()

  /** Each group has its first at the end, where taking it costs nothing. */
  async function grouped<Person>(sides: Set<Side<Person>>, { key }: Sign) {
    const groups = new Map<string, Side<Person>[]>()
    await inTurns([...sides].reverse(), (side) => {
      const value = key(side.identity)
      if (value && !groups.get(value)?.push(side)) groups.set(value, [side])
    })
    return groups
  }

  async function pairBy(sign: Sign, pairs: Pair[]): Promise<void> {
    const index = await grouped(records, sign)
    const rivals = sign.mustBeUnique && (await grouped(rows, sign))
    await inTurns(rows, (row) => {
      const value = sign.key(row.identity)
      const candidates = index.get(value)
      if (!candidates || (rivals && (candidates.length > 1 || rivals.get(value)!.length > 1))) return
      const fits = (record: Side<StoredPerson>): boolean =>
        !strangers.get(row.person)?.includes(record.person) && (sign.fits?.(row, record) ?? true)
      const record = candidates.slice(-MOST_TRIED).findLast(fits)
      if (!record) return
      candidates.splice(candidates.lastIndexOf(record), 1)
      rows.delete(row)
      records.delete(record)
      matches.set(row.person, record.person)
      pairs.push([row, record])
    })
  }

  return {
    matches,
    /** Those whom each row is known not to be. */
    strangers,
    /** Tries the signs in turn on everyone who is still unpaired, and gives the new pairs by row. */
    async pair(signs: readonly Sign[]): Promise<Pair[]> {
      const pairs: Pair[] = []
      for (const sign of signs) if (rows.size > 0 && records.size > 0) await pairBy(sign, pairs)
      return pairs.sort(([a], [b]) => a.person.row - b.person.row)
    },
    part([row, record]: Pair): void {
      rows.add(row)
      records.add(record)
      matches.delete(row.person)
      strangers.set(row.person, [...(strangers.get(row.person) ?? []), record.person])
    },
  }
}
