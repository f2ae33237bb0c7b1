import type { Context } from '../context.ts'
import type { PersonRow } from '../db/schema.ts'
import { eraseGym } from '../gyms/erase-gym.ts'
import { writeGym } from '../gyms/write-gym.ts'
import { conflict } from '../http/errors.ts'
import { hasActiveOwner } from '../people/check-people.ts'
import { requirePerson } from '../people/read-people.ts'
import { savePerson } from '../people/save-people.ts'
import { departed } from '../people/stored-person.ts'
import { eraseAnswersAbout } from '../repeats/kept-writes.ts'

/** A gym's record of a person, with the hours that it paid them for, is the gym's: it stays, as on leaving. */
export async function eraseAccount(context: Context, userId: string): Promise<void> {
  const { db } = context
  const people = await db
    .selectFrom('people')
    .selectAll()
    .where('userId', '=', userId)
    .orderBy('gymId')
    .execute()
  for (const person of people) await checkMayGo(context, person)

  for (const { id, gymId } of people) {
    await writeGym(context, { gym: { id: gymId }, personId: id }, async (write) => {
      if (write.gym.peopleCount === 1) return eraseGym(write)
      const person = await requirePerson(write, gymId, id)
      await savePerson(write, person, departed(person, write.gym))
    })
  }

  const devices = db.selectFrom('devices').select('id').where('userId', '=', userId)
  await db.deleteFrom('gymDevices').where('deviceId', 'in', devices).execute()
  await db.deleteFrom('devices').where('userId', '=', userId).execute()
  await db.deleteFrom('formerScanners').where('userId', '=', userId).execute()
  await db.deleteFrom('users').where('id', '=', userId).execute()
  await eraseAnswersAbout(context, userId)
}

async function checkMayGo(context: Context, { id, gymId }: PersonRow): Promise<void> {
  const gym = await context.db
    .selectFrom('gyms')
    .selectAll()
    .where('id', '=', gymId)
    .executeTakeFirstOrThrow()
  if (gym.peopleCount === 1 || (await hasActiveOwner(context, gymId, id))) return
  throw conflict(
    'last_owner',
    `You are the only active owner of ${gym.name}. In People, make someone with an account an owner, or delete everyone else. Then try again.`,
  )
}
