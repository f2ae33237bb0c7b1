import { setImmediate } from 'node:timers/promises'
import type { Preview } from '@gym/domain/api/imports'
import type { Answers } from '@gym/domain/import-fields'
import { can } from '@gym/domain/permissions'
import type { Context } from '../context.ts'
import type { Store } from '../db/engine.ts'
import type { GymRow } from '../db/schema.ts'
import { writeGym, type GymWrite } from '../gyms/write-gym.ts'
import { conflict } from '../http/errors.ts'
import { peopleChangedAfter } from '../people/read-people.ts'
import type { PersonChange } from '../people/record-changes.ts'
import { savePeople } from '../people/save-people.ts'
import type { StoredPerson } from '../people/stored-person.ts'
import type { List } from './list/read-list.ts'
import { planImport } from './plan-import.ts'

export interface PreparedImport {
  preview: Preview
  /** Makes the changes that `plan` stands for, all or none. */
  confirm(context: Context, plan: string, actorId: string | null): Promise<void>
}

/** Does the long work before the gym is locked, and again inside only if one of its people has changed since. */
export async function prepareImport(
  context: Context,
  gym: GymRow,
  list: List,
  answers: Answers,
): Promise<PreparedImport> {
  const inGym = new Map<string, StoredPerson>()
  let seen = -1
  async function catchUp(store: Store): Promise<boolean> {
    const before = seen
    for await (const people of peopleChangedAfter(store, gym.id, seen)) {
      for (const person of people) {
        if (person.deletedAt === null) inGym.set(person.id, person)
        else inGym.delete(person.id)
        seen = person.seq
      }
    }
    return seen > before
  }
  // In the order they were added, which no edit changes, so that namesakes pair off the same way each time.
  const planFor = (store: Store, current: GymRow) =>
    planImport(store, list, current, new Map([...inGym].sort(([a], [b]) => (a < b ? -1 : 1))), answers)

  await catchUp(context)
  const prepared = await planFor(context, gym)
  return {
    preview: prepared.preview,
    confirm: (within, plan, personId) =>
      writeGym(within, { gym, personId }, async (write) => {
        await write.engine.allowLongWork(write.db)
        const isStale = (await catchUp(write)) || write.gym.keyVersion !== gym.keyVersion
        const { preview, changes } = isStale ? await planFor(write, write.gym) : prepared
        if (preview.plan !== plan)
          throw conflict(
            'plan_changed',
            'People have changed since the preview. Check what is left to import.',
          )
        await saveInTurns(write, changes)
      }),
  }
}

const SAVED_AT_ONCE = 1000

/** In batches, to bound memory. Changes that may depend on each other, by a tag or a guardian, stay together. */
async function saveInTurns(write: GymWrite, changes: readonly PersonChange[]): Promise<void> {
  const guardians = new Set(changes.map(({ after }) => after.guardianId))
  const { linked = [], apart = [] } = Object.groupBy(changes, ({ before, after }) => {
    const isRenumbered = before && (before.tag !== after.tag || before.memberId !== after.memberId)
    const worksHere = can((before ?? after).role, 'scan')
    return isRenumbered || worksHere || after.guardianId || guardians.has(after.id) ? 'linked' : 'apart'
  })
  await savePeople(write, linked)
  for (let start = 0; start < apart.length; start += SAVED_AT_ONCE) {
    await setImmediate()
    const batch = apart.slice(start, start + SAVED_AT_ONCE)
    // The linked changes may have replaced the gym's key.
    for (const { before, after } of batch) if (!before) after.keyVersion = write.gym.keyVersion
    await savePeople(write, batch)
  }
}
