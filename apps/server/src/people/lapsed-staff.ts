import { rolesThatCan } from '@gym/domain/permissions'
import type { Context } from '../context.ts'
import { flag } from '../db/schema.ts'
import { writeGym } from '../gyms/write-gym.ts'
import { readPeople } from './read-people.ts'
import { savePeople } from './save-people.ts'

/**
 * An end date takes a person's permissions away by itself. Replacing the key that they held takes a write, and so does
 * noting that they hold it again, if they had lapsed only by a clock that ran ahead.
 */
export async function takeKeysFromLapsedStaff(context: Context): Promise<void> {
  const now = context.now()
  const candidates = await context.db
    .selectFrom('people')
    .innerJoin('gyms', 'gyms.id', 'people.gymId')
    .select(['people.id', 'gymId', 'timeZone', 'membershipEndsOn', 'holdsKey'])
    .where('userId', 'is not', null)
    .where('role', 'in', rolesThatCan('scan'))
    .where('role', '<>', 'owner')
    .where('status', '=', 'active')
    .where('membershipEndsOn', 'is not', null)
    .execute()
  const due = candidates.filter(
    (row) => row.holdsKey !== flag(row.membershipEndsOn! >= context.calendarOf(row).dayOf(now)),
  )

  for (const [gymId, rows] of Map.groupBy(due, (row) => row.gymId)) {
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
