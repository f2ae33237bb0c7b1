import { normaliseTag, STATUSES } from '@gym/domain/person'
import { differ, identityOf, withName } from './identity.ts'
import type { Listed, Rows } from './listed.ts'

type Reports = Omit<Rows, 'people'>

/** Makes one person of the rows with one name and one identifier, in the order of their first rows. */
export function mergeRows({ people, ...lists }: Rows): Rows {
  const leaders = people.map((_, index) => index)
  function leaderOf(index: number): number {
    while (leaders[index] !== index) index = leaders[index] = leaders[leaders[index] ?? 0] ?? 0
    return index
  }
  const identities = people.map((person) => identityOf(person, person.personId))

  for (const key of ['memberId', 'tag', 'email', 'phone'] as const) {
    const isContact = key === 'email' || key === 'phone'
    const firsts = new Map<string, number>()
    // People with numbers first, so that a row without any joins one of them and never bridges two.
    for (const numbered of [true, false]) {
      identities.forEach((identity, index) => {
        const isDue = Boolean(identity.tag || identity.memberId) === numbered && !identity.personId
        const value = isDue && withName(identity, key)
        if (!value) return
        const first = firsts.get(value)
        if (first === undefined) firsts.set(value, index)
        else if (!isContact || (!numbered && !differ('email', identity, identities[first]!)))
          leaders[leaderOf(index)] = leaderOf(first)
      })
    }
  }

  const byLeader = new Map<number, Listed>()
  people.forEach((person, index) => {
    const earlier = byLeader.get(leaderOf(index))
    byLeader.set(leaderOf(index), earlier ? merged(earlier, person, lists) : person)
  })
  const distinct = [...byLeader.values()]
  settleSharedTags(distinct, lists)
  return { ...lists, people: distinct }
}

const rank = ({ status = 'active' }: Listed): number => STATUSES.indexOf(status)
const lastDay = ({ membershipEndsOn }: Listed): string => membershipEndsOn ?? '9999'

const bestFirst = (first: Listed, later: Listed): [Listed, Listed] =>
  rank(later) < rank(first) || (rank(later) === rank(first) && lastDay(later) > lastDay(first))
    ? [later, first]
    : [first, later]

function merged(first: Listed, later: Listed, { passedOver, remarks }: Reports): Listed {
  const [best, other] = bestFirst(first, later)
  const line = { row: later.row, name: later.name }
  passedOver.push({ ...line, message: `The same person as row ${first.row}. The best membership is kept.` })
  for (const key of ['tag', 'memberId'] as const) {
    if (!differ(key, identityOf(best), identityOf(other))) continue
    const message = `It is one person with row ${first.row}, so "${best[key]}" is kept and "${other[key]}" is not.`
    remarks.push({ ...line, message })
  }
  const given = Object.entries(best).filter(([, value]) => value !== undefined)
  return { ...other, ...(Object.fromEntries(given) as Listed), status: best.status, row: first.row }
}

/** A tag lets in one person. A former member's row often still has the one that was handed on. */
function settleSharedTags(people: Listed[], { remarks }: Reports): void {
  const tagged = people.filter(({ tag }) => tag)
  for (const sharers of Map.groupBy(tagged, ({ tag }) => normaliseTag(tag!)).values()) {
    const holder = sharers.reduce((first, later) => bestFirst(first, later)[0])
    for (const person of sharers.filter((one) => one !== holder)) {
      const message = `Key tag "${person.tag}" is left out. ${holder.name} in row ${holder.row} has it too.`
      remarks.push({ row: person.row, name: person.name, message })
      person.tag = undefined
    }
  }
}
