import { normaliseTag, STATUSES } from '@gym/domain/person'
import { searchText } from '@gym/domain/search-text'
import type { Listed, Rows } from './listed.ts'

type Known = Pick<Listed, 'name' | 'email' | 'phone' | 'tag' | 'memberId'>

/** "Stone, Ada" in one report is "Ada Stone" in the next. */
const nameKey = ({ name }: Known): string =>
  searchText(name)
    .replace(/^([^,]+),\s*([^,]+)$/, '$2 $1')
    .replace(/\s+/g, ' ')
const withName = (person: Known, contact: string | null | undefined) =>
  contact && `${contact} ${nameKey(person)}`

/** What a person can be told by. An e-mail or a phone counts only with the name: families share them. */
export const KEYS = {
  memberId: ({ memberId }) => memberId && normaliseTag(memberId),
  tag: ({ tag }) => tag && normaliseTag(tag),
  email: (person) => withName(person, person.email),
  phone: (person) => withName(person, person.phone?.replace(/\D/g, '')),
  name: nameKey,
} satisfies Record<string, (person: Known) => string | null | undefined>
export type Key = keyof typeof KEYS

/** Both have one, and it is not the same even without the leading zeros that a spreadsheet drops. */
export function differ(key: Key, a: Known, b: Known): boolean {
  const [ours, theirs] = [KEYS[key](a), KEYS[key](b)]
  return Boolean(ours && theirs && ours.replace(/^0+/, '') !== theirs.replace(/^0+/, ''))
}

/** Makes one person of the rows that are one person's, in the order of their first rows. */
export function mergeRows({ people, ...lists }: Rows): Rows {
  const leaders = people.map((_, index) => index)
  function leaderOf(index: number): number {
    while (leaders[index] !== index) index = leaders[index] = leaders[leaders[index] ?? 0] ?? 0
    return index
  }
  const isNumbered = ({ tag, memberId }: Listed): boolean => Boolean(tag || memberId)

  for (const key of ['memberId', 'tag', 'email', 'phone'] as const) {
    const isContact = key === 'email' || key === 'phone'
    if (isContact && people.every(isNumbered)) continue
    const firsts = new Map<string, number>()
    // People with numbers first, so that a row without any joins one of them and never bridges two.
    for (const numbered of [true, false]) {
      people.forEach((person, index) => {
        const value = isNumbered(person) === numbered && !(isContact && person.personId) && KEYS[key](person)
        if (!value) return
        const first = firsts.get(value)
        if (first === undefined) firsts.set(value, index)
        else if (!isContact || (!numbered && !differ('email', person, people[first]!)))
          leaders[leaderOf(index)] = leaderOf(first)
      })
    }
  }

  const byLeader = new Map<number, Listed>()
  people.forEach((person, index) => {
    const earlier = byLeader.get(leaderOf(index))
    byLeader.set(leaderOf(index), earlier ? merged(earlier, person, lists) : person)
  })
  return { ...lists, people: [...byLeader.values()] }
}

const rank = ({ status = 'active' }: Listed): number => STATUSES.indexOf(status)
const lastDay = ({ membershipEndsOn }: Listed): string => membershipEndsOn ?? '9999'

function merged(first: Listed, later: Listed, { passedOver, remarks }: Omit<Rows, 'people'>): Listed {
  const isBetter =
    rank(later) < rank(first) || (rank(later) === rank(first) && lastDay(later) > lastDay(first))
  const [best, other] = isBetter ? [later, first] : [first, later]
  const line = { row: later.row, name: later.name }
  passedOver.push({ ...line, message: `The same person as row ${first.row}. The best membership is kept.` })
  for (const key of ['name', 'tag', 'memberId'] as const) {
    if (!differ(key, best, other)) continue
    const message = `It is one person with row ${first.row}, so "${best[key]}" is kept and "${other[key]}" is not.`
    remarks.push({ ...line, message })
  }
  const given = Object.entries(best).filter(([, value]) => value !== undefined)
  return { ...other, ...(Object.fromEntries(given) as Listed), status: best.status, row: first.row }
}
