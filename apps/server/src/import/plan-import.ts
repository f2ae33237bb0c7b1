import { createHash } from 'node:crypto'
import { LINES_LISTED, OUTCOMES, type Outcome, type Preview, type PreviewLine } from '@gym/domain/api/imports'
import type { Answers } from '@gym/domain/import-fields'
import type { Store } from '../db/engine.ts'
import type { GymRow } from '../db/schema.ts'
import type { PersonChange } from '../people/record-changes.ts'
import { newPerson, withFields, type StoredPerson } from '../people/stored-person.ts'
import { changed, COMPARED, describeChanges, NUMBERS, type Entry, type Remark } from './entries.ts'
import { guardLaterChanges } from './guard-later-changes.ts'
import { guardRoles } from './guard-roles.ts'
import { handOnNumbers } from './hand-on-numbers.ts'
import { inTurns } from './in-turns.ts'
import type { Listed } from './list/listed.ts'
import type { List } from './list/read-list.ts'
import { keepZeros } from './lost-zeros.ts'
import { matchPeople } from './match-people.ts'
import { asker, isOpen } from './questions.ts'

export interface Plan {
  preview: Preview
  changes: PersonChange[]
}

/** What importing the list would do to the gym's people. A blank cell erases nothing but an end date. */
export async function planImport(
  store: Store,
  list: List,
  gym: GymRow,
  inGym: ReadonlyMap<string, StoredPerson>,
  answers: Answers,
): Promise<Plan> {
  const questions = [...list.questions]
  const remarks = [...list.remarks]
  const remark: Remark = ({ listed: { row, name } }, message) => remarks.push({ row, name, message })

  const ask = asker(answers, questions)
  const matched = await matchPeople(list.people, inGym.values(), nothingNewIn(list, gym), ask)
  const entries: Entry[] = []
  // Everything else depends on who is who, and waits for that.
  await inTurns(questions.some(isOpen) ? [] : list.people, (listed) => {
    const before = matched.matches.get(listed) ?? null
    entries.push({ listed, before, after: applied(listed, before, gym) })
  })
  guardRoles(entries, ask, remark)
  keepZeros(entries, ask)
  await guardLaterChanges(store, entries, ask)
  linkGuardians(entries, inGym)
  for (const field of NUMBERS) handOnNumbers(field, entries, inGym, matched, ask, remark)

  const lines = Object.fromEntries(
    OUTCOMES.map((outcome) => [outcome, [] as PreviewLine[]]),
  ) as Preview['lines']
  const counts = Object.fromEntries(OUTCOMES.map((outcome) => [outcome, 0])) as Preview['counts']
  const report = (outcome: Outcome, line: PreviewLine): void =>
    void (counts[outcome]++ < LINES_LISTED && lines[outcome].push(line))
  const changes: PersonChange[] = []
  const digest = createHash('sha256')
  await inTurns(entries, (entry) => {
    const { listed, before, after } = entry
    const { name, role, status, membershipEndsOn } = after
    const message = before
      ? describeChanges(before, after)
      : [after.email, after.tag].filter(Boolean).join(' · ')
    const outcome = before ? (message ? 'updated' : 'unchanged') : 'added'
    report(outcome, { row: listed.row, name, message, person: { role, status, membershipEndsOn } })
    if (outcome === 'unchanged') return
    changes.push(entry)
    digest.update(JSON.stringify([listed, before?.id, message, role]))
  })
  const byRow = (a: PreviewLine, b: PreviewLine): number => a.row - b.row
  for (const line of [...list.faulty, ...list.passedOver.toSorted(byRow)]) report('skipped', line)
  for (const line of remarks.sort(byRow)) report('remarks', line)

  const plan = questions.some(isOpen) ? null : digest.digest('base64url')
  return {
    changes,
    preview: { columns: list.columns, questions, counts, faulty: list.faulty.length, lines, plan },
  }
}

function applied(listed: Listed, before: StoredPerson | null, gym: GymRow): StoredPerson {
  const { row: _row, personId: _personId, guardianId: _guardianId, ...fields } = listed
  return before ? withFields(before, fields) : newPerson(gym, { ...fields, role: fields.role ?? 'member' })
}

/** A member id that the file gives to several people, as to a family, is no news about those who go without it. */
function nothingNewIn(list: List, gym: GymRow): (listed: Listed, person: StoredPerson) => boolean {
  const uses = new Map<unknown, number>()
  for (const { memberId } of list.people) uses.set(memberId, (uses.get(memberId) ?? 0) + 1)
  return (listed, person) =>
    changed(COMPARED, person, applied(listed, person, gym)).every(
      (field) => field === 'memberId' && !person.memberId && uses.get(listed.memberId)! > 1,
    )
}

/** An export names guardians by the ids of the gym that it came from. */
function linkGuardians(entries: Entry[], inGym: ReadonlyMap<string, StoredPerson>): void {
  const ids = new Map(entries.map(({ listed, after }) => [listed.personId, after.id]))
  for (const { listed, after } of entries) {
    const id = listed.guardianId && (ids.get(listed.guardianId) ?? inGym.get(listed.guardianId)?.id)
    if (id && id !== after.id) after.guardianId = id
  }
}
