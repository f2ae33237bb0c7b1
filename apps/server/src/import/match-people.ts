import { firstName } from '@gym/domain/person'
import { searchText } from '@gym/domain/search-text'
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

const SAME_OR_NOT = { same: 'Same: update them', different: 'Different: add them' }

/** Gyms hand old tags to new members. Whoever has the old record's pass would come in on the new membership. */
const mayBeNewHolder = (listed: Listed, { name, userId, guardianId, passPrinted }: StoredPerson): boolean =>
  Boolean(userId ?? guardianId ?? passPrinted) &&
  searchText(firstName(listed.name)) !== searchText(firstName(name))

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

  function withoutNewHolders(pairs: [Listed, StoredPerson][]): [Listed, StoredPerson][] {
    const { doubtful = [], sure = [] } = Object.groupBy(pairs, (pair) =>
      mayBeNewHolder(...pair) ? 'doubtful' : 'sure',
    )
    if (doubtful.length === 0) return pairs
    const message = `A key tag is on file under another name: ${some(doubtful.map(([person, found]) => `${inRow(person)} has the tag of ${found.name}`))}. Are they the same people?`
    return ask('tags', message, SAME_OR_NOT) === 'same' ? pairs : sure
  }

  for (const [key, unless] of SIGNS) {
    const pairs = await pairsBy(key, unless)
    accept(key === 'tag' ? withoutNewHolders(pairs) : pairs)
  }

  const namesakes = await pairsBy('name', ['memberId'])
  if (namesakes.length > 0) {
    const message = `Someone of the same name is in the gym with another e-mail, phone or tag: ${some(namesakes.map(([person]) => inRow(person)))}. Are they the same people?`
    if (ask('namesakes', message, SAME_OR_NOT) === 'same') accept(namesakes)
  }
  return matches
}

export const inRow = ({ name, row }: Listed): string => `${name} (row ${row})`

const MOST_NAMED = 30

export const some = (names: readonly string[]): string =>
  names.slice(0, MOST_NAMED).join(', ') +
  (names.length > MOST_NAMED ? ` and ${count(names.length - MOST_NAMED)} more` : '')
