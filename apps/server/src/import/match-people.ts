import type { StoredPerson } from '../people/stored-person.ts'
import { count } from './file/refusals.ts'
import { differ, KEYS, type Key } from './list/merge-rows.ts'
import type { Listed } from './list/listed.ts'
import type { Ask } from './questions.ts'
import { inTurns } from './in-turns.ts'

/** The surest sign first, each with the differences that rule it out. */
const SIGNS: [Key, Key[]][] = [
  ['memberId', []],
  ['tag', ['memberId']],
  ['email', ['memberId']],
  ['phone', ['memberId']],
  ['name', ['memberId', 'tag', 'email', 'phone']],
]

/** Keeps the time linear when thousands share a name. */
const MOST_NAMESAKES = 20

/** Finds who in the gym each listed person is. Nobody is matched twice, and namesakes pair off in order. */
export async function matchPeople(
  listed: readonly Listed[],
  inGym: ReadonlyMap<string, StoredPerson>,
  ask: Ask,
): Promise<Map<Listed, StoredPerson>> {
  const matches = new Map<Listed, StoredPerson>()
  const free = new Set(inGym.values())
  for (const person of listed) {
    const same = inGym.get(person.personId ?? '')
    if (same && free.delete(same)) matches.set(person, same)
  }

  async function pairsBy(key: Key, unless: Key[]): Promise<[Listed, StoredPerson][]> {
    const pairs: [Listed, StoredPerson][] = []
    if (free.size === 0 || matches.size === listed.length) return pairs
    const index = new Map<unknown, StoredPerson[]>()
    await inTurns([...free].reverse(), (person) => {
      const value = KEYS[key](person)
      if (value && !index.get(value)?.push(person)) index.set(value, [person])
    })
    await inTurns(listed, (person) => {
      const candidates = matches.has(person) ? undefined : index.get(KEYS[key](person))
      const fits = (other: StoredPerson): boolean => !unless.some((sign) => differ(sign, person, other))
      const found = candidates?.slice(-MOST_NAMESAKES).findLast(fits)
      if (!found) return
      candidates?.splice(candidates.lastIndexOf(found), 1)
      pairs.push([person, found])
    })
    return pairs
  }
  function accept(pairs: [Listed, StoredPerson][]): void {
    for (const [person, found] of pairs) if (free.delete(found)) matches.set(person, found)
  }

  for (const [key, unless] of SIGNS) accept(await pairsBy(key, unless))

  const namesakes = await pairsBy('name', ['memberId'])
  if (namesakes.length > 0) {
    const message = `Someone of the same name is in the gym with another e-mail, phone or tag: ${some(namesakes.map(([person]) => inRow(person)))}. Are they the same people?`
    const options = { same: 'Same: update them', different: 'Different: add them' }
    if (ask('namesakes', message, options) === 'same') accept(namesakes)
  }
  return matches
}

export const inRow = ({ name, row }: Listed): string => `${name} (row ${row})`

const MOST_NAMED = 30

export const some = (names: readonly string[]): string =>
  names.slice(0, MOST_NAMED).join(', ') +
  (names.length > MOST_NAMED ? ` and ${count(names.length - MOST_NAMED)} more` : '')
