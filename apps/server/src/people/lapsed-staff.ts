import { DAY, toIso } from '@gym/domain/time'
import type { Context } from '../context.ts'
import { writeGym } from '../gyms/write-gym.ts'
import { readPeople } from './read-people.ts'
import { savePeople } from './save-people.ts'

/** An end date takes a person's permissions away by itself. Replacing the key that they held takes a write. */
export async function takeKeysFromLapsedStaff(context: Context): Promise<void> {
  const now = context.now()
  const candidates = await context.db
    .selectFrom('people')
    .innerJoin('gyms', 'gyms.id', 'people.gymId')
    .select(['people.id', 'gymId', 'timeZone', 'membershipEndsOn'])
    .where('userId', 'is not', null)
    .where('holdsKey', '=', 1)
    .where('role', '<>', 'owner')
    .where('membershipEndsOn', '<', toIso(now + DAY).slice(0, 10))
    .execute()
  const lapsed = candidates.filter((row) => (row.membershipEndsOn ?? '') < context.calendarOf(row).dayOf(now))

  for (const [gymId, rows] of Map.groupBy(lapsed, (row) => row.gymId)) {
    await writeGym(context, { gym: { id: gymId }, personId: null }, async (write) => {
      const people = await readPeople(
        write,
        gymId,
        rows.map(({ id }) => id),
      )
      await savePeople(
        write,
        [...people.values()].map((person) => ({ before: person, after: person })),
      )
    })
  }
}
