import type { Context } from '../context.ts'
import { writeGym } from '../gyms/write-gym.ts'
import { savePeople } from './save-people.ts'
import { unsealPerson, withNewPass } from './stored-person.ts'

/** A lost phone shows its passes without a network. Those that are also on paper are the owner's to reissue. */
export async function replaceAppPasses(context: Context, userId: string): Promise<void> {
  const own = await context.db
    .selectFrom('people')
    .select(['id', 'gymId'])
    .where('userId', '=', userId)
    .execute()
  for (const { id, gymId } of own) {
    await writeGym(context, { gym: { id: gymId }, personId: id }, async (write) => {
      const household = await write.db
        .selectFrom('people')
        .selectAll()
        .where(({ eb }) => eb('id', '=', id).or('guardianId', '=', id))
        .where('passPrinted', '=', 0)
        .execute()
      const people = household.map((row) => unsealPerson(write.vault, row))
      await savePeople(
        write,
        people.map((person) => ({ before: person, after: withNewPass(person, write.gym) })),
      )
    })
  }
}
