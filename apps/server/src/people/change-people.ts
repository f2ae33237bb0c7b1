import type { GymWrite } from '../gyms/write-gym.ts'
import { requirePeople } from './read-people.ts'
import { savePeople } from './save-people.ts'
import type { StoredPerson } from './stored-person.ts'

/** `change` gives back the same object to leave someone alone. Resolves with how many it changed. */
export async function changePeople(
  write: GymWrite,
  ids: readonly string[],
  change: (person: StoredPerson) => StoredPerson,
): Promise<number> {
  const changes = (await requirePeople(write, write.gym.id, ids))
    .map((before) => ({ before, after: change(before) }))
    .filter(({ before, after }) => before !== after)
  await savePeople(write, changes)
  return changes.length
}
