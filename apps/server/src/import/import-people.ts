import type { Answers, Preview } from '@gym/domain/api/imports'
import type { Context } from '../context.ts'
import type { Store } from '../db/engine.ts'
import type { GymRow } from '../db/schema.ts'
import { writeGym } from '../gyms/write-gym.ts'
import { conflict } from '../http/errors.ts'
import { peopleChangedAfter } from '../people/read-people.ts'
import { savePeople } from '../people/save-people.ts'
import type { StoredPerson } from '../people/stored-person.ts'
import type { List } from './list/read-list.ts'
import { planImport } from './plan-import.ts'

export interface PreparedImport {
  preview: Preview
  /** Makes the changes that `plan` stands for, all or none. */
  confirm(plan: string, actorId: string | null): Promise<void>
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
  const planFor = (current: GymRow) =>
    planImport(list, current, new Map([...inGym].sort(([a], [b]) => (a < b ? -1 : 1))), answers)

  await catchUp(context)
  const prepared = await planFor(gym)
  return {
    preview: prepared.preview,
    confirm: (plan, personId) =>
      writeGym(context, { gym, personId }, async (write) => {
        const isStale = (await catchUp(write)) || write.gym.keyVersion !== gym.keyVersion
        const { preview, changes } = isStale ? await planFor(write.gym) : prepared
        if (preview.plan !== plan)
          throw conflict(
            'plan_changed',
            'People have changed since the preview, so nothing was imported. Check it again.',
          )
        await savePeople(write, changes)
      }),
  }
}
