import type { Context } from '../context.ts'
import { writeGym, type GymWrite } from '../gyms/write-gym.ts'
import { savePeople } from './save-people.ts'
import { unsealPerson, withNewPass } from './stored-person.ts'

/** A lost phone shows its passes without a network. Those that are also on paper are the owner's to reissue. */
export async function replaceAppPasses(context: Context, userId: string): Promise<void> {
  const own = await context.db
    .selectFrom('people')
    .select(['id', 'gymId'])
    .where('userId', '=', userId)
    .orderBy('gymId')
    .execute()
  for (const { id, gymId } of own) {
    await writeGym(context, { gym: { id: gymId }, personId: id }, (write) =>
      replaceHouseholdPasses(write, [id]),
    )
  }
}

/** The unprinted passes that these people's apps show: their own and their children's. */
export async function replaceHouseholdPasses(write: GymWrite, ids: string[], exceptId = ''): Promise<void> {
  const { db, engine, vault, gym } = write
  const household = await db
    .selectFrom('people')
    .selectAll()
    .where(({ or }) => or([engine.among('id', ids), engine.among('guardianId', ids)]))
    .where('id', '<>', exceptId)
    .where('passPrinted', '=', 0)
    .execute()
  const people = household.map((row) => unsealPerson(vault, row))
  await savePeople(
    write,
    people.map((person) => ({ before: person, after: withNewPass(person, gym) })),
  )
}
