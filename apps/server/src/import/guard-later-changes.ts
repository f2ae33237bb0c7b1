import { setImmediate } from 'node:timers/promises'
import { can } from '@gym/domain/permissions'
import type { Standing } from '@gym/domain/person'
import type { Store } from '../db/engine.ts'
import { standingOf, type StoredPerson } from '../people/stored-person.ts'
import { changed, describeChanges, keep, MEMBERSHIP, type Compared, type Entry } from './entries.ts'
import type { Ask } from './questions.ts'

type Update = Entry & { before: StoredPerson }

const READ_AT_ONCE = 1000

/** A file does not say when it was saved. It shows its age by undoing what has happened in the gym. */
export async function guardLaterChanges(store: Store, entries: readonly Entry[], ask: Ask): Promise<void> {
  const updates = entries.filter(
    (entry): entry is Update =>
      entry.before !== null && changed([...MEMBERSHIP, 'tag'], entry.before, entry.after).length > 0,
  )
  const undoing: { entry: Update; fields: Compared[] }[] = []
  for (let start = 0; start < updates.length; start += READ_AT_ONCE) {
    const batch = updates.slice(start, start + READ_AT_ONCE)
    const { standings, retagged } = await readPast(store, batch)
    for (const entry of batch) {
      const { before, after } = entry
      const fields: Compared[] = []
      // The standing of those who work here has its own question.
      if (!can(before.role, 'scan') && takesBack(before, after, standings.get(before.id) ?? []))
        fields.push(...MEMBERSHIP)
      if (before.tag !== after.tag && retagged.has(before.id)) fields.push('tag')
      if (fields.length > 0) undoing.push({ entry, fields })
    }
    await setImmediate()
  }

  ask
    .each(
      'older',
      'The file may be older than what the gym has: it would take back a renewal, a suspension or another change. Which is right?',
      { keep: 'Keep what the gym has', replace: 'Use the file' },
      undoing.map(({ entry: { listed, before, after }, fields }) => ({
        row: listed.row,
        describe: () => `${before.name}. ${describeChanges(before, after, fields)}`,
      })),
    )
    .forEach((answer, index) => answer !== 'replace' && keep(undoing[index]!.entry, undoing[index]!.fields))
}

function takesBack(now: Standing, filed: Standing, past: Standing[]): boolean {
  const [end, filedEnd] = [now.membershipEndsOn, filed.membershipEndsOn]
  if (now.status === 'suspended' && filed.status !== 'suspended') return true
  if (end && filedEnd && filedEnd < end) return true
  const differences = changed(MEMBERSHIP, now, filed)
  const returning = differences.filter((field) =>
    past.some((then) => changed([field], then, filed).length === 0),
  )
  // Whoever has lapsed and renews is active again, with an end that is new.
  const isRenewal = differences.includes('membershipEndsOn') && filed.status === 'active'
  return returning.some((field) => field !== 'status' || !isRenewal)
}

async function readPast({ db, engine }: Store, updates: readonly Update[]) {
  const ids = (among: readonly Update[]) => among.map(({ before }) => before.id)
  const standings = await db
    .selectFrom('standings')
    .selectAll()
    .where(engine.among('personId', ids(updates)))
    .execute()
  // The trail says that a tag was replaced or removed, but not which, and the file's may be the lost one.
  const retagged = await db
    .selectFrom('audit')
    .select('personId')
    .where(engine.among('personId', ids(updates.filter(({ before, after }) => before.tag !== after.tag))))
    .where('action', '=', 'tag')
    .execute()
  const byPerson = Map.groupBy(standings, ({ personId }) => personId)
  return {
    standings: new Map([...byPerson].map(([id, rows]) => [id, rows.map(standingOf)])),
    retagged: new Set(retagged.map(({ personId }) => personId)),
  }
}
