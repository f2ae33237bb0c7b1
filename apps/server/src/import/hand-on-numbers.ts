import { FIELD_LABELS } from '@gym/domain/import-fields'
import { normaliseTag } from '@gym/domain/person'
import type { StoredPerson } from '../people/stored-person.ts'
import { keep, type Entry, type Remark } from './entries.ts'
import type { Matches } from './match-people.ts'
import type { Ask } from './questions.ts'

const QUESTIONS = { tag: 'move-tags', memberId: 'move-ids' }

/**
 * No two people have one tag or member id. They may swap them, but one is taken from a person who would keep it only
 * on the owner's word. Whoever loses one without being in the file gets an entry.
 */
export function handOnNumbers(
  field: 'tag' | 'memberId',
  entries: Entry[],
  inGym: ReadonlyMap<string, StoredPerson>,
  { strangers }: Matches,
  ask: Ask,
  remark: Remark,
): void {
  const label = FIELD_LABELS[field]
  const numberOf = (person?: Partial<StoredPerson> | null): string => normaliseTag(person?.[field] ?? '')
  const entryOf = new Map(entries.map((entry) => [entry.before, entry]))
  const wanted = Map.groupBy(
    entries.filter(({ before, after }) => after[field] && numberOf(before) !== numberOf(after)),
    ({ after }) => numberOf(after),
  )
  const moving = new Set([...wanted.values()].flat().map(({ before }) => before))

  const refused: [Entry, why: string][] = []
  const refuse = (taker: Entry, { name }: StoredPerson) => refused.push([taker, `It belongs to ${name}.`])
  for (const [first, ...others] of wanted.values())
    for (const other of others) refused.push([other, `Row ${first!.listed.row} has it too.`])

  const taken: [Entry, holder: StoredPerson][] = []
  const doubtful: typeof taken = []
  for (const holder of inGym.values()) {
    const [taker] = (!moving.has(holder) && wanted.get(numberOf(holder))) || []
    if (!taker) continue
    // The file gives it to both, as to a family.
    if (numberOf(entryOf.get(holder)?.listed) === numberOf(holder)) refuse(taker, holder)
    else (strangers.get(taker.listed)?.includes(holder) ? taken : doubtful).push([taker, holder])
  }
  ask
    .each(
      QUESTIONS[field],
      `The file gives people a ${label.toLowerCase()} that someone else has. Move it?`,
      { move: 'Move it', leave: 'Leave it' },
      doubtful.map(([{ listed, after }, holder]) => ({
        row: listed.row,
        describe: () => `${after[field]} from ${holder.name} to ${after.name}`,
      })),
    )
    .forEach((answer, index) =>
      answer === 'leave' ? refuse(...doubtful[index]!) : taken.push(doubtful[index]!),
    )

  for (const [{ listed }, holder] of taken) {
    const entry = entryOf.get(holder) ?? {
      listed: { row: listed.row, name: holder.name },
      before: holder,
      after: { ...holder },
    }
    if (!entryOf.has(holder)) entries.push(entry)
    entry.after[field] = null
  }
  // Someone who is refused keeps their old number after all, so whoever wanted that one joins the list.
  for (const [entry, why] of refused) {
    remark(entry, `${label} "${entry.listed[field]}" is left out. ${why}`)
    keep(entry, [field])
    const [next] = wanted.get(numberOf(entry.before)) ?? []
    wanted.delete(numberOf(entry.before))
    if (next && entry.before) refuse(next, entry.before)
  }
}
