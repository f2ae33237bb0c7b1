import { createHash } from 'node:crypto'
import { LINES_LISTED, OUTCOMES, type Outcome, type Preview, type PreviewLine } from '@gym/domain/api/imports'
import { FIELD_LABELS, type Answers } from '@gym/domain/import-fields'
import { ROLES } from '@gym/domain/person'
import type { GymRow } from '../db/schema.ts'
import type { PersonChange } from '../people/record-changes.ts'
import { newPerson, withFields, type StoredPerson } from '../people/stored-person.ts'
import { inTurns } from './in-turns.ts'
import { KEYS } from './list/merge-rows.ts'
import type { List } from './list/read-list.ts'
import type { Listed } from './list/listed.ts'
import { keepZeros } from './lost-zeros.ts'
import { inRow, matchPeople, some } from './match-people.ts'
import { asker, isOpen, type Ask } from './questions.ts'

export interface Plan {
  preview: Preview
  changes: PersonChange[]
}

interface Entry extends PersonChange {
  listed: Listed
}
type Remark = (entry: Entry, message: string) => void

/** What importing the list would do to the gym's people. A blank cell erases nothing but an end date. */
export async function planImport(
  list: List,
  gym: GymRow,
  inGym: ReadonlyMap<string, StoredPerson>,
  answers: Answers,
): Promise<Plan> {
  const questions = [...list.questions]
  const ask = asker(answers, questions)
  const remarks = [...list.remarks]
  const remark: Remark = ({ listed: { row, name } }, message) => remarks.push({ row, name, message })

  const matches = await matchPeople(list.people, inGym, ask)
  const entries: Entry[] = []
  await inTurns(list.people, (listed) => {
    const { row: _row, personId: _personId, guardianId: _guardianId, ...fields } = listed
    const before = matches.get(listed) ?? null
    const after = before
      ? withFields(before, fields)
      : newPerson(gym, { ...fields, role: fields.role ?? 'member' })
    entries.push({ listed, before, after })
  })
  guardAccess(entries, ask, remark)
  keepZeros(entries, ask)
  for (const field of ['tag', 'memberId'] as const) keepUnique(field, entries, inGym, remark)
  linkGuardians(entries, inGym)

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

const STANDING = ['role', 'status', 'membershipEndsOn', 'freezes'] as const
const COMPARED = ['name', 'email', 'phone', ...STANDING, 'tag', 'memberId', 'note', 'guardianId'] as const

const changed = <Name extends keyof StoredPerson>(
  fields: readonly Name[],
  a: StoredPerson,
  b: StoredPerson,
): Name[] =>
  fields.filter((field) => a[field] !== b[field] && JSON.stringify(a[field]) !== JSON.stringify(b[field]))

const describeChanges = (
  before: StoredPerson,
  after: StoredPerson,
  fields: readonly (typeof COMPARED)[number][] = COMPARED,
): string =>
  changed(fields, before, after)
    .map((field) =>
      field === 'note' || field === 'freezes' || field === 'guardianId'
        ? `${FIELD_LABELS[field]} changed`
        : `${FIELD_LABELS[field]}: ${before[field] ?? 'none'} → ${after[field] ?? 'none'}`,
    )
    .join('; ')

/** A file never changes what an owner may do, and changes what anyone else may do only after a yes. */
function guardAccess(entries: Entry[], ask: Ask, remark: Remark): void {
  function keep({ before, after }: Entry): void {
    after.role = before?.role ?? 'member'
    if (!before || before.role === 'member') return
    const { status, membershipEndsOn, freezes } = before
    Object.assign(after, { status, membershipEndsOn, freezes })
  }

  const affected = entries.filter((entry) => {
    const { before, after } = entry
    if (!before || before.role === 'member') return after.role !== 'member'
    if (changed(STANDING, before, after).length === 0) return false
    if (before.role !== 'owner') return true
    keep(entry)
    remark(entry, "An owner's role, status and end date are never changed by a file.")
    return false
  })
  if (affected.length === 0) return

  const described = affected
    .toSorted((a, b) => ROLES.indexOf(a.after.role) - ROLES.indexOf(b.after.role))
    .map(({ listed, before, after }) =>
      before
        ? `${inRow(listed)} ${describeChanges(before, after, STANDING)}`
        : `${inRow(listed)} as ${after.role}`,
    )
  const message = `The file changes who works at the gym: ${some(described)}. Apply that?`
  if (ask('roles', message, { apply: 'Apply', ignore: 'Give and take no roles' }) === 'ignore')
    affected.forEach(keep)
}

/** People may swap numbers, but nobody takes one from a person who keeps it. */
function keepUnique(
  field: 'tag' | 'memberId',
  entries: Entry[],
  inGym: ReadonlyMap<string, StoredPerson>,
  remark: Remark,
): void {
  const keyOf = KEYS[field]
  const movers = entries.filter(
    ({ before, after }) => after[field] && (!before || keyOf(before) !== keyOf(after)),
  )
  const wanted = new Map(movers.map((entry) => [keyOf(entry.after), entry]))
  const moving = new Set(movers.map(({ before }) => before))
  // Someone who is refused keeps their old number after all, and so joins the list.
  const keepers = [...inGym.values()].filter((person) => !moving.has(person))
  for (const keeper of keepers) {
    const entry = keeper[field] && wanted.get(keyOf(keeper))
    if (!entry) continue
    remark(entry, `${FIELD_LABELS[field]} "${entry.after[field]}" is left out. It belongs to ${keeper.name}.`)
    entry.after[field] = entry.before?.[field] ?? null
    if (entry.before) keepers.push(entry.before)
  }
}

/** An export names guardians by the ids of the gym that it came from. */
function linkGuardians(entries: Entry[], inGym: ReadonlyMap<string, StoredPerson>): void {
  const ids = new Map(entries.map(({ listed, after }) => [listed.personId, after.id]))
  for (const { listed, after } of entries) {
    const id = listed.guardianId && (ids.get(listed.guardianId) ?? inGym.get(listed.guardianId)?.id)
    if (id && id !== after.id) after.guardianId = id
  }
}
